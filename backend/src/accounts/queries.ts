import {enforce, orRefuse, type Me} from '@steka/core';
import {and, eq, type SQL} from 'drizzle-orm';
import type {Db, Transaction} from '../platform/index.ts';
import {cities, players} from '../tables/index.ts';

export type Account = typeof players.$inferSelect;

export function toMe(account: Account, {canMail}: {canMail: boolean}): Me {
  const {id, email, displayName, cityId, category, locale, role, suspended} =
    account;
  const {emailVerified, pendingEmail, mutedGroups} = account;
  return {
    id,
    email: email ?? '',
    displayName,
    cityId: cityId ?? '',
    category,
    locale,
    role,
    suspended,
    suspensionReason: account.suspensionReason,
    canMail,
    emailVerified,
    pendingEmail,
    mutedGroups,
  };
}

export const addressToVerify = (account: Account): string | null =>
  account.pendingEmail ?? (account.emailVerified ? null : account.email);

export async function findByEmail(
  db: Db,
  email: string,
): Promise<Account | undefined> {
  const [account] = await db
    .select()
    .from(players)
    .where(eq(players.email, email));
  return account;
}

const living = (id: string): SQL | undefined =>
  and(eq(players.id, id), eq(players.deleted, false));

const onlyAccount = ([account]: Account[]): Account =>
  orRefuse(account, 'signInNeeded');

export async function loadAccount(db: Db, id: string): Promise<Account> {
  return onlyAccount(await db.select().from(players).where(living(id)));
}

export async function lockAccount(
  {db}: Transaction,
  id: string,
): Promise<Account> {
  return onlyAccount(
    await db.select().from(players).where(living(id)).for('no key update'),
  );
}

export async function updateAccount(
  {db, publish}: Transaction,
  id: string,
  change: Partial<Account>,
): Promise<Account> {
  if (change.displayName || change.category || change.cityId) {
    publish({kind: 'profile', playerId: id});
  }
  return onlyAccount(
    await db.update(players).set(change).where(living(id)).returning(),
  );
}

export async function requireCity(db: Db, cityId: string): Promise<void> {
  const known = await db.$count(cities, eq(cities.id, cityId));
  enforce(known ? null : {code: 'unknownCity', field: 'cityId'});
}
