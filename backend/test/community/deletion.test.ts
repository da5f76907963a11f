import {randomUUID} from 'node:crypto';
import {days, hours} from '@steka/core';
import {expect, test} from 'vitest';
import {told} from '../support/reads.ts';
import {tablesHolding} from '../support/storedText.ts';
import {useServer} from '../support/useServer.ts';
import {gamesOn, raceToFive, win} from '../support/games.ts';

const server = useServer();
const {decide, logWin, pair, post, postOpen, start} = gamesOn(server);

test('after a deletion no table holds the name, email or words, and the opponent’s record is unchanged', async () => {
  const {id: hallId} = await server.hall();
  const leaver = await server.player({
    displayName: 'Zebedee',
    email: 'quillon@example.com',
  });
  const [opponent, other] = await pair();
  const moderator = await server.moderator();
  const words = 'marzipan';
  // Answers are stored under their keys, and some of them name the player.
  const keyed = () => ({'Idempotency-Key': randomUUID()});

  const won = await logWin(leaver, opponent, hallId);
  await logWin(opponent, leaver, hallId);
  await leaver.call(
    'rateOpponent',
    {id: won.id, stars: 4, tags: ['punctual'], comment: words},
    keyed(),
  );
  await opponent.call(
    'rateOpponent',
    {id: won.id, stars: 5, tags: []},
    keyed(),
  );
  const missed = await postOpen(other, {
    hallId,
    startAt: server.in(hours(1)),
  });
  await leaver.call('claimMatch', {id: missed.id}, keyed());
  await server.advance(hours(2));
  await other.call('reportNoShow', {id: missed.id}, keyed());
  await leaver.call(
    'contestNoShow',
    {id: missed.id, contestText: words},
    keyed(),
  );
  const upcoming = await postOpen(leaver, {
    hallId,
    note: words,
    targetKind: 'custom',
    targetText: 'Zebedee gives 2',
  });
  await opponent.call('claimMatch', {id: upcoming.id}, keyed());
  await leaver.call(
    'createSlot',
    {
      weekday: 5,
      time: '21:00',
      template: {...raceToFive, hallId, mode: 'pick', note: words},
    },
    keyed(),
  );
  await leaver.call('suggestCorrection', {
    id: hallId,
    field: 'name',
    proposed: words,
  });
  await leaver.call('saveSearch', {discipline: 'pool'});
  await leaver.call('starHall', {id: hallId});
  await other.call(
    'acceptInvite',
    {code: (await leaver.call('createInvite')).code},
    keyed(),
  );
  await leaver.call('block', {id: moderator.id});
  const report = {reason: 'other', context: 'card', appVersion: '1'} as const;
  await leaver.call('reportPlayer', {...report, id: other.id, text: words});
  await other.call('reportPlayer', {
    ...report,
    id: leaver.id,
    text: 'Zebedee is rude',
  });

  const recordOf = async () => {
    const {stats, reliability, opponents, verified, badges} =
      await opponent.call('player', {id: opponent.id});
    return {stats, reliability, opponents, verified, badges};
  };
  const record = await recordOf();
  expect(record.stats.pool).toMatchObject({played: 2, wins: 1});
  expect(await tablesHolding(server.db, words)).toEqual(
    expect.arrayContaining(['matches', 'ratings', 'slots']),
  );

  await leaver.call('deleteAccount', {password: leaver.password}, keyed());
  expect(await tablesHolding(server.db, 'zebed')).toEqual(['player_reports']);
  const [open] = (await moderator.call('staffReports')).items;
  expect(open).toMatchObject({
    target: {former: true},
    text: 'Zebedee is rude',
    evidence: {displayName: 'Zebedee'},
  });
  await moderator.call('closeReport', {
    id: open.id,
    reason: 'Zebedee has left',
  });
  for (const text of ['zebed', 'quillon', words]) {
    expect(await tablesHolding(server.db, text), text).toEqual([]);
  }
  const linked = await tablesHolding(server.db, leaver.id);
  for (const table of [
    'blocks',
    'follows',
    'invites',
    'saved_searches',
    'hall_stars',
    'sessions',
  ]) {
    expect(linked).not.toContain(table);
  }
  await server.advance(days(8));
  expect(await recordOf()).toEqual(record);
  expect((await opponent.call('match', {id: won.id})).host).toMatchObject({
    displayName: 'Former player',
  });
  expect((await opponent.call('feed', {hallId})).items).toEqual([]);
});

test('a short name leaves notes, statements, decisions and the log as a word, and nothing else does', async () => {
  const al = await server.player({displayName: 'Al'});
  const [opponent] = await pair();
  const moderator = await server.moderator();
  const said = 'Already told Al';
  const left = 'Already told …';
  const custom = {targetKind: 'custom', targetText: 'Race to 4'} as const;
  async function disputed() {
    const id = await start(al, opponent, custom);
    const {version} = await al.call('reportResult', {id, ...win(al, 4, 2)});
    await opponent.call('disputeResult', {id, version, reason: said});
    return {id};
  }
  const [waiting, decided] = [await disputed(), await disputed()];
  await decide(moderator, decided.id, {outcome: 'keep'}, said);
  const challenge = await post(opponent, {
    mode: 'direct',
    challengedId: al.id,
    note: said,
  });
  await al.call('cancelMatch', {id: challenge.id});

  await al.call('deleteAccount', {password: al.password});
  expect(await tablesHolding(server.db, said)).toEqual([]);
  expect((await opponent.call('match', {id: challenge.id})).note).toBe(left);
  expect(await opponent.call('match', waiting)).toMatchObject({
    targetText: 'Race to 4',
    result: {dispute: {reason: left}},
  });
  expect((await opponent.call('match', decided)).decision?.reason).toBe(left);
  expect((await moderator.call('staffCase', decided)).log).toMatchObject([
    {reason: left},
  ]);
});

test('a logged game lapses when its opponent deletes their account, but not when they are suspended', async () => {
  const [ana, leaver] = await pair();
  const {id} = await ana.call('logGame', {
    ...raceToFive,
    ...win(ana),
    hallId: (await server.hall()).id,
    opponentId: leaver.id,
    startAt: server.in(-hours(1)),
  });
  const moderator = await server.moderator();
  await moderator.call('suspendPlayer', {id: leaver.id, reason: 'Abuse'});
  expect((await ana.call('match', {id})).result?.state).toBe('pending');

  await leaver.call('deleteAccount', {password: leaver.password});
  expect(await ana.call('match', {id})).toMatchObject({
    state: 'expired',
    ending: 'lapsed',
    result: null,
  });
  expect(await told(ana, id)).toContain('logLapsed');
});
