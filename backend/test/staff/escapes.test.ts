import {days, hours, limits} from '@steka/core';
import {expect, test} from 'vitest';
import {gamesOn, win} from '../support/games.ts';
import {newProfile, type Player} from '../support/index.ts';
import {allPages, noticesOf} from '../support/reads.ts';
import {tablesHolding} from '../support/storedText.ts';
import {useServer} from '../support/useServer.ts';

const server = useServer({frozen: true});
const {
  accuse,
  card,
  decide,
  dispute,
  logWin,
  pair,
  play,
  players,
  post,
  seat,
  terms,
} = gamesOn(server);

const reason = 'Insults in three notes';
const complaint = {reason: 'abuse', context: 'card', appVersion: '1'} as const;
const leave = (player: Player) =>
  player.call('deleteAccount', {password: player.password});
const reportsOn = (moderator: Player, {id}: Player) =>
  allPages(cursor => moderator.call('staffPlayerReports', {id, cursor}));

test('nobody takes a name that passes for the app’s own', async () => {
  const [player] = await pair();
  const refusal = {status: 422, code: 'nameReserved', field: 'displayName'};
  for (const displayName of [
    'Former player',
    'Πρώην παίκτης',
    'Steka Moderator',
    'Συντονιστής Steka',
  ]) {
    expect(
      await server.guest.refusal('signUp', newProfile({displayName})),
    ).toMatchObject(refusal);
    expect(await player.refusal('editProfile', {displayName})).toMatchObject(
      refusal,
    );
  }
  expect((await player.call('me')).displayName).toBe(player.displayName);
});

test('a suspended player reads the reason, until they are restored', async () => {
  const [player] = await pair();
  const moderator = await server.moderator();
  await moderator.call('suspendPlayer', {id: player.id, reason});
  expect(await player.call('me')).toMatchObject({
    suspended: true,
    suspensionReason: reason,
  });
  await moderator.call('restorePlayer', {id: player.id, reason: 'Apologised'});
  expect((await player.call('me')).suspensionReason).toBeNull();
});

test('a report keeps the name and the note as they stood, and a player’s page has every report', async () => {
  const [host, first, second] = await players(3);
  const moderator = await server.moderator();
  const {id} = await post(host, {note: 'No beginners, ever'});
  await first.call('reportPlayer', {
    ...complaint,
    id: host.id,
    context: `match:${id}`,
  });
  await host.call('editMatch', {id, ...(await terms({note: 'All welcome'}))});
  await host.call('editProfile', {displayName: 'Angel'});
  await server.advance(hours(1));
  for (const reporter of [first, second]) {
    for (let count = 1; count < limits.playerReportsPerDay; count++) {
      await reporter.call('reportPlayer', {...complaint, id: host.id});
    }
  }

  const reports = await reportsOn(moderator, host);
  expect(new Set(reports.map(report => report.id)).size).toBe(39);
  expect(reports[0].evidence).toMatchObject({displayName: 'Angel', note: null});
  expect(reports.at(-1)!.evidence).toMatchObject({
    displayName: host.displayName,
    note: 'No beginners, ever',
  });
});

test.each(['keep', 'correct', 'void'] as const)(
  'a case decided with "%s" keeps both scores and the statement, through a later decision too',
  async outcome => {
    const [host, opponent] = await pair();
    const moderator = await server.moderator();
    const id = await dispute(host, opponent);
    const claimsNow = async () =>
      (await moderator.call('staffCase', {id})).claims;
    const claims = await claimsNow();
    expect(claims).toMatchObject({
      reporterId: host.id,
      score: win(host),
      counter: win(opponent, 4, 5),
      reason: 'I won the last frame',
    });

    await decide(moderator, id, {
      outcome,
      score: outcome === 'correct' ? win(host, 5, 4) : undefined,
    });
    expect(await claimsNow()).toEqual(claims);
    if (outcome !== 'void') {
      await decide(moderator, id, {outcome: 'void'});
    }
    await leave(host);
    expect(await claimsNow()).toEqual(claims);
    await leave(opponent);
    expect(await claimsNow()).toEqual({...claims, reason: null});
  },
);

test('a comment on one’s own card can be reported, and its author is not given away', async () => {
  const [author, stranger] = await pair();
  const [subject, moderator] = [
    await server.moderator(),
    await server.moderator(),
  ];
  const id = await play(subject, author);
  const report = {comment: 'Talks on every shot', appVersion: '1'};
  await author.call('rateOpponent', {id, stars: 1, comment: report.comment});
  expect(await subject.refusal('reportComment', report)).toMatchObject({
    status: 404,
  });
  await server.advance(hours(72));
  expect(await stranger.refusal('reportComment', report)).toMatchObject({
    status: 404,
  });
  await subject.call('reportComment', report);
  await subject.call('reportComment', report);
  await moderator.call('removeComment', {id, raterId: author.id, reason});

  expect(await reportsOn(moderator, author)).toMatchObject([
    {context: 'comment', evidence: {comment: report.comment}},
  ]);
  expect(await reportsOn(subject, author)).toEqual([]);
});

