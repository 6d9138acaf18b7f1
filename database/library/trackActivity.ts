import { and, desc, eq, gte, isNotNull, sql } from 'drizzle-orm';

import type { Session } from '../database';
import { tracks } from '../schema/tracks';
import { isInList, listValues } from '../sql/jsonQueries';
import type { TrackId } from '../track';
import { isTrackAvailable } from './tracks';

export async function setTracksFavorite(
  session: Session,
  trackIds: readonly TrackId[],
  isFavorite: boolean,
): Promise<void> {
  await session.update(tracks).set({ isFavorite }).where(isInList(tracks.id, trackIds));
}

export async function recordTrackPlay(
  session: Session,
  trackId: TrackId,
  playedAtMs: number,
): Promise<void> {
  await session
    .update(tracks)
    .set({ lastPlayedAtMs: playedAtMs, playCount: sql`${tracks.playCount} + 1` })
    .where(eq(tracks.id, trackId));
}

/** By title. */
export function listFavoriteTrackIds(session: Session): Promise<TrackId[]> {
  return listValues(
    session,
    session
      .select({ id: tracks.id })
      .from(tracks)
      .where(and(sql`${tracks.isFavorite} = 1`, isTrackAvailable))
      .orderBy(tracks.titleKey),
  );
}

/** Newest first. Tracks that one scan discovered stay together by directory, in file name order. */
export function listLastAddedTrackIds(
  session: Session,
  sinceMs: number,
  maxCount: number,
): Promise<TrackId[]> {
  return listValues(
    session,
    session
      .select({ id: tracks.id })
      .from(tracks)
      .where(and(gte(tracks.addedAtMs, sinceMs), isTrackAvailable))
      .orderBy(desc(tracks.addedAtMs), tracks.directoryId, tracks.fileNameKey)
      .limit(maxCount),
  );
}

/** Newest first. */
export function listRecentlyPlayedTrackIds(session: Session, maxCount: number): Promise<TrackId[]> {
  return listValues(
    session,
    session
      .select({ id: tracks.id })
      .from(tracks)
      .where(and(isNotNull(tracks.lastPlayedAtMs), isTrackAvailable))
      .orderBy(desc(tracks.lastPlayedAtMs))
      .limit(maxCount),
  );
}
