import { listTrackIds } from '@/core/library/listTrackIds';

import type { PlaybackDependencies } from './playbackDependencies';
import type { QueuePlayer } from './players/queuePlayer';
import { hasEditedEntries } from './queue/queue';
import { insertQueueTracks } from './queue/queueEdits';
import type { QueueModel } from './queue/queueModel';
import { shuffleValues } from './queue/shuffle';

type Dependencies = PlaybackDependencies<
  'database' | 'playbackStore' | 'scanStore' | 'scheduler' | 'settingsStore'
>;

/**
 * Prepares the local music for a stalled stream: the last queue, else a shuffle of the library.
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
  const libraryTrackIds = await listTrackIds(database.session, origin, listOptions);

  // During the query, the listener may have queued other music or stopped the radio.
  if (hasQueue()) return true;
  if (!['stalled', 'buffering'].includes(playbackStore.getState().radio.status)) return false;

  const { queue, shortTrackIds } = model.getState();
  const trackIds = libraryTrackIds.filter((trackId) => !shortTrackIds.has(trackId));
  if (trackIds.length === 0) return false;
  // The listener did not request this change, so it keeps hidden entries and the shuffle mode.
  const extendedQueue = insertQueueTracks(queue, shuffleValues(trackIds), null);
  queuePlayer.updateQueue({
    queue: { ...extendedQueue, origin, isEdited: hasEditedEntries(queue) },
  });
  return hasQueue();
}
