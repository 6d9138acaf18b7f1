import type { MediaFile } from '../mediaIndex';
import { isAudioFileName, isTrashDirectoryName } from './fileNames';

export interface FileStats {
  modifiedAtMs: number;
  sizeBytes: number;
}

export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
  /** Called for audio files only. Returns null when the file no longer exists. */
  readStats(): FileStats | null | Promise<FileStats | null>;
}

export type ListDirectory = (directoryPath: string) => DirectoryEntry[] | Promise<DirectoryEntry[]>;

const NO_MEDIA_FILE_NAME = '.nomedia';

/**
 * Lists the audio files under `rootPath` without opening one. Every path, also those passed to
 * `listDirectory`, is `rootPath` followed by `/`-separated entry names.
 */
export async function walkAudioFiles(
  rootPath: string,
  listDirectory: ListDirectory,
): Promise<MediaFile[]> {
  const mediaFiles: MediaFile[] = [];

  async function visitDirectory(directoryPath: string): Promise<void> {
    const entries = await listDirectory(directoryPath);
    if (entries.some((entry) => entry.name === NO_MEDIA_FILE_NAME)) return;

    for (const entry of entries) {
      const path = `${directoryPath}/${entry.name}`;
      if (entry.isDirectory) {
        if (!isTrashDirectoryName(entry.name)) await visitDirectory(path);
      } else if (isAudioFileName(entry.name)) {
        const stats = await entry.readStats();
        if (stats) mediaFiles.push(createMediaFile(path, stats));
      }
    }
  }

  await visitDirectory(rootPath);
  return mediaFiles;
}

function createMediaFile(path: string, { modifiedAtMs, sizeBytes }: FileStats): MediaFile {
  return { path, modifiedAtMs: Math.round(modifiedAtMs), sizeBytes, durationMs: null };
}
