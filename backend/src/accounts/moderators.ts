import type {Role} from '@steka/core';
import {dropCachedSessions, type Work} from '../platform/index.ts';
import {players} from '../tables/index.ts';
import {findByEmail, updateAccount} from './queries.ts';

/** False if the email has no account. */
export async function setRole(
  work: Work,
  email: string,
  role: Role,
): Promise<boolean> {
  const account = await findByEmail(work.db, email);
  if (account) {
    await updateAccount(work, account.id, {role});
    dropCachedSessions(work, account.id);
  }
  return account !== undefined;
}

/** An account for the console alone. Its name is not indexed, so players do not find it. */
export async function addModerator(
  work: Work,
  account: {email: string; displayName: string; passwordHash: string},
): Promise<void> {
  await work.db.insert(players).values({
    ...account,
    role: 'moderator',
    cityId: 'athens',
    category: 'E',
    locale: 'en',
    createdAt: work.now,
  });
}
