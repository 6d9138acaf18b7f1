import { realpathSync, statSync } from 'node:fs';
import { basename, join, sep } from 'node:path';

import { findCoverFileName, isAudioFileName } from '@/services/files/fileNames';
import { INTERNAL_VOLUME_ID } from '@/services/mediaIndex';

function isPlainSegment(segment: string): boolean {
  return !['', '.', '..'].includes(segment) && !segment.includes(sep) && !segment.includes('\0');
}

/** Maps a library path into `rootDirectory` without touching the disk. null: the path is malformed. */
export function joinLibraryPath(rootDirectory: string, path: string): string | null {
  const [volumeId, ...segments] = path.split('/');
  const isWellFormed = volumeId === INTERNAL_VOLUME_ID && segments.every(isPlainSegment);
  return isWellFormed ? join(rootDirectory, ...segments) : null;
}

/** Returns null unless the path exists and, with symbolic links resolved, is in `rootDirectory`. */
export function resolveLibraryPath(rootDirectory: string, path: string): string | null {
  const systemPath = joinLibraryPath(rootDirectory, path);
  if (systemPath === null) return null;
  try {
    const realPath = realpathSync.native(systemPath);
    return join(realPath, sep).startsWith(join(rootDirectory, sep)) ? realPath : null;
  } catch {
    return null;
  }
}

/** Like resolveLibraryPath, for the only files that are served: audio files and cover images. */
export function resolveMediaFile(rootDirectory: string, path: string): string | null {
  const filePath = resolveLibraryPath(rootDirectory, path);
  if (filePath === null || !isMediaFileName(basename(filePath))) return null;
  return statSync(filePath, { throwIfNoEntry: false })?.isFile() ? filePath : null;
}

export function isMediaFileName(fileName: string): boolean {
  return isAudioFileName(fileName) || findCoverFileName([fileName]) !== null;
}
