import type { BrowsableTrackSource } from '@/core/library/trackSource';
import { getTotalDurationMs } from '@/database/library/tracks';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useLoadTrackIds } from './useTrackIds';

/** For a playlist or a collection, whose total is not stored. */
export function useTotalDurationMs(trackSource: BrowsableTrackSource): number | undefined {
  const loadTrackIds = useLoadTrackIds();

  return useDatabaseQuery({
    queryKey: ['totalDurationMs', trackSource],
    topics: ['library', 'playlists', 'favorites', 'history'],
    read: async (session) => getTotalDurationMs(session, await loadTrackIds(trackSource)),
  });
}
