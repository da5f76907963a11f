import {randomUUID} from 'node:crypto';
import {
  api,
  enforce,
  firstSlotStart,
  limits,
  Refused,
  slotAction,
  targetOf,
  toIso,
  windows,
  type Instant,
  type RecurringSlot,
} from '@steka/core';
import {and, asc, eq, type SQL} from 'drizzle-orm';
import {toHallSummary} from '../tables/hallSummary.ts';
import {createPost} from '../matches/service.ts';
import {
  read,
  setTimer,
  write,
  type Db,
  type Transaction,
} from '../platform/index.ts';
import {lockPlayers} from '../players/locks.ts';
import {screen} from '../screening/index.ts';
import {halls, slots} from '../tables/index.ts';
import {listedHall} from './listedHall.ts';
import {lockMembers} from './members.ts';

type Slot = typeof slots.$inferSelect;

const ownSlot = (playerId: string, id: string): SQL | undefined =>
  and(eq(slots.id, id), eq(slots.playerId, playerId));

async function listSlots(
  db: Db,
  which: SQL | undefined,
): Promise<RecurringSlot[]> {
  const rows = await db
    .select()
    .from(slots)
    .innerJoin(halls, eq(halls.id, slots.hallId))
    .where(which)
    .orderBy(asc(slots.weekday), asc(slots.time), asc(slots.id));
  return rows.map(({slots: slot, halls: hall}) => ({
    id: slot.id,
    weekday: slot.weekday,
    time: slot.time,
    template: {...slot.template, hallId: slot.hallId},
    paused: slot.paused,
    hall: toHallSummary(hall),
    nextStartAt: slot.paused || hall.retired ? null : toIso(slot.nextStartAt),
  }));
}

async function loadSlot(
  db: Db,
  playerId: string,
  id: string,
): Promise<RecurringSlot> {
  const [slot] = await listSlots(db, ownSlot(playerId, id));
  if (!slot) {
    throw new Refused('notFound');
  }
  return slot;
}

async function schedule(
  tx: Transaction,
  {id, paused, nextStartAt}: Pick<Slot, 'id' | 'paused' | 'nextStartAt'>,
): Promise<void> {
  await tx.db.update(slots).set({paused, nextStartAt}).where(eq(slots.id, id));
  await setTimer(
    tx,
    'slot',
    id,
    paused ? null : nextStartAt - windows.slotLead,
  );
}

/** A post that is refused, as at a retired hall or for a suspended player, costs this week only. */
async function tryToPost(
  tx: Transaction,
  slot: Slot,
  startAt: Instant,
): Promise<void> {
  const post = {...slot.template, hallId: slot.hallId, startAt: toIso(startAt)};
  try {
    await createPost(tx, slot.playerId, post, 'recurring');
  } catch (error) {
    if (!(error instanceof Refused)) {
      throw error;
    }
  }
}

export async function postFromSlot(tx: Transaction, id: string): Promise<void> {
  const owners = await tx.db
    .select({id: slots.playerId})
    .from(slots)
    .where(eq(slots.id, id));
  await lockPlayers(
    tx,
    owners.map(owner => owner.id),
  );
  const [slot] = await tx.db
    .select()
    .from(slots)
    .where(and(eq(slots.id, id), eq(slots.paused, false)));
  if (slot) {
    const {post, nextStartAt} = slotAction(slot, tx.now);
    if (post !== null) {
      await tryToPost(tx, slot, post);
    }
    await schedule(tx, {...slot, nextStartAt});
  }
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
    await setTimer(tx, 'slot', id, null);
  }
  return deleted.length;
}

export const slotRoutes = [
  read(api.mySlots, async ({db, caller}) => ({
    items: await listSlots(db, eq(slots.playerId, caller.id)),
    next: null,
  })),

  write(api.createSlot, async ({tx, caller, body}) => {
    const {hallId, ...typed} = body.template;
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
    await listedHall(tx.db, hallId, 'template.hallId');
    await lockMembers(tx, caller.id);
    const held = await tx.db.$count(slots, eq(slots.playerId, caller.id));
    enforce(
      held < limits.slots
        ? null
        : {code: 'tooManySlots', params: {max: limits.slots}},
    );

    const slot = {
      ...body,
      id: randomUUID(),
      playerId: caller.id,
      hallId,
      template,
      paused: false,
      nextStartAt: firstSlotStart(body, tx.now),
    };
    await tx.db.insert(slots).values(slot);
    await schedule(tx, slot);
    return loadSlot(tx.db, caller.id, slot.id);
  }),

  write(api.pauseSlot, async ({tx, caller, params, body: {paused}}) => {
    await lockMembers(tx, caller.id);
    const slot = await loadSlot(tx.db, caller.id, params.id);
    if (slot.paused !== paused) {
      await schedule(tx, {
        id: slot.id,
        paused,
        nextStartAt: firstSlotStart(slot, tx.now),
      });
    }
    return loadSlot(tx.db, caller.id, slot.id);
  }),

  write(api.deleteSlot, async ({tx, caller, params}) => {
    await lockMembers(tx, caller.id);
    enforce(
      (await deleteSlots(tx, ownSlot(caller.id, params.id)))
        ? null
        : 'notFound',
    );
    return {};
  }),
];
