import type { DataTopic, Session } from '@/database/database';
import { setFileStatus } from '@/database/scan/scannedTracks';
import type { FileStatus, TrackId } from '@/database/track';

import type { ScanContext } from './scanContext';
import { splitIntoChunks } from './timeSlicer';
import { runTrackTransaction, type TrackTransaction } from './trackTransaction';

/** Writes that are committed together. */
export type TrackStep = (transaction: TrackTransaction) => Promise<void>;

/**
 * Runs `steps` in one transaction, unless another is queued. It then commits after the current step
 * and continues behind that one, so that a listener's edit does not wait for all of them.
 */
export async function runTrackSteps(
  context: Pick<ScanContext, 'database' | 'slicer'>,
  topics: readonly DataTopic[],
  steps: readonly TrackStep[],
): Promise<void> {
  const remainingSteps = await runTrackTransaction(context, topics, async (transaction) => {
    for (const [index, runStep] of steps.entries()) {
      await runStep(transaction);
      await context.slicer.yieldIfDue();
      if (context.database.hasQueuedTransaction()) return steps.slice(index + 1);
    }
    return [];
  });
  if (remainingSteps.length > 0) await runTrackSteps(context, topics, remainingSteps);
}

/** Returns one step for each chunk of `items`. `write` changes the tracks that getTrackIds names. */
export function createChangeSteps<Item>(
  items: readonly Item[],
  getTrackIds: (item: Item) => TrackId | readonly TrackId[],
  write: (session: Session, chunk: Item[]) => Promise<void>,
): TrackStep[] {
  return splitIntoChunks(items).map(
    (chunk) =>
      ({ session, changeTracks }) =>
        changeTracks(chunk.flatMap(getTrackIds), () => write(session, chunk)),
  );
}

export function createFileStatusSteps(
  trackIds: readonly TrackId[],
  fileStatus: FileStatus,
): TrackStep[] {
  return createChangeSteps(
    trackIds,
    (trackId) => trackId,
    (session, chunk) => setFileStatus(session, chunk, fileStatus),
  );
}
