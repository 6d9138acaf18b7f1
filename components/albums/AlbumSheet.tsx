import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TrackSourceSheet } from '@/components/tracks/TrackSourceSheet';
import type { SheetAction } from '@/components/ui/ActionSheet';
import { useAppNavigation } from '@/contexts/AppNavigationContext';
import type { Album } from '@/database/library/albums';

import { AlbumArtwork } from './AlbumArtwork';
import { getAlbumArtistName } from './getAlbumArtistName';

interface AlbumSheetProps {
  album: Album;
  onClose: () => void;
}

export function AlbumSheet({ album, onClose }: AlbumSheetProps): ReactElement {
  const { t } = useTranslation();
  const { openArtist } = useAppNavigation();
  const { artistId } = album;
  const extraActions: SheetAction[] =
    artistId === null
      ? []
      : [{ icon: 'person', label: t('actions.goToArtist'), onPress: () => openArtist(artistId) }];

  return (
    <TrackSourceSheet
      trackSource={{ type: 'album', albumId: album.id }}
      title={album.title}
      subtitle={getAlbumArtistName(album, t)}
      leading={<AlbumArtwork album={album} />}
      extraActions={extraActions}
      onClose={onClose}
    />
  );
}
