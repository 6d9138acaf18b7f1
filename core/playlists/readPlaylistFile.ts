import { MAX_PLAYLIST_FILE_BYTES } from '@/constants/limits';
import type { Session } from '@/database/database';
import { listTrackPaths } from '@/database/playlists/playlistTracks';
import type { PickedDocument } from '@/services/documentPicker';
import type { MediaIndex } from '@/services/mediaIndex';

import { matchEntries, type MatchedEntries } from './matchEntries';
import { parseM3u, type M3uRefusal } from './parseM3u';

/** `notText`: binary data, or text in UTF-16. */
export type PlaylistFileRefusal = M3uRefusal | 'tooLarge' | 'notText';

export interface PlaylistFileContent extends MatchedEntries {
  /** The name that the file declares, else its own without the extension. */
  name: string;
}

const EXTENSION_PATTERN = /(?!^)\.[^.]*$/;

export async function readPlaylistFile(
  { session, mediaIndex }: { session: Session; mediaIndex: Pick<MediaIndex, 'getSystemPath'> },
  document: PickedDocument,
): Promise<PlaylistFileContent | { refusal: PlaylistFileRefusal }> {
  if (document.sizeBytes > MAX_PLAYLIST_FILE_BYTES) return { refusal: 'tooLarge' };

  const text = new TextDecoder().decode(await document.readBytes());
  if (text.includes('\0')) return { refusal: 'notText' };

  const playlist = parseM3u(text);
  if ('refusal' in playlist) return playlist;

  const tracks = (await listTrackPaths(session)).map(([id, path, isAvailable]) => ({
    id,
    path,
    systemPath: mediaIndex.getSystemPath(path),
    isAvailable: isAvailable === 1,
  }));
  return {
    name: playlist.name ?? document.fileName.replace(EXTENSION_PATTERN, ''),
    ...matchEntries(playlist.entries, tracks),
  };
}
