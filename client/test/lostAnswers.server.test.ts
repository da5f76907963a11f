import {cityFinder, emptyCells, fromCells} from '@steka/core';
import axios, {AxiosError} from 'axios';
import {expect, onTestFinished, test} from 'vitest';
import {useServer} from '../../backend/test/support/useServer.ts';
import {sendFor} from '../src/intent.ts';
import {startPhone} from './phone.ts';

const server = useServer();
const http = axios.getAdapter('http');

/** Sends a form, loses the answer, and sends it again with changes. */
async function sendTwice(token: string | null, name, input, changes) {
  const phone = startPhone(server.url, token);
  onTestFinished(() => void phone.stop());
  const intent = {form: true};
  axios.defaults.adapter = async config => {
    axios.defaults.adapter = http;
    await http(config).catch(() => {});
    throw new AxiosError('lost', AxiosError.ETIMEDOUT);
  };
  const first = await phone.dispatch(sendFor(intent, {name, input}));
  expect(first.error).toEqual({code: 'timedOut'});
  const call = {name, input: {...input, ...changes}};
  const {error} = await phone.dispatch(sendFor(intent, call));
  expect(error).toBeUndefined();
  return phone;
}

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
