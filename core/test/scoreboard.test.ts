import * as fc from 'fast-check';
import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {
  afterTap,
  appApi,
  average,
  boardOf,
  figuresOf,
  inningOf,
  isInPlay,
  longestRun,
  noHandicap,
  otherSide,
  scoreOfBoard,
  scoreRefusal,
  usualHouseRules,
  withSheetDetails,
  type BoardRules,
  type Side,
  type Tap,
} from '../src/index.ts';

const point: Tap = {kind: 'point'};
const endTurn: Tap = {kind: 'endTurn'};
const shootOut: Tap = {kind: 'shootOut'};
const stop: Tap = {kind: 'stop'};
const decide = (outcome: Side | 'draw'): Tap => ({kind: 'decide', outcome});
const runs = (...all: number[]): Tap[] =>
  all.map(points => ({kind: 'run', points}));
const frames = (...all: Side[]): Tap[] =>
  all.map(side => ({kind: 'frame', side}));

const carom = (rules: Partial<BoardRules> = {}): BoardRules => ({
  discipline: 'carom',
  targetValue: 20,
  ...noHandicap,
  ...usualHouseRules,
  ...rules,
});
const pool = (rules: Partial<BoardRules> = {}) =>
  carom({discipline: 'pool', targetValue: 3, ...rules});
const handicap = (inningsLimit: number) =>
  carom({targetValue: null, distanceHost: 30, distanceOpp: 25, inningsLimit});

describe('carom', () => {
  test('counts the run in hand, the innings, high runs and averages', () => {
    const rules = carom();
    const board = boardOf(rules, [point, point, endTurn, endTurn, point]);
    expect(board).toMatchObject({turn: 'host', run: 1});
    expect(inningOf(rules, board)).toBe(2);
    expect(figuresOf(rules, board, 'host')).toEqual({
      score: 3,
      distance: 20,
      toGo: 17,
      highRun: 2,
      average: '1.500',
    });
    expect(figuresOf(rules, board, 'opp').average).toBe('0.000');
  });

  test('a typed run replaces the points tapped, and cannot pass the distance', () => {
    const rules = carom();
    const board = boardOf(rules, [point, ...runs(7, 0), point]);
    expect(board.sheet).toEqual({host: [7], opp: [0]});
    expect(longestRun(rules, board)).toBe(13);
    for (const tap of runs(14, -1, 1.5)) {
      expect(afterTap(rules, board, tap)).toBeNull();
    }
  });

  test.each(['host', 'opp'] as const)(
    'when the %s opens and goes out, the other has an equalising inning',
    opener => {
      const rules = carom({opener});
      expect(boardOf(rules, runs(20))).toMatchObject({
        phase: 'equalising',
        turn: otherSide(opener),
      });
      expect(boardOf(rules, runs(20, 19)).outcome).toBe(opener);
      expect(boardOf(rules, runs(19, 20)).outcome).toBe(otherSide(opener));
      expect(boardOf({...rules, equalising: false}, runs(20)).outcome).toBe(
        opener,
      );
    },
  );

  test('level is a draw, or a shoot-out that goes on while its runs are equal', () => {
    const after = (...taps: Tap[]) =>
      boardOf(carom(), [...runs(20, 20), ...taps]);
    expect(after(decide('host')).phase).toBe('level');
    expect(after(decide('draw')).outcome).toBe('draw');
    expect(after(shootOut, ...runs(2, 1)).outcome).toBe('host');
    expect(after(shootOut, ...runs(2, 2)).phase).toBe('shootOut');
    expect(after(shootOut, ...runs(2, 2, 0), point)).toMatchObject({
      outcome: 'opp',
      score: {host: 20, opp: 20},
      sheet: {host: [20], opp: [20]},
    });
  });

  test('in a shoot-out, only the second player has points to go: one more than the run to beat', () => {
    const toGo = (...taps: Tap[]) => {
      const board = boardOf(carom(), [...runs(20, 20), shootOut, ...taps]);
      return (['host', 'opp'] as const).map(
        side => figuresOf(carom(), board, side).toGo,
      );
    };
    expect(toGo(point)).toEqual([null, null]);
    expect(toGo(...runs(3), point)).toEqual([null, 3]);
    expect(toGo(...runs(3, 3))).toEqual([null, null]);
  });

  test.each([
    [27, 22, 'host'],
    [27, 23, 'opp'],
    [24, 20, 'draw'],
  ])('30 to 25, stopped by the limit at %i-%i: %s', (host, opp, outcome) => {
    const taps = runs(host, opp, 0);
    expect(boardOf(handicap(2), taps).phase).toBe('playing');
    expect(boardOf(handicap(2), [...taps, endTurn]).outcome).toBe(outcome);
  });

  test('a target in words ends when the players say so, and they name the winner', () => {
    const rules = carom({targetValue: null});
    expect(boardOf(rules, [stop]).phase).toBe('playing');
    expect(boardOf(carom(), [point, stop]).phase).toBe('playing');
    expect(
      boardOf(rules, [...runs(50), point, stop, decide('opp')]),
    ).toMatchObject({outcome: 'opp', sheet: {host: [50], opp: [1]}});
  });
});

