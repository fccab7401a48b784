CREATE TABLE `idempotent_requests` (
	`request_hash` varchar(64) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`user_id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`response` mediumtext character set utf8mb4 collate utf8mb4_bin,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `idempotent_requests_request_hash` PRIMARY KEY(`request_hash`)
);
--> statement-breakpoint
ALTER TABLE `idempotent_requests` ADD CONSTRAINT `idempotent_requests_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX `idempotent_requests_created_at` ON `idempotent_requests` (`created_at`);