import {setImmediate as settle} from 'node:timers/promises';
import {api} from '@steka/core';
import {expect, test} from 'vitest';
import {hashPassword, isPassword} from '../../src/accounts/passwords.ts';
import {StoredAnswer} from '../../src/platform/http/idempotency.ts';
import {ReadLimit} from '../../src/platform/http/readLimit.ts';
import {Turns} from '../../src/platform/turns.ts';

/** Work that counts its starts, and ends only when told to. */
function heldWork() {
  const {promise, resolve} = Promise.withResolvers<void>();
  const work = {
    started: 0,
    release: resolve,
    run: () => (work.started++, promise),
  };
  return work;
}

test('a full line refuses, holds up no other line, and has room again after failures', async () => {
  const turns = new Turns(2);
  const work = heldWork();
  const failing = () => work.run().then(() => Promise.reject(new Error()));
  const line = Promise.allSettled(
    Array.from({length: 202}, () => turns.take('one', failing)),
  );
  await expect(turns.take('one', work.run)).rejects.toThrow('tooFast');
  expect(await turns.take('other', async () => 'served')).toBe('served');
  expect(work.started).toBe(2);
  work.release();
  await line;
  expect(work.started).toBe(202);
  expect(await turns.take('one', async () => 'served')).toBe('served');
});

test('all slow hashes share one line, of 2 at work and 200 waiting', async () => {
  // Made with Argon2's least memory and time, so that checking it costs nothing.
  const cheapHash =
    '$argon2id$v=19$m=8,t=1,p=1$uApS1AIXmpglCp9rKynv1w$yPTTMRqEvhcJeHY7UzqNHuyEbrXRsArXgUE8WxZVq6U';
  const checks = Array.from({length: 202}, () =>
    isPassword(cheapHash, 'right'),
  );
  await expect(hashPassword('one too many')).rejects.toThrow('tooFast');
  await expect(
    StoredAnswer.of('guest', 'key', '{"password":"one too many"}'),
  ).rejects.toThrow('tooFast');
  expect(new Set(await Promise.all(checks))).toEqual(new Set([true]));
  expect(await isPassword(await hashPassword('next'), 'next')).toBe(true);
});

test('a caller who loops reads gets one at a time, and others get theirs at once', async () => {
  const limit = new ReadLimit();
  const [looper, other] = [heldWork(), heldWork()];
  const reads = Array.from({length: 40}).flatMap(() => [
    limit.spend(api.halls, 'guest', 'looper', 0, looper.run),
    limit.spend(api.feed, 'guest', 'other', 0, other.run),
  ]);
  await settle();
  // Ten hall lists are within ordinary use.
  expect([looper.started, other.started]).toEqual([10 + 1, 40]);
  looper.release();
  other.release();
  await Promise.all(reads);
  expect(looper.started).toBe(40);
});
