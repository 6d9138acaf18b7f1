import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { playlists } from './playlists';

/** Identifies one occurrence of a track in a playlist. */
export type PlaylistItemId = number;

export const playlistItems = sqliteTable(
  'playlist_items',
  {
    id: integer('id').primaryKey({ autoIncrement: true }),
    playlistId: text('playlist_id')
      .notNull()
      .references(() => playlists.id, { onDelete: 'cascade' }),
    trackId: integer('track_id').notNull(),
    /** 0-based and contiguous over a playlist's items, those of unavailable tracks included. */
    position: integer('position').notNull(),
    /** Set while a removed item is retained for Undo, so that a relink still updates it. */
    removedAtMs: integer('removed_at_ms'),
  },
  (table) => [
    index('playlist_items_order').on(
      table.playlistId,
      table.removedAtMs,
      table.position,
      table.trackId,
    ),
    index('playlist_items_track').on(table.trackId),
    index('playlist_items_removed')
      .on(table.removedAtMs)
      .where(sql`removed_at_ms IS NOT NULL`),
  ],
);
