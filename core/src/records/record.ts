import type {PlayerCard} from '../contract/players.ts';
import type {Discipline} from '../terms/games.ts';
import type {NewNotice} from '../terms/notices.ts';
import {titles} from '../terms/players.ts';
import {days, type Instant} from '../time/durations.ts';
import {completedOf, countMatch, noCounts, type Counts} from './counts.ts';
import type {RecordFacts} from './facts.ts';
import {badgesAfter, titleIdxOf} from './honours.ts';
import {sportsmanshipOf, type Sportsmanship} from './sportsmanship.ts';
import {statisticsOf, type Statistics} from './statistics.ts';

/** The part of a card that is counted from matches and ratings. Its size does not grow with them. */
export interface PlayerRecord
  extends Sportsmanship, Pick<PlayerCard, 'titleIdx' | 'badges' | 'opponents'> {
  stats: Record<Discipline, Statistics>;
}

/** Raise it with any change to what is counted or to the stored counts, and the server recounts the stored records. */
export const recordRulesVersion = 3;

/** Ratings and late confirmations mostly come for matches within both. */
const recent = {period: days(21), matches: 20};

/** The count of the matches that start before `until`. It stands for as long as none of them changes. */
export interface EarlierCounts extends Counts {
  until: Instant;
}

export function countOn(
  {player, rivals}: Counts,
  {matches, ratings}: RecordFacts,
): Counts {
  const counts = JSON.parse(JSON.stringify({player, rivals})) as Counts;
  const ratingOf = new Map(ratings.map(rating => [rating.matchId, rating]));
  // The order of History, so that the streak is the one that can be read there.
  const inOrder = [...matches].sort(
    (a, b) =>
      a.startAt - b.startAt ||
      a.createdAt - b.createdAt ||
      (a.matchId < b.matchId ? -1 : 1),
  );
  for (const match of inOrder) {
    countMatch(counts, match, ratingOf.get(match.matchId));
    counts.player.badges = badgesAfter(match, counts);
  }
  return counts;
}

/**
 * Counts the matches that `earlier` leaves out, so a correction or a void among them needs no undoing.
 * It gives the whole count, and the one to start from next time.
 */
export function recount(
  earlier: EarlierCounts | null,
  {matches, ratings}: RecordFacts,
  now: Instant,
): {whole: Counts; earlier: EarlierCounts} {
  const starts = matches.map(({startAt}) => startAt).sort((a, b) => b - a);
  const until = Math.max(
    earlier?.until ?? 0,
    now - recent.period,
    starts[recent.matches - 1] ?? 0,
  );
  const settled = countOn(earlier ?? noCounts(), {
    matches: matches.filter(({startAt}) => startAt < until),
    ratings,
  });
  const whole = countOn(settled, {
    matches: matches.filter(({startAt}) => startAt >= until),
    ratings,
  });
  return {whole, earlier: {...settled, until}};
}

export function recordFrom({player}: Counts): PlayerRecord {
  return {
    titleIdx: titleIdxOf(completedOf(player)),
    badges: player.badges,
    opponents: player.opponents,
    ...sportsmanshipOf(player.ratings),
    stats: {
      pool: statisticsOf(player.pool, 'pool'),
      carom: statisticsOf(player.carom, 'carom'),
    },
  };
}

export const recordOf = (facts: RecordFacts): PlayerRecord =>
  recordFrom(countOn(noCounts(), facts));

export type Honour = Pick<NewNotice, 'kind' | 'detail'>;

/** What the player holds now and was never told of. One that is lost and won back is no news. */
export function newHonours(
  record: PlayerRecord,
  verified: boolean,
  announced: Honour[],
): Honour[] {
  const held: Honour[] = [
    ...record.badges.map(detail => ({kind: 'badgeEarned' as const, detail})),
    ...titles
      .slice(1, record.titleIdx + 1)
      .map(detail => ({kind: 'titleEarned' as const, detail})),
    ...(verified ? [{kind: 'verifiedEarned' as const, detail: null}] : []),
  ];
  return held.filter(
    ({kind, detail}) =>
      !announced.some(old => old.kind === kind && old.detail === detail),
  );
}
