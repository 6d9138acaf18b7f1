import { Easing, type WithTimingConfig } from 'react-native-reanimated';

import { DURATIONS_MS } from '@/constants/tokens';

// withTiming jumps to its end value while the system asks for reduced motion.
export const ENTER_TIMING: WithTimingConfig = {
  duration: DURATIONS_MS.enter,
  easing: Easing.bezier(0.05, 0.7, 0.1, 1),
};

export const EXIT_TIMING: WithTimingConfig = {
  duration: DURATIONS_MS.exit,
  easing: Easing.bezier(0.3, 0, 1, 1),
};
