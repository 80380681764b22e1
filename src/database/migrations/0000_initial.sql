CREATE TABLE `activity_entries` (
	`insertionOrder` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`quoteId` text NOT NULL,
	`at` text NOT NULL,
	`kind` text NOT NULL,
	`detail` text NOT NULL,
	FOREIGN KEY (`quoteId`) REFERENCES `quotes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `activity_entries_id_unique` ON `activity_entries` (`id`);--> statement-breakpoint
CREATE INDEX `activity_entries_by_quote` ON `activity_entries` (`quoteId`);--> statement-breakpoint
CREATE TABLE `backup_state` (
	`lastBackupAt` text,
	`firstChangeAt` text,
	`reminderDismissedAt` text,
	`restoredAt` text
);
--> statement-breakpoint
CREATE TABLE `categories` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`nameKey` text NOT NULL,
	`sortOrder` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `categories_nameKey_unique` ON `categories` (`nameKey`);--> statement-breakpoint
CREATE TABLE `clients` (
	`id` text PRIMARY KEY NOT NULL,
	`favorite` integer NOT NULL,
	`archived` integer NOT NULL,
	`nameSearchKey` text NOT NULL,
	`emailSearchKey` text NOT NULL,
	`sortKey` text GENERATED ALWAYS AS ((NOT favorite) || nameSearchKey) VIRTUAL NOT NULL,
	`company` text NOT NULL,
	`contactName` text NOT NULL,
	`email` text NOT NULL,
	`phone` text NOT NULL,
	`taxId` text NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`address` text NOT NULL,
	`notes` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `clients_by_sort_key` ON `clients` (`archived`,`sortKey`,`id`);--> statement-breakpoint
CREATE INDEX `clients_by_creation` ON `clients` (`archived`,`createdAt`);--> statement-breakpoint
CREATE TABLE `company` (
	`name` text NOT NULL,
	`contactName` text NOT NULL,
	`email` text NOT NULL,
	`phone` text NOT NULL,
	`addressLines` text NOT NULL,
	`taxId` text NOT NULL,
	`website` text NOT NULL,
	`paymentDetails` text NOT NULL,
	`footerText` text NOT NULL,
	`logoPath` text,
	`brandColor` text NOT NULL,
	`defaultCurrency` text NOT NULL,
	`defaultTaxName` text NOT NULL,
	`defaultTaxRate` real NOT NULL,
	`defaultSecondTaxName` text NOT NULL,
	`defaultSecondTaxRate` real NOT NULL,
	`defaultPricesIncludeTax` integer NOT NULL,
	`defaultDepositPercent` real NOT NULL,
	`defaultValidityDays` integer NOT NULL,
	`defaultTemplate` text NOT NULL,
	`defaultHeading` text NOT NULL,
	`defaultPaperSize` text NOT NULL,
	`defaultDocumentLocale` text NOT NULL,
	`defaultTerms` text NOT NULL,
	`numberFormat` text NOT NULL,
	`nextSeq` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `editor_drafts` (
	`quoteId` text PRIMARY KEY NOT NULL,
	`draft` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `line_items` (
	`quoteId` text NOT NULL,
	`sortOrder` integer NOT NULL,
	`id` text NOT NULL,
	`name` text NOT NULL,
	`quantity` real NOT NULL,
	`unit` text NOT NULL,
	`unitPriceMinor` integer NOT NULL,
	`optional` integer NOT NULL,
	`taxable` integer NOT NULL,
	`selectedByClient` integer NOT NULL,
	`sourceServiceId` text,
	`packageName` text,
	`description` text NOT NULL,
	PRIMARY KEY(`quoteId`, `sortOrder`),
	FOREIGN KEY (`quoteId`) REFERENCES `quotes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `package_items` (
	`packageId` text NOT NULL,
	`sortOrder` integer NOT NULL,
	`serviceId` text NOT NULL,
	`quantity` real NOT NULL,
	PRIMARY KEY(`packageId`, `sortOrder`),
	FOREIGN KEY (`packageId`) REFERENCES `packages`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`serviceId`) REFERENCES `services`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `package_items_by_service` ON `package_items` (`serviceId`);--> statement-breakpoint
CREATE TABLE `packages` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`searchKey` text NOT NULL,
	`description` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `quotes` (
	`insertionOrder` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`number` text NOT NULL,
	`clientId` text,
	`status` text NOT NULL,
	`currency` text NOT NULL,
	`totalMinor` integer NOT NULL,
	`searchKey` text NOT NULL,
	`title` text NOT NULL,
	`issueDate` text NOT NULL,
	`validityDays` integer NOT NULL,
	`validUntil` text NOT NULL,
	`sentAt` text,
	`respondedAt` text,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`subtotalMinor` integer NOT NULL,
	`discountMinor` integer NOT NULL,
	`taxMinor` integer NOT NULL,
	`secondTaxMinor` integer NOT NULL,
	`template` text NOT NULL,
	`heading` text NOT NULL,
	`paperSize` text NOT NULL,
	`documentLocale` text NOT NULL,
	`discountType` text NOT NULL,
	`discountValue` real NOT NULL,
	`taxName` text NOT NULL,
	`taxRate` real NOT NULL,
	`secondTaxName` text NOT NULL,
	`secondTaxRate` real NOT NULL,
	`pricesIncludeTax` integer NOT NULL,
	`depositType` text NOT NULL,
	`depositValue` real NOT NULL,
	`jobSiteAddress` text NOT NULL,
	`notes` text NOT NULL,
	`terms` text NOT NULL,
	`sentDetails` text,
	`signature` text,
	FOREIGN KEY (`clientId`) REFERENCES `clients`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `quotes_id_unique` ON `quotes` (`id`);--> statement-breakpoint
CREATE UNIQUE INDEX `quotes_number_unique` ON `quotes` (`number`);--> statement-breakpoint
CREATE INDEX `quotes_by_creation` ON `quotes` (`createdAt`);--> statement-breakpoint
CREATE INDEX `quotes_by_status` ON `quotes` (`status`,`createdAt`);--> statement-breakpoint
CREATE INDEX `quotes_by_client` ON `quotes` (`clientId`,`createdAt`);--> statement-breakpoint
CREATE INDEX `quotes_by_client_status` ON `quotes` (`clientId`,`status`);--> statement-breakpoint
CREATE INDEX `quotes_by_sending` ON `quotes` (`sentAt`);--> statement-breakpoint
CREATE INDEX `quotes_by_response` ON `quotes` (`status`,`respondedAt`);--> statement-breakpoint
CREATE INDEX `quotes_by_expiry` ON `quotes` (`status`,`validUntil`);--> statement-breakpoint
CREATE TABLE `replaced_batches` (
	`batchIndex` integer PRIMARY KEY NOT NULL,
	`json` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `services` (
	`id` text PRIMARY KEY NOT NULL,
	`categoryId` text,
	`name` text NOT NULL,
	`nameKey` text NOT NULL,
	`useCount` integer NOT NULL,
	`unit` text NOT NULL,
	`defaultPriceMinor` integer NOT NULL,
	`currency` text NOT NULL,
	`createdAt` text NOT NULL,
	`searchKey` text NOT NULL,
	`description` text NOT NULL,
	FOREIGN KEY (`categoryId`) REFERENCES `categories`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `services_by_category` ON `services` (`categoryId`,`nameKey`);--> statement-breakpoint
CREATE UNIQUE INDEX `services_without_category` ON `services` (`nameKey`) WHERE categoryId IS NULL;--> statement-breakpoint
CREATE INDEX `services_by_use` ON `services` (`useCount`,`createdAt`);