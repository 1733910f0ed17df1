ALTER TABLE `users` ADD `mail_count` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `users` ADD `mail_count_date` text;