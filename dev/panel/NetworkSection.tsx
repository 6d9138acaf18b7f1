import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { DeviceProps } from './deviceProps';
import { Section } from './Section';
import { SwitchRow } from './SwitchRow';
import { ROUTES } from '../server/protocol';

export function NetworkSection({ device: { hardware } }: DeviceProps): ReactElement {
  return (
    <Section title="Network">
      <SwitchRow
        label="Airplane mode"
        isOn={useStore(hardware.store).isAirplaneModeOn}
        onChange={(isAirplaneModeOn) => void hardware.changeSettings({ isAirplaneModeOn })}
      />
      <label className="field">
        Demo stream URL, to add in Radio
        <input
          readOnly
          value={location.origin + ROUTES.demoStream}
          onFocus={(event) => event.target.select()}
        />
      </label>
    </Section>
  );
}
