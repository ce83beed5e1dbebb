CREATE TABLE `checklist_items` (
	`id` text PRIMARY KEY NOT NULL,
	`label` text NOT NULL,
	`checked` integer NOT NULL,
	`order` integer NOT NULL,
	`updatedAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `measurements` (
	`id` text PRIMARY KEY NOT NULL,
	`stationId` text NOT NULL,
	`updatedAt` text NOT NULL,
	`kind` text NOT NULL,
	`structureType` text NOT NULL,
	`dipDir` real,
	`dip` real,
	`trend` real,
	`plunge` real,
	`isOverturned` integer NOT NULL,
	`slipSense` text,
	`parentMeasurementId` text,
	`source` text NOT NULL,
	`label` text,
	`declinationApplied` real NOT NULL,
	`isDeclinationVerified` integer NOT NULL,
	`hasMagneticInterference` integer NOT NULL,
	`angularDeviation` real,
	`takenAt` text NOT NULL,
	FOREIGN KEY (`stationId`) REFERENCES `stations`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`parentMeasurementId`) REFERENCES `measurements`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "measurements_kind_fields" CHECK((kind = 'plane' AND dipDir + dip IS NOT NULL AND coalesce(trend, plunge) IS NULL) OR (kind = 'line' AND trend + plunge IS NOT NULL AND coalesce(dipDir, dip) IS NULL)),
	CONSTRAINT "measurements_plane" CHECK(dipDir >= 0 AND dipDir < 360 AND dip BETWEEN 0 AND 90),
	CONSTRAINT "measurements_line" CHECK(trend >= 0 AND trend < 360 AND plunge BETWEEN 0 AND 90),
	CONSTRAINT "measurements_source" CHECK(source IN ('sensor', 'manual'))
);
--> statement-breakpoint
CREATE INDEX `measurements_station` ON `measurements` (`stationId`,`takenAt`);--> statement-breakpoint
CREATE INDEX `measurements_parent` ON `measurements` (`parentMeasurementId`);--> statement-breakpoint
CREATE TABLE `fossils` (
	`id` text PRIMARY KEY NOT NULL,
	`stationId` text NOT NULL,
	`updatedAt` text NOT NULL,
	`createdAt` text NOT NULL,
	`taxon` text NOT NULL,
	`preservation` text,
	FOREIGN KEY (`stationId`) REFERENCES `stations`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `fossils_station` ON `fossils` (`stationId`);--> statement-breakpoint
CREATE TABLE `minerals` (
	`id` text PRIMARY KEY NOT NULL,
	`stationId` text NOT NULL,
	`updatedAt` text NOT NULL,
	`createdAt` text NOT NULL,
	`name` text NOT NULL,
	`abundancePct` integer,
	FOREIGN KEY (`stationId`) REFERENCES `stations`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "minerals_abundance" CHECK(abundancePct BETWEEN 0 AND 100)
);
--> statement-breakpoint
CREATE INDEX `minerals_station` ON `minerals` (`stationId`);--> statement-breakpoint
CREATE TABLE `samples` (
	`id` text PRIMARY KEY NOT NULL,
	`stationId` text NOT NULL,
	`updatedAt` text NOT NULL,
	`createdAt` text NOT NULL,
	`code` text NOT NULL,
	`description` text NOT NULL,
	FOREIGN KEY (`stationId`) REFERENCES `stations`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `samples_station` ON `samples` (`stationId`);--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`stationId` text NOT NULL,
	`updatedAt` text NOT NULL,
	`kind` text NOT NULL,
	`filePath` text NOT NULL,
	`thumbnailPath` text NOT NULL,
	`annotationPath` text,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`hasScale` integer,
	`isScaleWarningDismissed` integer NOT NULL,
	`aiLabels` text NOT NULL,
	`caption` text NOT NULL,
	`takenAt` text NOT NULL,
	FOREIGN KEY (`stationId`) REFERENCES `stations`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `photos_station` ON `photos` (`stationId`,`takenAt`);--> statement-breakpoint
CREATE TABLE `projects` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`description` text NOT NULL,
	`nextStationNumber` integer NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`lastEditedAt` text NOT NULL,
	CONSTRAINT "projects_name_length" CHECK(length(name) BETWEEN 1 AND 80)
);
--> statement-breakpoint
CREATE TABLE `stations` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`code` text NOT NULL,
	`name` text,
	`observedAt` text NOT NULL,
	`lat` real,
	`lon` real,
	`alt` real,
	`accuracyM` real,
	`positionSource` text,
	`address` text,
	`isAddressManual` integer NOT NULL,
	`rockType` text,
	`lithology` text NOT NULL,
	`chronoUnitId` text,
	`texture` text NOT NULL,
	`hclTest` text,
	`nextSampleNumber` integer NOT NULL,
	`updatedAt` text NOT NULL,
	`notes` text NOT NULL,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "stations_code" CHECK(length(code) > 0),
	CONSTRAINT "stations_position_pair" CHECK((lat IS NULL) = (lon IS NULL)),
	CONSTRAINT "stations_position_range" CHECK(lat BETWEEN -90 AND 90 AND lon BETWEEN -180 AND 180),
	CONSTRAINT "stations_accuracy" CHECK(accuracyM >= 0),
	CONSTRAINT "stations_hcl_test" CHECK(hclTest IN ('none', 'weak', 'strong', 'powder'))
);
--> statement-breakpoint
CREATE INDEX `stations_project_observed` ON `stations` (`projectId`,`observedAt`);--> statement-breakpoint
CREATE INDEX `stations_project_age` ON `stations` (`projectId`,`chronoUnitId`);--> statement-breakpoint
CREATE UNIQUE INDEX `stations_project_code` ON `stations` (`projectId`,`code`);--> statement-breakpoint
CREATE TABLE `tile_areas` (
	`id` text PRIMARY KEY NOT NULL,
	`group_id` text NOT NULL,
	`name` text NOT NULL,
	`layer_id` text NOT NULL,
	`layer` text NOT NULL,
	`bbox` text NOT NULL,
	`min_zoom` integer NOT NULL,
	`max_zoom` integer NOT NULL,
	`requested_min_zoom` integer NOT NULL,
	`requested_max_zoom` integer NOT NULL,
	`tile_count` integer NOT NULL,
	`stored_tile_count` integer NOT NULL,
	`failed_tile_count` integer NOT NULL,
	`bytes` integer NOT NULL,
	`status` text NOT NULL,
	`stop_reason` text,
	`retry_at_ms` integer,
	`created_at` text NOT NULL
);
