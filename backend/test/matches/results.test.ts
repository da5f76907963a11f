import {days, hours} from '@steka/core';
import {beforeEach, expect, test} from 'vitest';
import {useServer} from '../support/useServer.ts';
import {gamesOn, win} from '../support/games.ts';
import {ids} from '../support/reads.ts';

const server = useServer({frozen: true});
let games, ana, ben, cleo;

beforeEach(async () => {
  games = gamesOn(server);
  [ana, ben, cleo] = await games.players(3);
});

const history = (player, query = {}) =>
  player.call('myMatches', {section: 'history', ...query});
const log = async (host, opponent, age = hours(3)) => ({
  ...(await games.terms({startAt: server.in(-age)})),
  ...win(host),
  opponentId: opponent.id,
});

test('a confirmed result stands in both histories and lengthens the winner’s streak', async () => {
  const {id} = await games.started(ana, ben);
  expect(
    await ana.refusal('reportResult', {id, ...win(ana, 4, 3)}),
  ).toMatchObject({status: 422, message: 'Winner must reach 5'});
  expect((await cleo.refusal('reportResult', {id, ...win(ana)})).status).toBe(
    403,
  );
  const {version} = await ana.call('reportResult', {id, ...win(ana)});
  expect((await cleo.call('match', {id})).result).toBeNull();
  expect([
    (await ana.refusal('confirmResult', {id, version})).status,
    (await cleo.refusal('confirmResult', {id, version})).status,
  ]).toEqual([403, 403]);

  const match = await ben.call('confirmResult', {id, version});
  expect(match).toMatchObject({
    state: 'completed',
    actions: ['rate'],
    host: {reliability: {completed: 1}},
  });
  expect(match.story.map(({kind}) => kind)).toEqual([
    'posted',
    'claimed',
    'reported',
    'confirmed',
  ]);
  expect([
    ids(await history(ana)),
    ids(await history(ben, {discipline: 'pool'})),
    ids(await history(ben, {discipline: 'carom'})),
  ]).toEqual([[id], [id], []]);
  expect((await ben.call('player', ana)).stats.pool).toMatchObject({
    played: 1,
    wins: 1,
    streak: 1,
  });
});

test('a carom result carries its averages, and confirms itself after 72 hours', async () => {
  const {id} = await games.started(ana, ben, {
    game: '3cushion',
    targetKind: 'points',
    targetValue: 30,
  });
  expect(
    await ana.call('reportResult', {id, ...win(ana, 30, 24), innings: 26}),
  ).toMatchObject({averageHost: '1.153', averageOpp: '0.923'});
  expect((await ben.call('mySummary')).awaiting).toMatchObject([
    {awaiting: {kind: 'result', until: server.in(hours(72))}},
  ]);
  await server.advance(hours(72));
  expect((await ben.call('match', {id})).state).toBe('completed');
});

test('what is written for the moderators is not screened, and the opponent never reads it', async () => {
  const {id} = await games.started(ana, ben);
  const {version} = await ana.call('reportResult', {id, ...win(ana)});
  await ana.call('reportNoShow', {id});
  await ben.call('disputeResult', {
    id,
    version,
    reason: 'He called me malaka',
    counter: win(ben, 3, 5),
  });
  await ben.call('contestNoShow', {id, contestText: 'He called me malaka'});
  expect(JSON.stringify(await ana.call('match', {id}))).not.toContain('malaka');
  expect((await ben.call('match', {id})).result.dispute.reason).toBe(
    'He called me malaka',
  );
  expect(await ana.call('acceptCounterScore', {id})).toMatchObject({
    state: 'completed',
    withModerators: false,
    result: {winnerId: ben.id},
  });
});

test('a logged game counts only once confirmed, and history goes by start time', async () => {
  const newer = await ana.call('logGame', await log(ana, ben, hours(1)));
  const older = await ana.call('logGame', await log(ana, ben, days(2)));
  await ana.call('logGame', await log(ana, cleo));
  expect(ids(await history(ben))).toEqual([newer.id, older.id]);
  expect(ids(await history(ana, {opponentId: ben.id}))).toEqual([
    newer.id,
    older.id,
  ]);
  expect((await ben.call('player', ana)).reliability.completed).toBe(0);
  await ben.call('confirmResult', {
    id: older.id,
    version: older.result.version,
  });
  expect((await ben.call('player', ana)).reliability.completed).toBe(1);
});

test('a logged game lies within the past 7 days, and has an opponent', async () => {
  const refused = async (game: Promise<object>) =>
    (await ana.refusal('logGame', await game)).code;
  expect(await refused(log(ana, ben, days(7) + 1))).toBe('logOutOfRange');
  expect(await refused(log(ana, ben, -hours(1)))).toBe('logInFuture');
  expect(await refused(log(ana, ana))).toBe('chooseOpponent');
});

test('nobody escapes a loss by blocking, and once it is settled the blocker has no name', async () => {
  const {id} = await games.started(ana, ben);
  await ben.call('block', ana);
  expect((await ana.call('match', {id})).opponent).toMatchObject({
    displayName: ben.displayName,
    former: false,
  });
  await ana.call('reportResult', {id, ...win(ana)});
  expect((await ben.call('myNotices')).items[0]).toMatchObject({
    kind: 'resultReported',
    matchId: id,
  });
  await server.advance(hours(72));
  expect((await history(ana)).items).toMatchObject([
    {
      state: 'completed',
      opponent: {displayName: 'Former player', former: true},
    },
  ]);
});

test('an upheld no-show cancels the match, and outsiders are not told why', async () => {
  const {id} = await games.started(ana, ben);
  await ana.call('reportNoShow', {id});
  await server.advance(hours(72));
  expect((await history(ben)).items).toMatchObject([
    {id, ending: 'noShow', actions: ['contestNoShow']},
  ]);
  expect(await cleo.call('match', {id})).toMatchObject({
    state: 'cancelled',
    ending: null,
    noShows: [],
  });
});
