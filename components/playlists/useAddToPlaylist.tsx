import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/contexts/AppNavigationContext';
import { useOverlay } from '@/contexts/OverlayContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import type { TrackSource } from '@/core/library/trackSource';
import { addTracks, omitDuplicates } from '@/core/playlists/playlistItems';
import { listPlaylistTrackIds } from '@/database/playlists/playlistItems';
import type { Playlist } from '@/database/schema/playlists';
import type { TrackId } from '@/database/track';
import { usePlaylistDependencies } from '@/hooks/usePlaylistDependencies';
import { useSaveAction } from '@/hooks/useSaveAction';
import { useLoadTrackIds } from '@/hooks/useTrackIds';

import { DuplicatesDialog } from './DuplicatesDialog';
import { NewPlaylistDialog } from './NewPlaylistDialog';

interface AddToPlaylist {
  addToPlaylist: (playlist: Playlist) => void;
  addToNewPlaylist: () => void;
}

export function useAddToPlaylist(trackSource: TrackSource): AddToPlaylist {
  const { t } = useTranslation();
  const { openPlaylist } = useAppNavigation();
  const { showOverlay } = useOverlay();
  const { showSnackbar } = useSnackbar();
  const dependencies = usePlaylistDependencies();
  const loadTrackIds = useLoadTrackIds();
  const save = useSaveAction();

  const confirmAddition = ({ id, name }: Playlist, count: number): void =>
    showSnackbar(t('playlists.added', { name, count }), {
      label: t('playlists.view'),
      onPress: () => openPlaylist(id),
    });

  const saveTracks = (playlist: Playlist, trackIds: readonly TrackId[]): void => {
    if (trackIds.length === 0) return;
    void save('addTracks', async () => {
      await addTracks(dependencies, playlist.id, trackIds);
      confirmAddition(playlist, trackIds.length);
    });
  };

  const addOrPrompt = async (playlist: Playlist): Promise<void> => {
    const trackIds = await loadTrackIds(trackSource);
    const playlistTrackIds = await listPlaylistTrackIds(dependencies.database.session, playlist.id);
    const newTrackIds = omitDuplicates(trackIds, playlistTrackIds);
    if (newTrackIds.length === trackIds.length) return saveTracks(playlist, trackIds);

    showOverlay((close) => (
      <DuplicatesDialog
        playlistName={playlist.name}
        duplicateCount={trackIds.length - newTrackIds.length}
        onSkip={() => saveTracks(playlist, newTrackIds)}
        onAdd={() => saveTracks(playlist, trackIds)}
        onClose={close}
      />
    ));
  };

  return {
    addToPlaylist: (playlist) => void save('addToPlaylist', () => addOrPrompt(playlist)),
    addToNewPlaylist: () =>
      showOverlay((close) => (
        <NewPlaylistDialog trackSource={trackSource} onCreated={confirmAddition} onClose={close} />
      )),
  };
}
