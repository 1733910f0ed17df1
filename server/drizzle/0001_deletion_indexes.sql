CREATE INDEX `media_by_deletion` ON `media` (`project_id`,`deleted_at`) WHERE "media"."deleted_at" is not null;--> statement-breakpoint
CREATE INDEX `posts_by_deletion` ON `posts` (`project_id`,`deleted_at`) WHERE "posts"."deleted_at" is not null;--> statement-breakpoint
CREATE INDEX `tasks_by_deletion` ON `tasks` (`project_id`,`deleted_at`) WHERE "tasks"."deleted_at" is not null;