import {
  headToHeads,
  isVerified,
  newHonours,
  recordOf,
  recordRulesVersion,
  type PlayerRecord,
  type Honour,
  type RecordFacts,
} from '@steka/core';
import {sql} from 'drizzle-orm';
import {sendNotices} from '../notices/send.ts';
import {prepared, type Db, type Transaction} from '../platform/index.ts';
import type {records} from '../tables/index.ts';

interface Facts extends RecordFacts {
  playerId: string;
  noShows: number;
  lateCancels: number;
  announced: Honour[];
}

// Written by hand to be one statement each: confirming a result is the slowest write, and its time follows their number.
const loadFacts = prepared<{playerIds: string[]}, Facts>(
  'record_facts',
  sql`select p.id as "playerId",
    coalesce((select announced from records where player_id = p.id), '[]') as announced,
    (select count(*) from no_show_reports where accused_id = p.id and state = 'upheld') as "noShows",
    (select count(*) from late_cancels where player_id = p.id) as "lateCancels",
    (select coalesce(json_agg(counted), '[]') from (
      select s.match_id as "matchId", s.opponent_id as "opponentId", s.hall_id as "hallId",
        s.start_at as "startAt", m.created_at as "createdAt", s.outcome, m.game, m.target_kind as "targetKind", r.innings,
        m.host_id = p.id as hosted,
        case when m.host_id = p.id then r.score_host else r.score_opp end as score,
        case when m.host_id = p.id then r.score_opp else r.score_host end as "opponentScore",
        case when m.host_id = p.id then r.high_run_host else r.high_run_opp end as "highRun",
        case when m.host_id = p.id then m.host_category else m.opponent_category end as category,
        case when m.host_id = p.id then m.opponent_category else m.host_category end as "opponentCategory"
      from match_sides s
      join matches m on m.id = s.match_id
      join results r on r.match_id = s.match_id
      where s.player_id = p.id and s.outcome is not null) counted) as matches,
    (select coalesce(json_agg(received), '[]') from (
      select match_id as "matchId", rater_id as "raterId", stars, tags, rated_at as "ratedAt", revealed,
        case when not comment_withheld then comment end as comment
      from ratings where ratee_id = p.id) received) as ratings
  from players p
  where p.id = any(${sql.placeholder('playerIds')}::uuid[]) and not p.deleted`,
);

const storeRecounts = prepared<{recounts: string}, never>(
  'store_recounts',
  sql`with recount as (
    select * from jsonb_to_recordset(${sql.placeholder('recounts')}::text::jsonb) as given(
      "playerId" uuid, completed int, "noShows" int, "lateCancels" int, record jsonb, announced jsonb, rivals jsonb)
  ), rival as (
    select "playerId", given.* from recount,
      jsonb_to_recordset(rivals) as given("opponentId" uuid, wins int, draws int, losses int, averages jsonb)
  ), counts as (
    update players set completed_count = completed, no_show_count = "noShows", late_cancel_count = "lateCancels"
    from recount
    where id = "playerId" and id = any(array(select "playerId" from recount))
      and (completed_count, no_show_count, late_cancel_count) <> (completed, "noShows", "lateCancels")
  ), gone as (
    delete from rivalries
    where player_id = any(array(select "playerId" from recount))
      and (player_id, opponent_id) not in (select "playerId", "opponentId" from rival)
  ), changed as (
    insert into rivalries (player_id, opponent_id, played, wins, draws, losses, averages)
    select "playerId", "opponentId", wins + draws + losses, wins, draws, losses, averages from rival
    except select player_id, opponent_id, played, wins, draws, losses, averages from rivalries
      where player_id = any(array(select "playerId" from recount))
    on conflict (player_id, opponent_id) do update
    set played = excluded.played, wins = excluded.wins, draws = excluded.draws, losses = excluded.losses,
      averages = excluded.averages
  )
  insert into records (player_id, record, announced, rules_version)
  select "playerId", record, announced, ${recordRulesVersion}::int from recount
  on conflict (player_id) do update
  set record = excluded.record, announced = excluded.announced, rules_version = excluded.rules_version`,
);

/** Counts these players' records anew from their matches. The caller holds their locks and has stored the match. */
export async function refreshRecords(
  tx: Transaction,
  playerIds: string[],
): Promise<void> {
  const recounts = (await loadFacts(tx.db, {playerIds})).map(facts => {
    const {playerId, noShows, lateCancels, announced, matches} = facts;
    const record = recordOf(facts);
    const completed = matches.length;
    const news = newHonours(record, isVerified(completed, noShows), announced);
    return {
      playerId,
      completed,
      noShows,
      lateCancels,
      record,
      news,
      announced: [...announced, ...news],
      rivals: headToHeads(matches),
    };
  });
  await storeRecounts(tx.db, {recounts: JSON.stringify(recounts)});
  sendNotices(
    tx,
    recounts.flatMap(({playerId, news}) =>
      news.map(honour => ({...honour, playerId, matchId: null, actorId: null})),
    ),
  );
}

/** A record that older rules counted may lack fields, so until its recount it is counted for each reader. */
export async function currentRecord(
  db: Db,
  stored: typeof records.$inferSelect | null,
): Promise<PlayerRecord> {
  if (stored && stored.rulesVersion >= recordRulesVersion) {
    return stored.record;
  }
  const [facts] = stored
    ? await loadFacts(db, {playerIds: [stored.playerId]})
    : [];
  return recordOf(facts ?? {matches: [], ratings: []});
}
