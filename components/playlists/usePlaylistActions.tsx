import { useTranslation } from 'react-i18next';

import { useOverlay } from '@/contexts/OverlayContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { exportPlaylist } from '@/core/playlists/exportPlaylist';
import { deletePlaylist, renamePlaylist } from '@/core/playlists/playlists';
import type { Playlist } from '@/database/schema/playlists';
import { usePlaylistDependencies } from '@/hooks/usePlaylistDependencies';
import { usePlaylists } from '@/hooks/usePlaylists';
import { useSaveAction } from '@/hooks/useSaveAction';
import { useUndoableEdit } from '@/hooks/useUndoableEdit';

import type { SheetAction } from '../ui/ActionSheet';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { NameDialog } from '../ui/NameDialog';

export function usePlaylistActions(
  playlist: Playlist,
  onDelete?: () => void,
): Record<'renameAction' | 'exportAction' | 'deleteAction', SheetAction> {
  const { t } = useTranslation();
  const { errorReporter } = useRuntime();
  const { showOverlay } = useOverlay();
  const { showSnackbar } = useSnackbar();
  const dependencies = usePlaylistDependencies();
  const playlists = usePlaylists() ?? [];
  const save = useSaveAction();
  const saveUndoableEdit = useUndoableEdit();

  const showRenameDialog = (): void =>
    showOverlay((close) => (
      <NameDialog
        title={t('playlists.renameTitle')}
        submitLabel={t('common.save')}
        initialName={playlist.name}
        existingNames={playlists.map(({ name }) => name)}
        onSubmit={(name) =>
          save('renamePlaylist', () => renamePlaylist(dependencies, playlist.id, name))
        }
        onClose={close}
      />
    ));

  const shareFile = (): void => {
    exportPlaylist(dependencies, playlist).catch((error: unknown) => {
      errorReporter.logError('exportPlaylist', error);
      showSnackbar(t('playlistFiles.exportFailed'));
    });
  };

  const confirmDeletion = (): void => {
    onDelete?.();
    const message = t('common.deleted', { name: playlist.name });
    void saveUndoableEdit('deletePlaylist', () => deletePlaylist(dependencies, playlist), message);
  };

  const showDeleteDialog = (): void =>
    showOverlay((close) => (
      <ConfirmDialog
        title={t('common.deleteTitle', { name: playlist.name })}
        message={t('playlists.deleteMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={confirmDeletion}
        onClose={close}
      />
    ));

  return {
    renameAction: { icon: 'edit', label: t('common.rename'), onPress: showRenameDialog },
    exportAction: { icon: 'ios-share', label: t('playlistFiles.export'), onPress: shareFile },
    deleteAction: {
      icon: 'delete',
      label: t('playlists.delete'),
      isDestructive: true,
      onPress: showDeleteDialog,
    },
  };
}
