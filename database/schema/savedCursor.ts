import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/**
 * A single row, rewritten every few seconds. It repeats trackId and isShuffled from the saved
 * queue, so that playback can resume before that much larger row has been read.
 */
export const savedCursor = sqliteTable('saved_cursor', {
  id: integer('id').primaryKey(),
  entryId: integer('entry_id'),
  trackId: integer('track_id'),
  positionMs: integer('position_ms').notNull(),
  isShuffled: integer('is_shuffled', { mode: 'boolean' }).notNull(),
  repeatMode: text('repeat_mode', { enum: ['off', 'all', 'one'] }).notNull(),
  /** null while the source is the local queue. */
  stationId: text('station_id'),
});

export type SavedCursor = Omit<typeof savedCursor.$inferSelect, 'id'>;
