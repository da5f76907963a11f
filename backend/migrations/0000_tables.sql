CREATE TABLE "cities" (
	"id" text PRIMARY KEY NOT NULL,
	"name_en" text NOT NULL,
	"name_el" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" bigint NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "follows" (
	"follower_id" uuid NOT NULL,
	"followed_id" uuid NOT NULL,
	CONSTRAINT "follows_follower_id_followed_id_pk" PRIMARY KEY("follower_id","followed_id")
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"code" text PRIMARY KEY NOT NULL,
	"inviter_id" uuid NOT NULL,
	"used_by" uuid
);
--> statement-breakpoint
CREATE TABLE "name_keys" (
	"key" text NOT NULL,
	"player_id" uuid NOT NULL,
	"all_keys" text NOT NULL,
	CONSTRAINT "name_keys_player_id_key_pk" PRIMARY KEY("player_id","key")
);
--> statement-breakpoint
CREATE TABLE "player_reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"reporter_id" uuid NOT NULL,
	"target_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"context" text NOT NULL,
	"text" text,
	"app_version" text NOT NULL,
	"created_at" bigint NOT NULL,
	"closed_at" bigint
);
--> statement-breakpoint
CREATE TABLE "saved_searches" (
	"id" uuid PRIMARY KEY NOT NULL,
	"player_id" uuid NOT NULL,
	"discipline" text NOT NULL,
	"games" jsonb NOT NULL,
	"city_id" text,
	"hall_id" uuid,
	"cat_min" text,
	"cat_max" text,
	"created_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "slots" (
	"id" uuid PRIMARY KEY NOT NULL,
	"player_id" uuid NOT NULL,
	"weekday" integer NOT NULL,
	"time" text NOT NULL,
	"hall_id" uuid NOT NULL,
	"template" jsonb NOT NULL,
	"paused" boolean NOT NULL,
	"next_start_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "check_ins" (
	"id" uuid PRIMARY KEY NOT NULL,
	"player_id" uuid NOT NULL,
	"hall_id" uuid NOT NULL,
	"at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "hall_corrections" (
	"id" uuid PRIMARY KEY NOT NULL,
	"hall_id" uuid NOT NULL,
	"player_id" uuid NOT NULL,
	"field" text NOT NULL,
	"proposed" text NOT NULL,
	"state" text DEFAULT 'open' NOT NULL,
	"created_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "hall_stars" (
	"hall_id" uuid NOT NULL,
	"player_id" uuid NOT NULL,
	CONSTRAINT "hall_stars_hall_id_player_id_pk" PRIMARY KEY("hall_id","player_id")
);
--> statement-breakpoint
CREATE TABLE "halls" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"city_id" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"address" text,
	"tables_pool" integer,
	"tables_carom" integer,
	"price_text" text,
	"hours" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"amenities" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"links" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"source" text NOT NULL,
	"retired" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "join_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"match_id" uuid NOT NULL,
	"player_id" uuid NOT NULL,
	"state" text NOT NULL,
	"ending" text,
	"created_at" bigint NOT NULL,
	"reminded_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "join_requests_matchId_playerId_unique" UNIQUE("match_id","player_id")
);
--> statement-breakpoint
CREATE TABLE "late_cancels" (
	"id" uuid PRIMARY KEY NOT NULL,
	"player_id" uuid NOT NULL,
	"match_id" uuid NOT NULL,
	"hall_id" uuid NOT NULL,
	"start_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "match_sides" (
	"match_id" uuid NOT NULL,
	"player_id" uuid NOT NULL,
	"opponent_id" uuid,
	"discipline" text NOT NULL,
	"hall_id" uuid NOT NULL,
	"start_at" bigint NOT NULL,
	"section" text,
	"booked" boolean NOT NULL,
	"awaiting" boolean NOT NULL,
	"outcome" text,
	CONSTRAINT "match_sides_match_id_player_id_pk" PRIMARY KEY("match_id","player_id")
);
--> statement-breakpoint
CREATE TABLE "matches" (
	"id" uuid PRIMARY KEY NOT NULL,
	"host_id" uuid NOT NULL,
	"opponent_id" uuid,
	"challenged_id" uuid,
	"discipline" text NOT NULL,
	"game" text NOT NULL,
	"target_kind" text NOT NULL,
	"target_value" integer,
	"target_text" text,
	"hall_id" uuid NOT NULL,
	"city_id" text NOT NULL,
	"start_at" bigint NOT NULL,
	"note" text,
	"mode" text NOT NULL,
	"cat_min" text NOT NULL,
	"cat_max" text NOT NULL,
	"live_until" bigint,
	"state" text NOT NULL,
	"ending" text,
	"source" text NOT NULL,
	"created_at" bigint NOT NULL,
	"seated_at" bigint,
	"host_category" text,
	"opponent_category" text,
	"still_on" jsonb,
	"report_by" bigint,
	"result_version" integer DEFAULT 0 NOT NULL,
	"case_opened_at" bigint,
	"decision" jsonb,
	"story" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"messages" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"feed_rank" bigint GENERATED ALWAYS AS (case when live_until is null then start_at else start_at - 10000000000000 end) STORED NOT NULL
);
--> statement-breakpoint
CREATE TABLE "no_show_reports" (
	"match_id" uuid NOT NULL,
	"reporter_id" uuid NOT NULL,
	"accused_id" uuid NOT NULL,
	"state" text NOT NULL,
	"reported_at" bigint NOT NULL,
	"contest_text" text,
	"appeal_until" bigint,
	"appealed" boolean DEFAULT false NOT NULL,
	"due_at" bigint,
	"reminded" boolean DEFAULT false NOT NULL,
	CONSTRAINT "no_show_reports_match_id_reporter_id_pk" PRIMARY KEY("match_id","reporter_id")
);
--> statement-breakpoint
CREATE TABLE "ratings" (
	"match_id" uuid NOT NULL,
	"rater_id" uuid NOT NULL,
	"ratee_id" uuid NOT NULL,
	"stars" integer NOT NULL,
	"tags" jsonb NOT NULL,
	"comment" text,
	"rated_at" bigint NOT NULL,
	"revealed" boolean NOT NULL,
	CONSTRAINT "ratings_match_id_rater_id_pk" PRIMARY KEY("match_id","rater_id")
);
--> statement-breakpoint
CREATE TABLE "results" (
	"match_id" uuid PRIMARY KEY NOT NULL,
	"reporter_id" uuid NOT NULL,
	"played" boolean NOT NULL,
	"winner_id" uuid,
	"score_host" integer NOT NULL,
	"score_opp" integer NOT NULL,
	"innings" integer,
	"high_run_host" integer,
	"high_run_opp" integer,
	"state" text NOT NULL,
	"reported_at" bigint NOT NULL,
	"confirmed_at" bigint,
	"dispute_reason" text,
	"counter" jsonb,
	"due_at" bigint,
	"reminded" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"player_id" uuid NOT NULL,
	"serial" bigserial NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"batch_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"match_id" uuid,
	"actor_id" uuid,
	"detail" text,
	"read" boolean DEFAULT false NOT NULL,
	"created_at" bigint NOT NULL,
	CONSTRAINT "notices_player_id_serial_pk" PRIMARY KEY("player_id","serial")
);
--> statement-breakpoint
CREATE TABLE "open_sockets" (
	"id" uuid PRIMARY KEY NOT NULL,
	"holder" text NOT NULL,
	"process_name" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_counts" (
	"key" text PRIMARY KEY NOT NULL,
	"used" integer NOT NULL,
	"resets_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reset_links" (
	"player_id" uuid PRIMARY KEY NOT NULL,
	"token_hash" text NOT NULL,
	"expires_at" bigint NOT NULL,
	CONSTRAINT "reset_links_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"token_hash" text NOT NULL,
	"player_id" uuid NOT NULL,
	"push_token" text,
	"used_at" bigint NOT NULL,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "stored_answers" (
	"id" text PRIMARY KEY NOT NULL,
	"sealed" text NOT NULL,
	"created_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "timers" (
	"kind" text NOT NULL,
	"subject_id" text NOT NULL,
	"due_at" bigint NOT NULL,
	"run_at" bigint NOT NULL,
	"version" uuid DEFAULT gen_random_uuid() NOT NULL,
	"failures" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "timers_kind_subject_id_pk" PRIMARY KEY("kind","subject_id")
);
--> statement-breakpoint
CREATE TABLE "players" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text,
	"password_hash" text,
	"display_name" text NOT NULL,
	"city_id" text,
	"category" text NOT NULL,
	"locale" text NOT NULL,
	"role" text DEFAULT 'player' NOT NULL,
	"completed_count" integer DEFAULT 0 NOT NULL,
	"no_show_count" integer DEFAULT 0 NOT NULL,
	"late_cancel_count" integer DEFAULT 0 NOT NULL,
	"suspended" boolean DEFAULT false NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"created_at" bigint NOT NULL,
	CONSTRAINT "players_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "records" (
	"player_id" uuid PRIMARY KEY NOT NULL,
	"record" jsonb NOT NULL,
	"announced" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rivalries" (
	"player_id" uuid NOT NULL,
	"opponent_id" uuid NOT NULL,
	"played" integer NOT NULL,
	"wins" integer NOT NULL,
	"draws" integer NOT NULL,
	"losses" integer NOT NULL,
	CONSTRAINT "rivalries_player_id_opponent_id_pk" PRIMARY KEY("player_id","opponent_id")
);
--> statement-breakpoint
CREATE TABLE "staff_actions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"at" bigint NOT NULL,
	"moderator_id" uuid,
	"action" text NOT NULL,
	"player_id" uuid,
	"match_id" uuid,
	"hall_id" uuid,
	"reason" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_players_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."players"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_players_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."players"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_follower_id_players_id_fk" FOREIGN KEY ("follower_id") REFERENCES "public"."players"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_followed_id_players_id_fk" FOREIGN KEY ("followed_id") REFERENCES "public"."players"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_inviter_id_players_id_fk" FOREIGN KEY ("inviter_id") REFERENCES "public"."players"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_used_by_players_id_fk" FOREIGN KEY ("used_by") REFERENCES "public"."players"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "name_keys" ADD CONSTRAINT "name_keys_player_id_players_id_fk" FOREIGN KEY ("player_id") REFERENCES "public"."players"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "player_reports" ADD CONSTRAINT "player_reports_reporter_id_players_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."players"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "player_reports" ADD CONSTRAINT "player_reports_target_id_players_id_fk" FOREIGN KEY ("target_id") REFERENCES "public"."players"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_searches" ADD CONSTRAINT "saved_searches_player_id_players_id_fk" FOREIGN KEY ("player_id") REFERENCES "public"."players"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_searches" ADD CONSTRAINT "saved_searches_city_id_cities_id_fk" FOREIGN KEY ("city_id") REFERENCES "public"."cities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_searches" ADD CONSTRAINT "saved_searches_hall_id_halls_id_fk" FOREIGN KEY ("hall_id") REFERENCES "public"."halls"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "slots" ADD CONSTRAINT "slots_player_id_players_id_fk" FOREIGN KEY ("player_id") REFERENCES "public"."players"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "slots" ADD CONSTRAINT "slots_hall_id_halls_id_fk" FOREIGN KEY ("hall_id") REFERENCES "public"."halls"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_ins" ADD CONSTRAINT "check_ins_player_id_players_id_fk" FOREIGN KEY ("player_id") REFERENCES "public"."players"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_ins" ADD CONSTRAINT "check_ins_hall_id_halls_id_fk" FOREIGN KEY ("hall_id") REFERENCES "public"."halls"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hall_corrections" ADD CONSTRAINT "hall_corrections_hall_id_halls_id_fk" FOREIGN KEY ("hall_id") REFERENCES "public"."halls"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hall_corrections" ADD CONSTRAINT "hall_corrections_player_id_players_id_fk" FOREIGN KEY ("player_id") REFERENCES "public"."players"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hall_stars" ADD CONSTRAINT "hall_stars_hall_id_halls_id_fk" FOREIGN KEY ("hall_id") REFERENCES "public"."halls"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hall_stars" ADD CONSTRAINT "hall_stars_player_id_players_id_fk" FOREIGN KEY ("player_id") REFERENCES "public"."players"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "halls" ADD CONSTRAINT "halls_city_id_cities_id_fk" FOREIGN KEY ("city_id") REFERENCES "public"."cities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "join_requests" ADD CONSTRAINT "join_requests_match_id_matches_id_fk" FOREIGN KEY ("match_id") REFERENCES "public"."matches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "join_requests" ADD CONSTRAINT "join_requests_player_id_players_id_fk" FOREIGN KEY ("player_id") REFERENCES "public"."players"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "late_cancels" ADD CONSTRAINT "late_cancels_player_id_players_id_fk" FOREIGN KEY ("player_id") REFERENCES "public"."players"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "late_cancels" ADD CONSTRAINT "late_cancels_match_id_matches_id_fk" FOREIGN KEY ("match_id") REFERENCES "public"."matches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "late_cancels" ADD CONSTRAINT "late_cancels_hall_id_halls_id_fk" FOREIGN KEY ("hall_id") REFERENCES "public"."halls"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "match_sides" ADD CONSTRAINT "match_sides_match_id_matches_id_fk" FOREIGN KEY ("match_id") REFERENCES "public"."matches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "match_sides" ADD CONSTRAINT "match_sides_player_id_players_id_fk" FOREIGN KEY ("player_id") REFERENCES "public"."players"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matches" ADD CONSTRAINT "matches_host_id_players_id_fk" FOREIGN KEY ("host_id") REFERENCES "public"."players"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matches" ADD CONSTRAINT "matches_opponent_id_players_id_fk" FOREIGN KEY ("opponent_id") REFERENCES "public"."players"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matches" ADD CONSTRAINT "matches_challenged_id_players_id_fk" FOREIGN KEY ("challenged_id") REFERENCES "public"."players"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matches" ADD CONSTRAINT "matches_hall_id_halls_id_fk" FOREIGN KEY ("hall_id") REFERENCES "public"."halls"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "no_show_reports" ADD CONSTRAINT "no_show_reports_match_id_matches_id_fk" FOREIGN KEY ("match_id") REFERENCES "public"."matches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "no_show_reports" ADD CONSTRAINT "no_show_reports_reporter_id_players_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."players"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "no_show_reports" ADD CONSTRAINT "no_show_reports_accused_id_players_id_fk" FOREIGN KEY ("accused_id") REFERENCES "public"."players"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_match_id_matches_id_fk" FOREIGN KEY ("match_id") REFERENCES "public"."matches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_rater_id_players_id_fk" FOREIGN KEY ("rater_id") REFERENCES "public"."players"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_ratee_id_players_id_fk" FOREIGN KEY ("ratee_id") REFERENCES "public"."players"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "results" ADD CONSTRAINT "results_match_id_matches_id_fk" FOREIGN KEY ("match_id") REFERENCES "public"."matches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "results" ADD CONSTRAINT "results_reporter_id_players_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."players"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reset_links" ADD CONSTRAINT "reset_links_player_id_players_id_fk" FOREIGN KEY ("player_id") REFERENCES "public"."players"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_player_id_players_id_fk" FOREIGN KEY ("player_id") REFERENCES "public"."players"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "players" ADD CONSTRAINT "players_city_id_cities_id_fk" FOREIGN KEY ("city_id") REFERENCES "public"."cities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_player_id_players_id_fk" FOREIGN KEY ("player_id") REFERENCES "public"."players"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rivalries" ADD CONSTRAINT "rivalries_player_id_players_id_fk" FOREIGN KEY ("player_id") REFERENCES "public"."players"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rivalries" ADD CONSTRAINT "rivalries_opponent_id_players_id_fk" FOREIGN KEY ("opponent_id") REFERENCES "public"."players"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_actions" ADD CONSTRAINT "staff_actions_moderator_id_players_id_fk" FOREIGN KEY ("moderator_id") REFERENCES "public"."players"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_actions" ADD CONSTRAINT "staff_actions_player_id_players_id_fk" FOREIGN KEY ("player_id") REFERENCES "public"."players"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_actions" ADD CONSTRAINT "staff_actions_match_id_matches_id_fk" FOREIGN KEY ("match_id") REFERENCES "public"."matches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_actions" ADD CONSTRAINT "staff_actions_hall_id_halls_id_fk" FOREIGN KEY ("hall_id") REFERENCES "public"."halls"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_blocker_id_index" ON "blocks" USING btree ("blocked_id","blocker_id");--> statement-breakpoint
CREATE INDEX "follows_followed_id_index" ON "follows" USING btree ("followed_id");--> statement-breakpoint
CREATE UNIQUE INDEX "invites_one_unused" ON "invites" USING btree ("inviter_id") WHERE used_by is null;--> statement-breakpoint
CREATE INDEX "invites_inviter_id_index" ON "invites" USING btree ("inviter_id");--> statement-breakpoint
CREATE INDEX "invites_used_by_index" ON "invites" USING btree ("used_by");--> statement-breakpoint
CREATE INDEX "name_keys_by_prefix" ON "name_keys" USING btree ("key" collate "C","player_id");--> statement-breakpoint
CREATE INDEX "player_reports_open" ON "player_reports" USING btree ("created_at","id") WHERE closed_at is null;--> statement-breakpoint
CREATE INDEX "player_reports_target_id_index" ON "player_reports" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "player_reports_reporter_id_index" ON "player_reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "saved_searches_player_id_index" ON "saved_searches" USING btree ("player_id");--> statement-breakpoint
CREATE INDEX "saved_searches_hall_id_city_id_discipline_index" ON "saved_searches" USING btree ("hall_id","city_id","discipline");--> statement-breakpoint
CREATE INDEX "slots_player_id_index" ON "slots" USING btree ("player_id");--> statement-breakpoint
CREATE INDEX "check_ins_player_id_hall_id_at_index" ON "check_ins" USING btree ("player_id","hall_id","at");--> statement-breakpoint
CREATE INDEX "hall_corrections_state_created_at_index" ON "hall_corrections" USING btree ("state","created_at");--> statement-breakpoint
CREATE INDEX "hall_corrections_player_id_index" ON "hall_corrections" USING btree ("player_id");--> statement-breakpoint
CREATE INDEX "hall_stars_player_id_index" ON "hall_stars" USING btree ("player_id");--> statement-breakpoint
CREATE INDEX "halls_city_id_index" ON "halls" USING btree ("city_id");--> statement-breakpoint
CREATE INDEX "join_requests_player_id_created_at_index" ON "join_requests" USING btree ("player_id","created_at");--> statement-breakpoint
CREATE INDEX "join_requests_pending" ON "join_requests" USING btree ("player_id","match_id") WHERE state = 'pending';--> statement-breakpoint
CREATE INDEX "late_cancels_player_id_start_at_index" ON "late_cancels" USING btree ("player_id","start_at");--> statement-breakpoint
CREATE INDEX "match_sides_lists" ON "match_sides" USING btree ("player_id","section","start_at","match_id");--> statement-breakpoint
CREATE INDEX "match_sides_pairs" ON "match_sides" USING btree ("player_id","opponent_id","start_at");--> statement-breakpoint
CREATE INDEX "match_sides_awaiting" ON "match_sides" USING btree ("player_id") WHERE awaiting;--> statement-breakpoint
CREATE INDEX "match_sides_counted" ON "match_sides" USING btree ("start_at") WHERE outcome is not null;--> statement-breakpoint
CREATE INDEX "matches_feed" ON "matches" USING btree ("feed_rank","id") WHERE state = 'open' and mode <> 'direct';--> statement-breakpoint
CREATE INDEX "matches_feed_by_city" ON "matches" USING btree ("city_id","discipline","feed_rank","id") WHERE state = 'open' and mode <> 'direct';--> statement-breakpoint
CREATE INDEX "matches_feed_by_game" ON "matches" USING btree ("city_id","game","feed_rank","id") WHERE state = 'open' and mode <> 'direct';--> statement-breakpoint
CREATE INDEX "matches_feed_by_hall" ON "matches" USING btree ("hall_id","feed_rank","id") WHERE state = 'open' and mode <> 'direct';--> statement-breakpoint
CREATE INDEX "matches_upcoming_by_hall" ON "matches" USING btree ("hall_id") WHERE state in ('open', 'confirmed');--> statement-breakpoint
CREATE INDEX "matches_open_challenges" ON "matches" USING btree ("challenged_id") WHERE state = 'open' and challenged_id is not null;--> statement-breakpoint
CREATE INDEX "matches_cases" ON "matches" USING btree ("case_opened_at","id") WHERE case_opened_at is not null;--> statement-breakpoint
CREATE INDEX "no_show_reports_accused_id_index" ON "no_show_reports" USING btree ("accused_id");--> statement-breakpoint
CREATE INDEX "ratings_ratee_id_rated_at_index" ON "ratings" USING btree ("ratee_id","rated_at");--> statement-breakpoint
CREATE INDEX "ratings_rater_id_index" ON "ratings" USING btree ("rater_id");--> statement-breakpoint
CREATE INDEX "notices_unread" ON "notices" USING btree ("player_id") WHERE not read;--> statement-breakpoint
CREATE INDEX "notices_created_at_index" ON "notices" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "open_sockets_holder_index" ON "open_sockets" USING btree ("holder");--> statement-breakpoint
CREATE INDEX "sessions_player_id_index" ON "sessions" USING btree ("player_id");--> statement-breakpoint
CREATE INDEX "sessions_used_at_index" ON "sessions" USING btree ("used_at");--> statement-breakpoint
CREATE INDEX "stored_answers_created_at_index" ON "stored_answers" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "timers_run_at_index" ON "timers" USING btree ("run_at");--> statement-breakpoint
CREATE INDEX "rivalries_player_id_played_opponent_id_index" ON "rivalries" USING btree ("player_id","played","opponent_id");--> statement-breakpoint
CREATE INDEX "staff_actions_at_id_index" ON "staff_actions" USING btree ("at","id");--> statement-breakpoint
CREATE INDEX "staff_actions_player_id_at_index" ON "staff_actions" USING btree ("player_id","at") WHERE player_id is not null;--> statement-breakpoint
CREATE INDEX "staff_actions_match_id_at_index" ON "staff_actions" USING btree ("match_id","at") WHERE match_id is not null;