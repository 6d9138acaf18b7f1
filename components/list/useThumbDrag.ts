import { selectionAsync } from 'expo-haptics';
import { useMemo, useRef, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import type { DerivedValue } from 'react-native-reanimated';

import { useStableCallback } from '@/hooks/useStableCallback';

interface ThumbDragOptions {
  /** The distance over which the thumb can move. */
  travelHeight: number;
  /** The thumb's position, from 0 to 1. */
  progress: DerivedValue<number>;
  onDrag: (progress: number) => void;
}

interface ThumbDrag {
  gesture: PanGesture;
  isDragging: boolean;
}

export function useThumbDrag({ travelHeight, progress, onDrag }: ThumbDragOptions): ThumbDrag {
  const [isDragging, setIsDragging] = useState(false);
  const originRef = useRef({ absoluteY: 0, progress: 0 });

  const handleBegin = useStableCallback(({ absoluteY }: { absoluteY: number }) => {
    originRef.current = { absoluteY, progress: progress.get() };
    setIsDragging(true);
    onDrag(originRef.current.progress);
    void selectionAsync();
  });
  // translationY leaves out the movement that activated the gesture.
  const handleMove = useStableCallback(({ absoluteY }: { absoluteY: number }) => {
    const origin = originRef.current;
    onDrag(origin.progress + (absoluteY - origin.absoluteY) / travelHeight);
  });

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(0)
        .onBegin(handleBegin)
        .onStart(handleMove)
        .onUpdate(handleMove)
        .onEnd(handleMove)
        .onFinalize(() => setIsDragging(false)),
    [handleBegin, handleMove],
  );

  return { gesture, isDragging };
}
