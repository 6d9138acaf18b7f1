import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FastScrollThumb, type FastScrollThumbProps } from './FastScrollThumb';
import { useMeasuredHeight } from './useMeasuredHeight';

/** A list shorter than this many viewports is crossed in one fling. */
const MIN_VIEWPORT_COUNT = 3;

/** Covers its parent. It precedes the list there, so that the focus reaches it before the rows. */
export function FastScroller(
  thumbProps: Omit<FastScrollThumbProps, 'viewportHeight'>,
): ReactElement {
  const [viewportHeight, measureViewport] = useMeasuredHeight();
  const isListLong =
    viewportHeight > 0 && thumbProps.contentHeight >= viewportHeight * MIN_VIEWPORT_COUNT;

  return (
    <View onLayout={measureViewport} style={styles.overlay}>
      {isListLong && <FastScrollThumb {...thumbProps} viewportHeight={viewportHeight} />}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, zIndex: 1, pointerEvents: 'box-none' },
});
