ALTER TABLE `tasks` ADD `fix_number` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `tasks` ADD `fix_comment_id` text;--> statement-breakpoint
ALTER TABLE `tasks` ADD `is_to_check` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `tasks` ADD `review` text;