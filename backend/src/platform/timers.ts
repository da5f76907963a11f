import {setImmediate as letOthersRun} from 'node:timers/promises';
import {minutes, type Instant} from '@steka/core';
import {
  and,
  eq,
  inArray,
  lte,
  sql,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';
import {timers} from '../tables/index.ts';
import {isDatabaseAway} from './database/errors.ts';
import {prepared} from './database/prepared.ts';
import {newValuesOf} from './database/rowJson.ts';
import {reportError} from './log.ts';
import type {Store, Transaction} from './store.ts';

/** It must check the state under its own locks: a request may have changed it since the timer was claimed. */
export type TimerHandler = (
  tx: Transaction,
  subjectId: string,
  dueAt: Instant,
) => Promise<unknown>;

interface TimerKey {
  kind: string;
  subjectId: string;
}
type Timer = Omit<typeof timers.$inferSelect, 'runAt'>;

const longestBackOff = minutes(10);
const backlogAtOnce = 100;

const value = sql.placeholder;

const sameTimer = ({
  kind,
  subjectId,
}: Record<keyof TimerKey, string | Placeholder>): SQL | undefined =>
  and(eq(timers.kind, kind), eq(timers.subjectId, subjectId));
/** A timer that was set again meanwhile has a new version, and stays. */
const unchanged = (timer: Timer): SQL | undefined =>
  and(sameTimer(timer), eq(timers.version, timer.version));

const claimed = sql`pg_try_advisory_xact_lock(hashtextextended(kind || subject_id, 0))`;

/**
 * Skips what another process holds, as SKIP LOCKED would, but with an advisory lock.
 * Requests lock players first and timer rows last, so holding the row while waiting for a player could deadlock.
 */
const claimNext = prepared<{now: Instant; kinds: string[]}, Timer>(
  'claimTimer',
  sql`select kind, subject_id as "subjectId", due_at as "dueAt", version, failures
    from (select * from timers where run_at <= ${value('now')} and kind = any(${value('kinds')}::text[])
      order by run_at limit 50) as next
    where ${claimed} limit 1`,
);
const claimAll = prepared<{kind: string; subjectIds: string[]}, {id: string}>(
  'claimTimers',
  sql`select subject_id as id from (select ${value('kind')}::text as kind) as wanted,
    unnest(${value('subjectIds')}::text[]) as subject_id where ${claimed}`,
);

const thisTimer = {kind: value('kind'), subjectId: value('subjectId')};
const deleteTimer = prepared<TimerKey, never>('deleteTimer', db =>
  db.delete(timers).where(sameTimer(thisTimer)),
);
const upsertTimer = prepared<TimerKey & {dueAt: Instant}, never>(
  'setTimer',
  db =>
    db
      .insert(timers)
      .values({...thisTimer, dueAt: value('dueAt'), runAt: value('dueAt')})
      .onConflictDoUpdate({
        target: [timers.kind, timers.subjectId],
        set: newValuesOf(timers, ['kind', 'subjectId']),
      }),
);

/** Each kind and subject has one timer: this replaces it, or with null removes it. */
export function setTimer(
  {db, meanwhile}: Transaction,
  kind: string,
  subjectId: string,
  dueAt: Instant | null,
): void {
  meanwhile(
    dueAt === null
      ? deleteTimer(db, {kind, subjectId})
      : upsertTimer(db, {kind, subjectId, dueAt}),
  );
}

/**
 * For a handler that can serve many subjects at once: those whose timers are next in line, and the time up to which
 * it may work without overtaking another timer. It must set each of their timers again. One that has failed runs alone.
 */
export async function claimBacklog(
  {db, now}: Transaction,
  kind: string,
): Promise<{subjectIds: string[]; upTo: Instant}> {
  const line = await db
    .select()
    .from(timers)
    .where(lte(timers.runAt, now))
    .orderBy(timers.runAt)
    .limit(backlogAtOnce + 1);
  const firstLeft = line.find(
    (timer, place) =>
      timer.kind !== kind || timer.failures > 0 || place === backlogAtOnce,
  );
  const subjectIds = line
    .slice(0, firstLeft && line.indexOf(firstLeft))
    .map(({subjectId}) => subjectId);
  const taken = await claimAll(db, {kind, subjectIds});
  return {subjectIds: taken.map(({id}) => id), upTo: firstLeft?.runAt ?? now};
}

/** Waiting in line, timers would get one turn for each round of requests, which set them faster than that. */
const aheadOfRequests = {urgent: true};

/** False when no timer is left for this process to take. */
async function runNext(
  store: Store,
  handlers: Record<string, TimerHandler>,
): Promise<boolean> {
  const kinds = Object.keys(handlers);
  let timer: Timer | undefined;
  try {
    await store.transaction(async tx => {
      [timer] = await claimNext(tx.db, {now: tx.now, kinds});
      // The claim saw the rows as they were before it got the lock.
      if (timer && (await tx.db.$count(timers, unchanged(timer))) > 0) {
        await handlers[timer.kind]?.(tx, timer.subjectId, timer.dueAt);
        await tx.db.delete(timers).where(unchanged(timer));
      }
    }, aheadOfRequests);
  } catch (error) {
    if (!timer || isDatabaseAway(error)) {
      throw error;
    }
    reportError(error, `timer ${timer.kind}`);
    const backOff = Math.min(1000 * 2 ** timer.failures, longestBackOff);
    await store.db
      .update(timers)
      .set({runAt: store.clock() + backOff, failures: timer.failures + 1})
      .where(unchanged(timer));
  }
  return timer !== undefined;
}

/** Runs due timers in due order, each in its own transaction, until none is left or `stop` fires. */
export async function runDueTimers(
  store: Store,
  handlers: Record<string, TimerHandler>,
  stop: AbortSignal,
): Promise<void> {
  const due = await store.db
    .select({kind: timers.kind})
    .from(timers)
    .where(
      and(
        lte(timers.runAt, store.clock()),
        inArray(timers.kind, Object.keys(handlers)),
      ),
    )
    .orderBy(timers.runAt)
    .limit(1);
  if (due.length > 0) {
    while (!stop.aborted && (await runNext(store, handlers))) {
      // A waiting request takes the connection meanwhile, so a long backlog shuts nobody out.
      await letOthersRun();
    }
  }
}
