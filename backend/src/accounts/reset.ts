import {api} from '@steka/core';
import {
  queueMail,
  refund,
  slowWrite,
  spend,
  write,
  type Route,
  type Transaction,
} from '../platform/index.ts';
import {allowances, guessesOf, mailboxOf} from './allowances.ts';
import {hashPassword} from './passwords.ts';
import {
  findByEmail,
  loadAccount,
  lockAccount,
  updateAccount,
  type Account,
} from './queries.ts';
import {ownerOfResetLink, withdrawResetLink} from './resetLinks.ts';
import {endSessions} from './sessions.ts';
import {cancelEmailChange} from './verification.ts';

/** It answers the same, and as quickly, whether or not the email has an account. */
const askReset = slowWrite(
  api.askPasswordReset,
  async ({store, body, address}) => {
    await store.transaction(tx =>
      spend(tx, allowances.resetsByAddress, address),
    );
    return async tx => {
      if (!tx.canMail) {
        return {byMail: false};
      }
      await spend(tx, allowances.resetMailsByAccount, body.email);
      await spend(tx, allowances.resetMailsByMailbox, mailboxOf(body.email));
      const account = await findByEmail(tx.db, body.email);
      if (account) {
        await queueMail(tx, account.id, 'reset', body.email);
      }
      return {byMail: true};
    };
  },
);

/** For a locked account whose owner has forgotten the password. Whatever the old one had opened or begun ends. */
export async function replacePassword(
  tx: Transaction,
  account: Account,
  passwordHash: string,
): Promise<void> {
  await cancelEmailChange(tx, account);
  await withdrawResetLink(tx, account.id);
  await updateAccount(tx, account.id, {passwordHash});
  await endSessions(tx, account.id);
}

const checkLink = write(api.checkResetLink, async ({tx, body}) => {
  await ownerOfResetLink(tx.db, body.token, tx.now);
});

const finishReset = slowWrite(
  api.resetPassword,
  async ({store, body, address}) => {
    const playerId = await ownerOfResetLink(
      store.db,
      body.token,
      store.clock(),
    );
    const passwordHash = await hashPassword(body.newPassword);
    return async tx => {
      // Whoever has just guessed at their own password can sign in with the new one at once.
      const {email} = await loadAccount(tx.db, playerId);
      for (const [allowance, key] of guessesOf(email ?? '', address).slice(1)) {
        await refund(tx, allowance, key, allowance.max);
      }
      const account = await lockAccount(tx, playerId);
      // Of two uses at once, the second finds the link gone.
      await ownerOfResetLink(tx.db, body.token, tx.now);
      await replacePassword(tx, account, passwordHash);
    };
  },
);

export const resetRoutes: Route[] = [askReset, checkLink, finishReset];
