import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PermissionStatus } from '@/services/mediaIndex';

export type PermissionName = 'media' | 'microphone';

interface PermissionState {
  status: PermissionStatus;
  /** Set while the system's prompt is on screen. */
  answerPrompt: ((isAllowed: boolean) => void) | null;
}

export interface Permission {
  store: StoreApi<PermissionState>;
  requestPermission(): Promise<PermissionStatus>;
}

export function getPermissionStorageKey(name: PermissionName): string {
  return `device.permission.${name}`;
}

/** As on Android, the second refusal is final: no prompt follows it. */
export function createPermission(name: PermissionName): Permission {
  const storageKey = getPermissionStorageKey(name);
  const store = createStore<PermissionState>(() => ({
    status: (localStorage.getItem(storageKey) as PermissionStatus | null) ?? 'undetermined',
    answerPrompt: null,
  }));
  store.subscribe(({ status }) => localStorage.setItem(storageKey, status));

  return {
    store,
    async requestPermission() {
      const { status } = store.getState();
      if (status === 'granted' || status === 'blocked') return status;

      const isAllowed = await new Promise<boolean>((answerPrompt) =>
        store.setState({ answerPrompt }),
      );
      const refusedStatus = status === 'denied' ? 'blocked' : 'denied';
      store.setState({ status: isAllowed ? 'granted' : refusedStatus, answerPrompt: null });
      return store.getState().status;
    },
  };
}
