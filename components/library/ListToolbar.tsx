import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';

interface ListToolbarProps {
  leading: ReactNode;
  /** At the end of the bar, or on a second line when long labels leave no space. */
  children: ReactNode;
}

export function ListToolbar({ leading, children }: ListToolbarProps): ReactElement {
  return (
    <View style={styles.toolbar}>
      {leading}
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingStart: SPACING.md,
    paddingEnd: SPACING.xs,
    paddingBottom: SPACING.xs,
  },
  controls: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', justifyContent: 'flex-end' },
});
