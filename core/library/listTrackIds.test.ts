import { expect, test } from 'vitest';

import { recordTrackPlay, setTracksFavorite } from '@/database/library/trackActivity';
import { createTestLibrary } from '@/test/support/fakeLibrary';
import { FAKE_START_TIME_MS } from '@/test/support/fakeScheduler';

const DAY_MS = 24 * 60 * 60 * 1000;

const getCollection = (collectionId) => ({ type: 'collection', collectionId });
const createAgedFile = (ageMs, index) => ({
  path: `internal/${index}.mp3`,
  modifiedAtMs: FAKE_START_TIME_MS - ageMs,
});
const createRange = (length) => Array.from({ length }, (_, index) => index);

test.each([
  ['title', 'ascending', ['Ánimo', 'memo', 'Part 2', 'Part 10']],
  ['title', 'descending', ['Part 10', 'Part 2', 'memo', 'Ánimo']],
  ['artist', 'ascending', ['Part 2', 'Part 10', 'Ánimo', 'memo']],
  ['artist', 'descending', ['Ánimo', 'Part 10', 'Part 2', 'memo']],
  ['dateAdded', 'descending', ['Part 2', 'Ánimo', 'memo', 'Part 10']],
])('tracks sort by %s, %s', async (field, direction, expectedTitles) => {
  const names = ['Echo - Part 10', 'memo', 'Zed - Ánimo', 'écho - Part 2'];
  const { listTitles } = await createTestLibrary(names.map((name) => `internal/${name}.mp3`));

  expect(await listTitles({ type: 'library' }, { trackSort: { field, direction } })).toEqual(
    expectedTitles,
  );
});

test('Last Added has the tracks of the last 30 days, newest first', async () => {
  const { listTitles } = await createTestLibrary(
    [30 * DAY_MS + 1, 30 * DAY_MS, DAY_MS].map(createAgedFile),
  );
  expect(await listTitles(getCollection('lastAdded'))).toEqual(['2', '1']);
});

test('Last Added has at most 100 tracks and Recently Played at most 50, newest first', async () => {
  const { session, trackIds, listTitles } = await createTestLibrary(
    createRange(120).map(createAgedFile),
  );
  for (const index of createRange(60))
    await recordTrackPlay(session, trackIds[index], 1000 - index);

  expect(await listTitles(getCollection('lastAdded'))).toEqual(createRange(100).map(String));
  expect(await listTitles(getCollection('recentlyPlayed'))).toEqual(createRange(50).map(String));
});

test('collections and selections leave out missing tracks', async () => {
  const { session, trackIds, listTitles, storage, library } = await createTestLibrary(
    createRange(3).map(createAgedFile),
  );
  await setTracksFavorite(session, trackIds, true);
  await setTracksFavorite(session, [trackIds[2]], false);
  await recordTrackPlay(session, trackIds[0], 1);

  storage.removePath('internal/0.mp3');
  await library.scanLibrary();

  expect(await listTitles(getCollection('favorites'))).toEqual(['1']);
  expect(await listTitles(getCollection('lastAdded'))).toEqual(['1', '2']);
  expect(await listTitles(getCollection('recentlyPlayed'))).toEqual([]);
  expect(await listTitles({ type: 'selection', trackIds: trackIds.toReversed() })).toEqual([
    '2',
    '1',
  ]);
});
