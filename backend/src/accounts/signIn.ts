import {api, enforce, Refused} from '@steka/core';
import {eq} from 'drizzle-orm';
import {saveCitySearches} from '../community/searches.ts';
import {
  hasSpent,
  refund,
  slowWrite,
  spend,
  write,
  type Route,
} from '../platform/index.ts';
import {indexName} from '../players/nameIndex.ts';
import {players, sessions} from '../tables/index.ts';
import {allowances, guessesOf} from './allowances.ts';
import {refuseBarredEmail} from './barredEmails.ts';
import {screenName} from './names.ts';
import {hashPassword, isPassword} from './passwords.ts';
import {findByEmail, lockAccount, requireCity} from './queries.ts';
import {endSessions, endSurplusSessions, startSession} from './sessions.ts';
import {mailVerifyLink} from './verification.ts';

const signUp = slowWrite(api.signUp, async ({body, address}) => {
  const {password, hearOfGames, ...profile} = body;
  screenName(profile.displayName);

  const passwordHash = await hashPassword(password);
  return async tx => {
    await spend(tx, allowances.signUpsByAddress, address);
    await requireCity(tx.db, profile.cityId);
    const [account] = await tx.db
      .insert(players)
      .values({...profile, passwordHash, createdAt: tx.now})
      .onConflictDoNothing()
      .returning();
    if (!account) {
      throw new Refused({code: 'emailTaken', field: 'email'});
    }
    // After the insert, which has waited for any deletion that frees this email.
    await refuseBarredEmail(tx, profile.email);
    await indexName(tx, account.id, account.displayName);
    if (hearOfGames) {
      await saveCitySearches(tx, account.id, profile.cityId);
    }
    if (tx.canMail) {
      await mailVerifyLink(tx, account.id, profile.email);
    }
    await spend(tx, allowances.signInsFrom, `${account.id} ${address}`);
    return startSession(tx, account);
  };
});

const signIn = slowWrite(api.signIn, async ({store, body, address}) => {
  // Counted before the check, so that guesses sent all at once are limited too, and given back if it is right.
  const {account, guesses} = await store.transaction(async tx => {
    const known = await findByEmail(tx.db, body.email);
    const here = `${known?.id} ${address}`;
    const familiar = await hasSpent(tx, allowances.signInsFrom, here);
    const counts = guessesOf(body.email, address, familiar);
    for (const guess of counts) {
      await spend(tx, ...guess);
    }
    return {account: known, guesses: counts};
  });
  if (!(await isPassword(account?.passwordHash, body.password)) || !account) {
    throw new Refused('wrongSignIn');
  }
  return async tx => {
    for (const guess of guesses) {
      await refund(tx, ...guess);
    }
    const current = await lockAccount(tx, account.id);
    // A reset that came in between has ended all sessions, and this one must not slip past it.
    enforce(
      current.passwordHash === account.passwordHash ? null : 'wrongSignIn',
    );
    await endSurplusSessions(tx, account.id);
    await spend(tx, allowances.signInsFrom, `${account.id} ${address}`);
    return startSession(tx, current);
  };
});

export const signInRoutes: Route[] = [
  signUp,
  signIn,
  write(api.signOut, async ({tx, caller}) => {
    await endSessions(tx, caller.id, eq(sessions.id, caller.sessionId));
  }),
  write(api.registerPushToken, async () => {}),
];
