ALTER TABLE "matches" ADD COLUMN "revision" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "records" ADD COLUMN "rules_version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
CREATE INDEX "records_rules_version_index" ON "records" USING btree ("rules_version");