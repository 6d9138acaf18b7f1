import type { TrackRelinks } from '@/core/library/library';
import type { BrowsableTrackSource } from '@/core/library/trackSource';
import type { TrackId } from '@/database/track';

import type { QueueEntryId } from '../playbackState';
import { shuffleValues } from './shuffle';

/** Arrays of numbers instead of an object per entry: 50,000 entries take under 1 MB. */
export interface Queue {
  /** Indexed by QueueEntryId. Only grows, so a removed entry keeps its id for an undo. */
  readonly trackIdsByEntry: readonly TrackId[];
  readonly originalEntryIds: readonly QueueEntryId[];
  /** A permutation of originalEntryIds, or null while shuffle is off. */
  readonly shuffledEntryIds: readonly QueueEntryId[] | null;
  readonly origin: BrowsableTrackSource | null;
  /** Whether the listener has added, moved or removed an entry. */
  readonly isEdited: boolean;
}

export interface QueueSnapshot {
  queue: Queue;
  currentEntryId: QueueEntryId | null;
  positionMs: number;
}

/** The id of each entry is its index in trackIds. */
export function createQueue(
  trackIds: readonly TrackId[],
  origin: BrowsableTrackSource | null = null,
): Queue {
  return {
    trackIdsByEntry: trackIds,
    originalEntryIds: trackIds.map((_, index) => index),
    shuffledEntryIds: null,
    origin,
    isEdited: false,
  };
}

export function getPlayOrder(queue: Queue): readonly QueueEntryId[] {
  return queue.shuffledEntryIds ?? queue.originalEntryIds;
}

/** Whether replacing `queue` would discard something that the listener made. */
export function hasEditedEntries(queue: Queue): boolean {
  return queue.isEdited && queue.originalEntryIds.length > 0;
}

export function getEntryTrackId(queue: Queue, entryId: QueueEntryId | null): TrackId | null {
  return entryId === null ? null : (queue.trackIdsByEntry[entryId] ?? null);
}

export function isEntryInTrackSet(
  queue: Queue,
  entryId: QueueEntryId,
  trackIds: ReadonlySet<TrackId>,
): boolean {
  const trackId = queue.trackIdsByEntry[entryId];
  return trackId !== undefined && trackIds.has(trackId);
}

export function listVisibleEntryIds(
  queue: Queue,
  hiddenTrackIds: ReadonlySet<TrackId>,
): readonly QueueEntryId[] {
  const playOrder = getPlayOrder(queue);
  if (hiddenTrackIds.size === 0) return playOrder;
  return playOrder.filter((entryId) => !isEntryInTrackSet(queue, entryId, hiddenTrackIds));
}

/** Turning shuffle on draws a new order that starts with firstEntryId. */
export function setQueueShuffled(
  queue: Queue,
  isShuffled: boolean,
  firstEntryId: QueueEntryId | null = null,
): Queue {
  if (!isShuffled) return { ...queue, shuffledEntryIds: null };
  const shuffledEntryIds = shuffleValues(queue.originalEntryIds);
  const firstIndex = firstEntryId === null ? -1 : shuffledEntryIds.indexOf(firstEntryId);
  if (firstIndex > 0) shuffledEntryIds.unshift(...shuffledEntryIds.splice(firstIndex, 1));
  return { ...queue, shuffledEntryIds };
}

/** Returns `queue` itself when none of its tracks was relinked. */
export function relinkQueue(queue: Queue, relinks: TrackRelinks): Queue {
  if (!queue.trackIdsByEntry.some((trackId) => relinks.has(trackId))) return queue;
  const trackIdsByEntry = queue.trackIdsByEntry.map((trackId) => relinks.get(trackId) ?? trackId);
  return { ...queue, trackIdsByEntry };
}
