import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';
import { useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import type { ReorderableListProps } from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import { resolveDrop, type EntryId, type EntryList } from '@/core/playlists/entryList';
import type { EntryEditor } from '@/hooks/entryEditor';
import { useStableCallback } from '@/hooks/useStableCallback';

type DragProps = Pick<
  ReorderableListProps<EntryId>,
  'panGesture' | 'onDragStart' | 'onIndexChange' | 'onDragEnd' | 'onReorder'
>;

interface DragSession {
  displayedEntries: EntryList;
  /** Keeps its identity. */
  moveIndex: (fromIndex: number, toIndex: number) => void;
  dragProps: DragProps;
}

/** Vertical only, which leaves horizontal movement to the swipe and the back gesture. */
const ACTIVATION_DISTANCE = 10;

/** The list tracks a drag by index, so it displays a snapshot that a scan cannot change meanwhile. */
export function useDragSession({ entries, moveEntry }: EntryEditor): DragSession {
  const [snapshot, setSnapshot] = useState<EntryList | null>(null);
  const displayedEntries = snapshot ?? entries;

  const startDrag = useStableCallback(() => {
    setSnapshot(entries);
    void impactAsync(ImpactFeedbackStyle.Medium);
  });
  const moveIndex = useStableCallback((fromIndex: number, toIndex: number) => {
    const move = resolveDrop(displayedEntries.entryIds, entries.entryIds, fromIndex, toIndex);
    if (move) moveEntry(move);
    setSnapshot(null);
  });

  const dragProps = useMemo<DragProps>(
    () => ({
      panGesture: Gesture.Pan().activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE]),
      onDragStart: () => {
        'worklet';
        scheduleOnRN(startDrag);
      },
      onIndexChange: () => {
        'worklet';
        scheduleOnRN(selectionAsync);
      },
      onDragEnd: ({ from, to }) => {
        'worklet';
        if (from === to) scheduleOnRN(setSnapshot, null);
      },
      onReorder: ({ from, to }) => moveIndex(from, to),
    }),
    [startDrag, moveIndex],
  );

  return { displayedEntries, moveIndex, dragProps };
}
