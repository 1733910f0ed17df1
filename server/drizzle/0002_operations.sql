CREATE TABLE `pending_thumbnails` (
	`media_id` text PRIMARY KEY NOT NULL,
	FOREIGN KEY (`media_id`) REFERENCES `media`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `confirmed_time` (
	`id` integer PRIMARY KEY NOT NULL,
	`confirmed_at` text NOT NULL
);
--> statement-breakpoint
ALTER TABLE `queued_mail` ADD `attachments` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `queued_mail` ADD `is_urgent` integer DEFAULT false NOT NULL;--> statement-breakpoint
INSERT INTO `confirmed_time` SELECT 1, `last_used_at` FROM `sessions` ORDER BY `last_used_at` DESC LIMIT 1;
