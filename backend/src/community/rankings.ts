import {api, limits, minutes, windows, type Instant} from '@steka/core';
import {sql, type SQL} from 'drizzle-orm';
import {toHallSummary, type HallSummaryRow} from '../halls/summary.ts';
import {prepared, read, type Db} from '../platform/index.ts';
import {
  summarySql,
  toPlayerSummary,
  type SummaryRow,
} from '../players/summary.ts';
import {visibleTo} from '../players/visibility.ts';

/** Counting fewer matches than this is as quick as any other read, so it is done every time. */
const slowToCountFrom = 500;
const keptFor = minutes(5);
/** Spare places, for players that a caller may not see. */
const leaders = limits.rankingRows * 5;

type Count = {id: string; matches: number};
type Tally = {halls: Count[]; players: Count[]; total: number};

const value = sql.placeholder;
const number = (count: number): SQL => sql.raw(String(count));

const countMatches = prepared<{since: Instant}, Tally>(
  'countRankings',
  sql`with counted as (select player_id, opponent_id, hall_id from match_sides
      where outcome is not null and start_at >= ${value('since')}),
    by_hall as (select hall_id as id, count(*) as matches from counted where player_id < opponent_id group by 1),
    by_player as (select player_id as id, count(*) as matches from counted group by 1 order by 2 desc, 1 limit ${number(leaders)})
    select (select coalesce(sum(matches), 0)::int from by_hall) as total,
      (select coalesce(json_agg(top), '[]') from (select * from by_hall order by 2 desc, 1 limit ${number(leaders)}) as top) as halls,
      (select coalesce(json_agg(by_player), '[]') from by_player) as players`,
);

const counts = sql`json_to_recordset(${value('counts')}::text::json) as counts (id uuid, matches int)`;
const topRows = sql`order by matches desc, counts.id limit ${number(limits.rankingRows)}`;

const topHalls = prepared<{counts: string}, HallSummaryRow & Count>(
  'topHalls',
  sql`select h.id, h.name, h.city_id as "cityId", h.source, matches
    from ${counts} join halls h on h.id = counts.id where not h.retired ${topRows}`,
);
const topPlayers = prepared<
  {counts: string; viewer: string | null},
  SummaryRow & Count
>(
  'topPlayers',
  sql`select ${summarySql}, matches from ${counts} join players p on p.id = counts.id
    where not p.deleted and not p.suspended and ${visibleTo(value('viewer'), sql`p.id`)} ${topRows}`,
);

const kept = new WeakMap<Db, {tally: Tally; at: Instant}>();

/** Only counts are kept. Names, blocks and deletions are read for each caller. */
async function tallyAt(db: Db, now: Instant): Promise<Tally> {
  const last = kept.get(db);
  if (last && last.tally.total >= slowToCountFrom) {
    if (Math.abs(now - last.at) < keptFor) {
      return last.tally;
    }
    // One caller counts again, while the others still get the last tally.
    last.at = now;
  }
  const [tally] = (await countMatches(db, {since: now - windows.rankings})) as [
    Tally,
  ];
  kept.set(db, {tally, at: now});
  return tally;
}

export const rankingsRoute = read(api.rankings, async ({db, now, caller}) => {
  const tally = await tallyAt(db, now);
  const [halls, players] = await Promise.all([
    topHalls(db, {counts: JSON.stringify(tally.halls)}),
    topPlayers(db, {
      counts: JSON.stringify(tally.players),
      viewer: caller?.id ?? null,
    }),
  ]);
  return {
    halls: halls.map(row => ({hall: toHallSummary(row), matches: row.matches})),
    players: players.map(row => ({
      player: toPlayerSummary(row),
      matches: row.matches,
    })),
  };
});
