import { rmSync } from 'node:fs';

import { expect, test, vi } from 'vitest';

import { createDeviceStorage } from '@/test/support/fakeExpoFileSystem';
import { createFakeScheduler } from '@/test/support/fakeScheduler';

import { createIosMediaIndex } from './iosMediaIndex';
import { createVolumePaths } from './volumePaths';

vi.mock('react-native', () => ({}));
vi.mock('expo-file-system', () => import('@/test/support/fakeExpoFileSystem'));

function createTestIndex(contentsByPath) {
  const storage = createDeviceStorage(contentsByPath);
  const volumePaths = createVolumePaths(storage.documentsPath);
  return { ...storage, mediaIndex: createIosMediaIndex(volumePaths, createFakeScheduler()) };
}

test('lists Documents under paths that omit the container', async () => {
  const { mediaIndex } = createTestIndex({ 'Documents/#1 [100%]/a%20?.mp3': 'abc' });
  const path = 'internal/#1 [100%]/a%20?.mp3';
  expect(await mediaIndex.listAudioFiles()).toEqual([
    { path, sizeBytes: 3, modifiedAtMs: expect.any(Number), durationMs: null },
  ]);
  expect(mediaIndex.getSystemPath(path)).toBe('/Trackfold/#1 [100%]/a%20?.mp3');
});

test('yields during a walk, and omits what is deleted meanwhile', async () => {
  const entries = Array.from({ length: 200 }, (_, index) => [`Documents/A/${index}.mp3`, '']);
  const { mediaIndex, documentsPath } = createTestIndex({
    ...Object.fromEntries(entries),
    'Documents/A/deleted.mp3': '',
    'Documents/B/deleted.mp3': '',
  });
  setImmediate(() => {
    rmSync(`${documentsPath}/A/deleted.mp3`);
    rmSync(`${documentsPath}/B`, { recursive: true });
  });
  expect(await mediaIndex.listAudioFiles()).toHaveLength(200);
});

test('rejects when Documents cannot be listed', async () => {
  const { mediaIndex, documentsPath } = createTestIndex({});
  rmSync(documentsPath, { recursive: true });
  await expect(mediaIndex.listAudioFiles()).rejects.toThrow('ENOENT');
});

test('finds a cover file, but no directory of that name', async () => {
  const { mediaIndex, getUri } = createTestIndex({
    'Documents/A #1/Folder.PNG': '',
    'Documents/B/cover.jpg/a.mp3': '',
  });
  expect(await mediaIndex.findCoverUri('internal/A #1')).toBe(getUri('Documents/A #1/Folder.PNG'));
  expect(await mediaIndex.findCoverUri('internal/B')).toBeNull();
  expect(await mediaIndex.findCoverUri('internal/Missing')).toBeNull();
});
