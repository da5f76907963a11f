import {api} from '@steka/core';
import {
  refund,
  sendMail,
  slowWrite,
  spend,
  type Route,
} from '../platform/index.ts';
import {allowances, guessesOf} from './allowances.ts';
import {hashPassword} from './passwords.ts';
import {
  findByEmail,
  loadAccount,
  lockAccount,
  updateAccount,
} from './queries.ts';
import {
  issueResetLink,
  ownerOfResetLink,
  withdrawResetLink,
} from './resetLinks.ts';
import {resetMail} from './resetMail.ts';
import {endAllSessions} from './sessions.ts';

/** It answers the same, and as quickly, whether or not the email has an account. */
const askReset = slowWrite(
  api.askPasswordReset,
  async ({store, body, address}) => {
    await store.work(work => spend(work, allowances.resetsByAddress, address));
    const {settings} = store;
    return async work => {
      if (!settings.SMTP_URL) {
        return {byMail: false};
      }
      await spend(work, allowances.resetMailsByAccount, body.email);
      const account = await findByEmail(work.db, body.email);
      if (account) {
        const mail = resetMail[account.locale](
          await issueResetLink(work, account.id),
        );
        work.afterCommit(() => sendMail(settings, {to: body.email, ...mail}));
      }
      return {byMail: true};
    };
  },
);

const finishReset = slowWrite(
  api.resetPassword,
  async ({store, body, address}) => {
    const playerId = await ownerOfResetLink(
      store.db,
      body.token,
      store.clock(),
    );
    const passwordHash = await hashPassword(body.newPassword);
    return async work => {
      // Whoever has just guessed at their own password can sign in with the new one at once.
      const {email} = await loadAccount(work.db, playerId);
      for (const [allowance, key] of guessesOf(email ?? '', address).slice(1)) {
        await refund(work, allowance, key, allowance.max);
      }
      await lockAccount(work, playerId);
      // Of two uses at once, the second finds the link gone.
      await ownerOfResetLink(work.db, body.token, work.now);
      await withdrawResetLink(work, playerId);
      await updateAccount(work, playerId, {passwordHash});
      await endAllSessions(work, playerId);
      return {};
    };
  },
);

export const resetRoutes: Route[] = [askReset, finishReset];
