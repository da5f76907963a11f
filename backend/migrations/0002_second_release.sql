ALTER TABLE "matches" ADD COLUMN "revision" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "matches" ADD COLUMN "distance_host" integer;--> statement-breakpoint
ALTER TABLE "matches" ADD COLUMN "distance_opp" integer;--> statement-breakpoint
ALTER TABLE "matches" ADD COLUMN "innings_limit" integer;--> statement-breakpoint
ALTER TABLE "matches" ADD COLUMN "edited_at" bigint;--> statement-breakpoint
ALTER TABLE "results" ADD COLUMN "sheet" jsonb;--> statement-breakpoint
ALTER TABLE "records" ADD COLUMN "rules_version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "rivalries" ADD COLUMN "averages" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
CREATE INDEX "records_rules_version_index" ON "records" USING btree ("rules_version");