describe('pool', () => {
  test('the break alternates, or goes to the winner', () => {
    const taps = frames('opp', 'opp');
    expect(boardOf(pool(), taps).turn).toBe('host');
    expect(boardOf(pool({breaks: 'winner'}), taps).turn).toBe('opp');
  });

  test('the race ends at the target, and is never drawn', () => {
    expect(
      boardOf(pool(), frames('opp', 'host', 'opp', 'opp', 'host')),
    ).toMatchObject({outcome: 'opp', score: {host: 1, opp: 3}});
    expect(
      boardOf(pool({targetValue: null}), [
        ...frames('opp'),
        stop,
        decide('draw'),
      ]).phase,
    ).toBe('stopped');
  });
});

const side = fc.constantFrom<Side>('host', 'opp');
const small = fc.integer({min: 1, max: 12});
const anyRules: fc.Arbitrary<BoardRules> = fc
  .tuple(
    fc.record({
      discipline: fc.constantFrom('carom', 'carom', 'pool'),
      opener: side,
      equalising: fc.boolean(),
      breaks: fc.constantFrom('alternate', 'winner'),
    }),
    fc.oneof(
      fc.record({targetValue: fc.option(small)}),
      fc.record({
        targetValue: fc.constant(null),
        distanceHost: small,
        distanceOpp: small,
        inningsLimit: fc.option(small),
      }),
    ),
  )
  .map(([house, target]) => ({
    ...noHandicap,
    ...target,
    ...house,
    ...(house.discipline === 'pool' && {inningsLimit: null}),
  }));
const anyStep = fc.oneof(
  fc.constantFrom<Tap | 'undo'>(point, point, endTurn, shootOut, stop, 'undo'),
  fc.constantFrom<Tap | 'undo'>(point, endTurn, 'undo'),
  fc.nat(6).map((points): Tap => ({kind: 'run', points})),
  side.map((winner): Tap => ({kind: 'frame', side: winner})),
  fc.constantFrom<Side | 'draw'>('host', 'opp', 'draw').map(decide),
);

/** Plays the steps as the screen does, and then plays the game out. */
function playOut(rules: BoardRules, steps: (Tap | 'undo')[]): Tap[] {
  const taps: Tap[] = [];
  const play = (step: Tap | 'undo') => {
    if (step === 'undo') {
      taps.pop();
    } else if (afterTap(rules, boardOf(rules, taps), step)) {
      taps.push(step);
    }
  };
  steps.forEach(play);
  while (isInPlay(boardOf(rules, taps))) {
    [point, ...frames('host'), stop].forEach(play);
    if (boardOf(rules, taps).shootOut) {
      [endTurn, ...runs(0)].forEach(play);
    }
  }
  [decide('draw'), decide('opp')].forEach(play);
  return taps;
}

test('any taps and undos give a score that the server accepts, with the board’s own totals', async () => {
  const ids = {host: randomUUID(), opp: randomUUID()};
  const endings = new Set<string>();
  await fc.assert(
    fc.asyncProperty(
      anyRules,
      fc.array(anyStep, {maxLength: 80, size: 'max'}),
      side,
      async (rules, steps, hosting) => {
        const board = boardOf(rules, playOut(rules, steps));
        const joining = otherSide(hosting);
        const host = figuresOf(rules, board, hosting);
        const opp = figuresOf(rules, board, joining);
        const sent = appApi.reportResult.body.parse(
          scoreOfBoard(rules, board, ids, hosting),
        );
        const terms = {
          ...rules,
          ...(rules.distanceHost && {
            distanceHost: host.distance,
            distanceOpp: opp.distance,
          }),
          hostId: ids[hosting],
          opponentId: ids[joining],
        };
        expect(scoreRefusal(terms, sent)).toBeNull();
        expect(sent).toMatchObject({
          scoreHost: host.score,
          scoreOpp: opp.score,
        });
        if (rules.discipline === 'carom') {
          const innings = inningOf(rules, board);
          expect(withSheetDetails(sent)).toMatchObject({
            innings,
            sheet: {opener: rules.opener === hosting ? 'host' : 'opp'},
            highRunHost: host.highRun,
            highRunOpp: opp.highRun,
          });
          expect([host.average, opp.average]).toEqual([
            average(host.score, innings),
            average(opp.score, innings),
          ]);
        }
        endings.add(board.shootOut ? 'shootOut' : String(board.outcome));
      },
    ),
    {seed: 30_25_40, numRuns: 1000},
  );
  expect([...endings].sort()).toEqual(['draw', 'host', 'opp', 'shootOut']);
});
