import { MAX_PLAYLIST_FILE_ENTRY_COUNT } from '@/constants/limits';
import { isAudioFileName } from '@/services/files/fileNames';

import { isStreamUrl } from './entryPath';

export const M3U_HEADER = '#EXTM3U';
export const NAME_DIRECTIVE = '#PLAYLIST:';

export type M3uRefusal = 'notPlaylist' | 'noEntries' | 'tooManyEntries';

export interface M3uPlaylist {
  name: string | null;
  /** Paths and URIs as written. */
  entries: string[];
}

const LINE_PATTERN = /\S[^\r\n]*/g;
/** Windows Explorer's "Copy as path" quotes each path. */
const QUOTED_PATTERN = /^"(.*)"$/;
const PLS_HEADER_PATTERN = /^\s*\[playlist\]\s*[\r\n]/i;

/** The header is optional, so a file without directives is recognized by its entries. */
function hasMostlyAudioEntries(entries: readonly string[]): boolean {
  const audioEntries = entries.filter((entry) => isAudioFileName(entry) || isStreamUrl(entry));
  return audioEntries.length * 2 >= entries.length;
}

export function parseM3u(text: string): M3uPlaylist | { refusal: M3uRefusal } {
  if (PLS_HEADER_PATTERN.test(text)) return { refusal: 'notPlaylist' };

  const entries: string[] = [];
  let name: string | null = null;
  let hasDirectives = false;

  for (const [match] of text.matchAll(LINE_PATTERN)) {
    const line = match.trimEnd();
    if (line.startsWith('#EXT')) hasDirectives = true;
    else if (line.startsWith(NAME_DIRECTIVE)) name = line.slice(NAME_DIRECTIVE.length) || null;
    else if (!line.startsWith('#')) entries.push(line.replace(QUOTED_PATTERN, '$1'));

    if (entries.length > MAX_PLAYLIST_FILE_ENTRY_COUNT) return { refusal: 'tooManyEntries' };
  }

  if (entries.length === 0) return { refusal: 'noEntries' };
  if (!hasDirectives && !hasMostlyAudioEntries(entries)) return { refusal: 'notPlaylist' };
  return { name, entries };
}
