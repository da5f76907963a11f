import type {DisciplineStats, Tally} from '../contract/players.ts';
import {categories, type Category} from '../terms/categories.ts';
import {gamesOf, type Discipline, type Game} from '../terms/games.ts';
import {caromFiguresOf, countCarom, type CaromCounts} from './caromFigures.ts';
import type {CountedMatch} from './facts.ts';
import {noTally, streakAfter, tallyAfter, winRateOf} from './tallies.ts';

const matchesForBestVenue = 3;

type Venue = Tally & {hallId: string};

/** Names the best venue by id, since a hall may be renamed after the count. */
export interface Statistics extends Omit<DisciplineStats, 'bestVenue'> {
  bestVenue: Venue | null;
}

export interface DisciplineCounts {
  tally: Tally;
  streak: number;
  byGame: Partial<Record<Game, Tally>>;
  byCategory: Partial<Record<Category, Tally>>;
  /** In the order of their first match. */
  venues: Venue[];
  carom: CaromCounts;
}

export const noDisciplineCounts = (): DisciplineCounts => ({
  tally: noTally,
  streak: 0,
  byGame: {},
  byCategory: {},
  venues: [],
  carom: {},
});

export function countInDiscipline(
  counts: DisciplineCounts,
  match: CountedMatch,
): void {
  const {byGame, byCategory, venues} = counts;
  const {game, opponentCategory, hallId} = match;
  counts.tally = tallyAfter(counts.tally, match);
  counts.streak = streakAfter(counts.streak, match);
  byGame[game] = tallyAfter(byGame[game], match);
  byCategory[opponentCategory] = tallyAfter(
    byCategory[opponentCategory],
    match,
  );
  const venue = venues.find(known => known.hallId === hallId);
  if (venue) {
    Object.assign(venue, tallyAfter(venue, match));
  } else {
    venues.push({hallId, ...tallyAfter(noTally, match)});
  }
  countCarom(counts.carom, match);
}

/** A hall where the player has never won is not their best. Of two halls with the same win rate, the one with more matches is better. */
function bestOf(venues: Venue[]): Venue | null {
  const [best] = venues
    .filter(venue => venue.played >= matchesForBestVenue && venue.wins > 0)
    .sort(
      (a, b) => b.wins * a.played - a.wins * b.played || b.played - a.played,
    );
  return best ?? null;
}

/** Games and categories never met are left out. */
export function statisticsOf(
  {tally, streak, byGame, byCategory, venues, carom}: DisciplineCounts,
  discipline: Discipline,
): Statistics {
  return {
    ...tally,
    streak,
    winRate: winRateOf(tally),
    byGame: gamesOf(discipline).flatMap(game =>
      byGame[game] ? {game, ...byGame[game]} : [],
    ),
    byCategory: categories.flatMap(category =>
      byCategory[category] ? {category, ...byCategory[category]} : [],
    ),
    bestVenue: bestOf(venues),
    averages: caromFiguresOf(carom),
  };
}
