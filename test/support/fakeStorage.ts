import { EMPTY_TAGS } from '@/core/library/interpretTags';
import { isWithinDirectory } from '@/core/library/paths';

import { FAKE_START_TIME_MS } from './fakeScheduler';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

/**
 * In-memory audio files behind a MediaIndex and a TagReader. A file is a library path, or
 * `{ path, tags?, durationMs?, sizeBytes?, modifiedAtMs?, isUnreadable? }` where `tags` is a partial
 * AudioTags and may give one `artist`. Like a directory walk, the index reports sizes and no
 * durations. With `isAndroidIndex` it reports durations and no sizes.
 */
export function createFakeStorage(
  initialFiles = [],
  { isAndroidIndex = false, permissionStatus = 'granted' } = {},
) {
  const files = new Map();
  const openedPaths = [];
  let writeCount = 0;

  const listFilesWithin = (path) =>
    [...files.values()].filter((file) => isWithinDirectory(file.path, path));

  function openFile(path) {
    openedPaths.push(path);
    const file = files.get(path);
    if (file === undefined || file.isUnreadable || storage.permissionStatus !== 'granted') {
      throw new Error(`openFile failed: path=${path}`);
    }
    return file;
  }

  const storage = {
    files,
    openedPaths,
    permissionStatus,
    /** The status that a permission request results in. */
    permissionAnswer: 'granted',
    /** By default each written file has its own size and modification time. */
    writeFile(pathOrFile) {
      const file = typeof pathOrFile === 'string' ? { path: pathOrFile } : pathOrFile;
      writeCount += 1;
      files.set(file.path, {
        tags: null,
        durationMs: 180_000,
        sizeBytes: 1_000_000 + writeCount,
        modifiedAtMs: FAKE_START_TIME_MS - YEAR_MS + writeCount * 1000,
        ...file,
      });
    },
    /** This and the next two take the path of a file or of a directory. */
    removePath: (path) => listFilesWithin(path).forEach((file) => files.delete(file.path)),
    copyPath(sourcePath, targetPath, changes = {}) {
      for (const file of listFilesWithin(sourcePath)) {
        storage.writeFile({
          ...file,
          ...changes,
          path: targetPath + file.path.slice(sourcePath.length),
        });
      }
    },
    movePath(sourcePath, targetPath, changes = {}) {
      storage.copyPath(sourcePath, targetPath, changes);
      storage.removePath(sourcePath);
    },
    mediaIndex: {
      getPermissionStatus: async () => storage.permissionStatus,
      requestPermission: async () => (storage.permissionStatus = storage.permissionAnswer),
      openSystemSettings: async () => undefined,
      listAudioFiles: async () =>
        [...files.values()].map(({ path, modifiedAtMs, sizeBytes, durationMs }) => ({
          path,
          modifiedAtMs,
          sizeBytes: isAndroidIndex ? null : sizeBytes,
          durationMs: isAndroidIndex ? durationMs : null,
        })),
      findCoverUri: async () => null,
      getFileUri: (path) => `file:///storage/${path.split('/').map(encodeURIComponent).join('/')}`,
      getSystemPath: (path) => `/storage/${path}`,
    },
    tagReader: {
      concurrentReadCount: 1,
      async readMetadata(path) {
        const { tags, durationMs, sizeBytes } = openFile(path);
        const artists = tags?.artist === undefined ? [] : [tags.artist];
        return { tags: tags && { ...EMPTY_TAGS, artists, ...tags }, durationMs, sizeBytes };
      },
      async readArtwork(path) {
        openFile(path);
        return null;
      },
    },
  };
  initialFiles.forEach(storage.writeFile);
  return storage;
}
