import type { PlaylistTrack } from '@/database/playlists/playlistTracks';

import { formatEntryPath } from './entryPath';
import { M3U_HEADER, NAME_DIRECTIVE } from './parseM3u';

const UNKNOWN_DURATION_SECONDS = -1;
const CONTROL_CHARACTERS_PATTERN = /[\u0000-\u001f\u0085\u2028\u2029]+/g;

function formatTrackInfo({ title, artist, durationMs }: PlaylistTrack): string {
  const seconds = durationMs === null ? UNKNOWN_DURATION_SECONDS : Math.round(durationMs / 1000);
  return `#EXTINF:${seconds},${artist === null ? title : `${artist} - ${title}`}`;
}

export function formatM3u(
  name: string,
  tracks: readonly PlaylistTrack[],
  getSystemPath: (path: string) => string,
): string {
  const trackLines = tracks.flatMap((track) => [
    formatTrackInfo(track),
    formatEntryPath(getSystemPath(track.path)),
  ]);

  return [M3U_HEADER, `${NAME_DIRECTIVE}${name}`, ...trackLines]
    .map((line) => `${line.replace(CONTROL_CHARACTERS_PATTERN, ' ')}\n`)
    .join('');
}
