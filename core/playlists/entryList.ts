import type { TrackId } from '@/database/track';

/** A PlaylistItemId or a QueueEntryId. */
export type EntryId = number;

/** The visible entries of a playlist or of the queue, as parallel arrays. */
export interface EntryList {
  entryIds: readonly EntryId[];
  trackIds: readonly TrackId[];
}

/** The entry takes the index of the target entry. */
export interface EntryMove {
  entryId: EntryId;
  targetEntryId: EntryId;
}

function moveElement(values: readonly number[], fromIndex: number, toIndex: number): number[] {
  const result = values.slice();
  result.splice(toIndex, 0, ...result.splice(fromIndex, 1));
  return result;
}

export function applyMove({ entryIds, trackIds }: EntryList, move: EntryMove): EntryList {
  const fromIndex = entryIds.indexOf(move.entryId);
  const toIndex = entryIds.indexOf(move.targetEntryId);
  return {
    entryIds: moveElement(entryIds, fromIndex, toIndex),
    trackIds: moveElement(trackIds, fromIndex, toIndex),
  };
}

export function applyRemoval(
  { entryIds, trackIds }: EntryList,
  removedEntryIds: readonly EntryId[],
): EntryList {
  const removedIds = new Set<EntryId | undefined>(removedEntryIds);
  const isKept = (_: number, index: number): boolean => !removedIds.has(entryIds[index]);
  return { entryIds: entryIds.filter(isKept), trackIds: trackIds.filter(isKept) };
}

/**
 * Translates a drop in the list that was displayed to a move in the current list, from which a scan
 * may have hidden entries during the drag. Returns null when nothing is left to move or to pass.
 */
export function resolveDrop(
  displayedEntryIds: readonly EntryId[],
  currentEntryIds: readonly EntryId[],
  fromIndex: number,
  toIndex: number,
): EntryMove | null {
  const isCurrent = (id: EntryId | undefined): id is EntryId =>
    id !== undefined && currentEntryIds.includes(id);
  const entryId = displayedEntryIds[fromIndex];
  if (!isCurrent(entryId)) return null;

  for (let index = toIndex; index !== fromIndex; index += Math.sign(fromIndex - toIndex)) {
    const targetEntryId = displayedEntryIds[index];
    if (isCurrent(targetEntryId)) return { entryId, targetEntryId };
  }
  return null;
}
