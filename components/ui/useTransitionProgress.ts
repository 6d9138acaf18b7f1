import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { ENTER_TIMING, EXIT_TIMING } from './motion';

/** Starts at 0, runs to 1 while isShown, and back to 0 otherwise. */
export function useTransitionProgress(isShown: boolean): SharedValue<number> {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(isShown ? withTiming(1, ENTER_TIMING) : withTiming(0, EXIT_TIMING));
  }, [isShown, progress]);
  return progress;
}
