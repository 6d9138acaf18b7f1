import { describe, expect, test } from 'vitest';

import { createEntryMatcher } from './entryMatcher';

const CAFE_PATH = 'internal/Music/Río Lento/01 Café.mp3';

function createTracks(paths, unavailablePaths = []) {
  return paths.map((path, id) => ({
    id,
    path,
    systemPath: `/storage/${path.replace(/^internal/, 'emulated/0')}`,
    isAvailable: !unavailablePaths.includes(path),
  }));
}

/** Returns the matched library path, else the cause. */
function matchEntry(entry, paths, unavailablePaths?) {
  const match = createEntryMatcher(createTracks(paths, unavailablePaths))(entry);
  return paths[match] ?? match;
}

describe('createEntryMatcher', () => {
  test.each([
    '/storage/emulated/0/Music/Río Lento/01 Café.mp3',
    '/Users/sam/Music/Río Lento/01 Café.mp3',
    'D:\\Audio\\Río Lento\\01 Café.mp3',
    '\\\\nas\\share\\Río Lento\\01 Café.mp3',
    '..\\Río Lento\\01 Café.mp3',
    './Río Lento//01 Café.mp3',
    'Río Lento/Other/../01 Café.mp3',
    'MUSIC/RÍO LENTO/01 CAFÉ.MP3',
    'Río Lento/01 Café.mp3'.normalize('NFD'),
    'file:///C:/Music/R%C3%ADo%20Lento/01%20Caf%C3%A9.mp3',
    'file://localhost/Users/sam/Ri%CC%81o%20Lento/01%20Cafe%CC%81.mp3',
    'file://D:\\Río Lento\\01 Café.mp3',
    'R%C3%ADo%20Lento/01%20Caf%C3%A9.mp3',
    'content://documents/primary%3AMusic%2FR%C3%ADo%20Lento%2F01%20Caf%C3%A9.mp3',
  ])('matches %s', (entry) => {
    expect(matchEntry(entry, ['internal/Music/Other/01 Café.mp3', CAFE_PATH])).toBe(CAFE_PATH);
  });

  test('matches a composed entry to a decomposed file name', () => {
    const path = CAFE_PATH.normalize('NFD');
    expect(matchEntry('01 Café.mp3', [path])).toBe(path);
  });

  test('does not take the volume id of a document URI as part of a directory name', () => {
    const paths = ['internal/Music/a.mp3'];
    expect(matchEntry('content://storage/document/primary%3AMusic%2Fa.mp3', paths)).toBe(paths[0]);
  });

  test('distinguishes accents', () => {
    expect(matchEntry('01 Cafe.mp3', [CAFE_PATH])).toBe('notFound');
  });

  test('requires the parent directory where the entry names one', () => {
    const paths = ['internal/Music/Rock/Intro.mp3'];

    expect(matchEntry('Jazz/Intro.mp3', paths)).toBe('notFound');
    for (const entry of ['Intro.mp3', '../Intro.mp3', 'E:\\Intro.mp3']) {
      expect(matchEntry(entry, paths)).toBe(paths[0]);
    }
  });

  test('takes the longest suffix, and reports one that several files share', () => {
    const paths = ['internal/Music/A/CD1/01.mp3', 'internal/Music/B/CD1/01.mp3'];

    expect(matchEntry('C:\\Rips\\B\\CD1\\01.mp3', paths)).toBe(paths[1]);
    expect(matchEntry('CD1/01.mp3', paths)).toBe('ambiguous');
    expect(matchEntry('01.mp3', paths)).toBe('ambiguous');
  });

  test('prefers a whole path to the suffix of a deeper one', () => {
    const paths = ['internal/Backup/Music/a.mp3', 'internal/Music/a.mp3'];
    expect(matchEntry('music\\A.mp3', paths)).toBe(paths[1]);
  });

  test('distinguishes volumes by the absolute path', () => {
    const paths = ['internal/Music/a.mp3', '1A2B-3C4D/Music/a.mp3'];

    expect(matchEntry('/storage/1a2b-3c4d/Music/a.mp3', paths)).toBe(paths[1]);
    expect(matchEntry('Music/a.mp3', paths)).toBe('ambiguous');
  });

  test('uses letter case where two files differ in nothing else', () => {
    const paths = ['internal/Music/Rock/a.mp3', 'internal/Music/Rock/A.mp3'];

    expect(matchEntry('Rock/A.mp3', paths)).toBe(paths[1]);
    expect(matchEntry('ROCK/A.MP3', paths)).toBe('ambiguous');
  });

  test('decodes percent escapes first in a URI and last in a path', () => {
    const paths = ['internal/M/a b.mp3', 'internal/M/a%20b.mp3', 'internal/M/100% #1?.mp3'];

    expect(matchEntry('file:///M/a%20b.mp3', paths)).toBe(paths[0]);
    expect(matchEntry('M/a%20b.mp3', paths)).toBe(paths[1]);
    expect(matchEntry('file:///M/100% #1?.mp3', paths)).toBe(paths[2]);
  });

  test('matches an unavailable track by its exact path only', () => {
    const paths = ['internal/Old/Rock/a.mp3', 'internal/New/Rock/a.mp3'];

    expect(matchEntry('/storage/emulated/0/Old/Rock/a.mp3', paths, [paths[0]])).toBe(paths[0]);
    expect(matchEntry('Rock/a.mp3', paths, [paths[0]])).toBe(paths[1]);
  });

  test('returns a track id or the cause of the mismatch', () => {
    const tracks = createTracks(['internal/a.mp3', 'internal/b.mp3', CAFE_PATH]);
    const entries = ['b.mp3', 'c.mp3', 'a.mp3', '01 Caf\ufffd.mp3', 'HTTP://radio/a.mp3', 'b.mp3'];

    expect(entries.map(createEntryMatcher(tracks))).toEqual([
      1,
      'notFound',
      0,
      'notUtf8',
      'stream',
      1,
    ]);
  });

  test('matches each of 10,000 files that share their name and parent directory', () => {
    const albums = Array.from({ length: 10_000 }, (_, index) => `Album ${index}`);
    const tracks = createTracks(albums.map((album) => `internal/${album}/CD1/01.mp3`));
    const entries = albums.map((album) => `C:\\Rips\\${album}\\CD1\\01.mp3`);

    expect(entries.map(createEntryMatcher(tracks))).toEqual(tracks.map((track) => track.id));
  });
});
