import { createContext } from 'react';
import type { View } from 'react-native';

import { useRequiredContext } from '@/contexts/useRequiredContext';

export interface RowPosition {
  index: number;
  rowCount: number;
  onMove: (fromIndex: number, toIndex: number) => void;
  /** Like onMove, but the scroll offset and the focus follow the row. */
  onHandleMove: (fromIndex: number, toIndex: number) => void;
  onHandleRender: (index: number, handle: View | null) => void;
}

export const RowPositionContext = createContext<RowPosition | null>(null);

export function useRowPosition(): RowPosition {
  return useRequiredContext(RowPositionContext, 'RowPositionContext');
}
