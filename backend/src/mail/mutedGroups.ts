import {noticeGroups, orRefuse, type NoticeGroup} from '@steka/core';
import {eq} from 'drizzle-orm';
import type {Transaction} from '../platform/index.ts';
import {players} from '../tables/index.ts';

/** Turns the mail of these groups on or off, and leaves the others as they are. */
export async function switchGroups(
  {db}: Transaction,
  playerId: string,
  groups: readonly NoticeGroup[],
  on: boolean,
): Promise<void> {
  const [player] = await db
    .select({muted: players.mutedGroups})
    .from(players)
    .where(eq(players.id, playerId))
    .for('no key update');
  const {muted} = orRefuse(player, 'notFound');
  const mutedGroups = noticeGroups.filter(group =>
    groups.includes(group) ? !on : muted.includes(group),
  );
  await db.update(players).set({mutedGroups}).where(eq(players.id, playerId));
}
