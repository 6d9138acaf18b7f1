import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/contexts/RuntimeContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { setTracksFavorite } from '@/database/library/trackActivity';
import type { Track, TrackId } from '@/database/track';

import { useSaveAction } from './useSaveAction';
import { useUndoSnackbar } from './useUndoSnackbar';

interface TrackActions {
  /** For a control that shows the result itself. */
  toggleFavorite: (track: Track) => void;
  /** Confirms with a snackbar, which offers Undo after a removal. */
  setFavorites: (trackIds: readonly TrackId[], isFavorite: boolean) => Promise<void>;
}

export function useTrackActions(): TrackActions {
  const { t } = useTranslation();
  const { database } = useRuntime();
  const { showSnackbar } = useSnackbar();
  const offerUndo = useUndoSnackbar();
  const save = useSaveAction();

  const saveFavorites = (trackIds: readonly TrackId[], isFavorite: boolean): Promise<boolean> =>
    save('setTracksFavorite', () =>
      database.runTransaction(['favorites'], (session) =>
        setTracksFavorite(session, trackIds, isFavorite),
      ),
    );

  return {
    toggleFavorite: (track) => void saveFavorites([track.id], !track.isFavorite),
    setFavorites: async (trackIds, isFavorite) => {
      if (!(await saveFavorites(trackIds, isFavorite))) return;
      if (isFavorite) showSnackbar(t('actions.addedToFavorites'));
      else offerUndo(t('actions.removedFromFavorites'), () => void saveFavorites(trackIds, true));
    },
  };
}
