import type { DataTopic } from '@/database/database';
import { listExcludedDirectoryPaths } from '@/database/library/excludedDirectories';
import { getLastScan, recordIncompleteScan, setScanComplete } from '@/database/scan/lastScan';
import { revertRelinks } from '@/database/scan/reversibleRelinks';
import { deleteTracks, updateChangedFiles } from '@/database/scan/scannedTracks';

import { findChangedDirectories } from './changedDirectories';
import { isDirectoryExcluded } from './exclusion';
import { findFileChanges } from './fileChanges';
import { createNewTrack, type IndexedFile } from './indexedFiles';
import { RELINK_TOPICS } from './relinkTracks';
import { markDirectoriesUnsynced, saveFingerprints } from './saveDirectories';
import type { ScanContext } from './scanContext';
import { splitIntoChunks } from './timeSlicer';
import {
  createChangeSteps,
  createFileStatusSteps,
  runTrackSteps,
  type TrackStep,
} from './trackSteps';
import type { TrackTransaction } from './trackTransaction';

/** discoveredAtMs is null on the first scan, which dates each track by its modification time. */
function createInsertSteps(
  files: readonly IndexedFile[],
  discoveredAtMs: number | null,
): TrackStep[] {
  return splitIntoChunks(files).map((chunk) => async ({ session, addTracks }) => {
    // An exclusion can have been committed since the files were compared.
    const excludedPaths = await listExcludedDirectoryPaths(session);
    await addTracks(
      chunk.map((file) => {
        const isExcluded = isDirectoryExcluded(file.directoryPath, excludedPaths);
        return createNewTrack(file, discoveredAtMs ?? file.modifiedAtMs, isExcluded);
      }),
    );
  });
}

/** Phase one: applies the media index to the tracks, without opening a file. Returns the time of the scan. */
export async function syncFiles(
  context: Pick<ScanContext, 'database' | 'mediaIndex' | 'scheduler' | 'slicer'>,
): Promise<number> {
  const { database, mediaIndex, scheduler, slicer } = context;
  const files = await mediaIndex.listAudioFiles();
  const scannedAtMs = scheduler.getTimeMs();
  const directories = await findChangedDirectories(context, files);
  const changes = await findFileChanges(context, directories);
  const isFirstScan = (await getLastScan(database.session)) === null;

  async function beginSync({ session }: TrackTransaction): Promise<void> {
    await setScanComplete(session, false);
    await slicer.forEachChunk(directories, (chunk) => markDirectoriesUnsynced(session, chunk));
  }

  /** One step, and the last, so that an interrupted scan marks nothing missing. */
  async function finishSync(transaction: TrackTransaction): Promise<void> {
    for (const runStep of createFileStatusSteps(changes.missingIds, 'missing')) {
      await runStep(transaction);
      await slicer.yieldIfDue();
    }
    await slicer.forEachChunk(directories, (chunk) => saveFingerprints(transaction.session, chunk));
    await recordIncompleteScan(transaction.session, scannedAtMs);
  }

  const topics: DataTopic[] = directories.length > 0 ? ['library'] : [];
  await runTrackSteps(context, changes.revertedMoves.length > 0 ? RELINK_TOPICS : topics, [
    beginSync,
    ...createChangeSteps(changes.replacedIds, (trackId) => trackId, deleteTracks),
    ...createChangeSteps(changes.revertedMoves, (move) => move, revertRelinks),
    ...createChangeSteps(changes.changedFiles, ({ id }) => id, updateChangedFiles),
    ...createFileStatusSteps(changes.returnedIds, 'present'),
    ...createInsertSteps(changes.newFiles, isFirstScan ? null : scannedAtMs),
    finishSync,
  ]);
  return scannedAtMs;
}
