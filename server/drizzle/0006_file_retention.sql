CREATE TABLE `deleted_account_sessions` (
	`refresh_token_hash` text PRIMARY KEY NOT NULL,
	`last_used_at` text NOT NULL
);
--> statement-breakpoint
ALTER TABLE `media` ADD `has_others_versions` integer DEFAULT false NOT NULL;--> statement-breakpoint
UPDATE `media` SET `has_others_versions` = true
WHERE `revised_by` <> `uploader_id` OR EXISTS (
	SELECT 1 FROM `media_versions`
	WHERE `media_versions`.`media_id` = `media`.`id` AND `media_versions`.`uploader_id` <> `media`.`uploader_id`
);--> statement-breakpoint
-- The files of deleted comments enter Recently deleted.
UPDATE `media` SET `deleted_at` = (SELECT `deleted_at` FROM `comments` WHERE `comments`.`id` = `media`.`parent_id`)
WHERE `parent_type` = 'comment' AND NOT `is_listed` AND `deleted_at` IS NULL;
