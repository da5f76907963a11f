import {randomUUID} from 'node:crypto';
import {
  api,
  enforce,
  firstSlotStart,
  limits,
  liesAhead,
  orRefuse,
  targetOf,
  toIso,
  type Instant,
  type RecurringSlot,
  type SlotTerms,
} from '@steka/core';
import {and, asc, eq, type SQL} from 'drizzle-orm';
import {loadDetails} from '../matches/service.ts';
import {
  read,
  setTimer,
  write,
  type Db,
  type Transaction,
} from '../platform/index.ts';
import {screen} from '../screening/index.ts';
import {toHallSummary} from '../tables/hallSummary.ts';
import {halls, slots} from '../tables/index.ts';
import {listedHall} from './listedHall.ts';
import {lockMembers} from './members.ts';
import {storeSlot, type Slot} from './slotPosting.ts';

async function listSlots(
  {db, now}: {db: Db; now: Instant},
  playerId: string,
): Promise<RecurringSlot[]> {
  const rows = await db
    .select()
    .from(slots)
    .innerJoin(halls, eq(halls.id, slots.hallId))
    .where(eq(slots.playerId, playerId))
    .orderBy(asc(slots.weekday), asc(slots.time), asc(slots.id));
  const postIds = rows.flatMap(row => row.slots.lastMatchId ?? []);
  const posts = (await loadDetails(db, postIds, playerId, now)).filter(
    liesAhead,
  );
  return rows.map(({slots: slot, halls: hall}) => ({
    id: slot.id,
    weekday: slot.weekday,
    time: slot.time,
    template: {...slot.template, hallId: slot.hallId},
    paused: slot.paused,
    hall: toHallSummary(hall),
    nextStartAt: slot.paused || hall.retired ? null : toIso(slot.nextStartAt),
    posted: posts.find(({id}) => id === slot.lastMatchId) ?? null,
  }));
}

async function lockSlots(tx: Transaction, playerId: string): Promise<Slot[]> {
  await lockMembers(tx, playerId);
  return tx.db.select().from(slots).where(eq(slots.playerId, playerId));
}

const withId = <Item extends {id: string}>(items: Item[], id: string): Item =>
  orRefuse(
    items.find(item => item.id === id),
    'notFound',
  );

async function saveSlot(tx: Transaction, slot: Slot): Promise<RecurringSlot> {
  await storeSlot(tx, slot);
  return withId(await listSlots(tx, slot.playerId), slot.id);
}

async function checkedTerms(
  {db}: Transaction,
  {weekday, time, template: {hallId, ...typed}}: SlotTerms,
  others: Slot[],
): Promise<Pick<Slot, 'weekday' | 'time' | 'hallId' | 'template'>> {
  const template = {...typed, ...targetOf(typed)};
  enforce(
    template.mode === 'direct'
      ? {code: 'slotNotPublic', field: 'template.mode'}
      : null,
  );
  screen({
    'template.note': template.note,
    'template.targetText': template.targetText,
  });
  await listedHall(db, hallId, 'template.hallId');
  const repeats = others.some(
    other =>
      other.weekday === weekday &&
      other.time === time &&
      other.hallId === hallId &&
      other.template.game === template.game,
  );
  enforce(repeats ? 'slotExists' : null);
  return {weekday, time, hallId, template};
}

/** Gives the number deleted. */
export async function deleteSlots(
  tx: Transaction,
  which: SQL | undefined,
): Promise<number> {
  const deleted = await tx.db
    .delete(slots)
    .where(which)
    .returning({id: slots.id});
  for (const {id} of deleted) {
    setTimer(tx, 'slot', id, null);
  }
  return deleted.length;
}

export const slotRoutes = [
  read(api.mySlots, async ({db, now, caller}) => ({
    items: await listSlots({db, now}, caller.id),
    next: null,
  })),

  write(api.createSlot, async ({tx, caller, body}) => {
    const held = await lockSlots(tx, caller.id);
    const terms = await checkedTerms(tx, body, held);
    const max = limits.slots;
    enforce(held.length < max ? null : {code: 'tooManySlots', params: {max}});
    return saveSlot(tx, {
      ...terms,
      id: randomUUID(),
      playerId: caller.id,
      paused: false,
      nextStartAt: firstSlotStart(terms, tx.now),
      lastMatchId: null,
      lastStartAt: null,
    });
  }),

  write(api.editSlot, async ({tx, caller, params, body}) => {
    const held = await lockSlots(tx, caller.id);
    const before = withId(held, params.id);
    const others = held.filter(slot => slot !== before);
    const slot = {...before, ...(await checkedTerms(tx, body, others))};
    if (slot.weekday !== before.weekday || slot.time !== before.time) {
      slot.nextStartAt = firstSlotStart(slot, tx.now);
    }
    return saveSlot(tx, slot);
  }),

  write(api.pauseSlot, async ({tx, caller, params, body: {paused}}) => {
    const slot = withId(await lockSlots(tx, caller.id), params.id);
    return saveSlot(
      tx,
      slot.paused === paused
        ? slot
        : {...slot, paused, nextStartAt: firstSlotStart(slot, tx.now)},
    );
  }),

  write(api.deleteSlot, async ({tx, caller, params}) => {
    await lockMembers(tx, caller.id);
    const own = and(eq(slots.id, params.id), eq(slots.playerId, caller.id));
    enforce((await deleteSlots(tx, own)) ? null : 'notFound');
  }),
];
