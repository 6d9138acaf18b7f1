import { useTranslation } from 'react-i18next';

import { useSnackbar } from '@/contexts/SnackbarContext';

import type { SheetAction } from '../ui/ActionSheet';

export interface RowMoves {
  canMoveUp: boolean;
  canMoveDown: boolean;
  /** Stops at either end of the list. Returns the resulting index. */
  moveBy: (rowOffset: number) => number;
}

const MOVES = [
  { icon: 'vertical-align-top', name: 'moveToTop', rowOffset: -Infinity },
  { icon: 'arrow-upward', name: 'moveUp', rowOffset: -1 },
  { icon: 'arrow-downward', name: 'moveDown', rowOffset: 1 },
  { icon: 'vertical-align-bottom', name: 'moveToBottom', rowOffset: Infinity },
] as const;

/** The alternatives to a drag, without those that would not move the row. */
export function useMoveActions({ canMoveUp, canMoveDown, moveBy }: RowMoves): SheetAction[] {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();

  return MOVES.filter(({ rowOffset }) => (rowOffset < 0 ? canMoveUp : canMoveDown)).map(
    ({ icon, name, rowOffset }) => ({
      icon,
      label: t(`reorder.${name}`),
      onPress: () => {
        const index = moveBy(rowOffset);
        showSnackbar(t('reorder.moved', { position: index + 1 }));
      },
    }),
  );
}
