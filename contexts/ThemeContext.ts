import { createContext } from 'react';

import type { Palette } from '@/constants/themes/palette';

import { useRequiredContext } from './useRequiredContext';

export interface Theme extends Palette {
  isRightToLeft: boolean;
  /** The system's font scale, from 1 to MAX_FONT_SCALE. */
  fontScale: number;
  /** The height of a two-line ListRow at fontScale. */
  rowHeight: number;
}

export const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, 'ThemeContext');
}
