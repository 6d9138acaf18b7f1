import { integer, sqliteTable } from 'drizzle-orm/sqlite-core';

/** A single row, written when phase one of a scan commits. */
export const lastScan = sqliteTable('last_scan', {
  id: integer('id').primaryKey(),
  scannedAtMs: integer('scanned_at_ms').notNull(),
  /** false until the tags have been read and moved files relinked. */
  isComplete: integer('is_complete', { mode: 'boolean' }).notNull(),
});

export type LastScan = typeof lastScan.$inferSelect;
