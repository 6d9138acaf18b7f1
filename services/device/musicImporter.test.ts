import { getDocumentAsync } from 'expo-document-picker';
import { expect, test, vi } from 'vitest';

import { createDeviceStorage, Directory, File } from '@/test/support/fakeExpoFileSystem';

import { createMusicImporter } from './musicImporter';

vi.mock('expo-document-picker', () => ({ getDocumentAsync: vi.fn() }));
vi.mock('expo-file-system', () => import('@/test/support/fakeExpoFileSystem'));

const importer = createMusicImporter();

function importFiles(uris, onProgress = vi.fn()) {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: uris.map((uri) => ({ uri })) });
  return importer.importFiles(onProgress);
}

function importDirectory(uri, onProgress = vi.fn()) {
  Directory.pickDirectoryAsync.mockResolvedValue(new Directory(uri));
  return importer.importDirectory(onProgress);
}

test('numbers a different file of the same name, and skips an identical one', async () => {
  const pickedFiles = { '1/a.b.mp3': 'old', '2/a.b.mp3': 'new', '3/a.b.mp3': 'new', 'a.txt': '' };
  const { getUri, readFiles } = createDeviceStorage({ ...pickedFiles, 'Documents/a.b.mp3': 'old' });
  const result = await importFiles(Object.keys(pickedFiles).map(getUri));
  expect(result).toEqual({ importedCount: 1, skippedCount: 3, failedCount: 0 });
  expect(readFiles('Documents')).toEqual({ 'a.b.mp3': 'old', 'a.b (2).mp3': 'new' });
});

test('a copy that fails midway leaves no partial file, and the import continues', async () => {
  const { getUri, readFiles } = createDeviceStorage({ 'a.mp3': 'first', 'b.mp3': 'second' });
  vi.spyOn(File.prototype, 'copy').mockImplementationOnce(async (destination) => {
    destination.write('fi');
    throw new Error('No space left on device');
  });
  const result = await importFiles(['a.mp3', 'b.mp3'].map(getUri));
  expect(result).toEqual({ importedCount: 1, skippedCount: 0, failedCount: 1 });
  expect(readFiles('Documents')).toEqual({ 'b.mp3': 'second' });
  expect(readFiles('Caches')).toEqual({});
});

test('merges a tree and its covers into the library once, and leaves the source intact', async () => {
  const { getUri, readFiles } = createDeviceStorage({
    'Documents/Rock #1/existing.mp3': 'existing',
    'Drive/Rock #1/100% [live]?.flac': 'live',
    'Drive/Rock #1/CD 2/a.mp3': 'a',
    'Drive/Rock #1/CD 2/Cover.jpg': 'image',
    'Drive/Rock #1/notes.txt': '',
    'Drive/Rock #1/.Trash/b.mp3': '',
  });
  const sourceFiles = readFiles('Drive');
  const uri = getUri('Drive/Rock #1');

  expect(await importDirectory(uri)).toEqual({ importedCount: 2, skippedCount: 1, failedCount: 0 });
  expect(await importDirectory(uri)).toEqual({ importedCount: 0, skippedCount: 3, failedCount: 0 });
  expect(readFiles('Documents')).toEqual({
    'Rock #1/existing.mp3': 'existing',
    'Rock #1/100% [live]?.flac': 'live',
    'Rock #1/CD 2/a.mp3': 'a',
    'Rock #1/CD 2/Cover.jpg': 'image',
  });
  expect(readFiles('Drive')).toEqual(sourceFiles);
});

test('reports each file of a tree, with the total, before it is copied', async () => {
  const { getUri, readFiles } = createDeviceStorage({
    'Documents/existing.mp3': 'existing',
    'Rock/a.mp3': 'a',
    'Rock/Live/b.mp3': 'b',
    'Rock/Live/cover.jpg': 'image',
  });
  const reports = [];
  await importDirectory(getUri('Rock'), (progress) =>
    reports.push({ ...progress, storedCount: Object.keys(readFiles('Documents')).length }),
  );
  expect(reports).toEqual([
    { fileName: 'a.mp3', fileIndex: 0, fileCount: 2, storedCount: 1 },
    { fileName: 'b.mp3', fileIndex: 1, fileCount: 2, storedCount: 2 },
  ]);
});

test('counts an unreadable subdirectory as one failure, and imports the rest', async () => {
  const { getUri } = createDeviceStorage({ 'Rock/a.mp3': 'a', 'Rock/Live/b.mp3': 'b' });
  const { list } = Directory.prototype;
  vi.spyOn(Directory.prototype, 'list')
    .mockImplementationOnce(list)
    .mockImplementationOnce(() => {
      throw new Error('Permission denied');
    });
  const result = await importDirectory(getUri('Rock'));
  expect(result).toEqual({ importedCount: 1, skippedCount: 0, failedCount: 1 });
});

test('does not copy the library into itself', async () => {
  const { getUri, readFiles } = createDeviceStorage({ 'Documents/Rock/Live/a.mp3': 'a' });
  const result = await importDirectory(getUri('Documents/Rock/Live'));
  expect(result).toEqual({ importedCount: 0, skippedCount: 1, failedCount: 0 });
  expect(readFiles('Documents')).toEqual({ 'Rock/Live/a.mp3': 'a' });
});

test('resolves to null on cancellation, and rejects on any other picker error', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await importer.importFiles()).toBeNull();
  Directory.pickDirectoryAsync.mockRejectedValue({ code: 'ERR_FILE_PICKING_CANCELLED' });
  expect(await importer.importDirectory()).toBeNull();
  Directory.pickDirectoryAsync.mockRejectedValue({ code: 'ERR_PICKING_IN_PROGRESS' });
  await expect(importer.importDirectory()).rejects.toEqual({ code: 'ERR_PICKING_IN_PROGRESS' });
});
