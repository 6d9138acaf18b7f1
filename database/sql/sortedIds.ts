import { and, asc, desc, isNotNull, isNull, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { SortDirection } from '@/constants/sortOrders';

import type { Session } from '../database';
import { listValues } from './jsonQueries';
import type { albums } from '../schema/albums';
import type { artists } from '../schema/artists';
import type { tracks } from '../schema/tracks';

interface SortedIdQuery {
  table: typeof tracks | typeof albums | typeof artists;
  condition?: SQL;
  /** The columns of an index, without the id. */
  columns: readonly SQLiteColumn[];
  direction: SortDirection;
  /** The rows in which this column is null come last, in either direction. */
  nullsLastColumn?: SQLiteColumn;
}

export function applyDirection(
  columns: readonly (SQLiteColumn | SQL)[],
  direction: SortDirection,
): SQL[] {
  return columns.map(direction === 'ascending' ? asc : desc);
}

export async function listSortedIds(
  session: Session,
  { table, condition, columns, direction, nullsLastColumn = columns[0] }: SortedIdQuery,
): Promise<number[]> {
  const listIds = (nullCondition?: SQL): Promise<number[]> =>
    listValues(
      session,
      session
        .select({ id: table.id })
        .from(table)
        .where(and(condition, nullCondition))
        .orderBy(...applyDirection([...columns, table.id], direction)),
    );

  if (nullsLastColumn === undefined || nullsLastColumn.notNull) return listIds();
  // Two index scans: ordering by `column is null` would sort the whole list instead.
  const [leadingIds, trailingIds] = await Promise.all([
    listIds(isNotNull(nullsLastColumn)),
    listIds(isNull(nullsLastColumn)),
  ]);
  return leadingIds.concat(trailingIds);
}

/** Returns the row of each id that has one. */
export function orderByIds<Row extends { id: number }>(
  rows: readonly Row[],
  ids: readonly number[],
): Row[] {
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return ids.flatMap((id) => rowsById.get(id) ?? []);
}
