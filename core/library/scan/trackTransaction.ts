import type { DataTopic, Session } from '@/database/database';
import { AGGREGATE_KINDS, listAggregateIds } from '@/database/scan/aggregateIds';
import { insertTracks, type NewTrack } from '@/database/scan/scannedTracks';
import type { TrackId } from '@/database/track';

import { refreshAggregates, type StaleIds } from './refreshAggregates';
import type { ScanContext } from './scanContext';
import type { TimeSlicer } from './timeSlicer';

export interface TrackTransaction {
  session: Session;
  slicer: TimeSlicer;
  addTracks(newTracks: readonly NewTrack[]): Promise<void>;
  /** Runs `write`, which updates or deletes the tracks. */
  changeTracks(trackIds: readonly TrackId[], write: () => Promise<void>): Promise<void>;
}

/**
 * Runs a transaction that ends by recomputing the directories, albums and artists to which the changed
 * tracks belonged before or after. So every committed state is consistent, wherever a scan stops.
 */
export function runTrackTransaction<Result>(
  { database, slicer }: Pick<ScanContext, 'database' | 'slicer'>,
  topics: readonly DataTopic[],
  operation: (transaction: TrackTransaction) => Promise<Result>,
): Promise<Result> {
  return database.runTransaction(topics, async (session) => {
    const staleIds: StaleIds = {
      directories: new Set(),
      albumGroups: new Set(),
      albums: new Set(),
      artists: new Set(),
    };

    async function markAggregatesStale(trackIds: readonly TrackId[]): Promise<void> {
      const ids = await listAggregateIds(session, trackIds);
      for (const kind of AGGREGATE_KINDS) ids[kind].forEach((id) => staleIds[kind].add(id));
    }

    const result = await operation({
      session,
      slicer,
      async addTracks(newTracks) {
        await insertTracks(session, newTracks);
        await markAggregatesStale(newTracks.map(({ id }) => id));
      },
      async changeTracks(trackIds, write) {
        await markAggregatesStale(trackIds);
        await write();
        await markAggregatesStale(trackIds);
      },
    });
    await refreshAggregates(session, slicer, staleIds);
    return result;
  });
}
