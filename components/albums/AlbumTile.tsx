import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tile } from '@/components/list/Tile';
import { Surface } from '@/components/ui/Surface';
import { RADIUS } from '@/constants/tokens';
import { useAppNavigation } from '@/contexts/AppNavigationContext';
import { useOverlay } from '@/contexts/OverlayContext';
import { useRecord } from '@/hooks/useRecord';

import { AlbumArtwork } from './AlbumArtwork';
import { AlbumSheet } from './AlbumSheet';
import { getAlbumArtistName } from './getAlbumArtistName';

interface AlbumTileProps {
  albumId: number;
  width: number;
  caption: 'artist' | 'year';
}

export const AlbumTile = memo(function AlbumTile({
  albumId,
  width,
  caption,
}: AlbumTileProps): ReactElement {
  const { t } = useTranslation();
  const { openAlbum } = useAppNavigation();
  const { showOverlay } = useOverlay();
  const album = useRecord('album', albumId);
  if (!album) return <Surface radius={RADIUS.card} style={{ width, height: width }} />;

  return (
    <Tile
      title={album.title}
      caption={caption === 'year' ? album.year : getAlbumArtistName(album, t)}
      artwork={<AlbumArtwork album={album} size={width} radius={RADIUS.card} />}
      width={width}
      onPress={() => openAlbum(albumId)}
      onLongPress={() => showOverlay((close) => <AlbumSheet album={album} onClose={close} />)}
    />
  );
});