test('a suspension outlasts its account by a year, and only a hash of the email is kept', async () => {
  const [suspended, honest, other] = await players(3);
  const moderator = await server.moderator();
  const again = ({email}: Player) => newProfile({email: email.toUpperCase()});
  await moderator.call('suspendPlayer', {id: suspended.id, reason});
  await leave(suspended);
  await leave(honest);

  await server.guest.call('signUp', again(honest));
  expect(await tablesHolding(server.db, suspended.email)).toEqual([]);
  const barred = {status: 403, code: 'emailBarred', field: 'email'};
  expect(
    await other.refusal('changeEmail', {
      email: suspended.email,
      password: other.password,
    }),
  ).toMatchObject(barred);
  await server.advance(days(364));
  expect(await server.guest.refusal('signUp', again(suspended))).toMatchObject(
    barred,
  );
  await server.advance(days(1));
  await server.guest.call('signUp', again(suspended));
});

test('a moderator sees a record made with fake accounts, and undoes it in one step', async () => {
  const [cheat, real, victim, ...fakes] = await players(5);
  const moderator = await server.moderator();
  await play(cheat, real);
  await play(real, victim);
  for (const fake of [...fakes, ...fakes, fakes[0]]) {
    await server.advance(hours(3));
    await logWin(cheat, fake);
  }
  await accuse(fakes[0], victim);
  await server.advance(hours(72));
  await dispute(fakes[0], victim);
  const ahead = await seat(victim, fakes[0]);
  await leave(fakes[1]);
  expect(await card(cheat)).toMatchObject({verified: true, titleIdx: 1});
  expect((await card(victim)).reliability.noShows).toBe(1);

  const {origin} = await moderator.call('staffPlayer', {id: cheat.id});
  expect(origin).toMatchObject({
    posted: 1,
    logged: 5,
    opponents: 3,
    soleOpponents: [
      {player: {id: fakes[0].id}, matches: 3},
      {player: {id: fakes[1].id, former: true}, matches: 2},
    ],
  });
  await moderator.call('removeFakes', {
    playerIds: origin.soleOpponents.map(({player}) => player.id),
    reason: 'Made-up opponents',
  });

  expect(await card(cheat)).toMatchObject({
    verified: false,
    titleIdx: 0,
    opponents: 1,
    reliability: {completed: 1},
  });
  expect((await card(victim)).reliability).toMatchObject({
    percent: 100,
    noShows: 0,
  });
  expect((await victim.call('match', {id: ahead.id})).state).toBe('open');
  expect((await moderator.call('staffCases')).items).toEqual([]);
  expect(
    (await noticesOf(cheat)).filter(([kind]) => kind === 'caseDecided'),
  ).toHaveLength(1);
  expect(await fakes[0].refusal('me')).toMatchObject({status: 401});
  expect(
    await server.guest.refusal('signUp', newProfile({email: fakes[0].email})),
  ).toMatchObject({code: 'emailBarred'});
  expect((await moderator.call('auditLog')).items.slice(0, 2)).toMatchObject([
    {action: 'removedAsFake'},
    {action: 'removedAsFake'},
  ]);
});

test('a late cancel on a fake account goes with it, and one on a real player stays', async () => {
  const [victim, fake, real] = await players(3);
  const moderator = await server.moderator();
  for (const host of [fake, real]) {
    const {id} = await seat(host, victim, {startAt: server.in(hours(3))});
    await victim.call('answerStillOn', {id, on: true});
    await server.advance(hours(2));
    await victim.call('cancelMatch', {id});
  }
  expect((await card(victim)).reliability.lateCancels).toBe(2);
  await moderator.call('removeFakes', {playerIds: [fake.id], reason});
  expect((await card(victim)).reliability.lateCancels).toBe(1);
});

test('a moderator cannot undo their own loss as fake, nor remove a colleague', async () => {
  const [winner, other] = await pair();
  const [moderator, colleague] = [
    await server.moderator(),
    await server.moderator(),
  ];
  await play(winner, moderator);
  const refusalOf = async ({id}: Player) =>
    (
      await moderator.refusal('removeFakes', {
        playerIds: [other.id, id],
        reason,
      })
    ).code;
  expect(await refusalOf(winner)).toBe('ownCase');
  expect(await refusalOf(colleague)).toBe('moderatorAccount');
  expect((await other.call('me')).id).toBe(other.id);
});
