import { readdirSync, statSync, type Dirent } from 'node:fs';
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';

import { walkAudioFiles, type DirectoryEntry } from '@/services/files/directoryWalk';
import { findCoverFileName } from '@/services/files/fileNames';
import { INTERNAL_VOLUME_ID, type MediaIndex } from '@/services/mediaIndex';

/** A subdirectory that was deleted during the walk, or that belongs to another user (lost+found). */
const SKIPPED_ERROR_CODES = ['ENOENT', 'ENOTDIR', 'EACCES', 'EPERM'];

/** Omits symbolic links, which can leave the tree or form a cycle, and pipes and devices. */
function readDirectory(directory: string): Dirent[] {
  const entries = readdirSync(directory, { withFileTypes: true });
  return entries.filter((entry) => entry.isFile() || entry.isDirectory());
}

function readSubdirectory(directory: string): Dirent[] {
  try {
    return readDirectory(directory);
  } catch (error) {
    if (SKIPPED_ERROR_CODES.includes(String((error as NodeJS.ErrnoException).code))) return [];
    throw error;
  }
}

export function findCoverInDirectory(directory: string): string | null {
  const files = readSubdirectory(directory).filter((entry) => entry.isFile());
  return findCoverFileName(files.map(({ name }) => name));
}

/** Indexes `musicDirectory` as the internal volume. Synchronous calls are the faster ones here. */
export function createNodeMediaIndex(musicDirectory: string): MediaIndex {
  const rootDirectory = resolve(musicDirectory);
  const getSystemPath = (path: string): string =>
    rootDirectory + path.slice(INTERNAL_VOLUME_ID.length);
  const getFileUri = (path: string): string => pathToFileURL(getSystemPath(path)).href;

  function listDirectory(directoryPath: string): DirectoryEntry[] {
    const directory = getSystemPath(directoryPath);
    const readEntries = directory === rootDirectory ? readDirectory : readSubdirectory;
    return readEntries(directory).map((entry) => ({
      name: entry.name,
      isDirectory: entry.isDirectory(),
      readStats() {
        const stats = statSync(`${directory}/${entry.name}`, { throwIfNoEntry: false });
        return stats ? { modifiedAtMs: stats.mtimeMs, sizeBytes: stats.size } : null;
      },
    }));
  }

  return {
    getPermissionStatus: async () => 'granted',
    requestPermission: async () => 'granted',
    openSystemSettings: async () => undefined,
    listAudioFiles: () => walkAudioFiles(INTERNAL_VOLUME_ID, listDirectory),
    async findCoverUri(directoryPath) {
      const fileName = findCoverInDirectory(getSystemPath(directoryPath));
      return fileName === null ? null : getFileUri(`${directoryPath}/${fileName}`);
    },
    getFileUri,
    getSystemPath,
  };
}
