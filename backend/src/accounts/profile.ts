import {api, enforce, formerPlayer, type Refusal} from '@steka/core';
import {leaveMatches} from '../matches/service.ts';
import {
  dropCachedSessions,
  read,
  refund,
  slowWrite,
  spend,
  write,
  type Caller,
  type Route,
  type Store,
  type Subject,
  type Work,
} from '../platform/index.ts';
import {indexName} from '../players/nameIndex.ts';
import {screen} from '../screening/index.ts';
import {allowances} from './allowances.ts';
import {hashPassword, isPassword} from './passwords.ts';
import {
  loadAccount,
  lockAccount,
  requireCity,
  toMe,
  updateAccount,
} from './queries.ts';
import {withdrawResetLink} from './resetLinks.ts';
import {endAllSessions, endOtherSessions} from './sessions.ts';

const wrongPassword: Refusal = {code: 'wrongPassword', field: 'password'};

/** Gives the check to run in the transaction, that the password is still this one. */
async function confirmPassword(
  store: Store,
  {id, sessionId}: Caller,
  password: string,
): Promise<(work: Work) => Promise<void>> {
  const {passwordHash} = await store.work(async work => {
    await spend(work, allowances.guessesBySession, sessionId);
    return loadAccount(work.db, id);
  });
  enforce((await isPassword(passwordHash, password)) ? null : wrongPassword);
  return async work => {
    const current = await lockAccount(work, id);
    enforce(current.passwordHash === passwordHash ? null : wrongPassword);
    await refund(work, allowances.guessesBySession, sessionId);
  };
}

export const profileRoutes: Route[] = [
  read(api.me, async ({db, caller}) => toMe(await loadAccount(db, caller.id))),

  write(api.editProfile, async ({work, caller, body}) => {
    screen({displayName: body.displayName});
    if (body.cityId) {
      await requireCity(work.db, body.cityId);
    }
    const {displayName, cityId, category, locale} = await lockAccount(
      work,
      caller.id,
    );
    const account = await updateAccount(work, caller.id, {
      displayName,
      cityId,
      category,
      locale,
      ...body,
    });
    if (account.displayName !== displayName) {
      await indexName(work, caller.id, account.displayName);
    }
    dropCachedSessions(work, caller.id);
    return toMe(account);
  }),

  slowWrite(api.changePassword, async ({store, caller, body}) => {
    const recheck = await confirmPassword(store, caller, body.password);
    const passwordHash = await hashPassword(body.newPassword);
    return async work => {
      await recheck(work);
      await updateAccount(work, caller.id, {passwordHash});
      await withdrawResetLink(work, caller.id);
      await endOtherSessions(work, caller.id, caller.sessionId);
      return {};
    };
  }),
];

export const deletionRoute = (others: Subject[]): Route =>
  slowWrite(api.deleteAccount, async ({store, caller, body}) => {
    const recheck = await confirmPassword(store, caller, body.password);
    return async work => {
      // First, since it takes the players' locks in their order.
      await leaveMatches(work, caller.id);
      await recheck(work);
      for (const {erase} of others) {
        await erase?.(work, caller.id);
      }
      await withdrawResetLink(work, caller.id);
      await endAllSessions(work, caller.id);
      await updateAccount(work, caller.id, {
        deleted: true,
        email: null,
        passwordHash: null,
        displayName: formerPlayer.en,
        cityId: null,
        category: 'E',
        locale: 'en',
        role: 'player',
      });
      return {};
    };
  });
