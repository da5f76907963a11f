// A record is counted one match at a time, oldest first, so a count can be stored and carried on.
import type {HeadToHead, Tally} from '../contract/players.ts';
import {disciplineOf, type Discipline} from '../terms/games.ts';
import type {Badge} from '../terms/players.ts';
import {
  countShared,
  sharedAverages,
  type SharedTotals,
} from './caromFigures.ts';
import type {CountedMatch, ReceivedRating} from './facts.ts';
import {
  countRating,
  noRatingCounts,
  type RatingCounts,
  type Voice,
} from './sportsmanship.ts';
import {
  countInDiscipline,
  noDisciplineCounts,
  type DisciplineCounts,
} from './statistics.ts';
import {noTally, streakAfter, tallyAfter} from './tallies.ts';

/** Its size grows only with the halls played in. */
export interface PlayerCounts extends Record<Discipline, DisciplineCounts> {
  hosted: number;
  opponents: number;
  /** Over pool and carom together. */
  streak: number;
  ratings: RatingCounts;
  badges: Badge[];
}

export interface RivalCounts extends Voice {
  tally: Tally;
  carom: SharedTotals;
}

export interface Counts {
  player: PlayerCounts;
  /** By opponent. To count on, only those of the further matches are needed. */
  rivals: Record<string, RivalCounts>;
}

export const noCounts = (): Counts => ({
  player: {
    hosted: 0,
    opponents: 0,
    streak: 0,
    pool: noDisciplineCounts(),
    carom: noDisciplineCounts(),
    ratings: noRatingCounts(),
    badges: [],
  },
  rivals: {},
});

export const completedOf = ({pool, carom}: PlayerCounts): number =>
  pool.tally.played + carom.tally.played;

const rivalIn = ({rivals}: Counts, id: string): RivalCounts =>
  (rivals[id] ??= {tally: noTally, carom: {}, tags: [], latest: null});

export function countMatch(
  counts: Counts,
  match: CountedMatch,
  rating: ReceivedRating | undefined,
): void {
  const {player} = counts;
  const rival = rivalIn(counts, match.opponentId);
  player.hosted += Number(match.hosted);
  player.opponents += Number(rival.tally.played === 0);
  player.streak = streakAfter(player.streak, match);
  countInDiscipline(player[disciplineOf(match.game)], match);
  rival.tally = tallyAfter(rival.tally, match);
  countShared(rival.carom, match);
  if (rating) {
    countRating(player.ratings, rivalIn(counts, rating.raterId), rating);
  }
}

export function headToHeadOf({tally, carom}: RivalCounts): HeadToHead {
  const {played, wins, draws} = tally;
  return {
    wins,
    draws,
    losses: played - wins - draws,
    averages: sharedAverages(carom),
  };
}
