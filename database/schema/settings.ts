import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** A single row. */
export const settings = sqliteTable('settings', {
  id: integer('id').primaryKey(),
  json: text('json').notNull(),
});
