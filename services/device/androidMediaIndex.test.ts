import * as MediaLibrary from 'expo-media-library/legacy';
import { Platform } from 'react-native';
import { expect, test, vi } from 'vitest';

import { createDeviceStorage } from '@/test/support/fakeExpoFileSystem';

import { createAndroidMediaIndex, PAGE_SIZE } from './androidMediaIndex';
import { createVolumePaths } from './volumePaths';

vi.mock('react-native', () => ({ Platform: {} }));
vi.mock('expo-file-system', () => import('@/test/support/fakeExpoFileSystem'));
vi.mock('expo-media-library/legacy', () => ({
  getAssetsAsync: vi.fn(),
  getPermissionsAsync: vi.fn(),
  requestPermissionsAsync: vi.fn(),
}));

const mediaIndex = createAndroidMediaIndex(createVolumePaths('/storage/emulated/0'));

function createAsset(systemPath, duration = 0) {
  return { uri: `file://${systemPath}`, duration, modificationTime: 5000, creationTime: 0 };
}

function createAssets(assetCount) {
  return Array.from({ length: assetCount }, (_, id) => createAsset(`/storage/AB-CD/${id}.mp3`));
}

/** `assets` is in order of id. As in GetAssets.kt, each page is a new query and a cursor is an offset. */
function mockMediaStore(assets, onPageRead = () => {}) {
  MediaLibrary.getAssetsAsync.mockImplementation(async ({ first, after = '0', sortBy }) => {
    const [[, isAscending]] = sortBy;
    const rows = isAscending ? [...assets] : [...assets].reverse();
    const endOffset = Math.min(Number(after) + first, rows.length);
    onPageRead();
    return {
      assets: rows.slice(Number(after), endOffset),
      endCursor: String(endOffset),
      hasNextPage: endOffset < rows.length,
      totalCount: rows.length,
    };
  });
}

test('lists both volumes with unencoded paths, and omits unreadable locations', async () => {
  mockMediaStore([
    createAsset('/mnt/media_rw/USB/a.mp3'),
    createAsset(null),
    createAsset('/storage/1A2B-3C4D/a.aac', 0),
    createAsset('/storage/emulated/0/Music/#1? 100% %20.mp3', 1.001),
  ]);
  const commonFields = { modifiedAtMs: 5000, sizeBytes: null };
  expect(await mediaIndex.listAudioFiles()).toEqual([
    { ...commonFields, path: 'internal/Music/#1? 100% %20.mp3', durationMs: 1001 },
    { ...commonFields, path: '1A2B-3C4D/a.aac', durationMs: null },
  ]);
});

test.each([0, PAGE_SIZE, 2 * PAGE_SIZE + 1])('lists all of %i files', async (assetCount) => {
  mockMediaStore(createAssets(assetCount));
  expect(await mediaIndex.listAudioFiles()).toHaveLength(assetCount);
});

test.each([
  ['an addition', 0, 1],
  ['a deletion', 1, 0],
  ['a deletion and an addition', 1, 1],
])('%s between two pages neither skips nor repeats a file', async (_, deleteCount, addCount) => {
  const assets = createAssets(PAGE_SIZE + 10);
  const changeAssets = vi.fn().mockImplementationOnce(() => {
    assets.splice(100, deleteCount);
    if (addCount > 0) assets.push(createAsset('/storage/AB-CD/new.mp3'));
  });
  mockMediaStore(assets, changeAssets);
  const files = await mediaIndex.listAudioFiles();
  const unchangedFiles = files.filter(({ path }) => !/\/(100|new)\.mp3/.test(path));
  expect(unchangedFiles).toHaveLength(PAGE_SIZE + 9);
});

test('rejects when files are deleted during every attempt', async () => {
  const assets = createAssets(PAGE_SIZE + 10);
  mockMediaStore(assets, () => assets.pop());
  await expect(mediaIndex.listAudioFiles()).rejects.toThrow('changed between pages');
});

test('rejects on an empty page that promises another', async () => {
  const page = { assets: [], endCursor: '0', hasNextPage: true, totalCount: 5 };
  MediaLibrary.getAssetsAsync.mockResolvedValue(page);
  await expect(mediaIndex.listAudioFiles()).rejects.toThrow('listAudioFiles failed');
});

test('rejects when the permission is revoked between pages', async () => {
  mockMediaStore(createAssets(PAGE_SIZE + 1), () =>
    MediaLibrary.getAssetsAsync.mockRejectedValue(new Error('Missing MEDIA_LIBRARY permissions.')),
  );
  await expect(mediaIndex.listAudioFiles()).rejects.toThrow('permissions');
});

test.each([
  ['undetermined', true, 'undetermined'],
  ['granted', true, 'granted'],
  ['denied', true, 'denied'],
  ['denied', false, 'blocked'],
])('status=%s with canAskAgain=%s is %s', async (status, canAskAgain, expectedStatus) => {
  const response = { status, canAskAgain, granted: status === 'granted', expires: 'never' };
  MediaLibrary.getPermissionsAsync.mockResolvedValue(response);
  MediaLibrary.requestPermissionsAsync.mockResolvedValue(response);
  expect(await mediaIndex.getPermissionStatus()).toBe(expectedStatus);
  expect(await mediaIndex.requestPermission()).toBe(expectedStatus);
  expect(MediaLibrary.requestPermissionsAsync).toHaveBeenLastCalledWith(false, ['audio']);
});

test('finds the preferred cover file up to Android 12 only', async () => {
  const { documentsPath, getUri } = createDeviceStorage({
    'Documents/A [#1]/front.jpg': '',
    'Documents/A [#1]/folder.png': '',
    'Documents/B/cover.jpg/a.mp3': '',
  });
  const { findCoverUri } = createAndroidMediaIndex(createVolumePaths(documentsPath));

  Platform.Version = 32;
  expect(await findCoverUri('internal/A [#1]')).toBe(getUri('Documents/A [#1]/folder.png'));
  expect(await findCoverUri('internal/B')).toBeNull();
  Platform.Version = 33;
  expect(await findCoverUri('internal/A [#1]')).toBeNull();
});
