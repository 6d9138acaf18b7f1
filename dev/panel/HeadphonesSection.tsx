import type { ReactElement } from 'react';

import type { DeviceProps } from './deviceProps';
import { Section } from './Section';

export function HeadphonesSection({ device }: DeviceProps): ReactElement {
  const { sendCommand } = device.mediaSession;

  return (
    <Section title="Headphones">
      <div className="buttons" role="group" aria-label="Headset buttons">
        <button onClick={() => sendCommand({ type: 'previous' })}>Previous</button>
        <button onClick={() => sendCommand({ type: 'togglePlayback' })}>Play/pause</button>
        <button onClick={() => sendCommand({ type: 'next' })}>Next</button>
      </div>
      <button onClick={device.audioFocus.disconnectOutput}>Unplug headphones</button>
    </Section>
  );
}
