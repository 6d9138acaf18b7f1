import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Every directory that has held a track, with its ancestors up to the root, whose path is `''`. */
export const directories = sqliteTable(
  'directories',
  {
    /** A hash of `path`. */
    id: integer('id').primaryKey(),
    parentId: integer('parent_id'),
    path: text('path').notNull().unique(),
    depth: integer('depth').notNull(),
    nameKey: text('name_key').notNull(),
    /** A hash of the directory's own files as last scanned. 0 without any. */
    fingerprint: integer('fingerprint').notNull().default(0),

    // Over the available tracks of the subtree.
    trackCount: integer('track_count').notNull().default(0),
    durationMs: integer('duration_ms').notNull().default(0),
    /** That of the newest one. */
    addedAtMs: integer('added_at_ms').notNull().default(0),
    /** The deepest directory that holds all of them. */
    collapsedPath: text('collapsed_path').notNull(),
  },
  (table) => [index('directories_by_parent').on(table.parentId, table.nameKey)],
);
