import * as z from 'zod';
import {games} from '../terms/games.ts';
import {maxLength} from '../terms/limits.ts';
import {badges, tags} from '../terms/players.ts';
import {anyone, player} from './endpoint.ts';
import {
  category,
  cityId,
  count,
  cursor,
  id,
  instant,
  page,
  pageQuery,
  userText,
} from './fields.ts';
import {hallSummary} from './halls.ts';

const reliability = z.object({
  /** Null while there is nothing to count. */
  percent: z.int().nullable(),
  completed: count,
  noShows: count,
  lateCancels: count,
});
export type Reliability = z.output<typeof reliability>;

/** A player wherever one appears in a list. */
export const playerSummary = z
  .object({
    id,
    displayName: z.string(),
    category,
    verified: z.boolean(),
    reliability,
    /** Shown as "Former player", with no card behind it. */
    former: z.boolean(),
  })
  .meta({id: 'PlayerSummary'});
export type PlayerSummary = z.output<typeof playerSummary>;

/** Each tag counted by different opponents. */
export const tagCounts = z.partialRecord(z.enum(tags), count);
export type TagCounts = z.output<typeof tagCounts>;

const tally = z.object({played: count, wins: count, draws: count});
export type Tally = z.output<typeof tally>;

/** From the caller's side. */
export const headToHead = z.object({
  wins: count,
  draws: count,
  losses: count,
  /** For each carom game, both general averages over the matches between the two. */
  averages: z.array(
    z.object({game: z.enum(games), mine: z.string(), theirs: z.string()}),
  ),
});
export type HeadToHead = z.output<typeof headToHead>;

const caromFigures = z.object({
  game: z.enum(games),
  generalAverage: z.string().nullable(),
  /** The general average since 1 September of `year`. Null until a match of this season has innings. */
  season: z.object({year: count, average: z.string()}).nullable(),
  bestAverage: z.string().nullable(),
  /** The match behind `bestAverage`. */
  bestGame: z.object({points: count, innings: count, at: instant}).nullable(),
  highRun: count.nullable(),
  /** The latest matches with innings, oldest first. */
  trend: z.array(z.object({at: instant, average: z.string()})),
});
export type CaromFigures = z.output<typeof caromFigures>;

const disciplineStats = tally
  .extend({
    streak: count,
    winRate: z.int().nullable(),
    byGame: z.array(tally.extend({game: z.enum(games)})),
    byCategory: z.array(tally.extend({category})),
    bestVenue: tally.extend({hall: hallSummary}).nullable(),
    /** Empty for pool. */
    averages: z.array(caromFigures),
  })
  .meta({id: 'DisciplineStats'});
export type DisciplineStats = z.output<typeof disciplineStats>;

const playerCard = playerSummary
  .extend({
    cityId,
    titleIdx: z.int().min(0).max(5),
    badges: z.array(z.enum(badges)),
    /** How many different opponents the completed matches were against. */
    opponents: count,
    tags: tagCounts,
    /** Null until three opponents have rated. */
    stars: z.number().nullable(),
    /** The latest revealed comments, without their authors. Empty for guests. */
    comments: z.array(z.string()),
    stats: z.object({pool: disciplineStats, carom: disciplineStats}),
    /** Null for guests and on one's own card. */
    headToHead: headToHead.nullable(),
    following: z.boolean(),
  })
  .meta({id: 'PlayerCard'});
export type PlayerCard = z.output<typeof playerCard>;

const listedPlayer = playerSummary.extend({cityId, following: z.boolean()});
export type ListedPlayer = z.output<typeof listedPlayer>;

const recordEntry = z.object({
  id: z.string(),
  matchId: id,
  outcome: z.enum(['completed', 'noShow', 'lateCancel']),
  startAt: instant,
  hall: hallSummary,
  opponent: playerSummary.nullable(),
  /** Of a late cancel, where it is known. */
  cancelledAt: instant.nullable(),
});
export type RecordEntry = z.output<typeof recordEntry>;

const rival = headToHead.extend({player: playerSummary});
export type Rival = z.output<typeof rival>;

export const playerApi = {
  searchPlayers: player.get('/players', {
    summary:
      'Search by name, followed players first; with no `q`, followed players and recent opponents',
    query: z.object({q: userText(maxLength.search).optional(), cursor}),
    answer: page(listedPlayer),
  }),
  player: anyone.get('/players/:id', {
    summary: 'A player’s card',
    answer: playerCard,
  }),
  myRecord: player.get('/me/record', {
    summary: 'Every entry behind the caller’s reliability record, newest first',
    query: pageQuery,
    answer: page(recordEntry),
  }),
  myRecordEntry: player.get('/me/record/:id', {
    summary: 'One entry of the caller’s reliability record',
    answer: recordEntry,
  }),
  myRivals: player.get('/me/rivals', {
    summary: 'Head-to-head with each opponent, most played first',
    query: pageQuery,
    answer: page(rival),
  }),
};
