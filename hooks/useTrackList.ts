import type { BrowsableTrackSource } from '@/core/library/trackSource';
import type { TrackId } from '@/database/track';

import { useSelection, type Selection } from './useSelection';
import { useStableCallback } from './useStableCallback';
import { useTrackSourceActions } from './useTrackSourceActions';

interface TrackListOptions {
  origin: BrowsableTrackSource | null;
  /** undefined while loading. */
  trackIds: readonly TrackId[] | undefined;
  /** One unique key per row, for a list that may hold a track twice. Defaults to trackIds. */
  entryKeys?: readonly number[];
  /** Replaces the default, which queues trackIds and starts at `index`. */
  onPlay?: (index: number) => void;
}

export interface TrackRowBinding {
  index: number;
  /** null outside the selection mode. */
  isSelected: boolean | null;
  onPlay: (index: number) => void;
  onToggleSelection: (index: number) => void;
}

export interface TrackListController extends Selection<number> {
  trackIds: readonly TrackId[];
  getSelectedTrackIds: () => readonly TrackId[];
  getRowProps: (index: number) => TrackRowBinding;
}

const NO_TRACK_IDS: readonly TrackId[] = [];

/** What a tap and a long press do in any list of tracks. */
export function useTrackList({
  origin,
  trackIds = NO_TRACK_IDS,
  entryKeys = trackIds,
  onPlay,
}: TrackListOptions): TrackListController {
  const { playTracks } = useTrackSourceActions();
  const selection = useSelection(entryKeys);

  const playIndex = useStableCallback(
    onPlay ?? ((startIndex: number) => void playTracks({ trackIds, origin, startIndex })),
  );

  return {
    ...selection,
    trackIds,
    getSelectedTrackIds: () => trackIds.filter((_, index) => selection.isIndexSelected(index)),
    getRowProps: (index) => ({
      index,
      isSelected: selection.isSelecting ? selection.isIndexSelected(index) : null,
      onPlay: playIndex,
      onToggleSelection: selection.toggleIndex,
    }),
  };
}
