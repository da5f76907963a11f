import * as fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  fairDistances,
  noHandicap,
  raceLines,
  scoreRefusal,
  sheetBlocks,
  sheetTotals,
  targetHostedBy,
  targetName,
  targetOf,
  targetRefusal,
  verdictOf,
  type Discipline,
  type Game,
  type ScoreInput,
  type ScoreTerms,
  type TargetInput,
} from '../src/index.ts';

function handicap(
  discipline: Discipline,
  [distanceHost, distanceOpp]: readonly [number, number],
  inningsLimit: number | null,
): ScoreTerms {
  const players = {hostId: 'ana', opponentId: 'ben', targetValue: null};
  return {...players, discipline, distanceHost, distanceOpp, inningsLimit};
}

const outcomes = ['ana', 'ben', null];

test.each([
  ['carom', [30, 25], 40, [30, 21], 33, ['ana']],
  ['carom', [30, 25], 40, [28, 25], 36, ['ben']],
  ['carom', [30, 25], 40, [30, 25], 38, ['ana', 'ben', null]],
  ['carom', [30, 25], 40, [27, 22], 40, ['ana']],
  ['carom', [30, 25], 40, [27, 23], 40, ['ben']],
  ['carom', [30, 25], 40, [24, 20], 40, [null]],
  ['carom', [30, 25], 40, [27, 22], 39, []],
  ['carom', [30, 25], 40, [30, 20], 41, []],
  ['carom', [30, 25], 40, [29, 26], 35, []],
  ['carom', [30, 30], 40, [27, 22], 40, ['ana']],
  ['carom', [30, 25], null, [27, 22], 40, []],
  ['carom', [30, 25], 40, [30, 21], null, ['ana']],
  ['carom', [30, 25], 40, [27, 22], null, []],
  ['pool', [7, 5], null, [6, 5], null, ['ben']],
  ['pool', [7, 5], null, [7, 5], null, []],
] as const)(
  '%s to %j in %s innings, scored %j in %s, may be won by %j',
  (discipline, distances, limit, [scoreHost, scoreOpp], innings, accepted) => {
    const terms = handicap(discipline, distances, limit);
    expect(
      outcomes.filter(
        winnerId =>
          !scoreRefusal(terms, {winnerId, scoreHost, scoreOpp, innings}),
      ),
    ).toEqual(accepted);
  },
);

test.each([
  ['ana', 29, 26, 35, 'pastDistance'],
  ['ana', 30, 20, 41, 'pastLimit'],
  ['ana', 27, 22, 39, 'limitNotReached'],
  ['ana', 27, 23, 40, 'largerShareWins'],
  ['ana', 24, 20, 40, 'equalShares'],
  ['ana', 28, 25, 36, 'winnerShort'],
  [null, 28, 25, 36, 'drawShortOfDistances'],
])(
  'at 30 to 25, %s winning %i–%i in %i innings is told %s',
  (winnerId, scoreHost, scoreOpp, innings, code) => {
    const score = {winnerId, scoreHost, scoreOpp, innings};
    expect(scoreRefusal(handicap('carom', [30, 25], 40), score)?.code).toBe(
      code,
    );
  },
);

test('a score is judged alike whichever player hosts', async () => {
  const upTo = (max: number) => fc.integer({min: 1, max});
  const mirror = {host: 'opp', opp: 'host', draw: 'draw', level: 'level'};
  await fc.assert(
    fc.property(
      fc.tuple(upTo(8), upTo(8), fc.nat(8), fc.nat(8), upTo(3)),
      ([one, other, scoreHost, scoreOpp, innings]) => {
        const verdict = verdictOf(handicap('carom', [one, other], 2), {
          scoreHost,
          scoreOpp,
          innings,
        });
        expect(
          verdictOf(handicap('carom', [other, one], 2), {
            scoreHost: scoreOpp,
            scoreOpp: scoreHost,
            innings,
          }),
        ).toBe(verdict && mirror[verdict]);
      },
    ),
    {seed: 12, numRuns: 500},
  );
});

