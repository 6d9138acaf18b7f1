import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';

import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** For a list with getItemLayout. */
  height?: number;
}

export function SectionHeader({ title, height }: SectionHeaderProps): ReactElement {
  return (
    <View style={[styles.header, { height }]}>
      <Text role="heading" aria-level={2} variant="button" color="primary" numberOfLines={1}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.md,
    paddingTop: 13,
    paddingBottom: 6,
  },
});
