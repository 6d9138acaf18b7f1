import type { ReactElement } from 'react';

import { SourceLayout } from '@/components/library/SourceLayout';
import { PlaylistSheet } from '@/components/playlists/PlaylistSheet';
import { PlaylistTrackList } from '@/components/playlists/PlaylistTrackList';
import { createRemoveAction } from '@/components/reorder/createRemoveAction';
import { usePlaylistEditor } from '@/hooks/usePlaylistEditor';
import { usePlaylist } from '@/hooks/usePlaylists';
import { useTrackList } from '@/hooks/useTrackList';

import type { ScreenProps } from '../navigation/routes';

export function PlaylistScreen({ route, navigation }: ScreenProps<'Playlist'>): ReactElement {
  const { playlistId } = route.params;
  const playlist = usePlaylist(playlistId);
  const editor = usePlaylistEditor(playlistId);
  const trackList = useTrackList({
    origin: { type: 'playlist', playlistId },
    trackIds: editor?.entries.trackIds,
    entryKeys: editor?.entries.entryIds,
  });

  return (
    <SourceLayout
      title={playlist?.name}
      hasDetailHeader={editor?.entries.entryIds.length !== 0}
      trackList={trackList}
      selectionActions={editor && [createRemoveAction(editor, trackList.selectedKeys)]}
      isUnavailable={playlist === null}
      renderMenu={
        playlist &&
        ((close) => (
          <PlaylistSheet playlist={playlist} onDelete={navigation.goBack} onClose={close} />
        ))
      }
    >
      {playlist && editor && (
        <PlaylistTrackList playlist={playlist} editor={editor} trackList={trackList} />
      )}
    </SourceLayout>
  );
}
