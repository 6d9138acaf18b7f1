import { join } from 'node:path';

import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';

import { addTracks } from '@/core/playlists/playlistItems';
import { openDatabase } from '@/database/openDatabase';
import { createNodeDatabaseFile } from '@/dev/node/databaseFile';
import { readLibrarySnapshot } from '@/test/support/librarySnapshot';
import { createTemporaryDirectory } from '@/test/support/temporaryDirectory';
import { createTestPlayback, launchTestPlayback } from '@/test/support/testPlayback';
import { createTestPlaylist, readPlaylists } from '@/test/support/testPlaylists';

/** More rows than fit in the pages that are already allocated. */
const ROW_COUNT = 2000;
const DISK_FULL_ERROR = { cause: { code: 'SQLITE_FULL' } };

/** A database on disk, which SQLite itself refuses to grow after fillDisk. */
async function createDisk() {
  const databaseFile = createNodeDatabaseFile(join(await createTemporaryDirectory(), 'test.db'));

  async function reopenDatabase() {
    const database = await openDatabase(databaseFile);
    onTestFinished(database.close);
    return database;
  }

  const database = await reopenDatabase();
  return {
    database,
    reopenDatabase,
    // SQLite raises a lower limit to the current page count.
    fillDisk: () => database.session.all(sql`PRAGMA max_page_count = 1`),
    freeDisk: () => database.session.all(sql`PRAGMA max_page_count = 1000000`),
  };
}

test('a scan on a full disk is reported, changes nothing, and succeeds with space', async () => {
  const { database, reopenDatabase, fillDisk, freeDisk } = await createDisk();
  const { library, storage, errorReporter, listPaths, playlist } = await createTestPlaylist('CAB', {
    database,
  });
  const expectedLibrary = await readLibrarySnapshot(database.session);
  storage.movePath('internal/Music', 'internal/Audio');
  for (let index = 0; index < ROW_COUNT; index++) storage.writeFile(`internal/New/${index}.mp3`);

  await fillDisk();
  await library.scanLibrary();
  expect(errorReporter.notices).toEqual(['scanFailed']);
  expect(errorReporter.loggedErrors).toMatchObject([{ error: DISK_FULL_ERROR }]);
  const { session } = await reopenDatabase();
  expect(await readLibrarySnapshot(session)).toEqual(expectedLibrary);
  expect(await readPlaylists(session)).toEqual({ Drive: 'CAB' });

  await freeDisk();
  await library.scanLibrary();
  expect(await listPaths()).toHaveLength(storage.files.size);
  expect(await listPaths({ type: 'playlist', playlistId: playlist.id })).toEqual(
    [...'CAB'].map((name) => `internal/Audio/${name}/${name}.mp3`),
  );
});

test('a playlist edit on a full disk rejects, changes nothing, and succeeds with space', async () => {
  const { database, reopenDatabase, fillDisk, freeDisk } = await createDisk();
  const fixture = await createTestPlaylist('CAB', { database });
  const addedTitles = 'D'.repeat(ROW_COUNT);
  const runEdit = () => addTracks(fixture, fixture.playlist.id, fixture.toTrackIds(addedTitles));

  await fillDisk();
  await expect(runEdit()).rejects.toMatchObject(DISK_FULL_ERROR);
  const { session } = await reopenDatabase();
  expect(await readPlaylists(session)).toEqual({ Drive: 'CAB' });

  await freeDisk();
  await runEdit();
  expect(await readPlaylists(session)).toEqual({ Drive: `CAB${addedTitles}` });
});

test('a queue save on a full disk is reported, keeps the saved queue, and is retried', async () => {
  const { database, reopenDatabase, fillDisk, freeDisk } = await createDisk();
  const fixture = await createTestPlayback('abc', { database });
  const addedNames = 'c'.repeat(ROW_COUNT);
  const readSavedQueue = async () => {
    const restarted = launchTestPlayback({
      ...fixture.testLibrary,
      database: await reopenDatabase(),
    });
    await restarted.advanceTime();
    return [restarted.getQueueNames(), restarted.getCurrentName()];
  };
  await fixture.playNames('ab', { startIndex: 1 });
  await fixture.advanceTime(1000);

  await fillDisk();
  fixture.playback.appendTracks(fixture.toTrackIds(addedNames));
  await fixture.advanceTime(11_000);
  expect(fixture.getVolumes()).toEqual({ b: 1 });
  expect(fixture.errorReporter.notices).toEqual(['saveFailed']);
  expect(fixture.errorReporter.loggedErrors).toMatchObject([{ error: DISK_FULL_ERROR }]);
  expect(await readSavedQueue()).toEqual(['ab', 'b']);

  await freeDisk();
  await fixture.advanceTime(5000);
  expect(await readSavedQueue()).toEqual([`ab${addedNames}`, 'b']);
});
