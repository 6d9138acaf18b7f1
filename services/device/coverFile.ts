import { Directory, File } from 'expo-file-system';

import type { VolumePaths } from './volumePaths';
import { findCoverFileName } from '../files/fileNames';

/** From Android 13 on, the listing omits images, which the audio permission does not cover. */
export async function findCoverUri(
  { getFileUri }: VolumePaths,
  directoryPath: string,
): Promise<string | null> {
  const directory = new Directory(getFileUri(directoryPath));
  if (!directory.exists) return null;
  const files = directory.list().filter((entry) => entry instanceof File);
  const fileName = findCoverFileName(files.map((file) => file.name));
  return fileName === null ? null : getFileUri(`${directoryPath}/${fileName}`);
}
