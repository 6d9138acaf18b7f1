import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { DeviceProps } from './deviceProps';
import { ModalDialog } from './ModalDialog';
import { PermissionsSection } from './PermissionsSection';

/** What the phone shows while Trackfold is in the background. */
export function OtherAppScreen({ device }: DeviceProps): ReactElement | null {
  const foregroundApp = useStore(device.foregroundStore);
  const openTrackfold = (): void => device.foregroundStore.setState('trackfold');
  const returnButton = <button onClick={openTrackfold}>Return to Trackfold</button>;

  if (foregroundApp === 'trackfold') return null;
  if (foregroundApp === 'launcher') return <div className="launcher">{returnButton}</div>;
  return (
    <ModalDialog label="System settings" variant="fullscreen" onCancel={openTrackfold}>
      <header className="row">
        <h1>System settings</h1>
        {returnButton}
      </header>
      <PermissionsSection device={device} />
    </ModalDialog>
  );
}
