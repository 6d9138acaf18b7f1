import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useTheme } from '@/contexts/ThemeContext';

/** At a font scale of 1. */
const MIN_REGULAR_WIDTH = 350;

/** Whether a small screen or large text leaves too little room for a bar's regular layout. */
export function useIsNarrow(): boolean {
  return useSafeAreaFrame().width / useTheme().fontScale < MIN_REGULAR_WIDTH;
}
