import {days, fullDayName, hours, minutes, toHallTime} from '@steka/core';
import {expect, test} from 'vitest';
import {deliveries} from '../../src/tables/index.ts';
import {gamesOn, win} from '../support/games.ts';
import {tokenIn} from '../support/mailServer.ts';
import {tablesHolding} from '../support/storedText.ts';
import {useMailingServer} from '../support/useMailingServer.ts';

const {server, mails, mailFor, verified} = await useMailingServer();
const games = gamesOn(server);

async function subjectsAfter(wait: number, player: {email: string}) {
  await server.advance(wait);
  return (await mailFor(player)).map(({subject}) => subject);
}

/** The joiner has just been asked "Still on?". */
async function stillOnMail() {
  const [host, joiner] = [await verified(), await verified()];
  const {id} = await games.seat(host, joiner, {startAt: server.in(hours(3))});
  await server.advance(hours(1));
  const [mail] = await mailFor(joiner);
  await mailFor(host);
  return {host, joiner, id, mail: mail!, token: tokenIn(mail!, 'answer')};
}

test('two players whose apps are closed hear of each move, from the post to the result', async () => {
  const host = await verified({displayName: 'Ana'});
  const joiner = await verified({displayName: 'Βασίλης', locale: 'el'});
  const {id} = await games.post(host, {startAt: server.in(hours(10))});
  const request = await joiner.call('askToJoin', {id});
  expect(await subjectsAfter(minutes(2) - 1, host)).toEqual([]);
  await server.advance(1);
  const [asking] = await mailFor(host);
  expect(asking!.subject).toBe('Βασίλης asks to join your game');
  expect(asking!.text).toContain(`${server.url}/match/${id}/mine`);
  for (const wait of [hours(1), hours(5)]) {
    await server.advance(wait - minutes(2));
    expect(await subjectsAfter(minutes(2), host)).toEqual([
      'Βασίλης is still waiting for your answer',
    ]);
  }

  await host.call('acceptRequest', {id: request.id});
  expect(await subjectsAfter(minutes(2), joiner)).toEqual([
    expect.stringMatching(/^Ana.* δέχτηκε/),
  ]);

  await server.advance(hours(2) - minutes(4));
  const [question] = await mailFor(joiner);
  expect(question!.html).toContain('Ναι, θα έρθω');
  expect(question!.html).toContain('?choice=yes&amp;lang=el"');
  const token = tokenIn(question!, 'answer');
  await server.guest.call('answerByMail', {token, on: true});

  await server.advance(hours(3));
  const {version} = await host.call('reportResult', {id, ...win(host)});
  expect(await subjectsAfter(minutes(2), joiner)).toEqual([
    expect.stringContaining('αποτέλεσμα'),
  ]);
  expect(await joiner.call('confirmResult', {id, version})).toMatchObject({
    state: 'completed',
  });
  expect(await subjectsAfter(days(4), host)).toEqual([]);
  expect(await mailFor(joiner)).toEqual([]);
});

test('one mail holds all that is unread and still true, and a name stays text', async () => {
  const host = await verified();
  const names = ['<b>Ben</b> & "co"', 'Cleo', 'Gone', 'Blocked'];
  const askers = await Promise.all(
    names.map(displayName => server.player({displayName})),
  );
  const {id} = await games.post(host);
  const requests = [];
  for (const asker of askers) {
    requests.push(await asker.call('askToJoin', {id}));
  }
  await askers[2]!.call('withdrawRequest', {id: requests[2]!.id});
  await host.call('block', {id: askers[3]!.id});
  await server.advance(minutes(2));
  const [mail, ...more] = await mailFor(host);
  expect(more).toEqual([]);
  expect(mail!.subject).toBe(`${names[0]} asks to join your game (and 1 more)`);
  expect(mail!.html).toContain('&lt;b&gt;Ben&lt;/b&gt; &amp;');
  expect(mail!.html).not.toMatch(/<b>|Gone|Blocked/);
  expect(mail!.text).toContain('Cleo asks');
  await host.call('cancelMatch', {id});
});

test('nothing goes to an unverified address, or for a notice that was read', async () => {
  const [stranger, reader] = [await server.player(), await verified()];
  await mailFor(stranger);
  await games.seat(stranger, reader);
  await games.seat(reader, stranger, {startAt: server.in(days(2))});
  const {items} = await reader.call('myNotices');
  await reader.call('readNotices', {upToId: items[0]!.id});
  expect(await subjectsAfter(minutes(2), stranger)).toEqual([]);
  expect(await mailFor(reader)).toEqual([]);
});

