import type { StoreApi } from 'zustand/vanilla';

import type { AppLifecycle } from '@/services/appLifecycle';
import { createAppLifecycle } from '@/services/device/appLifecycle';

export type ForegroundApp = 'trackfold' | 'launcher' | 'systemSettings';

/** Adds the simulated app switches to the phone's adapter, which follows the tab's visibility. */
export function createBrowserAppLifecycle(foregroundStore: StoreApi<ForegroundApp>): AppLifecycle {
  const tabLifecycle = createAppLifecycle();

  return {
    subscribe(listener) {
      const unsubscribeFromTab = tabLifecycle.subscribe((event) => {
        if (foregroundStore.getState() === 'trackfold') listener(event);
      });
      const unsubscribeFromStore = foregroundStore.subscribe((foregroundApp) =>
        listener(foregroundApp === 'trackfold' ? 'foreground' : 'background'),
      );
      return () => {
        unsubscribeFromTab();
        unsubscribeFromStore();
      };
    },
  };
}
