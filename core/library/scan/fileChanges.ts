import {
  listStoredFiles,
  listStoredTrackIds,
  type StoredFile,
} from '@/database/scan/scannedTracks';
import type { TrackId, TrackMove } from '@/database/track';

import { getDirectoryId } from '../ids';
import type { IndexedDirectory } from './changedDirectories';
import { hasFileChanged, indexFilesById, type IndexedFile } from './indexedFiles';
import type { ScanContext } from './scanContext';

/** How the media index differs from the stored tracks. */
export interface FileChanges {
  newFiles: IndexedFile[];
  changedFiles: IndexedFile[];
  missingIds: TrackId[];
  returnedIds: TrackId[];
  /** The reversible relinks whose source is in returnedIds. */
  revertedMoves: TrackMove[];
  /** The sources of reversible relinks whose path now belongs to one of newFiles. */
  replacedIds: TrackId[];
}

function compareFile(
  storedFile: StoredFile,
  file: IndexedFile | undefined,
  changes: FileChanges,
): void {
  const { id, fileStatus, modifiedAtMs, relinkTargetId } = storedFile;
  if (file === undefined) {
    if (fileStatus !== 'missing') changes.missingIds.push(id);
  } else if (relinkTargetId !== null && file.modifiedAtMs !== modifiedAtMs) {
    changes.replacedIds.push(id);
    changes.newFiles.push(file);
  } else {
    if (relinkTargetId !== null) changes.revertedMoves.push([id, relinkTargetId]);
    if (fileStatus === 'missing') changes.returnedIds.push(id);
    if (hasFileChanged(file, storedFile)) changes.changedFiles.push(file);
  }
}

/** Needs no transaction, since only a scan writes the compared columns. */
export async function findFileChanges(
  { database: { session }, slicer }: Pick<ScanContext, 'database' | 'slicer'>,
  directories: readonly IndexedDirectory[],
): Promise<FileChanges> {
  const changes: FileChanges = {
    newFiles: [],
    changedFiles: [],
    missingIds: [],
    returnedIds: [],
    revertedMoves: [],
    replacedIds: [],
  };

  await slicer.forEachChunk(directories, async (directoryChunk) => {
    const unmatchedFiles = await indexFilesById(slicer, directoryChunk);
    const directoryIds = directoryChunk.map(({ path }) => getDirectoryId(path));
    await slicer.forEachChunk(await listStoredTrackIds(session, directoryIds), async (trackIds) => {
      for (const storedFile of await listStoredFiles(session, trackIds)) {
        compareFile(storedFile, unmatchedFiles.get(storedFile.id), changes);
        unmatchedFiles.delete(storedFile.id);
      }
    });
    unmatchedFiles.forEach((file) => changes.newFiles.push(file));
  });
  return changes;
}
