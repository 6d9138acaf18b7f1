import { listTrackIds } from '@/core/library/listTrackIds';

import type { PlaybackDependencies } from './playbackDependencies';
import type { QueuePlayer } from './players/queuePlayer';
import { resolvePlayRequest } from './queue/playRequest';
import { hasEditedEntries } from './queue/queue';
import { insertQueueTracks } from './queue/queueEdits';
import type { QueueModel } from './queue/queueModel';
import { shuffleValues } from './queue/shuffle';

type Dependencies = PlaybackDependencies<
  'database' | 'playbackStore' | 'scanStore' | 'scheduler' | 'settingsStore'
>;

/**
 * Readies the local music for a stalled stream: the last queue, else a shuffle of the library.
 * Resolves to false when there is none.
 */
export async function prepareFallbackQueue(
  { database, playbackStore, scanStore, scheduler, settingsStore }: Dependencies,
  { model, queuePlayer }: { model: QueueModel; queuePlayer: QueuePlayer },
): Promise<boolean> {
  const hasQueue = (): boolean => playbackStore.getState().currentEntryId !== null;
  if (scanStore.getState().permissionStatus !== 'granted') return false;
  if (hasQueue()) return true;

  const origin = { type: 'library' } as const;
  const listOptions = { sortOrders: settingsStore.getState(), nowMs: scheduler.getTimeMs() };
  const trackIds = await listTrackIds(database.session, origin, listOptions);
  // During the query, the listener may have queued other music or stopped the radio.
  if (hasQueue() || playbackStore.getState().radio.status !== 'stalled') return hasQueue();

  const { queue, shortTrackIds } = model.getState();
  const snapshot = resolvePlayRequest({ trackIds, origin, isShuffled: true }, shortTrackIds);
  if (snapshot === null) return false;
  if (hasEditedEntries(queue)) {
    // Every entry is hidden, and a replacement that the listener did not ask for has no undo.
    const shuffledTrackIds = shuffleValues(snapshot.queue.trackIdsByEntry);
    queuePlayer.updateQueue({ queue: insertQueueTracks(queue, shuffledTrackIds, null) });
  } else {
    queuePlayer.loadSnapshot(snapshot);
  }
  return hasQueue();
}
