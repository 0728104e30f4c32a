CREATE TABLE `batches` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`kind` text NOT NULL,
	`stage` text NOT NULL,
	`recipeId` text,
	`initialWeightG` real,
	`baselineAt` text,
	`targetLossPct` real,
	`targetAgeDays` integer,
	`startedAt` text NOT NULL,
	`stageChangedAt` text NOT NULL,
	`rating` integer,
	`lastSequence` integer DEFAULT 0 NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`searchText` text NOT NULL,
	`notes` text NOT NULL,
	`tastingNote` text NOT NULL,
	FOREIGN KEY (`recipeId`) REFERENCES `recipes`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "name_length" CHECK(length("name") between 1 and 60),
	CONSTRAINT "kind_enum" CHECK("kind" in ('cheese', 'charcuterie')),
	CONSTRAINT "stage_enum" CHECK("stage" in ('prep', 'aging', 'ready', 'finished')),
	CONSTRAINT "initialWeightG_range" CHECK("initialWeightG" > 0 and "initialWeightG" <= 100000),
	CONSTRAINT "targetLossPct_range" CHECK("targetLossPct" between 1 and 70),
	CONSTRAINT "targetAgeDays_range" CHECK("targetAgeDays" between 1 and 3650),
	CONSTRAINT "rating_range" CHECK("rating" between 1 and 5)
);
--> statement-breakpoint
CREATE INDEX `batches_active` ON `batches` (`startedAt`,`createdAt`,`id`) WHERE "stage" <> 'finished';--> statement-breakpoint
CREATE INDEX `batches_stage` ON `batches` (`stage`,`stageChangedAt`,`id`);--> statement-breakpoint
CREATE INDEX `batches_recipe` ON `batches` (`recipeId`);--> statement-breakpoint
CREATE TABLE `calendarRemovals` (
	`calendarEventId` text PRIMARY KEY NOT NULL,
	`ruleId` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `journalNotes` (
	`id` text PRIMARY KEY NOT NULL,
	`batchId` text NOT NULL,
	`writtenAt` text NOT NULL,
	`searchText` text NOT NULL,
	`text` text NOT NULL,
	FOREIGN KEY (`batchId`) REFERENCES `batches`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `journalNotes_batch` ON `journalNotes` (`batchId`,`writtenAt`);--> statement-breakpoint
CREATE TABLE `readings` (
	`id` text PRIMARY KEY NOT NULL,
	`batchId` text NOT NULL,
	`takenAt` text NOT NULL,
	`sequence` integer NOT NULL,
	`tempC` real,
	`humidityPct` real,
	`weightG` real,
	`ph` real,
	`note` text NOT NULL,
	FOREIGN KEY (`batchId`) REFERENCES `batches`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "tempC_range" CHECK("tempC" between -20 and 60),
	CONSTRAINT "humidityPct_range" CHECK("humidityPct" between 0 and 100),
	CONSTRAINT "weightG_range" CHECK("weightG" > 0 and "weightG" <= 100000),
	CONSTRAINT "ph_range" CHECK("ph" between 0 and 14),
	CONSTRAINT "has_measure" CHECK(coalesce("tempC", "humidityPct", "weightG", "ph") is not null)
);
--> statement-breakpoint
CREATE INDEX `readings_batch` ON `readings` (`batchId`,`takenAt`,`sequence`);--> statement-breakpoint
CREATE INDEX `readings_weight` ON `readings` (`batchId`,`takenAt`,`sequence`,`weightG`) WHERE "weightG" is not null;--> statement-breakpoint
CREATE INDEX `readings_weight_time` ON `readings` (`takenAt`,`batchId`) WHERE "weightG" is not null;--> statement-breakpoint
CREATE TABLE `recipes` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`kind` text NOT NULL,
	`targetLossPct` real,
	`targetAgeDays` integer,
	`body` text NOT NULL,
	`defaultReminders` text NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	CONSTRAINT "name_length" CHECK(length("name") between 1 and 60),
	CONSTRAINT "kind_enum" CHECK("kind" in ('cheese', 'charcuterie')),
	CONSTRAINT "targetLossPct_range" CHECK("targetLossPct" between 1 and 70),
	CONSTRAINT "targetAgeDays_range" CHECK("targetAgeDays" between 1 and 3650)
);
--> statement-breakpoint
CREATE TABLE `reminderCompletions` (
	`id` text PRIMARY KEY NOT NULL,
	`batchId` text NOT NULL,
	`ruleId` text,
	`task` text NOT NULL,
	`customText` text,
	`occurrenceAt` text NOT NULL,
	`completedAt` text NOT NULL,
	FOREIGN KEY (`batchId`) REFERENCES `batches`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`ruleId`) REFERENCES `reminderRules`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "task_enum" CHECK("task" in ('turn', 'wash_rind', 'weigh', 'check_humidity', 'custom'))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `reminderCompletions_occurrence` ON `reminderCompletions` (`ruleId`,`occurrenceAt`);--> statement-breakpoint
CREATE INDEX `reminderCompletions_rule` ON `reminderCompletions` (`ruleId`,`completedAt`);--> statement-breakpoint
CREATE INDEX `reminderCompletions_batch` ON `reminderCompletions` (`batchId`,`completedAt`);--> statement-breakpoint
CREATE INDEX `reminderCompletions_time` ON `reminderCompletions` (`completedAt`);--> statement-breakpoint
CREATE TABLE `reminderRules` (
	`id` text PRIMARY KEY NOT NULL,
	`batchId` text NOT NULL,
	`task` text NOT NULL,
	`customText` text,
	`nextAt` text NOT NULL,
	`timeOfDay` text NOT NULL,
	`repeatDays` integer,
	`endsOn` text,
	`copyToCalendar` integer NOT NULL,
	`notificationId` text,
	`calendarEventId` text,
	`active` integer NOT NULL,
	`isPaused` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`batchId`) REFERENCES `batches`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "task_enum" CHECK("task" in ('turn', 'wash_rind', 'weigh', 'check_humidity', 'custom')),
	CONSTRAINT "repeatDays_range" CHECK("repeatDays" between 1 and 60),
	CONSTRAINT "custom_has_text" CHECK(("task" = 'custom') = ("customText" is not null))
);
--> statement-breakpoint
CREATE INDEX `reminderRules_batch` ON `reminderRules` (`batchId`,`active`,`nextAt`);--> statement-breakpoint
CREATE INDEX `reminderRules_next` ON `reminderRules` (`active`,`nextAt`,`task`,`id`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`tempUnit` text NOT NULL,
	`weightUnit` text NOT NULL,
	`appLockEnabled` integer NOT NULL,
	`calendarId` text,
	`disclaimerAcceptedAt` text,
	CONSTRAINT "single_row" CHECK("id" = 1),
	CONSTRAINT "tempUnit_enum" CHECK("tempUnit" in ('C', 'F')),
	CONSTRAINT "weightUnit_enum" CHECK("weightUnit" in ('g', 'kg', 'oz', 'lb_oz'))
);
--> statement-breakpoint
CREATE TABLE `stageEvents` (
	`id` text PRIMARY KEY NOT NULL,
	`batchId` text NOT NULL,
	`fromStage` text,
	`toStage` text NOT NULL,
	`at` text NOT NULL,
	FOREIGN KEY (`batchId`) REFERENCES `batches`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "fromStage_enum" CHECK("fromStage" in ('prep', 'aging', 'ready', 'finished')),
	CONSTRAINT "toStage_enum" CHECK("toStage" in ('prep', 'aging', 'ready', 'finished'))
);
--> statement-breakpoint
CREATE INDEX `stageEvents_batch` ON `stageEvents` (`batchId`);--> statement-breakpoint
CREATE TABLE `weightAdjustments` (
	`id` text PRIMARY KEY NOT NULL,
	`batchId` text NOT NULL,
	`type` text NOT NULL,
	`takenAt` text NOT NULL,
	`sequence` integer NOT NULL,
	`weightBeforeG` real NOT NULL,
	`weightAfterG` real NOT NULL,
	`note` text NOT NULL,
	FOREIGN KEY (`batchId`) REFERENCES `batches`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "type_enum" CHECK("type" in ('cut', 'coating')),
	CONSTRAINT "weightBeforeG_range" CHECK("weightBeforeG" > 0 and "weightBeforeG" <= 100000),
	CONSTRAINT "weightAfterG_range" CHECK("weightAfterG" > 0 and "weightAfterG" <= 100000),
	CONSTRAINT "cut_loses_weight" CHECK("type" <> 'cut' or "weightAfterG" < "weightBeforeG")
);
--> statement-breakpoint
CREATE INDEX `weightAdjustments_batch` ON `weightAdjustments` (`batchId`,`takenAt`,`sequence`);