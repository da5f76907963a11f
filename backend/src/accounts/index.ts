import {api} from '@steka/core';
import {sql} from 'drizzle-orm';
import {closeKey, read, write, type Feature} from '../platform/index.ts';
import {forgetOldBars} from './barredEmails.ts';
import {deletionRoute, profileRoutes} from './profile.ts';
import {resetRoutes} from './reset.ts';
import {accountCouriers} from './couriers.ts';
import {emailRoutes} from './email.ts';
import {endIdleSessions} from './sessions.ts';
import {signInRoutes} from './signIn.ts';

/** Takes the other features, since deleting an account erases it from each of them. */
export const accountFeature = (others: Feature[]): Feature => ({
  routes: [
    read(api.health, async ({db}) => {
      await db.execute(sql`select 1`);
      return {status: 'ok' as const};
    }),
    write(api.closeWrite, async ({tx, caller, body}) => ({
      done: await closeKey(tx, caller.id, body.key),
    })),
    ...signInRoutes,
    ...profileRoutes,
    deletionRoute(others),
    ...resetRoutes,
    ...emailRoutes,
  ],
  couriers: accountCouriers,
  async upkeep(tx) {
    await endIdleSessions(tx);
    await forgetOldBars(tx);
  },
});
