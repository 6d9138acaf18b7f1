import type { ReactElement, ReactNode } from 'react';

import type { RenderOverlay } from '@/contexts/OverlayContext';
import type { TrackListController } from '@/hooks/useTrackList';

import { DetailLayout } from '../navigation/DetailLayout';
import { SearchButton } from '../navigation/SearchButton';
import { SelectionBar } from '../tracks/SelectionBar';
import { MenuButton } from './MenuButton';
import { UnavailableState } from './UnavailableState';

interface SourceLayoutProps {
  title?: string;
  trackList: TrackListController;
  isUnavailable: boolean;
  /** Absent while the source is loading or unavailable. */
  renderMenu?: RenderOverlay | null;
  children: ReactNode;
}

/** The frame of a directory's, an album's and an artist's screen. */
export function SourceLayout({
  title,
  trackList,
  isUnavailable,
  renderMenu,
  children,
}: SourceLayoutProps): ReactElement {
  return (
    <DetailLayout
      title={title}
      header={trackList.isSelecting && <SelectionBar trackList={trackList} />}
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
