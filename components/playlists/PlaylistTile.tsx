import type { ReactElement } from 'react';

import { RADIUS } from '@/constants/tokens';
import { useAppNavigation } from '@/contexts/AppNavigationContext';
import { useOverlay } from '@/contexts/OverlayContext';
import type { Playlist } from '@/database/schema/playlists';

import { PlaylistArtwork } from './PlaylistArtwork';
import { PlaylistSheet } from './PlaylistSheet';
import { usePlaylistCaption } from './usePlaylistCaption';
import { Tile } from '../list/Tile';

export function PlaylistTile({
  playlist,
  width,
}: {
  playlist: Playlist;
  width: number;
}): ReactElement {
  const { openPlaylist } = useAppNavigation();
  const { showOverlay } = useOverlay();

  return (
    <Tile
      title={playlist.name}
      caption={usePlaylistCaption(playlist.id)}
      artwork={<PlaylistArtwork playlistId={playlist.id} size={width} radius={RADIUS.card} />}
      width={width}
      onPress={() => openPlaylist(playlist.id)}
      onLongPress={() =>
        showOverlay((close) => <PlaylistSheet playlist={playlist} onClose={close} />)
      }
    />
  );
}
