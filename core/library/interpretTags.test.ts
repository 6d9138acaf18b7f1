import { expect, test } from 'vitest';

import { createTestLibrary } from '@/test/support/fakeLibrary';

const PARSABLE_PATH = 'internal/Music/07 - Blue Harbor - Night Train.mp3';

async function scanTrack(path, tags = null) {
  return (await createTestLibrary([{ path, tags }])).getTrack(path);
}

test('an untagged file takes its artist, title and number from its name', async () => {
  expect(await scanTrack(PARSABLE_PATH)).toMatchObject({
    artist: 'Blue Harbor',
    title: 'Night Train',
    artistSource: 'parsed',
    trackNumber: 7,
    albumId: null,
  });
});

test('the name fills only what the tags lack, and a blank tag is lacking', async () => {
  expect(
    await scanTrack(PARSABLE_PATH, { title: ' ', artist: 'Mira Sol', trackNumber: 2 }),
  ).toMatchObject({
    artist: 'Mira Sol',
    title: 'Night Train',
    artistSource: 'tag',
    trackNumber: 2,
  });
  expect(await scanTrack(PARSABLE_PATH, { title: 'Bloom', artist: '' })).toMatchObject({
    artist: 'Blue Harbor',
    title: 'Bloom',
    artistSource: 'parsed',
  });
});

test('a name without a separator has an unknown artist', async () => {
  expect(await scanTrack('internal/Memo.m4a')).toMatchObject({
    title: 'Memo',
    artist: null,
    artistSource: 'unknown',
  });
});

test('damaged or oversized tag text is stored as valid, bounded text', async () => {
  const tags = { title: 'a\0b\ud800c 🎵', album: 'x'.repeat(1_000_000) };

  expect(await scanTrack(PARSABLE_PATH, tags)).toMatchObject({
    title: 'a b c 🎵',
    album: 'x'.repeat(1000),
  });
});

test.each([
  '#1',
  'a?b',
  '100%',
  'a%20b',
  '[x]',
  "it's",
  '"q"',
  'a+b',
  'a\\b',
  '🎵',
  'e\u0301',
  '__proto__ x',
])('the name %s is stored unchanged', async (name) => {
  const path = `internal/${name}/${name}.mp3`;
  const { listTracks } = await createTestLibrary([path]);

  expect(await listTracks({ type: 'directory', directoryPath: `internal/${name}` })).toMatchObject([
    { path, title: name },
  ]);
});
