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

export function createEntryMatcher(
  tracks: readonly MatchableTrack[],
): (entry: string) => TrackId | MismatchCause {
  const matchPath = createPathMatcher(tracks);

  return (entry) => {
    if (isStreamUrl(entry)) return 'stream';
    const matches = listEntryPaths(entry).map(matchPath);
    const trackId = matches.find((match) => typeof match === 'number');
    if (trackId !== undefined) return trackId;
    if (entry.includes(REPLACEMENT_CHARACTER)) return 'notUtf8';
    return matches.includes('ambiguous') ? 'ambiguous' : 'notFound';
  };
}
