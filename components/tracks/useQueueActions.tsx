import { useTranslation } from 'react-i18next';

import { AddToPlaylistSheet } from '@/components/playlists/AddToPlaylistSheet';
import type { SheetAction } from '@/components/ui/ActionSheet';
import { useOverlay } from '@/contexts/OverlayContext';
import type { TrackSource } from '@/core/library/trackSource';
import { useTrackSourceActions } from '@/hooks/useTrackSourceActions';

/** The actions that the sheets of a track and of every other source have in common. */
export function useQueueActions(trackSource: TrackSource): SheetAction[] {
  const { t } = useTranslation();
  const { showOverlay } = useOverlay();
  const { insertSourceNext, appendSource } = useTrackSourceActions();

  return [
    {
      icon: 'playlist-play',
      label: t('actions.playNext'),
      onPress: () => insertSourceNext(trackSource),
    },
    { icon: 'queue', label: t('actions.addToQueue'), onPress: () => appendSource(trackSource) },
    {
      icon: 'playlist-add',
      label: t('actions.addToPlaylist'),
      onPress: () =>
        showOverlay((close) => <AddToPlaylistSheet trackSource={trackSource} onClose={close} />),
    },
  ];
}
