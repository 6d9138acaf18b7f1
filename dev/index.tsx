import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createRoot } from 'react-dom/client';

import { createApp } from '@/app/createApp';

import { loadHardware } from './browser/hardware';
import { createBrowserServices } from './browser/services';
import { createSimulatedDevice } from './browser/simulatedDevice';
import { acquireTabLock } from './browser/tabLock';
import { SecondTabNotice } from './panel/SecondTabNotice';
import { SystemUi } from './panel/SystemUi';

async function startApp(): Promise<void> {
  const systemRoot = createRoot(document.getElementById('system-ui') as HTMLElement);
  const [hardware] = await Promise.all([
    loadHardware(),
    acquireTabLock(() => systemRoot.render(<SecondTabNotice />)),
  ]);
  const device = createSimulatedDevice(hardware);

  registerRootComponent(createApp(createBrowserServices(device)));
  systemRoot.render(<SystemUi device={device} />);
}

void startApp();
