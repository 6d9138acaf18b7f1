import { useTranslation } from 'react-i18next';

import { useSnackbar } from '@/contexts/SnackbarContext';
import type { UndoPlaylistEdit } from '@/core/playlists/playlistEdit';

import { useSaveAction } from './useSaveAction';

type SaveUndoableEdit = (
  operation: string,
  edit: () => Promise<UndoPlaylistEdit>,
  message: string,
) => Promise<boolean>;

/** Like useSaveAction, and confirms a saved edit with `message` and an Undo button. */
export function useUndoableEdit(): SaveUndoableEdit {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  const save = useSaveAction();

  return (operation, edit, message) =>
    save(operation, async () => {
      const undoEdit = await edit();
      showSnackbar(message, {
        label: t('common.undo'),
        onPress: () => void save(`${operation}.undo`, undoEdit),
      });
    });
}
