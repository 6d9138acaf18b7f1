import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppLifecycle } from '@/services/appLifecycle';

/**
 * A copy of `source` that is updated only while the app is in the foreground. Android queues every
 * render of a background app and mounts them all on its return, which blocks the main thread.
 */
export function createForegroundStore<State>(
  source: StoreApi<State>,
  appLifecycle: AppLifecycle,
): StoreApi<State> {
  const store = createStore<State>(() => source.getState());
  let isInForeground = true;

  function copyState(): void {
    if (isInForeground) store.setState(source.getState(), true);
  }

  source.subscribe(copyState);
  appLifecycle.subscribe((event) => {
    isInForeground = event === 'foreground';
    copyState();
  });
  return store;
}
