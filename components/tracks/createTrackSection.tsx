import type { ListSection } from '@/components/list/listSection';
import type { TrackId } from '@/database/track';
import type { TrackListController } from '@/hooks/useTrackList';

import { TrackRow, type TrackRowAppearance } from './TrackRow';

export interface TrackSectionOptions extends Pick<ListSection<TrackId>, 'getScrollLabel'> {
  trackList: TrackListController;
  appearance?: TrackRowAppearance;
  rowHeight: number;
  /** The part of trackList that the section shows. Defaults to all of it. */
  range?: { startIndex: number; trackIds: readonly TrackId[] };
}

export function createTrackSection({
  trackList,
  appearance,
  rowHeight,
  range = { startIndex: 0, trackIds: trackList.trackIds },
  getScrollLabel,
}: TrackSectionOptions): ListSection<TrackId> {
  return {
    key: `tracks:${range.startIndex}`,
    itemKeys: range.trackIds,
    rowHeight,
    getScrollLabel,
    renderItem: (trackId, index) => (
      <TrackRow
        trackId={trackId}
        height={rowHeight}
        {...appearance}
        {...trackList.getRowProps(range.startIndex + index)}
      />
    ),
  };
}
