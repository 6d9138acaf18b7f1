import { useFocusEffect } from '@react-navigation/native';
import { selectionAsync } from 'expo-haptics';
import { useCallback, useMemo, useState } from 'react';

import { useBackButton } from './useBackButton';
import { useStableCallback } from './useStableCallback';

export interface Selection<Key> {
  isSelecting: boolean;
  /** In list order. A key that has left the list is no longer selected. */
  selectedKeys: readonly Key[];
  isIndexSelected: (index: number) => boolean;
  /** Keeps its identity. */
  toggleIndex: (index: number) => void;
  selectAll: () => void;
  clearSelection: () => void;
}

const NO_KEYS: ReadonlySet<never> = new Set();

/** The selection mode of a list. It ends on Android's back button and when the screen is left. */
export function useSelection<Key>(keys: readonly Key[]): Selection<Key> {
  const [markedKeys, setMarkedKeys] = useState<ReadonlySet<Key | undefined>>(NO_KEYS);
  const selectedKeys = useMemo(
    () => (markedKeys.size === 0 ? [] : keys.filter((key) => markedKeys.has(key))),
    [keys, markedKeys],
  );
  const isSelecting = selectedKeys.length > 0;

  const clearSelection = useCallback(() => setMarkedKeys(NO_KEYS), []);
  const toggleIndex = useStableCallback((index: number) => {
    const nextKeys = new Set<Key | undefined>(selectedKeys);
    if (!nextKeys.delete(keys[index])) nextKeys.add(keys[index]);
    setMarkedKeys(nextKeys);
    void selectionAsync();
  });

  useBackButton(isSelecting, clearSelection);
  useFocusEffect(useCallback(() => clearSelection, [clearSelection]));

  return {
    isSelecting,
    selectedKeys,
    isIndexSelected: (index) => markedKeys.has(keys[index]),
    toggleIndex,
    selectAll: () => setMarkedKeys(new Set(keys)),
    clearSelection,
  };
}
