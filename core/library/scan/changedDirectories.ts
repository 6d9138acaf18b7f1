import { listDirectoryFingerprints } from '@/database/library/directories';
import type { MediaFile } from '@/services/mediaIndex';

import { hashText } from '../ids';
import { getBaseName, getParentPath } from '../paths';
import { omitExcludedDirectories } from './exclusion';
import type { ScanContext } from './scanContext';

/** A directory's own files, as the media index lists them. */
export interface IndexedDirectory {
  path: string;
  files: MediaFile[];
  fingerprint: number;
}

/** Keeps the sum of two fingerprints exact. */
const FINGERPRINT_MODULUS = 2 ** 52;

/** A sum, so that it does not depend on the order in which the media index lists the files. */
function extendFingerprint(
  fingerprint: number,
  { path, modifiedAtMs, sizeBytes }: MediaFile,
): number {
  const fileHash = hashText(`${getBaseName(path)}/${modifiedAtMs}/${sizeBytes}`);
  return (fingerprint + (fileHash % FINGERPRINT_MODULUS)) % FINGERPRINT_MODULUS;
}

/**
 * Returns the included directories in which a file was added, removed or modified since the last
 * scan. Comparing one fingerprint per directory spares an unchanged rescan from reading any track.
 */
export async function findChangedDirectories(
  { database, slicer }: Pick<ScanContext, 'database' | 'slicer'>,
  files: readonly MediaFile[],
): Promise<IndexedDirectory[]> {
  const directoriesByPath = new Map<string, IndexedDirectory>();

  function ensureDirectory(path: string): IndexedDirectory {
    let directory = directoriesByPath.get(path);
    if (directory === undefined) {
      directory = { path, files: [], fingerprint: 0 };
      directoriesByPath.set(path, directory);
    }
    return directory;
  }

  await slicer.forEachItem(files, (file) => {
    const directory = ensureDirectory(getParentPath(file.path));
    directory.files.push(file);
    directory.fingerprint = extendFingerprint(directory.fingerprint, file);
  });
  const storedDirectories = await listDirectoryFingerprints(database.session);
  await slicer.forEachItem(storedDirectories, ({ path, fingerprint }) => {
    if (ensureDirectory(path).fingerprint === fingerprint) directoriesByPath.delete(path);
  });
  return omitExcludedDirectories(database.session, [...directoriesByPath.values()]);
}
