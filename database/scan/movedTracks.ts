import { and, eq, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Session } from '../database';
import { isTrackNotRelinked } from './reversibleRelinks';
import { deleteTracks } from './scannedTracks';
import { isTrackAvailable, listTrackIdsWhere } from '../library/tracks';
import { tracks, type TrackRow } from '../schema/tracks';
import { isInList, jsonEach, jsonObject, listObjects, listValues } from '../sql/jsonQueries';
import type { TrackId, TrackMove } from '../track';

/** The properties of a track by which it is recognized at another path. */
export type TrackIdentity = Pick<
  TrackRow,
  | 'id'
  | 'fileName'
  | 'sizeBytes'
  | 'durationMs'
  | 'modifiedAtMs'
  | 'title'
  | 'artist'
  | 'artistSource'
  | 'isTagReadPending'
>;

/** The redundant first term selects the index of unavailable tracks. */
const isTrackMissing = sql`${tracks.fileStatus} <> 'present' and ${tracks.fileStatus} <> 'unreadable' and ${tracks.isExcluded} = 0 and ${isTrackNotRelinked}`;

function sharesValueWith(column: SQLiteColumn, otherTrackCondition: SQL | undefined): SQL {
  return sql`${column} in (select ${column} from ${tracks} where ${otherTrackCondition})`;
}

// A missing track has no size when the media index gives none and its tags were never read.

/** Lists the missing tracks that have an available track's size or, without a size, its duration. */
export function listMoveSourceIds(session: Session): Promise<TrackId[]> {
  const hasCounterpart = or(
    sharesValueWith(tracks.sizeBytes, isTrackAvailable),
    and(isNull(tracks.sizeBytes), sharesValueWith(tracks.durationMs, isTrackAvailable)),
  );
  // In the order of insertion, a chunk of moves touches few albums and pages. `+` keeps SQLite
  // from scanning the table to get that order.
  return listValues(
    session,
    session
      .select({ id: tracks.id })
      .from(tracks)
      .where(and(isTrackMissing, hasCounterpart))
      .orderBy(sql`+rowid`),
  );
}

/** Lists the available counterparts of listMoveSourceIds. */
export function listMoveTargetIds(session: Session): Promise<TrackId[]> {
  const hasCounterpart = or(
    sharesValueWith(tracks.sizeBytes, isTrackMissing),
    sharesValueWith(tracks.durationMs, and(isTrackMissing, isNull(tracks.sizeBytes))),
  );
  return listTrackIdsWhere(session, and(isTrackAvailable, hasCounterpart));
}

export function listTrackIdentities(
  session: Session,
  trackIds: readonly TrackId[],
): Promise<TrackIdentity[]> {
  const { id, fileName, sizeBytes, durationMs, modifiedAtMs } = tracks;
  const { title, artist, artistSource, isTagReadPending } = tracks;
  const fileFields = { id, fileName, sizeBytes, durationMs, modifiedAtMs };
  return listObjects(
    session,
    session
      .select(jsonObject({ ...fileFields, title, artist, artistSource, isTagReadPending }))
      .from(tracks)
      .where(isInList(id, trackIds)),
  );
}

/**
 * Adds the favorite, the plays and the date added of each source to its target. Deletes the source
 * unless its relink is reversible.
 */
export async function mergeTracks(session: Session, moves: readonly TrackMove[]): Promise<void> {
  await session
    .update(tracks)
    .set({
      isFavorite: sql`merged.is_favorite`,
      playCount: sql`merged.play_count`,
      lastPlayedAtMs: sql`merged.last_played_at_ms`,
      addedAtMs: sql`merged.added_at_ms`,
    })
    .from(
      sql`(
        select member.target_id,
          max(${tracks.isFavorite}) as is_favorite,
          sum(${tracks.playCount}) as play_count,
          max(${tracks.lastPlayedAtMs}) as last_played_at_ms,
          min(${tracks.addedAtMs}) as added_at_ms
        from (
          select distinct move.value ->> 1 as target_id, track.value as track_id
          from ${jsonEach(moves)} as move, json_each(move.value) as track
        ) as member
        cross join ${tracks} on ${tracks.id} = member.track_id
        group by member.target_id
      ) as merged`,
    )
    .where(eq(tracks.id, sql`merged.target_id`));

  const sourceIds = moves.map(([sourceId]) => sourceId);
  const isDeleted = and(isInList(tracks.id, sourceIds), isTrackNotRelinked);
  await deleteTracks(session, await listTrackIdsWhere(session, isDeleted));
}
