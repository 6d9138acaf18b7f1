import { and, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { ARTIST_SORT_COLUMNS } from './artists';
import type { Session } from '../database';
import { artists } from '../schema/artists';
import { tracks } from '../schema/tracks';
import { listSortedIds } from '../sql/sortedIds';
import type { TrackId } from '../track';
import { isTrackAvailable, TRACK_SORT_COLUMNS } from './tracks';

/** instr has no wildcards, so `%` and `_` are ordinary characters. */
function containsWords(column: SQLiteColumn, words: readonly string[]): SQL | undefined {
  return and(...words.map((word) => sql`instr(${column}, ${word})`));
}

/** By title. `words` are normalized. */
export function listMatchingTrackIds(
  session: Session,
  words: readonly string[],
): Promise<TrackId[]> {
  return listSortedIds(session, {
    table: tracks,
    condition: and(isTrackAvailable, containsWords(tracks.searchText, words)),
    columns: TRACK_SORT_COLUMNS.title,
    direction: 'ascending',
  });
}

/** By name. `words` are normalized. */
export function listMatchingArtistIds(
  session: Session,
  words: readonly string[],
): Promise<number[]> {
  return listSortedIds(session, {
    table: artists,
    condition: containsWords(artists.searchText, words),
    columns: ARTIST_SORT_COLUMNS.name,
    direction: 'ascending',
  });
}
