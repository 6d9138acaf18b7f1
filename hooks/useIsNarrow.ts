import { useWindowDimensions } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

/** At a font scale of 1. */
const MIN_REGULAR_WIDTH = 350;

/** Whether a small screen or large text leaves too little space for a bar's regular layout. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width / useTheme().fontScale < MIN_REGULAR_WIDTH;
}
