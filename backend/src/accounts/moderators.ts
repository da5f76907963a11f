import type {Role} from '@steka/core';
import {dropCachedSessions, type Transaction} from '../platform/index.ts';
import {players} from '../tables/index.ts';
import {findByEmail, updateAccount} from './queries.ts';

/** False if the email has no account. */
export async function setRole(
  tx: Transaction,
  email: string,
  role: Role,
): Promise<boolean> {
  const account = await findByEmail(tx.db, email);
  if (account) {
    await updateAccount(tx, account.id, {role});
    dropCachedSessions(tx, account.id);
  }
  return account !== undefined;
}

/** An account for the console alone. Its name is not indexed, so players do not find it. */
export async function addModerator(
  tx: Transaction,
  account: {email: string; displayName: string; passwordHash: string},
): Promise<void> {
  await tx.db.insert(players).values({
    ...account,
    role: 'moderator',
    cityId: 'athens',
    category: 'E',
    locale: 'en',
    createdAt: tx.now,
  });
}
