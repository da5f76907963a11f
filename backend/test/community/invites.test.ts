import {expect, test} from 'vitest';
import {useServer} from '../support/useServer.ts';
import {gamesOn} from '../support/games.ts';
import {isFollowing, noticesOf} from '../support/reads.ts';

const server = useServer();
const {pair} = gamesOn(server);

test('an invite makes the two follow each other, and a new one takes its place', async () => {
  const [inviter, guest] = await pair();
  const {code} = await inviter.call('createInvite');
  expect(await inviter.call('createInvite')).toMatchObject({code});
  expect(await server.guest.call('invite', {code})).toMatchObject({
    used: false,
    inviter: {id: inviter.id},
  });

  await guest.call('acceptInvite', {code});
  await guest.call('acceptInvite', {code});
  expect([
    await isFollowing(inviter, guest),
    await isFollowing(guest, inviter),
  ]).toEqual([true, true]);
  expect(await noticesOf(inviter)).toEqual([['inviteUsed', null]]);
  expect((await inviter.call('createInvite')).code).not.toBe(code);
});

test('of two who accept at once, one gets it', async () => {
  const {code} = await (await server.player()).call('createInvite');
  const answers = await Promise.all(
    (await pair()).map(player => player.attempt('acceptInvite', {code})),
  );
  expect(answers.map(answer => answer.body.code).sort()).toEqual([
    code,
    'inviteSpent',
  ]);
});

test('one’s own invite, a blocked player’s and an unknown one are refused', async () => {
  const [inviter, blocked] = await pair();
  const {code} = await inviter.call('createInvite');
  await inviter.call('block', {id: blocked.id});
  expect(await inviter.refusal('acceptInvite', {code})).toMatchObject({
    code: 'ownInvite',
  });
  for (const name of ['invite', 'acceptInvite'] as const) {
    for (const tried of [code, 'abc', '\0']) {
      expect(await blocked.refusal(name, {code: tried})).toMatchObject({
        status: 404,
      });
    }
  }
});
