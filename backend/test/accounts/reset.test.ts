import {hours} from '@steka/core';
import {afterAll, expect, test} from 'vitest';
import {setRole} from '../../src/accounts/moderators.ts';
import {issueResetLink} from '../../src/accounts/resetLinks.ts';
import type {Player} from '../support/index.ts';
import {startMailServer} from '../support/mailServer.ts';
import {tablesHolding} from '../support/storedText.ts';
import {useServer} from '../support/useServer.ts';

const mails = await startMailServer();
afterAll(mails.close);

const server = useServer({
  settings: {
    SMTP_URL: mails.url,
    PUBLIC_URL: 'https://steka.example/',
  },
});

const newPassword = 'another made-up password';
const tokenIn = (text = '') =>
  /https:\/\/steka\.example\/reset\/(\S+)/.exec(text)![1]!;
const issue = async ({id}: Player) =>
  tokenIn(await server.store.transaction(tx => issueResetLink(tx, id)));
const finish = async (token: string) =>
  (await server.guest.attempt('resetPassword', {token, newPassword})).status;

test('a mailed link sets a new password and ends every session', async () => {
  const ana = await server.player({locale: 'el'});
  await ana.call('me');
  await mails.next(ana.email);
  expect(
    await server.guest.call('askPasswordReset', {email: 'nobody@example.com'}),
  ).toEqual({byMail: true});
  expect(
    await server.guest.call('askPasswordReset', {email: ana.email}),
  ).toEqual({byMail: true});
  await server.settle();
  const mail = await mails.next(ana.email);
  expect(mails.take('nobody@example.com')).toEqual([]);
  expect(mail.subject).toBe('Διάλεξε νέο κωδικό για το Steka');
  const token = tokenIn(mail.text);
  expect(await tablesHolding(server.db, token)).toEqual([]);

  expect(await finish(token)).toBe(200);
  expect((await ana.attempt('me')).status).toBe(401);
  expect((await ana.signInAgain(newPassword)).id).toBe(ana.id);
});

test('a link works once, also when used twice at the same moment', async () => {
  const token = await issue(await server.player());
  expect((await Promise.all([finish(token), finish(token)])).sort()).toEqual([
    200, 409,
  ]);
});

test('a link ends with a newer link, a change of password, or after a day', async () => {
  const ana = await server.player();
  const [older, newer] = [await issue(ana), await issue(ana)];
  expect(await finish(older)).toBe(409);
  await ana.call('changePassword', {password: ana.password, newPassword});
  expect(await finish(newer)).toBe(409);
  const forgotten = await issue(ana);
  await server.advance(hours(24));
  expect(await finish(forgotten)).toBe(409);
});

test('a link can be checked without using it up', async () => {
  const token = await issue(await server.player());
  await server.guest.call('checkResetLink', {token});
  expect(await finish(token)).toBe(200);
  expect(await server.guest.refusal('checkResetLink', {token})).toMatchObject({
    code: 'resetLinkSpent',
  });
});

test('a link dies when its player is made a moderator', async () => {
  const ana = await server.player();
  const token = await issue(ana);
  await server.store.transaction(tx => setRole(tx, ana.email, 'moderator'));
  expect(await finish(token)).toBe(409);
});

test('a reset lets in a player who has guessed too often', async () => {
  const ana = await server.player();
  for (let count = 0; count < 10; count++) {
    await server.guest.refusal('signIn', {email: ana.email, password: 'guess'});
  }
  await finish(await issue(ana));
  expect((await ana.signInAgain(newPassword)).id).toBe(ana.id);
});

test('an address can be mailed five times an hour', async () => {
  const statuses = [];
  for (let count = 0; count < 6; count++) {
    statuses.push(
      (
        await server.guest.attempt('askPasswordReset', {
          email: 'often@example.com',
        })
      ).status,
    );
  }
  expect(statuses).toEqual([200, 200, 200, 200, 200, 429]);
});
