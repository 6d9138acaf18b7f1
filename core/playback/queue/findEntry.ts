import type { QueueEntryId } from '../playbackState';

export type Direction = 'forward' | 'backward';

export interface EntrySearch {
  direction: Direction;
  /** Continues from the opposite end, up to and including the entry at which the search began. */
  canWrap: boolean;
  isMatch: (entryId: QueueEntryId) => boolean;
}

/** Returns the nearest match beyond fromEntryId. A null fromEntryId precedes the first entry. */
export function findEntry(
  order: readonly QueueEntryId[],
  fromEntryId: QueueEntryId | null,
  { direction, canWrap, isMatch }: EntrySearch,
): QueueEntryId | null {
  const fromIndex = fromEntryId === null ? -1 : order.indexOf(fromEntryId);
  const step = direction === 'forward' ? 1 : -1;

  for (let distance = 1; distance <= order.length; distance++) {
    const index = fromIndex + step * distance;
    const entryId = canWrap ? order.at(index % order.length) : order[index];
    if (entryId === undefined) return null;
    if (isMatch(entryId)) return entryId;
  }
  return null;
}
