import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Derived from the credits of the available tracks and of their albums. */
export const artists = sqliteTable(
  'artists',
  {
    /** A hash of the normalized name. */
    id: integer('id').primaryKey(),
    /** null is shown as "Unknown artist". */
    name: text('name'),
    nameKey: text('name_key'),
    searchText: text('search_text'),
    albumCount: integer('album_count').notNull(),
    trackCount: integer('track_count').notNull(),
    artworkTrackId: integer('artwork_track_id').notNull(),
  },
  (table) => [
    index('artists_by_name').on(table.nameKey, table.searchText),
    index('artists_by_track_count').on(table.trackCount, table.nameKey),
  ],
);

export type ArtistRow = typeof artists.$inferSelect;
