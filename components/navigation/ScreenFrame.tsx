import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Backdrop } from '@/components/ui/Backdrop';

interface ScreenFrameProps extends Pick<ViewProps, 'children'> {
  /** Set when BottomBars, which takes the bottom inset, is below the screen. */
  isAboveBars?: boolean;
}

/** The backdrop of a screen, with the content inside the safe area. */
export function ScreenFrame({ isAboveBars = false, children }: ScreenFrameProps): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();

  return (
    <Backdrop>
      <View
        style={{
          flex: 1,
          marginTop: top,
          marginBottom: isAboveBars ? 0 : bottom,
          marginHorizontal: Math.max(left, right),
        }}
      >
        {children}
      </View>
    </Backdrop>
  );
}
