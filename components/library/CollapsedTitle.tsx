import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { HeaderTitle } from '@/components/navigation/HeaderTitle';
import { useScrollOffset } from '@/contexts/ScrollOffsetContext';

/** The scroll offsets between which the title of a DetailHeader leaves the viewport. */
const FADE_IN_OFFSETS = [48, 88];

/** Repeats a DetailHeader's title in the header bar, once the list has scrolled past it. */
export function CollapsedTitle({ title }: { title: string }): ReactElement {
  const scrollOffset = useScrollOffset();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), FADE_IN_OFFSETS, [0, 1], 'clamp'),
  }));

  return (
    <Animated.View aria-hidden style={[styles.container, fadeStyle]}>
      <HeaderTitle title={title} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row' },
});
