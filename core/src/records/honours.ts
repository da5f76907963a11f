import {categoriesAbove} from '../terms/categories.ts';
import {disciplines} from '../terms/games.ts';
import {badges, titles, type Badge, type Title} from '../terms/players.ts';
import type {CountedMatch, RecordFacts} from './facts.ts';
import {countRaters} from './sportsmanship.ts';
import {inDiscipline} from './statistics.ts';
import {groupBy, streaksOf, won} from './tallies.ts';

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
function wonRunning(matches: CountedMatch[], wins: number): boolean {
  return [
    matches,
    ...disciplines.map(discipline => inDiscipline(matches, discipline)),
  ].some(series => streaksOf(series).longest >= wins);
}

function groupSizes(
  matches: CountedMatch[],
  key: 'hallId' | 'opponentId',
): number[] {
  return [...groupBy(matches, match => match[key]).values()].map(
    group => group.length,
  );
}

const wonRaces = (matches: CountedMatch[]): CountedMatch[] =>
  matches.filter(match => match.targetKind === 'race' && won(match));

const earned: Record<Badge, (facts: RecordFacts) => boolean> = {
  firstMatch: ({matches}) => matches.length > 0,
  firstWin: ({matches}) => matches.some(won),
  hatTrick: ({matches}) => wonRunning(matches, 3),
  onFire: ({matches}) => wonRunning(matches, 7),
  whitewash: ({matches}) =>
    wonRaces(matches).some(race => race.score >= 5 && race.opponentScore === 0),
  decider: ({matches}) =>
    wonRaces(matches).some(race => race.opponentScore === race.score - 1),
  allRounder: ({matches}) =>
    disciplines.every(
      discipline => inDiscipline(matches, discipline).length > 0,
    ),
  oneAnInning: ({matches}) =>
    matches.some(
      ({game, score, innings}) =>
        game === '3cushion' && innings !== null && score >= innings,
    ),
  explorer: ({matches}) => groupSizes(matches, 'hallId').length >= 5,
  homeTable: ({matches}) =>
    groupSizes(matches, 'hallId').some(size => size >= 10),
  goodHost: ({matches}) => matches.filter(match => match.hosted).length >= 10,
  rivalry: ({matches}) =>
    groupSizes(matches, 'opponentId').some(size => size >= 5),
  goodSport: ({ratings}) =>
    countRaters(ratings.filter(rating => rating.tags.length > 0)) >= 5,
  giantKiller: ({matches}) =>
    matches.some(
      match =>
        won(match) &&
        categoriesAbove(match.opponentCategory, match.category) >= 2,
    ),
};

/** Takes matches oldest first. */
export function badgesOf(facts: RecordFacts): Badge[] {
  return badges.filter(badge => earned[badge](facts));
}
