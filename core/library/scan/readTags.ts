import { countPendingTracks } from '@/database/scan/pendingTracks';
import type { TrackId } from '@/database/track';

import { createPendingQueue } from './pendingQueue';
import type { ScanContext } from './scanContext';
import { commitBatch, readIntoBatch, type TagBatch } from './tagBatch';
import { hasElapsed } from './timeSlicer';

/** What the rest of the app asks of a running scan. */
export interface ScanRequests {
  isScanRequested: boolean;
  /** The tracks that came on screen and that phase two has yet to move to the front. */
  priorityTrackIds: TrackId[];
}

const PROGRESS_INTERVAL_MS = 200;

// Each commit recounts the unknown artist, who has every unread track, and makes the visible lists
// fetch their ids again. So only the first batch and those with tracks on screen end early.
const FIRST_BATCH_SIZE = 500;
const BATCH_DURATION_MS = 3000;
const PRIORITY_BATCH_DURATION_MS = 1000;

/**
 * Phase two: reads the tags of every pending track, committing in batches. Returns false if it
 * stopped early, for a requested scan or a revoked permission. What is unread stays pending.
 */
export async function readTags(context: ScanContext, requests: ScanRequests): Promise<boolean> {
  const { database, scanStore, scheduler, slicer, tagReader } = context;
  const totalFileCount = await countPendingTracks(database.session);
  const queue = createPendingQueue(database.session);
  let isQueueEmpty = totalFileCount === 0;
  let readFileCount = 0;
  let progressAtMs = scheduler.getTimeMs();

  function isInterrupted(): boolean {
    return requests.isScanRequested || scanStore.getState().permissionStatus !== 'granted';
  }

  async function readNextTracks(batch: TagBatch): Promise<void> {
    await slicer.yieldIfDue();
    const tracks = await queue.takeTracks(tagReader.concurrentReadCount);
    await Promise.all(tracks.map((track) => readIntoBatch(context, track, batch)));
    isQueueEmpty = tracks.length === 0;
    readFileCount += tracks.length;

    if (!isQueueEmpty && !hasElapsed(scheduler, progressAtMs, PROGRESS_INTERVAL_MS)) return;
    progressAtMs = scheduler.getTimeMs();
    scanStore.setState({ readFileCount });
  }

  async function readBatch(): Promise<TagBatch> {
    const batch: TagBatch = { readTracks: [], failures: [] };
    const startMs = scheduler.getTimeMs();
    const endFileCount = readFileCount === 0 ? FIRST_BATCH_SIZE : Infinity;
    let durationMs = BATCH_DURATION_MS;
    let priorityEndFileCount = 0;
    const isBatchFull = (): boolean =>
      readFileCount >= endFileCount ||
      (readFileCount >= priorityEndFileCount && hasElapsed(scheduler, startMs, durationMs));

    while (!isQueueEmpty && !isInterrupted() && !isBatchFull()) {
      if (requests.priorityTrackIds.length > 0) {
        const priorityCount = await queue.moveToFront(requests.priorityTrackIds.splice(0));
        priorityEndFileCount = Math.max(priorityEndFileCount, readFileCount + priorityCount);
        if (priorityCount > 0) durationMs = PRIORITY_BATCH_DURATION_MS;
      }
      await readNextTracks(batch);
    }
    return batch;
  }

  if (!isQueueEmpty) scanStore.setState({ phase: 'readingTags', readFileCount, totalFileCount });
  while (!isQueueEmpty && !isInterrupted()) await commitBatch(context, await readBatch());
  return !isInterrupted();
}
