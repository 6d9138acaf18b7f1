import { useTranslation } from 'react-i18next';

import { useSnackbar } from '@/contexts/SnackbarContext';

/** Returns a function that shows `message` with an Undo button. */
export function useUndoSnackbar(): (message: string, undoEdit: () => void) => void {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();

  return (message, undoEdit) =>
    showSnackbar(message, { label: t('common.undo'), onPress: undoEdit });
}
