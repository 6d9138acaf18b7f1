import type { Session } from '@/database/database';
import { listMatchingArtistIds, listMatchingTrackIds } from '@/database/library/textSearch';
import type { TrackId } from '@/database/track';

import { normalizeText } from './normalizeText';
import { sanitizeText } from './sanitizeText';

export interface SearchResults {
  trackIds: readonly TrackId[];
  artistIds: readonly number[];
}

/**
 * A track matches when every word of `query` occurs in its title, artist, album, file name or
 * directory name, and an artist when every word occurs in the name. A blank query matches nothing.
 */
export async function searchLibrary(session: Session, query: string): Promise<SearchResults> {
  const normalizedQuery = normalizeText(sanitizeText(query) ?? '');
  if (normalizedQuery === '') return { trackIds: [], artistIds: [] };

  const words = normalizedQuery.split(' ');
  const [trackIds, artistIds] = await Promise.all([
    listMatchingTrackIds(session, words),
    listMatchingArtistIds(session, words),
  ]);
  return { trackIds, artistIds };
}
