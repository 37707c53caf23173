CREATE TABLE `symptom_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`profileId` text NOT NULL,
	`codes` text NOT NULL,
	`customLabels` text NOT NULL,
	`observedAt` text NOT NULL,
	`note` text,
	FOREIGN KEY (`profileId`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `symptom_entries_by_profile` ON `symptom_entries` (`profileId`,`observedAt`);--> statement-breakpoint
ALTER TABLE `medications` ADD `schedule` text;--> statement-breakpoint
ALTER TABLE `profiles` ADD `allergies` text;--> statement-breakpoint
ALTER TABLE `settings` ADD `lastBackupAt` text;--> statement-breakpoint
ALTER TABLE `settings` ADD `backupPromptDismissedAt` text;