import {
  api,
  limits,
  minutes,
  windows,
  type Instant,
  type Rankings,
} from '@steka/core';
import {
  and,
  count,
  desc,
  eq,
  gte,
  inArray,
  isNotNull,
  lt,
  not,
  type SQL,
} from 'drizzle-orm';
import {sumBy} from 'es-toolkit';
import {loadVisiblePlayers} from '../players/load.ts';
import {hallSummaryColumns, toHallSummary} from '../tables/hallSummary.ts';
import {idsOf, read, type Db} from '../platform/index.ts';
import {toPlayerSummary} from '../players/summary.ts';
import {halls, matchSides, players} from '../tables/index.ts';

/** Counting fewer matches than this is as quick as any other read, so it is done every time. */
const slowToCountFrom = 500;
const keptFor = minutes(5);
/** Spare places, for players that a caller may not see. */
const leaders = limits.rankingRows * 5;

type Count = {id: string; matches: number};
interface Tally {
  halls: Count[];
  players: Count[];
  /** How many players have each number of matches. */
  spread: {matches: number; players: number}[];
  total: number;
}

const countedSince = (since: Instant): SQL | undefined =>
  and(isNotNull(matchSides.outcome), gte(matchSides.startAt, since));
const isRanked = and(not(players.deleted), not(players.suspended));

function loadSpread(db: Db, since: Instant): Promise<Tally['spread']> {
  const played = db
    .select({id: matchSides.playerId, matches: count().as('matches')})
    .from(matchSides)
    .where(countedSince(since))
    .groupBy(matchSides.playerId)
    .as('played');
  return db
    .select({matches: played.matches, players: count()})
    .from(played)
    .innerJoin(players, and(eq(players.id, played.id), isRanked))
    .groupBy(played.matches);
}

async function countMatches(db: Db, since: Instant): Promise<Tally> {
  const {playerId, opponentId, hallId} = matchSides;
  const leadersBy = (
    id: typeof hallId | typeof playerId,
    only?: SQL,
  ): Promise<Count[]> =>
    db
      .select({id, matches: count()})
      .from(matchSides)
      .where(and(countedSince(since), only))
      .groupBy(id)
      .orderBy(desc(count()), id)
      .limit(leaders);
  const [byHall, byPlayer, spread] = await Promise.all([
    leadersBy(hallId, lt(playerId, opponentId)),
    leadersBy(playerId),
    loadSpread(db, since),
  ]);
  const total = byHall.reduce((sum, {matches}) => sum + matches, 0);
  return {halls: byHall, players: byPlayer, spread, total};
}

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

/** Equal counts share a place. Whoever is on the list has the place that it shows. */
async function placeOf(
  db: Db,
  now: Instant,
  playerId: string,
  listed: Count[],
  {spread}: Tally,
): Promise<Rankings['mine']> {
  const own = listed.find(({id}) => id === playerId);
  if (own) {
    const {matches} = own;
    return {
      matches,
      place: 1 + listed.findIndex(one => one.matches === matches),
    };
  }
  const [{matches} = {matches: 0}] = await db
    .select({matches: count()})
    .from(matchSides)
    .innerJoin(players, and(eq(players.id, matchSides.playerId), isRanked))
    .where(
      and(
        eq(matchSides.playerId, playerId),
        eq(matchSides.section, 'history'),
        countedSince(now - windows.rankings),
      ),
    );
  const ahead = sumBy(spread, step =>
    step.matches > matches ? step.players : 0,
  );
  return matches > 0 ? {matches, place: 1 + ahead} : null;
}

export const rankingsRoute = read(api.rankings, async ({db, now, caller}) => {
  const tally = await tallyAt(db, now);
  const [listedHalls, listedPlayers] = await Promise.all([
    db
      .select(hallSummaryColumns)
      .from(halls)
      .where(and(inArray(halls.id, idsOf(tally.halls)), not(halls.retired))),
    loadVisiblePlayers(db, caller?.id ?? null, idsOf(tally.players), isRanked),
  ]);
  const leading = ranked(tally.players, listedPlayers);
  return {
    mine: caller ? await placeOf(db, now, caller.id, leading, tally) : null,
    halls: ranked(tally.halls, listedHalls).map(row => ({
      hall: toHallSummary(row),
      matches: row.matches,
    })),
    players: leading.map(row => ({
      player: toPlayerSummary(row),
      matches: row.matches,
    })),
  };
});
