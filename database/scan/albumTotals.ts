import { and, sql } from 'drizzle-orm';

import type { Session } from '../database';
import type { Album } from '../library/albums';
import { isTrackAvailable } from '../library/tracks';
import { albums, type AlbumRow } from '../schema/albums';
import { tracks } from '../schema/tracks';
import { selectCommonestSpelling } from '../sql/commonestSpelling';
import { jsonEach, jsonObject, listObjects, replaceRows } from '../sql/jsonQueries';

export interface AlbumTotals extends Omit<Album, 'artistId' | 'isCompilation'> {
  compilationTrackCount: number;
  firstArtistIds: number[];
}

/** Sums up the available tracks of each album. An album without any is left out. */
export function computeAlbumTotals(
  session: Session,
  albumIds: readonly number[],
): Promise<AlbumTotals[]> {
  const id = sql<number>`selected.value`;
  const isAlbumTrack = and(sql`${tracks.albumId} = ${id}`, isTrackAvailable);
  const albumTracks = sql`${tracks} where ${isAlbumTrack}`;
  const fields = {
    id,
    title: selectCommonestSpelling<string>(tracks.album, albumTracks),
    artist: selectCommonestSpelling<string | null>(tracks.resolvedAlbumArtist, albumTracks),
    year: sql<number | null>`max(${tracks.year})`,
    addedAtMs: sql<number>`max(${tracks.addedAtMs})`,
    trackCount: sql<number>`count(*)`,
    durationMs: sql<number>`total(${tracks.durationMs})`,
    artworkTrackId: sql<number>`coalesce(min(${tracks.id}) filter (where ${tracks.hasArtwork}), min(${tracks.id}))`,
    compilationTrackCount: sql<number>`sum(${tracks.isCompilation})`,
    firstArtistIds: sql<number[]>`json_group_array(distinct ${tracks.firstArtistId})`,
  };
  return listObjects(
    session,
    session
      .select(jsonObject(fields))
      .from(sql`${jsonEach(albumIds)} as selected`)
      .crossJoin(tracks)
      .where(isAlbumTrack)
      .groupBy(id),
  );
}

export function replaceAlbums(
  session: Session,
  albumIds: readonly number[],
  rows: readonly AlbumRow[],
): Promise<void> {
  return replaceRows(session, albums, albumIds, rows);
}
