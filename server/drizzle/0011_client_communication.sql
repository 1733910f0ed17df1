CREATE TABLE `thread_reads` (
	`project_id` text NOT NULL,
	`user_id` text NOT NULL,
	`thread_id` text NOT NULL,
	`read_at` text NOT NULL,
	PRIMARY KEY(`project_id`, `user_id`, `thread_id`),
	FOREIGN KEY (`project_id`,`user_id`) REFERENCES `memberships`(`project_id`,`user_id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
ALTER TABLE `comments` ADD `needs_reply` integer DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX `comments_needing_reply` ON `comments` (`project_id`,`needs_reply`);--> statement-breakpoint
ALTER TABLE `posts` ADD `kind` text DEFAULT 'message' NOT NULL;--> statement-breakpoint
ALTER TABLE `posts` ADD `notifies_clients` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `posts` ADD `client_views` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `posts` ADD `needs_reply` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `posts` ADD `shared_at` text;--> statement-breakpoint
ALTER TABLE `posts` ADD `client_arrived_at` text GENERATED ALWAYS AS (coalesce(shared_at, created_at)) VIRTUAL;--> statement-breakpoint
CREATE INDEX `posts_needing_reply` ON `posts` (`project_id`,`needs_reply`);--> statement-breakpoint
CREATE INDEX `posts_by_client_arrival` ON `posts` (`project_id`,`client_arrived_at`);--> statement-breakpoint
ALTER TABLE `projects` ADD `cover_media_id` text;--> statement-breakpoint
ALTER TABLE `projects` ADD `update_reminder_date` text;--> statement-breakpoint
ALTER TABLE `tasks` ADD `source_post_id` text;--> statement-breakpoint
ALTER TABLE `tasks` ADD `is_source_team_only` integer DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX `tasks_by_source_post` ON `tasks` (`source_post_id`) WHERE "tasks"."source_post_id" is not null;