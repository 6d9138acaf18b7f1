import { useMemo, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { ThemeContext, useTheme } from '@/contexts/ThemeContext';

/** A View that is not mirrored in a right-to-left language: transport controls, the seek bar. */
export function LeftToRight({ style, ...viewProps }: ViewProps): ReactElement {
  const theme = useTheme();
  const leftToRightTheme = useMemo(() => ({ ...theme, isRightToLeft: false }), [theme]);

  return (
    <ThemeContext value={leftToRightTheme}>
      <View dir="ltr" {...viewProps} style={[{ direction: 'ltr' }, style]} />
    </ThemeContext>
  );
}
