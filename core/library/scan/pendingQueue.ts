import type { Session } from '@/database/database';
import {
  listPendingTracksAfter,
  listPendingTracksAmong,
  type PendingTrack,
} from '@/database/scan/pendingTracks';
import type { TrackId } from '@/database/track';

import { CHUNK_SIZE } from './timeSlicer';

/** One pass over the tracks whose tags are pending. It holds one page of them at a time. */
interface PendingQueue {
  /** Returns each track once, and an empty array after the last. */
  takeTracks(maxCount: number): Promise<PendingTrack[]>;
  /** Puts the tracks first. Returns how many of them are still pending in the database. */
  moveToFront(trackIds: readonly TrackId[]): Promise<number>;
}

export function createPendingQueue(session: Session): PendingQueue {
  let priorityTracks: PendingTrack[] = [];
  let page: PendingTrack[] = [];
  let lastTakenRowId = 0;
  const rowIdsTakenEarly = new Set<number>();

  function isUntaken({ rowId }: PendingTrack): boolean {
    return rowId > lastTakenRowId && !rowIdsTakenEarly.has(rowId);
  }

  function takePriorityTracks(maxCount: number): PendingTrack[] {
    const tracks = priorityTracks.splice(0, maxCount);
    tracks.forEach(({ rowId }) => rowIdsTakenEarly.add(rowId));
    return tracks;
  }

  async function takePagedTracks(maxCount: number): Promise<PendingTrack[]> {
    if (page.length === 0) page = await listPendingTracksAfter(session, lastTakenRowId, CHUNK_SIZE);
    const nextTracks = page.splice(0, maxCount);
    const lastTrack = nextTracks.at(-1);
    if (lastTrack === undefined) return [];

    const tracks = nextTracks.filter(isUntaken);
    lastTakenRowId = lastTrack.rowId;
    return tracks.length > 0 ? tracks : takePagedTracks(maxCount);
  }

  return {
    async takeTracks(maxCount) {
      return priorityTracks.length > 0 ? takePriorityTracks(maxCount) : takePagedTracks(maxCount);
    },
    async moveToFront(trackIds) {
      const tracks = await listPendingTracksAmong(session, trackIds);
      const movedTracks = tracks.filter(isUntaken);
      const movedIds = new Set(movedTracks.map(({ id }) => id));
      priorityTracks = [...movedTracks, ...priorityTracks.filter(({ id }) => !movedIds.has(id))];
      return tracks.length;
    },
  };
}
