import type { Database } from '@/database/database';
import { listPlaylistTracks } from '@/database/playlists/playlistTracks';
import type { Playlist } from '@/database/schema/playlists';
import type { DocumentPicker } from '@/services/documentPicker';
import type { MediaIndex } from '@/services/mediaIndex';

import { formatM3u } from './formatM3u';

interface ExportDependencies {
  database: Database;
  mediaIndex: MediaIndex;
  documentPicker: DocumentPicker;
}

/** Characters that Windows or FAT reserve, and a leading dot, which hides a file. */
const RESERVED_FILE_NAME_PATTERN = /[\u0000-\u001f"*/:<>?\\|]|^\./g;

/** Shares the playlist as M3U8, with the entries of unavailable tracks. */
export async function exportPlaylist(
  { database, mediaIndex, documentPicker }: ExportDependencies,
  { id, name }: Pick<Playlist, 'id' | 'name'>,
): Promise<void> {
  const tracks = await listPlaylistTracks(database.session, id);

  await documentPicker.shareDocument({
    fileName: `${name.replace(RESERVED_FILE_NAME_PATTERN, '_')}.m3u8`,
    mimeType: 'audio/x-mpegurl',
    text: formatM3u(name, tracks, (path) => mediaIndex.getSystemPath(path)),
  });
}
