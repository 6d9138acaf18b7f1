import { useRef, type RefObject } from 'react';
import type { FlatList, View } from 'react-native';

import { useStableCallback } from '@/hooks/useStableCallback';

import type { RowPosition } from './RowPositionContext';

/** Keeps a row that a keyboard or a screen reader moves by its handle in view, and focused. */
export function useHandleMove(
  listRef: RefObject<Pick<FlatList, 'scrollToIndex'> | null>,
  moveIndex: RowPosition['onMove'],
): Pick<RowPosition, 'onHandleMove' | 'onHandleRender'> {
  const pendingFocusIndex = useRef<number>(null);

  return {
    onHandleMove: useStableCallback((fromIndex: number, toIndex: number) => {
      if (fromIndex === toIndex) return;
      pendingFocusIndex.current = toIndex;
      moveIndex(fromIndex, toIndex);
      listRef.current?.scrollToIndex({ index: toIndex, viewPosition: 0.5, animated: false });
    }),
    // A move beyond the render window remounts the row.
    onHandleRender: useStableCallback((index: number, handle: View | null) => {
      if (handle === null || index !== pendingFocusIndex.current) return;
      pendingFocusIndex.current = null;
      handle.focus();
    }),
  };
}
