CREATE TABLE `camps` (
	`id` text PRIMARY KEY NOT NULL,
	`opponent` text,
	`start_date` text NOT NULL,
	`weigh_in_date` text NOT NULL,
	`fight_date` text NOT NULL,
	`target_kg` real NOT NULL,
	`start_kg` real NOT NULL,
	`weight_class_id` text,
	`phases` text NOT NULL,
	`official_kg` real,
	`result` text
);
--> statement-breakpoint
CREATE TABLE `readiness_days` (
	`id` text PRIMARY KEY NOT NULL,
	`local_date` text NOT NULL,
	`score` integer,
	`sleep_min` integer,
	`sleep_source` text,
	`resting_hr` integer,
	`resting_hr_source` text,
	`hrv_ms` real,
	`hrv_metric` text,
	`hrv_source` text
);
--> statement-breakpoint
CREATE TABLE `weigh_ins` (
	`id` text PRIMARY KEY NOT NULL,
	`measured_at` text NOT NULL,
	`local_date` text NOT NULL,
	`kg` real NOT NULL
);
--> statement-breakpoint
CREATE INDEX `weigh_ins_by_date` ON `weigh_ins` (`local_date`,`measured_at`,`id`);--> statement-breakpoint
CREATE TABLE `gym_cache` (
	`kind` text NOT NULL,
	`id` text NOT NULL,
	`fetched_at_ms` integer NOT NULL,
	`value` text NOT NULL,
	PRIMARY KEY(`kind`, `id`)
);
--> statement-breakpoint
CREATE TABLE `gym_writes` (
	`type` text NOT NULL,
	`id` text NOT NULL,
	`gym_id` text NOT NULL,
	`payload` text NOT NULL,
	`updated_at` integer NOT NULL,
	`sync_state` text NOT NULL,
	PRIMARY KEY(`type`, `id`)
);
--> statement-breakpoint
CREATE TABLE `personal_bookings` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`start_at` text NOT NULL,
	`local_date` text NOT NULL,
	`reminder_min` text NOT NULL,
	`venue` text,
	`round_setup` text
);
--> statement-breakpoint
CREATE INDEX `personal_bookings_by_date` ON `personal_bookings` (`local_date`);--> statement-breakpoint
CREATE TABLE `batch_recipes` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`cooked_at` text NOT NULL,
	`total_kcal` real NOT NULL,
	`protein_g` real NOT NULL,
	`carb_g` real NOT NULL,
	`fat_g` real NOT NULL,
	`portion_count` integer NOT NULL,
	`ingredients` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `batch_recipes_by_date` ON `batch_recipes` (`cooked_at`);--> statement-breakpoint
CREATE TABLE `custom_foods` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`kcal` real NOT NULL,
	`protein_g` real NOT NULL,
	`carb_g` real NOT NULL,
	`fat_g` real NOT NULL,
	`serving_g` real,
	`barcode` text
);
--> statement-breakpoint
CREATE TABLE `food_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`consumed_at` text NOT NULL,
	`local_date` text NOT NULL,
	`name` text NOT NULL,
	`kcal` real NOT NULL,
	`protein_g` real NOT NULL,
	`carb_g` real NOT NULL,
	`fat_g` real NOT NULL,
	`source` text NOT NULL,
	`portion_of_id` text,
	`food_id` text,
	`quantity_g` real,
	`serving_label` text,
	`serving_count` real
);
--> statement-breakpoint
CREATE INDEX `food_entries_by_date` ON `food_entries` (`local_date`,`consumed_at`,`id`);--> statement-breakpoint
CREATE INDEX `food_entries_by_batch` ON `food_entries` (`portion_of_id`);--> statement-breakpoint
CREATE TABLE `nutrition_targets` (
	`id` text PRIMARY KEY NOT NULL,
	`kcal` real NOT NULL,
	`protein_g` real NOT NULL,
	`carb_g` real NOT NULL,
	`fat_g` real NOT NULL,
	`water_ml` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `water_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`consumed_at` text NOT NULL,
	`local_date` text NOT NULL,
	`ml` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `water_entries_by_date` ON `water_entries` (`local_date`,`consumed_at`);--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`role` text NOT NULL,
	`dob` text NOT NULL,
	`sex` text,
	`height_cm` real,
	`max_hr` integer NOT NULL,
	`resting_hr` integer,
	`weight_unit` text NOT NULL,
	`distance_unit` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `interval_plans` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`warm_up_sec` integer NOT NULL,
	`repeat_count` integer NOT NULL,
	`effort` text NOT NULL,
	`recovery` text NOT NULL,
	`cool_down_sec` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `recording_points` (
	`offset_sec` real PRIMARY KEY NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`accuracy_m` real
);
--> statement-breakpoint
CREATE TABLE `routes` (
	`id` text PRIMARY KEY NOT NULL,
	`segments` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`start_at` text NOT NULL,
	`local_date` text NOT NULL,
	`duration_sec` integer NOT NULL,
	`rpe` integer,
	`notes` text NOT NULL,
	`source` text NOT NULL,
	`rounds` text NOT NULL,
	`sparring_partner` text,
	`avg_hr` integer,
	`peak_hr` integer,
	`max_hr` integer,
	`template_id` text,
	`mode` text,
	`distance_m` real,
	`intervals` text
);
--> statement-breakpoint
CREATE INDEX `sessions_by_date` ON `sessions` (`local_date`,`start_at`,`id`);--> statement-breakpoint
CREATE INDEX `sessions_by_type` ON `sessions` (`type`,`local_date`,`start_at`,`id`);--> statement-breakpoint
CREATE TABLE `local_values` (
	`name` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `record_versions` (
	`type` text NOT NULL,
	`id` text NOT NULL,
	`updated_at` integer NOT NULL,
	`sync_state` text NOT NULL,
	PRIMARY KEY(`type`, `id`)
);
--> statement-breakpoint
CREATE INDEX `record_versions_by_state` ON `record_versions` (`sync_state`);--> statement-breakpoint
CREATE TABLE `auto_sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`status` text NOT NULL,
	`local_date` text NOT NULL,
	`start_ms` integer NOT NULL,
	`end_ms` integer NOT NULL,
	`low_since_ms` integer
);
--> statement-breakpoint
CREATE TABLE `heart_rate_samples` (
	`session_id` text NOT NULL,
	`offset_sec` integer NOT NULL,
	`bpm` integer NOT NULL,
	PRIMARY KEY(`session_id`, `offset_sec`)
);
--> statement-breakpoint
CREATE TABLE `heart_rate_series` (
	`id` text PRIMARY KEY NOT NULL,
	`bpm_by_second` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `templates` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`type` text NOT NULL,
	`round_count` integer NOT NULL,
	`work_sec` integer NOT NULL,
	`rest_sec` integer NOT NULL,
	`stations` text
);
