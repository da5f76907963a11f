import {days, minutes} from '@steka/core';
import {describe, expect, test} from 'vitest';
import {rateCounts} from '../../src/tables/index.ts';
import {Client, newProfile, type Player} from '../support/index.ts';
import {tablesHolding} from '../support/storedText.ts';
import {useServer} from '../support/useServer.ts';

const server = useServer({settings: {TRUST_PROXY: '1'}});

describe('signing up', () => {
  test('gives a session for the new account', async () => {
    const {token, player} = await server.guest.call(
      'signUp',
      newProfile({
        email: ' Eleni@Example.com ',
        displayName: 'Ελένη',
        locale: 'el',
      }),
    );
    expect(player).toMatchObject({
      email: 'eleni@example.com',
      displayName: 'Ελένη',
      cityId: 'athens',
      locale: 'el',
      role: 'player',
    });
    expect(await new Client(server.url, token).call('me')).toEqual(player);
  });

  test('takes no role from the body', async () => {
    const {body} = await server.guest.attempt('signUp', {
      ...newProfile(),
      role: 'moderator',
    });
    expect(body.player.role).toBe('player');
  });

  test('gives one email one account, also at the same moment', async () => {
    const emails = ['twin@example.com', 'TWIN@example.com', 'Twin@example.com'];
    const answers = await Promise.all(
      emails.map(email => server.guest.attempt('signUp', newProfile({email}))),
    );
    expect(answers.map(({body}) => body.code).sort()).toEqual([
      'emailTaken',
      'emailTaken',
      undefined,
    ]);
  });

  test.each([
    [{email: 'nobody'}, 'badEmail', 'email'],
    [{password: 'short'}, 'tooShort', 'password'],
    [{displayName: '   '}, 'required', 'displayName'],
    [{displayName: '\u3164'}, 'badCharacter', 'displayName'],
    [{displayName: 'malakas'}, 'rephrase', 'displayName'],
    [{cityId: 'atlantis'}, 'unknownCity', 'cityId'],
  ])('refuses %j and saves nothing', async (change, code, field) => {
    const profile = newProfile(change);
    expect(await server.guest.refusal('signUp', profile)).toMatchObject({
      status: 422,
      code,
      field,
    });
    expect(await tablesHolding(server.db, profile.email)).toEqual([]);
  });

  test('stores neither the password nor the token', async () => {
    const profile = newProfile({password: 'chalk and cloth'});
    const {token} = await server.guest.call('signUp', profile, {
      'Idempotency-Key': 'k',
    });
    expect(await tablesHolding(server.db, profile.password)).toEqual([]);
    expect(await tablesHolding(server.db, token)).toEqual([]);
  });
});

describe('signing in', () => {
  test('answers a wrong password and an unknown email alike', async () => {
    const {email} = await server.player();
    const wrong = await server.guest.refusal('signIn', {
      email,
      password: 'guess',
    });
    expect(wrong).toMatchObject({status: 401, code: 'wrongSignIn'});
    expect(
      await server.guest.refusal('signIn', {
        email: 'no@example.com',
        password: 'guess',
      }),
    ).toEqual(wrong);
  });

  test('takes an accented password however the keyboard composes it', async () => {
    const ana = await server.player({password: 'τρίσποντο'.normalize('NFC')});
    expect((await ana.signInAgain('τρίσποντο'.normalize('NFD'))).id).toBe(
      ana.id,
    );
  });

  test('works from a phone that still sends a dead token', async () => {
    const {id, email, password} = await server.player();
    const stale = new Client(server.url, 'dead');
    expect((await stale.refusal('cities')).status).toBe(401);
    expect((await stale.call('signIn', {email, password})).player.id).toBe(id);
  });

  test('signing out ends that session alone', async () => {
    const phone = await server.player();
    const tablet = await phone.signInAgain();
    await phone.call('me');
    await phone.call('signOut');
    expect((await phone.refusal('me')).status).toBe(401);
    expect((await tablet.call('me')).id).toBe(phone.id);
  });

  test('a session lasts while it is used, and ends after two idle years', async () => {
    const used = await server.player();
    const idle = await used.signInAgain();
    await idle.call('me');
    await server.advance(days(400));
    await used.call('me');
    await server.advance(days(400));
    expect((await used.attempt('me')).status).toBe(200);
    expect((await idle.attempt('me')).status).toBe(401);
  });
});

describe('guessing', () => {
  const from = (address: string) => ({'X-Forwarded-For': address});
  const statusOf = async (
    {email, password}: Pick<Player, 'email' | 'password'>,
    address: string,
  ) =>
    (await server.guest.attempt('signIn', {email, password}, from(address)))
      .status;
  const guess = (email: string, addresses: string[]) =>
    Promise.all(
      addresses.map(address => statusOf({email, password: 'guess'}, address)),
    );

  test('stops after ten tries at once, without locking the player out elsewhere', async () => {
    const ana = await server.player();
    const statuses = await guess(ana.email, Array(15).fill('192.0.2.1'));
    expect(statuses.filter(status => status === 401)).toHaveLength(10);
    const {status, headers} = await server.guest.attempt(
      'signIn',
      {email: ana.email, password: ana.password},
      from('192.0.2.1'),
    );
    expect(status).toBe(429);
    expect(Number(headers.get('Retry-After'))).toBeGreaterThan(60);
    expect(await statusOf(ana, '192.0.2.2')).toBe(200);
    expect(await statusOf(await server.player(), '192.0.2.1')).toBe(200);
    await server.advance(minutes(15));
    expect(await statusOf(ana, '192.0.2.1')).toBe(200);
  });

  test('counts one IPv6 network as one address, and believes the nearest proxy alone', async () => {
    const {email} = await server.player();
    const addresses = Array.from(
      {length: 11},
      (_, at) => `192.0.2.${at}, 2001:db8::${at}`,
    );
    expect(await guess(email, addresses)).toContain(429);
  });

  test('stops at a hundred tries on one account from many addresses', async () => {
    const {email} = await server.player();
    const statuses = await guess(
      email,
      Array.from({length: 102}, (_, at) => `198.51.100.${at}`),
    );
    expect(statuses.filter(status => status === 429)).toHaveLength(2);
  });

  test('stops at two hundred tries on any accounts from one address', async () => {
    await guess('first@example.com', ['203.0.113.1']);
    await server.db.update(rateCounts).set({used: 199});
    expect(await guess('second@example.com', ['203.0.113.1'])).toEqual([401]);
    expect(
      await guess('third@example.com', ['203.0.113.1', '203.0.113.2']),
    ).toEqual([429, 401]);
  });

  test('does not count sign-ins that succeed', async () => {
    const ana = await server.player();
    for (let count = 0; count < 12; count++) {
      expect(await statusOf(ana, '192.0.2.3')).toBe(200);
    }
  });
});

test('a push token is still taken, and not kept', async () => {
  const ana = await server.player();
  await ana.call('registerPushToken', {pushToken: 'local:made-up'});
  expect(await tablesHolding(server.db, 'local:made-up')).toEqual([]);
});
