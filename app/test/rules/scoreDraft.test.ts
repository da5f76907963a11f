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
import type {DraftTerms, ScoreDraft} from '../../src/parts/ScoreEditor/draft';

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

test('with a target in words the higher score is proposed, and the other player can be named', () => {
  const handicap = typed(custom, 3, 5);
  expect(toScore(handicap, custom).winnerId).toBe('host');
  expect(toScore(withOutcome(handicap, custom, 'mine'), custom)).toMatchObject({
    winnerId: 'guest',
    scoreHost: 5,
    scoreOpp: 3,
  });
});

const guestTo25: DraftTerms = {
  ...carom,
  targetValue: null,
  distanceHost: 30,
  distanceOpp: 25,
  inningsLimit: 40,
};

test.each([
  [25, 28, '', 'guest', undefined],
  [23, 27, '40', 'guest', undefined],
  [22, 27, '40', 'host', undefined],
  [20, 24, '40', null, undefined],
  [22, 27, '', 'host', 'limitNotReached'],
])(
  'playing to 25 against 30, %i-%i in “%s” innings proposes %s',
  (mine, theirs, innings, winnerId, code) => {
    const draft = {...typed(guestTo25, mine, theirs), innings};
    expect(toScore(draft, guestTo25).winnerId).toBe(winnerId);
    expect(draftRefusal(draft, guestTo25)?.code).toBe(code);
  },
);

test('naming a winner fills in their own distance, but leaves alone a game won at the limit', () => {
  const pointsAfter = (draft: ScoreDraft) =>
    withOutcome(draft, guestTo25, 'mine').points;
  expect(pointsAfter(blankDraft)).toEqual({mine: '25', theirs: ''});
  expect(pointsAfter(typed(guestTo25, 12, 30))).toEqual({
    mine: '25',
    theirs: '',
  });
  expect(pointsAfter({...typed(guestTo25, 23, 27), innings: '40'})).toEqual({
    mine: '23',
    theirs: '27',
  });
});

test('a correction keeps the sheet until a figure departs from it', () => {
  const sheet = {host: [20, 10], opp: [5, 25]};
  const level = {...typed(carom, 30, 30), sheet};
  expect(toScore(withOutcome(level, carom, 'mine'), carom)).toMatchObject({
    winnerId: 'guest',
    sheet,
  });
  expect(
    toScore(withPoints(level, carom, 'mine', '29'), carom).sheet,
  ).toBeUndefined();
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
