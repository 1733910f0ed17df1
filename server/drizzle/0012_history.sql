CREATE TABLE `activities` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`project_id` text NOT NULL,
	`version` integer NOT NULL,
	`visibility` text NOT NULL,
	`is_listed` integer NOT NULL,
	`created_at` text NOT NULL,
	`deleted_at` text,
	`task_id` text NOT NULL,
	`actor_id` text,
	`field` text NOT NULL,
	`old_value` text,
	`new_value` text,
	`reason` text,
	`is_overwrite` integer NOT NULL,
	`is_always_team_only` integer NOT NULL,
	`performed_at` text NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`task_id`) REFERENCES `tasks`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`actor_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `activities_id_unique` ON `activities` (`id`);--> statement-breakpoint
CREATE INDEX `activities_by_project` ON `activities` (`project_id`);--> statement-breakpoint
CREATE INDEX `activities_by_version` ON `activities` (`project_id`,`version`);--> statement-breakpoint
CREATE INDEX `activities_by_task` ON `activities` (`task_id`);--> statement-breakpoint
CREATE TABLE `calendar_links` (
	`user_id` text PRIMARY KEY NOT NULL,
	`token_hash` text NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `calendar_links_tokenHash_unique` ON `calendar_links` (`token_hash`);--> statement-breakpoint
CREATE TABLE `notification_tasks` (
	`notification_id` text NOT NULL,
	`task_id` text NOT NULL,
	`kind` text NOT NULL,
	`old_dates` text,
	`new_dates` text NOT NULL,
	PRIMARY KEY(`notification_id`, `task_id`),
	FOREIGN KEY (`notification_id`) REFERENCES `notifications`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`task_id`) REFERENCES `tasks`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `notification_tasks_by_task` ON `notification_tasks` (`task_id`);--> statement-breakpoint
CREATE TABLE `quiet_hours` (
	`user_id` text PRIMARY KEY NOT NULL,
	`start_time` text NOT NULL,
	`end_time` text NOT NULL,
	`time_zone` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
