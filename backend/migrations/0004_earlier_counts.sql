ALTER TABLE "records" ADD COLUMN "earlier" jsonb;--> statement-breakpoint
ALTER TABLE "records" ADD COLUMN "earlier_until" bigint;--> statement-breakpoint
ALTER TABLE "rivalries" ADD COLUMN "earlier" jsonb;