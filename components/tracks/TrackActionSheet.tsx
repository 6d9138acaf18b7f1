import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Artwork } from '@/components/artwork/Artwork';
import { getTrackArtworkProps } from '@/components/artwork/getTrackArtworkProps';
import { joinDetails } from '@/components/library/joinDetails';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { useAppNavigation } from '@/contexts/AppNavigationContext';
import { useOverlay } from '@/contexts/OverlayContext';
import type { Track } from '@/database/track';

import { TrackDetailsSheet } from './TrackDetailsSheet';
import { useFavoriteAction } from './useFavoriteAction';
import { useOpenTrackArtist } from './useOpenTrackArtist';
import { useQueueActions } from './useQueueActions';

interface TrackActionSheetProps {
  track: Track;
  /** The actions of the list that holds the track. */
  extraActions?: readonly SheetAction[];
  /** Starts the selection mode, as a long press does. */
  onSelect?: () => void;
  onClose: () => void;
}

export function TrackActionSheet({
  track,
  extraActions = [],
  onSelect,
  onClose,
}: TrackActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { showOverlay } = useOverlay();
  const { openDirectory, openAlbum } = useAppNavigation();
  const openTrackArtist = useOpenTrackArtist();
  const { id, albumId } = track;

  const actions: (SheetAction | false)[] = [
    ...useQueueActions({ type: 'selection', trackIds: [id] }),
    useFavoriteAction([id], track.isFavorite),
    ...extraActions,
    {
      icon: 'folder',
      label: t('actions.goToFolder'),
      onPress: () => openDirectory(track.directoryPath),
    },
    albumId !== null && {
      icon: 'album',
      label: t('actions.goToAlbum'),
      onPress: () => openAlbum(albumId),
    },
    { icon: 'person', label: t('actions.goToArtist'), onPress: () => openTrackArtist(track) },
    {
      icon: 'info',
      label: t('actions.details'),
      onPress: () => showOverlay((close) => <TrackDetailsSheet track={track} onClose={close} />),
    },
    onSelect !== undefined && {
      icon: 'check-circle',
      label: t('selection.select'),
      onPress: onSelect,
    },
  ];

  return (
    <ActionSheet
      title={track.title}
      subtitle={joinDetails([track.artist ?? t('common.unknownArtist'), track.album])}
      leading={<Artwork {...getTrackArtworkProps(track)} />}
      actions={actions.filter((action) => action !== false)}
      onClose={onClose}
    />
  );
}
