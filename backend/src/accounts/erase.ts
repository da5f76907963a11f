import {formerPlayer} from '@steka/core';
import type {Feature, Transaction} from '../platform/index.ts';
import {barEmail} from './barredEmails.ts';
import {updateAccount, type Account} from './queries.ts';
import {withdrawResetLink} from './resetLinks.ts';
import {endSessions} from './sessions.ts';

/** Removes a locked account's personal data from every feature. The player has left their matches already. */
export async function eraseAccount(
  tx: Transaction,
  {id, email, suspended}: Account,
  features: Feature[],
): Promise<void> {
  if (suspended && email) {
    await barEmail(tx, email);
  }
  for (const {erase} of features) {
    await erase?.(tx, id);
  }
  await withdrawResetLink(tx, id);
  await endSessions(tx, id);
  await updateAccount(tx, id, {
    deleted: true,
    email: null,
    emailVerified: false,
    pendingEmail: null,
    mutedGroups: [],
    passwordHash: null,
    displayName: formerPlayer.en,
    cityId: null,
    category: 'E',
    locale: 'en',
    role: 'player',
    suspensionReason: null,
  });
}
