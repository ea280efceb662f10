CREATE TABLE `achievements` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deleted` integer NOT NULL,
	`isPending` integer NOT NULL,
	`syncError` text,
	`earnedAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `collections` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deleted` integer NOT NULL,
	`isPending` integer NOT NULL,
	`syncError` text,
	`name` text NOT NULL,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `completions` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deleted` integer NOT NULL,
	`isPending` integer NOT NULL,
	`syncError` text,
	`challengeId` text NOT NULL,
	`sessionId` text NOT NULL,
	`completedAt` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `completions_pending` ON `completions` (`isPending`);--> statement-breakpoint
CREATE TABLE `device_values` (
	`key` text PRIMARY KEY NOT NULL,
	`valueJson` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `goals` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deleted` integer NOT NULL,
	`isPending` integer NOT NULL,
	`syncError` text,
	`type` text NOT NULL,
	`target` integer NOT NULL,
	`targetUnit` text NOT NULL,
	`endsOn` text,
	`archivedAt` text,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deleted` integer NOT NULL,
	`isPending` integer NOT NULL,
	`syncError` text,
	`sessionId` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`takenAt` text NOT NULL,
	`photoType` text NOT NULL,
	`sessionOrder` text NOT NULL,
	`inPortfolio` integer NOT NULL,
	`portfolioOrder` text,
	`artworkTitle` text,
	`artworkSurface` text,
	`artworkDimensions` text,
	`collectionIds` text NOT NULL,
	`storageKey` text,
	`filePath` text,
	`thumbnailPath` text,
	`uploadState` text DEFAULT 'pending' NOT NULL,
	`uploadFailureCount` integer DEFAULT 0 NOT NULL,
	`uploadFailure` text,
	`nextUploadAt` text
);
--> statement-breakpoint
CREATE INDEX `photos_pending` ON `photos` (`isPending`);--> statement-breakpoint
CREATE INDEX `photos_session` ON `photos` (`sessionId`,`sessionOrder`);--> statement-breakpoint
CREATE INDEX `photos_portfolio` ON `photos` (`inPortfolio`,`portfolioOrder`,`id`);--> statement-breakpoint
CREATE INDEX `photos_upload_state` ON `photos` (`uploadState`,`filePath`);--> statement-breakpoint
CREATE INDEX `photos_thumbnail_path` ON `photos` (`thumbnailPath`,`storageKey`);--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deleted` integer NOT NULL,
	`isPending` integer NOT NULL,
	`syncError` text,
	`displayName` text NOT NULL,
	`media` text NOT NULL,
	`reminderTime` text,
	`timezone` text NOT NULL,
	`unitSystem` text NOT NULL,
	`artistStatement` text NOT NULL,
	`onboardedAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `session_drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`origin` text NOT NULL,
	`startedAt` text NOT NULL,
	`pausedSeconds` integer NOT NULL,
	`utcOffsetMinutes` integer NOT NULL,
	`title` text,
	`medium` text NOT NULL,
	`themes` text NOT NULL,
	`palette` text NOT NULL,
	`notes` text NOT NULL,
	`spotId` text,
	`setting` text NOT NULL,
	`lat` real,
	`lng` real,
	`challengeId` text,
	`pausedAt` text,
	`endedAt` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `session_drafts_origin_unique` ON `session_drafts` (`origin`);--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deleted` integer NOT NULL,
	`isPending` integer NOT NULL,
	`syncError` text,
	`startedAt` text NOT NULL,
	`pausedSeconds` integer NOT NULL,
	`utcOffsetMinutes` integer NOT NULL,
	`title` text,
	`medium` text NOT NULL,
	`themes` text NOT NULL,
	`palette` text NOT NULL,
	`notes` text NOT NULL,
	`spotId` text,
	`setting` text NOT NULL,
	`lat` real,
	`lng` real,
	`challengeId` text,
	`endedAt` text NOT NULL,
	`durationMin` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sessions_pending` ON `sessions` (`isPending`);--> statement-breakpoint
CREATE INDEX `sessions_started_at` ON `sessions` (`startedAt`,`id`);--> statement-breakpoint
CREATE INDEX `sessions_spot` ON `sessions` (`spotId`,`startedAt`);--> statement-breakpoint
CREATE TABLE `spots` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deleted` integer NOT NULL,
	`isPending` integer NOT NULL,
	`syncError` text,
	`name` text NOT NULL,
	`lat` real NOT NULL,
	`lng` real NOT NULL,
	`type` text NOT NULL,
	`notes` text NOT NULL,
	`externalPlaceId` text,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `spots_pending` ON `spots` (`isPending`);