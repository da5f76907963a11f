import {api} from '@steka/core';
import {ne} from 'drizzle-orm';
import {leaveMatches} from '../matches/service.ts';
import {
  dropCachedSessions,
  read,
  slowWrite,
  write,
  type Route,
  type Feature,
} from '../platform/index.ts';
import {indexName} from '../players/nameIndex.ts';
import {keepPastCategory} from '../players/pastCategories.ts';
import {sessions} from '../tables/index.ts';
import {confirmPassword} from './confirmPassword.ts';
import {eraseAccount} from './erase.ts';
import {screenName} from './names.ts';
import {hashPassword} from './passwords.ts';
import {
  loadAccount,
  lockAccount,
  requireCity,
  toMe,
  updateAccount,
} from './queries.ts';
import {withdrawResetLink} from './resetLinks.ts';
import {endSessions} from './sessions.ts';
import {cancelEmailChange} from './verification.ts';

export const profileRoutes: Route[] = [
  read(api.me, async ({db, caller, canMail}) =>
    toMe(await loadAccount(db, caller.id), {canMail}),
  ),

  write(api.editProfile, async ({tx, caller, body}) => {
    if (body.cityId) {
      await requireCity(tx.db, body.cityId);
    }
    const {displayName, category} = await lockAccount(tx, caller.id);
    // With the name in it, the update is never empty.
    const account = await updateAccount(tx, caller.id, {displayName, ...body});
    if (account.category !== category) {
      await keepPastCategory(tx, caller.id, category);
    }
    if (account.displayName !== displayName) {
      screenName(account.displayName);
      await indexName(tx, caller.id, account.displayName);
    }
    dropCachedSessions(tx, caller.id);
    return toMe(account, tx);
  }),

  slowWrite(api.changePassword, async ({store, caller, body}) => {
    const recheck = await confirmPassword(store, caller, body.password);
    const passwordHash = await hashPassword(body.newPassword);
    return async tx => {
      await cancelEmailChange(tx, await recheck(tx));
      await updateAccount(tx, caller.id, {passwordHash});
      await withdrawResetLink(tx, caller.id);
      await endSessions(tx, caller.id, ne(sessions.id, caller.sessionId));
    };
  }),
];

export const deletionRoute = (others: Feature[]): Route =>
  slowWrite(api.deleteAccount, async ({store, caller, body}) => {
    const recheck = await confirmPassword(store, caller, body.password);
    return async tx => {
      // First, since it takes the players' locks in their order.
      await leaveMatches(tx, caller.id, {deleted: true});
      await eraseAccount(tx, await recheck(tx), others);
    };
  });
