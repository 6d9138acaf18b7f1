import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { tracks } from './tracks';

/**
 * A relink from a volume that has no available track. A scan cannot tell whether that volume was
 * removed or emptied, so the source keeps its row, and this holds what reverting the relink needs.
 */
export const reversibleRelinks = sqliteTable('reversible_relinks', {
  sourceId: integer('source_id')
    .primaryKey()
    .references(() => tracks.id, { onDelete: 'cascade' }),
  targetId: integer('target_id').notNull(),
  /** A JSON array of the playlist items that referred to the source. */
  itemIdsJson: text('item_ids_json').notNull(),

  // The values of the target before the merge.
  wasTargetFavorite: integer('was_target_favorite', { mode: 'boolean' }).notNull(),
  targetLastPlayedAtMs: integer('target_last_played_at_ms'),
  targetAddedAtMs: integer('target_added_at_ms').notNull(),
});
