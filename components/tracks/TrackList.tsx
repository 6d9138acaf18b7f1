import type { ReactElement } from 'react';

import type { ListSection } from '@/components/list/listSection';
import { VirtualList, type VirtualListProps } from '@/components/list/VirtualList';
import { useTheme } from '@/contexts/ThemeContext';

import { createTrackSection, type TrackSectionOptions } from './createTrackSection';

interface TrackListProps
  extends
    Pick<TrackSectionOptions, 'trackList' | 'appearance' | 'getScrollLabel'>,
    Omit<VirtualListProps, 'sections'> {
  /** Rows above the tracks: subdirectories, artists, a heading. */
  leadingSections?: readonly ListSection[];
  /** Replaces a list that has no tracks. */
  emptyState?: ReactElement;
}

export function TrackList({
  trackList,
  appearance,
  getScrollLabel,
  leadingSections = [],
  emptyState,
  ...listProps
}: TrackListProps): ReactElement {
  const { rowHeight } = useTheme();
  const trackSection = createTrackSection({ trackList, appearance, rowHeight, getScrollLabel });

  if (emptyState && trackList.trackIds.length === 0) return emptyState;
  return <VirtualList {...listProps} sections={[...leadingSections, trackSection]} />;
}
