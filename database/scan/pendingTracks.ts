import { and, eq, gt, sql, type SQL } from 'drizzle-orm';

import type { Session } from '../database';
import { directories } from '../schema/directories';
import { tracks, type TrackRow } from '../schema/tracks';
import { isInList, jsonObject, listObjects } from '../sql/jsonQueries';
import type { TrackId } from '../track';

/** A track whose tags have yet to be read. */
export interface PendingTrack extends Pick<
  TrackRow,
  'id' | 'fileName' | 'fileStatus' | 'hasNumberPrefix' | 'durationMs'
> {
  directoryPath: string;
  rowId: number;
}

const rowId = sql<number>`${tracks}.rowid`;

/** Includes unreadable files, so that each scan tries them again. */
const isPending = sql`${tracks.isTagReadPending} = 1 and ${tracks.fileStatus} <> 'missing' and ${tracks.isExcluded} = 0`;

function listPendingTracks(
  session: Session,
  condition: SQL,
  maxCount: number,
): Promise<PendingTrack[]> {
  const { id, fileName, fileStatus, hasNumberPrefix, durationMs } = tracks;
  const directoryPath = directories.path;
  return listObjects(
    session,
    session
      .select(
        jsonObject({ id, rowId, directoryPath, fileName, fileStatus, hasNumberPrefix, durationMs }),
      )
      .from(tracks)
      .innerJoin(directories, eq(directories.id, tracks.directoryId))
      .where(and(isPending, condition))
      .orderBy(rowId)
      .limit(maxCount),
  );
}

export async function countPendingTracks(session: Session): Promise<number> {
  return session.$count(tracks, isPending);
}

/** In the order of insertion, which keeps each directory together. */
export function listPendingTracksAfter(
  session: Session,
  lastRowId: number,
  maxCount: number,
): Promise<PendingTrack[]> {
  return listPendingTracks(session, gt(rowId, lastRowId), maxCount);
}

export function listPendingTracksAmong(
  session: Session,
  trackIds: readonly TrackId[],
): Promise<PendingTrack[]> {
  const rowIds = session.select({ rowId }).from(tracks).where(isInList(tracks.id, trackIds));
  return listPendingTracks(session, sql`${rowId} in ${rowIds}`, trackIds.length);
}
