import { useTranslation } from 'react-i18next';

import { useImportProgress } from '@/components/library/useImportProgress';
import {
  BYTES_PER_MEGABYTE,
  MAX_PLAYLIST_FILE_BYTES,
  MAX_PLAYLIST_FILE_ENTRY_COUNT,
} from '@/constants/limits';
import { useAppNavigation } from '@/contexts/AppNavigationContext';
import { useOverlay } from '@/contexts/OverlayContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { importPlaylist, type ImportReport } from '@/core/playlists/importPlaylist';
import type { PlaylistFileRefusal } from '@/core/playlists/readPlaylistFile';
import { usePlaylistDependencies } from '@/hooks/usePlaylistDependencies';
import { useSaveAction } from '@/hooks/useSaveAction';

import { ImportReportSheet } from './ImportReportSheet';
import { Dialog } from '../ui/Dialog';

const LIMITS = {
  maxMegabytes: MAX_PLAYLIST_FILE_BYTES / BYTES_PER_MEGABYTE,
  maxEntryCount: MAX_PLAYLIST_FILE_ENTRY_COUNT,
};

/** The returned function opens the system's picker, imports the file and shows the outcome. */
export function usePlaylistImport(): () => void {
  const { t } = useTranslation();
  const { openPlaylist } = useAppNavigation();
  const { showOverlay } = useOverlay();
  const { showSnackbar } = useSnackbar();
  const dependencies = usePlaylistDependencies();
  const runWithProgress = useImportProgress();
  const save = useSaveAction();

  const showRefusal = (refusal: PlaylistFileRefusal): void =>
    showOverlay((close) => (
      <Dialog
        title={t('playlistFiles.refusedTitle')}
        message={t(`playlistFiles.refusal.${refusal}`, LIMITS)}
        actions={[{ label: t('common.close'), onPress: close }]}
        onClose={close}
      />
    ));

  const showReport = ({ playlist, trackIds, unmatchedEntries }: ImportReport): void => {
    const title = playlist
      ? t('playlistFiles.imported', { name: playlist.name, count: trackIds.length })
      : t('playlistFiles.nothingImported');

    if (playlist) openPlaylist(playlist.id);
    if (unmatchedEntries.length === 0) return showSnackbar(title);
    showOverlay((close) => (
      <ImportReportSheet title={title} unmatchedEntries={unmatchedEntries} onClose={close} />
    ));
  };

  return () =>
    void save('importPlaylist', async () => {
      const document = await dependencies.documentPicker.pickDocument();
      if (document === null) return;

      const result = await runWithProgress((onProgress) => {
        onProgress({ fileName: document.fileName, fileIndex: 0, fileCount: 1 });
        return importPlaylist(dependencies, document);
      });
      if ('refusal' in result) showRefusal(result.refusal);
      else showReport(result);
    });
}
