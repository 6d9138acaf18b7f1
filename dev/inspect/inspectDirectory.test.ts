import { copyFile, mkdtemp, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { inspectDirectory } from './inspectDirectory';
import { openPlaylistDocument } from './playlistReport';
import { writeAudioFile } from '../audio/writeAudioFile';

const directory = await mkdtemp(join(tmpdir(), 'trackfold-inspect-'));
const resolvePath = (path) => join(directory, path);
const ALBUM_PATHS = ['Rock #1/a.wav', 'Rock #1/mislabelled.mp3'];
const DAMAGED_PATHS = ['07 - Blue Harbor - Empty.mp3', 'Truncated.wav'];

beforeAll(async () => {
  const tags = { title: 'Dawn', artist: 'Río', album: 'Costa' };
  await writeAudioFile(resolvePath(ALBUM_PATHS[0]), { durationMs: 1000, tags });
  await copyFile(resolvePath(ALBUM_PATHS[0]), resolvePath(ALBUM_PATHS[1]));
  await writeFile(resolvePath(DAMAGED_PATHS[0]), '');
  await copyFile(resolvePath(ALBUM_PATHS[0]), resolvePath(DAMAGED_PATHS[1]));
  await truncate(resolvePath(DAMAGED_PATHS[1]), 20);
  await writeFile(resolvePath('list.m3u'), 'C:\\Music\\ROCK #1\\a.wav\r\ngone.mp3\r\n');
});

afterAll(() => rm(directory, { recursive: true }));

test('reports a tree with damaged files, a playlist and a search', async () => {
  const playlistDocument = openPlaylistDocument(resolvePath('list.m3u'));

  const { tracks, ...report } = await inspectDirectory(directory, {
    playlistDocument,
    searchQuery: 'rio',
  });

  expect(tracks.map(({ path }) => path)).toEqual([...ALBUM_PATHS, ...DAMAGED_PATHS]);
  expect(tracks[0]).toEqual({
    path: 'Rock #1/a.wav',
    title: 'Dawn',
    artist: 'Río',
    artistSource: 'tag',
    album: 'Costa',
    albumArtist: null,
    trackNumber: null,
    discNumber: null,
    year: null,
    durationMs: 1000,
    format: 'wav',
    hasArtwork: false,
  });
  expect(report).toEqual({
    directories: [
      { path: '', trackCount: 4, trackPaths: [...ALBUM_PATHS, ...DAMAGED_PATHS] },
      { path: 'Rock #1', trackCount: 2, trackPaths: ALBUM_PATHS },
    ],
    albums: [{ title: 'Costa', artist: 'Río', trackPaths: ALBUM_PATHS }],
    artists: [
      { name: 'Blue Harbor', trackPaths: [DAMAGED_PATHS[0]] },
      { name: 'Río', trackPaths: ALBUM_PATHS },
      { name: null, trackPaths: [DAMAGED_PATHS[1]] },
    ],
    playlist: { trackPaths: [ALBUM_PATHS[0]], unmatchedEntries: ['gone.mp3'] },
    search: { trackPaths: ALBUM_PATHS, artistNames: ['Río'] },
  });
});

test('a playlist argument that is absent, a directory or binary is refused with its cause', async () => {
  const playlistDocument = openPlaylistDocument(resolvePath(ALBUM_PATHS[0]));

  expect(() => openPlaylistDocument(resolvePath('absent.m3u'))).toThrow('does not exist');
  expect(() => openPlaylistDocument(directory)).toThrow('is not a file');
  await expect(inspectDirectory(directory, { playlistDocument })).rejects.toThrow(
    'is not UTF-8 text',
  );
});