describe('a scoresheet', () => {
  const terms = handicap('carom', [7, 5], 3);
  const sheet = {host: [2, 0, 5], opp: [1, 1]};
  const score = {winnerId: 'ana', scoreHost: 7, scoreOpp: 2, sheet};

  test('gives the points, the innings and the high runs', () => {
    expect(sheetTotals(sheet)).toEqual({
      scoreHost: 7,
      scoreOpp: 2,
      innings: 3,
      highRunHost: 5,
      highRunOpp: 1,
    });
  });

  test.each<[Partial<ScoreInput>, string | undefined]>([
    [{}, undefined],
    [{innings: 3, highRunHost: 5, highRunOpp: null}, undefined],
    [{scoreHost: 6, sheet: {host: [2, 0, 4], opp: [1, 1, 0]}}, undefined],
    [{scoreOpp: 3}, 'sheetDiffers'],
    [{innings: 2}, 'sheetDiffers'],
    [{highRunHost: 4}, 'sheetDiffers'],
    [{sheet: {host: [2, 0, 5], opp: [2]}}, 'sheetUneven'],
    [{sheet: {host: [], opp: []}}, 'sheetEmpty'],
    [{sheet: {host: [2, 0, 0, 5], opp: [1, 1, 0]}}, 'pastLimit'],
    [{scoreHost: 6, sheet: {host: [2, 4], opp: [1, 1]}}, 'limitNotReached'],
  ])('with %j is answered %s', (change, code) => {
    expect(scoreRefusal(terms, {...score, ...change})?.code).toBe(code);
  });

  test('is charted against each player’s own distance, or else the higher score', () => {
    expect(raceLines(sheet, {host: 7, opp: 5}).opp).toEqual([
      {x: 0, y: 0},
      {x: 1 / 3, y: 0.2},
      {x: 2 / 3, y: 0.4},
    ]);
    expect(raceLines(sheet, null).opp.at(-1)?.y).toBe(2 / 7);
  });

  test('is broken into lines that end with the score so far', () => {
    expect(sheetBlocks([sheet.host, sheet.opp], 2)).toEqual([
      {innings: [1, 2], totals: [2, 2]},
      {innings: [3, 4], totals: [7, 2]},
    ]);
  });

  test('belongs to carom', () => {
    expect(scoreRefusal(handicap('pool', [7, 5], null), score)?.code).toBe(
      'caromOnly',
    );
  });
});

describe('a custom target', () => {
  const post: TargetInput = {
    game: '3cushion',
    targetKind: 'custom',
    distanceHost: 30,
    distanceOpp: 25,
    inningsLimit: 40,
  };

  test.each<[Partial<TargetInput>, string | undefined]>([
    [{}, undefined],
    [{inningsLimit: null}, undefined],
    [{...noHandicap, targetText: 'Best of 3 sets'}, undefined],
    [{distanceOpp: null}, 'required distanceOpp'],
    [{distanceHost: null, distanceOpp: null}, 'required distanceHost'],
    [{game: '9ball'}, 'caromOnly inningsLimit'],
    [{targetText: 'For coffee'}, 'twoTargets targetKind'],
    [{targetKind: 'points', targetValue: 30}, 'twoTargets targetKind'],
  ])('with %j is answered %s', (change, expected) => {
    const refusal = targetRefusal({...post, ...change});
    expect(refusal ? `${refusal.code} ${refusal.field}` : undefined).toBe(
      expected,
    );
  });

  test.each<[Game, Partial<TargetInput>, string]>([
    ['3cushion', {}, 'Handicap 30\u00a0to\u00a025, 40\u00a0innings'],
    ['3cushion', {distanceOpp: 30, inningsLimit: null}, '30 points'],
    ['9ball', {...noHandicap, distanceHost: 4, distanceOpp: 4}, 'Race to 4'],
    ['3cushion', {...noHandicap, targetText: '30 to 25'}, '30 to 25'],
  ])('of %s with %j reads “%s”', (game, change, name) => {
    expect(targetName({game, ...targetOf({...post, ...change})}, 'en')).toBe(
      name,
    );
  });

  test('keeps each distance with its player when the other one hosts', () => {
    const match = {...targetOf(post), hostId: 'ana'};
    expect(
      ['ana', 'ben'].map(id => targetHostedBy(match, id).distanceHost),
    ).toEqual([30, 25]);
  });
});

test.each([
  [0.9, 0.75, {host: 30, opp: 25}],
  [0.4, 1.2, {host: 10, opp: 30}],
  [0, 0.5, {host: 1, opp: 30}],
  [0, 0, {host: 30, opp: 30}],
])('for averages of %d and %d, %j is fair', (host, opp, distances) => {
  expect(fairDistances(host, opp, 30)).toEqual(distances);
});
