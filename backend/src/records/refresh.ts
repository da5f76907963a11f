import {
  completedOf,
  headToHeadOf,
  isVerified,
  newHonours,
  recordFrom,
  recordOf,
  recordRulesVersion,
  recount,
  type EarlierCounts,
  type Honour,
  type Instant,
  type PlayerRecord,
  type RecordFacts,
} from '@steka/core';
import {sql} from 'drizzle-orm';
import {sendNotices} from '../notices/send.ts';
import {
  idList,
  prepared,
  type Db,
  type Transaction,
} from '../platform/index.ts';
import {records} from '../tables/index.ts';

interface Facts extends RecordFacts {
  playerId: string;
  noShows: number;
  lateCancels: number;
  announced: Honour[];
  /** Null where the matches are all of them. */
  earlier: EarlierCounts | null;
}

const version = sql.raw(String(recordRulesVersion));

// Written by hand to be one statement each: confirming a result is the slowest write.
const loadFacts = prepared<{playerIds: string[]; changedFrom: Instant}, Facts>(
  'record_facts',
  sql`select p.id as "playerId", coalesce(stored.announced, '[]') as announced,
    (select count(*) from no_show_reports where accused_id = p.id and state = 'upheld') as "noShows",
    (select count(*) from late_cancels where player_id = p.id) as "lateCancels",
    coalesce(later.matches, '[]') as matches, coalesce(later.ratings, '[]') as ratings,
    case when until is not null then json_build_object('until', until, 'player', stored.earlier, 'rivals', (
      select coalesce(json_object_agg(opponent_id, earlier), '{}') from rivalries
      where player_id = p.id and opponent_id = any(later.opponents) and earlier is not null)) end as earlier
  from players p left join records stored on stored.player_id = p.id,
    lateral (select case when rules_version = ${version} and earlier_until <= (select ${sql.placeholder('changedFrom')}::bigint)
      then earlier_until end as until) usable,
    lateral (select json_agg(counted) as matches, array_agg("opponentId") as opponents, json_agg(received) filter (where stars is not null) as ratings
      from (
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
        where s.player_id = p.id and s.section = 'history' and s.start_at >= coalesce(until, 0) and s.outcome is not null) counted
      left join lateral (
        select match_id as "matchId", rater_id as "raterId", stars, tags, rated_at as "ratedAt", revealed,
          case when not comment_withheld then comment end as comment
        from ratings where match_id = counted."matchId" and rater_id = counted."opponentId") received on true) later
  where p.id = any(${idList('playerIds')}) and not p.deleted`,
);

const storeRecounts = prepared<{recounts: string}, never>(
  'store_recounts',
  sql`with recount as (
    select * from jsonb_to_recordset(${sql.placeholder('recounts')}::text::jsonb) as given(
      "playerId" uuid, completed int, "noShows" int, "lateCancels" int, record jsonb, announced jsonb,
      earlier jsonb, until bigint, rivals jsonb, "allRivals" boolean)
  ), rival as (
    select "playerId", given.* from recount,
      jsonb_to_recordset(rivals) as given("opponentId" uuid, wins int, draws int, losses int, averages jsonb, earlier jsonb)
  ), counts as (
    update players set completed_count = completed, no_show_count = "noShows", late_cancel_count = "lateCancels"
    from recount
    where id = "playerId" and id = any(array(select "playerId" from recount))
      and (completed_count, no_show_count, late_cancel_count) <> (completed, "noShows", "lateCancels")
  ), gone as (
    delete from rivalries
    where player_id = any(array(select "playerId" from recount where "allRivals"))
      and (player_id, opponent_id) not in (select "playerId", "opponentId" from rival)
  ), changed as (
    insert into rivalries as old (player_id, opponent_id, played, wins, draws, losses, averages, earlier)
    select "playerId", "opponentId", wins + draws + losses, wins, draws, losses, averages, earlier from rival
    on conflict (player_id, opponent_id) do update
    set played = excluded.played, wins = excluded.wins, draws = excluded.draws, losses = excluded.losses,
      averages = excluded.averages, earlier = excluded.earlier
    where old is distinct from excluded
  )
  insert into records (player_id, record, announced, rules_version, earlier, earlier_until)
  select "playerId", record, announced, ${version}, earlier, until from recount
  on conflict (player_id) do update
  set record = excluded.record, announced = excluded.announced, rules_version = excluded.rules_version,
    earlier = excluded.earlier, earlier_until = excluded.earlier_until`,
);

function recountOf(facts: Facts, now: Instant) {
  const {playerId, noShows, lateCancels, announced} = facts;
  const {whole, earlier} = recount(facts.earlier, facts, now);
  const record = recordFrom(whole);
  const completed = completedOf(whole.player);
  const news = newHonours(record, isVerified(completed, noShows), announced);
  return {
    playerId,
    completed,
    noShows,
    lateCancels,
    record,
    news,
    announced: [...announced, ...news],
    earlier: earlier.player,
    until: earlier.until,
    rivals: Object.entries(whole.rivals).map(([opponentId, rival]) => ({
      opponentId,
      ...headToHeadOf(rival),
      earlier: earlier.rivals[opponentId],
    })),
    allRivals: !facts.earlier,
  };
}

/**
 * Counts these players' records anew from their matches. The caller holds their locks and has stored the match.
 * With `changedFrom`, it vouches that no match has stopped counting, and that none with an earlier start has changed.
 */
export async function refreshRecords(
  tx: Transaction,
  playerIds: string[],
  changedFrom: Instant = 0,
): Promise<void> {
  const recounts = (await loadFacts(tx.db, {playerIds, changedFrom})).map(
    facts => recountOf(facts, tx.now),
  );
  tx.meanwhile(storeRecounts(tx.db, {recounts: JSON.stringify(recounts)}));
  sendNotices(
    tx,
    recounts.flatMap(({playerId, news}) =>
      news.map(honour => ({...honour, playerId, matchId: null, actorId: null})),
    ),
  );
}

export const storedRecordColumns = {
  playerId: records.playerId,
  record: records.record,
  rulesVersion: records.rulesVersion,
};

/** A record that older rules counted may lack fields, so until its recount it is counted for each reader. */
export async function currentRecord(
  db: Db,
  stored: Pick<
    typeof records.$inferSelect,
    keyof typeof storedRecordColumns
  > | null,
): Promise<PlayerRecord> {
  if (stored && stored.rulesVersion >= recordRulesVersion) {
    return stored.record;
  }
  const [facts] = stored
    ? await loadFacts(db, {playerIds: [stored.playerId], changedFrom: 0})
    : [];
  return recordOf(facts ?? {matches: [], ratings: []});
}
