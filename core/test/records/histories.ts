import {
  countOn,
  headToHeadOf,
  recordOf,
  type CountedMatch,
  type ReceivedRating,
} from '../../src/index.ts';
import {noCounts} from '../../src/records/counts.ts';

export type Changes = Partial<CountedMatch>;

/** Matches in the order given, each an ordinary 5-2 win unless changed. */
export const history = (...changes: Changes[]): CountedMatch[] =>
  changes.map((change, index) => ({
    matchId: `m${index}`,
    opponentId: 'rival',
    hallId: 'hall',
    startAt: index * 1000,
    createdAt: index,
    game: '9ball',
    targetKind: 'race',
    hosted: false,
    outcome: 'win',
    score: 5,
    opponentScore: 2,
    innings: null,
    highRun: null,
    category: 'C',
    opponentCategory: 'C',
    ...change,
  }));

export const win: Changes = {};
export const loss: Changes = {outcome: 'loss', score: 2, opponentScore: 5};
export const carom: Changes = {
  game: '3cushion',
  targetKind: 'points',
  score: 30,
};
export const draw: Changes = {...carom, outcome: 'draw', opponentScore: 30};
export const times = (count: number, change: Changes = win): Changes[] =>
  Array(count).fill(change);
export const recordAfter = (...changes: Changes[]) =>
  recordOf({matches: history(...changes), ratings: []});
export const headToHeads = (matches: CountedMatch[]) =>
  Object.entries(countOn(noCounts(), {matches, ratings: []}).rivals).map(
    ([opponentId, rival]) => ({opponentId, ...headToHeadOf(rival)}),
  );

/** Each rating belongs to a counted match of its own, the later ones rated later. */
export function rated(...changes: Partial<ReceivedRating>[]) {
  const ratings = changes.map((change, index): ReceivedRating => ({
    matchId: `m${index}`,
    raterId: `rater${index}`,
    stars: 5,
    tags: [],
    comment: null,
    ratedAt: index,
    revealed: true,
    ...change,
  }));
  return recordOf({matches: history(...times(changes.length)), ratings});
}
