import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { RADIUS, SPACING } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';

interface LoadingRowProps {
  /** Defaults to the theme's rowHeight. */
  height?: number;
}

export function LoadingRow({ height }: LoadingRowProps): ReactElement {
  const { rowHeight } = useTheme();

  return <View style={[useStyles().block, { height: (height ?? rowHeight) - 2 * SPACING.sm }]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  block: {
    marginVertical: SPACING.sm,
    marginHorizontal: SPACING.md,
    borderRadius: RADIUS.artwork,
    backgroundColor: colors.surface,
    opacity: 0.5,
  },
}));
