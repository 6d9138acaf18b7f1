import type { UndoPlaylistEdit } from '@/core/playlists/playlistEdit';

import { useSaveAction } from './useSaveAction';
import { useUndoSnackbar } from './useUndoSnackbar';

type SaveUndoableEdit = (
  operation: string,
  edit: () => Promise<UndoPlaylistEdit>,
  message: string,
) => Promise<boolean>;

/** Like useSaveAction, and confirms a saved edit with `message` and an Undo button. */
export function useUndoableEdit(): SaveUndoableEdit {
  const offerUndo = useUndoSnackbar();
  const save = useSaveAction();

  return (operation, edit, message) =>
    save(operation, async () => {
      const undoEdit = await edit();
      offerUndo(message, () => void save(`${operation}.undo`, undoEdit));
    });
}
