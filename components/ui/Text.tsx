import type { ReactElement } from 'react';
import {
  Text as NativeText,
  Platform,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import type { ColorRole } from '@/constants/themes/palette';
import { MAX_FONT_SCALE, TYPOGRAPHY, type TextVariant } from '@/constants/tokens';

import { createThemedStyles } from './createThemedStyles';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to onSurfaceVariant for `secondary` and `caption`, else to onSurface. */
  color?: ColorRole;
  isCentered?: boolean;
  /** Figures of equal width, for times and counters. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = variant === 'secondary' || variant === 'caption' ? 'onSurfaceVariant' : 'onSurface',
  isCentered = false,
  isTabular = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colorStyles = useColorStyles();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      lineBreakStrategyIOS="hangul-word"
      {...textProps}
      style={[
        variantStyles[variant],
        colorStyles[color],
        isCentered ? styles.centered : styles.startAligned,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const useColorStyles = createThemedStyles(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([role, color]) => [role, { color }])),
);

const variantStyles = StyleSheet.create(TYPOGRAPHY);

const styles = StyleSheet.create({
  // Follows the layout direction, not the script. React Native's name for `start` is `left`.
  startAligned: { textAlign: Platform.select({ web: 'start', default: 'left' }) } as TextStyle,
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
