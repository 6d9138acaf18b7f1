import { expect, test } from 'vitest';

import { getAlbums, listAlbumDiscs, listAlbumIds } from '@/database/library/albums';
import { createTestLibrary } from '@/test/support/fakeLibrary';

const createFile = (path, tags) => ({ path: `internal/${path}.mp3`, tags });

async function listAlbums(session, field = 'artist', direction = 'ascending') {
  return getAlbums(session, await listAlbumIds(session, { field, direction }));
}

async function summarizeAlbums(session) {
  return (await listAlbums(session)).map((album) => [album.title, album.artist, album.trackCount]);
}

async function scanAlbums(tagsByPath) {
  const files = Object.entries(tagsByPath).map(([path, tags]) =>
    createFile(path, { album: 'Hits', ...tags }),
  );
  return summarizeAlbums((await createTestLibrary(files)).session);
}

test('an album is its title and album artist, in any directory and spelling', async () => {
  const albums = await scanAlbums({
    'A/1': { albumArtist: 'Río', artist: 'Echo' },
    'A/2': { albumArtist: 'Río' },
    'B/3': { albumArtist: 'RIO', album: 'HITS' },
  });
  expect(albums).toEqual([['Hits', 'Río', 3]]);
});

test('tracks without an album artist take the one that another track of the directory has', async () => {
  const albums = await scanAlbums({
    'A/1': { albumArtist: 'Río', artist: 'Río' },
    'A/2': { artist: 'Echo' },
    'A/3': { artist: 'Echo' },
  });
  expect(albums).toEqual([['Hits', 'Río', 3]]);
});

test('among several album artists, a track takes the one that is its artist', async () => {
  const albums = await scanAlbums({
    'A/1': { albumArtist: 'Río' },
    'A/2': { albumArtist: 'Río' },
    'A/3': { albumArtist: 'Echo' },
    'A/4': { artist: 'Echo' },
  });
  expect(albums).toEqual([
    ['Hits', 'Echo', 2],
    ['Hits', 'Río', 2],
  ]);
});

test('without any album artist, the first artist of more than half of the tracks is it', async () => {
  const albums = await scanAlbums({
    'A/1': { artist: 'Río' },
    'A/2': { artist: 'Río feat. Echo' },
    'A/3': { artist: 'Echo' },
  });
  expect(albums).toEqual([['Hits', 'Río', 3]]);
});

test('exactly half is no majority', async () => {
  const albums = await scanAlbums({ 'A/1': { artist: 'Río' }, 'A/2': { artist: 'Echo' } });
  expect(albums).toEqual([['Hits', null, 2]]);
});

test('the compilation flag makes each directory its own album by various artists', async () => {
  const tags = { artist: 'Río', isCompilation: true };
  expect(await scanAlbums({ 'A/1': tags, 'B/1': tags })).toEqual([
    ['Hits', null, 1],
    ['Hits', null, 1],
  ]);
});

test('a 30-artist compilation is one album', async () => {
  const { session } = await createTestLibrary(
    Array.from({ length: 30 }, (_, index) =>
      createFile(`A/${index}`, { album: 'Hits', artist: `Artist ${index}` }),
    ),
  );
  expect(await listAlbums(session)).toMatchObject([
    { artist: null, artistId: null, isCompilation: true, trackCount: 30, durationMs: 30 * 180_000 },
  ]);
});

test("two artists' albums of one title are two", async () => {
  const albums = await scanAlbums({ 'A/1': { artist: 'Río' }, 'B/1': { artist: 'Echo' } });
  expect(albums).toEqual([
    ['Hits', 'Echo', 1],
    ['Hits', 'Río', 1],
  ]);
});

test('a track without an album tag belongs to no album', async () => {
  expect(await scanAlbums({ 'A/1': { album: null, albumArtist: 'Río' } })).toEqual([]);
});

test('disc directories count as their parent; tracks are in disc, number and file name order', async () => {
  const files = [
    ['CD1/z', { trackNumber: 2 }],
    ['CD1/y', { trackNumber: 10 }],
    ['CD1/Part 2', {}],
    ['CD1/Part 10', {}],
    ['Disc 2/a', { trackNumber: 1 }],
    ['CD1/a', { discNumber: 3, hasArtwork: true }],
  ].map(([path, tags]) => createFile(`Box/${path}`, { album: 'Box', artist: path, ...tags }));
  const { session, trackIds } = await createTestLibrary(files);
  const albums = await listAlbums(session);

  expect(albums).toMatchObject([{ artworkTrackId: trackIds[5] }]);
  expect(await listAlbumDiscs(session, albums[0].id)).toEqual([
    { discNumber: 1, trackIds: trackIds.slice(0, 4) },
    { discNumber: 2, trackIds: [trackIds[4]] },
    { discNumber: 3, trackIds: [trackIds[5]] },
  ]);
});

test('an album is regrouped when its directory changes', async () => {
  const { session, storage, library } = await createTestLibrary([
    createFile('A/1', { album: 'Hits', artist: 'Río' }),
  ]);

  storage.writeFile(createFile('A/2', { album: 'Hits', artist: 'Echo' }));
  await library.scanLibrary();
  expect(await summarizeAlbums(session)).toEqual([['Hits', null, 2]]);

  storage.removePath('internal/A/1.mp3');
  await library.scanLibrary();
  expect(await summarizeAlbums(session)).toEqual([['Hits', 'Echo', 1]]);
});

test.each([
  ['title', 'ascending', ['Mix', 'Vol 2', 'Vol 10']],
  ['artist', 'ascending', ['Vol 10', 'Vol 2', 'Mix']],
  ['artist', 'descending', ['Vol 2', 'Vol 10', 'Mix']],
  ['year', 'ascending', ['Vol 2', 'Vol 10', 'Mix']],
  ['year', 'descending', ['Vol 10', 'Vol 2', 'Mix']],
  ['dateAdded', 'descending', ['Vol 10', 'Mix', 'Vol 2']],
])('albums sort by %s, %s', async (field, direction, expectedTitles) => {
  const { session } = await createTestLibrary([
    createFile('A/1', { album: 'Vol 2', artist: 'Río', year: 1999 }),
    createFile('B/1', { album: 'Mix', isCompilation: true }),
    createFile('C/1', { album: 'Vol 10', artist: 'Écho', year: 2020 }),
  ]);
  expect((await listAlbums(session, field, direction)).map(({ title }) => title)).toEqual(
    expectedTitles,
  );
});
