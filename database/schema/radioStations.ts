import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const radioStations = sqliteTable('radio_stations', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  url: text('url').notNull().unique(),
  createdAtMs: integer('created_at_ms').notNull(),
  lastPlayedAtMs: integer('last_played_at_ms'),
});

export type RadioStation = typeof radioStations.$inferSelect;
