import type { DataTopic } from '@/database/database';
import { getLastScan, recordIncompleteScan } from '@/database/lastScan';
import {
  listStoredFiles,
  listStoredTrackIds,
  setFileStatus,
  updateChangedFiles,
} from '@/database/scannedTracks';
import type { TrackId } from '@/database/track';

import { getDirectoryId } from '../ids';
import { findChangedDirectories, type IndexedDirectory } from './changedDirectories';
import { omitExcludedDirectories } from './exclusion';
import { createNewTrack, hasFileChanged, indexFilesById, type IndexedFile } from './indexedFiles';
import { saveDirectories } from './saveDirectories';
import type { ScanContext } from './scanContext';
import { runTrackTransaction, type TrackTransaction } from './trackTransaction';

/** Marks each stored track as changed, missing or returned, according to its indexed file. */
async function syncStoredTracks(
  { session, changeTracks }: TrackTransaction,
  trackIds: readonly TrackId[],
  filesById: ReadonlyMap<TrackId, IndexedFile>,
): Promise<void> {
  const changedFiles: IndexedFile[] = [];
  const missingIds: TrackId[] = [];
  const returnedIds: TrackId[] = [];

  for (const storedFile of await listStoredFiles(session, trackIds)) {
    const file = filesById.get(storedFile.id);
    const wasMissing = storedFile.fileStatus === 'missing';
    if (file === undefined) {
      if (!wasMissing) missingIds.push(storedFile.id);
    } else {
      if (wasMissing) returnedIds.push(storedFile.id);
      if (hasFileChanged(file, storedFile)) changedFiles.push(file);
    }
  }

  const changedIds = changedFiles.map(({ id }) => id);
  await changeTracks(changedIds, () => updateChangedFiles(session, changedFiles));
  await changeTracks(missingIds, () => setFileStatus(session, missingIds, 'missing'));
  await changeTracks(returnedIds, () => setFileStatus(session, returnedIds, 'present'));
}

/** discoveredAtMs is null on the first scan, which dates each track by its modification time. */
async function syncDirectories(
  transaction: TrackTransaction,
  directories: readonly IndexedDirectory[],
  discoveredAtMs: number | null,
): Promise<void> {
  const { session, slicer, addTracks } = transaction;
  const directoryIds = directories.map(({ path }) => getDirectoryId(path));
  const unsyncedFiles = await indexFilesById(slicer, directories);

  await saveDirectories(session, directories);
  await slicer.forEachChunk(await listStoredTrackIds(session, directoryIds), async (trackIds) => {
    await syncStoredTracks(transaction, trackIds, unsyncedFiles);
    trackIds.forEach((trackId) => unsyncedFiles.delete(trackId));
  });
  await slicer.forEachChunk([...unsyncedFiles.values()], (newFiles) =>
    addTracks(newFiles.map((file) => createNewTrack(file, discoveredAtMs ?? file.modifiedAtMs))),
  );
}

/**
 * Phase one: brings the tracks in line with the media index, without opening a file. It is a single
 * transaction, so an interrupted scan marks nothing missing. Returns the time of the scan.
 */
export async function syncFiles(
  context: Pick<ScanContext, 'database' | 'mediaIndex' | 'scheduler' | 'slicer'>,
): Promise<number> {
  const files = await context.mediaIndex.listAudioFiles();
  const scannedAtMs = context.scheduler.getTimeMs();
  const changedDirectories = await findChangedDirectories(context, files);
  const topics: DataTopic[] = changedDirectories.length > 0 ? ['library'] : [];

  await runTrackTransaction(context, topics, async (transaction) => {
    const { session, slicer } = transaction;
    const discoveredAtMs = (await getLastScan(session)) === null ? null : scannedAtMs;
    // An exclusion can have been committed since the directories were compared.
    const directories = await omitExcludedDirectories(session, changedDirectories);
    await slicer.forEachChunk(directories, (chunk) =>
      syncDirectories(transaction, chunk, discoveredAtMs),
    );
    await recordIncompleteScan(session, scannedAtMs);
  });
  return scannedAtMs;
}
