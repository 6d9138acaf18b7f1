import type { ReactElement } from 'react';
import { createPortal } from 'react-dom';

import { DevicePanel } from './DevicePanel';
import { DevicePanelButton } from './DevicePanelButton';
import type { DeviceProps } from './deviceProps';
import { OtherAppScreen } from './OtherAppScreen';
import { PermissionPrompt } from './PermissionPrompt';

/**
 * Everything that a phone's system draws. In the frame, the app runs in an iframe so that it has a
 * window of the phone's size, and the panel is a portal into the page around it (frame.html).
 */
export function SystemUi({ device }: DeviceProps): ReactElement {
  const panelContainer = window.parent.document.getElementById('device-panel');

  return (
    <>
      <OtherAppScreen device={device} />
      {panelContainer ? (
        createPortal(<DevicePanel device={device} />, panelContainer)
      ) : (
        <DevicePanelButton device={device} />
      )}
      <PermissionPrompt
        permission={device.permissions.media}
        question="Allow Trackfold to access music and audio on this device?"
      />
      <PermissionPrompt
        permission={device.permissions.microphone}
        question="Allow Trackfold to record audio?"
      />
    </>
  );
}
