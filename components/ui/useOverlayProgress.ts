import { useContext, useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { OverlayPhaseContext } from '@/contexts/OverlayPhaseContext';

import { ENTER_TIMING, EXIT_TIMING } from './motion';

/** Runs from 0 to 1 as the enclosing overlay opens, and back to 0 as it closes. */
export function useOverlayProgress(): SharedValue<number> {
  const isClosing = useContext(OverlayPhaseContext) === 'closing';
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(isClosing ? withTiming(0, EXIT_TIMING) : withTiming(1, ENTER_TIMING));
  }, [isClosing, progress]);
  return progress;
}
