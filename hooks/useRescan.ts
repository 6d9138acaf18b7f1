import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/contexts/RuntimeContext';
import { useSnackbar } from '@/contexts/SnackbarContext';

import { ARTWORK_QUERY_KEY } from './useArtworkUri';

/** A scan that the listener asked for. It is confirmed, since it may change nothing on screen. */
export function useRescan(): () => Promise<void> {
  const { t } = useTranslation();
  const { library, queryClient, scanStore } = useRuntime();
  const { showSnackbar } = useSnackbar();

  return async () => {
    const previousScanAtMs = scanStore.getState().lastScanAtMs;
    await library.scanLibrary();
    if (scanStore.getState().lastScanAtMs === previousScanAtMs) return;

    showSnackbar(t('library.upToDate'));
    // A cover file can be added or removed without any change to a track.
    await queryClient.invalidateQueries({ queryKey: [ARTWORK_QUERY_KEY] });
  };
}
