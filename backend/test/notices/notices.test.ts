import {days, type NewNotice, type NoticeKind} from '@steka/core';
import {expect, test, vi} from 'vitest';
import {countUnread} from '../../src/notices/queries.ts';
import {sendNotices} from '../../src/notices/send.ts';
import {plainPost} from '../support/games.ts';
import type {Player} from '../support/index.ts';
import {useServer} from '../support/useServer.ts';

const server = useServer();

const noticeTo = (
  player: Player,
  kind: NoticeKind,
  rest: Partial<NewNotice> = {},
): NewNotice => ({
  playerId: player.id,
  kind,
  matchId: null,
  actorId: null,
  detail: null,
  ...rest,
});
const send = (...list: NewNotice[]) =>
  server.store.transaction(async tx => sendNotices(tx, list));
const inboxOf = async (player: Player) =>
  (await player.call('myNotices')).items;

async function postedGame() {
  const [host, other, hall] = [
    await server.player({displayName: 'Host'}),
    await server.player(),
    await server.hall(),
  ];
  const match = await host.call('postMatch', plainPost(server, hall.id));
  return {host, other, match};
}

test('a notice is stored, and pushed to each of the player’s signed-in phones', async () => {
  const {host, other, match} = await postedGame();
  const gone = await other.signInAgain();
  const sockets = await Promise.all(
    [other, other, gone, host, server.guest].map(one => one.socket()),
  );
  await gone.call('signOut');
  await sockets[2]!.closed();
  await send(
    noticeTo(other, 'postChanged', {matchId: match.id, actorId: host.id}),
  );

  const [notice] = await inboxOf(other);
  expect(notice).toMatchObject({
    kind: 'postChanged',
    read: false,
    actor: {id: host.id, displayName: 'Host'},
    match: {game: '9ball', startAt: match.startAt, hall: match.hall},
  });
  await server.settle();
  await Promise.all(sockets.toSpliced(2, 1).map(socket => socket.flush()));
  const pushed = [{type: 'notice', notice, unreadNotices: 1}];
  expect(sockets.map(({events}) => events)).toEqual([
    pushed,
    pushed,
    [],
    [],
    [],
  ]);
});

test('a transaction that fails sends nothing', async () => {
  const ana = await server.player();
  const socket = await ana.socket();
  await expect(
    server.store.transaction(async tx => {
      sendNotices(tx, [noticeTo(ana, 'verifiedEarned')]);
      throw new Error('undone');
    }),
  ).rejects.toThrow('undone');
  await server.settle();
  await socket.flush();
  expect([socket.events, await inboxOf(ana)]).toEqual([[], []]);
});

test('the inbox pages newest first, and is read up to a notice', async () => {
  const [ana, ben] = [await server.player(), await server.player()];
  const details = Array.from({length: 25}, (_, at) => String(at));
  await send(...details.map(detail => noticeTo(ana, 'badgeEarned', {detail})));
  const first = await ana.call('myNotices');
  const second = await ana.call('myNotices', {cursor: first.next!});
  expect([...first.items, ...second.items].map(({detail}) => detail)).toEqual(
    details.toReversed(),
  );
  expect(second.next).toBeNull();

  const upToId = first.items[3]!.id;
  expect((await ben.refusal('readNotices', {upToId})).status).toBe(404);
  expect(await countUnread(server.db, ana.id)).toBe(25);
  await ana.call('readNotices', {upToId});
  expect(await countUnread(server.db, ana.id)).toBe(3);
});

test('a block hides old and new notices, but a cancellation arrives, with its game and no name', async () => {
  const {host, other, match} = await postedGame();
  await other.call('claimMatch', {id: match.id});
  const about = {matchId: match.id, actorId: host.id};
  await send(noticeTo(other, 'postChanged', about));
  await host.call('block', {id: other.id});
  await send(noticeTo(other, 'challengeReceived', about));
  expect(await inboxOf(other)).toMatchObject([
    {kind: 'matchCancelled', actor: null, match: {game: '9ball'}},
  ]);
  expect(await countUnread(server.db, other.id)).toBe(1);

  await host.call('unblock', {id: other.id});
  expect((await inboxOf(other)).map(({kind}) => kind)).toEqual([
    'matchCancelled',
    'postChanged',
  ]);
});

test('a player who only asked learns nothing more of a blocked host’s game', async () => {
  const {host, other, match} = await postedGame();
  await send(noticeTo(other, 'matchCancelled', {matchId: match.id}));
  await host.call('block', {id: other.id});
  expect(await inboxOf(other)).toMatchObject([{match: null}]);
});

test('a block leaves a started match in its notices', async () => {
  const {host, other} = await postedGame();
  const hall = await server.hall();
  const {id} = await host.call('postMatch', {
    ...plainPost(server, hall.id),
    live: true,
    startAt: server.in(60_000),
  });
  await other.call('claimMatch', {id});
  await server.advance(3_600_000);
  await other.call('block', {id: host.id});
  await host.call('reportResult', {
    id,
    winnerId: host.id,
    scoreHost: 5,
    scoreOpp: 3,
  });
  expect((await inboxOf(other))[0]).toMatchObject({
    kind: 'resultReported',
    actor: null,
    match: {game: '9ball'},
  });
});

test('each connected player is pushed their own unread count, and one query counts for all', async () => {
  const [ana, ben] = [await server.player(), await server.player()];
  await send(noticeTo(ben, 'verifiedEarned'));
  await server.settle();
  const sockets = [await ana.socket(), await ben.socket()];
  const queries = vi.spyOn(server.db, 'send');
  await send(noticeTo(ana, 'inviteUsed'), noticeTo(ben, 'inviteUsed'));
  expect(
    await Promise.all(sockets.map(socket => socket.next('notice'))),
  ).toMatchObject([{unreadNotices: 1}, {unreadNotices: 2}]);
  expect(
    queries.mock.calls.filter(([{name}]) => name === 'countUnreadNotices'),
  ).toHaveLength(1);
  queries.mockRestore();
});

test('notices are cleared out after 180 days', async () => {
  const ana = await server.player();
  await send(noticeTo(ana, 'verifiedEarned'));
  await server.advance(days(179));
  expect(await inboxOf(ana)).toHaveLength(1);
  await server.advance(days(2));
  expect(await inboxOf(ana)).toEqual([]);
});
