import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { useAppNavigation } from '@/contexts/AppNavigationContext';
import { useOverlay } from '@/contexts/OverlayContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { listTrackArtists, type Artist } from '@/database/library/artists';
import type { Track } from '@/database/track';

/** The returned function asks which artist is meant when the track credits several. */
export function useOpenTrackArtist(): (track: Track) => void {
  const { t } = useTranslation();
  const { database, errorReporter } = useRuntime();
  const { openArtist } = useAppNavigation();
  const { showOverlay } = useOverlay();
  const { showSnackbar } = useSnackbar();

  function chooseArtist(artists: readonly Artist[]): void {
    const [firstArtist] = artists;
    if (firstArtist === undefined) return showSnackbar(t('library.unavailableTitle'));
    if (artists.length === 1) return openArtist(firstArtist.id);

    const actions = artists.map(({ id, name }): SheetAction => ({
      icon: 'person',
      label: name ?? t('common.unknownArtist'),
      onPress: () => openArtist(id),
    }));
    showOverlay((close) => (
      <ActionSheet title={t('actions.goToArtist')} actions={actions} onClose={close} />
    ));
  }

  return (track) => {
    listTrackArtists(database.session, track.id).then(chooseArtist, (error: unknown) => {
      errorReporter.logError('listTrackArtists', error);
      showSnackbar(t('actions.loadFailed'));
    });
  };
}
