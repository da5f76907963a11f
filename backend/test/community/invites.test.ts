import {expect, test} from 'vitest';
import {useServer} from '../support/useServer.ts';
import {gamesOn} from '../support/games.ts';
import {isFollowing, noticesOf} from '../support/reads.ts';

const server = useServer();
const {pair} = gamesOn(server);

test('an invite makes the two follow each other, and each friend gets one of their own', async () => {
  const [inviter, guest] = await pair();
  const {code} = await inviter.call('createInvite');
  const second = await inviter.call('createInvite');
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
  const other = await server.player();
  await other.call('acceptInvite', {code: second.code});
  expect(await isFollowing(inviter, other)).toBe(true);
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