test('a notice that was read does not cut short the next one’s 2 minutes', async () => {
  const [host, [ben, cleo]] = [await verified(), await games.pair()];
  const {id} = await games.post(host);
  await ben.call('askToJoin', {id});
  const {items} = await host.call('myNotices');
  await host.call('readNotices', {upToId: items[0]!.id});
  await server.advance(minutes(2) - 1000);
  await cleo.call('askToJoin', {id});
  expect(await subjectsAfter(1000, host)).toEqual([]);
  expect(await subjectsAfter(minutes(2) - 1000, host)).toHaveLength(1);
  await host.call('cancelMatch', {id});
});

test('a challenge is mailed as it stands, with its day spelled out, and editing it on and on is no flood', async () => {
  const [ana, ben] = [await verified(), await server.player()];
  const challenge = {mode: 'direct', challengedId: ana.id} as const;
  const {id} = await games.post(ben, challenge);
  const {id: hallId} = await server.hall({name: 'Other Hall'});
  const startAt = server.in(days(1) + hours(1));
  const edited = await games.terms({...challenge, hallId, startAt});
  await ben.call('editMatch', {id, ...edited});
  await server.advance(minutes(2));
  const [mail] = await mailFor(ana);
  expect(mail!.subject).toContain('challenges you');
  expect(mail!.text).not.toMatch(/Test Hall|Tomorrow/);
  const at = Date.parse(startAt);
  expect(mail!.text).toContain(
    `${fullDayName(at, server.now(), 'en')}, ${toHallTime(at).time} · Other Hall`,
  );

  const counts = [];
  for (let edit = 0; edit < 6; edit++) {
    await ben.call('editMatch', {id, ...edited, note: `Take ${edit}`});
    counts.push((await subjectsAfter(minutes(2), ana)).length);
  }
  expect(counts).toEqual([1, 1, 1, 1, 0, 0]);
  await ben.call('cancelMatch', {id});
  expect(await subjectsAfter(minutes(2), ana)).toEqual([
    'The match was cancelled',
  ]);
});

test('a new game is not mailed once it has left the starred hall or its host is booked', async () => {
  const [fan, [host, rival]] = [await verified(), await games.pair()];
  const {id: hallId} = await server.hall();
  await fan.call('starHall', {id: hallId});
  const {id} = await games.postOpen(host, {hallId});
  await host.call('editMatch', {id, ...(await games.terms({mode: 'open'}))});
  expect(await subjectsAfter(minutes(2), fan)).toEqual([]);

  const startAt = server.in(days(2));
  await games.postOpen(host, {hallId, startAt});
  await games.seat(rival, host, {startAt});
  expect(await subjectsAfter(minutes(2), fan)).toEqual([]);
});

test('a new game is neither mailed nor news to a player whom its narrowed range leaves out', async () => {
  const weaker = await verified({category: 'D'});
  const stronger = await verified({category: 'B'});
  const host = await server.player();
  const {id: hallId} = await server.hall();
  await weaker.call('starHall', {id: hallId});
  await stronger.call('starHall', {id: hallId});
  const terms = await games.terms({mode: 'open', hallId});
  const {id} = await host.call('postMatch', terms);
  await server.settle();
  expect((await weaker.call('myNews')).items).toHaveLength(1);
  await host.call('editMatch', {id, ...terms, catMin: 'C', catMax: 'A'});
  expect(await subjectsAfter(minutes(2), weaker)).toEqual([]);
  expect((await weaker.call('myNews')).items).toEqual([]);
  expect(await mailFor(stronger)).toHaveLength(1);
});

test('after an early Yes, the mail two hours before reminds and asks nothing', async () => {
  const [host, joiner] = [await server.player(), await verified()];
  const {id} = await games.seat(host, joiner, {startAt: server.in(hours(3))});
  await joiner.call('answerStillOn', {id, on: true});
  await server.advance(hours(1));
  const [mail, ...others] = await mailFor(joiner);
  expect(others).toEqual([]);
  expect(mail!.subject).toContain('You said you’ll be there');
  expect(mail!.text).toContain(`/match/${id}/mine`);
  expect(mail!.html).not.toContain('/answer/');
});

test('new games take at most three mails in any 24 hours, and hold up no other mail', async () => {
  const [fan, host] = [await verified(), await server.player()];
  const {id: hallId} = await server.hall();
  await fan.call('starHall', {id: hallId});
  const counts = [];
  for (const [day, wait] of [0, 12, 1, 1, 10, 1].entries()) {
    await server.advance(hours(wait));
    await games.postOpen(host, {hallId, startAt: server.in(days(day + 3))});
    counts.push((await subjectsAfter(minutes(2), fan)).length);
  }
  expect(counts).toEqual([1, 1, 1, 0, 1, 0]);
  await games.post(host, {mode: 'direct', challengedId: fan.id});
  expect(await subjectsAfter(minutes(2), fan)).toHaveLength(1);
});

