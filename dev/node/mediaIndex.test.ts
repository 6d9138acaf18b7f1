import { mkdirSync, mkdtempSync, rmSync, symlinkSync, utimesSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { beforeEach, expect, test, vi } from 'vitest';

import { createNodeMediaIndex } from './mediaIndex';

let musicDirectory: string;

beforeEach(() => {
  musicDirectory = mkdtempSync(join(tmpdir(), 'trackfold-index-'));
  mkdirSync(join(musicDirectory, 'Rock #1'));
  writeFileSync(join(musicDirectory, 'Rock #1/a.mp3'), 'abc');
  return () => rmSync(musicDirectory, { recursive: true });
});

test('lists audio files with their library path, size and modification time', async () => {
  utimesSync(join(musicDirectory, 'Rock #1/a.mp3'), 1, 1234.5);
  writeFileSync(join(musicDirectory, 'notes.txt'), '');

  expect(await createNodeMediaIndex(musicDirectory).listAudioFiles()).toEqual([
    { path: 'internal/Rock #1/a.mp3', sizeBytes: 3, modifiedAtMs: 1_234_500, durationMs: null },
  ]);
});

test('follows no symbolic link, and prints one warning for all of them', async () => {
  using warn = vi.spyOn(console, 'warn').mockReturnValue();
  symlinkSync(musicDirectory, join(musicDirectory, 'Rock #1/cycle'));
  symlinkSync('absent.mp3', join(musicDirectory, 'dangling.mp3'));

  expect(await createNodeMediaIndex(musicDirectory).listAudioFiles()).toHaveLength(1);
  expect(warn).toHaveBeenCalledExactlyOnceWith(expect.stringMatching(/count=2, .*dangling\.mp3/));
});

test('rejects instead of listing nothing when the music directory is absent', async () => {
  const mediaIndex = createNodeMediaIndex(join(musicDirectory, 'absent'));

  await expect(mediaIndex.listAudioFiles()).rejects.toThrow('ENOENT');
});

test('finds a cover image in any letter case', async () => {
  const coverPath = join(musicDirectory, 'Rock #1/Folder.JPG');
  writeFileSync(coverPath, '');
  const mediaIndex = createNodeMediaIndex(musicDirectory);

  expect(fileURLToPath(String(await mediaIndex.findCoverUri('internal/Rock #1')))).toBe(coverPath);
  expect(await mediaIndex.findCoverUri('internal')).toBeNull();
  expect(await mediaIndex.findCoverUri('internal/absent')).toBeNull();
});
