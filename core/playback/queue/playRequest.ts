import type { TrackId } from '@/database/track';

import type { PlayRequest } from '../playback';
import {
  createQueue,
  getPlayOrder,
  isEntryInTrackSet,
  setQueueShuffled,
  type QueueSnapshot,
} from './queue';

/** Directory, album and shuffle play leave short tracks out. Other queues hold and skip them. */
function excludesShortTracks({ origin, startIndex, isShuffled }: PlayRequest): boolean {
  if (startIndex !== undefined) return false;
  return isShuffled === true || origin?.type === 'directory' || origin?.type === 'album';
}

/** Returns the queue that `request` asks for, or null when it leaves no track to play. */
export function resolvePlayRequest(
  request: PlayRequest & { isShuffled: boolean },
  shortTrackIds: ReadonlySet<TrackId>,
): QueueSnapshot | null {
  const { origin, startIndex, isShuffled } = request;
  const trackIds =
    shortTrackIds.size > 0 && excludesShortTracks(request)
      ? request.trackIds.filter((trackId) => !shortTrackIds.has(trackId))
      : request.trackIds;
  const pickedEntryId = startIndex !== undefined && startIndex in trackIds ? startIndex : null;
  const queue = setQueueShuffled(createQueue(trackIds, origin), isShuffled, pickedEntryId);

  const playOrder = getPlayOrder(queue);
  const currentEntryId =
    pickedEntryId ??
    playOrder.find((entryId) => !isEntryInTrackSet(queue, entryId, shortTrackIds)) ??
    playOrder[0];
  return currentEntryId === undefined ? null : { queue, currentEntryId, positionMs: 0 };
}
