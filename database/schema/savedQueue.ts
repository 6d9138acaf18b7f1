import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { TrackId } from '../track';

/** A single row, rewritten only when the queue changes. An entry id indexes trackIdsByEntry. */
export const savedQueue = sqliteTable('saved_queue', {
  id: integer('id').primaryKey(),
  trackIdsByEntry: text('track_ids_by_entry', { mode: 'json' })
    .$type<readonly TrackId[]>()
    .notNull(),
  originalEntryIds: text('original_entry_ids', { mode: 'json' })
    .$type<readonly number[]>()
    .notNull(),
  shuffledEntryIds: text('shuffled_entry_ids', { mode: 'json' }).$type<readonly number[]>(),
  originJson: text('origin_json').notNull(),
  isEdited: integer('is_edited', { mode: 'boolean' }).notNull(),
});

export type SavedQueue = Omit<typeof savedQueue.$inferSelect, 'id'>;
