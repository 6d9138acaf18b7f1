import { getTableColumns, is, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { SQLiteBoolean, type SQLiteColumn, type SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Session } from '../database';

// Each bound parameter and each result cell is converted separately between JavaScript and SQLite,
// and a statement takes at most 32,766 parameters. So lists cross that boundary as one JSON value.

/** A select of exactly one column, under any name. */
export type ColumnQuery<Value> = SQLWrapper & PromiseLike<Record<string, Value>[]>;

type Row<Table extends SQLiteTable> = Table['$inferInsert'];

/** A table with one row per element: `key` is its index and `value` is the element. */
export function jsonEach(values: readonly unknown[]): SQL {
  return sql`json_each(${JSON.stringify(values)})`;
}

/** Selects `fields` as one column, for listObjects. */
export function jsonObject<Fields extends Record<string, SQLiteColumn | SQL>>(
  fields: Fields,
): { json: SQL<SelectResultFields<Fields>> } {
  const entries = Object.entries(fields).map(([name, field]) => {
    const value = is(field, SQLiteBoolean) ? sql`json(iif(${field}, 'true', 'false'))` : field;
    return sql`${sql.raw(`'${name}'`)}, ${value}`;
  });
  return { json: sql`json_object(${sql.join(entries, sql`, `)})` };
}

export function isInList(column: SQLWrapper, values: readonly (number | string)[]): SQL {
  return sql`${column} in (select value from ${jsonEach(values)})`;
}

function aggregateValues(query: SQLWrapper): SQL {
  return sql`with list(value) as ${query} select json_group_array(value) from list`;
}

/** A field of a jsonObject that holds the values of `query`, in its order. */
export function jsonArray<Value>(query: ColumnQuery<Value>): SQL<Value[]> {
  return sql`json((${aggregateValues(query)}))`;
}

async function getJsonValue<Value>(session: Session, query: SQL): Promise<Value> {
  const [json] = await session.get<[string]>(sql`select (${query})`);
  return JSON.parse(json) as Value;
}

/** Returns the values of `query`, in its order. */
export function listValues<Value extends number | string | null>(
  session: Session,
  query: ColumnQuery<Value>,
): Promise<Value[]> {
  return getJsonValue(session, aggregateValues(query));
}

/** `query` selects JSON text: a jsonObject, or a `json_array(...)`. */
export function listObjects<Value extends object>(
  session: Session,
  query: ColumnQuery<Value>,
): Promise<Value[]> {
  return getJsonValue(
    session,
    sql`with list(json) as ${query} select '[' || coalesce(group_concat(json), '') || ']' from list`,
  );
}

/** `query` is an aggregate without GROUP BY, which always has one row. */
export function getObject<Value extends object>(
  session: Session,
  query: ColumnQuery<Value>,
): Promise<Value> {
  return getJsonValue(session, query.getSQL());
}

/** Encodes rows that all have the same keys as arrays, which SQLite indexes faster than objects. */
function encodeRows(
  table: SQLiteTable,
  rows: readonly Record<string, unknown>[],
): { source: SQL; fields: { key: string; name: SQLWrapper; value: SQL }[] } {
  const fields = Object.entries(getTableColumns(table))
    .filter(([key]) => rows[0]?.[key] !== undefined)
    .map(([key, column], index) => ({
      key,
      name: sql.identifier(column.name),
      value: sql.raw(`json_extract(source.value, '$[${index}]')`),
    }));
  const keys = fields.map(({ key }) => key);
  const arrays = rows.map((row) => keys.map((key) => row[key]));
  // Unless the rows are materialized, json_each renders and parses a row again for every field.
  const source = sql`(
    with parsed as materialized (select jsonb(value) as value from ${jsonEach(arrays)})
    select value from parsed) as source`;
  return { source, fields };
}

/** Inserts rows that all have the same keys, in one statement. */
export async function insertRows<Table extends SQLiteTable>(
  session: Session,
  table: Table,
  rows: readonly Row<Table>[],
  onConflict: 'abort' | 'ignore' | 'replace' = 'abort',
): Promise<void> {
  if (rows.length === 0) return;
  const { source, fields } = encodeRows(table, rows);
  const names = fields.map(({ name }) => name);
  const values = fields.map(({ value }) => value);
  await session.run(
    sql`insert or ${sql.raw(onConflict)} into ${table} ${names}
      select ${sql.join(values, sql`, `)} from ${source}`,
  );
}

/** Updates, by id and in one statement, rows that all have the same keys. */
export async function updateRows<Table extends SQLiteTable & { id: SQLiteColumn }>(
  session: Session,
  table: Table,
  rows: readonly (Partial<Row<Table>> & { id: number | string })[],
): Promise<void> {
  if (rows.length === 0) return;
  const { source, fields } = encodeRows(table, rows);
  const id = fields.find(({ key }) => key === 'id');
  const assignments = fields
    .filter((field) => field !== id)
    .map(({ name, value }) => sql`${name} = ${value}`);
  await session.run(
    sql`update ${table} set ${sql.join(assignments, sql`, `)}
      from ${source} where ${table.id} = ${id?.value}`,
  );
}

/**
 * Stores `rows`, and deletes the rows of the other `ids`. It deletes no row that it then inserts,
 * since a concurrent read shares the connection and would see that row as gone.
 */
export async function replaceRows<Table extends SQLiteTable & { id: SQLiteColumn }>(
  session: Session,
  table: Table,
  ids: readonly number[],
  rows: readonly (Row<Table> & { id: number })[],
): Promise<void> {
  const keptIds = new Set(rows.map(({ id }) => id));
  const deletedIds = ids.filter((id) => !keptIds.has(id));
  await session.delete(table).where(isInList(table.id, deletedIds));
  await insertRows(session, table, rows, 'replace');
}
