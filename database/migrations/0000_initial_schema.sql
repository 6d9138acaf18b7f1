CREATE TABLE `album_credits` (
	`album_id` integer NOT NULL,
	`artist_id` integer NOT NULL,
	`name` text NOT NULL,
	PRIMARY KEY(`album_id`, `artist_id`)
);
--> statement-breakpoint
CREATE INDEX `album_credits_by_artist` ON `album_credits` (`artist_id`);--> statement-breakpoint
CREATE TABLE `albums` (
	`id` integer PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`title_key` text NOT NULL,
	`artist` text,
	`artist_key` text,
	`artist_id` integer,
	`is_compilation` integer NOT NULL,
	`year` integer,
	`added_at_ms` integer NOT NULL,
	`track_count` integer NOT NULL,
	`duration_ms` integer NOT NULL,
	`artwork_track_id` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `albums_by_title` ON `albums` (`title_key`,`artist_key`);--> statement-breakpoint
CREATE INDEX `albums_by_artist` ON `albums` (`artist_key`,`title_key`);--> statement-breakpoint
CREATE INDEX `albums_by_year` ON `albums` (`year`,`title_key`);--> statement-breakpoint
CREATE INDEX `albums_by_date_added` ON `albums` (`added_at_ms`,`title_key`);--> statement-breakpoint
CREATE TABLE `artists` (
	`id` integer PRIMARY KEY NOT NULL,
	`name` text,
	`name_key` text,
	`search_text` text,
	`album_count` integer NOT NULL,
	`track_count` integer NOT NULL,
	`artwork_track_id` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `artists_by_name` ON `artists` (`name_key`,`search_text`);--> statement-breakpoint
CREATE INDEX `artists_by_track_count` ON `artists` (`track_count`,`name_key`);--> statement-breakpoint
CREATE TABLE `directories` (
	`id` integer PRIMARY KEY NOT NULL,
	`parent_id` integer,
	`path` text NOT NULL,
	`depth` integer NOT NULL,
	`name_key` text NOT NULL,
	`fingerprint` integer DEFAULT 0 NOT NULL,
	`track_count` integer DEFAULT 0 NOT NULL,
	`duration_ms` integer DEFAULT 0 NOT NULL,
	`added_at_ms` integer DEFAULT 0 NOT NULL,
	`collapsed_path` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `directories_path_unique` ON `directories` (`path`);--> statement-breakpoint
CREATE INDEX `directories_by_parent` ON `directories` (`parent_id`,`name_key`);--> statement-breakpoint
CREATE TABLE `eq_presets` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`gains_db` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `excluded_directories` (
	`path` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `guest_credits` (
	`track_id` integer NOT NULL,
	`position` integer NOT NULL,
	`artist_id` integer NOT NULL,
	`name` text NOT NULL,
	PRIMARY KEY(`track_id`, `position`)
);
--> statement-breakpoint
CREATE INDEX `guest_credits_by_artist` ON `guest_credits` (`artist_id`);--> statement-breakpoint
CREATE TABLE `last_scan` (
	`id` integer PRIMARY KEY NOT NULL,
	`scanned_at_ms` integer NOT NULL,
	`is_complete` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `playlist_items` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`playlist_id` text NOT NULL,
	`track_id` integer NOT NULL,
	`position` integer NOT NULL,
	`removed_at_ms` integer,
	FOREIGN KEY (`playlist_id`) REFERENCES `playlists`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `playlist_items_order` ON `playlist_items` (`playlist_id`,`removed_at_ms`,`position`,`track_id`);--> statement-breakpoint
CREATE INDEX `playlist_items_track` ON `playlist_items` (`track_id`);--> statement-breakpoint
CREATE INDEX `playlist_items_removed` ON `playlist_items` (`removed_at_ms`) WHERE removed_at_ms IS NOT NULL;--> statement-breakpoint
CREATE TABLE `playlists` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`created_at_ms` integer NOT NULL,
	`updated_at_ms` integer NOT NULL,
	`deleted_at_ms` integer
);
--> statement-breakpoint
CREATE TABLE `radio_stations` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`url` text NOT NULL,
	`created_at_ms` integer NOT NULL,
	`last_played_at_ms` integer
);
--> statement-breakpoint
CREATE UNIQUE INDEX `radio_stations_url_unique` ON `radio_stations` (`url`);--> statement-breakpoint
CREATE TABLE `reversible_relinks` (
	`source_id` integer PRIMARY KEY NOT NULL,
	`target_id` integer NOT NULL,
	`item_ids_json` text NOT NULL,
	`was_target_favorite` integer NOT NULL,
	`target_last_played_at_ms` integer,
	`target_added_at_ms` integer NOT NULL,
	FOREIGN KEY (`source_id`) REFERENCES `tracks`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `saved_cursor` (
	`id` integer PRIMARY KEY NOT NULL,
	`entry_id` integer,
	`track_id` integer,
	`position_ms` integer NOT NULL,
	`is_shuffled` integer NOT NULL,
	`repeat_mode` text NOT NULL,
	`station_id` text
);
--> statement-breakpoint
CREATE TABLE `saved_queue` (
	`id` integer PRIMARY KEY NOT NULL,
	`track_ids_by_entry` text NOT NULL,
	`original_entry_ids` text NOT NULL,
	`shuffled_entry_ids` text,
	`origin_json` text NOT NULL,
	`is_edited` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`json` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `track_artwork` (
	`track_id` integer PRIMARY KEY NOT NULL,
	`file_version` text NOT NULL,
	`artwork_key` text NOT NULL,
	FOREIGN KEY (`track_id`) REFERENCES `tracks`(`id`) ON UPDATE cascade ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `tracks` (
	`id` integer NOT NULL,
	`directory_id` integer NOT NULL,
	`file_status` text DEFAULT 'present' NOT NULL,
	`is_excluded` integer DEFAULT false NOT NULL,
	`is_tag_read_pending` integer DEFAULT true NOT NULL,
	`duration_ms` integer,
	`size_bytes` integer,
	`added_at_ms` integer NOT NULL,
	`modified_at_ms` integer NOT NULL,
	`file_name` text NOT NULL,
	`file_name_key` text NOT NULL,
	`format` text NOT NULL,
	`has_number_prefix` integer NOT NULL,
	`title` text NOT NULL,
	`title_key` text NOT NULL,
	`artist` text,
	`artist_key` text,
	`artist_source` text NOT NULL,
	`first_artist` text,
	`first_artist_id` integer NOT NULL,
	`album` text,
	`album_artist` text,
	`is_compilation` integer DEFAULT false NOT NULL,
	`track_number` integer,
	`disc_number` integer,
	`year` integer,
	`has_artwork` integer DEFAULT false NOT NULL,
	`search_text` text NOT NULL,
	`album_group_id` integer,
	`album_id` integer,
	`resolved_album_artist` text,
	`is_favorite` integer DEFAULT false NOT NULL,
	`play_count` integer DEFAULT 0 NOT NULL,
	`last_played_at_ms` integer
);
--> statement-breakpoint
CREATE UNIQUE INDEX `tracks_id_unique` ON `tracks` (`id`);--> statement-breakpoint
CREATE INDEX `tracks_by_title` ON `tracks` (`title_key`,`search_text`,`id`) WHERE file_status = 'present' and is_excluded = 0;--> statement-breakpoint
CREATE INDEX `tracks_by_artist` ON `tracks` (`artist_key`,`title_key`,`id`) WHERE file_status = 'present' and is_excluded = 0;--> statement-breakpoint
CREATE INDEX `tracks_by_date_added` ON `tracks` (`added_at_ms`,`file_name_key`,`id`) WHERE file_status = 'present' and is_excluded = 0;--> statement-breakpoint
CREATE INDEX `tracks_by_directory` ON `tracks` (`directory_id`,`file_status`,`is_excluded`,`file_name_key`,`id`);--> statement-breakpoint
CREATE INDEX `tracks_by_duration` ON `tracks` (`duration_ms`,`id`) WHERE duration_ms is not null;--> statement-breakpoint
CREATE INDEX `tracks_by_first_artist` ON `tracks` (`first_artist_id`);--> statement-breakpoint
CREATE INDEX `tracks_by_album` ON `tracks` (`album_id`) WHERE album_id is not null;--> statement-breakpoint
CREATE INDEX `tracks_by_album_group` ON `tracks` (`album_group_id`) WHERE album_group_id is not null;--> statement-breakpoint
CREATE INDEX `tracks_by_last_play` ON `tracks` (`last_played_at_ms`) WHERE last_played_at_ms is not null;--> statement-breakpoint
CREATE INDEX `favorite_tracks` ON `tracks` (`is_favorite`,`title_key`) WHERE is_favorite = 1;--> statement-breakpoint
CREATE INDEX `pending_tracks` ON `tracks` (`is_tag_read_pending`) WHERE is_tag_read_pending = 1 and file_status <> 'missing' and is_excluded = 0;--> statement-breakpoint
CREATE INDEX `unavailable_tracks` ON `tracks` (`id`,`file_status`,`is_excluded`) WHERE file_status <> 'present' or is_excluded = 1;