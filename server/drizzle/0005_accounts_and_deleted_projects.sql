CREATE TABLE `email_confirmations` (
	`token_hash` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`expires_at` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `email_confirmations_by_user` ON `email_confirmations` (`user_id`);--> statement-breakpoint
ALTER TABLE `users` ADD `is_email_confirmed` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `projects` ADD `deleted_at` text;--> statement-breakpoint
CREATE INDEX `invites_by_email` ON `invites` (`email`);--> statement-breakpoint
CREATE INDEX `media_by_uploader` ON `media` (`uploader_id`);--> statement-breakpoint
CREATE INDEX `media_by_reviser` ON `media` (`revised_by`);--> statement-breakpoint
CREATE INDEX `media_versions_by_uploader` ON `media_versions` (`uploader_id`);--> statement-breakpoint
-- Accounts of 1.0.0 count as confirmed.
UPDATE `users` SET `is_email_confirmed` = true;
