CREATE TABLE `eq_presets` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`gains_db` text NOT NULL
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
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`json` text NOT NULL
);
