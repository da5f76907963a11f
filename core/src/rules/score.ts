import type {ScoreInput} from '../contract/scores.ts';
import type {Refusal} from '../refusals/index.ts';
import type {Discipline} from '../terms/games.ts';

/** What a score is judged against. A custom target has no `targetValue`. */
export interface ScoreTerms {
  discipline: Discipline;
  targetValue: number | null;
  hostId: string;
  opponentId: string | null;
}

/** Points per inning, cut (not rounded) to three decimals. */
export function average(points: number, innings: number): string {
  return (Math.floor((points * 1000) / innings) / 1000).toFixed(3);
}

function winnerFirst(
  hostId: string,
  {winnerId, scoreHost, scoreOpp}: ScoreInput,
): [number, number] {
  return winnerId === hostId ? [scoreHost, scoreOpp] : [scoreOpp, scoreHost];
}

function outcomeRefusal(terms: ScoreTerms, score: ScoreInput): Refusal | null {
  const {discipline, targetValue: target, hostId, opponentId} = terms;
  const {winnerId, scoreHost, scoreOpp} = score;
  if (winnerId !== null && winnerId !== hostId && winnerId !== opponentId) {
    return {code: 'chooseWinner', field: 'winnerId'};
  }
  if (winnerId === null && discipline === 'pool') {
    return {code: 'noPoolDraw', field: 'winnerId'};
  }
  if (target === null) {
    return null;
  }
  const params = {target};
  if (Math.max(scoreHost, scoreOpp) > target) {
    return {
      code: 'pastTarget',
      field: scoreHost > target ? 'scoreHost' : 'scoreOpp',
      params,
    };
  }
  if (winnerId === null) {
    return Math.min(scoreHost, scoreOpp) < target
      ? {code: 'drawShort', field: 'winnerId', params}
      : null;
  }
  const [winner, loser] = winnerFirst(hostId, score);
  if (winner < target) {
    return {
      code: 'winnerShort',
      field: winnerId === hostId ? 'scoreHost' : 'scoreOpp',
      params,
    };
  }
  // Level carom with a named winner is a shoot-out.
  return loser === target && discipline === 'pool'
    ? {
        code: 'bothOnTarget',
        field: winnerId === hostId ? 'scoreOpp' : 'scoreHost',
        params,
      }
    : null;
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

export function scoreRefusal(
  terms: ScoreTerms,
  score: ScoreInput,
): Refusal | null {
  const caromField = (['innings', 'highRunHost', 'highRunOpp'] as const).find(
    field => typeof score[field] === 'number',
  );
  if (caromField && terms.discipline === 'pool') {
    return {code: 'caromOnly', field: caromField};
  }
  return (
    outcomeRefusal(terms, score) ??
    highRunRefusal(score, 'highRunHost', score.scoreHost) ??
    highRunRefusal(score, 'highRunOpp', score.scoreOpp)
  );
}

export type Oddity = 'lowerWinner' | 'unevenDraw';

/** Possible with a handicap, but more often a slip, so the form asks once more and whoever confirms is shown it. */
export function oddityOf(hostId: string, score: ScoreInput): Oddity | null {
  const [winner, loser] = winnerFirst(hostId, score);
  if (score.winnerId === null) {
    return winner === loser ? null : 'unevenDraw';
  }
  return winner < loser ? 'lowerWinner' : null;
}