test('opening the still-on link changes nothing, No frees the seat, and the token can do nothing else', async () => {
  const {host, joiner, id, mail, token} = await stillOnMail();
  expect(mail.text).toMatch(/Answer by \d\d:\d\d/);
  expect(await tablesHolding(server.db, token)).toEqual([]);
  for (const method of ['GET', 'HEAD']) {
    await fetch(`${server.url}/answer/${token}?choice=no`, {method});
  }
  expect((await joiner.call('match', {id})).actions).toContain('answerStillOn');
  const {guest} = server;
  const refusals = [
    await guest.attempt('me', {}, {Authorization: `Bearer ${token}`}),
    await guest.attempt('verifyEmail', {token}),
    await guest.attempt('unsubscribe', {token}),
    await guest.attempt('resetPassword', {token, newPassword: 'made-up words'}),
    await guest.attempt('answerByMail', {
      token: tokenIn(mail, 'unsubscribe'),
      on: false,
    }),
  ];
  expect(refusals.map(({status}) => status)).toEqual([401, 409, 409, 409, 409]);

  await guest.call('answerByMail', {token, on: false});
  expect((await host.call('match', {id})).state).toBe('open');
  expect(await subjectsAfter(minutes(2), host)).toEqual([
    expect.stringContaining('open again'),
  ]);
  await joiner.call('claimMatch', {id});
  const {body} = await guest.attempt('answerByMail', {token, on: false});
  expect(body.code).toBe('mailLinkSpent');
});

test('an answer that comes after the seat was released says so', async () => {
  const {joiner, token} = await stillOnMail();
  await server.advance(hours(1));
  const {body} = await server.guest.attempt('answerByMail', {token, on: true});
  expect(body.code).toBe('seatNotHeld');
  expect(await subjectsAfter(minutes(2), joiner)).toEqual([
    expect.stringContaining('released'),
  ]);
});

test('one click stops the mail’s own group, a visit stops nothing, and a switch starts it again', async () => {
  const [ana, ben] = [await verified(), await server.player()];
  const challenge = async () => {
    await games.post(ben, {mode: 'direct', challengedId: ana.id});
    await server.advance(minutes(2));
    return mailFor(ana);
  };
  const [mail] = await challenge();
  const headers = mail!.headerLines.map(({line}) => line);
  const url = `${server.url}/unsubscribe/${tokenIn(mail!, 'unsubscribe')}`;
  expect(headers).toContain(`List-Unsubscribe: <${url}>`);
  expect(headers).toContain(
    'List-Unsubscribe-Post: List-Unsubscribe=One-Click',
  );
  await fetch(url);
  expect((await ana.call('me')).mutedGroups).toEqual([]);

  const body = new URLSearchParams({'List-Unsubscribe': 'One-Click'});
  expect((await fetch(url, {method: 'POST', body})).status).toBe(200);
  expect((await ana.call('me')).mutedGroups).toEqual(['requests']);
  expect(await challenge()).toEqual([]);
  await ana.call('switchMail', {group: 'requests', on: true});
  expect(await challenge()).toHaveLength(1);

  const token = tokenIn(mail!, 'unsubscribe');
  await server.guest.call('unsubscribe', {token, all: true});
  expect((await ana.call('me')).mutedGroups).toHaveLength(4);
});

test('a refused mail is tried again ever more slowly, outlives a restart, and is dropped once it is untrue', async () => {
  await server.advance(days(70));
  const [ana, ben] = [await verified(), await verified()];
  await server.advance(minutes(2));
  mails.mood = 'refusing';
  await server.guest.call('askPasswordReset', {email: ana.email});
  const before = mails.tries;
  const tries = [];
  for (const wait of [0, 29, 1, 59, 1]) {
    await server.advance(wait * 1000);
    tries.push(mails.tries - before);
  }
  expect(tries).toEqual([1, 1, 2, 2, 3]);
  const {id} = await games.post(ana, {mode: 'direct', challengedId: ben.id});
  await server.advance(minutes(2));
  await ana.call('cancelMatch', {id});

  mails.mood = 'working';
  await server.restart(minutes(5));
  const [reset, ...again] = await mailFor(ana);
  expect(again).toEqual([]);
  await server.guest.call('resetPassword', {
    token: tokenIn(reset!, 'reset'),
    newPassword: 'another made-up password',
  });
  expect(await subjectsAfter(0, ben)).toEqual(['The match was cancelled']);
  expect(await server.db.$count(deliveries)).toBe(0);
});
