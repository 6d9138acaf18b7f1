import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorRole } from '@/constants/themes/palette';
import { SIZES, SPACING } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';

import { PressableSurface, type PressableSurfaceProps } from './PressableSurface';
import { Text } from './Text';

export interface ListRowProps extends Omit<PressableSurfaceProps, 'children'> {
  title: string;
  subtitle?: string;
  titleColor?: ColorRole;
  leading?: ReactNode;
  /** Static content after the text: a duration, a chevron. */
  detail?: ReactNode;
  /** Controls. They are siblings of the pressable area, so that a screen reader reaches them. */
  trailing?: ReactNode;
  /** Defaults to the theme's rowHeight. */
  height?: number;
  /** Wraps the text and grows beyond `height`. Not for a list with getItemLayout. */
  isMultiline?: boolean;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  detail,
  trailing,
  height,
  isMultiline = false,
  style,
  ...surfaceProps
}: ListRowProps): ReactElement {
  const { rowHeight } = useTheme();
  const heightStyle = { [isMultiline ? 'minHeight' : 'height']: height ?? rowHeight };
  const mainStyle = [styles.main, !trailing && styles.withoutTrailing];
  const lineCount = isMultiline ? undefined : 1;

  const content = (
    <>
      {leading}
      <View style={[styles.text, isMultiline && styles.multilineText]}>
        <Text variant="rowTitle" color={titleColor} numberOfLines={lineCount}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" numberOfLines={lineCount}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {detail}
    </>
  );

  return (
    <View style={[styles.row, heightStyle, style]}>
      {surfaceProps.onPress ? (
        <PressableSurface {...surfaceProps} style={mainStyle}>
          {content}
        </PressableSurface>
      ) : (
        <View accessible style={mainStyle}>
          {content}
        </View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: SPACING.xs },
  main: {
    // Static, so that the tone and the pressed layer fill the whole row, trailing controls included.
    position: 'static',
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SIZES.rowGap,
    paddingStart: SPACING.md,
  },
  withoutTrailing: { paddingEnd: SPACING.md - SPACING.xs },
  text: { flex: 1 },
  multilineText: { paddingVertical: SPACING.sm },
});
