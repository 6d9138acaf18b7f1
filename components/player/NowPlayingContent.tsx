import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SnackbarAnchor } from '@/components/navigation/SnackbarAnchor';
import { Banner } from '@/components/ui/Banner';
import { RADIUS, SPACING } from '@/constants/tokens';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { NowPlaying } from '@/hooks/useNowPlaying';

import { getNowPlayingText } from './getNowPlayingText';
import { NowPlayingArtwork } from './NowPlayingArtwork';
import { NowPlayingShortcuts } from './NowPlayingShortcuts';
import { StationControls } from './StationControls';
import { TrackControls } from './TrackControls';

const MIN_ARTWORK_SIZE = 64;

/** The artwork takes the height that the controls leave, so a small screen needs no scrolling. */
export function NowPlayingContent({ nowPlaying }: { nowPlaying: NowPlaying }): ReactElement {
  const { t } = useTranslation();
  const { playback } = useRuntime();
  const insets = useSafeAreaInsets();
  const [artworkSize, setArtworkSize] = useState(0);
  const { fallbackMessage } = getNowPlayingText(t, nowPlaying);

  return (
    <>
      {fallbackMessage && (
        <Banner
          icon="cloud-off"
          message={fallbackMessage}
          action={{ label: t('radio.stop'), onPress: playback.stopRadio }}
        />
      )}
      <View
        style={styles.artwork}
        onLayout={({ nativeEvent: { layout } }) =>
          setArtworkSize(Math.floor(Math.min(layout.width, layout.height)))
        }
      >
        {artworkSize >= MIN_ARTWORK_SIZE && (
          <NowPlayingArtwork nowPlaying={nowPlaying} size={artworkSize} radius={RADIUS.group} />
        )}
      </View>
      <SnackbarAnchor style={[styles.controls, { paddingBottom: insets.bottom }]}>
        {nowPlaying.type === 'track' ? (
          <TrackControls track={nowPlaying.track} />
        ) : (
          <StationControls radio={nowPlaying.radio} />
        )}
        <NowPlayingShortcuts nowPlaying={nowPlaying} />
      </SnackbarAnchor>
    </>
  );
}

const styles = StyleSheet.create({
  artwork: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.sm,
  },
  controls: { marginHorizontal: SPACING.lg },
});
