DROP INDEX `tasks_by_status`;--> statement-breakpoint
CREATE INDEX `tasks_by_status` ON `tasks` (`project_id`,`status`,`is_listed`,`visibility`,`due_date`,`assignee_id`,`is_assigned_to_clients`);--> statement-breakpoint
CREATE INDEX `notifications_by_project` ON `notifications` (`project_id`,`user_id`);