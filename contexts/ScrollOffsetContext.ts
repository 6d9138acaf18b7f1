import { createContext, useContext } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

/** Provided by a screen whose header follows the scroll offset of its one list. */
export const ScrollOffsetContext = createContext<SharedValue<number> | null>(null);

/** Returns the value to which a list writes its vertical scroll offset. */
export function useScrollOffset(): SharedValue<number> {
  const localOffset = useSharedValue(0);
  return useContext(ScrollOffsetContext) ?? localOffset;
}
