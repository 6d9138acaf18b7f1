import { selectionAsync } from 'expo-haptics';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DURATIONS_MS } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';
import { useStableCallback } from '@/hooks/useStableCallback';

import { SwipeActionPanel } from './SwipeActionPanel';
import type { SheetAction } from '../ui/ActionSheet';

interface SwipeableRowProps {
  /** Revealed at the end edge. A destructive action slides the row out before it runs. */
  endAction: SheetAction;
  /** Revealed at the start edge. Omitted: that direction is left to the back gesture. */
  startAction?: SheetAction;
  isEnabled?: boolean;
  children: ReactNode;
}

const ACTIVATION_DISTANCE = 12;
const TRIGGER_DISTANCE = 112;
/** A flick counts as the distance that it would cover in this time. */
const PROJECTION_SECONDS = 0.06;
const TIMING = { duration: DURATIONS_MS.short };

/**
 * Not gesture-handler's Swipeable, which draws its actions behind the row (rows are transparent)
 * and reads the layout direction once, at import.
 */
export function SwipeableRow({
  endAction,
  startAction,
  isEnabled = true,
  children,
}: SwipeableRowProps): ReactElement {
  const { width } = useWindowDimensions();
  const endSign = useTheme().isRightToLeft ? -1 : 1;
  const [isSwiping, setIsSwiping] = useState(false);
  /** Positive toward the end edge. */
  const offset = useSharedValue(0);
  const maxOffset = startAction ? width : 0;

  const closeRow = (delayMs: number): void => {
    const animation = withTiming(0, TIMING, (isFinished) => {
      if (isFinished) scheduleOnRN(setIsSwiping, false);
    });
    offset.set(withDelay(delayMs, animation));
  };

  const releaseRow = useStableCallback((projectedOffset: number): void => {
    const action = offset.get() < 0 ? endAction : startAction;
    const direction = Math.sign(offset.get());
    if (!action || projectedOffset * direction < TRIGGER_DISTANCE) return closeRow(0);

    const runAction = (): void => {
      action.onPress();
      // A row that is still mounted after the delay was not removed.
      closeRow(action.isDestructive ? DURATIONS_MS.enter : 0);
    };
    void selectionAsync();
    if (!action.isDestructive) return runAction();
    offset.set(
      withTiming(direction * width, TIMING, (isFinished) => {
        if (isFinished) scheduleOnRN(runAction);
      }),
    );
  });

  // Memoized because a move re-renders every row that it shifts.
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .enabled(isEnabled)
        .activeOffsetX(
          maxOffset > 0
            ? [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE]
            : -endSign * ACTIVATION_DISTANCE,
        )
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onStart(() => scheduleOnRN(setIsSwiping, true))
        .onUpdate(({ translationX }) =>
          offset.set(clamp(translationX * endSign, -width, maxOffset)),
        )
        .onEnd(({ translationX, velocityX }, isReleased) => {
          const projectedOffset = (translationX + velocityX * PROJECTION_SECONDS) * endSign;
          scheduleOnRN(releaseRow, isReleased ? projectedOffset : 0);
        }),
    [isEnabled, maxOffset, endSign, width, offset, releaseRow],
  );

  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() * endSign }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={isSwiping && styles.clipped}>
        <Animated.View style={slideStyle}>
          {children}
          {isSwiping && startAction && <SwipeActionPanel action={startAction} edge="start" />}
          {isSwiping && <SwipeActionPanel action={endAction} edge="end" />}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
});
