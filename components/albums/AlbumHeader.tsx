import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DETAIL_ARTWORK_SIZE, DetailHeader } from '@/components/library/DetailHeader';
import { joinDetails } from '@/components/library/joinDetails';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { Text } from '@/components/ui/Text';
import { RADIUS, SIZES, TYPOGRAPHY } from '@/constants/tokens';
import { useAppNavigation } from '@/contexts/AppNavigationContext';
import { useFormatters } from '@/contexts/FormattersContext';
import type { Album } from '@/database/library/albums';

import { AlbumArtwork } from './AlbumArtwork';
import { getAlbumArtistName } from './getAlbumArtistName';

interface AlbumHeaderProps {
  album: Album;
}

/** Extends one line of text to a whole touch target, without moving the lines around it. */
const LINK_PADDING = (SIZES.touchTarget - TYPOGRAPHY.rowTitle.lineHeight) / 2;

export function AlbumHeader({ album }: AlbumHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatTotalDuration } = useFormatters();
  const { openArtist } = useAppNavigation();
  const { artistId, year, trackCount, durationMs } = album;
  const artistName = getAlbumArtistName(album, t);

  return (
    <DetailHeader
      artwork={<AlbumArtwork album={album} size={DETAIL_ARTWORK_SIZE} radius={RADIUS.card} />}
      title={album.title}
      summary={joinDetails([
        year,
        t('common.trackCount', { count: trackCount }),
        durationMs > 0 && formatTotalDuration(durationMs),
      ])}
      trackSource={{ type: 'album', albumId: album.id }}
    >
      {artistId === null ? (
        <Text variant="rowTitle">{artistName}</Text>
      ) : (
        <PressableSurface
          verticalInset={LINK_PADDING}
          onPress={() => openArtist(artistId)}
          style={styles.link}
        >
          <Text variant="rowTitle" color="primary" numberOfLines={2}>
            {artistName}
          </Text>
        </PressableSurface>
      )}
    </DetailHeader>
  );
}

const styles = StyleSheet.create({
  link: { paddingVertical: LINK_PADDING, marginVertical: -LINK_PADDING },
});
