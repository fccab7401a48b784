CREATE TABLE `jobs` (
	`id` varchar(64) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`type` varchar(64) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`payload` mediumtext character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`run_at` datetime(3) NOT NULL,
	`lease_expires_at` datetime(3),
	`attempt_count` int NOT NULL DEFAULT 0,
	CONSTRAINT `jobs_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `alarms` (
	`id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`home_id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`device_id` varchar(36) character set ascii collate ascii_bin,
	`device_name` varchar(80) character set utf8mb4 collate utf8mb4_bin,
	`room_name` varchar(80) character set utf8mb4 collate utf8mb4_bin,
	`type` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`state` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`raised_at` datetime(3) NOT NULL,
	`trigger_id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`triggered_at` datetime(3) NOT NULL,
	`cleared_at` datetime(3),
	`silenced_at` datetime(3),
	`ack_by` varchar(36) character set ascii collate ascii_bin,
	`acknowledged_at` datetime(3),
	`resolved_by` varchar(36) character set ascii collate ascii_bin,
	`resolved_at` datetime(3),
	`note` varchar(1000) character set utf8mb4 collate utf8mb4_bin,
	`forwarded` boolean NOT NULL,
	`offline_cause` varchar(36) character set ascii collate ascii_bin,
	`shutoff` mediumtext character set utf8mb4 collate utf8mb4_bin,
	`escalates_at` datetime(3),
	`notify_at` datetime(3) NOT NULL,
	`open_source` varchar(36) character set ascii collate ascii_bin GENERATED ALWAYS AS (if(resolved_at is null, coalesce(device_id, offline_cause, type), null)) STORED,
	CONSTRAINT `alarms_id` PRIMARY KEY(`id`),
	CONSTRAINT `alarms_open` UNIQUE(`home_id`,`open_source`,`type`)
);
--> statement-breakpoint
CREATE TABLE `associations` (
	`id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`name` varchar(80) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`join_code` varchar(8) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	CONSTRAINT `associations_id` PRIMARY KEY(`id`),
	CONSTRAINT `associations_join_code` UNIQUE(`join_code`)
);
--> statement-breakpoint
CREATE TABLE `forwarded_alarms` (
	`id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`association_id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`unit_id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`alarm_id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`unit_name` varchar(80) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`type` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`room_name` varchar(80) character set utf8mb4 collate utf8mb4_bin,
	`raised_at` datetime(3) NOT NULL,
	`is_over` boolean NOT NULL,
	`is_silenced` boolean NOT NULL,
	`relay_until` datetime(3) NOT NULL,
	CONSTRAINT `forwarded_alarms_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `managers` (
	`association_id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`user_id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	CONSTRAINT `managers_association_id_user_id_pk` PRIMARY KEY(`association_id`,`user_id`)
);
--> statement-breakpoint
CREATE TABLE `units` (
	`id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`association_id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`home_id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`name` varchar(80) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`joined_at` datetime(3) NOT NULL,
	`silenced_through_id` varchar(36) character set ascii collate ascii_bin,
	`smoke_notified_at` datetime(3),
	`water_check_requested_at` datetime(3),
	CONSTRAINT `units_id` PRIMARY KEY(`id`),
	CONSTRAINT `units_home` UNIQUE(`home_id`)
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`user_id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`expires_at` datetime(3) NOT NULL,
	CONSTRAINT `sessions_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `sign_in_codes` (
	`email` varchar(254) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`code_hash` varchar(64) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`language` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`failed_attempt_count` int NOT NULL,
	`expires_at` datetime(3) NOT NULL,
	CONSTRAINT `sign_in_codes_email` PRIMARY KEY(`email`)
);
--> statement-breakpoint
CREATE TABLE `building_links` (
	`home_id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`valve_cmd` boolean NOT NULL DEFAULT false,
	`silence_cmd` boolean NOT NULL DEFAULT false,
	`status_read` boolean NOT NULL DEFAULT false,
	`last_command` mediumtext character set utf8mb4 collate utf8mb4_bin,
	CONSTRAINT `building_links_home_id` PRIMARY KEY(`home_id`)
);
--> statement-breakpoint
CREATE TABLE `devices` (
	`id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`home_id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`room_id` varchar(36) character set ascii collate ascii_bin,
	`external_id` varchar(64) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`type` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`name` varchar(80) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`hardware` mediumtext character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`polarity` varchar(36) character set ascii collate ascii_bin,
	`last_test` mediumtext character set utf8mb4 collate utf8mb4_bin,
	`last_report` mediumtext character set utf8mb4 collate utf8mb4_bin,
	CONSTRAINT `devices_id` PRIMARY KEY(`id`),
	CONSTRAINT `devices_external_id` UNIQUE(`home_id`,`external_id`,`type`)
);
--> statement-breakpoint
CREATE TABLE `history_events` (
	`id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`home_id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`at` datetime(3) NOT NULL,
	`category` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`device_id` varchar(36) character set ascii collate ascii_bin,
	`device_type` varchar(36) character set ascii collate ascii_bin,
	`device_name` varchar(80) character set utf8mb4 collate utf8mb4_bin,
	`room_name` varchar(80) character set utf8mb4 collate utf8mb4_bin,
	`actor_id` varchar(36) character set ascii collate ascii_bin,
	`details` mediumtext character set utf8mb4 collate utf8mb4_bin NOT NULL,
	CONSTRAINT `history_events_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `homes` (
	`id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`name` varchar(80) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`address` varchar(200) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`timezone` varchar(64) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`price_area` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`coordinates` mediumtext character set utf8mb4 collate utf8mb4_bin,
	`association_id` varchar(36) character set ascii collate ascii_bin,
	`owner_id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	CONSTRAINT `homes_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `hub_event_receipts` (
	`serial` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`event_id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`received_at` datetime(3) NOT NULL,
	CONSTRAINT `hub_event_receipts_serial_event_id_pk` PRIMARY KEY(`serial`,`event_id`)
);
--> statement-breakpoint
CREATE TABLE `hubs` (
	`serial` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`secret_hash` varchar(64) character set utf8mb4 collate utf8mb4_bin,
	`home_id` varchar(36) character set ascii collate ascii_bin,
	`was_claimed` boolean NOT NULL DEFAULT false,
	`firmware` varchar(40) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`config_version` int NOT NULL DEFAULT 0,
	`status` mediumtext character set utf8mb4 collate utf8mb4_bin,
	`instance_id` varchar(36) character set ascii collate ascii_bin,
	`last_seen` datetime(3),
	`offline_alarm_due_at` datetime(3),
	CONSTRAINT `hubs_serial` PRIMARY KEY(`serial`),
	CONSTRAINT `hubs_home` UNIQUE(`home_id`)
);
--> statement-breakpoint
CREATE TABLE `memberships` (
	`id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`home_id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`user_id` varchar(36) character set ascii collate ascii_bin,
	`email` varchar(254) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`role` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`invited_by_name` varchar(254) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`invited_at` datetime(3) NOT NULL,
	CONSTRAINT `memberships_id` PRIMARY KEY(`id`),
	CONSTRAINT `memberships_home_email` UNIQUE(`home_id`,`email`)
);
--> statement-breakpoint
CREATE TABLE `protection_settings` (
	`home_id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`settings` mediumtext character set utf8mb4 collate utf8mb4_bin NOT NULL,
	CONSTRAINT `protection_settings_home_id` PRIMARY KEY(`home_id`)
);
--> statement-breakpoint
CREATE TABLE `rate_limits` (
	`name` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`subject` varchar(254) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`attempt_count` int NOT NULL,
	`expires_at` datetime(3) NOT NULL,
	CONSTRAINT `rate_limits_name_subject_pk` PRIMARY KEY(`name`,`subject`)
);
--> statement-breakpoint
CREATE TABLE `rooms` (
	`id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`home_id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`name` varchar(80) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`is_frost_warning_enabled` boolean NOT NULL,
	CONSTRAINT `rooms_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `users` (
	`id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`email` varchar(254) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`display_name` varchar(80) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`phone` varchar(20) character set utf8mb4 collate utf8mb4_bin,
	`language` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`preferences` mediumtext character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `users_id` PRIMARY KEY(`id`),
	CONSTRAINT `users_email` UNIQUE(`email`)
);
--> statement-breakpoint
ALTER TABLE `alarms` ADD CONSTRAINT `alarms_home_id_homes_id_fk` FOREIGN KEY (`home_id`) REFERENCES `homes`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `forwarded_alarms` ADD CONSTRAINT `forwarded_alarms_association_id_associations_id_fk` FOREIGN KEY (`association_id`) REFERENCES `associations`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `forwarded_alarms` ADD CONSTRAINT `forwarded_alarms_unit_id_units_id_fk` FOREIGN KEY (`unit_id`) REFERENCES `units`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `managers` ADD CONSTRAINT `managers_association_id_associations_id_fk` FOREIGN KEY (`association_id`) REFERENCES `associations`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `managers` ADD CONSTRAINT `managers_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `units` ADD CONSTRAINT `units_association_id_associations_id_fk` FOREIGN KEY (`association_id`) REFERENCES `associations`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `units` ADD CONSTRAINT `units_home_id_homes_id_fk` FOREIGN KEY (`home_id`) REFERENCES `homes`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `sessions` ADD CONSTRAINT `sessions_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `building_links` ADD CONSTRAINT `building_links_home_id_homes_id_fk` FOREIGN KEY (`home_id`) REFERENCES `homes`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `devices` ADD CONSTRAINT `devices_home_id_homes_id_fk` FOREIGN KEY (`home_id`) REFERENCES `homes`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `devices` ADD CONSTRAINT `devices_room_id_rooms_id_fk` FOREIGN KEY (`room_id`) REFERENCES `rooms`(`id`) ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `history_events` ADD CONSTRAINT `history_events_home_id_homes_id_fk` FOREIGN KEY (`home_id`) REFERENCES `homes`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `homes` ADD CONSTRAINT `homes_owner_id_users_id_fk` FOREIGN KEY (`owner_id`) REFERENCES `users`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `hubs` ADD CONSTRAINT `hubs_home_id_homes_id_fk` FOREIGN KEY (`home_id`) REFERENCES `homes`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `memberships` ADD CONSTRAINT `memberships_home_id_homes_id_fk` FOREIGN KEY (`home_id`) REFERENCES `homes`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `memberships` ADD CONSTRAINT `memberships_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `protection_settings` ADD CONSTRAINT `protection_settings_home_id_homes_id_fk` FOREIGN KEY (`home_id`) REFERENCES `homes`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `rooms` ADD CONSTRAINT `rooms_home_id_homes_id_fk` FOREIGN KEY (`home_id`) REFERENCES `homes`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX `jobs_due` ON `jobs` (`run_at`,`type`);--> statement-breakpoint
CREATE INDEX `alarms_time` ON `alarms` (`home_id`,`triggered_at`,`id`);--> statement-breakpoint
CREATE INDEX `alarms_type` ON `alarms` (`home_id`,`type`,`triggered_at`,`id`);--> statement-breakpoint
CREATE INDEX `alarms_device` ON `alarms` (`home_id`,`device_id`,`type`,`id`);--> statement-breakpoint
CREATE INDEX `forwarded_alarms_feed` ON `forwarded_alarms` (`association_id`,`raised_at`,`id`);--> statement-breakpoint
CREATE INDEX `forwarded_alarms_ongoing` ON `forwarded_alarms` (`association_id`,`is_over`);--> statement-breakpoint
CREATE INDEX `forwarded_alarms_alarm` ON `forwarded_alarms` (`alarm_id`);--> statement-breakpoint
CREATE INDEX `history_events_time` ON `history_events` (`home_id`,`at`,`id`);--> statement-breakpoint
CREATE INDEX `history_events_category` ON `history_events` (`home_id`,`category`,`at`,`id`);--> statement-breakpoint
CREATE INDEX `history_events_device` ON `history_events` (`home_id`,`device_id`,`at`,`id`,`category`);--> statement-breakpoint
CREATE INDEX `homes_price_area` ON `homes` (`price_area`);--> statement-breakpoint
CREATE INDEX `hub_event_receipts_age` ON `hub_event_receipts` (`received_at`);--> statement-breakpoint
CREATE INDEX `hubs_instance` ON `hubs` (`instance_id`,`last_seen`);--> statement-breakpoint
CREATE INDEX `hubs_offline_alarm` ON `hubs` (`offline_alarm_due_at`);--> statement-breakpoint
CREATE INDEX `memberships_email` ON `memberships` (`email`);--> statement-breakpoint
CREATE INDEX `rate_limits_expiry` ON `rate_limits` (`expires_at`);