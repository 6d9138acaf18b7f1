import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { DeviceProps } from './deviceProps';
import { Section } from './Section';
import { SelectRow } from './SelectRow';
import { SwitchRow } from './SwitchRow';

const PLATFORM_LABELS = { android: 'Android: in place', ios: 'iOS: imported' };

function restartApp(): void {
  location.reload();
}

export function SystemSection({
  device: { foregroundStore, hardware },
}: DeviceProps): ReactElement {
  const { platform, isStorageRemoved } = useStore(hardware.store);

  return (
    <Section title="System">
      <SelectRow
        label="Music files"
        value={platform}
        optionLabels={PLATFORM_LABELS}
        onChange={(value) => void hardware.changeSettings({ platform: value }).then(restartApp)}
      />
      <SwitchRow
        label="Storage removed"
        isOn={isStorageRemoved}
        onChange={(isOn) => void hardware.changeSettings({ isStorageRemoved: isOn })}
      />
      <SwitchRow
        label="App in background"
        isOn={useStore(foregroundStore) !== 'trackfold'}
        onChange={(isOn) => foregroundStore.setState(isOn ? 'launcher' : 'trackfold')}
      />
      <button onClick={restartApp}>Force-quit and reopen</button>
    </Section>
  );
}
