import '@expo/metro-runtime';
// Installs the loader of split bundles.
import 'expo';

import { createRoot } from 'react-dom/client';

import { createBrowserDatabaseFile } from './browser/databaseFile';
import { loadHardware } from './browser/hardware';
import { acquireTabLock } from './browser/tabLock';
import { SecondTabNotice } from './panel/SecondTabNotice';

async function startApp(): Promise<void> {
  const systemRoot = createRoot(document.getElementById('system-ui') as HTMLElement);
  const [hardware] = await Promise.all([
    loadHardware(),
    acquireTabLock(() => systemRoot.render(<SecondTabNotice />)),
  ]);
  // SQLite's worker starts up while the main thread evaluates the app's modules.
  const databaseFile = createBrowserDatabaseFile(hardware.store.getState().storageId);
  const { mountApp } = await import('./browser/mountApp');

  mountApp(systemRoot, hardware, databaseFile);
}

void startApp();
