import * as fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  average,
  isVerified,
  refusalMessage,
  reliabilityOf,
  scoreRefusal,
  oddityOf,
} from '../src/index.ts';

const terms = (discipline, targetValue) => ({
  discipline,
  targetValue,
  hostId: 'ana',
  opponentId: 'ben',
});
const judge = (against, winnerId, scoreHost, scoreOpp, rest = {}) =>
  scoreRefusal(against, {winnerId, scoreHost, scoreOpp, ...rest})?.code ?? null;

describe('a race to 7', () => {
  const race = terms('pool', 7);

  test.each([
    ['ana', 7, 6, null],
    ['ben', 0, 7, null],
    ['ana', 6, 4, 'winnerShort'],
    ['ben', 7, 4, 'winnerShort'],
    ['ana', 8, 4, 'pastTarget'],
    ['ana', 7, 7, 'bothOnTarget'],
    [null, 7, 7, 'noPoolDraw'],
    ['cleo', 7, 1, 'chooseWinner'],
  ])('%s wins %i–%i: %s', (winnerId, scoreHost, scoreOpp, expected) => {
    expect(judge(race, winnerId, scoreHost, scoreOpp)).toBe(expected);
  });

  test('the refusal names the target', () => {
    expect(
      refusalMessage(
        scoreRefusal(race, {winnerId: 'ana', scoreHost: 6, scoreOpp: 4}),
        'en',
      ),
    ).toBe('Winner must reach 7');
  });

  test('it has no innings', () => {
    expect(judge(race, 'ana', 7, 1, {innings: 3})).toBe('caromOnly');
  });
});

describe('carom to 40', () => {
  test.each([
    ['ana', 40, 14, {innings: 7, highRunHost: 12}, null],
    ['ana', 40, 14, {innings: 7, highRunHost: 5}, 'runTooLow'],
    ['ana', 40, 14, {highRunOpp: 15}, 'runOverPoints'],
    ['ana', 40, 14, {highRunOpp: 0}, 'runMissing'],
    ['ana', 40, 0, {innings: 9, highRunOpp: 0}, null],
    ['ben', 40, 40, {innings: 25}, null],
    [null, 40, 40, {innings: 25}, null],
    [null, 39, 39, {}, 'drawShort'],
  ])(
    '%s wins %i–%i with %o: %s',
    (winnerId, scoreHost, scoreOpp, rest, expected) => {
      expect(
        judge(terms('carom', 40), winnerId, scoreHost, scoreOpp, rest),
      ).toBe(expected);
    },
  );
});

test('a custom target takes any score, and the form is told when the outcome does not follow from it', () => {
  expect(judge(terms('carom', null), 'ana', 50, 13, {innings: 17})).toBeNull();
  expect(judge(terms('pool', null), 'ana', 3, 4)).toBeNull();
  expect(judge(terms('pool', null), null, 4, 4)).toBe('noPoolDraw');
  expect(
    ['ana', 'ben', null].map(winnerId =>
      oddityOf(terms('carom', null), {winnerId, scoreHost: 3, scoreOpp: 4}),
    ),
  ).toEqual(['lowerWinner', null, 'unevenDraw']);
  expect(
    oddityOf(terms('carom', null), {
      winnerId: null,
      scoreHost: 30,
      scoreOpp: 30,
    }),
  ).toBeNull();
});

test.each([
  [30, 13, '2.307'],
  [50, 17, '2.941'],
  [40, 7, '5.714'],
  [14, 7, '2.000'],
  [200, 93, '2.150'],
  [40, 25, '1.600'],
])(
  '%i points in %i innings average %s, as published',
  (points, innings, expected) =>
    expect(average(points, innings)).toBe(expected),
);

test('an average is cut, never rounded up', async () => {
  await fc.assert(
    fc.property(
      fc.nat(200_000),
      fc.integer({min: 1, max: 200_000}),
      (points, innings) => {
        expect(BigInt(average(points, innings).replace('.', ''))).toBe(
          (BigInt(points) * 1000n) / BigInt(innings),
        );
      },
    ),
    {seed: 2027, numRuns: 2000},
  );
});

test.each([
  [0, 0, null, false],
  [4, 0, 100, false],
  [5, 0, 100, true],
  [24, 1, 96, false],
  [999, 1, 99, false],
  [0, 1, 0, false],
])(
  '%i matches and %i no-shows are %s percent reliable, verified %s',
  (completed, noShows, percent, verified) => {
    expect([
      reliabilityOf(completed, noShows, 3).percent,
      isVerified(completed, noShows),
    ]).toEqual([percent, verified]);
  },
);
