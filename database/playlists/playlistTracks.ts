import { and, count, eq, min, sql } from 'drizzle-orm';

import type { Session } from '../database';
import { isInPlaylist } from './playlistItems';
import { isTrackAvailable, trackPath } from '../library/tracks';
import { isTrackNotRelinked } from '../scan/reversibleRelinks';
import { directories } from '../schema/directories';
import { playlistItems, type PlaylistItemId } from '../schema/playlistItems';
import { tracks } from '../schema/tracks';
import { jsonObject, listObjects, listValues } from '../sql/jsonQueries';
import type { Track, TrackId } from '../track';

export type PlaylistEntry = [itemId: PlaylistItemId, trackId: TrackId];

export type PlaylistTrack = Pick<Track, 'path' | 'title' | 'artist' | 'durationMs'>;

export type TrackPathRow = [trackId: TrackId, path: string, isAvailable: 0 | 1];

export interface PlaylistCounts {
  trackCount: number;
  unavailableCount: number;
}

/** Bounds the cost of a cover for a long playlist. */
const ARTWORK_CANDIDATE_COUNT = 200;

const isItemTrack = eq(tracks.id, playlistItems.trackId);
const isTrackDirectory = eq(directories.id, tracks.directoryId);

/** Available tracks only. */
export function listPlaylistEntries(
  session: Session,
  playlistId: string,
): Promise<PlaylistEntry[]> {
  return listObjects(
    session,
    session
      .select({ json: sql<PlaylistEntry>`json_array(${playlistItems.id}, ${tracks.id})` })
      .from(playlistItems)
      .innerJoin(tracks, isItemTrack)
      .where(and(isInPlaylist(playlistId), isTrackAvailable))
      .orderBy(playlistItems.position),
  );
}

/** Includes unavailable tracks. */
export function listPlaylistTracks(session: Session, playlistId: string): Promise<PlaylistTrack[]> {
  const { title, artist, durationMs } = tracks;
  return listObjects(
    session,
    session
      .select(jsonObject({ path: trackPath, title, artist, durationMs }))
      .from(playlistItems)
      .innerJoin(tracks, isItemTrack)
      .innerJoin(directories, isTrackDirectory)
      .where(isInPlaylist(playlistId))
      .orderBy(playlistItems.position),
  );
}

export async function getPlaylistCounts(
  session: Session,
  playlistId: string,
): Promise<PlaylistCounts> {
  const [counts = { trackCount: 0, unavailableCount: 0 }] = await session
    .select({
      trackCount: count(sql`nullif(${isTrackAvailable}, 0)`),
      unavailableCount: count(sql`nullif(${isTrackAvailable}, 1)`),
    })
    .from(playlistItems)
    .innerJoin(tracks, isItemTrack)
    .where(isInPlaylist(playlistId));
  return counts;
}

/**
 * The first track of each of the playlist's first albums. A track without an album is its own, and
 * comes last when it has no artwork.
 */
export function listArtworkTrackIds(
  session: Session,
  playlistId: string,
  maxTrackCount: number,
): Promise<TrackId[]> {
  const candidates = session
    .select({
      id: tracks.id,
      albumId: tracks.albumId,
      hasArtwork: tracks.hasArtwork,
      position: playlistItems.position,
    })
    .from(playlistItems)
    .innerJoin(tracks, isItemTrack)
    .where(and(isInPlaylist(playlistId), isTrackAvailable))
    .orderBy(playlistItems.position)
    .limit(ARTWORK_CANDIDATE_COUNT)
    .as('candidates');

  // With min(), SQLite takes a group's other columns from the row that has the minimum.
  return listValues(
    session,
    session
      .select({ id: candidates.id })
      .from(candidates)
      .groupBy(sql`coalesce(${candidates.albumId}, ${candidates.id})`)
      .orderBy(
        sql`${candidates.albumId} is null and not ${candidates.hasArtwork}`,
        min(candidates.position),
      )
      .limit(maxTrackCount),
  );
}

/** Every track that a playlist file can name. */
export function listTrackPaths(session: Session): Promise<TrackPathRow[]> {
  const json = sql<TrackPathRow>`json_array(${tracks.id}, ${trackPath}, ${isTrackAvailable})`;
  return listObjects(
    session,
    session
      .select({ json })
      .from(tracks)
      .innerJoin(directories, isTrackDirectory)
      .where(isTrackNotRelinked),
  );
}
