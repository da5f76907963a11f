CREATE EXTENSION IF NOT EXISTS btree_gist;
--> statement-breakpoint
-- The last line of defence against a double booking: the two hours from one booked start never overlap another's.
ALTER TABLE "match_sides" ADD CONSTRAINT "match_sides_no_double_booking"
  EXCLUDE USING gist ("player_id" WITH =, int8range("start_at", "start_at" + 7200000) WITH &&) WHERE ("booked");
--> statement-breakpoint
-- Counts that a crash of the database may forget, so they are spared the wait for the disk.
ALTER TABLE "rate_counts" SET UNLOGGED;
--> statement-breakpoint
ALTER TABLE "open_sockets" SET UNLOGGED;
