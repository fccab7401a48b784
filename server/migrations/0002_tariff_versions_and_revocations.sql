CREATE TABLE `access_revocations` (
	`id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`user_id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`revoked_at` datetime(3) NOT NULL,
	CONSTRAINT `access_revocations_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
ALTER TABLE `managers` ADD `is_name_shared` boolean DEFAULT false NOT NULL;
--> statement-breakpoint
CREATE INDEX `access_revocations_age` ON `access_revocations` (`revoked_at`);
--> statement-breakpoint
ALTER TABLE `tariffs`
	ADD `valid_from` datetime(3) NOT NULL DEFAULT '1970-01-01',
	ADD `created_at` datetime(3) NOT NULL DEFAULT '1970-01-01',
	DROP PRIMARY KEY,
	ADD PRIMARY KEY(`home_id`,`valid_from`);
--> statement-breakpoint
ALTER TABLE `tariffs` ALTER `valid_from` DROP DEFAULT, ALTER `created_at` DROP DEFAULT;
