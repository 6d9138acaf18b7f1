import { useTranslation } from 'react-i18next';

import { useSnackbar } from '@/contexts/SnackbarContext';

import type { SheetAction } from '../ui/ActionSheet';

export interface RowPosition {
  index: number;
  rowCount: number;
  onMove: (fromIndex: number, toIndex: number) => void;
}

/** The alternatives to a drag, without those that would not move the row. */
export function useMoveActions({ index, rowCount, onMove }: RowPosition): SheetAction[] {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  const moves = [
    { icon: 'vertical-align-top', name: 'moveToTop', toIndex: 0 },
    { icon: 'arrow-upward', name: 'moveUp', toIndex: Math.max(index - 1, 0) },
    { icon: 'arrow-downward', name: 'moveDown', toIndex: Math.min(index + 1, rowCount - 1) },
    { icon: 'vertical-align-bottom', name: 'moveToBottom', toIndex: rowCount - 1 },
  ] as const;

  return moves
    .filter(({ toIndex }) => toIndex !== index)
    .map(({ icon, name, toIndex }) => ({
      icon,
      label: t(`reorder.${name}`),
      onPress: () => {
        onMove(index, toIndex);
        showSnackbar(t('reorder.moved', { position: toIndex + 1 }));
      },
    }));
}
