import {api, limits, minutes, windows, type Instant} from '@steka/core';
import {
  and,
  count,
  desc,
  gte,
  inArray,
  isNotNull,
  lt,
  not,
  type SQL,
} from 'drizzle-orm';
import {hallSummaryColumns, toHallSummary} from '../tables/hallSummary.ts';
import {read, type Db} from '../platform/index.ts';
import {summaryColumns, toPlayerSummary} from '../players/summary.ts';
import {visibleTo} from '../players/visibility.ts';
import {halls, matchSides, players} from '../tables/index.ts';

/** Counting fewer matches than this is as quick as any other read, so it is done every time. */
const slowToCountFrom = 500;
const keptFor = minutes(5);
/** Spare places, for players that a caller may not see. */
const leaders = limits.rankingRows * 5;

type Count = {id: string; matches: number};
type Tally = {halls: Count[]; players: Count[]; total: number};

async function countMatches(db: Db, since: Instant): Promise<Tally> {
  const {playerId, opponentId, hallId, outcome, startAt} = matchSides;
  const leadersBy = (
    id: typeof hallId | typeof playerId,
    only?: SQL,
  ): Promise<Count[]> =>
    db
      .select({id, matches: count()})
      .from(matchSides)
      .where(and(isNotNull(outcome), gte(startAt, since), only))
      .groupBy(id)
      .orderBy(desc(count()), id)
      .limit(leaders);
  const [byHall, byPlayer] = await Promise.all([
    leadersBy(hallId, lt(playerId, opponentId)),
    leadersBy(playerId),
  ]);
  const total = byHall.reduce((sum, {matches}) => sum + matches, 0);
  return {halls: byHall, players: byPlayer, total};
}

const idsOf = (counts: Count[]): string[] => counts.map(({id}) => id);

/** The leaders that are among these rows, in their order. */
const ranked = <Row extends {id: string}>(
  counts: Count[],
  rows: Row[],
): (Row & Count)[] =>
  counts
    .flatMap(leader =>
      rows.filter(({id}) => id === leader.id).map(row => ({...row, ...leader})),
    )
    .slice(0, limits.rankingRows);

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
  const tally = await countMatches(db, now - windows.rankings);
  kept.set(db, {tally, at: now});
  return tally;
}

export const rankingsRoute = read(api.rankings, async ({db, now, caller}) => {
  const tally = await tallyAt(db, now);
  const [listedHalls, listedPlayers] = await Promise.all([
    db
      .select(hallSummaryColumns)
      .from(halls)
      .where(and(inArray(halls.id, idsOf(tally.halls)), not(halls.retired))),
    db
      .select(summaryColumns(players))
      .from(players)
      .where(
        and(
          inArray(players.id, idsOf(tally.players)),
          not(players.deleted),
          not(players.suspended),
          visibleTo(caller?.id ?? null, players.id),
        ),
      ),
  ]);
  return {
    halls: ranked(tally.halls, listedHalls).map(row => ({
      hall: toHallSummary(row),
      matches: row.matches,
    })),
    players: ranked(tally.players, listedPlayers).map(row => ({
      player: toPlayerSummary(row),
      matches: row.matches,
    })),
  };
});
