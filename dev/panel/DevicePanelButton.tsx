import { useState, type ReactElement } from 'react';

import { DevicePanel } from './DevicePanel';
import type { DeviceProps } from './deviceProps';
import { ModalDialog } from './ModalDialog';

/** Without the frame, the panel opens from the status bar, where it covers nothing of the app. */
export function DevicePanelButton({ device }: DeviceProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = (): void => setIsOpen(false);

  return (
    <>
      <button className="panel-button" onClick={() => setIsOpen(true)}>
        Device panel
      </button>
      {isOpen && (
        <ModalDialog label="Device panel" variant="fullscreen" onCancel={closePanel}>
          <DevicePanel device={device}>
            <button onClick={closePanel}>Close</button>
          </DevicePanel>
        </ModalDialog>
      )}
    </>
  );
}
