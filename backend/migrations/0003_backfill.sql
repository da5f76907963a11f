-- Fills the new columns and tables from what the first release stored.
--> statement-breakpoint
-- Agreeing that a game was called off withdraws the no-show report.
with withdrawn as (
  update no_show_reports set state = 'withdrawn', due_at = null
  where state in ('open', 'contested') and match_id in (select id from matches where ending = 'notPlayed')
  returning match_id
), answered as (
  update match_sides set awaiting = false where match_id in (select match_id from withdrawn)
)
update matches set case_opened_at = null where id in (select match_id from withdrawn);
--> statement-breakpoint
-- A report whose reporter is suspended or has left goes to the moderators.
with referred as (
  update no_show_reports set reporter_gone = true, due_at = null
  where state in ('open', 'contested') and reporter_id in (select id from players where suspended or deleted)
  returning match_id, reported_at
)
update matches set case_opened_at = coalesce(case_opened_at, reported_at) from referred where id = match_id;
--> statement-breakpoint
UPDATE "matches" m SET "host_booked" = true WHERE "state" = 'open' AND EXISTS (
  SELECT FROM "match_sides" s WHERE s."player_id" = m."host_id" AND s."booked" AND abs(s."start_at" - m."start_at") < 7200000);
--> statement-breakpoint
-- The server ends the posts at halls that were retired earlier, and tells their players, as soon as it starts.
insert into timers (kind, subject_id, due_at, run_at)
select distinct 'hall', hall_id::text, 0, 0 from matches
where state in ('open', 'confirmed') and hall_id in (select id from halls where retired);
--> statement-breakpoint
-- A host's late cancel ended the match, which so still names the opponent; a joiner's opponent was its host.
update late_cancels set opponent_id = case when host_id = player_id then matches.opponent_id else host_id end
from matches where matches.id = match_id;
--> statement-breakpoint
-- A comment shows only if its subject reported or confirmed the result by hand, and never comes to show across a block.
update ratings set comment_withheld = true from matches m left join results r on r.match_id = m.id
where m.id = ratings.match_id and (
  not (m.story @> '[{"kind": "confirmed"}]'
    or (r.reporter_id is not distinct from ratee_id and m.decision ->> 'outcome' is distinct from 'correct'))
  or (not revealed and exists (
    select from blocks where (blocker_id, blocked_id) in ((rater_id, ratee_id), (ratee_id, rater_id)))));
--> statement-breakpoint
-- A slot's last game lies a week before its next, give or take a clock change.
update slots set last_match_id = m.id, last_start_at = m.start_at from matches m
where m.source = 'recurring' and m.state in ('open', 'confirmed') and m.host_id = player_id and m.hall_id = slots.hall_id
  and m.game = template->>'game' and next_start_at - m.start_at in (601200000, 604800000, 608400000);
