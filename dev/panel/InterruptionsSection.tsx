import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { DeviceProps } from './deviceProps';
import { Section } from './Section';
import { SwitchRow } from './SwitchRow';

export function InterruptionsSection({ device: { audioFocus } }: DeviceProps): ReactElement {
  const { interruptionStore } = audioFocus;
  const { isNavigationSpeaking, isCallActive } = useStore(interruptionStore);

  return (
    <Section title="Other apps">
      <SwitchRow
        label="Navigation prompt"
        isOn={isNavigationSpeaking}
        onChange={(isOn) => interruptionStore.setState({ isNavigationSpeaking: isOn })}
      />
      <SwitchRow
        label="Phone call"
        isOn={isCallActive}
        onChange={(isOn) => interruptionStore.setState({ isCallActive: isOn })}
      />
      <button onClick={audioFocus.startOtherPlayer}>Start another music app</button>
    </Section>
  );
}
