import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Surface } from '@/components/ui/Surface';
import { SIZES, SPACING } from '@/constants/tokens';

export function TabBar({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <Surface isFloating style={{ paddingBottom: Math.max(insets.bottom, SPACING.md) }}>
      <View role="tablist" style={styles.tabs}>
        {children}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  tabs: {
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    alignSelf: 'center',
    flexDirection: 'row',
  },
});
