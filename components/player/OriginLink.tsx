import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PressableSurface } from '@/components/ui/PressableSurface';
import { Text } from '@/components/ui/Text';
import { MAX_BAR_FONT_SCALE, RADIUS, SIZES } from '@/constants/tokens';
import { useAppNavigation } from '@/contexts/AppNavigationContext';
import type { BrowsableTrackSource } from '@/core/library/trackSource';
import type { NowPlaying } from '@/hooks/useNowPlaying';
import { usePlaybackState } from '@/hooks/useStores';
import { useTrackSourceName } from '@/hooks/useTrackSourceName';

const TEXT_PROPS = {
  isCentered: true,
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
};

interface Origin {
  type: Exclude<BrowsableTrackSource['type'], 'collection'> | 'radio';
  name: string;
  onPress: () => void;
}

function useOrigin(nowPlaying: NowPlaying): Origin | null {
  const { openScreen, openTrackSource } = useAppNavigation();
  const trackSource = usePlaybackState((state) => state.origin);
  const name = useTrackSourceName(trackSource);

  if (nowPlaying.type === 'station') {
    const { host } = new URL(nowPlaying.radio.station.url);
    return { type: 'radio', name: host, onPress: () => openScreen('Radio') };
  }
  if (!trackSource || !name) return null;

  const type = trackSource.type === 'collection' ? 'playlist' : trackSource.type;
  return { type, name, onPress: () => openTrackSource(trackSource) };
}

/** "Playing from": leads back to the screen on which playback was started. */
export function OriginLink({ nowPlaying }: { nowPlaying: NowPlaying }): ReactElement | null {
  const { t } = useTranslation();
  const origin = useOrigin(nowPlaying);
  if (!origin) return null;

  return (
    <PressableSurface role="link" radius={RADIUS.tile} onPress={origin.onPress} style={styles.link}>
      <Text variant="caption" {...TEXT_PROPS}>
        {t(`player.playingFrom.${origin.type}`)}
      </Text>
      <Text variant="rowTitle" {...TEXT_PROPS}>
        {origin.name}
      </Text>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
});
