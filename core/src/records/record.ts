import type {PlayerCard} from '../contract/players.ts';
import type {Discipline} from '../terms/games.ts';
import type {NewNotice} from '../terms/notices.ts';
import {titles} from '../terms/players.ts';
import type {RecordFacts} from './facts.ts';
import {badgesOf, titleIdxOf} from './honours.ts';
import {sportsmanshipOf, type Sportsmanship} from './sportsmanship.ts';
import {statisticsOf, type Statistics} from './statistics.ts';

/** The part of a card that is counted from matches and ratings. Its size does not grow with them. */
export interface PlayerRecord
  extends Sportsmanship, Pick<PlayerCard, 'titleIdx' | 'badges' | 'opponents'> {
  stats: Record<Discipline, Statistics>;
}

/** Raise it with any change to what is counted, and the server recounts the stored records. */
export const recordRulesVersion = 2;

/** A plain recount, so a correction or a void needs no undoing. */
export function recordOf(facts: RecordFacts): PlayerRecord {
  // The order of History, so that the streak is the one that can be read there.
  const matches = [...facts.matches].sort(
    (a, b) =>
      a.startAt - b.startAt ||
      a.createdAt - b.createdAt ||
      (a.matchId < b.matchId ? -1 : 1),
  );
  const counted = new Set(matches.map(match => match.matchId));
  const ratings = facts.ratings.filter(rating => counted.has(rating.matchId));
  return {
    titleIdx: titleIdxOf(matches.length),
    badges: badgesOf({matches, ratings}),
    opponents: new Set(matches.map(match => match.opponentId)).size,
    ...sportsmanshipOf(ratings),
    stats: {
      pool: statisticsOf(matches, 'pool'),
      carom: statisticsOf(matches, 'carom'),
    },
  };
}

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
