import {api, matchCard, noticeText, serverEvents} from '@steka/core';
import axios from 'axios';
import {expect, test} from 'vitest';
import {request} from '../src/request.ts';
import {understand} from '../src/understand.ts';

const card = {
  id: 'a',
  hostId: 'b',
  game: '9ball',
  state: 'open',
  startAt: '2027-03-15T18:00:00.000Z',
};
const notice = {id: 'n', kind: 'message', detail: 'onMyWay', actor: null};

test('a game of an unknown kind leaves its list, and the rest stays', () => {
  const items = [
    {...card, game: 'snooker'},
    {...card, id: 'c'},
  ];
  expect(understand(api.feed.answer, {items, next: 'x'})).toMatchObject({
    items: [{id: 'c'}],
    next: 'x',
  });
});

test('unknown actions, messages and tags are left out of a match and a card', () => {
  const messages = [{code: 'bringChalk'}, {code: 'arrived'}];
  const match = {
    ...card,
    actions: ['tip', 'cancel'],
    messages,
    ending: 'flood',
  };
  expect(understand(api.match.answer, match)).toMatchObject({
    actions: ['cancel'],
    messages: [{code: 'arrived'}],
    ending: null,
  });
  const player = {tags: {punctual: 2, dapper: 1}};
  expect(understand(api.player.answer, player).tags).toEqual({punctual: 2});
});

test('a field that was stored before it existed is blank', () => {
  expect(understand(matchCard, card)).toMatchObject({
    revision: 0,
    liveUntil: null,
    asked: false,
  });
});

test.each([
  {kind: 'tournamentDrawn', match: {game: 'snooker'}},
  {detail: 'bringChalk'},
])('a notice with %o is shown plainly', change => {
  const event = {type: 'notice', notice: {...notice, ...change}};
  const understood = understand(serverEvents.notice, event).notice;
  expect(noticeText(understood, 0, 'en')).toEqual({
    title: 'You have news. Update Steka to read it',
    body: '',
  });
});

function outcomeOf(status: number, data: unknown) {
  axios.defaults.adapter = async () => {
    const response = {status, data};
    return status === 200 ? response : Promise.reject({response});
  };
  const host = {serverUrl: '', endpoints: api, localeOf: () => 'en'};
  return request({name: 'match', input: {id: 'a'}})(
    () => {},
    () => ({session: {token: null}}),
    host,
  );
}

test.each([
  [200, {...card, game: 'snooker'}, {code: 'updateNeeded'}],
  [200, '<html>Sign in to the wifi', {code: 'unreachable'}],
  [
    409,
    {code: 'tableBooked', message: 'The table is booked'},
    {code: 'newerRefusal', params: {message: 'The table is booked'}},
  ],
])('an answer %i with %o is refused in words', async (status, data, error) => {
  expect(await outcomeOf(status, data)).toEqual({error});
});
