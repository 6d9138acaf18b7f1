import { eq, getTableColumns, gt, isNull, sql } from 'drizzle-orm';

import type { SortOrder } from '@/constants/sortOrders';

import { ALBUM_TRACK_ORDER, ARTIST_ALBUM_ORDER } from './albums';
import { selectCredits, selectGuestArtistIds } from './credits';
import type { Session } from '../database';
import { albums } from '../schema/albums';
import { artists, type ArtistRow } from '../schema/artists';
import { tracks } from '../schema/tracks';
import { isInList, listValues } from '../sql/jsonQueries';
import { listSortedIds, orderByIds } from '../sql/sortedIds';
import type { TrackId } from '../track';

export type Artist = Omit<ArtistRow, 'nameKey' | 'searchText'>;

const { nameKey, searchText, ...ARTIST_FIELDS } = getTableColumns(artists);

export const ARTIST_SORT_COLUMNS = {
  name: [nameKey, searchText],
  trackCount: [artists.trackCount, nameKey],
};

/** The unknown artist is last in every order. */
export function listArtistIds(
  session: Session,
  { field, direction }: SortOrder<'artistSort'>,
  albumArtistsOnly: boolean,
): Promise<number[]> {
  return listSortedIds(session, {
    table: artists,
    condition: albumArtistsOnly ? gt(artists.albumCount, 0) : undefined,
    columns: ARTIST_SORT_COLUMNS[field],
    direction,
    nullsLastColumn: nameKey,
  });
}

/** In the order of artistIds. An artist without an available track is left out. */
export async function getArtists(
  session: Session,
  artistIds: readonly number[],
): Promise<Artist[]> {
  const rows = await session
    .select(ARTIST_FIELDS)
    .from(artists)
    .where(isInList(artists.id, artistIds));
  return orderByIds(rows, artistIds);
}

/** Lists the artists that a track credits, in order. Without any, that is the unknown artist. */
export async function listTrackArtists(session: Session, trackId: TrackId): Promise<Artist[]> {
  const artistIds = await Promise.all([
    listValues(
      session,
      session.select({ id: tracks.firstArtistId }).from(tracks).where(eq(tracks.id, trackId)),
    ),
    listValues(session, selectGuestArtistIds(session, [trackId])),
  ]);
  return getArtists(session, artistIds.flat());
}

/** Album by album, newest first, then the tracks of no album by title. */
export function listArtistTrackIds(session: Session, artistId: number): Promise<TrackId[]> {
  const credits = selectCredits((column) => eq(column, artistId));
  const titleWithoutAlbum = sql`iif(${isNull(albums.id)}, ${tracks.titleKey}, null) nulls first`;
  return listValues(
    session,
    session
      .select({ id: tracks.id })
      .from(tracks)
      .leftJoin(albums, eq(albums.id, tracks.albumId))
      .where(sql`${tracks.id} in (select track_id from ${credits})`)
      .orderBy(titleWithoutAlbum, ...ARTIST_ALBUM_ORDER, ...ALBUM_TRACK_ORDER, tracks.id),
  );
}
