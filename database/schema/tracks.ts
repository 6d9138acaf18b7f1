import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ArtistSource, AudioFormat, FileStatus } from '../track';

const isAvailable = sql`file_status = 'present' and is_excluded = 0`;

export const tracks = sqliteTable(
  'tracks',
  {
    // Not the primary key: a hash as the rowid would scatter each batch of a scan over every page.
    id: integer('id').notNull().unique(),

    // From the media index.
    directoryId: integer('directory_id').notNull(),
    fileStatus: text('file_status').$type<FileStatus>().notNull().default('present'),
    isExcluded: integer('is_excluded', { mode: 'boolean' }).notNull().default(false),
    isTagReadPending: integer('is_tag_read_pending', { mode: 'boolean' }).notNull().default(true),
    durationMs: integer('duration_ms'),
    sizeBytes: integer('size_bytes'),
    addedAtMs: integer('added_at_ms').notNull(),
    modifiedAtMs: integer('modified_at_ms').notNull(),
    fileName: text('file_name').notNull(),
    fileNameKey: text('file_name_key').notNull(),
    format: text('format').$type<AudioFormat>().notNull(),
    /** Whether fileName starts with a track number, which depends on the directory's other files. */
    hasNumberPrefix: integer('has_number_prefix', { mode: 'boolean' }).notNull(),

    // From the tags and the file name.
    title: text('title').notNull(),
    titleKey: text('title_key').notNull(),
    artist: text('artist'),
    artistKey: text('artist_key'),
    artistSource: text('artist_source').$type<ArtistSource>().notNull(),
    /** The first credit in `artist`. The others are rows of guest_credits. */
    firstArtist: text('first_artist'),
    firstArtistId: integer('first_artist_id').notNull(),
    album: text('album'),
    albumArtist: text('album_artist'),
    isCompilation: integer('is_compilation', { mode: 'boolean' }).notNull().default(false),
    trackNumber: integer('track_number'),
    discNumber: integer('disc_number'),
    year: integer('year'),
    hasArtwork: integer('has_artwork', { mode: 'boolean' }).notNull().default(false),
    searchText: text('search_text').notNull(),
    /** Shared by the tracks of one directory that have one album title. */
    albumGroupId: integer('album_group_id'),

    // From the available tracks of the album group.
    albumId: integer('album_id'),
    resolvedAlbumArtist: text('resolved_album_artist'),

    // From the listener.
    isFavorite: integer('is_favorite', { mode: 'boolean' }).notNull().default(false),
    playCount: integer('play_count').notNull().default(0),
    lastPlayedAtMs: integer('last_played_at_ms'),
  },
  // An index that ends in `id` answers its list without reading the table.
  (table) => [
    index('tracks_by_title').on(table.titleKey, table.searchText, table.id).where(isAvailable),
    index('tracks_by_artist').on(table.artistKey, table.titleKey, table.id).where(isAvailable),
    index('tracks_by_date_added')
      .on(table.addedAtMs, table.fileNameKey, table.id)
      .where(isAvailable),
    index('tracks_by_directory').on(
      table.directoryId,
      table.fileStatus,
      table.isExcluded,
      table.fileNameKey,
      table.id,
    ),
    index('tracks_by_duration')
      .on(table.durationMs, table.id)
      .where(sql`duration_ms is not null`),
    index('tracks_by_first_artist').on(table.firstArtistId),
    index('tracks_by_album')
      .on(table.albumId)
      .where(sql`album_id is not null`),
    index('tracks_by_album_group')
      .on(table.albumGroupId)
      .where(sql`album_group_id is not null`),
    index('tracks_by_last_play')
      .on(table.lastPlayedAtMs)
      .where(sql`last_played_at_ms is not null`),
    index('favorite_tracks')
      .on(table.isFavorite, table.titleKey)
      .where(sql`is_favorite = 1`),
    index('pending_tracks')
      .on(table.isTagReadPending)
      .where(sql`is_tag_read_pending = 1 and file_status <> 'missing' and is_excluded = 0`),
    index('unavailable_tracks')
      .on(table.id, table.fileStatus, table.isExcluded)
      .where(sql`file_status <> 'present' or is_excluded = 1`),
  ],
);

export type TrackRow = typeof tracks.$inferSelect;
