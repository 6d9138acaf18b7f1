import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from './createThemedStyles';

interface ProgressLineProps {
  /** From 0 to 1. */
  progress: number;
}

/** A decorative line along the bottom edge of its parent. */
export function ProgressLine({ progress }: ProgressLineProps): ReactElement {
  const percentage = Math.min(1, Math.max(0, progress)) * 100;

  return <View style={[useStyles().line, { width: `${percentage}%` }]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: { position: 'absolute', bottom: 0, start: 0, height: 2, backgroundColor: colors.primary },
}));
