import {expect, test} from 'vitest';
import {inbox} from '../src/cache.ts';
import {connection, sendWrite} from '../src/index.ts';
import {fetchMore} from '../src/reads.ts';
import {phoneOnFakeServer} from './fakeServer.ts';

const emptyPage = () => ({items: [], next: null});
const match = {id: 'm', hostId: 'h', revision: 2};
const changed = {type: 'match', matchId: 'm', revision: 2, match} as const;

test('a list is fetched again as far as it was scrolled, however many notices were put in', async () => {
  const phone = await phoneOnFakeServer((_, {cursor = '0'}) => ({
    items: [{id: cursor, kind: 'badge'}],
    next: String(Number(cursor) + 1),
  }));
  phone.open(inbox);
  await phone.settle();
  phone.dispatch(fetchMore(inbox));
  await phone.settle();
  for (const id of ['a', 'b']) {
    phone.tell({type: 'notice', notice: {id, kind: 'badge'}});
    phone.tell({type: 'refresh'});
    expect(await phone.settle()).toHaveLength(2);
  }
});

test('with the signal back, each read is fetched once, also where no socket opens', async () => {
  const phone = await phoneOnFakeServer(emptyPage);
  phone.open(inbox);
  phone.open({name: 'cities', input: {}});
  async function loseAndRegainSignal() {
    for (const deviceOnline of [false, true]) {
      await phone.settle();
      phone.dispatch(connection.actions.changed({deviceOnline}));
    }
    return phone.settle(300);
  }
  const early = await loseAndRegainSignal();
  phone.tell({type: 'ready'});
  const once = ['/cities', '/me/notices'];
  expect([...early, ...(await phone.settle(5000))].sort()).toEqual(once);

  await loseAndRegainSignal();
  expect((await phone.settle(5000)).sort()).toEqual(once);
});

test.each(['answer', 'event'])(
  'a write and its own event fetch once, with the %s first',
  async first => {
    const phone = await phoneOnFakeServer(() => match);
    phone.open({name: 'myRecordEntry', input: {id: 'm'}});
    phone.open({name: 'myRequests', input: {}});
    await phone.settle();
    const steps = [
      () => phone.dispatch(sendWrite({name: 'claimMatch', input: {id: 'm'}})),
      () => phone.tell({...changed, concernsReader: true}),
    ];
    const paths = [];
    for (const step of first === 'answer' ? steps : steps.reverse()) {
      step();
      paths.push(...(await phone.settle()));
    }
    expect(paths.filter(path => path.startsWith('/me/')).sort()).toEqual([
      '/me/record/m',
      '/me/requests',
    ]);
  },
);

test.each([
  [3, []],
  [4, ['/me/requests', '/me/summary']],
])(
  'a message that also says "still on", and takes revision 2 to %i, fetches %j',
  async (revision, paths) => {
    const phone = await phoneOnFakeServer(() => ({}));
    phone.open({name: 'myRequests', input: {}});
    phone.open({name: 'mySummary', input: {}});
    phone.tell(changed);
    await phone.settle();
    phone.tell({
      ...changed,
      revision,
      match: {...match, revision, messages: [{code: 'onMyWay'}]},
      concernsReader: true,
    });
    expect((await phone.settle()).sort()).toEqual(paths);
  },
);

test('offline, a filter narrows the feed that is kept, and says nothing of any other', async () => {
  const post = {
    ...match,
    state: 'open',
    mode: 'pick',
    startAt: '2099-01-01T18:00:00Z',
    hall: {cityId: 'kos'},
    host: {category: 'C'},
  };
  const items = ['8ball', '9ball'].map(game => ({...post, id: game, game}));
  const phone = await phoneOnFakeServer(() => ({items, next: null}));
  phone.open({name: 'feed', input: {cityId: 'kos', game: undefined}});
  await phone.settle();
  phone.dispatch(connection.actions.changed({deviceOnline: false}));
  const feed = (input: object) => phone.shown({name: 'feed', input});
  expect(feed({cityId: 'kos', game: '9ball'})).toMatchObject({
    items: [{id: '9ball'}],
  });
  expect(feed({cityId: 'volos', game: '9ball'})).toBeUndefined();
  expect(feed({game: '9ball'})).toBeUndefined();
});

test('a slow answer about the account does not undo a later save', async () => {
  const slow = Promise.withResolvers();
  const answers = [slow.promise, {displayName: 'New'}, new Promise(() => {})];
  const phone = await phoneOnFakeServer(() => answers.shift());
  const me = {name: 'me', input: {}} as const;
  phone.open(me);
  await phone.settle();
  phone.dispatch(sendWrite({name: 'editProfile', input: {displayName: 'New'}}));
  await phone.settle();
  slow.resolve({displayName: 'Old'});
  await phone.settle();
  expect(phone.shown(me)).toMatchObject({displayName: 'New'});
});

test('a read that timed out is fetched again by itself, until it is answered', async () => {
  const timeout = () => Promise.reject({code: 'ETIMEDOUT'});
  const answers = [timeout, timeout, emptyPage];
  const phone = await phoneOnFakeServer(() => answers.shift()());
  phone.open(inbox);
  expect(await phone.settle(120_000)).toEqual(Array(3).fill('/me/notices'));
  expect(phone.shown(inbox)).toMatchObject(emptyPage());
});

test('a quiet socket is written to, which is how a dead line comes to close', async () => {
  const phone = await phoneOnFakeServer(emptyPage);
  await phone.settle(65_000);
  expect(phone.sent).toHaveLength(2);
});

test('a write is followed by its reads, though its answer holds an unchanged match and another read hangs', async () => {
  const phone = await phoneOnFakeServer(path =>
    path === '/feed' ? new Promise(() => {}) : {...emptyPage(), posted: match},
  );
  phone.open({name: 'mySlots', input: {}});
  phone.open({name: 'feed', input: {}});
  phone.tell({...changed, concernsReader: true});
  await phone.settle();
  phone.dispatch(sendWrite({name: 'pauseSlot', input: {id: 's'}}));
  expect(await phone.settle()).toEqual(['/slots/s', '/slots']);
});

test.each([
  [10_000, []],
  [200, ['/me/notices']],
])(
  'a start whose socket has been quiet for %i ms fetches %j again',
  async (quietFor, again) => {
    const phone = await phoneOnFakeServer(emptyPage, {ready: false});
    phone.open(inbox);
    phone.open({name: 'cities', input: {}});
    expect(await phone.settle(300)).toHaveLength(2);
    phone.tell({type: 'ready', quietFor});
    expect(await phone.settle(5000)).toEqual(again);
  },
);
