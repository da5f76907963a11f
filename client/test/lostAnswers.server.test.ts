import {cityFinder, days, emptyCells, fromCells} from '@steka/core';
import axios, {AxiosError} from 'axios';
import {expect, onTestFinished, test} from 'vitest';
import {gamesOn} from '../../backend/test/support/games.ts';
import {useServer} from '../../backend/test/support/useServer.ts';
import {sendFor} from '../src/intent.ts';
import {session} from '../src/session.ts';
import {recallAnswer, writes} from '../src/writes.ts';
import {startPhone} from './phone.ts';

const server = useServer();
const http = axios.getAdapter('http');

function phoneOf(token: string | null, stored?: string) {
  const phone = startPhone(server.url, token, stored);
  onTestFinished(() => void phone.stop());
  return phone;
}

/** Sends a form and loses the answer. */
async function sendUnheard(token: string | null, call, {arrives = true} = {}) {
  const phone = phoneOf(token);
  const intent = {form: true};
  axios.defaults.adapter = async config => {
    axios.defaults.adapter = http;
    await (arrives && http(config).catch(() => {}));
    throw new AxiosError('lost', AxiosError.ETIMEDOUT);
  };
  const first = await phone.dispatch(sendFor(intent, call));
  expect(first.error).toEqual({code: 'timedOut'});
  return {phone, intent};
}

/** The same, and then sends it again with changes. */
async function sendTwice(token: string | null, name, input, changes) {
  const {phone, intent} = await sendUnheard(token, {name, input});
  const call = {name, input: {...input, ...changes}};
  const {error} = await phone.dispatch(sendFor(intent, call));
  expect(error).toBeUndefined();
  return phone;
}

const post = async (note: string) =>
  ({name: 'postMatch', input: await gamesOn(server).terms({note})}) as const;
const notesOf = async player =>
  (await player.call('myMatches')).items.map(({note}) => note).sort();

test.each([
  [true, {code: 'earlierArrived'}, ['first']],
  [false, undefined, ['second']],
])(
  'after a restart, a new post waits to hear whether the last one arrived: %s',
  async (arrives, refusal, notes) => {
    const ana = await server.player();
    const before = await sendUnheard(ana.token, await post('first'), {arrives});
    const second = await post('second');
    const phone = phoneOf(ana.token, before.phone.stop());
    const {error} = await phone.dispatch(sendFor({form: true}, second));
    expect(error).toEqual(refusal);
    expect(await notesOf(ana)).toEqual(notes);
  },
);

test('a post whose form is left while it hangs is told of before another is made, and then another can be', async () => {
  const ana = await server.player();
  const phone = phoneOf(ana.token);
  axios.defaults.adapter = async config => {
    axios.defaults.adapter = http;
    await http(config);
    return new Promise(() => {});
  };
  phone.dispatch(sendFor({form: true}, await post('first')));
  await expect.poll(() => notesOf(ana)).toEqual(['first']);
  phone.dispatch(writes.actions.formLeft('postMatch'));

  const sendSecond = sendFor({form: true}, await post('second'));
  expect((await phone.dispatch(sendSecond)).error?.code).toBe('earlierArrived');
  expect(writes.selectors.lateArrival(phone.getState())).toMatchObject({
    input: {note: 'first'},
  });
  phone.dispatch(writes.actions.seen('postMatch'));
  await phone.dispatch(sendSecond);
  expect(await notesOf(ana)).toEqual(['first', 'second']);
});

test('a lost answer is recalled, and once the server has forgotten it nothing is made again', async () => {
  const ana = await server.player();
  const input = await gamesOn(server).terms({
    note: 'only',
    startAt: server.in(days(6)),
  });
  const {phone} = await sendUnheard(ana.token, {name: 'postMatch', input});
  const {call} = JSON.parse(phone.stop()).writes.unseen.postMatch;
  const recall = () => phone.dispatch(recallAnswer(call));
  expect((await recall()).data).toMatchObject({note: 'only'});
  await server.advance(days(4));
  expect((await recall()).error?.code).toBe('keyClosed');
  expect(await notesOf(ana)).toEqual(['only']);
});

test('what a changed form took back, unheard, is not told of as having arrived', async () => {
  const [ana, ben] = await gamesOn(server).pair();
  const first = await post('first');
  const {phone, intent} = await sendUnheard(ana.token, first);
  axios.defaults.adapter = async config => {
    const response = await http(config);
    if (config.url?.endsWith('/cancel')) {
      axios.defaults.adapter = http;
      throw new AxiosError('lost', AxiosError.ETIMEDOUT);
    }
    return response;
  };
  const input = {...first.input, mode: 'direct', challengedId: ben.id};
  await phone.dispatch(sendFor(intent, {...first, input}));
  phone.dispatch(writes.actions.formLeft('postMatch'));
  expect(await notesOf(ana)).toEqual([]);
  expect(writes.selectors.lateArrival(phone.getState())).toBeUndefined();
});

