ALTER TABLE `comments` ADD `performed_at` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `media` ADD `is_audience_locked` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `posts` ADD `is_audience_locked` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `posts` ADD `performed_at` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `tasks` ADD `reopenings` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `tasks` ADD `is_audience_locked` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `tasks` ADD `performed_at` text DEFAULT '' NOT NULL;--> statement-breakpoint
UPDATE `posts` SET `performed_at` = `created_at`;--> statement-breakpoint
UPDATE `comments` SET `performed_at` = `created_at`;--> statement-breakpoint
UPDATE `tasks` SET `performed_at` = `created_at`;--> statement-breakpoint
-- Earlier releases did not record who hid an item, so only a Pro widens any of them.
UPDATE `posts` SET `is_audience_locked` = true WHERE `visibility` = 'team';--> statement-breakpoint
UPDATE `tasks` SET `is_audience_locked` = true WHERE `visibility` = 'team';--> statement-breakpoint
UPDATE `media` SET `is_audience_locked` = true WHERE `visibility` = 'team' AND `parent_id` IS NULL;--> statement-breakpoint
-- An earlier decision keeps the title, notes, room and attachments that its task has now.
CREATE TEMPORARY TABLE `decision_files` AS
SELECT `tasks`.`id` AS `task_id`, `entry`.`key` AS `position`, `media`.*
FROM `tasks`, json_each(`tasks`.`media_ids`) AS `entry`
JOIN `media` ON `media`.`id` = `entry`.`value`
WHERE `tasks`.`decisions` <> '[]'
	AND `media`.`is_listed`
	AND `media`.`project_id` = `tasks`.`project_id`
	AND `media`.`visibility` IN ('everyone', `tasks`.`visibility`);--> statement-breakpoint
UPDATE `media` SET `is_locked` = true WHERE `id` IN (SELECT `id` FROM `decision_files`);--> statement-breakpoint
UPDATE `tasks` SET `decisions` = (
	SELECT json_group_array(json_set(
		`decision`.`value`,
		'$.title', `tasks`.`title`,
		'$.notes', `tasks`.`notes`,
		'$.roomId', `tasks`.`room_id`,
		'$.roomName', (SELECT `name` FROM `labels` WHERE `labels`.`id` = `tasks`.`room_id`),
		'$.mediaIds', json((
			SELECT json_group_array(`id` ORDER BY `position`)
			FROM `decision_files` WHERE `task_id` = `tasks`.`id`
		)),
		'$.documents', json((
			SELECT json_group_array(json_object(
				'mediaId', `id`,
				'versionNumber', `version_number`,
				'fileName', `file_name`,
				'mime', `mime`,
				'sizeBytes', `size_bytes`
			) ORDER BY `position`)
			FROM `decision_files` WHERE `task_id` = `tasks`.`id` AND `kind` = 'document'
		)),
		'$.receivedAt', `decision`.`value` ->> 'decidedAt'
	) ORDER BY `decision`.`key`)
	FROM json_each(`tasks`.`decisions`) AS `decision`
) WHERE `decisions` <> '[]';--> statement-breakpoint
DROP TABLE `decision_files`;
