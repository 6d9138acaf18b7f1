import { useCallback, useLayoutEffect, useRef, type RefObject } from 'react';
import type { ScrollViewProps, VirtualizedList } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { useScrollOffset } from '@/contexts/ScrollOffsetContext';

import type { ListLayout, RowLayout } from './listLayout';
import { computeAnchorShift } from './scrollAnchor';

interface ListScroll {
  listRef: RefObject<VirtualizedList<RowLayout> | null>;
  scrollOffset: SharedValue<number>;
  scrollTo: (offset: number) => void;
  scrollHandlers: ScrollViewProps;
}

/** Keeps the visible rows in place when `layout` changes, and scrolls to 0 when `resetKey` does. */
export function useListScroll(layout: ListLayout, resetKey: unknown): ListScroll {
  const listRef = useRef<VirtualizedList<RowLayout>>(null);
  const scrollOffset = useScrollOffset();
  // A copy for the JavaScript thread, where reading a shared value waits for the UI thread.
  const offsetRef = useRef(0);
  const isFlingingRef = useRef(false);
  const isHiddenRef = useRef(false);
  const previousLayoutRef = useRef(layout);

  const scrollTo = useCallback(
    (offset: number) => {
      if (offset === offsetRef.current) return;
      offsetRef.current = offset;
      scrollOffset.set(offset);
      listRef.current?.scrollToOffset({ offset, animated: false });
    },
    [scrollOffset],
  );

  useLayoutEffect(() => scrollTo(0), [resetKey, scrollTo]);

  useLayoutEffect(() => {
    const shift = computeAnchorShift(previousLayoutRef.current, layout, offsetRef.current);
    previousLayoutRef.current = layout;
    // scrollToOffset would stop a fling.
    if (!isFlingingRef.current) scrollTo(offsetRef.current + shift);
  }, [layout, scrollTo]);

  return {
    listRef,
    scrollOffset,
    scrollTo,
    scrollHandlers: {
      onScroll: ({ nativeEvent: { contentOffset } }) => {
        offsetRef.current = contentOffset.y;
        scrollOffset.set(contentOffset.y);
      },
      // A hidden list ignores scrollToOffset, so it catches up when it is shown again.
      onLayout: ({ nativeEvent }) => {
        const wasHidden = isHiddenRef.current;
        isHiddenRef.current = nativeEvent.layout.height === 0;
        if (wasHidden)
          listRef.current?.scrollToOffset({ offset: offsetRef.current, animated: false });
      },
      onMomentumScrollBegin: () => void (isFlingingRef.current = true),
      onMomentumScrollEnd: () => void (isFlingingRef.current = false),
      // A fling that a finger has stopped reports no end of its own.
      onScrollEndDrag: () => void (isFlingingRef.current = false),
    },
  };
}
