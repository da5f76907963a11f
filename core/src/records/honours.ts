import {categoriesAbove} from '../terms/categories.ts';
import {disciplines} from '../terms/games.ts';
import {badges, titles, type Badge, type Title} from '../terms/players.ts';
import type {Counts, PlayerCounts} from './counts.ts';
import type {CountedMatch} from './facts.ts';
import {won} from './tallies.ts';

/** The completed matches that each title takes. */
export const matchesForTitle: Record<Title, number> = {
  rookie: 0,
  amateur: 5,
  regular: 15,
  veteran: 40,
  master: 100,
  legend: 250,
};

export function titleIdxOf(completed: number): number {
  return titles.filter(title => completed >= matchesForTitle[title]).length - 1;
}

/** A run counts over all matches, and also as the card shows it, within pool or carom. */
const runOf = ({streak, pool, carom}: PlayerCounts): number =>
  Math.max(streak, pool.streak, carom.streak);

const venuesOf = ({pool, carom}: PlayerCounts) => [
  ...pool.venues,
  ...carom.venues,
];

const wonRace = (match: CountedMatch): boolean =>
  match.targetKind === 'race' && won(match);

/** Each is asked after every match, with that match counted, until it says yes. */
const earned: Record<Badge, (match: CountedMatch, counts: Counts) => boolean> =
  {
    firstMatch: () => true,
    firstWin: won,
    hatTrick: (_, {player}) => runOf(player) >= 3,
    onFire: (_, {player}) => runOf(player) >= 7,
    whitewash: race =>
      wonRace(race) && race.score >= 5 && race.opponentScore === 0,
    decider: race => wonRace(race) && race.opponentScore === race.score - 1,
    allRounder: (_, {player}) =>
      disciplines.every(discipline => player[discipline].tally.played > 0),
    oneAnInning: ({game, score, innings}) =>
      game === '3cushion' && innings !== null && score >= innings,
    explorer: (_, {player}) =>
      new Set(venuesOf(player).map(({hallId}) => hallId)).size >= 5,
    homeTable: ({hallId}, {player}) =>
      venuesOf(player)
        .filter(venue => venue.hallId === hallId)
        .reduce((sum, {played}) => sum + played, 0) >= 10,
    goodHost: (_, {player}) => player.hosted >= 10,
    rivalry: ({opponentId}, {rivals}) =>
      (rivals[opponentId]?.tally.played ?? 0) >= 5,
    goodSport: (_, {player}) => player.ratings.taggers >= 5,
    giantKiller: match =>
      won(match) &&
      categoriesAbove(match.opponentCategory, match.category) >= 2,
  };

export function badgesAfter(match: CountedMatch, counts: Counts): Badge[] {
  return badges.filter(
    badge =>
      counts.player.badges.includes(badge) || earned[badge](match, counts),
  );
}
