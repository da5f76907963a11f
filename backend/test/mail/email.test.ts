import {days, minutes} from '@steka/core';
import {expect, test} from 'vitest';
import {newProfile, type Player} from '../support/index.ts';
import {tokenIn} from '../support/mailServer.ts';
import {tablesHolding} from '../support/storedText.ts';
import {useMailingServer} from '../support/useMailingServer.ts';

const {server, mails, mailFor, verified} = await useMailingServer();

const verify = async (token: string) =>
  (await server.guest.attempt('verifyEmail', {token})).body.code ?? 'verified';

async function askToMove(player: Player, email: string) {
  await player.call('changeEmail', {email, password: player.password});
  return tokenIn((await mailFor({email}))[0]!, 'verify');
}

test('sign-up mails a link that names nobody, is stored hashed and works once', async () => {
  const ana = await server.player({displayName: 'Buy Chalk', locale: 'el'});
  const [mail] = await mailFor(ana);
  expect(mail!.subject).toBe('Επιβεβαίωσε το email σου για το Steka');
  expect(`${mail!.text} ${mail!.html}`).not.toContain('Chalk');
  const token = tokenIn(mail!, 'verify');
  expect(await tablesHolding(server.db, token)).toEqual([]);
  await fetch(`${server.url}/verify/${token}`);
  expect(await ana.call('me')).toMatchObject({
    canMail: true,
    emailVerified: false,
  });

  expect([await verify(token), await verify(token)]).toEqual([
    'verified',
    'mailLinkSpent',
  ]);
  expect((await ana.call('me')).emailVerified).toBe(true);
  expect((await ana.attempt('sendVerification')).status).toBe(409);
});

test('a link lasts a week, and a new one can be asked for', async () => {
  const ana = await server.player();
  const [old] = await mailFor(ana);
  await server.advance(days(7));
  expect(await verify(tokenIn(old!, 'verify'))).toBe('mailLinkSpent');
  expect(await ana.call('sendVerification')).toEqual({byMail: true});
  const [fresh] = await mailFor(ana);
  expect(await verify(tokenIn(fresh!, 'verify'))).toBe('verified');
});

test('a suspended player can still verify their email, and so hear what is said of them', async () => {
  const [ana, moderator] = [await server.player(), await server.moderator()];
  await moderator.call('suspendPlayer', {id: ana.id, reason: 'Made-up reason'});
  expect(await ana.call('sendVerification')).toEqual({byMail: true});
});

test('an email changes only once the new address is verified, and the old one is told and loses its links', async () => {
  const ana = await verified();
  const email = 'ana.new@example.com';
  await server.guest.call('askPasswordReset', {email: ana.email});
  const [reset] = await mailFor(ana);
  const mistyped = await askToMove(ana, 'ana.mew@example.com');
  const token = await askToMove(ana, email);
  expect(await ana.call('me')).toMatchObject({
    email: ana.email,
    pendingEmail: email,
  });

  expect(await verify(mistyped)).toBe('mailLinkSpent');
  expect(await verify(token)).toBe('verified');
  const {player} = await server.guest.call('signIn', {
    email,
    password: ana.password,
  });
  expect(player).toMatchObject({emailVerified: true, pendingEmail: null});
  expect((await mailFor(ana)).map(({subject}) => subject)).toEqual([
    'Your Steka email has changed',
  ]);
  const {status} = await server.guest.attempt('resetPassword', {
    token: tokenIn(reset!, 'reset'),
    newPassword: ana.password,
  });
  expect(status).toBe(409);
  expect(await tablesHolding(server.db, ana.email)).toEqual([]);
});

test('a change needs the password and a free address, also when its link is opened', async () => {
  const [ana, ben] = [await server.player(), await server.player()];
  const refusal = async (email: string, password = ana.password) =>
    (await ana.attempt('changeEmail', {email, password})).body.code;
  expect(await refusal('free@example.com', 'guess')).toBe('wrongPassword');
  expect(await refusal(ben.email)).toBe('emailInUse');
  expect(await refusal(ana.email)).toBe('sameEmail');
  const token = await askToMove(ana, 'free@example.com');
  await server.player({email: 'free@example.com'});
  expect(await verify(token)).toBe('emailInUse');
});

test('a change ends when it is cancelled or the password changes', async () => {
  const ana = await verified();
  const {password} = ana;
  const first = await askToMove(ana, 'first@example.com');
  expect((await ana.call('cancelEmailChange')).pendingEmail).toBeNull();
  expect(await verify(first)).toBe('mailLinkSpent');
  const second = await askToMove(ana, 'second@example.com');
  await ana.call('changePassword', {password, newPassword: password});
  expect(await verify(second)).toBe('mailLinkSpent');
});

test('a link kept for the day of a suspension does not free the old email', async () => {
  const [ana, moderator] = [await verified(), await server.moderator()];
  const kept = await askToMove(ana, 'spare@example.com');
  await moderator.call('suspendPlayer', {id: ana.id, reason: 'Insults'});
  expect(await verify(kept)).toBe('mailLinkSpent');
  await ana.call('deleteAccount', {password: ana.password});
  expect(
    await server.guest.refusal('signUp', newProfile({email: ana.email})),
  ).toMatchObject({code: 'emailBarred'});
});

test('sign-ups, resends and changes together bring a stranger’s mailbox five links a day, however it is spelt', async () => {
  const pest = await server.player({email: 'stranger@example.com'});
  const {password} = pest;
  const answers = [];
  for (let round = 0; round < 3; round++) {
    await server.settle();
    await server.guest.call(
      'signUp',
      newProfile({email: `stran.ger+${round}@example.com`}),
    );
    const email = `stranger+again${round}@example.com`;
    answers.push((await pest.attempt('changeEmail', {email, password})).status);
  }
  answers.push((await pest.attempt('sendVerification')).status);
  await server.settle();
  expect(answers).toEqual([200, 200, 429, 429]);
  expect(
    mails.received.filter(({recipient}) => recipient.startsWith('stran')),
  ).toHaveLength(5);
  await server.advance(days(1));
  expect((await pest.attempt('sendVerification')).status).toBe(200);
});

test('a deleted account leaves no address and no link, and its waiting mail is never sent', async () => {
  const ana = await verified();
  const email = 'leaving@example.com';
  const token = await askToMove(ana, email);
  mails.mood = 'refusing';
  await ana.call('sendVerification');
  await server.settle();
  await ana.call('deleteAccount', {password: ana.password});
  mails.mood = 'working';
  expect(await tablesHolding(server.db, email)).toEqual([]);
  expect(await tablesHolding(server.db, ana.id)).toEqual(['players']);
  expect(await verify(token)).toBe('mailLinkSpent');
  await server.advance(minutes(5));
  expect(await mailFor({email})).toEqual([]);
});
