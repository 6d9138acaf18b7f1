import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The artists named by an album's album artist. */
export const albumCredits = sqliteTable(
  'album_credits',
  {
    albumId: integer('album_id').notNull(),
    artistId: integer('artist_id').notNull(),
    name: text('name').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.albumId, table.artistId] }),
    index('album_credits_by_artist').on(table.artistId),
  ],
);

export type AlbumCredit = typeof albumCredits.$inferSelect;
