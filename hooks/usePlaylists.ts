import { sortPlaylists } from '@/core/playlists/sortPlaylists';
import { getPlaylist, listPlaylists } from '@/database/playlists/playlists';
import {
  getPlaylistCounts,
  listArtworkTrackIds,
  type PlaylistCounts,
} from '@/database/playlists/playlistTracks';
import type { Playlist } from '@/database/schema/playlists';
import type { TrackId } from '@/database/track';

import { useDatabaseQuery } from './useDatabaseQuery';

export const MOSAIC_TILE_COUNT = 4;

export function usePlaylists(): readonly Playlist[] | undefined {
  return useDatabaseQuery({
    queryKey: ['playlists'],
    topics: ['playlists'],
    read: async (session) => sortPlaylists(await listPlaylists(session)),
  });
}

export function usePlaylist(playlistId: string): Playlist | null | undefined {
  return useDatabaseQuery({
    queryKey: ['playlist', playlistId],
    topics: ['playlists'],
    read: (session) => getPlaylist(session, playlistId),
  });
}

export function usePlaylistCounts(playlistId: string): PlaylistCounts | undefined {
  return useDatabaseQuery({
    queryKey: ['playlistCounts', playlistId],
    topics: ['playlists', 'library'],
    read: (session) => getPlaylistCounts(session, playlistId),
  });
}

export function useMosaicTrackIds(playlistId: string): readonly TrackId[] | undefined {
  return useDatabaseQuery({
    queryKey: ['mosaicTrackIds', playlistId],
    topics: ['playlists', 'library'],
    read: (session) => listArtworkTrackIds(session, playlistId, MOSAIC_TILE_COUNT),
  });
}
