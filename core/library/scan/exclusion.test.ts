import { expect, test } from 'vitest';

import { listExcludedDirectoryPaths } from '@/database/library/excludedDirectories';
import { setTracksFavorite } from '@/database/library/trackActivity';
import { createTestLibrary } from '@/test/support/fakeLibrary';
import { flushPromises } from '@/test/support/fakeScheduler';
import { readLibrarySnapshot } from '@/test/support/librarySnapshot';

const ROCK_PATH = 'internal/Music/Rock';
const FILES = ['Rockabilly/a', 'Rock/b', 'Rock/Live/c'].map((name) => ({
  path: `internal/Music/${name}.mp3`,
  tags: { artist: name, album: name },
}));

test('excluding hides the subtree everywhere, and including restores everything', async () => {
  const { library, session, trackIds } = await createTestLibrary(FILES);
  await setTracksFavorite(session, trackIds.slice(1), true);
  const wholeLibrary = await readLibrarySnapshot(session);
  const remainder = await createTestLibrary(FILES.slice(0, 1));

  await library.setDirectoryExcluded(ROCK_PATH, true);
  expect(await listExcludedDirectoryPaths(session)).toEqual([ROCK_PATH]);
  expect(await readLibrarySnapshot(session)).toEqual(await readLibrarySnapshot(remainder.session));

  await library.setDirectoryExcluded(ROCK_PATH, false);
  expect(await readLibrarySnapshot(session)).toEqual(wholeLibrary);
});

test('including a directory leaves what another exclusion covers', async () => {
  const { library, listTitles } = await createTestLibrary(FILES);
  await library.setDirectoryExcluded(`${ROCK_PATH}/Live`, true);
  await library.setDirectoryExcluded(ROCK_PATH, true);
  await library.setDirectoryExcluded('internal/Music', true);

  await library.setDirectoryExcluded(ROCK_PATH, false);
  expect(await listTitles()).toEqual([]);

  await library.setDirectoryExcluded('internal/Music', false);
  expect(await listTitles()).toEqual(['a', 'b']);
});

test('scans skip an excluded directory, and including it picks up its changes', async () => {
  const { library, storage, listTitles } = await createTestLibrary(FILES);
  await library.setDirectoryExcluded(ROCK_PATH, true);
  storage.writeFile(`${ROCK_PATH}/New/d.mp3`);
  storage.removePath(`${ROCK_PATH}/Live`);
  storage.openedPaths.length = 0;

  await library.scanLibrary();
  expect(storage.openedPaths).toEqual([]);

  await library.setDirectoryExcluded(ROCK_PATH, false);
  await flushPromises();
  expect(await listTitles()).toEqual(['a', 'b', 'd']);
});
