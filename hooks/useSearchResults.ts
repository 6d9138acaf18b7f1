import { searchLibrary, type SearchResults } from '@/core/library/search';

import { useListQuery } from './useListQuery';

export interface QueryResults extends SearchResults {
  /** The query that these results answer, which trails the typed one while it is being searched. */
  query: string;
}

/** Each query has its own cache entry, so a slow answer cannot replace that of a newer query. */
export function useSearchResults(query: string): QueryResults | undefined {
  return useListQuery({
    queryKey: ['searchResults', query],
    topics: ['library'],
    read: async (session) => ({ query, ...(await searchLibrary(session, query)) }),
    getRecordIds: (results) => ({ track: results.trackIds, artist: results.artistIds }),
  });
}
