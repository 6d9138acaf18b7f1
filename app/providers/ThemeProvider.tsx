import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme, useWindowDimensions, View } from 'react-native';

import { CLASSIC_DARK_PALETTE, CLASSIC_LIGHT_PALETTE } from '@/constants/themes/classic';
import { GLASS_PALETTE } from '@/constants/themes/glass';
import { MAX_FONT_SCALE, SIZES, TYPOGRAPHY } from '@/constants/tokens';
import { useAppearance } from '@/contexts/AppearanceContext';
import { ThemeContext, type Theme } from '@/contexts/ThemeContext';

const ROW_TEXT_HEIGHT = TYPOGRAPHY.rowTitle.lineHeight + TYPOGRAPHY.secondary.lineHeight;

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const [{ themeId }] = useAppearance();
  const { i18n } = useTranslation();
  const classicPalette = useColorScheme() === 'dark' ? CLASSIC_DARK_PALETTE : CLASSIC_LIGHT_PALETTE;
  const palette = themeId === 'glass' ? GLASS_PALETTE : classicPalette;
  const direction = i18n.dir(i18n.language);
  const fontScale = Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);

  const theme = useMemo<Theme>(
    () => ({
      ...palette,
      isRightToLeft: direction === 'rtl',
      fontScale,
      rowHeight: SIZES.row + Math.ceil(ROW_TEXT_HEIGHT * (fontScale - 1)),
    }),
    [palette, direction, fontScale],
  );

  useEffect(() => void setBackgroundColorAsync(palette.colors.background), [palette]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={palette.isDark ? 'light' : 'dark'} />
      {/* The `direction` style applies at once, whereas I18nManager.forceRTL needs a restart. */}
      <View dir={direction} lang={i18n.language} style={{ flex: 1, direction }}>
        {children}
      </View>
    </ThemeContext>
  );
}
