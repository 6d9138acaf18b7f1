import { expect, test } from 'vitest';

import { recordTrackPlay, setTracksFavorite } from '@/database/library/trackActivity';
import { openDatabase } from '@/database/openDatabase';
import { getSavedQueue, saveQueue } from '@/database/playback/savedQueue';
import { appendItems, listPlaylistTrackIds } from '@/database/playlists/playlistItems';
import { insertPlaylist } from '@/database/playlists/playlists';
import { openTestLibrary } from '@/test/support/fakeLibrary';
import { createFakeScheduler, FAKE_START_TIME_MS } from '@/test/support/fakeScheduler';
import { createFakeStorage } from '@/test/support/fakeStorage';
import { readLibrarySnapshot } from '@/test/support/librarySnapshot';
import { createFaultInjectingDatabaseFile } from '@/test/support/testDatabase';

import { getTrackId } from '../ids';

const PLAYLIST_ID = 'drive';
const LAUNCH_TIME_MS = FAKE_START_TIME_MS + 60 * 60 * 1000;
const FILES = [
  { path: 'internal/Old/1.mp3', tags: { artist: 'Río feat. Zed', album: 'Hits' } },
  { path: 'internal/Old/2.mp3', tags: { artist: 'Echo', album: 'Hits' } },
  { path: 'internal/Retagged.mp3', tags: { artist: 'Echo', album: 'Live' } },
  { path: 'internal/Deleted.mp3' },
];

async function prepareRescan({ library, session, storage }) {
  const trackIds = FILES.map(({ path }) => getTrackId(path));
  await library.scanLibrary();
  await setTracksFavorite(session, trackIds, true);
  await recordTrackPlay(session, trackIds[0], 1);
  await insertPlaylist(session, { id: PLAYLIST_ID, name: 'Drive', createdAtMs: 0, updatedAtMs: 0 });
  await appendItems(session, PLAYLIST_ID, trackIds);
  await saveQueue(session, {
    trackIdsByEntry: trackIds,
    originalEntryIds: [0, 1, 2, 3],
    originJson: 'null',
    isEdited: false,
  });

  storage.movePath('internal/Old', 'internal/New');
  storage.writeFile({ path: 'internal/Retagged.mp3', tags: { artist: 'Zed', album: 'Solo' } });
  storage.removePath('internal/Deleted.mp3');
  storage.writeFile({ path: 'internal/Locked.mp3', isUnreadable: true });
}

async function createDevice(prepare) {
  const databaseFile = await createFaultInjectingDatabaseFile();
  const storage = createFakeStorage(FILES);
  const database = await openDatabase(databaseFile);
  await prepare(await openTestLibrary(storage, { database }));

  return {
    ...databaseFile,
    /** Resolves to the notices shown. */
    async launchApp() {
      const scheduler = createFakeScheduler(LAUNCH_TIME_MS);
      const { library, errorReporter } = await openTestLibrary(storage, {
        database: await openDatabase(databaseFile),
        scheduler,
      });
      await library.startLibrary();
      return errorReporter.notices;
    },
    readState: async () => ({
      ...(await readLibrarySnapshot(database.session)),
      playlistTrackIds: await listPlaylistTrackIds(database.session, PLAYLIST_ID),
      queueTrackIds: (await getSavedQueue(database.session))?.trackIdsByEntry,
    }),
  };
}

async function readStateAfterCleanScan(prepare) {
  const device = await createDevice(prepare);
  const counter = device.failWrites({ skipCount: 1000 });
  expect(await device.launchApp()).toEqual([]);
  return { writeCount: 1000 - counter.skipCount, expected: await device.readState() };
}

test('a relink carries playlist items and queue entries along', async () => {
  const { expected } = await readStateAfterCleanScan(prepareRescan);
  const trackIds = ['New/1', 'New/2', 'Retagged', 'Deleted'].map((name) =>
    getTrackId(`internal/${name}.mp3`),
  );

  expect(expected).toMatchObject({
    playlistTrackIds: trackIds.slice(0, 3),
    queueTrackIds: trackIds,
  });
});

test.each([
  ['a first scan', () => undefined],
  ['a rescan that relinks', prepareRescan],
])(
  'a full disk at each write of %s, then a restart, ends like a clean scan',
  async (_, prepare) => {
    const { writeCount, expected } = await readStateAfterCleanScan(prepare);
    expect(writeCount).toBeGreaterThan(20);

    for (let skipCount = 0; skipCount < writeCount; skipCount += 1) {
      const device = await createDevice(prepare);
      device.failWrites({ skipCount });
      expect(await device.launchApp()).toEqual(['scanFailed']);

      device.restoreWrites();
      expect(await device.launchApp()).toEqual([]);
      expect(await device.readState()).toEqual(expected);
    }
  },
);

test('a single failure at each write is retried, and ends like a clean scan', async () => {
  const { writeCount, expected } = await readStateAfterCleanScan(prepareRescan);

  for (let skipCount = 0; skipCount < writeCount; skipCount += 1) {
    const device = await createDevice(prepareRescan);
    const fault = device.failWrites({ skipCount, failureCount: 1 });

    expect(await device.launchApp()).toEqual([]);
    expect(fault.injectedCount).toBe(1);
    expect(await device.readState()).toEqual(expected);
  }
});
