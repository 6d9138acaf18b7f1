import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

import { Text } from '@/components/ui/Text';
import { MAX_BAR_FONT_SCALE, type TextVariant } from '@/constants/tokens';

interface HeaderTitleProps {
  title: string;
  variant?: TextVariant;
  style?: StyleProp<TextStyle>;
}

export function HeaderTitle({
  title,
  variant = 'detailTitle',
  style,
}: HeaderTitleProps): ReactElement {
  return (
    <Text
      role="heading"
      variant={variant}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={[styles.title, style]}
    >
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
