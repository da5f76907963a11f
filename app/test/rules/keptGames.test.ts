import type {UnknownAction} from '@reduxjs/toolkit';
import {signedOut, writeAnswered} from '@steka/client';
import {noHandicap, usualHouseRules} from '@steka/core';
import {expect, test} from 'vitest';
import type {KeptGame} from '../../src/data/keptGames/game';
import {keptGames} from '../../src/data/keptGames/slice';

const {opened, ruled, tapped, undone, queued, answered, ownerDeleted} =
  keptGames.actions;
const id = 'first';

const game = (changes: Partial<KeptGame> = {}): KeptGame => ({
  id,
  ownerId: 'ana',
  rival: {id: 'ben', name: 'Ben'},
  hallId: 'hall',
  terms: {
    game: '9ball',
    targetKind: 'race',
    targetValue: 3,
    targetText: null,
    ...noHandicap,
  },
  match: null,
  another: false,
  startedAt: 0,
  house: usualHouseRules,
  taps: [],
  delivery: null,
  queuedAt: 0,
  refusals: 0,
  ...changes,
});
const frame = tapped({id, tap: {kind: 'frame', side: 'host'}, at: 5});
const send = (asAnother = false) => queued({id, asAnother, at: 9});
const refuse = answered({
  id,
  delivery: {state: 'refused', refusal: {code: 'matchOver'}},
});
const after = (...actions: UnknownAction[]) =>
  actions.reduce(keptGames.reducer, keptGames.getInitialState());

test('a game cannot change while it may be on its way, but can once it is refused', () => {
  const sending = [opened(game()), frame, send()];
  expect(after(...sending, undone({id}), frame)).toEqual(after(...sending));
  expect(after(...sending, refuse, undone({id})).games).toMatchObject([
    {taps: [], delivery: null, refusals: 1},
  ]);
});

test('a game that its match refuses is logged, and is called another only at a second refusal', () => {
  const match = {id: 'match', hosting: 'opp', startAt: ''} as const;
  const logged = [opened(game({match})), frame, send(), refuse, send(true)];
  expect(after(...logged).games).toMatchObject([{match: null, another: false}]);
  expect(after(...logged, refuse, send(true)).games).toMatchObject([
    {another: true},
  ]);
});

test('opening a game drops only those that are blank or sent', () => {
  const next = opened(game({id: 'next'}));
  const sent = answered({id, delivery: {state: 'sent', result: 'pending'}});
  expect(after(opened(game()), frame, next).games).toHaveLength(2);
  expect(after(opened(game()), next).games).toHaveLength(1);
  expect(after(opened(game()), frame, sent, next).games).toHaveLength(1);
});

test('another game keeps the house rules of the last with that rival, and the other player opens', () => {
  const house = {opener: 'host', equalising: false, breaks: 'winner'} as const;
  const played = [opened(game()), ruled({id, house}), frame];
  const another = (changes = {}) =>
    opened(game({id: 'next', another: true, ...changes}));
  const houseAfter = (...actions: UnknownAction[]) =>
    after(...played, ...actions).games.at(-1)?.house;
  expect(houseAfter(another())).toEqual({...house, opener: 'opp'});
  expect(houseAfter(another(), another())).toEqual({...house, opener: 'opp'});
  expect(houseAfter(another({rival: {id: 'cleo'}}))).toEqual(usualHouseRules);
  expect(houseAfter(another({another: false}))).toEqual(usualHouseRules);
});

test('signing out or a block forgets the rival; only deleting the account drops an unsent game', () => {
  const playing = [opened(game()), frame];
  const block = writeAnswered({
    call: {name: 'block', input: {id: 'ben'}},
    answer: {},
    askedAt: 0,
  });
  expect(after(...playing, signedOut({expired: true}))).toEqual(
    after(...playing),
  );
  for (const forgetting of [signedOut({expired: false}), block]) {
    expect(after(...playing, forgetting)).toMatchObject({
      games: [{id}],
      pairings: [],
    });
  }
  expect(after(...playing, ownerDeleted({id: 'ben'})).games).toHaveLength(1);
  expect(after(...playing, ownerDeleted({id: 'ana'}))).toEqual(after());
});
