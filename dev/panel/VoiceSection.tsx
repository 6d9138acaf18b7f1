import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { DeviceProps } from './deviceProps';
import { Section } from './Section';

export function VoiceSection({ device: { spokenPhraseStore } }: DeviceProps): ReactElement {
  return (
    <Section title="Voice">
      <label className="field">
        Spoken phrase, heard by voice search
        <input
          placeholder="Silence"
          value={useStore(spokenPhraseStore)}
          onChange={(event) => spokenPhraseStore.setState(event.target.value)}
        />
      </label>
    </Section>
  );
}
