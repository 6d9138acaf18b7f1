import { describe, expect, test } from 'vitest';

import { createTestLibrary } from '@/test/support/fakeLibrary';

import { getDirectoryListing } from './directoryListing';
import { DEFAULT_SETTINGS } from '../settings/settings';

async function scanListing(paths, directoryPath = null) {
  const { session } = await createTestLibrary(paths);
  return getDirectoryListing(session, directoryPath, DEFAULT_SETTINGS.directorySort);
}

describe('the top level', () => {
  test.each([
    [['Music/Rock/a', 'Music/Jazz/b'], 'internal/Music', ['Jazz', 'Rock']],
    [['Music/Rock/a', 'Music/Jazz/b', 'Music/c'], 'internal/Music', ['Jazz', 'Rock']],
    [['Music/Rock/a', 'Music/Rock/b'], 'internal/Music', ['Rock']],
    [['Music/Rock/a', 'Music/Rock/Live/b'], 'internal/Music', ['Rock']],
    [['Music/a', 'Download/b'], 'internal', ['Download', 'Music']],
    [['a', 'b'], 'internal', []],
  ])('of %j is %s', async (paths, expectedPath, expectedNames) => {
    const listing = await scanListing(paths.map((path) => `internal/${path}.mp3`));

    expect(listing.directoryPath).toBe(expectedPath);
    expect(listing.subdirectories.map(({ name }) => name)).toEqual(expectedNames);
  });

  test('of two volumes lists both, the internal one first', async () => {
    const listing = await scanListing(['1A2B-3C4D/Music/a.mp3', 'internal/Music/b.mp3']);
    expect(listing.subdirectories.map(({ path }) => path)).toEqual(['internal', '1A2B-3C4D']);
  });

  test('of an empty library is null', async () => {
    expect(await scanListing([])).toBeNull();
  });
});

test('a chain of directories is one row, and totals cover the subtree', async () => {
  const paths = ['A/B/C/1', 'A/B/C/D/2', 'A/B/C/E/3', 'Z/4'].map((path) => `internal/${path}.mp3`);

  expect((await scanListing(paths)).subdirectories).toMatchObject([
    { path: 'internal/A/B/C', name: 'C', trackCount: 3, durationMs: 540_000 },
    { path: 'internal/Z', name: 'Z', trackCount: 1, durationMs: 180_000 },
  ]);
});

test('an unknown directory has no listing', async () => {
  expect(await scanListing(['internal/A/1.mp3'], 'internal/B')).toBeNull();
});

test('play order is the order on screen, depth first, within the subtree alone', async () => {
  const expectedPaths = [
    'Vol 2/Bonus/z',
    'Vol 2/a',
    'vol 10/a',
    'Intro',
    'Intro (Live)',
    'Part 2',
    'Part 10',
  ].map((path) => `internal/R%/${path}.mp3`);
  const otherPaths = ['internal/R% 2/a.mp3', 'internal/R%0/a.mp3', 'internal/Rock/a.mp3'];
  const { listPaths } = await createTestLibrary([...expectedPaths, ...otherPaths].reverse());

  expect(await listPaths({ type: 'directory', directoryPath: 'internal/R%' })).toEqual(
    expectedPaths,
  );
  expect(await listPaths({ type: 'directory', directoryPath: '' })).toHaveLength(10);
});

test.each([
  ['fileName', 'ascending', 'P Q Z X Y'],
  ['fileName', 'descending', 'Q P Y X Z'],
  ['title', 'ascending', 'P Q X Y Z'],
  ['trackNumber', 'ascending', 'P Q Y Z X'],
  ['dateAdded', 'descending', 'P Q Y Z X'],
])('a directory sorts by %s, %s, with subdirectories first', async (field, direction, expected) => {
  const { session, listTracks } = await createTestLibrary([
    { path: 'internal/b.mp3', tags: { title: 'X' } },
    { path: 'internal/a.mp3', tags: { title: 'Z', trackNumber: 10 } },
    { path: 'internal/c.mp3', tags: { title: 'Y', trackNumber: 9 } },
    'internal/Older/Q.mp3',
    'internal/Newer/P.mp3',
  ]);
  const directorySort = { field, direction };
  const tracks = await listTracks(
    { type: 'directory', directoryPath: 'internal' },
    { directorySort },
  );
  const listing = await getDirectoryListing(session, 'internal', directorySort);

  expect(tracks.map(({ title }) => title).join(' ')).toBe(expected);
  expect(listing.subdirectories[0].path).toBe(tracks[0].directoryPath);
  expect(listing.trackIds).toEqual(tracks.slice(2).map(({ id }) => id));
});
