CREATE TABLE `idempotency_keys` (
	`user_id` text NOT NULL,
	`key` text NOT NULL,
	PRIMARY KEY(`user_id`, `key`)
);
--> statement-breakpoint
CREATE TABLE `queued_mail` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`reference_id` text NOT NULL,
	`to` text NOT NULL,
	`subject` text NOT NULL,
	`text` text NOT NULL,
	`html` text NOT NULL,
	`attempt_count` integer DEFAULT 0 NOT NULL,
	`next_attempt_at` text NOT NULL,
	`queued_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `queued_mail_by_next_attempt` ON `queued_mail` (`next_attempt_at`);--> statement-breakpoint
CREATE INDEX `queued_mail_by_reference` ON `queued_mail` (`reference_id`);--> statement-breakpoint
CREATE TABLE `undelivered_mail` (
	`reference_id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `media_references` (
	`media_id` text NOT NULL,
	`parent_type` text NOT NULL,
	`parent_id` text NOT NULL,
	PRIMARY KEY(`media_id`, `parent_type`, `parent_id`),
	FOREIGN KEY (`media_id`) REFERENCES `media`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `media_references_by_parent` ON `media_references` (`parent_id`);--> statement-breakpoint
CREATE TABLE `access_tokens` (
	`token_hash` text PRIMARY KEY NOT NULL,
	`session_id` text NOT NULL,
	`expires_at` text NOT NULL,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `access_tokens_by_session` ON `access_tokens` (`session_id`);--> statement-breakpoint
CREATE TABLE `passkey_challenges` (
	`challenge_hash` text PRIMARY KEY NOT NULL,
	`user_id` text,
	`expires_at` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `passkeys` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`credential_id` text NOT NULL,
	`public_key` blob NOT NULL,
	`signature_count` integer NOT NULL,
	`aaguid` text NOT NULL,
	`created_at` text NOT NULL,
	`last_used_at` text,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `passkeys_credentialId_unique` ON `passkeys` (`credential_id`);--> statement-breakpoint
CREATE INDEX `passkeys_by_user` ON `passkeys` (`user_id`);--> statement-breakpoint
CREATE TABLE `password_resets` (
	`token_hash` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`expires_at` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `password_resets_by_user` ON `password_resets` (`user_id`);--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`refresh_token_hash` text NOT NULL,
	`last_used_at` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sessions_refreshTokenHash_unique` ON `sessions` (`refresh_token_hash`);--> statement-breakpoint
CREATE INDEX `sessions_by_user` ON `sessions` (`user_id`);--> statement-breakpoint
CREATE TABLE `users` (
	`id` text PRIMARY KEY NOT NULL,
	`email` text,
	`name` text NOT NULL,
	`password_hash` text,
	`avatar_key` text,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `users_email_unique` ON `users` (`email`);--> statement-breakpoint
CREATE TABLE `comments` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`project_id` text NOT NULL,
	`version` integer NOT NULL,
	`visibility` text NOT NULL,
	`is_listed` integer NOT NULL,
	`created_at` text NOT NULL,
	`deleted_at` text,
	`media_ids` text NOT NULL,
	`team_media_ids` text NOT NULL,
	`parent_type` text NOT NULL,
	`parent_id` text NOT NULL,
	`author_id` text NOT NULL,
	`text` text NOT NULL,
	`mentioned_user_ids` text NOT NULL,
	`edited_at` text,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`author_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `comments_id_unique` ON `comments` (`id`);--> statement-breakpoint
CREATE INDEX `comments_by_project` ON `comments` (`project_id`);--> statement-breakpoint
CREATE INDEX `comments_by_version` ON `comments` (`project_id`,`version`);--> statement-breakpoint
CREATE INDEX `comments_by_creation` ON `comments` (`project_id`,`created_at`,`is_listed`,`visibility`,`author_id`);--> statement-breakpoint
CREATE INDEX `comments_by_parent` ON `comments` (`parent_id`);--> statement-breakpoint
CREATE TABLE `invite_tokens` (
	`token_hash` text PRIMARY KEY NOT NULL,
	`invite_id` text NOT NULL,
	`channel` text NOT NULL,
	`is_replaced` integer DEFAULT false NOT NULL,
	`created_by` text NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`invite_id`) REFERENCES `invites`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`created_by`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `invite_tokens_by_invite` ON `invite_tokens` (`invite_id`);--> statement-breakpoint
CREATE INDEX `invite_tokens_by_creator` ON `invite_tokens` (`created_by`,`created_at`);--> statement-breakpoint
CREATE TABLE `invites` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`email` text NOT NULL,
	`role` text NOT NULL,
	`status` text NOT NULL,
	`expires_at` text NOT NULL,
	`invited_by` text NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`invited_by`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `invites_by_project` ON `invites` (`project_id`,`email`);--> statement-breakpoint
CREATE TABLE `media` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`project_id` text NOT NULL,
	`version` integer NOT NULL,
	`visibility` text NOT NULL,
	`is_listed` integer NOT NULL,
	`created_at` text NOT NULL,
	`deleted_at` text,
	`mime` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`width` integer,
	`height` integer,
	`storage_key` text NOT NULL,
	`feed_thumbnail_key` text,
	`grid_thumbnail_key` text,
	`uploader_id` text NOT NULL,
	`file_name` text NOT NULL,
	`kind` text NOT NULL,
	`room_id` text,
	`category_id` text,
	`version_number` integer DEFAULT 1 NOT NULL,
	`revised_by` text,
	`revised_at` text,
	`is_unclaimed` integer DEFAULT false NOT NULL,
	`is_locked` integer DEFAULT false NOT NULL,
	`parent_type` text,
	`parent_id` text,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`uploader_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`revised_by`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `media_id_unique` ON `media` (`id`);--> statement-breakpoint
CREATE INDEX `media_by_project` ON `media` (`project_id`);--> statement-breakpoint
CREATE INDEX `media_by_version` ON `media` (`project_id`,`version`);--> statement-breakpoint
CREATE INDEX `media_by_kind` ON `media` (`project_id`,`kind`);--> statement-breakpoint
CREATE INDEX `media_by_parent` ON `media` (`parent_id`);--> statement-breakpoint
CREATE TABLE `media_versions` (
	`mime` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`width` integer,
	`height` integer,
	`storage_key` text NOT NULL,
	`feed_thumbnail_key` text,
	`grid_thumbnail_key` text,
	`media_id` text NOT NULL,
	`version_number` integer NOT NULL,
	`file_name` text NOT NULL,
	`uploader_id` text NOT NULL,
	`created_at` text NOT NULL,
	PRIMARY KEY(`media_id`, `version_number`),
	FOREIGN KEY (`media_id`) REFERENCES `media`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`uploader_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `share_links` (
	`token_hash` text PRIMARY KEY NOT NULL,
	`media_id` text NOT NULL,
	`created_by` text NOT NULL,
	`expires_at` text NOT NULL,
	FOREIGN KEY (`media_id`) REFERENCES `media`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`created_by`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `share_links_by_media` ON `share_links` (`media_id`);--> statement-breakpoint
CREATE TABLE `former_members` (
	`project_id` text NOT NULL,
	`user_id` text NOT NULL,
	PRIMARY KEY(`project_id`, `user_id`),
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `former_members_by_user` ON `former_members` (`user_id`);--> statement-breakpoint
CREATE TABLE `memberships` (
	`project_id` text NOT NULL,
	`user_id` text NOT NULL,
	`role` text NOT NULL,
	`version` integer NOT NULL,
	`joined_at` text NOT NULL,
	`last_read_at` text NOT NULL,
	PRIMARY KEY(`project_id`, `user_id`),
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `memberships_by_user` ON `memberships` (`user_id`);--> statement-breakpoint
CREATE TABLE `muted_notification_kinds` (
	`user_id` text NOT NULL,
	`kind` text NOT NULL,
	PRIMARY KEY(`user_id`, `kind`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `notifications` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`user_id` text NOT NULL,
	`project_id` text NOT NULL,
	`kind` text NOT NULL,
	`ref_type` text NOT NULL,
	`ref_id` text NOT NULL,
	`source_id` text NOT NULL,
	`actor_id` text,
	`due_text` text,
	`read` integer DEFAULT false NOT NULL,
	`email_check_at` text,
	`created_at` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`actor_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `notifications_id_unique` ON `notifications` (`id`);--> statement-breakpoint
CREATE INDEX `notifications_by_user` ON `notifications` (`user_id`);--> statement-breakpoint
CREATE INDEX `notifications_by_read_state` ON `notifications` (`user_id`,`read`);--> statement-breakpoint
CREATE INDEX `notifications_by_source` ON `notifications` (`source_id`);--> statement-breakpoint
CREATE INDEX `notifications_by_email_check` ON `notifications` (`email_check_at`) WHERE "notifications"."email_check_at" is not null;--> statement-breakpoint
CREATE TABLE `push_devices` (
	`token` text PRIMARY KEY NOT NULL,
	`session_id` text NOT NULL,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `push_devices_sessionId_unique` ON `push_devices` (`session_id`);--> statement-breakpoint
CREATE TABLE `posts` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`project_id` text NOT NULL,
	`version` integer NOT NULL,
	`visibility` text NOT NULL,
	`is_listed` integer NOT NULL,
	`created_at` text NOT NULL,
	`deleted_at` text,
	`media_ids` text NOT NULL,
	`team_media_ids` text NOT NULL,
	`author_id` text NOT NULL,
	`text` text NOT NULL,
	`room_id` text NOT NULL,
	`category_id` text NOT NULL,
	`mentioned_user_ids` text NOT NULL,
	`comment_count` integer DEFAULT 0 NOT NULL,
	`edited_at` text,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`author_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `posts_id_unique` ON `posts` (`id`);--> statement-breakpoint
CREATE INDEX `posts_by_project` ON `posts` (`project_id`);--> statement-breakpoint
CREATE INDEX `posts_by_version` ON `posts` (`project_id`,`version`);--> statement-breakpoint
CREATE INDEX `posts_by_creation` ON `posts` (`project_id`,`created_at`,`is_listed`,`visibility`,`author_id`);--> statement-breakpoint
CREATE TABLE `labels` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`project_id` text NOT NULL,
	`kind` text NOT NULL,
	`name` text NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `labels_id_unique` ON `labels` (`id`);--> statement-breakpoint
CREATE INDEX `labels_by_project` ON `labels` (`project_id`,`kind`);--> statement-breakpoint
CREATE TABLE `projects` (
	`id` text PRIMARY KEY NOT NULL,
	`owner_id` text NOT NULL,
	`name` text NOT NULL,
	`site_label` text,
	`time_zone` text NOT NULL,
	`archived` integer DEFAULT false NOT NULL,
	`last_task_number` integer DEFAULT 0 NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`owner_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `reminder_markers` (
	`task_id` text NOT NULL,
	`user_id` text NOT NULL,
	`kind` text NOT NULL,
	PRIMARY KEY(`task_id`, `user_id`, `kind`),
	FOREIGN KEY (`task_id`) REFERENCES `tasks`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `revisions` (
	`project_id` text NOT NULL,
	`version` integer NOT NULL,
	`id` text NOT NULL,
	PRIMARY KEY(`project_id`, `version`),
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `tombstones` (
	`project_id` text NOT NULL,
	`collection` text NOT NULL,
	`audience` text NOT NULL,
	`row_id` text NOT NULL,
	`version` integer NOT NULL,
	PRIMARY KEY(`row_id`, `project_id`, `collection`, `audience`),
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `tombstones_by_version` ON `tombstones` (`project_id`,`collection`,`audience`,`version`);--> statement-breakpoint
CREATE TABLE `tasks` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`project_id` text NOT NULL,
	`version` integer NOT NULL,
	`visibility` text NOT NULL,
	`is_listed` integer NOT NULL,
	`created_at` text NOT NULL,
	`deleted_at` text,
	`media_ids` text NOT NULL,
	`team_media_ids` text NOT NULL,
	`number` integer NOT NULL,
	`title` text NOT NULL,
	`notes` text,
	`type` text NOT NULL,
	`status` text NOT NULL,
	`assignee_id` text,
	`due_date` text,
	`due_time` text,
	`due_at` text,
	`tags` text NOT NULL,
	`room_id` text,
	`options` text NOT NULL,
	`decisions` text NOT NULL,
	`comment_count` integer DEFAULT 0 NOT NULL,
	`created_by` text NOT NULL,
	`completed_at` text,
	`completed_by` text,
	`reminder_sent_at` text,
	`reminder_check_at` text,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`assignee_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`created_by`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`completed_by`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `tasks_id_unique` ON `tasks` (`id`);--> statement-breakpoint
CREATE INDEX `tasks_by_project` ON `tasks` (`project_id`);--> statement-breakpoint
CREATE INDEX `tasks_by_version` ON `tasks` (`project_id`,`version`);--> statement-breakpoint
CREATE INDEX `tasks_by_status` ON `tasks` (`project_id`,`status`,`is_listed`,`visibility`,`due_date`);--> statement-breakpoint
CREATE INDEX `tasks_by_reminder_check` ON `tasks` (`reminder_check_at`) WHERE "tasks"."reminder_check_at" is not null;