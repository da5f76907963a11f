import {days, fromHallTime, startRefusal, type Match} from '@steka/core';
import * as fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  draftOf,
  nextStart,
  startProblem,
  toPost,
} from '../../src/scenes/postGame/draft';

const terms = {
  game: '9ball',
  targetKind: 'race',
  targetValue: 5,
  hallId: 'hall',
  mode: 'pick',
} as const;
const evening = {date: '2027-03-15', time: '20:00'};

test('the suggested start can be posted, at any moment of the year', async () => {
  const moment = fc
    .integer({min: 0, max: days(366)})
    .map(ms => Date.UTC(2027, 0) + ms);
  await fc.assert(
    fc.property(
      moment,
      fc.constantFrom('00:10', '03:30', '20:00', '23:55'),
      (now, usual) => {
        const {date, time} = nextStart(usual, now);
        expect(time).toBe(usual);
        expect(startRefusal(fromHallTime(date, time), false, now)).toBeNull();
      },
    ),
    {seed: 1, numRuns: 500},
  );
});

test('a remembered challenge starts a public post with no opponent', () => {
  expect(
    toPost(draftOf({...terms, mode: 'direct'}, evening, null)),
  ).toMatchObject({mode: 'pick', challengedId: null});
});

test('an opponent who was chosen and then left is not sent', () => {
  const draft = {...draftOf(terms, evening, 'rival'), mode: 'open'} as const;
  expect(toPost(draft).challengedId).toBeNull();
});

test('an edit that leaves the start alone is not judged again', () => {
  const edited = {startAt: '2027-03-15T18:00:42.000Z', live: false} as Match;
  const now = fromHallTime(evening.date, '19:55');
  const kept = toPost(draftOf(terms, evening, null), edited);
  expect(kept.startAt).toBe(edited.startAt);
  expect(startProblem(kept, edited, now)).toBeNull();

  const moved = toPost(
    draftOf(terms, {...evening, time: '20:05'}, null),
    edited,
  );
  expect(startProblem(moved, edited, now)).toMatchObject({
    code: 'startTooSoon',
  });
});

test('a cleared day asks for one', () => {
  const post = toPost(draftOf(terms, {date: '', time: '20:00'}, null));
  expect(startProblem(post, undefined, 0)).toEqual({
    code: 'required',
    field: 'startAt',
  });
});
