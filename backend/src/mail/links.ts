import {days, mailLinkTo, orRefuse} from '@steka/core';
import {and, eq, gt, lt} from 'drizzle-orm';
import {
  daysKept,
  digest,
  newToken,
  type Transaction,
} from '../platform/index.ts';
import {mailLinks} from '../tables/index.ts';

type MailLink = typeof mailLinks.$inferSelect;
type Purpose = MailLink['purpose'];

export const linkDays: Record<Purpose, number> = {
  verify: 7,
  answer: 2,
  unsubscribe: daysKept.unsubscribeLink,
};

/** Gives the whole link. Only its token's hash is kept. */
export async function issueMailLink(
  {db, now, publicUrl}: Transaction,
  link: Omit<typeof mailLinks.$inferInsert, 'tokenHash' | 'expiresAt'>,
): Promise<string> {
  const token = newToken();
  await db.insert(mailLinks).values({
    ...link,
    tokenHash: digest(token),
    expiresAt: now + days(linkDays[link.purpose]),
  });
  return mailLinkTo(publicUrl, link.purpose, token);
}

/** A token is good only for the purpose that it was made for. */
export async function requireMailLink(
  {db, now}: Transaction,
  purpose: Purpose,
  token: string,
): Promise<MailLink> {
  const [link] = await db
    .select()
    .from(mailLinks)
    .where(
      and(
        eq(mailLinks.tokenHash, digest(token)),
        eq(mailLinks.purpose, purpose),
        gt(mailLinks.expiresAt, now),
      ),
    );
  return orRefuse(link, 'mailLinkSpent');
}

export async function withdrawMailLinks(
  {db}: Transaction,
  playerId: string,
  purpose?: Purpose,
): Promise<void> {
  await db
    .delete(mailLinks)
    .where(
      and(
        eq(mailLinks.playerId, playerId),
        purpose && eq(mailLinks.purpose, purpose),
      ),
    );
}

export async function sweepMailLinks({db, now}: Transaction): Promise<void> {
  await db.delete(mailLinks).where(lt(mailLinks.expiresAt, now));
}
