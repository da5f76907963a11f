import type {ScoreInput} from '../terms/scores.ts';
import type {Refusal} from '../refusals/index.ts';
import type {Discipline, Handicap} from '../terms/games.ts';
import {sheetRefusal, withSheetDetails} from './scoresheet.ts';

/** How a game ends. A target in words has neither a `targetValue` nor distances. */
export interface GameTerms extends Handicap {
  discipline: Discipline;
  targetValue: number | null;
}

/** What a score is judged against. */
export interface ScoreTerms extends GameTerms {
  hostId: string;
  opponentId: string | null;
}

export interface Distances {
  host: number;
  opp: number;
}

/** `level` is both players on their distance: a draw in carom, unless a shoot-out follows. */
export type Verdict = 'host' | 'opp' | 'draw' | 'level';

const scoreFields = {host: 'scoreHost', opp: 'scoreOpp'} as const;

/** Points per inning, cut (not rounded) to three decimals. */
export function average(points: number, innings: number): string {
  return (Math.floor((points * 1000) / innings) / 1000).toFixed(3);
}

/** What each player plays to, or null where the target is in words. */
export function distancesOf({
  targetValue,
  distanceHost,
  distanceOpp,
}: Omit<GameTerms, 'discipline'>): Distances | null {
  const host = distanceHost ?? targetValue;
  const opp = distanceOpp ?? targetValue;
  return host && opp ? {host, opp} : null;
}

/** Who has the larger share of their own distance. The shares are cross-multiplied, so nothing is rounded. */
export function leaderOf(
  distances: Distances,
  {scoreHost, scoreOpp}: Pick<ScoreInput, 'scoreHost' | 'scoreOpp'>,
): 'host' | 'opp' | null {
  const lead = scoreHost * distances.opp - scoreOpp * distances.host;
  return lead === 0 ? null : lead > 0 ? 'host' : 'opp';
}

/** The innings limit ended a handicap, so the winner may be the one with fewer points. */
export const wonOnShare = (
  distances: Distances,
  winner: keyof Distances,
  points: number,
): boolean => distances.host !== distances.opp && points < distances[winner];

/** What the score says by itself. Null while the game is not over, and under a target in words. */
export function verdictOf(
  terms: GameTerms,
  {
    scoreHost,
    scoreOpp,
    innings,
  }: Pick<ScoreInput, 'scoreHost' | 'scoreOpp' | 'innings'>,
): Verdict | null {
  const distances = distancesOf(terms);
  if (!distances) {
    return null;
  }
  if (scoreHost >= distances.host) {
    return scoreOpp >= distances.opp ? 'level' : 'host';
  }
  if (scoreOpp >= distances.opp) {
    return 'opp';
  }
  if (!terms.inningsLimit || (innings ?? 0) < terms.inningsLimit) {
    return null;
  }
  return leaderOf(distances, {scoreHost, scoreOpp}) ?? 'draw';
}

function overrunRefusal(
  {inningsLimit}: GameTerms,
  distances: Distances,
  score: ScoreInput,
): Refusal | null {
  const past = (['host', 'opp'] as const).find(
    side => score[scoreFields[side]] > distances[side],
  );
  if (past) {
    return {
      code: distances.host === distances.opp ? 'pastTarget' : 'pastDistance',
      field: scoreFields[past],
      params: {target: distances[past]},
    };
  }
  return inningsLimit && (score.innings ?? 0) > inningsLimit
    ? {code: 'pastLimit', field: 'innings', params: {limit: inningsLimit}}
    : null;
}

/** Whether the named winner, or the draw, is what the score says. */
function verdictRefusal(
  terms: ScoreTerms,
  distances: Distances,
  score: ScoreInput,
): Refusal | null {
  const verdict = verdictOf(terms, score);
  const {winnerId, scoreHost, scoreOpp} = score;
  const named =
    winnerId === null ? 'draw' : winnerId === terms.hostId ? 'host' : 'opp';
  if (verdict === named) {
    return null;
  }
  if (verdict === 'level') {
    // Level carom with a named winner is a shoot-out.
    const loser = named === 'host' ? 'opp' : 'host';
    return terms.discipline === 'carom'
      ? null
      : {
          code:
            distances.host === distances.opp
              ? 'bothOnTarget'
              : 'bothOnDistance',
          field: scoreFields[loser],
          params: {target: distances[loser]},
        };
  }
  const limit = terms.inningsLimit;
  if (limit && scoreHost < distances.host && scoreOpp < distances.opp) {
    return verdict
      ? {
          code: verdict === 'draw' ? 'equalShares' : 'largerShareWins',
          field: 'winnerId',
        }
      : {code: 'limitNotReached', field: 'innings', params: {limit}};
  }
  if (named !== 'draw') {
    return {
      code: 'winnerShort',
      field: scoreFields[named],
      params: {target: distances[named]},
    };
  }
  return distances.host === distances.opp
    ? {code: 'drawShort', field: 'winnerId', params: {target: distances.host}}
    : {code: 'drawShortOfDistances', field: 'winnerId'};
}

function outcomeRefusal(terms: ScoreTerms, score: ScoreInput): Refusal | null {
  const {discipline, hostId, opponentId} = terms;
  const {winnerId} = score;
  if (winnerId !== null && winnerId !== hostId && winnerId !== opponentId) {
    return {code: 'chooseWinner', field: 'winnerId'};
  }
  if (winnerId === null && discipline === 'pool') {
    return {code: 'noPoolDraw', field: 'winnerId'};
  }
  const distances = distancesOf(terms);
  return (
    distances &&
    (overrunRefusal(terms, distances, score) ??
      verdictRefusal(terms, distances, score))
  );
}

function highRunRefusal(
  score: ScoreInput,
  field: 'highRunHost' | 'highRunOpp',
  points: number,
): Refusal | null {
  const run = score[field] ?? null;
  const {innings} = score;
  if (run === null) {
    return null;
  }
  if (run > points) {
    return {code: 'runOverPoints', field, params: {points}};
  }
  if (run === 0 && points > 0) {
    return {code: 'runMissing', field};
  }
  return innings && run * innings < points
    ? {code: 'runTooLow', field, params: {innings, run, points}}
    : null;
}

/** The one judge of a score, under any terms, for the forms, the scoreboard and the server. */
export function scoreRefusal(
  terms: ScoreTerms,
  given: ScoreInput,
): Refusal | null {
  const caromField = (
    ['innings', 'highRunHost', 'highRunOpp', 'sheet'] as const
  ).find(field => (given[field] ?? null) !== null);
  if (caromField && terms.discipline === 'pool') {
    return {code: 'caromOnly', field: caromField};
  }
  const score = withSheetDetails(given);
  return (
    sheetRefusal(given) ??
    outcomeRefusal(terms, score) ??
    highRunRefusal(score, 'highRunHost', score.scoreHost) ??
    highRunRefusal(score, 'highRunOpp', score.scoreOpp)
  );
}

export type Oddity = 'lowerWinner' | 'unevenDraw';

/** Under a target in words it may be a handicap, but is more often a slip: the form asks once more, and whoever confirms is shown it. */
export function oddityOf(
  terms: Omit<ScoreTerms, 'opponentId'>,
  {winnerId, scoreHost, scoreOpp}: ScoreInput,
): Oddity | null {
  if (distancesOf(terms) || scoreHost === scoreOpp) {
    return null;
  }
  if (winnerId === null) {
    return 'unevenDraw';
  }
  return (winnerId === terms.hostId) === scoreHost < scoreOpp
    ? 'lowerWinner'
    : null;
}
