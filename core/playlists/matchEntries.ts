import type { TrackId } from '@/database/track';

import { isStreamUrl, listEntryPaths } from './entryPath';
import { createPathMatcher, type MatchableTrack } from './pathMatcher';

export const MISMATCH_CAUSES = ['notFound', 'ambiguous', 'notUtf8', 'stream'] as const;

export type MismatchCause = (typeof MISMATCH_CAUSES)[number];

export interface UnmatchedEntry {
  entry: string;
  cause: MismatchCause;
}

export interface MatchedEntries {
  trackIds: TrackId[];
  unmatchedEntries: UnmatchedEntry[];
}

/** TextDecoder's substitute for bytes that are not UTF-8. */
const REPLACEMENT_CHARACTER = '\ufffd';

export function matchEntries(
  entries: readonly string[],
  tracks: readonly MatchableTrack[],
): MatchedEntries {
  const matchPath = createPathMatcher(tracks);

  function matchEntry(entry: string): TrackId | MismatchCause {
    if (isStreamUrl(entry)) return 'stream';
    const matches = listEntryPaths(entry).map(matchPath);
    const trackId = matches.find((match) => typeof match === 'number');
    if (trackId !== undefined) return trackId;
    if (entry.includes(REPLACEMENT_CHARACTER)) return 'notUtf8';
    return matches.includes('ambiguous') ? 'ambiguous' : 'notFound';
  }

  const result: MatchedEntries = { trackIds: [], unmatchedEntries: [] };
  for (const entry of entries) {
    const match = matchEntry(entry);
    if (typeof match === 'number') result.trackIds.push(match);
    else result.unmatchedEntries.push({ entry, cause: match });
  }
  return result;
}
