import { StyleSheet } from 'react-native';

import type { Colors, Palette } from '@/constants/themes/palette';
import { useTheme } from '@/contexts/ThemeContext';

/** Returns a hook whose style sheet is built once per palette, not once per mounted component. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (palette: Palette) => Styles,
): () => Styles {
  const stylesByColors = new Map<Colors, Styles>();

  return function useThemedStyles() {
    const theme = useTheme();
    let styles = stylesByColors.get(theme.colors);
    if (!styles) {
      styles = StyleSheet.create(createStyles(theme));
      stylesByColors.set(theme.colors, styles);
    }
    return styles;
  };
}
