import {noHandicap} from '@steka/core';
import * as fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  blankDraft,
  draftRefusal,
  toDraft,
  toScore,
  withOutcome,
  withPoints,
} from '../../src/parts/ScoreEditor/draft';
import type {DraftTerms} from '../../src/parts/ScoreEditor/draft';

const players = {
  hostId: 'host',
  opponentId: 'guest',
  myId: 'guest',
  ...noHandicap,
};
const race: DraftTerms = {...players, discipline: 'pool', targetValue: 7};
const carom: DraftTerms = {...players, discipline: 'carom', targetValue: 30};
const custom: DraftTerms = {...race, targetValue: null};

const typed = (terms: DraftTerms, mine: number, theirs: number) =>
  withPoints(
    withPoints(blankDraft, terms, 'mine', `${mine}`),
    terms,
    'theirs',
    `${theirs}`,
  );

test('naming the winner fills in the target on their side of the match', () => {
  expect(toScore(withOutcome(blankDraft, race, 'mine'), race)).toMatchObject({
    winnerId: 'guest',
    scoreHost: 0,
    scoreOpp: 7,
  });
});

test('naming the other player swaps the scores', () => {
  expect(withOutcome(typed(race, 7, 4), race, 'theirs').points).toEqual({
    mine: '4',
    theirs: '7',
  });
});

test('the high runs move with the points, and stay where a shoot-out moves none', () => {
  const runs = {mine: '9', theirs: '4'};
  const swapped = (theirs: number) =>
    withOutcome({...typed(carom, 30, theirs), runs}, carom, 'theirs').runs;
  expect(swapped(21)).toEqual({mine: '4', theirs: '9'});
  expect(swapped(30)).toEqual(runs);
});

test.each([
  [0, 0, 'chooseWinner'],
  [6, 4, 'winnerShort'],
  [8, 4, 'pastTarget'],
  [7, 6, undefined],
])('a race to 7 typed as %i-%i gives %s', (mine, theirs, code) => {
  expect(draftRefusal(typed(race, mine, theirs), race)?.code).toBe(code);
});

test('level carom is a draw until a shoot-out winner is named', () => {
  const level = withPoints(
    withOutcome(blankDraft, carom, 'mine'),
    carom,
    'theirs',
    '30',
  );
  expect(draftRefusal(level, carom)).toBeNull();
  expect(toScore(level, carom).winnerId).toBeNull();
  expect(toScore(withOutcome(level, carom, 'theirs'), carom)).toMatchObject({
    winnerId: 'host',
    scoreHost: 30,
    scoreOpp: 30,
  });
});

test('with a custom target the winner is named, whatever the score', () => {
  const handicap = typed(custom, 3, 5);
  expect(draftRefusal(handicap, custom)?.code).toBe('chooseWinner');
  expect(toScore(withOutcome(handicap, custom, 'mine'), custom)).toMatchObject({
    winnerId: 'guest',
    scoreHost: 5,
    scoreOpp: 3,
  });
});

test('carom details typed before a change to pool are not sent', () => {
  expect(
    toScore({...typed(race, 7, 1), innings: '20'}, race).innings,
  ).toBeNull();
});

test('a result opened for correction is sent back unchanged, from either side', () => {
  const detail = fc.option(fc.integer({min: 1, max: 99}));
  const scores = fc.record({
    winnerId: fc.constantFrom('host', 'guest', null),
    scoreHost: fc.nat(999),
    scoreOpp: fc.nat(999),
    innings: detail,
    highRunHost: detail,
    highRunOpp: detail,
  });
  fc.assert(
    fc.property(scores, fc.constantFrom('host', 'guest'), (score, myId) => {
      const terms = {...carom, targetValue: null, myId};
      const shown = {
        ...score,
        played: true,
        sheet: null,
        averageHost: null,
        averageOpp: null,
      };
      expect(toScore(toDraft(shown, terms), terms)).toEqual(score);
    }),
    {seed: 1},
  );
});
