import { opendirSync, readdirSync, statSync, type Dirent } from 'node:fs';
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';

import {
  walkAudioFiles,
  type DirectoryEntry,
  type FileStats,
} from '@/services/files/directoryWalk';
import { findCoverFileName } from '@/services/files/fileNames';
import { INTERNAL_VOLUME_ID, type MediaIndex } from '@/services/mediaIndex';

/** An entry was deleted during the walk, has a name that is not UTF-8, or is another user's. */
const UNREADABLE_ERROR_CODES = ['ENOENT', 'ENOTDIR', 'EACCES', 'EPERM'];

function readIfPossible<Result>(read: (path: string) => Result, systemPath: string): Result | null {
  try {
    return read(systemPath);
  } catch (error) {
    if (UNREADABLE_ERROR_CODES.includes(String((error as NodeJS.ErrnoException).code))) return null;
    throw error;
  }
}

function readDirectory(directory: string): Dirent[] {
  return readdirSync(directory, { withFileTypes: true });
}

function readFileStats(filePath: string): FileStats {
  const { mtimeMs, size } = statSync(filePath);
  return { modifiedAtMs: mtimeMs, sizeBytes: size };
}

export function findCoverInDirectory(directory: string): string | null {
  const files = readIfPossible(readDirectory, directory)?.filter((entry) => entry.isFile()) ?? [];
  return findCoverFileName(files.map(({ name }) => name));
}

/** Omits symbolic links, which can leave the tree or form a cycle, and pipes and devices. */
function listDirectory(directory: string, skippedPaths: string[]): DirectoryEntry[] {
  const entries = readIfPossible(readDirectory, directory);
  if (entries === null) skippedPaths.push(directory);

  return (entries ?? []).flatMap((entry) => {
    const systemPath = `${directory}/${entry.name}`;
    if (entry.isSymbolicLink()) skippedPaths.push(systemPath);
    if (!entry.isFile() && !entry.isDirectory()) return [];
    return {
      name: entry.name,
      isDirectory: entry.isDirectory(),
      readStats() {
        const stats = readIfPossible(readFileStats, systemPath);
        if (stats === null) skippedPaths.push(systemPath);
        return stats;
      },
    };
  });
}

function reportSkippedPaths(skippedPaths: string[]): void {
  if (skippedPaths.length === 0) return;
  const detail = `count=${skippedPaths.length}, firstPath=${JSON.stringify(skippedPaths[0])}`;
  console.warn(`Skipped symbolic links, unreadable entries or non-UTF-8 names: ${detail}`);
}

/** Indexes `musicDirectory` as the internal volume. Synchronous calls are the faster ones here. */
export function createNodeMediaIndex(musicDirectory: string): MediaIndex {
  const rootDirectory = resolve(musicDirectory);
  const getSystemPath = (path: string): string =>
    rootDirectory + path.slice(INTERNAL_VOLUME_ID.length);
  const getFileUri = (path: string): string => pathToFileURL(getSystemPath(path)).href;

  return {
    getPermissionStatus: async () => 'granted',
    requestPermission: async () => 'granted',
    openSystemSettings: async () => undefined,
    async listAudioFiles() {
      // An unreadable root fails the scan, since an empty list would mark every track missing.
      opendirSync(rootDirectory).closeSync();
      const skippedPaths: string[] = [];
      const mediaFiles = await walkAudioFiles(INTERNAL_VOLUME_ID, (directoryPath) =>
        listDirectory(getSystemPath(directoryPath), skippedPaths),
      );
      reportSkippedPaths(skippedPaths);
      return mediaFiles;
    },
    async findCoverUri(directoryPath) {
      const fileName = findCoverInDirectory(getSystemPath(directoryPath));
      return fileName === null ? null : getFileUri(`${directoryPath}/${fileName}`);
    },
    getFileUri,
    getSystemPath,
  };
}
