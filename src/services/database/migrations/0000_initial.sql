CREATE TABLE `drafts` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `activities` (
	`id` text PRIMARY KEY NOT NULL,
	`session_id` text NOT NULL,
	`position` integer NOT NULL,
	`activity_type_id` text NOT NULL,
	`minutes` integer NOT NULL,
	`note` text NOT NULL,
	`search_text` text NOT NULL,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`activity_type_id`) REFERENCES `activity_types`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `activities_session` ON `activities` (`session_id`,`position`);--> statement-breakpoint
CREATE INDEX `activities_type` ON `activities` (`activity_type_id`);--> statement-breakpoint
CREATE TABLE `activity_types` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`last_used_at` text,
	`sort_index` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `activity_types_name_unique` ON `activity_types` (`name`);--> statement-breakpoint
CREATE TABLE `blade_sets` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`interval_hours` text NOT NULL,
	`warn_at_percent` integer NOT NULL,
	`notified_state` text NOT NULL,
	`is_retired` integer NOT NULL,
	`sort_index` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `grinds` (
	`id` text PRIMARY KEY NOT NULL,
	`blade_set_id` text NOT NULL,
	`date` text NOT NULL,
	`same_day_order` text NOT NULL,
	`record_index` integer NOT NULL,
	`note` text NOT NULL,
	`search_text` text NOT NULL,
	FOREIGN KEY (`blade_set_id`) REFERENCES `blade_sets`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `grinds_blade_set` ON `grinds` (`blade_set_id`,`date`);--> statement-breakpoint
CREATE TABLE `session_types` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`last_used_at` text,
	`sort_index` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `session_types_name_unique` ON `session_types` (`name`);--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`start_time` text NOT NULL,
	`end_time` text NOT NULL,
	`ice_minutes` integer NOT NULL,
	`session_type_id` text NOT NULL,
	`rink` text NOT NULL,
	`cost` text,
	`note` text NOT NULL,
	`blade_set_id` text,
	`record_index` integer NOT NULL,
	`search_text` text NOT NULL,
	FOREIGN KEY (`session_type_id`) REFERENCES `session_types`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`blade_set_id`) REFERENCES `blade_sets`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `sessions_date` ON `sessions` (`date`,`start_time`,`record_index`);--> statement-breakpoint
CREATE INDEX `sessions_type` ON `sessions` (`session_type_id`,`date`);--> statement-breakpoint
CREATE INDEX `sessions_blade_set` ON `sessions` (`blade_set_id`,`date`);--> statement-breakpoint
CREATE INDEX `sessions_record` ON `sessions` (`record_index`);--> statement-breakpoint
CREATE TABLE `program_elements` (
	`id` text PRIMARY KEY NOT NULL,
	`program_id` text NOT NULL,
	`position` integer NOT NULL,
	`code_id` text NOT NULL,
	`level` integer,
	`man_level` integer,
	`goe` integer NOT NULL,
	`rotation_call` text,
	`edge_call` text,
	`has_v_call` integer NOT NULL,
	`is_repeat` integer NOT NULL,
	`is_second_half` integer NOT NULL,
	`base_value_overrides` text NOT NULL,
	`group_id` text,
	`group_kind` text,
	`partner` text NOT NULL,
	`marker` text,
	`start_ms` integer,
	`start_beat` real,
	`length_beats` real,
	`note` text NOT NULL,
	FOREIGN KEY (`program_id`) REFERENCES `programs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `program_elements_program` ON `program_elements` (`program_id`,`position`);--> statement-breakpoint
CREATE TABLE `programs` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`discipline` text NOT NULL,
	`timing_mode` text NOT NULL,
	`scoring_rules` text NOT NULL,
	`tempo_bpm` integer NOT NULL,
	`signature` text NOT NULL,
	`bars` integer NOT NULL,
	`first_beat_ms` integer NOT NULL,
	`music_path` text,
	`music_name` text,
	`music_duration_ms` integer,
	`background_path` text,
	`background_opacity` real NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `strokes` (
	`id` text PRIMARY KEY NOT NULL,
	`program_id` text NOT NULL,
	`position` integer NOT NULL,
	`partner` text NOT NULL,
	`colour` text NOT NULL,
	`outline` text NOT NULL,
	`points` text NOT NULL,
	FOREIGN KEY (`program_id`) REFERENCES `programs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `strokes_program` ON `strokes` (`program_id`,`position`);--> statement-breakpoint
CREATE TABLE `settings` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
