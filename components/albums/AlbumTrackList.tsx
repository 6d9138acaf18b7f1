import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListSection } from '@/components/list/listSection';
import { useHeadingSection } from '@/components/list/useHeadingSection';
import { VirtualList } from '@/components/list/VirtualList';
import { createTrackSection } from '@/components/tracks/createTrackSection';
import { useTheme } from '@/contexts/ThemeContext';
import type { Album, AlbumDisc } from '@/database/library/albums';
import type { TrackListController } from '@/hooks/useTrackList';

import { AlbumHeader } from './AlbumHeader';

interface AlbumTrackListProps {
  album: Album;
  discs: readonly AlbumDisc[];
  trackList: TrackListController;
}

/** A row without artwork needs less space. */
const ROW_HEIGHT_REDUCTION = 12;

export function AlbumTrackList({ album, discs, trackList }: AlbumTrackListProps): ReactElement {
  const { t } = useTranslation();
  const createHeadingSection = useHeadingSection();
  const rowHeight = useTheme().rowHeight - (album.isCompilation ? 0 : ROW_HEIGHT_REDUCTION);
  const appearance = {
    showsNumber: true,
    omitsAlbum: true,
    omittedArtist: album.isCompilation ? undefined : album.artist,
  };

  const sections: ListSection[] = [];
  let startIndex = 0;
  for (const { discNumber, trackIds } of discs) {
    const range = { startIndex, trackIds };
    if (discs.length > 1) sections.push(createHeadingSection(t('albums.disc', { discNumber })));
    sections.push(createTrackSection({ trackList, appearance, rowHeight, range }));
    startIndex += trackIds.length;
  }

  return <VirtualList header={<AlbumHeader album={album} />} sections={sections} />;
}
