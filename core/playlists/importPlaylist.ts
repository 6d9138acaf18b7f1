import type { Playlist } from '@/database/schema/playlists';
import type { PickedDocument } from '@/services/documentPicker';
import type { MediaIndex } from '@/services/mediaIndex';

import type { MatchedEntries } from './entryMatcher';
import type { PlaylistDependencies } from './playlistEdit';
import { createPlaylist } from './playlists';
import { readPlaylistFile, type PlaylistFileRefusal } from './readPlaylistFile';

export interface ImportReport extends MatchedEntries {
  /** null when no entry matched. */
  playlist: Playlist | null;
}

export async function importPlaylist(
  { database, scheduler, mediaIndex }: PlaylistDependencies & { mediaIndex: MediaIndex },
  document: PickedDocument,
): Promise<ImportReport | { refusal: PlaylistFileRefusal }> {
  const content = await readPlaylistFile(
    { session: database.session, mediaIndex, scheduler },
    document,
  );
  if ('refusal' in content) return content;

  const { name, trackIds, unmatchedEntries } = content;
  const playlist =
    trackIds.length > 0 ? await createPlaylist({ database, scheduler }, name, trackIds) : null;
  return { playlist, trackIds, unmatchedEntries };
}
