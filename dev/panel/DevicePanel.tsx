import type { PropsWithChildren, ReactElement } from 'react';

import type { DeviceProps } from './deviceProps';
import { HeadphonesSection } from './HeadphonesSection';
import { InterruptionsSection } from './InterruptionsSection';
import { LockScreenSection } from './LockScreenSection';
import { NetworkSection } from './NetworkSection';
import { PermissionsSection } from './PermissionsSection';
import { SystemSection } from './SystemSection';
import { VoiceSection } from './VoiceSection';

/** `children` are shown at the end of the header. */
export function DevicePanel({ device, children }: PropsWithChildren<DeviceProps>): ReactElement {
  return (
    <>
      <header className="row">
        <h1>Simulated phone</h1>
        {children}
      </header>
      <div className="sections">
        <LockScreenSection device={device} />
        <HeadphonesSection device={device} />
        <InterruptionsSection device={device} />
        <VoiceSection device={device} />
        <PermissionsSection device={device} />
        <NetworkSection device={device} />
        <SystemSection device={device} />
      </div>
    </>
  );
}
