CREATE TABLE `pdf_indexes` (
	`media_id` text NOT NULL,
	`version_number` integer NOT NULL,
	`status` text NOT NULL,
	`failure` text,
	`is_plan_detected` integer DEFAULT false NOT NULL,
	`queued_at` text NOT NULL,
	PRIMARY KEY(`media_id`, `version_number`),
	FOREIGN KEY (`media_id`) REFERENCES `media`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `pdf_indexes_pending` ON `pdf_indexes` (`queued_at`) WHERE "pdf_indexes"."status" = 'pending';--> statement-breakpoint
CREATE TABLE `pdf_pages` (
	`id` integer PRIMARY KEY NOT NULL,
	`media_id` text NOT NULL,
	`version_number` integer NOT NULL,
	`page_number` integer NOT NULL,
	`text` text NOT NULL,
	FOREIGN KEY (`media_id`) REFERENCES `media`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `pdf_pages_by_media` ON `pdf_pages` (`media_id`);--> statement-breakpoint
CREATE TABLE `sheets` (
	`media_id` text NOT NULL,
	`version_number` integer NOT NULL,
	`page_number` integer NOT NULL,
	`id` text NOT NULL,
	`former_id` text,
	`number` text,
	`title` text,
	`printed_number` text,
	`printed_title` text,
	`change` text,
	`date_regions` text NOT NULL,
	`image_key` text,
	`thumbnail_key` text,
	`width` integer DEFAULT 0 NOT NULL,
	`height` integer DEFAULT 0 NOT NULL,
	`fingerprint` blob,
	PRIMARY KEY(`media_id`, `version_number`, `page_number`),
	FOREIGN KEY (`media_id`) REFERENCES `media`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `sheets_by_id` ON `sheets` (`id`);--> statement-breakpoint
ALTER TABLE `media` ADD `version_note` text;--> statement-breakpoint
ALTER TABLE `media` ADD `plan_choice` integer;--> statement-breakpoint
ALTER TABLE `media` ADD `sheet_set` text;--> statement-breakpoint
ALTER TABLE `media` ADD `pin` text;--> statement-breakpoint
ALTER TABLE `media_versions` ADD `version_note` text;--> statement-breakpoint
ALTER TABLE `notifications` ADD `note` text;--> statement-breakpoint
ALTER TABLE `tasks` ADD `pin` text;--> statement-breakpoint
CREATE VIRTUAL TABLE `pdf_page_words` USING fts5(`text`, content='pdf_pages', content_rowid='id', tokenize='unicode61 remove_diacritics 2');--> statement-breakpoint
CREATE TRIGGER `pdf_pages_insert` AFTER INSERT ON `pdf_pages` BEGIN
	INSERT INTO `pdf_page_words` (`rowid`, `text`) VALUES (new.`id`, new.`text`);
END;--> statement-breakpoint
CREATE TRIGGER `pdf_pages_delete` AFTER DELETE ON `pdf_pages` BEGIN
	INSERT INTO `pdf_page_words` (`pdf_page_words`, `rowid`, `text`) VALUES ('delete', old.`id`, old.`text`);
END;--> statement-breakpoint
-- Queues every stored version of every PDF for the indexing job.
INSERT INTO `pdf_indexes` (`media_id`, `version_number`, `status`, `queued_at`)
SELECT `id`, `version_number`, 'pending', coalesce(`revised_at`, `created_at`) FROM `media` WHERE `mime` = 'application/pdf'
UNION ALL
SELECT `media_id`, `version_number`, 'pending', `created_at` FROM `media_versions` WHERE `mime` = 'application/pdf';
