// A suspension outlasts its account: deleting it and signing up again is no way out.
import {createHmac} from 'node:crypto';
import {days, enforce, orRefuse} from '@steka/core';
import {and, eq, gt, lte} from 'drizzle-orm';
import {
  daysKept,
  newToken,
  type Db,
  type Transaction,
} from '../platform/index.ts';
import {barredEmails, serverKeys} from '../tables/index.ts';

const barredFor = days(daysKept.barredEmail);
const name = 'barredEmails';

/** Undefined until the first email is barred, which makes the key. */
async function hashOf(db: Db, email: string): Promise<string | undefined> {
  const [key] = await db
    .select()
    .from(serverKeys)
    .where(eq(serverKeys.name, name));
  return (
    key && createHmac('sha256', key.value).update(email).digest('base64url')
  );
}

export async function barEmail(
  {db, now}: Transaction,
  email: string,
): Promise<void> {
  await db
    .insert(serverKeys)
    .values({name, value: newToken()})
    .onConflictDoNothing();
  const hash = orRefuse(await hashOf(db, email), 'serverError');
  const until = now + barredFor;
  await db
    .insert(barredEmails)
    .values({hash, until})
    .onConflictDoUpdate({target: barredEmails.hash, set: {until}});
}

export async function refuseBarredEmail(
  {db, now}: Transaction,
  email: string,
): Promise<void> {
  const hash = await hashOf(db, email);
  const barred =
    hash &&
    (await db.$count(
      barredEmails,
      and(eq(barredEmails.hash, hash), gt(barredEmails.until, now)),
    ));
  enforce(barred ? {code: 'emailBarred', field: 'email'} : null);
}

export async function forgetOldBars({db, now}: Transaction): Promise<void> {
  await db.delete(barredEmails).where(lte(barredEmails.until, now));
}