test('a post whose answer is lost, and whose repeat meets an expired session, is one game after signing in', async () => {
  const ana = await server.player();
  const call = await post('only');
  const {phone, intent} = await sendUnheard(ana.token, call);
  // Its own search for the answer must not come first.
  phone.stop();
  const again = await ana.signInAgain();
  await ana.call('signOut');
  const {error} = await phone.dispatch(sendFor(intent, call));
  expect(error?.code).toBe('signInNeeded');
  phone.dispatch(session.actions.restored(again.token));
  expect((await phone.dispatch(sendFor(intent, call))).error).toBeUndefined();
  expect(await notesOf(again)).toEqual(['only']);
});

test.each([
  ['was done', 'Nikos'],
  ['was refused', ''],
])(
  'a sign-up that %s unheard, sent with another name, is one account with that name',
  async (_, displayName) => {
    const input = {
      displayName,
      email: `a${displayName}@example.com`,
      password: 'a long enough secret',
      cityId: 'athens',
      category: 'C',
    };
    const changes = {displayName: 'Nikos P.', category: 'B'};
    const phone = await sendTwice(null, 'signUp', input, changes);
    expect(phone.getState().session.token).not.toBeNull();
    const {player} = await server.guest.call('signIn', {
      email: input.email,
      password: input.password,
    });
    expect(player).toMatchObject(changes);
  },
);

test('a new hall whose answer is lost, sent with another name, is one hall', async () => {
  const moderator = await server.moderator();
  const cities = (await moderator.call('cities')).items;
  const cells = {name: 'Corner Poket', city: 'Kos', lat: '36.89', lng: '27.29'};
  const {hall} = fromCells({...emptyCells, ...cells}, cityFinder(cities));
  const input = {...hall, id: '', reason: 'The owner wrote'};
  await sendTwice(moderator.token, 'createHall', input, {
    name: 'Corner Pocket',
  });
  const {items} = await moderator.call('halls', {cityId: 'kos'});
  expect(items.map(({name}) => name)).toEqual(['Corner Pocket']);
});

test.each([
  [
    'reportPlayer',
    'staffReports',
    {reason: 'spam', context: 'card', appVersion: '1'},
    {reason: 'abuse', text: 'He swore'},
  ],
  [
    'suggestCorrection',
    'hallCorrections',
    {field: 'name', proposed: 'Shut'},
    {field: 'closed', proposed: 'Shut for good'},
  ],
  [
    'suggestHall',
    'hallSuggestions',
    {name: 'Pokets', cityId: 'kos', address: 'Made-up Street 1'},
    {name: 'The Pockets'},
  ],
] as const)(
  '%s whose answer is lost, sent with other words, is filed once, and nobody else can replace it',
  async (name, queue, words, changes) => {
    const [ana, ben, moderator] = [
      await server.player(),
      await server.player(),
      await server.moderator(),
    ];
    const {id} = await (name === 'reportPlayer'
      ? server.player()
      : server.hall());
    await sendTwice(ana.token, name, {...words, id}, changes);
    const {items} = await moderator.call(queue);
    expect(items).toMatchObject([changes]);

    await ben.call(name, {...words, id, replaces: items[0].id});
    const after = (await moderator.call(queue)).items;
    expect(after).toHaveLength(2);
    expect(after).toContainEqual(items[0]);
  },
);

test('a star reaches the player’s other open device, and another tab of the session that gave it', async () => {
  const [ana, {id}] = [await server.player(), await server.hall()];
  const own = await ana.socket();
  const phone = startPhone(server.url, (await ana.signInAgain()).token);
  onTestFinished(() => void phone.stop());
  await expect
    .poll(() => phone.getState().connection.hearingSince)
    .not.toBeNull();
  const hall = {name: 'hall', input: {id}} as const;
  await phone.open(hall);
  for (const [name, starred] of [
    ['starHall', true],
    ['unstarHall', false],
  ] as const) {
    await ana.call(name, {id});
    await expect.poll(() => phone.shown(hall)).toMatchObject({starred});
  }
  await own.flush();
  expect(own.events).toEqual([
    {type: 'written', name: 'starHall'},
    {type: 'written', name: 'unstarHall'},
  ]);
});
