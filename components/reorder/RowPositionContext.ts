import { createContext } from 'react';

import { useRequiredContext } from '@/contexts/useRequiredContext';

export interface RowPosition {
  index: number;
  rowCount: number;
  onMove: (fromIndex: number, toIndex: number) => void;
}

export const RowPositionContext = createContext<RowPosition | null>(null);

export function useRowPosition(): RowPosition {
  return useRequiredContext(RowPositionContext, 'RowPositionContext');
}
