import { and, eq, isNull, lt, sql, type SQL } from 'drizzle-orm';

import type { SortOrder } from '@/constants/sortOrders';

import type { Session } from '../database';
import { isDirectoryOrAncestor } from './directories';
import { albums } from '../schema/albums';
import { directories } from '../schema/directories';
import { tracks } from '../schema/tracks';
import { isInList, jsonEach, listValues } from '../sql/jsonQueries';
import { listSortedIds, orderByIds } from '../sql/sortedIds';
import type { Track, TrackId } from '../track';

/** Has literals, not parameters, so that SQLite can match it to the partial indexes. */
export const isTrackAvailable: SQL = sql`(${tracks.fileStatus} = 'present' and ${tracks.isExcluded} = 0)`;

/** Requires a join with the track's directory. */
export const trackPath = sql<string>`${directories.path} || '/' || ${tracks.fileName}`;

const TRACK_FIELDS = {
  id: tracks.id,
  path: trackPath,
  directoryPath: directories.path,
  fileName: tracks.fileName,
  format: tracks.format,
  title: tracks.title,
  artist: tracks.artist,
  artistSource: tracks.artistSource,
  album: tracks.album,
  albumId: tracks.albumId,
  albumArtist: tracks.albumArtist,
  trackNumber: tracks.trackNumber,
  discNumber: tracks.discNumber,
  year: tracks.year,
  durationMs: tracks.durationMs,
  sizeBytes: tracks.sizeBytes,
  addedAtMs: tracks.addedAtMs,
  modifiedAtMs: tracks.modifiedAtMs,
  hasArtwork: tracks.hasArtwork,
  isFavorite: tracks.isFavorite,
  isTagReadPending: tracks.isTagReadPending,
  isAvailable: sql`${isTrackAvailable}`.mapWith(Boolean),
};

export const TRACK_SORT_COLUMNS = {
  title: [tracks.titleKey, tracks.searchText],
  artist: [tracks.artistKey, tracks.titleKey],
  dateAdded: [tracks.addedAtMs, tracks.fileNameKey],
};

/** In the order of trackIds, unavailable tracks included. An unknown id is left out. */
export async function getTracks(session: Session, trackIds: readonly TrackId[]): Promise<Track[]> {
  const rows = await session
    .select(TRACK_FIELDS)
    .from(tracks)
    .innerJoin(directories, eq(directories.id, tracks.directoryId))
    .where(isInList(tracks.id, trackIds));
  return orderByIds(rows, trackIds);
}

export function listLibraryTrackIds(
  session: Session,
  { field, direction }: SortOrder<'trackSort'>,
): Promise<TrackId[]> {
  const columns = TRACK_SORT_COLUMNS[field];
  return listSortedIds(session, { table: tracks, condition: isTrackAvailable, columns, direction });
}

/** An id counts as often as it occurs. An unknown duration counts as 0. */
export async function getTotalDurationMs(
  session: Session,
  trackIds: readonly TrackId[],
): Promise<number> {
  const [durationMs] = await session.get<[number]>(
    sql`select total(${tracks.durationMs})
      from ${jsonEach(trackIds)} as list join ${tracks} on ${tracks.id} = list.value`,
  );
  return durationMs;
}

export function listTrackIdsWhere(
  session: Session,
  condition: SQL | undefined,
): Promise<TrackId[]> {
  return listValues(session, session.select({ id: tracks.id }).from(tracks).where(condition));
}

/** Keeps the order and the repetitions of trackIds. */
export async function filterAvailableTrackIds(
  session: Session,
  trackIds: readonly TrackId[],
): Promise<TrackId[]> {
  const availableIds = new Set(
    await listTrackIdsWhere(session, and(isInList(tracks.id, trackIds), isTrackAvailable)),
  );
  return trackIds.filter((trackId) => availableIds.has(trackId));
}

export function listUnavailableTrackIds(session: Session): Promise<TrackId[]> {
  return listTrackIdsWhere(
    session,
    sql`${tracks.fileStatus} <> 'present' or ${tracks.isExcluded} = 1`,
  );
}

/** A track of unknown duration is never short. */
export function listShortTrackIds(session: Session, thresholdMs: number): Promise<TrackId[]> {
  return listTrackIdsWhere(session, lt(tracks.durationMs, thresholdMs));
}

export async function hasAvailableTracks(session: Session): Promise<boolean> {
  const rows = await session
    .select({ id: tracks.id })
    .from(tracks)
    .where(isTrackAvailable)
    .limit(1);
  return rows.length > 0;
}

/** Stores a duration that the scan could not determine. A known duration is kept. */
export async function setTrackDuration(
  session: Session,
  trackId: TrackId,
  playerDurationMs: number,
): Promise<void> {
  const durationMs = Math.round(playerDurationMs);
  const [track] = await session
    .update(tracks)
    .set({ durationMs })
    .where(and(eq(tracks.id, trackId), isNull(tracks.durationMs), isTrackAvailable))
    .returning({ directoryId: tracks.directoryId, albumId: tracks.albumId });
  if (track === undefined) return;

  await session
    .update(directories)
    .set({ durationMs: sql`${directories.durationMs} + ${durationMs}` })
    .where(isDirectoryOrAncestor([track.directoryId]));
  if (track.albumId === null) return;

  await session
    .update(albums)
    .set({ durationMs: sql`${albums.durationMs} + ${durationMs}` })
    .where(eq(albums.id, track.albumId));
}
