import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const playlists = sqliteTable('playlists', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  createdAtMs: integer('created_at_ms').notNull(),
  updatedAtMs: integer('updated_at_ms').notNull(),
  /** Set while a deleted playlist is retained for Undo. */
  deletedAtMs: integer('deleted_at_ms'),
});

export type Playlist = typeof playlists.$inferSelect;
