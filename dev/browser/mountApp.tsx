import { registerRootComponent } from 'expo';
import type { Root } from 'react-dom/client';

import { createApp } from '@/app/createApp';
import type { DatabaseFile } from '@/services/databaseFile';

import type { Hardware } from './hardware';
import { createBrowserServices } from './services';
import { createSimulatedDevice } from './simulatedDevice';
import { SystemUi } from '../panel/SystemUi';

export function mountApp(systemRoot: Root, hardware: Hardware, databaseFile: DatabaseFile): void {
  const device = createSimulatedDevice(hardware);

  registerRootComponent(createApp(createBrowserServices(device, databaseFile)));
  systemRoot.render(<SystemUi device={device} />);
}
