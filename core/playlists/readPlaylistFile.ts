import { MAX_PLAYLIST_FILE_BYTES } from '@/constants/limits';
import { splitFileName } from '@/core/library/paths';
import { createTimeSlicer } from '@/core/library/scan/timeSlicer';
import type { Session } from '@/database/database';
import { listTrackPaths } from '@/database/playlists/playlistTracks';
import type { PickedDocument } from '@/services/documentPicker';
import type { MediaIndex } from '@/services/mediaIndex';
import type { Scheduler } from '@/services/scheduler';

import { createEntryMatcher, type MatchedEntries } from './entryMatcher';
import { parseM3u, type M3uRefusal } from './parseM3u';

/** `notText`: binary data, or text in UTF-16. */
export type PlaylistFileRefusal = M3uRefusal | 'tooLarge' | 'unreadable' | 'notText';

export interface PlaylistFileContent extends MatchedEntries {
  /** The name that the file declares, else its own without the extension. */
  name: string;
}

interface ReadDependencies {
  session: Session;
  mediaIndex: Pick<MediaIndex, 'getSystemPath'>;
  scheduler: Scheduler;
}

export async function readPlaylistFile(
  { session, mediaIndex, scheduler }: ReadDependencies,
  document: PickedDocument,
): Promise<PlaylistFileContent | { refusal: PlaylistFileRefusal }> {
  if (document.sizeBytes > MAX_PLAYLIST_FILE_BYTES) return { refusal: 'tooLarge' };

  const bytes = await document.readBytes().catch(() => null);
  if (bytes === null) return { refusal: 'unreadable' };

  const text = new TextDecoder().decode(bytes);
  if (text.includes('\0')) return { refusal: 'notText' };

  const playlist = parseM3u(text);
  if ('refusal' in playlist) return playlist;

  const tracks = (await listTrackPaths(session)).map(([id, path, isAvailable]) => ({
    id,
    path,
    systemPath: mediaIndex.getSystemPath(path),
    isAvailable: isAvailable === 1,
  }));
  const matchEntry = createEntryMatcher(tracks);
  const content: PlaylistFileContent = {
    name: playlist.name ?? splitFileName(document.fileName).stem,
    trackIds: [],
    unmatchedEntries: [],
  };
  await createTimeSlicer(scheduler).forEachItem(playlist.entries, (entry) => {
    const match = matchEntry(entry);
    if (typeof match === 'number') content.trackIds.push(match);
    else content.unmatchedEntries.push({ entry, cause: match });
  });
  return content;
}
