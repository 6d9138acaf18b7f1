import { expect, test } from 'vitest';

import { createTestLibrary } from '@/test/support/fakeLibrary';
import { readLibrarySnapshot } from '@/test/support/librarySnapshot';

import {
  getTotalDurationMs,
  getTracks,
  hasAvailableTracks,
  listShortTrackIds,
  listUnavailableTrackIds,
  setTrackDuration,
} from './tracks';

const createFiles = (lastDurationMs) =>
  [10_000, 30_000, lastDurationMs].map((durationMs, index) => ({
    path: `internal/Music/Rock/${index}.mp3`,
    tags: { album: 'Hits' },
    durationMs,
  }));

test('an unknown duration is not short and adds nothing to a total', async () => {
  const { session, trackIds } = await createTestLibrary(createFiles(null));

  expect(await listShortTrackIds(session, 30_000)).toEqual([trackIds[0]]);
  expect(await getTotalDurationMs(session, [...trackIds, trackIds[0]])).toBe(50_000);
});

test("the player's duration fills an unknown one and the totals, once", async () => {
  const { session, trackIds } = await createTestLibrary(createFiles(null));
  const expected = await createTestLibrary(createFiles(5000));

  await setTrackDuration(session, trackIds[2], 5000.4);
  await setTrackDuration(session, trackIds[2], 7000);

  expect(await readLibrarySnapshot(session)).toEqual(await readLibrarySnapshot(expected.session));
});

test('missing tracks can still be read by id, in the order given', async () => {
  const { session, trackIds, storage, library } = await createTestLibrary(createFiles(null));
  expect(await hasAvailableTracks(session)).toBe(true);

  storage.removePath('internal');
  await library.scanLibrary();

  expect(await hasAvailableTracks(session)).toBe(false);
  expect(new Set(await listUnavailableTrackIds(session))).toEqual(new Set(trackIds));
  expect(await getTracks(session, [trackIds[1], 7, trackIds[0]])).toMatchObject([
    { fileName: '1.mp3', isAvailable: false },
    { fileName: '0.mp3', isAvailable: false },
  ]);
});
