import { createSortKey, normalizeText } from '@/core/library/normalizeText';
import type { Playlist } from '@/database/schema/playlists';

export function sortPlaylists(playlists: readonly Playlist[]): Playlist[] {
  return playlists
    .map((playlist) => ({ playlist, sortKey: createSortKey(normalizeText(playlist.name)) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ playlist }) => playlist);
}
