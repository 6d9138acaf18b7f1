import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/constants/tokens';

import { Surface } from './Surface';

export function RowGroup({ children }: PropsWithChildren): ReactElement {
  return (
    <Surface radius={RADIUS.group} style={styles.group}>
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  group: { marginHorizontal: SPACING.md, paddingVertical: SPACING.xs, overflow: 'hidden' },
});
