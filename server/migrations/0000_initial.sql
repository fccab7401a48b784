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
	`is_stale` boolean NOT NULL,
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
CREATE TABLE `escalations` (
	`home_id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`alerted_contacts` mediumtext character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`is_alarm_centre_alerted` boolean NOT NULL,
	`completed_at` datetime(3),
	CONSTRAINT `escalations_home_id` PRIMARY KEY(`home_id`)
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
	`are_managers_alerted` boolean NOT NULL DEFAULT false,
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
CREATE TABLE `automations` (
	`id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`home_id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`name` varchar(80) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`enabled` boolean NOT NULL,
	`trigger` mediumtext character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`actions` mediumtext character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`disabled_reason` varchar(36) character set ascii collate ascii_bin,
	`last_run` datetime(3),
	`last_outcome` varchar(36) character set ascii collate ascii_bin,
	CONSTRAINT `automations_id` PRIMARY KEY(`id`)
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
CREATE TABLE `climate_samples` (
	`room_id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`at` datetime(3) NOT NULL,
	`device_id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`device_type` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`temp_c` double,
	`co2` double,
	`humidity` double,
	CONSTRAINT `climate_samples_room_id_at_device_id_pk` PRIMARY KEY(`room_id`,`at`,`device_id`)
);
--> statement-breakpoint
CREATE TABLE `contacts` (
	`id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`home_id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`name` varchar(80) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`phone` varchar(20) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`order` int NOT NULL,
	CONSTRAINT `contacts_id` PRIMARY KEY(`id`)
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
CREATE TABLE `energy_plans` (
	`home_id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`plan` mediumtext character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`schedule` mediumtext character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`replan_at` datetime(3),
	CONSTRAINT `energy_plans_home_id` PRIMARY KEY(`home_id`)
);
--> statement-breakpoint
CREATE TABLE `energy_rules` (
	`id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`home_id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`device_id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`hours_needed` int NOT NULL,
	`deadline` varchar(5) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`enabled` boolean NOT NULL,
	`load_kw` double NOT NULL,
	`priority` int NOT NULL,
	`run_now_until` datetime(3),
	`saved_at` datetime(3) NOT NULL,
	CONSTRAINT `energy_rules_id` PRIMARY KEY(`id`),
	CONSTRAINT `energy_rules_device` UNIQUE(`device_id`)
);
--> statement-breakpoint
CREATE TABLE `live_power_reports` (
	`home_id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`power` mediumtext character set utf8mb4 collate utf8mb4_bin NOT NULL,
	CONSTRAINT `live_power_reports_home_id` PRIMARY KEY(`home_id`)
);
--> statement-breakpoint
CREATE TABLE `load_runs` (
	`home_id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`device_id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`started_at` datetime(3) NOT NULL,
	`ended_at` datetime(3) NOT NULL,
	CONSTRAINT `load_runs_home_id_device_id_started_at_pk` PRIMARY KEY(`home_id`,`device_id`,`started_at`)
);
--> statement-breakpoint
CREATE TABLE `power_limits` (
	`home_id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`max_kw` double,
	CONSTRAINT `power_limits_home_id` PRIMARY KEY(`home_id`)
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
CREATE TABLE `meter_readings` (
	`home_id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`hour_start` datetime(3) NOT NULL,
	`kwh` double NOT NULL,
	`is_estimated` boolean NOT NULL,
	CONSTRAINT `meter_readings_home_id_hour_start_pk` PRIMARY KEY(`home_id`,`hour_start`)
);
--> statement-breakpoint
CREATE TABLE `deliveries` (
	`id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`alarm_id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`audience` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`user_id` varchar(36) character set ascii collate ascii_bin,
	`recipient_name` varchar(254) character set utf8mb4 collate utf8mb4_bin,
	`channel` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`status` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`at` datetime(3) NOT NULL,
	CONSTRAINT `deliveries_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `push_registrations` (
	`token` varchar(255) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`session_id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`user_id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	CONSTRAINT `push_registrations_token` PRIMARY KEY(`token`)
);
--> statement-breakpoint
CREATE TABLE `price_fetch_attempts` (
	`area` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`day` date NOT NULL,
	CONSTRAINT `price_fetch_attempts_area_day_pk` PRIMARY KEY(`area`,`day`)
);
--> statement-breakpoint
CREATE TABLE `spot_prices` (
	`area` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`hour_start` datetime(3) NOT NULL,
	`price_per_kwh` double NOT NULL,
	CONSTRAINT `spot_prices_area_hour_start_pk` PRIMARY KEY(`area`,`hour_start`)
);
--> statement-breakpoint
CREATE TABLE `tariffs` (
	`home_id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`tariff` mediumtext character set utf8mb4 collate utf8mb4_bin NOT NULL,
	CONSTRAINT `tariffs_home_id` PRIMARY KEY(`home_id`)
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
ALTER TABLE `escalations` ADD CONSTRAINT `escalations_home_id_homes_id_fk` FOREIGN KEY (`home_id`) REFERENCES `homes`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `forwarded_alarms` ADD CONSTRAINT `forwarded_alarms_association_id_associations_id_fk` FOREIGN KEY (`association_id`) REFERENCES `associations`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `forwarded_alarms` ADD CONSTRAINT `forwarded_alarms_unit_id_units_id_fk` FOREIGN KEY (`unit_id`) REFERENCES `units`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `managers` ADD CONSTRAINT `managers_association_id_associations_id_fk` FOREIGN KEY (`association_id`) REFERENCES `associations`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `managers` ADD CONSTRAINT `managers_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `units` ADD CONSTRAINT `units_association_id_associations_id_fk` FOREIGN KEY (`association_id`) REFERENCES `associations`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `units` ADD CONSTRAINT `units_home_id_homes_id_fk` FOREIGN KEY (`home_id`) REFERENCES `homes`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `sessions` ADD CONSTRAINT `sessions_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `automations` ADD CONSTRAINT `automations_home_id_homes_id_fk` FOREIGN KEY (`home_id`) REFERENCES `homes`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `building_links` ADD CONSTRAINT `building_links_home_id_homes_id_fk` FOREIGN KEY (`home_id`) REFERENCES `homes`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `climate_samples` ADD CONSTRAINT `climate_samples_room_id_rooms_id_fk` FOREIGN KEY (`room_id`) REFERENCES `rooms`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `contacts` ADD CONSTRAINT `contacts_home_id_homes_id_fk` FOREIGN KEY (`home_id`) REFERENCES `homes`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `devices` ADD CONSTRAINT `devices_home_id_homes_id_fk` FOREIGN KEY (`home_id`) REFERENCES `homes`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `devices` ADD CONSTRAINT `devices_room_id_rooms_id_fk` FOREIGN KEY (`room_id`) REFERENCES `rooms`(`id`) ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `energy_plans` ADD CONSTRAINT `energy_plans_home_id_homes_id_fk` FOREIGN KEY (`home_id`) REFERENCES `homes`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `energy_rules` ADD CONSTRAINT `energy_rules_home_id_homes_id_fk` FOREIGN KEY (`home_id`) REFERENCES `homes`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `energy_rules` ADD CONSTRAINT `energy_rules_device_id_devices_id_fk` FOREIGN KEY (`device_id`) REFERENCES `devices`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `load_runs` ADD CONSTRAINT `load_runs_home_id_homes_id_fk` FOREIGN KEY (`home_id`) REFERENCES `homes`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `power_limits` ADD CONSTRAINT `power_limits_home_id_homes_id_fk` FOREIGN KEY (`home_id`) REFERENCES `homes`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `history_events` ADD CONSTRAINT `history_events_home_id_homes_id_fk` FOREIGN KEY (`home_id`) REFERENCES `homes`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `homes` ADD CONSTRAINT `homes_owner_id_users_id_fk` FOREIGN KEY (`owner_id`) REFERENCES `users`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `hubs` ADD CONSTRAINT `hubs_home_id_homes_id_fk` FOREIGN KEY (`home_id`) REFERENCES `homes`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `memberships` ADD CONSTRAINT `memberships_home_id_homes_id_fk` FOREIGN KEY (`home_id`) REFERENCES `homes`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `memberships` ADD CONSTRAINT `memberships_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `meter_readings` ADD CONSTRAINT `meter_readings_home_id_homes_id_fk` FOREIGN KEY (`home_id`) REFERENCES `homes`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `deliveries` ADD CONSTRAINT `deliveries_alarm_id_alarms_id_fk` FOREIGN KEY (`alarm_id`) REFERENCES `alarms`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `deliveries` ADD CONSTRAINT `deliveries_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `push_registrations` ADD CONSTRAINT `push_registrations_session_id_sessions_id_fk` FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `push_registrations` ADD CONSTRAINT `push_registrations_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `tariffs` ADD CONSTRAINT `tariffs_home_id_homes_id_fk` FOREIGN KEY (`home_id`) REFERENCES `homes`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `protection_settings` ADD CONSTRAINT `protection_settings_home_id_homes_id_fk` FOREIGN KEY (`home_id`) REFERENCES `homes`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `rooms` ADD CONSTRAINT `rooms_home_id_homes_id_fk` FOREIGN KEY (`home_id`) REFERENCES `homes`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX `jobs_due` ON `jobs` (`run_at`,`type`);--> statement-breakpoint
CREATE INDEX `alarms_time` ON `alarms` (`home_id`,`triggered_at`,`id`);--> statement-breakpoint
CREATE INDEX `alarms_type` ON `alarms` (`home_id`,`type`,`triggered_at`,`id`);--> statement-breakpoint
CREATE INDEX `alarms_device` ON `alarms` (`home_id`,`device_id`,`type`,`id`);--> statement-breakpoint
CREATE INDEX `forwarded_alarms_feed` ON `forwarded_alarms` (`association_id`,`raised_at`,`id`);--> statement-breakpoint
CREATE INDEX `forwarded_alarms_ongoing` ON `forwarded_alarms` (`association_id`,`is_over`);--> statement-breakpoint
CREATE INDEX `forwarded_alarms_alarm` ON `forwarded_alarms` (`alarm_id`);--> statement-breakpoint
CREATE INDEX `climate_samples_age` ON `climate_samples` (`at`);--> statement-breakpoint
CREATE INDEX `energy_plans_due` ON `energy_plans` (`replan_at`);--> statement-breakpoint
CREATE INDEX `load_runs_age` ON `load_runs` (`ended_at`);--> statement-breakpoint
CREATE INDEX `history_events_time` ON `history_events` (`home_id`,`at`,`id`);--> statement-breakpoint
CREATE INDEX `history_events_category` ON `history_events` (`home_id`,`category`,`at`,`id`);--> statement-breakpoint
CREATE INDEX `history_events_device` ON `history_events` (`home_id`,`device_id`,`at`,`id`,`category`);--> statement-breakpoint
CREATE INDEX `homes_price_area` ON `homes` (`price_area`);--> statement-breakpoint
CREATE INDEX `hub_event_receipts_age` ON `hub_event_receipts` (`received_at`);--> statement-breakpoint
CREATE INDEX `hubs_instance` ON `hubs` (`instance_id`,`last_seen`);--> statement-breakpoint
CREATE INDEX `hubs_offline_alarm` ON `hubs` (`offline_alarm_due_at`);--> statement-breakpoint
CREATE INDEX `memberships_email` ON `memberships` (`email`);--> statement-breakpoint
CREATE INDEX `rate_limits_expiry` ON `rate_limits` (`expires_at`);