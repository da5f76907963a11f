import {setImmediate as letOthersRun} from 'node:timers/promises';
import {minutes, type Instant} from '@steka/core';
import {sql} from 'drizzle-orm';
import {isDatabaseAway} from './database/errors.ts';
import {prepared} from './database/prepared.ts';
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
type Timer = TimerKey & {dueAt: Instant; version: string; failures: number};
type Due = {now: Instant; kinds: string[]};

const longestBackOff = minutes(10);
const backlogAtOnce = 100;

const value = sql.placeholder;
const sameTimer = sql`kind = ${value('kind')} and subject_id = ${value('subjectId')}`;
/** A timer that was set again meanwhile has a new version, and stays. */
const unchanged = sql`${sameTimer} and version = ${value('version')}`;
const due = sql`from timers where run_at <= ${value('now')} and kind = any(${value('kinds')}::text[])`;

const claimed = sql`pg_try_advisory_xact_lock(hashtextextended(kind || subject_id, 0))`;

const upsertTimer = prepared<TimerKey & {dueAt: Instant}, never>(
  'upsertTimer',
  sql`insert into timers (kind, subject_id, due_at, run_at)
    values (${value('kind')}, ${value('subjectId')}, ${value('dueAt')}, ${value('dueAt')})
    on conflict (kind, subject_id) do update set
      due_at = excluded.due_at, run_at = excluded.run_at, version = excluded.version, failures = 0`,
);
const deleteTimer = prepared<TimerKey, never>(
  'deleteTimer',
  sql`delete from timers where ${sameTimer}`,
);
const findDue = prepared<Due, unknown>(
  'findDueTimer',
  sql`select 1 ${due} order by run_at limit 1`,
);
/**
 * Skips what another process holds, as SKIP LOCKED would, but with an advisory lock.
 * Requests lock players first and timer rows last, so holding the row while waiting for a player could deadlock.
 */
const claimNext = prepared<Due, Timer>(
  'claimTimer',
  sql`select kind, subject_id as "subjectId", due_at as "dueAt", version, failures
    from (select * ${due} order by run_at limit 50) as next
    where ${claimed} limit 1`,
);
const findBacklog = prepared<
  {now: Instant},
  TimerKey & {runAt: Instant; failures: number}
>(
  'findTimerBacklog',
  sql`select kind, subject_id as "subjectId", run_at as "runAt", failures from timers
    where run_at <= ${value('now')} order by run_at limit ${sql.raw(String(backlogAtOnce + 1))}`,
);
const claimAll = prepared<{kind: string; subjectIds: string[]}, {id: string}>(
  'claimTimers',
  sql`select subject_id as id from (select ${value('kind')}::text as kind) as wanted,
    unnest(${value('subjectIds')}::text[]) as subject_id where ${claimed}`,
);
const findUnchanged = prepared<Timer, unknown>(
  'findUnchangedTimer',
  sql`select 1 from timers where ${unchanged}`,
);
const finishTimer = prepared<Timer, never>(
  'finishTimer',
  sql`delete from timers where ${unchanged}`,
);
const postponeTimer = prepared<Timer & {runAt: Instant}, never>(
  'postponeTimer',
  sql`update timers set run_at = ${value('runAt')}, failures = failures + 1 where ${unchanged}`,
);

/** Each kind and subject has one timer: this replaces it, or with null removes it. */
export async function setTimer(
  tx: Transaction,
  kind: string,
  subjectId: string,
  dueAt: Instant | null,
): Promise<void> {
  await (dueAt === null
    ? deleteTimer(tx.db, {kind, subjectId})
    : upsertTimer(tx.db, {kind, subjectId, dueAt}));
}

/**
 * For a handler that can serve many subjects at once: those whose timers are next in line, and the time up to which
 * it may work without overtaking another timer. It must set each of their timers again. One that has failed runs alone.
 */
export async function claimBacklog(
  {db, now}: Transaction,
  kind: string,
): Promise<{subjectIds: string[]; upTo: Instant}> {
  const line = await findBacklog(db, {now});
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
      if (timer && (await findUnchanged(tx.db, timer)).length > 0) {
        await handlers[timer.kind]?.(tx, timer.subjectId, timer.dueAt);
        await finishTimer(tx.db, timer);
      }
    });
  } catch (error) {
    if (!timer || isDatabaseAway(error)) {
      throw error;
    }
    reportError(error, `timer ${timer.kind}`);
    const backOff = Math.min(1000 * 2 ** timer.failures, longestBackOff);
    await postponeTimer(store.db, {...timer, runAt: store.clock() + backOff});
  }
  return timer !== undefined;
}

/** Runs due timers in due order, each in its own transaction, until none is left or `stop` fires. */
export async function runDueTimers(
  store: Store,
  handlers: Record<string, TimerHandler>,
  stop: AbortSignal,
): Promise<void> {
  const kinds = Object.keys(handlers);
  if ((await findDue(store.db, {now: store.clock(), kinds})).length > 0) {
    while (!stop.aborted && (await runNext(store, handlers))) {
      // The embedded engine never waits, so a long backlog would shut requests out.
      await letOthersRun();
    }
  }
}
