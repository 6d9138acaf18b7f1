import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ENTER_TIMING } from './motion';

interface SwipeDown {
  /** How far the finger has pulled the panel down. */
  offsetY: SharedValue<number>;
  /** Each GestureDetector needs a gesture of its own. */
  createGesture: () => PanGesture;
}

const ACTIVATION_DISTANCE = 12;
const DISMISS_DISTANCE = 110;
/** A flick counts with the distance that it would cover in this time. */
const PROJECTION_SECONDS = 0.12;

export function useSwipeDown(onDismiss: () => void): SwipeDown {
  const offsetY = useSharedValue(0);

  const createGesture = (): PanGesture =>
    Gesture.Pan()
      .activeOffsetY(ACTIVATION_DISTANCE)
      .failOffsetX([-2 * ACTIVATION_DISTANCE, 2 * ACTIVATION_DISTANCE])
      .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
      .onEnd(({ translationY, velocityY }, isCompleted) => {
        if (isCompleted && translationY + velocityY * PROJECTION_SECONDS > DISMISS_DISTANCE) {
          scheduleOnRN(onDismiss);
        } else {
          offsetY.set(withTiming(0, ENTER_TIMING));
        }
      });

  return { offsetY, createGesture };
}
