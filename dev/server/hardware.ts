import { createHash } from 'node:crypto';
import { mkdirSync, realpathSync } from 'node:fs';

import { json, Router } from 'express';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { ROUTES, type HardwareSettings, type HardwareState } from './protocol';

export interface StorageDirectories {
  /** Read only. */
  musicDirectory: string;
  /** Stands in for the app's Documents directory on iOS. Created when first used. */
  documentsDirectory: string;
}

export type HardwareStore = StoreApi<HardwareState>;

const settingsChangeSchema: z.ZodType<Partial<HardwareSettings>> = z
  .strictObject({
    platform: z.enum(['android', 'ios']),
    isAirplaneModeOn: z.boolean(),
    isStorageRemoved: z.boolean(),
  })
  .partial();

function describeStorage(directory: string): Omit<HardwareState, keyof HardwareSettings> {
  const rootDirectory = realpathSync(directory);
  const storageId = createHash('sha256').update(rootDirectory).digest('hex').slice(0, 16);
  return { rootDirectory, storageId };
}

export function createHardwareStore(musicDirectory: string): HardwareStore {
  return createStore<HardwareState>(() => ({
    platform: 'android',
    isAirplaneModeOn: false,
    isStorageRemoved: false,
    ...describeStorage(musicDirectory),
  }));
}

export function createHardwareRouter(
  hardwareStore: HardwareStore,
  { musicDirectory, documentsDirectory }: StorageDirectories,
): Router {
  function prepareDirectory(platform: HardwareSettings['platform']): string {
    if (platform === 'android') return musicDirectory;
    mkdirSync(documentsDirectory, { recursive: true });
    return documentsDirectory;
  }

  return Router()
    .get(ROUTES.hardware, (_request, response) => void response.json(hardwareStore.getState()))
    .patch(ROUTES.hardware, json(), (request, response) => {
      const change = settingsChangeSchema.parse(request.body);
      const storage = change.platform && describeStorage(prepareDirectory(change.platform));
      hardwareStore.setState({ ...change, ...storage });
      response.json(hardwareStore.getState());
    });
}
