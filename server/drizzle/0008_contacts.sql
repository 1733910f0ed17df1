CREATE TABLE `contact_notices` (
	`contact_id` text NOT NULL,
	`task_id` text NOT NULL,
	`kind` text NOT NULL,
	`is_urgent` integer NOT NULL,
	`created_at` text NOT NULL,
	PRIMARY KEY(`contact_id`, `task_id`, `kind`),
	FOREIGN KEY (`contact_id`) REFERENCES `contacts`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`task_id`) REFERENCES `tasks`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `contact_notices_by_task` ON `contact_notices` (`task_id`);--> statement-breakpoint
CREATE TABLE `contacts` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`trade` text,
	`phone` text,
	`email` text,
	`is_invitee` integer DEFAULT false NOT NULL,
	`link_issued_at` text,
	`is_link_revoked` integer DEFAULT false NOT NULL,
	`is_mail_stopped` integer DEFAULT false NOT NULL,
	`last_mailed_at` text,
	`managed_by` text NOT NULL,
	`joined_user_id` text,
	`removed_at` text,
	FOREIGN KEY (`id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`managed_by`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`joined_user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `contacts_by_project` ON `contacts` (`project_id`);--> statement-breakpoint
CREATE INDEX `contacts_by_email` ON `contacts` (`email`);--> statement-breakpoint
CREATE TABLE `job_tokens` (
	`token_hash` text PRIMARY KEY NOT NULL,
	`contact_id` text NOT NULL,
	`channel` text NOT NULL,
	`is_revoked` integer DEFAULT false NOT NULL,
	`created_by` text NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`contact_id`) REFERENCES `contacts`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`created_by`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `job_tokens_by_contact` ON `job_tokens` (`contact_id`);--> statement-breakpoint
CREATE INDEX `job_tokens_by_creator` ON `job_tokens` (`created_by`,`created_at`);--> statement-breakpoint
ALTER TABLE `users` ADD `phone` text;--> statement-breakpoint
ALTER TABLE `media` ADD `is_shared_with_trades` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `memberships` ADD `trade` text;--> statement-breakpoint
ALTER TABLE `memberships` ADD `contact_phone` text;--> statement-breakpoint
ALTER TABLE `projects` ADD `site_notes` text;--> statement-breakpoint
ALTER TABLE `tasks` ADD `assigned_by` text REFERENCES users(id);--> statement-breakpoint
ALTER TABLE `tasks` ADD `confirmation` text;--> statement-breakpoint
ALTER TABLE `tasks` ADD `moved_from` text;--> statement-breakpoint
CREATE INDEX `tasks_by_assignee` ON `tasks` (`assignee_id`,`project_id`);--> statement-breakpoint
-- An open invite is assignable through a contact with the invite's id.
INSERT INTO `users` (`id`, `name`, `created_at`)
SELECT `id`, substr(`email`, 1, instr(`email`, '@') - 1), strftime('%Y-%m-%dT%H:%M:%fZ', 'now')
FROM `invites` WHERE `status` = 'pending';--> statement-breakpoint
INSERT INTO `contacts` (`id`, `project_id`, `email`, `is_invitee`, `managed_by`)
SELECT `id`, `project_id`, `email`, true, `invited_by` FROM `invites` WHERE `status` = 'pending';
