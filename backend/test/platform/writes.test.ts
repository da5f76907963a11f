import {days, minutes} from '@steka/core';
import {lte, sql} from 'drizzle-orm';
import {describe, expect, test} from 'vitest';
import {Retry, spend} from '../../src/platform/index.ts';
import {rateCounts} from '../../src/tables/index.ts';
import {plainPost} from '../support/games.ts';
import {newProfile, type Player} from '../support/index.ts';
import {useServer} from '../support/useServer.ts';

const server = useServer({frozen: true});

describe('an Idempotency-Key', () => {
  const key = {'Idempotency-Key': 'one tap'};
  const postsOf = async (player: Player) =>
    (await player.call('myMatches')).items;
  const ready = async () => ({
    ana: await server.player(),
    post: plainPost(server, (await server.hall()).id),
  });

  test('makes repeats, also at the same moment, one write with one answer', async () => {
    const {ana, post} = await ready();
    const answers = await Promise.all(
      Array.from({length: 8}, () => ana.call('postMatch', post, key)),
    );
    await server.restart();
    answers.push(await ana.call('postMatch', post, key));
    expect(answers).toEqual(Array(9).fill(answers[0]));
    expect(await postsOf(ana)).toHaveLength(1);
  });

  test('is refused with another request, and belongs to one player', async () => {
    const {ana, post} = await ready();
    const {id} = await ana.call('postMatch', post, key);
    expect(
      (await ana.refusal('postMatch', {...post, targetValue: 7}, key)).code,
    ).toBe('keyReused');
    expect((await ana.refusal('cancelMatch', {id}, key)).code).toBe(
      'keyReused',
    );
    const ben = await server.player();
    expect((await ben.call('postMatch', post, key)).hostId).toBe(ben.id);
  });

  test('is not used up by a refusal', async () => {
    const {ana, post} = await ready();
    await ana.refusal('postMatch', {...post, note: 'malakas'}, key);
    await ana.call('postMatch', post, key);
    expect(await postsOf(ana)).toHaveLength(1);
  });

  test('gives a repeated sign-up its first session, but only with the same password', async () => {
    const profile = newProfile();
    const [first, second] = await Promise.all(
      [1, 2].map(() => server.guest.call('signUp', profile, key)),
    );
    expect(second).toEqual(first);
    expect(
      (
        await server.guest.refusal(
          'signUp',
          {...profile, password: 'a good guess'},
          key,
        )
      ).code,
    ).toBe('keyReused');
  });

  test('is forgotten after two days', async () => {
    const {ana, post} = await ready();
    await ana.call('postMatch', post, key);
    await server.advance(days(2) + 1);
    await ana.call('postMatch', post, key);
    expect(await postsOf(ana)).toHaveLength(2);
  });
});

describe('rate limits', () => {
  test('let exactly the allowance through in each window', async () => {
    const allowance = {name: 'test', max: 3, per: minutes(1)};
    const passed = async (key: string) => {
      const uses = await Promise.allSettled(
        [1, 2, 3, 4, 5].map(() =>
          server.store.transaction(tx => spend(tx, allowance, key)),
        ),
      );
      return uses.filter(({status}) => status === 'fulfilled').length;
    };
    expect([await passed('a'), await passed('b')]).toEqual([3, 3]);
    server.jump(minutes(1) - 1);
    expect(await passed('a')).toBe(0);
    server.jump(1);
    expect(await passed('a')).toBe(3);
  });

  test('stop a player’s writes and an address’s sign-ins at 1,200 a minute, but no reads', async () => {
    const ana = await server.player();
    const {email, password} = ana;
    await ana.call('editProfile', {});
    await server.db
      .update(rateCounts)
      .set({used: 1199})
      .where(lte(rateCounts.resetsAt, server.now() + minutes(1)));
    const statuses = async () => [
      (await ana.attempt('editProfile')).status,
      (await server.guest.attempt('signIn', {email, password})).status,
      (await ana.attempt('me')).status,
    ];
    expect(await statuses()).toEqual([200, 200, 200]);
    expect(await statuses()).toEqual([429, 429, 200]);
    server.jump(minutes(1));
    expect(await statuses()).toEqual([200, 200, 200]);
  });

  test('stop an address’s sign-ups at 1,000 an hour', async () => {
    server.jump(minutes(60));
    await server.player();
    await server.db.update(rateCounts).set({used: 999});
    const signUp = async () =>
      (await server.guest.attempt('signUp', newProfile())).status;
    expect([await signUp(), await signUp()]).toEqual([200, 429]);
    server.jump(minutes(60));
    expect(await signUp()).toBe(200);
  });
});

describe('a transaction', () => {
  test('runs again after a deadlock or a Retry, and publishes from the last run alone', async () => {
    const heard: unknown[] = [];
    server.store.on('signal', signal => heard.push(signal));
    let runs = 0;
    await server.store.transaction(async tx => {
      tx.publish({kind: 'refresh', playerIds: [String(++runs)]});
      if (runs === 1) {
        await tx.db.execute(sql`do $$ begin raise deadlock_detected; end $$`);
      } else if (runs === 2) {
        throw new Retry();
      }
    });
    expect(heard).toEqual([{kind: 'refresh', playerIds: ['3']}]);
  });

  test('gives up in the end, with a refusal', async () => {
    await expect(
      server.store.transaction(() => Promise.reject(new Retry())),
    ).rejects.toThrow('busy');
  });

  test('reads big integers and JSON alike on both engines', async () => {
    const {rows} = await server.db.execute(
      sql`select 1799215636769::bigint as at, count(*), '{"a":[1]}'::jsonb as json`,
    );
    expect(rows).toEqual([{at: 1799215636769, count: 1, json: {a: [1]}}]);
  });
});
