import type {Role} from '@steka/core';
import {
  dropCachedSessions,
  OperatorError,
  type Transaction,
} from '../platform/index.ts';
import {players} from '../tables/index.ts';
import {
  findByEmail,
  lockAccount,
  updateAccount,
  type Account,
} from './queries.ts';
import {withdrawResetLink} from './resetLinks.ts';

async function lockByEmail(
  tx: Transaction,
  email: string,
): Promise<Account | undefined> {
  const account = await findByEmail(tx.db, email);
  return account && lockAccount(tx, account.id);
}

/** False if the email has no account. */
export async function setRole(
  tx: Transaction,
  email: string,
  role: Role,
): Promise<boolean> {
  const account = await lockByEmail(tx, email);
  if (!account) {
    return false;
  }
  if (role === 'moderator') {
    // Nobody can lift a moderator's suspension.
    if (account.suspended) {
      throw new OperatorError(
        `${email} is suspended. Lift the suspension in the console first.`,
      );
    }
    // Whoever issued the link for a player must not get a moderator's account by it.
    await withdrawResetLink(tx, account.id);
  }
  await updateAccount(tx, account.id, {role});
  dropCachedSessions(tx, account.id);
  return true;
}

/** A player's password is reset from the console instead, which logs who did it and why. */
export async function lockModerator(
  tx: Transaction,
  email: string,
): Promise<Account> {
  const account = await lockByEmail(tx, email);
  if (account?.role !== 'moderator') {
    throw new OperatorError(
      `${email} is not a moderator. A player gets a reset link from the console.`,
    );
  }
  return account;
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
