import { findEntry, type Direction, type EntrySearch } from './findEntry';
import type { PlaybackDependencies } from '../playbackDependencies';
import type { QueueEntryId } from '../playbackState';
import { getPlayOrder, isEntryInTrackSet } from './queue';
import type { QueueModel } from './queueModel';

export type EntryPredicate = EntrySearch['isMatch'];

/** Finds visible entries relative to the current one. */
export interface QueueNavigator {
  /** The entry that next or previous leads to. Skips short tracks. */
  findAdjacentEntry(direction: Direction, isMatch?: EntryPredicate): QueueEntryId | null;
  /** The entry that plays when the current one ends. */
  findUpcomingEntry(): QueueEntryId | null;
  /** Prefers a later entry to an earlier one, and accepts short tracks. */
  findNearestEntry(isMatch: EntryPredicate): QueueEntryId | null;
}

export function createQueueNavigator(
  { playbackStore }: PlaybackDependencies<'playbackStore'>,
  model: QueueModel,
): QueueNavigator {
  function findVisibleEntry(search: EntrySearch): QueueEntryId | null {
    const { queue, currentEntryId, hiddenTrackIds } = model.getState();
    return findEntry(getPlayOrder(queue), currentEntryId, {
      ...search,
      isMatch: (entryId) =>
        !isEntryInTrackSet(queue, entryId, hiddenTrackIds) && search.isMatch(entryId),
    });
  }

  function findAdjacentEntry(
    direction: Direction,
    isMatch: EntryPredicate = () => true,
  ): QueueEntryId | null {
    const { queue, shortTrackIds } = model.getState();
    const { repeatMode, radio } = playbackStore.getState();
    return findVisibleEntry({
      direction,
      // A radio fallback also wraps, because it lasts until the stream returns.
      canWrap: repeatMode !== 'off' || radio.status !== 'idle',
      isMatch: (entryId) => !isEntryInTrackSet(queue, entryId, shortTrackIds) && isMatch(entryId),
    });
  }

  return {
    findAdjacentEntry,
    findUpcomingEntry() {
      const { repeatMode, currentEntryId } = playbackStore.getState();
      return repeatMode === 'one' ? currentEntryId : findAdjacentEntry('forward');
    },
    findNearestEntry: (isMatch) =>
      findVisibleEntry({ direction: 'forward', canWrap: false, isMatch }) ??
      findVisibleEntry({ direction: 'backward', canWrap: false, isMatch }),
  };
}
