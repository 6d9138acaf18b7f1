import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING, TYPOGRAPHY } from '@/constants/tokens';
import { useAppNavigation } from '@/contexts/AppNavigationContext';
import { useOverlay } from '@/contexts/OverlayContext';
import { useRecord } from '@/hooks/useRecord';

import { joinDetails } from '../library/joinDetails';
import { PressableSurface } from '../ui/PressableSurface';
import { Surface } from '../ui/Surface';
import { Text } from '../ui/Text';
import { AlbumArtwork } from './AlbumArtwork';
import { AlbumSheet } from './AlbumSheet';
import { getAlbumArtistName } from './getAlbumArtistName';

interface AlbumTileProps {
  albumId: number;
  width: number;
  caption: 'artist' | 'year';
}

export function getAlbumTileHeight(width: number, fontScale: number): number {
  const textHeight = TYPOGRAPHY.rowTitle.lineHeight + TYPOGRAPHY.secondary.lineHeight;
  return Math.ceil(width + SPACING.sm + textHeight * fontScale);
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

  const captionText = caption === 'year' ? album.year : getAlbumArtistName(album, t);

  return (
    <PressableSurface
      aria-label={joinDetails([album.title, captionText], ', ')}
      radius={RADIUS.card}
      onPress={() => openAlbum(albumId)}
      onLongPress={() => showOverlay((close) => <AlbumSheet album={album} onClose={close} />)}
      style={{ width }}
    >
      <AlbumArtwork album={album} size={width} radius={RADIUS.card} />
      <Text variant="rowTitle" numberOfLines={1} style={styles.title}>
        {album.title}
      </Text>
      <Text variant="secondary" numberOfLines={1}>
        {captionText}
      </Text>
    </PressableSurface>
  );
});

const styles = StyleSheet.create({
  title: { marginTop: SPACING.sm },
});
