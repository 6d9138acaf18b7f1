import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

import { Icon } from './Icon';
import { LeftToRight } from './LeftToRight';

/** The app's mark: a folder that holds a play triangle. */
export function Logo({ width }: { width: number }): ReactElement {
  const backgroundColor = useTheme().colors.brand;
  const borderRadius = width * 0.13;
  const tabStyle = { width: width * 0.46, height: width * 0.4, marginBottom: width * -0.28 };

  return (
    <LeftToRight aria-hidden style={{ width }}>
      <View style={{ ...tabStyle, borderRadius: width * 0.1, backgroundColor }} />
      <View style={{ alignItems: 'center', padding: width * 0.08, borderRadius, backgroundColor }}>
        <Icon name="play-arrow" size={width * 0.54} color="onBrand" />
      </View>
    </LeftToRight>
  );
}
