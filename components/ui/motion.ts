import { Easing, type EasingFunction, type WithTimingConfig } from 'react-native-reanimated';

import { DURATIONS_MS } from '@/constants/tokens';

/** A browser's first frame can precede the animation's start, where `easing` would extrapolate. */
function clampEasing(easing: EasingFunction): EasingFunction {
  return (timeFraction) => {
    'worklet';
    return easing(Math.max(0, timeFraction));
  };
}

// withTiming jumps to its end value while the system asks for reduced motion.
export const ENTER_TIMING: WithTimingConfig = {
  duration: DURATIONS_MS.enter,
  easing: clampEasing(Easing.bezierFn(0.05, 0.7, 0.1, 1)),
};

export const EXIT_TIMING: WithTimingConfig = {
  duration: DURATIONS_MS.exit,
  easing: clampEasing(Easing.bezierFn(0.3, 0, 1, 1)),
};
