import type { ReactElement, ReactNode } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { BackButton } from '@/components/navigation/BackButton';
import { DetailLayout } from '@/components/navigation/DetailLayout';
import { HeaderBar } from '@/components/navigation/HeaderBar';
import { HeaderTitle } from '@/components/navigation/HeaderTitle';
import { SearchButton } from '@/components/navigation/SearchButton';
import { SelectionBar } from '@/components/tracks/SelectionBar';
import type { SheetAction } from '@/components/ui/ActionSheet';
import type { RenderOverlay } from '@/contexts/OverlayContext';
import { ScrollOffsetContext } from '@/contexts/ScrollOffsetContext';
import type { TrackListController } from '@/hooks/useTrackList';

import { CollapsedTitle } from './CollapsedTitle';
import { MenuButton } from './MenuButton';
import { UnavailableState } from './UnavailableState';

interface SourceLayoutProps {
  /** Absent while the source is loading. */
  title?: string;
  /** The content begins with the title, so the bar shows it only after a scroll. */
  hasDetailHeader?: boolean;
  trackList: TrackListController;
  selectionActions?: readonly SheetAction[];
  isUnavailable?: boolean;
  /** Absent while the source is loading or unavailable. */
  renderMenu?: RenderOverlay | null;
  children: ReactNode;
}

/** The frame of the screen of a directory, an album, an artist or a playlist. */
export function SourceLayout({
  title = '',
  hasDetailHeader = false,
  trackList,
  selectionActions,
  isUnavailable = false,
  renderMenu,
  children,
}: SourceLayoutProps): ReactElement {
  const scrollOffset = useSharedValue(0);
  const header = trackList.isSelecting ? (
    <SelectionBar trackList={trackList} extraActions={selectionActions} />
  ) : (
    <HeaderBar>
      <BackButton />
      {hasDetailHeader ? <CollapsedTitle title={title} /> : <HeaderTitle title={title} />}
      <SearchButton />
      {renderMenu && <MenuButton renderSheet={renderMenu} />}
    </HeaderBar>
  );

  return (
    <ScrollOffsetContext value={scrollOffset}>
      <DetailLayout header={header}>{isUnavailable ? <UnavailableState /> : children}</DetailLayout>
    </ScrollOffsetContext>
  );
}
