import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NowPlayingContent } from '@/components/player/NowPlayingContent';
import { NowPlayingHeader } from '@/components/player/NowPlayingHeader';
import { Backdrop } from '@/components/ui/Backdrop';
import { EmptyState } from '@/components/ui/EmptyState';
import { useSwipeDown } from '@/components/ui/useSwipeDown';
import { CONTENT_COLUMN_STYLE } from '@/constants/tokens';
import { useAppNavigation } from '@/contexts/AppNavigationContext';
import { useNowPlaying } from '@/hooks/useNowPlaying';

export function NowPlayingScreen(): ReactElement {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  const insets = useSafeAreaInsets();
  const nowPlaying = useNowPlaying();
  const { offsetY, createGesture } = useSwipeDown(goBack);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  return (
    <GestureDetector gesture={createGesture()}>
      <Animated.View style={[styles.panel, slideStyle]}>
        <Backdrop role="region" aria-label={t('player.nowPlaying')}>
          <View style={[styles.column, { paddingTop: insets.top }]}>
            <NowPlayingHeader nowPlaying={nowPlaying} />
            {nowPlaying ? (
              <NowPlayingContent nowPlaying={nowPlaying} />
            ) : (
              <EmptyState
                icon="music-note"
                title={t('player.emptyTitle')}
                message={t('player.emptyMessage')}
                action={{ label: t('player.browseMusic'), onPress: goBack }}
              />
            )}
          </View>
        </Backdrop>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  column: { flex: 1, ...CONTENT_COLUMN_STYLE },
});
