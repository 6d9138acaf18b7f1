import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MiniPlayer } from '@/components/player/MiniPlayer';

import { SnackbarAnchor } from './SnackbarAnchor';

interface BottomBarsProps {
  /** Extends into the bottom inset. */
  tabBar?: ReactElement;
}

export function BottomBars({ tabBar }: BottomBarsProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <SnackbarAnchor style={!tabBar && { paddingBottom: insets.bottom }}>
      <MiniPlayer />
      {tabBar}
    </SnackbarAnchor>
  );
}
