import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Session } from '../database';
import { selectGuestArtistIds } from '../library/credits';
import { tracks } from '../schema/tracks';
import { getObject, isInList, jsonArray, jsonObject } from '../sql/jsonQueries';
import type { TrackId } from '../track';

/** The kinds of data that are derived from sets of tracks. */
export const AGGREGATE_KINDS = ['directories', 'albumGroups', 'albums', 'artists'] as const;

export type AggregateKind = (typeof AGGREGATE_KINDS)[number];

function collectIds(column: SQLiteColumn): SQL<number[]> {
  return sql`json_group_array(distinct ${column}) filter (where ${column} is not null)`;
}

/** Lists the aggregates to which the tracks contribute, or would if they were available. */
export async function listAggregateIds(
  session: Session,
  trackIds: readonly TrackId[],
): Promise<Record<AggregateKind, number[]>> {
  const fields = {
    directories: collectIds(tracks.directoryId),
    albumGroups: collectIds(tracks.albumGroupId),
    albums: collectIds(tracks.albumId),
    artists: collectIds(tracks.firstArtistId),
    guestArtists: jsonArray(selectGuestArtistIds(session, trackIds)),
  };
  const { guestArtists, ...ids } = await getObject(
    session,
    session.select(jsonObject(fields)).from(tracks).where(isInList(tracks.id, trackIds)),
  );
  return { ...ids, artists: ids.artists.concat(guestArtists) };
}
