import {
  Refused,
  slotAction,
  toIso,
  windows,
  type Instant,
  type NoticeKind,
  type RefusalCode,
} from '@steka/core';
import {and, eq} from 'drizzle-orm';
import {createPost} from '../matches/service.ts';
import {sendNotices} from '../notices/send.ts';
import {idsOf, setTimer, type Transaction} from '../platform/index.ts';
import {lockPlayers} from '../players/locks.ts';
import {matches, slots} from '../tables/index.ts';

export type Slot = typeof slots.$inferSelect;

/** Stores the slot, and sets its timer. */
export async function storeSlot(tx: Transaction, slot: Slot): Promise<void> {
  await tx.db
    .insert(slots)
    .values(slot)
    .onConflictDoUpdate({target: slots.id, set: slot});
  const dueAt = slot.paused ? null : slot.nextStartAt - windows.slotLead;
  setTimer(tx, 'slot', slot.id, dueAt);
}

const skippedBecause: Partial<Record<RefusalCode, NoticeKind>> = {
  tooManyPosts: 'slotOverLimit',
  tooManyPostsThatDay: 'slotOverLimit',
  unknownHall: 'slotHallRetired',
};

/** Gives the post's id. A refusal costs this week only, and the owner is told of it, as of a post that nobody can take. */
async function tryToPost(
  tx: Transaction,
  {playerId, template, hallId}: Slot,
  start: Instant,
): Promise<string | null> {
  const startAt = toIso(start);
  const tell = (kind: NoticeKind, matchId: string | null): void =>
    sendNotices(tx, [{playerId, kind, matchId, detail: startAt}]);
  try {
    const post = {...template, hallId, startAt};
    const {id} = (await createPost(tx, playerId, post, 'recurring')).match;
    const onHold = and(eq(matches.id, id), eq(matches.hostBooked, true));
    if (await tx.db.$count(matches, onHold)) {
      tell('slotClashes', id);
    }
    return id;
  } catch (error) {
    if (!(error instanceof Refused)) {
      throw error;
    }
    const {code} = error.refusal;
    // A suspended player has been told that they cannot post.
    if (code !== 'suspended') {
      tell(skippedBecause[code] ?? 'slotRefused', null);
    }
    return null;
  }
}

export async function postFromSlot(tx: Transaction, id: string): Promise<void> {
  const owners = await tx.db
    .select({id: slots.playerId})
    .from(slots)
    .where(eq(slots.id, id));
  await lockPlayers(tx, idsOf(owners));
  const [slot] = await tx.db
    .select()
    .from(slots)
    .where(and(eq(slots.id, id), eq(slots.paused, false)));
  if (slot) {
    const {post, nextStartAt} = slotAction(slot, tx.now);
    const lastMatchId = post !== null && (await tryToPost(tx, slot, post));
    await storeSlot(tx, {
      ...slot,
      ...(lastMatchId && {lastMatchId, lastStartAt: post}),
      nextStartAt,
    });
  }
}
