import {days, type Session} from '@steka/core';
import {and, desc, eq, inArray, lt, type SQL} from 'drizzle-orm';
import {
  daysKept,
  digest,
  dropCachedSessions,
  newToken,
  type Transaction,
} from '../platform/index.ts';
import {sessions} from '../tables/index.ts';
import {toMe, type Account} from './queries.ts';

const longestIdle = days(daysKept.idleSession);
const maxPerPlayer = 100;

/** All of the player's sessions, or only those that fit. */
export async function endSessions(
  tx: Transaction,
  playerId: string,
  which?: SQL,
): Promise<void> {
  const ended = await tx.db
    .delete(sessions)
    .where(and(eq(sessions.playerId, playerId), which))
    .returning({id: sessions.id});
  if (ended.length > 0) {
    dropCachedSessions(tx, playerId);
  }
}

/** Makes room for one more by ending the sessions that were used longest ago. */
export function endSurplusSessions(
  tx: Transaction,
  playerId: string,
): Promise<void> {
  const surplus = tx.db
    .select({id: sessions.id})
    .from(sessions)
    .where(eq(sessions.playerId, playerId))
    .orderBy(desc(sessions.usedAt))
    .offset(maxPerPlayer - 1);
  return endSessions(tx, playerId, inArray(sessions.id, surplus));
}

export async function endIdleSessions({db, now}: Transaction): Promise<void> {
  await db.delete(sessions).where(lt(sessions.usedAt, now - longestIdle));
}

export async function startSession(
  {db, now, canMail}: Transaction,
  account: Account,
): Promise<Session> {
  const token = newToken();
  await db
    .insert(sessions)
    .values({tokenHash: digest(token), playerId: account.id, usedAt: now});
  return {token, player: toMe(account, {canMail})};
}
