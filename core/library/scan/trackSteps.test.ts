import { expect, test } from 'vitest';

import { listUnavailableTrackIds } from '@/database/library/tracks';
import { openDatabase } from '@/database/openDatabase';
import { createTestLibrary } from '@/test/support/fakeLibrary';
import { readLibrarySnapshot } from '@/test/support/librarySnapshot';
import { createFaultInjectingDatabaseFile } from '@/test/support/testDatabase';

import { CHUNK_SIZE } from './timeSlicer';

const OLD_PATH = 'internal/Old/a.mp3';
const NEW_PATHS = Array.from({ length: CHUNK_SIZE * 2 }, (_, index) => `internal/New/${index}.mp3`);

/** Scans the replacement of OLD_PATH by NEW_PATHS, and starts `edit` during the first insert of tracks. */
async function scanWithEdit(edit) {
  const databaseFile = await createFaultInjectingDatabaseFile();
  const connection = await databaseFile.openConnection();
  const database = await openDatabase({ openConnection: async () => connection });
  const testLibrary = { ...(await createTestLibrary([OLD_PATH], { database })), databaseFile };
  testLibrary.storage.removePath(OLD_PATH);
  NEW_PATHS.forEach(testLibrary.storage.writeFile);

  const { executeQuery } = connection;
  let editResult;
  connection.executeQuery = (query, parameters) => {
    if (query.includes('into "tracks"')) editResult ??= edit(testLibrary);
    return executeQuery(query, parameters);
  };
  await testLibrary.library.scanLibrary();
  return { ...testLibrary, editResult: await editResult };
}

async function fillDiskAfterEdit({ database, databaseFile }) {
  await database.runTransaction([], async () => databaseFile.failWrites({ skipCount: 1 }));
}

test('an edit during phase one waits for one chunk, and the scan then completes', async () => {
  const { editResult, listPaths } = await scanWithEdit(({ database, session }) =>
    database.runTransaction([], () => readLibrarySnapshot(session)),
  );

  expect(editResult.tracks).toHaveLength(CHUNK_SIZE + 1);
  expect(editResult.artists).toMatchObject([{ trackCount: CHUNK_SIZE + 1 }]);
  expect(await listPaths()).toEqual(NEW_PATHS);
});

test('an edit during a relink waits for one chunk, and the relink then completes', async () => {
  const { database, session, library, storage } = await createTestLibrary(NEW_PATHS);
  let unmergedIds;
  library.subscribeToRelinks(async () => {
    // Lets the relink queue its transaction first.
    await Promise.resolve();
    unmergedIds = await database.runTransaction([], listUnavailableTrackIds);
  });

  storage.movePath('internal/New', 'internal/Moved');
  await library.scanLibrary();

  expect(unmergedIds).toHaveLength(CHUNK_SIZE);
  expect(await listUnavailableTrackIds(session)).toEqual([]);
});

test('an exclusion during phase one also hides the tracks inserted after it', async () => {
  const { library, listPaths } = await scanWithEdit((testLibrary) =>
    testLibrary.library.setDirectoryExcluded('internal/New', true),
  );
  expect(await listPaths()).toEqual([]);

  await library.setDirectoryExcluded('internal/New', false);
  expect(await listPaths()).toEqual(NEW_PATHS);
});

test('a failure after a partial commit marks nothing missing, and the next launch continues', async () => {
  const { library, databaseFile, listPaths } = await scanWithEdit(fillDiskAfterEdit);
  expect(await listPaths()).toEqual([...NEW_PATHS.slice(0, CHUNK_SIZE), OLD_PATH]);

  databaseFile.restoreWrites();
  await library.startLibrary();
  expect(await listPaths()).toEqual(NEW_PATHS);
});

test('files that are deleted after a partial commit go missing', async () => {
  const { library, storage, databaseFile, listPaths } = await scanWithEdit(fillDiskAfterEdit);

  databaseFile.restoreWrites();
  storage.removePath('internal/New');
  await library.scanLibrary();

  expect(await listPaths()).toEqual([]);
});
