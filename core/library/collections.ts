import type { Session } from '@/database/database';
import {
  listFavoriteTrackIds,
  listLastAddedTrackIds,
  listRecentlyPlayedTrackIds,
} from '@/database/library/trackActivity';
import type { TrackId } from '@/database/track';

import type { CollectionId } from './trackSource';

const LAST_ADDED_PERIOD_MS = 30 * 24 * 60 * 60 * 1000;
const MAX_LAST_ADDED_COUNT = 100;
const MAX_RECENTLY_PLAYED_COUNT = 50;

export function listCollectionTrackIds(
  session: Session,
  collectionId: CollectionId,
  nowMs: number,
): Promise<TrackId[]> {
  switch (collectionId) {
    case 'favorites':
      return listFavoriteTrackIds(session);
    case 'lastAdded':
      return listLastAddedTrackIds(session, nowMs - LAST_ADDED_PERIOD_MS, MAX_LAST_ADDED_COUNT);
    case 'recentlyPlayed':
      return listRecentlyPlayedTrackIds(session, MAX_RECENTLY_PLAYED_COUNT);
  }
}
