import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The artists of a track after its first. Most tracks have none, and so cost no row here. */
export const guestCredits = sqliteTable(
  'guest_credits',
  {
    trackId: integer('track_id').notNull(),
    position: integer('position').notNull(),
    artistId: integer('artist_id').notNull(),
    name: text('name').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.trackId, table.position] }),
    index('guest_credits_by_artist').on(table.artistId),
  ],
);

export type GuestCredit = typeof guestCredits.$inferSelect;
