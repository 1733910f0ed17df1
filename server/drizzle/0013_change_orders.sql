ALTER TABLE `users` ADD `company_name` text;--> statement-breakpoint
ALTER TABLE `users` ADD `company_logo_key` text;--> statement-breakpoint
ALTER TABLE `projects` ADD `currency` text DEFAULT 'USD' NOT NULL;--> statement-breakpoint
ALTER TABLE `tasks` ADD `is_assigned_to_clients` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `tasks` ADD `price_cents` integer;--> statement-breakpoint
ALTER TABLE `tasks` ADD `added_day_count` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
UPDATE `tasks` SET `options` = (
	SELECT json_group_array(json_set(`option`.`value`, '$.priceCents', NULL) ORDER BY `option`.`key`)
	FROM json_each(`tasks`.`options`) AS `option`
) WHERE `options` <> '[]';--> statement-breakpoint
UPDATE `tasks` SET `decisions` = (
	SELECT json_group_array(json_set(
		`decision`.`value`,
		'$.answer', 'approved',
		'$.priceCents', NULL,
		'$.addedDayCount', 0,
		'$.signedName', NULL,
		'$.note', NULL,
		'$.isInPerson', json('false')
	) ORDER BY `decision`.`key`)
	FROM json_each(`tasks`.`decisions`) AS `decision`
) WHERE `decisions` <> '[]';
