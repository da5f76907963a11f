import type {DisciplineStats, Tally} from '../contract/players.ts';
import {categories} from '../terms/categories.ts';
import {disciplineOf, gamesOf, type Discipline} from '../terms/games.ts';
import {caromFiguresOf} from './caromFigures.ts';
import type {CountedMatch} from './facts.ts';
import {groupBy, streaksOf, tallyOf, winRateOf} from './tallies.ts';

const matchesForBestVenue = 3;

/** Names the best venue by id, since a hall may be renamed after the count. */
export interface Statistics extends Omit<DisciplineStats, 'bestVenue'> {
  bestVenue: (Tally & {hallId: string}) | null;
}

/** A hall where the player has never won is not their best. Of two halls with the same win rate, the one with more matches is better. */
function bestVenueOf(matches: CountedMatch[]): Statistics['bestVenue'] {
  const [best] = [...groupBy(matches, match => match.hallId)]
    .map(([hallId, there]) => ({hallId, ...tallyOf(there)}))
    .filter(venue => venue.played >= matchesForBestVenue && venue.wins > 0)
    .sort(
      (a, b) => b.wins * a.played - a.wins * b.played || b.played - a.played,
    );
  return best ?? null;
}

export function inDiscipline(
  matches: CountedMatch[],
  discipline: Discipline,
): CountedMatch[] {
  return matches.filter(match => disciplineOf(match.game) === discipline);
}

/** Takes all of a player's matches, oldest first. Games and categories never met are left out. */
export function statisticsOf(
  allMatches: CountedMatch[],
  discipline: Discipline,
): Statistics {
  const matches = inDiscipline(allMatches, discipline);
  const byGame = groupBy(matches, match => match.game);
  const byCategory = groupBy(matches, match => match.opponentCategory);
  const playedGames = gamesOf(discipline).filter(game => byGame.has(game));
  const tally = tallyOf(matches);
  return {
    ...tally,
    streak: streaksOf(matches).current,
    winRate: winRateOf(tally),
    byGame: playedGames.map(game => ({
      game,
      ...tallyOf(byGame.get(game) ?? []),
    })),
    byCategory: categories
      .filter(category => byCategory.has(category))
      .map(category => ({
        category,
        ...tallyOf(byCategory.get(category) ?? []),
      })),
    bestVenue: bestVenueOf(matches),
    averages: caromFiguresOf(matches),
  };
}
