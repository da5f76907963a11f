import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {hours} from '@steka/core';
import {simpleParser, type ParsedMail} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {afterAll, expect, test} from 'vitest';
import {issueResetLink} from '../../src/accounts/resetLinks.ts';
import {until, type Player} from '../support/index.ts';
import {tablesHolding} from '../support/storedText.ts';
import {useServer} from '../support/useServer.ts';

const inbox: {to: string; mail: ParsedMail}[] = [];
const smtp = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  async onData(stream, {envelope}, done) {
    inbox.push({
      to: envelope.rcptTo[0]!.address,
      mail: await simpleParser(stream),
    });
    done();
  },
});
await once(smtp.listen(0, '127.0.0.1'), 'listening');
afterAll(() => new Promise<void>(done => smtp.close(done)));

const server = useServer({
  settings: {
    SMTP_URL: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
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
  expect(
    await server.guest.call('askPasswordReset', {email: 'nobody@example.com'}),
  ).toEqual({byMail: true});
  expect(
    await server.guest.call('askPasswordReset', {email: ana.email}),
  ).toEqual({byMail: true});
  const {mail} = await until(() => inbox[0]);
  expect(inbox.map(({to}) => to)).toEqual([ana.email]);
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
