import {days, formerPlayer, socketClose} from '@steka/core';
import {describe, expect, test} from 'vitest';
import {plainPost} from '../support/games.ts';
import {tablesHolding} from '../support/storedText.ts';
import {useServer} from '../support/useServer.ts';

const server = useServer();

test('without a mail server, no link is promised and a new email holds at once, unverified', async () => {
  const ana = await server.player();
  const {password} = ana;
  const email = 'moved@example.com';
  expect(await ana.call('sendVerification')).toEqual({byMail: false});
  await ana.call('changeEmail', {email, password});
  const {player} = await server.guest.call('signIn', {email, password});
  expect(player).toMatchObject({canMail: false, emailVerified: false});
});

describe('editing the profile', () => {
  test('changes what is given and keeps the rest', async () => {
    const ana = await server.player();
    const change = {
      cityId: 'thessaloniki',
      category: 'A',
      locale: 'el',
    } as const;
    expect(await ana.call('editProfile', change)).toEqual({
      ...ana.me,
      ...change,
    });
    expect(await ana.call('editProfile', {})).toEqual({...ana.me, ...change});
  });

  test('a new name replaces the old one in search', async () => {
    const [ana, ben] = [
      await server.player({displayName: 'Aristea'}),
      await server.player(),
    ];
    const found = async (q: string) =>
      (await ben.call('searchPlayers', {q})).items.map(({id}) => id);
    expect(await found('aristea')).toEqual([ana.id]);
    await ana.call('editProfile', {displayName: 'Μυρτώ'});
    expect([await found('aristea'), await found('μυρτω')]).toEqual([
      [],
      [ana.id],
    ]);
  });

  test('an offensive name changes nothing', async () => {
    const ana = await server.player();
    expect(
      await ana.refusal('editProfile', {displayName: 'malakas', category: 'A'}),
    ).toMatchObject({message: 'Please rephrase', field: 'displayName'});
    expect(await ana.call('me')).toEqual(ana.me);
  });
});

describe('changing the password', () => {
  const newPassword = 'another made-up password';

  test('ends the other sessions and the old password', async () => {
    const phone = await server.player();
    const tablet = await phone.signInAgain();
    const socket = await tablet.socket();
    const change = () =>
      phone.call(
        'changePassword',
        {password: phone.password, newPassword},
        {'Idempotency-Key': 'once'},
      );
    await change();
    expect(await change()).toEqual({});
    expect(await socket.closed()).toBe(socketClose.signedOut);
    expect((await tablet.attempt('me')).status).toBe(401);
    expect((await phone.attempt('me')).status).toBe(200);
    await expect(phone.signInAgain()).rejects.toThrow('wrongSignIn');
    expect((await phone.signInAgain(newPassword)).id).toBe(phone.id);
  });

  test('needs the old one, which cannot be guessed at length', async () => {
    const ana = await server.player();
    const codes = [];
    for (let count = 0; count < 11; count++) {
      codes.push(
        (await ana.refusal('changePassword', {password: 'guess', newPassword}))
          .code,
      );
    }
    expect(codes).toEqual([...Array(10).fill('wrongPassword'), 'tooFast']);
  });
});

describe('deleting the account', () => {
  test('needs the password', async () => {
    const ana = await server.player();
    expect(
      await ana.refusal('deleteAccount', {password: 'guess'}),
    ).toMatchObject({status: 403, field: 'password'});
    expect(await ana.call('me')).toEqual(ana.me);
  });

  test('leaves no personal data, cancels games ahead and keeps the opponent’s record', async () => {
    const hall = await server.hall();
    const [ana, ben] = [
      await server.player({displayName: 'Xenofanis'}),
      await server.player(),
    ];
    const seatedGame = async () => {
      const {id} = await ana.call(
        'postMatch',
        {...plainPost(server, hall.id), note: 'ring Xenofanis'},
        {'Idempotency-Key': crypto.randomUUID()},
      );
      await ben.call('claimMatch', {id}, {'Idempotency-Key': id});
      return id;
    };
    const {id} = await ana.call('logGame', {
      ...plainPost(server, hall.id),
      startAt: server.in(-days(1)),
      opponentId: ben.id,
      winnerId: ben.id,
      scoreHost: 3,
      scoreOpp: 5,
    });
    const {result} = await ben.call('match', {id});
    await ben.call('confirmResult', {id, version: result!.version});
    await ana.call('rateOpponent', {
      id,
      stars: 5,
      comment: 'thanks from Xenofanis',
    });
    const ahead = await seatedGame();
    const socket = await ana.socket();

    await ana.call('deleteAccount', {password: ana.password});

    expect(await socket.closed()).toBe(socketClose.signedOut);
    expect((await ana.attempt('me')).status).toBe(401);
    expect(await tablesHolding(server.db, 'Xenofanis')).toEqual([]);
    expect(await tablesHolding(server.db, ana.email)).toEqual([]);
    expect((await ben.call('match', {id: ahead})).state).toBe('cancelled');
    expect(await ben.call('match', {id})).toMatchObject({
      state: 'completed',
      host: {displayName: formerPlayer.en},
      result: {winnerId: ben.id},
    });
    expect((await ben.call('myNotices')).items[0]).toMatchObject({
      kind: 'matchCancelled',
      actor: null,
    });
    expect((await server.player({email: ana.email})).id).not.toBe(ana.id);
  });
});
