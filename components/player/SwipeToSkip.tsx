import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ENTER_TIMING } from '@/components/ui/motion';
import { useRuntime } from '@/contexts/RuntimeContext';

interface SwipeToSkipProps {
  isEnabled: boolean;
  children: ReactNode;
}

const ACTIVATION_DISTANCE = 12;
const SKIP_DISTANCE = 56;
const FADE_DISTANCE = 240;

/** A swipe to the left skips to the next track in every language, as the transport controls do. */
export function SwipeToSkip({ isEnabled, children }: SwipeToSkipProps): ReactElement {
  const { playback } = useRuntime();
  const offsetX = useSharedValue(0);

  const skipTrack = (isForward: boolean): void =>
    isForward ? playback.skipToNext() : playback.skipToPrevious({ canRestart: false });
  const gesture = Gesture.Pan()
    .enabled(isEnabled)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offsetX.set(translationX))
    .onEnd(({ translationX }, isReleased) => {
      if (isReleased && Math.abs(translationX) > SKIP_DISTANCE) {
        scheduleOnRN(skipTrack, translationX < 0);
        // The new track enters from the opposite edge.
        offsetX.set(-translationX);
      }
      offsetX.set(withTiming(0, ENTER_TIMING));
    });
  const slideStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(offsetX.get()) / FADE_DISTANCE),
    transform: [{ translateX: offsetX.get() }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.viewport}>
        <Animated.View style={slideStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
