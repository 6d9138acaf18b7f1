import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Session } from '../database';
import { isTrackAvailable } from './tracks';
import { albumCredits, type AlbumCredit } from '../schema/albumCredits';
import { guestCredits, type GuestCredit } from '../schema/guestCredits';
import { tracks } from '../schema/tracks';
import { insertRows, isInList, listValues, type ColumnQuery } from '../sql/jsonQueries';
import type { TrackId } from '../track';

/**
 * A subquery with one row for each way in which an available track belongs to a selected artist:
 * as its first artist, as a guest, or as an artist of its album.
 */
export function selectCredits(isArtistSelected: (artistId: SQLiteColumn) => SQL): SQL {
  const trackColumns = sql`${tracks.id} as track_id, ${tracks.hasArtwork} as has_artwork`;
  return sql`(
    select ${tracks.firstArtistId} as artist_id, ${tracks.firstArtist} as name,
      null as own_album_id, ${trackColumns}
    from ${tracks}
    where ${isArtistSelected(tracks.firstArtistId)} and ${isTrackAvailable}
    union all
    select ${guestCredits.artistId}, ${guestCredits.name}, null, ${trackColumns}
    from ${guestCredits} cross join ${tracks} on ${tracks.id} = ${guestCredits.trackId}
    where ${isArtistSelected(guestCredits.artistId)} and ${isTrackAvailable}
    union all
    select ${albumCredits.artistId}, ${albumCredits.name}, ${albumCredits.albumId}, ${trackColumns}
    from ${albumCredits} cross join ${tracks} on ${tracks.albumId} = ${albumCredits.albumId}
    where ${isArtistSelected(albumCredits.artistId)} and ${isTrackAvailable})`;
}

/** In the order of each track's credits. */
export function selectGuestArtistIds(
  session: Session,
  trackIds: readonly TrackId[],
): ColumnQuery<number> {
  return session
    .select({ id: guestCredits.artistId })
    .from(guestCredits)
    .where(isInList(guestCredits.trackId, trackIds))
    .orderBy(guestCredits.trackId, guestCredits.position);
}

export function listAlbumArtistIds(
  session: Session,
  albumIds: readonly number[],
): Promise<number[]> {
  return listValues(
    session,
    session
      .select({ id: albumCredits.artistId })
      .from(albumCredits)
      .where(isInList(albumCredits.albumId, albumIds)),
  );
}

export function insertGuestCredits(
  session: Session,
  credits: readonly GuestCredit[],
): Promise<void> {
  return insertRows(session, guestCredits, credits);
}

export async function deleteGuestCredits(
  session: Session,
  trackIds: readonly TrackId[],
): Promise<void> {
  await session.delete(guestCredits).where(isInList(guestCredits.trackId, trackIds));
}

export async function replaceAlbumCredits(
  session: Session,
  albumIds: readonly number[],
  credits: readonly AlbumCredit[],
): Promise<void> {
  await session.delete(albumCredits).where(isInList(albumCredits.albumId, albumIds));
  await insertRows(session, albumCredits, credits);
}
