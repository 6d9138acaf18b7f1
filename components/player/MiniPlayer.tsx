import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { LeftToRight } from '@/components/ui/LeftToRight';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { ProgressLine } from '@/components/ui/ProgressLine';
import { Surface } from '@/components/ui/Surface';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/tokens';
import { useAppNavigation } from '@/contexts/AppNavigationContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useNowPlaying } from '@/hooks/useNowPlaying';
import { usePlaybackState } from '@/hooks/useStores';

import { getNowPlayingText } from './getNowPlayingText';
import { NowPlayingArtwork } from './NowPlayingArtwork';
import { PlayPauseButton } from './PlayPauseButton';
import { SwipeToSkip } from './SwipeToSkip';

const ARTWORK_SIZE = 44;

export function MiniPlayer(): ReactElement | null {
  const { t } = useTranslation();
  const { playback } = useRuntime();
  const { openScreen } = useAppNavigation();
  const nowPlaying = useNowPlaying();
  if (!nowPlaying) return null;

  const isTrack = nowPlaying.type === 'track';
  const text = getNowPlayingText(t, nowPlaying);
  const subtitle = text.fallbackMessage ?? text.subtitle;

  return (
    <Surface
      role="group"
      aria-label={t('player.miniPlayer')}
      tone="surfaceHigh"
      radius={RADIUS.card}
      isFloating
      style={styles.bar}
    >
      <SwipeToSkip isEnabled={isTrack}>
        <PressableSurface
          aria-label={t('player.openNowPlaying', { title: text.title, subtitle })}
          radius={RADIUS.card}
          onPress={() => openScreen('NowPlaying')}
          style={styles.summary}
        >
          <NowPlayingArtwork nowPlaying={nowPlaying} size={ARTWORK_SIZE} radius={RADIUS.artwork} />
          <View style={styles.text}>
            <Text variant="rowTitle" numberOfLines={1}>
              {text.title}
            </Text>
            <Text variant="secondary" numberOfLines={text.fallbackMessage ? 2 : 1}>
              {subtitle}
            </Text>
          </View>
        </PressableSurface>
      </SwipeToSkip>
      <LeftToRight style={styles.controls}>
        <PlayPauseButton />
        {isTrack ? (
          <IconButton icon="skip-next" label={t('player.next')} onPress={playback.skipToNext} />
        ) : (
          <IconButton icon="stop" label={t('radio.stop')} onPress={playback.stopRadio} />
        )}
      </LeftToRight>
      {isTrack && <TrackProgressLine />}
    </Surface>
  );
}

/** A component of its own, so that a position update renders nothing else. */
function TrackProgressLine(): ReactElement {
  const progress = usePlaybackState(({ positionMs, durationMs }) =>
    durationMs ? positionMs / durationMs : 0,
  );

  return (
    <LeftToRight style={styles.progress}>
      <ProgressLine progress={progress} />
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    marginHorizontal: SPACING.sm,
    marginBottom: SPACING.sm,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: SPACING.sm },
  text: { flex: 1 },
  controls: { flexDirection: 'row' },
  progress: { position: 'absolute', bottom: 0, width: '100%' },
});
