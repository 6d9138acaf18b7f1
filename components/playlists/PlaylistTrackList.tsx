import type { ReactElement } from 'react';

import { RADIUS } from '@/constants/tokens';
import type { Playlist } from '@/database/schema/playlists';
import type { EntryEditor } from '@/hooks/entryEditor';
import { usePlaylistCounts } from '@/hooks/usePlaylists';
import type { TrackListController } from '@/hooks/useTrackList';

import { EmptyPlaylist } from './EmptyPlaylist';
import { PlaylistArtwork } from './PlaylistArtwork';
import { SummaryHeader } from './SummaryHeader';
import { UnavailableNotice } from './UnavailableNotice';
import { DETAIL_ARTWORK_SIZE } from '../library/DetailHeader';
import { ReorderableTrackList } from '../reorder/ReorderableTrackList';

interface PlaylistTrackListProps {
  playlist: Playlist;
  editor: EntryEditor;
  trackList: TrackListController;
}

export function PlaylistTrackList({
  playlist,
  editor,
  trackList,
}: PlaylistTrackListProps): ReactElement | null {
  const unavailableCount = usePlaylistCounts(playlist.id)?.unavailableCount;
  const trackCount = trackList.trackIds.length;
  if (unavailableCount === undefined) return null;
  if (trackCount === 0) return <EmptyPlaylist unavailableCount={unavailableCount} />;

  const header = (
    <SummaryHeader
      trackSource={{ type: 'playlist', playlistId: playlist.id }}
      trackCount={trackCount}
      title={playlist.name}
      artwork={
        <PlaylistArtwork playlistId={playlist.id} size={DETAIL_ARTWORK_SIZE} radius={RADIUS.card} />
      }
    >
      {unavailableCount > 0 && <UnavailableNotice unavailableCount={unavailableCount} />}
    </SummaryHeader>
  );
  return <ReorderableTrackList editor={editor} trackList={trackList} header={header} />;
}
