import {days, hours, type Instant} from '@steka/core';
import {
  and,
  eq,
  inArray,
  isNull,
  lt,
  lte,
  notInArray,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import {
  deliveries,
  deliveryKinds,
  type DeliveryKind,
} from '../../tables/index.ts';
import type {Db} from '../database/engine.ts';
import {idsOf} from '../rows.ts';
import type {Settings} from '../settings.ts';
import type {Transaction} from '../store.ts';
import {daysKept} from '../retention.ts';

export type Delivery = typeof deliveries.$inferSelect;

/** Something that is ready to leave. */
export interface Parcel {
  /** Runs outside any transaction. If it throws, the deliveries are tried again. */
  send(settings: Settings, signal: AbortSignal): Promise<void>;
  onSent?(tx: Transaction): Promise<void>;
}

/** Makes one parcel of a player's deliveries of one kind, or null if none that is due is worth sending any more. */
export type Courier = (
  tx: Transaction,
  batch: [Delivery, ...Delivery[]],
) => Promise<Parcel | null>;

const firstRetry = 30_000;
const longestBackOff = hours(1);
const giveUpAfter = days(daysKept.unsentMail);

export async function queueMail(
  {db, now}: Transaction,
  playerId: string,
  kind: DeliveryKind,
  address: string,
): Promise<void> {
  await db
    .insert(deliveries)
    .values({playerId, kind, address, createdAt: now, runAt: now});
}

/** Waits for a courier that is at work on them, so the links that it makes can be withdrawn next. */
export async function dropDeliveries(
  {db}: Transaction,
  playerId: string,
  kind?: DeliveryKind,
): Promise<void> {
  await db
    .delete(deliveries)
    .where(
      and(eq(deliveries.playerId, playerId), kind && eq(deliveries.kind, kind)),
    );
}

export interface Claimant {
  processName: string;
  /** The deliveries that it is sending now. */
  busyIds: string[];
}

/** A claim lasts as long as its process, so neither a slow send nor a clock that jumps sends a mail twice. */
const freeFor = ({processName, busyIds}: Claimant): SQL | undefined =>
  and(
    notInArray(deliveries.id, busyIds),
    or(
      isNull(deliveries.claimedBy),
      eq(deliveries.claimedBy, processName),
      sql`not exists (select from pg_stat_activity where application_name = ${deliveries.claimedBy})`,
    ),
  );

const dueFor = (
  claimant: Claimant,
  kinds: DeliveryKind[],
  now: Instant,
): SQL | undefined =>
  and(
    inArray(deliveries.kind, kinds),
    lte(deliveries.runAt, now),
    freeFor(claimant),
  );

export async function isAnyDue(
  db: Db,
  claimant: Claimant,
  now: Instant,
): Promise<boolean> {
  const found = await db
    .select({id: deliveries.id})
    .from(deliveries)
    .where(dueFor(claimant, [...deliveryKinds], now))
    .limit(1);
  return found.length > 0;
}

/** Takes all of one player's deliveries of this kind, once the oldest is due. Gives none if nobody's is. */
export async function claimBatch(
  {db, now}: Transaction,
  claimant: Claimant,
  kind: DeliveryKind,
): Promise<Delivery[]> {
  const line = db
    .select({playerId: deliveries.playerId})
    .from(deliveries)
    .where(dueFor(claimant, [kind], now))
    .orderBy(deliveries.runAt)
    .limit(50)
    .as('line');
  // A lock on the player, since row locks would let two processes each take half of a batch.
  const [next] = await db
    .select()
    .from(line)
    .where(
      sql`pg_try_advisory_xact_lock(hashtextextended('delivery' || ${line.playerId}, 0))`,
    )
    .limit(1);
  return next
    ? db
        .update(deliveries)
        .set({claimedBy: claimant.processName})
        .where(
          and(
            eq(deliveries.playerId, next.playerId),
            eq(deliveries.kind, kind),
            freeFor(claimant),
          ),
        )
        .returning()
    : [];
}

/** Those that nobody has dropped since they were claimed, oldest first. */
export const lockClaimed = (
  {db}: Transaction,
  ids: string[],
): Promise<Delivery[]> =>
  db
    .select()
    .from(deliveries)
    .where(inArray(deliveries.id, ids))
    .orderBy(deliveries.createdAt)
    .for('update');

export async function finish({db}: Transaction, ids: string[]): Promise<void> {
  await db.delete(deliveries).where(inArray(deliveries.id, ids));
}

/** Ends those that were due when their courier found nothing to send. The others wait for their own turn. */
export async function finishDue(
  {db}: Transaction,
  ids: string[],
  checkedAt: Instant,
): Promise<void> {
  const inBatch = inArray(deliveries.id, ids);
  await db
    .delete(deliveries)
    .where(and(inBatch, lte(deliveries.runAt, checkedAt)));
  await db.update(deliveries).set({claimedBy: null}).where(inBatch);
}

/** The newest of a batch sets the wait, so that it does not inherit an older one's long back-off. */
export async function postpone(
  {db, now}: Transaction,
  batch: Delivery[],
): Promise<void> {
  const failures = Math.min(...batch.map(delivery => delivery.failures));
  const inBatch = inArray(deliveries.id, idsOf(batch));
  await db
    .delete(deliveries)
    .where(and(inBatch, lt(deliveries.createdAt, now - giveUpAfter)));
  await db
    .update(deliveries)
    .set({
      claimedBy: null,
      failures: failures + 1,
      runAt: now + Math.min(firstRetry * 2 ** failures, longestBackOff),
    })
    .where(inBatch);
}
