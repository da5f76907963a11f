import {api} from '@steka/core';
import {sql} from 'drizzle-orm';
import {read, type Subject} from '../platform/index.ts';
import {deletionRoute, profileRoutes} from './profile.ts';
import {resetRoutes} from './reset.ts';
import {endIdleSessions} from './sessions.ts';
import {signInRoutes} from './signIn.ts';

/** Takes the other subjects, since deleting an account erases it from each of them. */
export const accountSubject = (others: Subject[]): Subject => ({
  routes: [
    read(api.health, async ({db}) => {
      await db.execute(sql`select 1`);
      return {status: 'ok' as const};
    }),
    ...signInRoutes,
    ...profileRoutes,
    deletionRoute(others),
    ...resetRoutes,
  ],
  upkeep: endIdleSessions,
});
