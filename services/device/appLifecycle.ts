import { AppState } from 'react-native';

import type { AppLifecycle } from '../appLifecycle';

/** Omits the `inactive` state of iOS, in which the app is still on screen. */
export function createAppLifecycle(): AppLifecycle {
  return {
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') listener('foreground');
        if (appState === 'background') listener('background');
      });
      return () => subscription.remove();
    },
  };
}
