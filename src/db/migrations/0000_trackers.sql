CREATE TABLE `cycle_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`profileId` text NOT NULL,
	`startDate` text NOT NULL,
	`endDate` text,
	`flow` text,
	FOREIGN KEY (`profileId`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `cycle_entries_by_profile` ON `cycle_entries` (`profileId`,`startDate`);--> statement-breakpoint
CREATE TABLE `dose_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`profileId` text NOT NULL,
	`medicationId` text NOT NULL,
	`givenAt` text NOT NULL,
	`amount` real NOT NULL,
	`unit` text NOT NULL,
	`overrideWarning` integer NOT NULL,
	`warningReason` text,
	`note` text,
	FOREIGN KEY (`profileId`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`medicationId`) REFERENCES `medications`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `dose_entries_by_profile` ON `dose_entries` (`profileId`,`givenAt`);--> statement-breakpoint
CREATE INDEX `dose_entries_by_medication` ON `dose_entries` (`medicationId`,`givenAt`);--> statement-breakpoint
CREATE TABLE `meal_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`profileId` text NOT NULL,
	`mealType` text NOT NULL,
	`description` text NOT NULL,
	`calories` integer NOT NULL,
	`eatenAt` text NOT NULL,
	`localDate` text NOT NULL,
	FOREIGN KEY (`profileId`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `meal_entries_by_profile` ON `meal_entries` (`profileId`,`eatenAt`);--> statement-breakpoint
CREATE TABLE `medications` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`profileId` text NOT NULL,
	`name` text NOT NULL,
	`kind` text NOT NULL,
	`ingredients` text NOT NULL,
	`doseAmount` real NOT NULL,
	`doseUnit` text NOT NULL,
	`minIntervalHours` real,
	`maxDosesPer24h` integer,
	`archived` integer NOT NULL,
	FOREIGN KEY (`profileId`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `medications_by_profile` ON `medications` (`profileId`);--> statement-breakpoint
CREATE TABLE `pending_vacuum` (
	`id` integer PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`name` text NOT NULL,
	`birthDate` text,
	`sex` text,
	`color` text NOT NULL,
	`waterGoalMl` integer,
	`cardVisibility` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`tempUnit` text NOT NULL,
	`weightUnit` text NOT NULL,
	`waterUnit` text NOT NULL,
	`waterGoalMl` integer NOT NULL,
	`feverThresholdC` real NOT NULL,
	`theme` text NOT NULL,
	`termsAcceptedAt` text,
	`activeProfileId` text,
	`updatedAt` text
);
--> statement-breakpoint
CREATE TABLE `sleep_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`profileId` text NOT NULL,
	`startAt` text NOT NULL,
	`endAt` text NOT NULL,
	`quality` integer,
	`localDate` text NOT NULL,
	`nightDate` text,
	FOREIGN KEY (`profileId`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `sleep_entries_by_profile` ON `sleep_entries` (`profileId`,`endAt`);--> statement-breakpoint
CREATE TABLE `temperature_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`profileId` text NOT NULL,
	`valueC` real NOT NULL,
	`enteredUnit` text NOT NULL,
	`site` text,
	`takenAt` text NOT NULL,
	`note` text,
	FOREIGN KEY (`profileId`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `temperature_entries_by_profile` ON `temperature_entries` (`profileId`,`takenAt`);--> statement-breakpoint
CREATE TABLE `tombstones` (
	`id` text PRIMARY KEY NOT NULL,
	`deletedAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `water_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`profileId` text NOT NULL,
	`amountMl` integer NOT NULL,
	`loggedAt` text NOT NULL,
	`localDate` text NOT NULL,
	FOREIGN KEY (`profileId`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `water_entries_by_profile` ON `water_entries` (`profileId`,`loggedAt`);--> statement-breakpoint
CREATE TABLE `weight_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`profileId` text NOT NULL,
	`valueKg` real NOT NULL,
	`enteredUnit` text NOT NULL,
	`measuredOn` text NOT NULL,
	`note` text,
	FOREIGN KEY (`profileId`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `weight_entries_by_profile` ON `weight_entries` (`profileId`,`measuredOn`);--> statement-breakpoint
CREATE TABLE `workout_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`profileId` text NOT NULL,
	`date` text NOT NULL,
	`activity` text NOT NULL,
	`durationMin` integer NOT NULL,
	`note` text,
	FOREIGN KEY (`profileId`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `workout_entries_by_profile` ON `workout_entries` (`profileId`,`date`);