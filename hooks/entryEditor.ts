import type { EntryId, EntryList, EntryMove } from '@/core/playlists/entryList';

/** What a reorderable list needs from a playlist or the queue. `entries` shows an edit at once. */
export interface EntryEditor {
  entries: EntryList;
  moveEntry: (move: EntryMove) => void;
  /** Offers Undo. */
  removeEntries: (entryIds: readonly EntryId[]) => void;
  removeLabel: string;
}
