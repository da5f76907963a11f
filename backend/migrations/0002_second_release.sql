CREATE TABLE "hall_suggestions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"player_id" uuid NOT NULL,
	"name" text NOT NULL,
	"city_id" text NOT NULL,
	"address" text,
	"position" jsonb,
	"state" text DEFAULT 'open' NOT NULL,
	"created_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deliveries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"player_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"notice_serial" bigint,
	"address" text,
	"created_at" bigint NOT NULL,
	"run_at" bigint NOT NULL,
	"failures" integer DEFAULT 0 NOT NULL,
	"claimed_by" text
);
--> statement-breakpoint
CREATE TABLE "mail_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"player_id" uuid NOT NULL,
	"purpose" text NOT NULL,
	"address" text,
	"match_id" uuid,
	"asked_at" bigint,
	"groups" jsonb,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "new_game_mails" (
	"player_id" uuid NOT NULL,
	"sent_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "barred_emails" (
	"hash" text PRIMARY KEY NOT NULL,
	"until" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "past_categories" (
	"player_id" uuid NOT NULL,
	"until" bigint NOT NULL,
	"category" text NOT NULL,
	CONSTRAINT "past_categories_player_id_until_pk" PRIMARY KEY("player_id","until")
);
--> statement-breakpoint
CREATE TABLE "server_keys" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
DROP INDEX "invites_one_unused";--> statement-breakpoint
ALTER TABLE "name_keys" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "player_reports" ADD COLUMN "evidence" jsonb;--> statement-breakpoint
ALTER TABLE "slots" ADD COLUMN "last_match_id" uuid;--> statement-breakpoint
ALTER TABLE "slots" ADD COLUMN "last_start_at" bigint;--> statement-breakpoint
ALTER TABLE "check_ins" ADD COLUMN "ended" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "halls" ADD COLUMN "phone" text;--> statement-breakpoint
ALTER TABLE "join_requests" ADD COLUMN "start_at" bigint;--> statement-breakpoint
ALTER TABLE "late_cancels" ADD COLUMN "opponent_id" uuid;--> statement-breakpoint
ALTER TABLE "late_cancels" ADD COLUMN "cancelled_at" bigint;--> statement-breakpoint
ALTER TABLE "matches" ADD COLUMN "revision" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "matches" ADD COLUMN "distance_host" integer;--> statement-breakpoint
ALTER TABLE "matches" ADD COLUMN "distance_opp" integer;--> statement-breakpoint
ALTER TABLE "matches" ADD COLUMN "innings_limit" integer;--> statement-breakpoint
ALTER TABLE "matches" ADD COLUMN "table_payer" text;--> statement-breakpoint
ALTER TABLE "matches" ADD COLUMN "beginners_welcome" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "matches" ADD COLUMN "edited_at" bigint;--> statement-breakpoint
ALTER TABLE "matches" ADD COLUMN "proposal" jsonb;--> statement-breakpoint
ALTER TABLE "matches" ADD COLUMN "host_booked" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "matches" ADD COLUMN "hall_retired" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "no_show_reports" ADD COLUMN "reporter_gone" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "ratings" ADD COLUMN "comment_withheld" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "results" ADD COLUMN "sheet" jsonb;--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "start_at" bigint;--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "hall_id" uuid;--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "game" text;--> statement-breakpoint
ALTER TABLE "players" ADD COLUMN "email_verified" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "players" ADD COLUMN "pending_email" text;--> statement-breakpoint
ALTER TABLE "players" ADD COLUMN "muted_groups" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "players" ADD COLUMN "suspension_reason" text;--> statement-breakpoint
ALTER TABLE "records" ADD COLUMN "rules_version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "rivalries" ADD COLUMN "averages" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "hall_suggestions" ADD CONSTRAINT "hall_suggestions_player_id_players_id_fk" FOREIGN KEY ("player_id") REFERENCES "public"."players"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hall_suggestions" ADD CONSTRAINT "hall_suggestions_city_id_cities_id_fk" FOREIGN KEY ("city_id") REFERENCES "public"."cities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mail_links" ADD CONSTRAINT "mail_links_player_id_players_id_fk" FOREIGN KEY ("player_id") REFERENCES "public"."players"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "new_game_mails" ADD CONSTRAINT "new_game_mails_player_id_players_id_fk" FOREIGN KEY ("player_id") REFERENCES "public"."players"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "past_categories" ADD CONSTRAINT "past_categories_player_id_players_id_fk" FOREIGN KEY ("player_id") REFERENCES "public"."players"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "hall_suggestions_state_created_at_index" ON "hall_suggestions" USING btree ("state","created_at");--> statement-breakpoint
CREATE INDEX "hall_suggestions_player_id_index" ON "hall_suggestions" USING btree ("player_id");--> statement-breakpoint
CREATE INDEX "deliveries_kind_run_at_index" ON "deliveries" USING btree ("kind","run_at");--> statement-breakpoint
CREATE INDEX "deliveries_player_id_index" ON "deliveries" USING btree ("player_id");--> statement-breakpoint
CREATE INDEX "mail_links_player_id_index" ON "mail_links" USING btree ("player_id");--> statement-breakpoint
CREATE INDEX "mail_links_expires_at_index" ON "mail_links" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "new_game_mails_player_id_index" ON "new_game_mails" USING btree ("player_id");--> statement-breakpoint
CREATE INDEX "new_game_mails_sent_at_index" ON "new_game_mails" USING btree ("sent_at");--> statement-breakpoint
ALTER TABLE "late_cancels" ADD CONSTRAINT "late_cancels_opponent_id_players_id_fk" FOREIGN KEY ("opponent_id") REFERENCES "public"."players"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "name_keys_version_index" ON "name_keys" USING btree ("version");--> statement-breakpoint
CREATE INDEX "matches_posted_by_city" ON "matches" USING btree ("city_id","discipline","created_at") WHERE mode <> 'direct' and source <> 'logged';--> statement-breakpoint
CREATE INDEX "matches_challenges" ON "matches" USING btree ("challenged_id") WHERE challenged_id is not null;--> statement-breakpoint
CREATE INDEX "no_show_reports_reporter_id_index" ON "no_show_reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "notices_announced" ON "notices" USING btree ("match_id") WHERE kind in ('postAtStarredHall', 'postByFollowed', 'postForSavedSearch');--> statement-breakpoint
CREATE INDEX "records_rules_version_index" ON "records" USING btree ("rules_version");