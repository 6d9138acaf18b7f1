import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ForegroundApp } from './appLifecycle';
import { createSimulatedAudioFocus, type SimulatedAudioFocus } from './audioFocus';
import type { Hardware } from './hardware';
import { createBrowserMediaSession, type BrowserMediaSession } from './mediaSession';
import { createPermission, type Permission, type PermissionName } from './permissions';

/** The phone around the app: the device panel changes it, and the stand-in services report it. */
export interface SimulatedDevice {
  audioFocus: SimulatedAudioFocus;
  foregroundStore: StoreApi<ForegroundApp>;
  hardware: Hardware;
  mediaSession: BrowserMediaSession;
  permissions: Record<PermissionName, Permission>;
  spokenPhraseStore: StoreApi<string>;
}

export function createSimulatedDevice(hardware: Hardware): SimulatedDevice {
  return {
    audioFocus: createSimulatedAudioFocus(),
    foregroundStore: createStore<ForegroundApp>(() => 'trackfold'),
    hardware,
    mediaSession: createBrowserMediaSession(),
    permissions: { media: createPermission('media'), microphone: createPermission('microphone') },
    spokenPhraseStore: createStore<string>(() => 'night train'),
  };
}
