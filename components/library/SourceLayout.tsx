import type { ReactElement, ReactNode } from 'react';

import { DetailLayout } from '@/components/navigation/DetailLayout';
import { SearchButton } from '@/components/navigation/SearchButton';
import { SelectionBar } from '@/components/tracks/SelectionBar';
import type { SheetAction } from '@/components/ui/ActionSheet';
import type { RenderOverlay } from '@/contexts/OverlayContext';
import type { TrackListController } from '@/hooks/useTrackList';

import { MenuButton } from './MenuButton';
import { UnavailableState } from './UnavailableState';

interface SourceLayoutProps {
  title?: string;
  trackList: TrackListController;
  selectionActions?: readonly SheetAction[];
  isUnavailable: boolean;
  /** Absent while the source is loading or unavailable. */
  renderMenu?: RenderOverlay | null;
  children: ReactNode;
}

/** The frame of the screen of a directory, an album, an artist or a playlist. */
export function SourceLayout({
  title,
  trackList,
  selectionActions,
  isUnavailable,
  renderMenu,
  children,
}: SourceLayoutProps): ReactElement {
  return (
    <DetailLayout
      title={title}
      header={
        trackList.isSelecting && (
          <SelectionBar trackList={trackList} extraActions={selectionActions} />
        )
      }
      actions={
        <>
          <SearchButton />
          {renderMenu && <MenuButton renderSheet={renderMenu} />}
        </>
      }
    >
      {isUnavailable ? <UnavailableState /> : children}
    </DetailLayout>
  );
}
