import { getLastScan, recordIncompleteScan } from '@/database/lastScan';
import {
  insertTracks,
  listIndexedTrackIds,
  listStoredFiles,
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

function getIds(files: readonly IndexedFile[]): TrackId[] {
  return files.map(({ id }) => id);
}

/** discoveredAtMs is null on the first scan, which dates each track by its modification time. */
async function saveFiles(
  { session, changeTracks }: TrackTransaction,
  files: readonly IndexedFile[],
  discoveredAtMs: number | null,
): Promise<void> {
  const storedFiles = await listStoredFiles(session, getIds(files));
  const storedFilesById = new Map(storedFiles.map((file) => [file.id, file]));

  const newFiles = files.filter(({ id }) => !storedFilesById.has(id));
  const newTracks = newFiles.map((file) =>
    createNewTrack(file, discoveredAtMs ?? file.modifiedAtMs),
  );
  await changeTracks(getIds(newFiles), () => insertTracks(session, newTracks));

  const changedFiles = files.filter((file) => {
    const storedFile = storedFilesById.get(file.id);
    return storedFile !== undefined && hasFileChanged(file, storedFile);
  });
  await changeTracks(getIds(changedFiles), () => updateChangedFiles(session, changedFiles));

  const returnedIds = storedFiles
    .filter((file) => file.fileStatus === 'missing')
    .map(({ id }) => id);
  await changeTracks(returnedIds, () => setFileStatus(session, returnedIds, 'present'));
}

async function syncDirectories(
  transaction: TrackTransaction,
  directories: readonly IndexedDirectory[],
  discoveredAtMs: number | null,
): Promise<void> {
  const { session, slicer, changeTracks } = transaction;
  const filesById = await indexFilesById(slicer, directories);
  const formerIds = await listIndexedTrackIds(
    session,
    directories.map(({ path }) => getDirectoryId(path)),
  );

  await saveDirectories(session, directories);
  await slicer.forEachChunk([...filesById.values()], (files) =>
    saveFiles(transaction, files, discoveredAtMs),
  );
  await slicer.forEachChunk(formerIds, (trackIds) => {
    const missingIds = trackIds.filter((trackId) => !filesById.has(trackId));
    return changeTracks(missingIds, () => setFileStatus(session, missingIds, 'missing'));
  });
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

  await runTrackTransaction(
    context,
    changedDirectories.length > 0 ? ['library'] : [],
    async (transaction) => {
      const { session, slicer } = transaction;
      const discoveredAtMs = (await getLastScan(session)) === null ? null : scannedAtMs;
      // An exclusion can have been committed since the directories were compared.
      const directories = await omitExcludedDirectories(session, changedDirectories);
      await slicer.forEachChunk(directories, (chunk) =>
        syncDirectories(transaction, chunk, discoveredAtMs),
      );
      await recordIncompleteScan(session, scannedAtMs);
    },
  );
  return scannedAtMs;
}
