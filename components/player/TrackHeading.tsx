import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOpenTrackArtist } from '@/components/tracks/useOpenTrackArtist';
import { IconButton } from '@/components/ui/IconButton';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/tokens';
import type { Track } from '@/database/track';
import { useTrackActions } from '@/hooks/useTrackActions';

export function TrackHeading({ track }: { track: Track }): ReactElement {
  const { t } = useTranslation();
  const { toggleFavorite } = useTrackActions();
  const openTrackArtist = useOpenTrackArtist();

  return (
    <View style={styles.row}>
      <PressableSurface
        role="link"
        radius={RADIUS.tile}
        onPress={() => openTrackArtist(track)}
        style={styles.text}
      >
        <Text variant="headline" numberOfLines={2}>
          {track.title}
        </Text>
        <Text color="onSurfaceVariant" numberOfLines={1}>
          {track.artist ?? t('common.unknownArtist')}
        </Text>
      </PressableSurface>
      <IconButton
        role="switch"
        aria-checked={track.isFavorite}
        icon={track.isFavorite ? 'star' : 'star-border'}
        color={track.isFavorite ? 'primary' : 'onSurface'}
        label={t('player.favorite')}
        onPress={() => toggleFavorite(track)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -SPACING.sm },
  text: { flex: 1, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
});
