import type { Session } from '@/database/database';
import { listSubtreeDirectories } from '@/database/library/directories';
import {
  deleteExcludedDirectory,
  insertExcludedDirectory,
  listExcludedDirectoryPaths,
} from '@/database/library/excludedDirectories';
import { listStoredTrackIds, setTracksExcluded } from '@/database/scan/scannedTracks';

import { isWithinDirectory } from '../paths';
import type { ScanContext } from './scanContext';
import { runTrackTransaction } from './trackTransaction';

export function isDirectoryExcluded(
  directoryPath: string,
  excludedPaths: readonly string[],
): boolean {
  return excludedPaths.some((excludedPath) => isWithinDirectory(directoryPath, excludedPath));
}

export async function omitExcludedDirectories<Directory extends { path: string }>(
  session: Session,
  directories: readonly Directory[],
): Promise<Directory[]> {
  const excludedPaths = await listExcludedDirectoryPaths(session);
  return directories.filter(({ path }) => !isDirectoryExcluded(path, excludedPaths));
}

/** Hides or restores a subtree. What another exclusion covers stays hidden. */
export function saveDirectoryExclusion(
  context: Pick<ScanContext, 'database' | 'slicer'>,
  directoryPath: string,
  isExcluded: boolean,
): Promise<void> {
  return runTrackTransaction(context, ['library'], async ({ session, slicer, changeTracks }) => {
    await deleteExcludedDirectory(session, directoryPath);
    const subtree = await listSubtreeDirectories(session, directoryPath);
    const directoryIds = (await omitExcludedDirectories(session, subtree)).map(({ id }) => id);
    if (isExcluded) await insertExcludedDirectory(session, directoryPath);

    await slicer.forEachChunk(await listStoredTrackIds(session, directoryIds), (trackIds) =>
      changeTracks(trackIds, () => setTracksExcluded(session, trackIds, isExcluded)),
    );
  });
}
