import {hours, linkTo, orRefuse} from '@steka/core';
import {and, eq, gt} from 'drizzle-orm';
import {
  digest,
  dropDeliveries,
  newToken,
  type Db,
  type Transaction,
} from '../platform/index.ts';
import {resetLinks} from '../tables/index.ts';

/** Long enough for a moderator to pass the link on by hand. */
export const resetLinkHours = 24;

/** Gives the whole link. It works once, and replaces any earlier one. */
export async function replaceResetLink(
  {db, now, publicUrl}: Transaction,
  playerId: string,
): Promise<string> {
  const token = newToken();
  const link = {
    tokenHash: digest(token),
    expiresAt: now + hours(resetLinkHours),
  };
  await db
    .insert(resetLinks)
    .values({playerId, ...link})
    .onConflictDoUpdate({target: resetLinks.playerId, set: link});
  return linkTo(publicUrl, 'reset', token);
}

/** For a link that is passed on by hand. A reset mail that is still being retried would replace it. */
export async function issueResetLink(
  tx: Transaction,
  playerId: string,
): Promise<string> {
  await dropDeliveries(tx, playerId, 'reset');
  return replaceResetLink(tx, playerId);
}

export async function withdrawResetLink(
  tx: Transaction,
  playerId: string,
): Promise<void> {
  await dropDeliveries(tx, playerId, 'reset');
  await tx.db.delete(resetLinks).where(eq(resetLinks.playerId, playerId));
}

export async function ownerOfResetLink(
  db: Db,
  token: string,
  now: number,
): Promise<string> {
  const [link] = await db
    .select()
    .from(resetLinks)
    .where(
      and(
        eq(resetLinks.tokenHash, digest(token)),
        gt(resetLinks.expiresAt, now),
      ),
    );
  return orRefuse(link, 'resetLinkSpent').playerId;
}
