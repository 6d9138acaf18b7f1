import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { tracks } from './tracks';

/** The cache key of each embedded picture that has been shown, so that no file is parsed twice. */
export const trackArtwork = sqliteTable('track_artwork', {
  /** The id of the track. */
  id: integer('track_id')
    .primaryKey()
    .references(() => tracks.id, { onDelete: 'cascade', onUpdate: 'cascade' }),
  /** Identifies the content that the picture was read from. A retagged file has another value. */
  fileVersion: text('file_version').notNull(),
  artworkKey: text('artwork_key').notNull(),
});

export type TrackArtwork = typeof trackArtwork.$inferSelect;
