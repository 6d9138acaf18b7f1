import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Derived from the available tracks. */
export const albums = sqliteTable(
  'albums',
  {
    id: integer('id').primaryKey(),
    title: text('title').notNull(),
    titleKey: text('title_key').notNull(),
    /** null is shown as "Various artists". */
    artist: text('artist'),
    artistKey: text('artist_key'),
    /** The first credit in `artist`. */
    artistId: integer('artist_id'),
    /** Flagged as one, or without any track by its album artist. */
    isCompilation: integer('is_compilation', { mode: 'boolean' }).notNull(),
    year: integer('year'),
    addedAtMs: integer('added_at_ms').notNull(),
    trackCount: integer('track_count').notNull(),
    durationMs: integer('duration_ms').notNull(),
    artworkTrackId: integer('artwork_track_id').notNull(),
  },
  (table) => [
    index('albums_by_title').on(table.titleKey, table.artistKey),
    index('albums_by_artist').on(table.artistKey, table.titleKey),
    index('albums_by_year').on(table.year, table.titleKey),
    index('albums_by_date_added').on(table.addedAtMs, table.titleKey),
  ],
);

export type AlbumRow = typeof albums.$inferSelect;
