import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's height, 0 until it is measured, and the view's onLayout handler. */
export function useMeasuredHeight(): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(0);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that the navigator has hidden measures 0.
    if (layout.height > 0) setHeight(layout.height);
  }

  return [height, handleLayout];
}
