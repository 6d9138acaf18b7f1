import { sql } from 'drizzle-orm';

import type { Session } from '../database';
import type { Artist } from '../library/artists';
import { selectCredits } from '../library/credits';
import { artists, type ArtistRow } from '../schema/artists';
import { selectCommonestSpelling } from '../sql/commonestSpelling';
import { isInList, jsonObject, listObjects, replaceRows } from '../sql/jsonQueries';

/** Sums up the available tracks of each artist. An artist without any is left out. */
export function computeArtistTotals(
  session: Session,
  artistIds: readonly number[],
): Promise<Artist[]> {
  const id = sql<number>`credit.artist_id`;
  const fields = {
    id,
    name: selectCommonestSpelling<string | null>(
      sql`name`,
      selectCredits((artistId) => sql`${artistId} = ${id}`),
    ),
    albumCount: sql<number>`count(distinct own_album_id)`,
    trackCount: sql<number>`count(distinct track_id)`,
    // The cover of an artist's own album is preferred to that of a compilation.
    artworkTrackId: sql<number>`coalesce(
      min(track_id) filter (where has_artwork and own_album_id is not null),
      min(track_id) filter (where has_artwork),
      min(track_id) filter (where own_album_id is not null),
      min(track_id))`,
  };
  return listObjects(
    session,
    session
      .select(jsonObject(fields))
      .from(sql`${selectCredits((artistId) => isInList(artistId, artistIds))} as credit`)
      .groupBy(id),
  );
}

export function replaceArtists(
  session: Session,
  artistIds: readonly number[],
  rows: readonly ArtistRow[],
): Promise<void> {
  return replaceRows(session, artists, artistIds, rows);
}
