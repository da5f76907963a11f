import {Refused, type RefusalCode} from '@steka/core';
import {and, eq, gt, gte, inArray, lt, sql} from 'drizzle-orm';
import {rateCounts} from '../tables/index.ts';
import {prepared} from './database/prepared.ts';
import {digest} from './secrets.ts';
import type {Transaction} from './store.ts';

/** At most `max` uses in the `per` milliseconds from the first. */
export interface Allowance {
  name: string;
  max: number;
  per: number;
  /** What is said past the limit, where a time to wait would not explain it. */
  refusal?: RefusalCode;
}

const now = sql.placeholder('now');

/** Every write runs it, and built anew by Drizzle it took twice as long. */
const countUse = prepared<
  {key: string; now: number; per: number},
  {used: number; resets_at: number}
>(
  'countUse',
  sql`insert into rate_counts as counted (key, used, resets_at)
    values (${sql.placeholder('key')}, 1, ${now}::bigint + ${sql.placeholder('per')}::bigint)
    on conflict (key) do update set
      used = case when counted.resets_at > ${now} then counted.used + 1 else 1 end,
      resets_at = case when counted.resets_at > ${now}
        then least(counted.resets_at, excluded.resets_at) else excluded.resets_at end
    returning used, resets_at`,
);

const keyOf = ({name}: Allowance, key: string): string =>
  digest(`${name} ${key}`);

/** Counts one use across all processes. Gives how long to wait, or null if the use is allowed. */
async function count(
  tx: Transaction,
  allowance: Allowance,
  key: string,
): Promise<number | null> {
  const [counted] = await countUse(tx.db, {
    key: keyOf(allowance, key),
    now: tx.now,
    per: allowance.per,
  });
  return counted && counted.used > allowance.max
    ? counted.resets_at - tx.now
    : null;
}

/** Counts one use, or refuses it. A use is taken back if the transaction is. */
export async function spend(
  tx: Transaction,
  allowance: Allowance,
  key: string,
): Promise<void> {
  const wait = await count(tx, allowance, key);
  if (wait !== null) {
    const seconds = Math.ceil(wait / 1000);
    const {refusal, max} = allowance;
    throw new Refused(
      refusal
        ? {code: refusal, params: {max}}
        : {code: 'tooFast', params: {seconds}},
    );
  }
}

/** As `spend`, for a step that may be left out. */
export const trySpend = async (
  tx: Transaction,
  allowance: Allowance,
  key: string,
): Promise<boolean> => (await count(tx, allowance, key)) === null;

export async function hasSpent(
  tx: Transaction,
  allowance: Allowance,
  key: string,
): Promise<boolean> {
  const mine = eq(rateCounts.key, keyOf(allowance, key));
  return (await tx.db.$count(rateCounts, mine)) > 0;
}

/** Whether one more use would be allowed. It counts none. */
export async function hasLeft(
  tx: Transaction,
  allowance: Allowance,
  key: string,
): Promise<boolean> {
  const usedUp = and(
    eq(rateCounts.key, keyOf(allowance, key)),
    gte(rateCounts.used, allowance.max),
    gt(rateCounts.resetsAt, tx.now),
  );
  return (await tx.db.$count(rateCounts, usedUp)) === 0;
}

/** Takes back uses, where only failures should count. */
export async function refund(
  tx: Transaction,
  allowance: Allowance,
  key: string,
  uses = 1,
): Promise<void> {
  await tx.db
    .update(rateCounts)
    .set({used: sql`greatest(${rateCounts.used} - ${uses}, 0)`})
    .where(eq(rateCounts.key, keyOf(allowance, key)));
}

export async function sweepRateCounts(tx: Transaction): Promise<void> {
  const lapsed = tx.db
    .select({key: rateCounts.key})
    .from(rateCounts)
    .where(lt(rateCounts.resetsAt, tx.now))
    .for('update', {skipLocked: true});
  await tx.db.delete(rateCounts).where(inArray(rateCounts.key, lapsed));
}
