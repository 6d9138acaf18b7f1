import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';

import type { SortOrder } from '@/constants/sortOrders';

import type { Session } from '../database';
import { isTrackAvailable } from './tracks';
import { albumCredits } from '../schema/albumCredits';
import { albums, type AlbumRow } from '../schema/albums';
import { tracks } from '../schema/tracks';
import { isInList, jsonObject, listObjects, listValues } from '../sql/jsonQueries';
import { listSortedIds, orderByIds } from '../sql/sortedIds';
import type { TrackId } from '../track';

export type Album = Omit<AlbumRow, 'titleKey' | 'artistKey'>;

export interface AlbumDisc {
  discNumber: number;
  trackIds: TrackId[];
}

const { titleKey, artistKey, ...ALBUM_FIELDS } = getTableColumns(albums);

const SORT_COLUMNS = {
  title: [titleKey, artistKey],
  artist: [artistKey, titleKey],
  year: [albums.year, titleKey],
  dateAdded: [albums.addedAtMs, titleKey],
};

const discNumber = sql<number>`coalesce(${tracks.discNumber}, 1)`;

/** A track without a disc number is on disc 1, and one without a track number ends its disc. */
export const ALBUM_TRACK_ORDER = [
  discNumber,
  sql`${tracks.trackNumber} is null`,
  tracks.trackNumber,
  tracks.fileNameKey,
];

/** Newest first. */
export const ARTIST_ALBUM_ORDER = [desc(albums.year), titleKey, albums.id];

export function listAlbumIds(
  session: Session,
  { field, direction }: SortOrder<'albumSort'>,
): Promise<number[]> {
  return listSortedIds(session, { table: albums, columns: SORT_COLUMNS[field], direction });
}

/** In the order of albumIds. An album without an available track is left out. */
export async function getAlbums(session: Session, albumIds: readonly number[]): Promise<Album[]> {
  const rows = await session.select(ALBUM_FIELDS).from(albums).where(isInList(albums.id, albumIds));
  return orderByIds(rows, albumIds);
}

export function listAlbumDiscs(session: Session, albumId: number): Promise<AlbumDisc[]> {
  const trackOrder = sql.join([...ALBUM_TRACK_ORDER, tracks.id], sql`, `);
  const trackIds = sql<TrackId[]>`json_group_array(${tracks.id} order by ${trackOrder})`;
  return listObjects(
    session,
    session
      .select(jsonObject({ discNumber, trackIds }))
      .from(tracks)
      .where(and(eq(tracks.albumId, albumId), isTrackAvailable))
      .groupBy(discNumber)
      .orderBy(discNumber),
  );
}

/** Lists the albums whose album artist credits the artist, newest first. */
export function listArtistAlbumIds(session: Session, artistId: number): Promise<number[]> {
  return listValues(
    session,
    session
      .select({ id: albums.id })
      .from(albumCredits)
      .innerJoin(albums, eq(albums.id, albumCredits.albumId))
      .where(eq(albumCredits.artistId, artistId))
      .orderBy(...ARTIST_ALBUM_ORDER),
  );
}
