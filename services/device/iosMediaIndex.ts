import { Directory, File } from 'expo-file-system';
import { Linking } from 'react-native';

import { walkAudioFiles, type DirectoryEntry, type FileStats } from '../files/directoryWalk';
import { findCoverFileName } from '../files/fileNames';
import { INTERNAL_VOLUME_ID, type MediaIndex } from '../mediaIndex';
import type { Scheduler } from '../scheduler';
import { createVolumePaths, type VolumePaths } from './volumePaths';

/** How the Files app shows the Documents directory, whose real path changes with each update. */
const DISPLAYED_DOCUMENTS_PATH = '/Trackfold';
/** The calls of expo-file-system are synchronous, so the walk yields to rendering between slices. */
const CALLS_PER_SLICE = 50;

/** Walks the app's own Documents directory, which needs no permission. */
export function createIosMediaIndex(volumePaths: VolumePaths, scheduler: Scheduler): MediaIndex {
  let callCount = 0;

  async function yieldAfterSlice(): Promise<void> {
    if (++callCount % CALLS_PER_SLICE !== 0) return;
    await new Promise<void>((resolve) => scheduler.scheduleTimeout(resolve, 0));
  }

  async function readFileStats(file: File): Promise<FileStats | null> {
    await yieldAfterSlice();
    const { size, lastModified } = file;
    return lastModified === null ? null : { modifiedAtMs: lastModified, sizeBytes: size };
  }

  async function listDirectory(directoryPath: string): Promise<DirectoryEntry[]> {
    await yieldAfterSlice();
    const directory = new Directory(volumePaths.getFileUri(directoryPath));
    // The Files app can delete a directory during the walk.
    if (directoryPath !== INTERNAL_VOLUME_ID && !directory.exists) return [];
    return directory.list().map((entry) => ({
      name: entry.name,
      isDirectory: entry instanceof Directory,
      readStats: () => (entry instanceof File ? readFileStats(entry) : null),
    }));
  }

  return {
    getPermissionStatus: async () => 'granted',
    requestPermission: async () => 'granted',
    openSystemSettings: () => Linking.openSettings(),
    listAudioFiles: () => walkAudioFiles(INTERNAL_VOLUME_ID, listDirectory),
    async findCoverUri(directoryPath) {
      const files = (await listDirectory(directoryPath)).filter((entry) => !entry.isDirectory);
      const fileName = findCoverFileName(files.map((file) => file.name));
      return fileName === null ? null : volumePaths.getFileUri(`${directoryPath}/${fileName}`);
    },
    getFileUri: volumePaths.getFileUri,
    getSystemPath: createVolumePaths(DISPLAYED_DOCUMENTS_PATH).getSystemPath,
  };
}
