CREATE TABLE `craving_logs` (
	`id` text PRIMARY KEY NOT NULL,
	`habit_id` text NOT NULL,
	`at` integer NOT NULL,
	`intensity` integer,
	`trigger` text,
	`note` text NOT NULL,
	`outcome` text NOT NULL,
	`via_sos` integer NOT NULL,
	FOREIGN KEY (`habit_id`) REFERENCES `habits`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `craving_logs_by_time` ON `craving_logs` (`at`,`habit_id`,`trigger`,`outcome`,`intensity`);--> statement-breakpoint
CREATE INDEX `craving_logs_by_habit` ON `craving_logs` (`habit_id`,`at`);--> statement-breakpoint
CREATE INDEX `craving_logs_by_outcome` ON `craving_logs` (`habit_id`,`outcome`,`at`);--> statement-breakpoint
CREATE TABLE `habits` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`label` text,
	`streak_start` integer NOT NULL,
	`created_at` integer NOT NULL,
	`daily_spend` real NOT NULL,
	`daily_amount` real,
	`unit` text,
	`status` text NOT NULL,
	`longest_streak_sec` integer NOT NULL,
	`celebrated_hours` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `plan_answers` (
	`habit_id` text PRIMARY KEY NOT NULL,
	`answers` text NOT NULL,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`habit_id`) REFERENCES `habits`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `plan_quotas` (
	`habit_id` text NOT NULL,
	`date` text NOT NULL,
	`count` integer NOT NULL,
	PRIMARY KEY(`habit_id`, `date`),
	FOREIGN KEY (`habit_id`) REFERENCES `habits`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `plans` (
	`id` text PRIMARY KEY NOT NULL,
	`habit_id` text NOT NULL,
	`created_at` integer NOT NULL,
	`sections` text NOT NULL,
	`model_version` text NOT NULL,
	`completed_steps` text NOT NULL,
	FOREIGN KEY (`habit_id`) REFERENCES `habits`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `plans_habit_id_unique` ON `plans` (`habit_id`);--> statement-breakpoint
CREATE TABLE `streak_records` (
	`id` text PRIMARY KEY NOT NULL,
	`habit_id` text NOT NULL,
	`started_at` integer NOT NULL,
	`ended_at` integer NOT NULL,
	`length_sec` integer NOT NULL,
	`ended_by` text NOT NULL,
	`daily_spend` real NOT NULL,
	`note` text NOT NULL,
	FOREIGN KEY (`habit_id`) REFERENCES `habits`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `streak_records_by_habit` ON `streak_records` (`habit_id`,`ended_at`,`started_at`);--> statement-breakpoint
CREATE TABLE `voice_reasons` (
	`file_name` text PRIMARY KEY NOT NULL,
	`duration_sec` integer NOT NULL,
	`recorded_at` integer NOT NULL,
	`levels` text NOT NULL
);
