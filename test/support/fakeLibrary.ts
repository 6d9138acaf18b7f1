import { createLibrary } from '@/core/library/createLibrary';
import { getTrackId } from '@/core/library/ids';
import { listTrackIds } from '@/core/library/listTrackIds';
import { DEFAULT_SETTINGS } from '@/core/settings/settings';
import { getTracks } from '@/database/library/tracks';
import { createEmitter } from '@/services/subscription';
import { createScanStore } from '@/store/scanStore';

import { createFakeErrorReporter } from './fakeErrorReporter';
import { createFakeScheduler } from './fakeScheduler';
import { createFakeStorage } from './fakeStorage';
import { openTestDatabase } from './testDatabase';

/** A Library over a fake storage that has not been started. Passing `database` simulates a restart. */
export async function openTestLibrary(
  storage,
  { database, scheduler = createFakeScheduler() } = {},
) {
  database ??= await openTestDatabase();
  const { session } = database;
  const dependencies = {
    database,
    scheduler,
    mediaIndex: storage.mediaIndex,
    tagReader: storage.tagReader,
    appLifecycle: createEmitter(),
    scanStore: createScanStore(),
    errorReporter: createFakeErrorReporter(),
  };

  async function listTracks(trackSource = { type: 'library' }, sortOrders = {}) {
    const options = {
      sortOrders: { ...DEFAULT_SETTINGS, ...sortOrders },
      nowMs: scheduler.getTimeMs(),
    };
    return getTracks(session, await listTrackIds(session, trackSource, options));
  }

  return {
    ...dependencies,
    session,
    storage,
    library: createLibrary(dependencies),
    getTrackId,
    getTrack: async (path) => (await getTracks(session, [getTrackId(path)]))[0],
    listTracks,
    listPaths: async (...parameters) => (await listTracks(...parameters)).map(({ path }) => path),
    listTitles: async (...parameters) =>
      (await listTracks(...parameters)).map(({ title }) => title),
  };
}

/** A scanned library. `files` and the storage options are those of createFakeStorage. */
export async function createTestLibrary(files, options = {}) {
  const storage = createFakeStorage(files, options);
  const testLibrary = await openTestLibrary(storage, options);
  await testLibrary.library.startLibrary();
  const [failure] = testLibrary.errorReporter.notices;
  if (failure !== undefined) throw testLibrary.errorReporter.loggedErrors.at(-1).error;

  /** `trackIds` is in the order of `files`. */
  return { ...testLibrary, trackIds: [...storage.files.keys()].map(getTrackId) };
}
