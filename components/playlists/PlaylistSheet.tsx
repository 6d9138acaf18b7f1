import type { ReactElement } from 'react';

import type { Playlist } from '@/database/schema/playlists';
import { usePlaylistCounts } from '@/hooks/usePlaylists';

import { PlaylistArtwork } from './PlaylistArtwork';
import { usePlaylistActions } from './usePlaylistActions';
import { usePlaylistCaption } from './usePlaylistCaption';
import { TrackSourceSheet } from '../tracks/TrackSourceSheet';
import { ActionSheet } from '../ui/ActionSheet';

interface PlaylistSheetProps {
  playlist: Playlist;
  /** Called when the deletion is confirmed. */
  onDelete?: () => void;
  onClose: () => void;
}

export function PlaylistSheet({ playlist, onDelete, onClose }: PlaylistSheetProps): ReactElement {
  const counts = usePlaylistCounts(playlist.id);
  const { renameAction, exportAction, deleteAction } = usePlaylistActions(playlist, onDelete);
  const isEmpty = counts?.trackCount === 0 && counts.unavailableCount === 0;
  const actions = isEmpty
    ? [renameAction, deleteAction]
    : [renameAction, exportAction, deleteAction];
  const sheetProps = {
    title: playlist.name,
    subtitle: usePlaylistCaption(playlist.id),
    leading: <PlaylistArtwork playlistId={playlist.id} />,
    onClose,
  };

  if (counts?.trackCount === 0) return <ActionSheet {...sheetProps} actions={actions} />;
  return (
    <TrackSourceSheet
      {...sheetProps}
      trackSource={{ type: 'playlist', playlistId: playlist.id }}
      extraActions={actions}
    />
  );
}
