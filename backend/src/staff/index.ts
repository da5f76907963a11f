import {api} from '@steka/core';
import {eq, isNotNull} from 'drizzle-orm';
import {read, type Feature} from '../platform/index.ts';
import {
  hallCorrections,
  hallSuggestions,
  matches,
  playerReports,
} from '../tables/index.ts';
import {accountRoutes} from './accounts.ts';
import {auditRoute, eraseFromReasons} from './audit.ts';
import {caseRoutes} from './cases.ts';
import {lookUpRoutes} from './lookUp.ts';
import {openReports, reportRoutes} from './reports.ts';

const queuesRoute = read(api.staffQueues, async ({db, caller}) => ({
  cases: await db.$count(matches, isNotNull(matches.caseOpenedAt)),
  reports: await db.$count(playerReports, openReports(caller.id)),
  corrections:
    (await db.$count(hallCorrections, eq(hallCorrections.state, 'open'))) +
    (await db.$count(hallSuggestions, eq(hallSuggestions.state, 'open'))),
}));

export const staffFeature: Feature = {
  routes: [
    queuesRoute,
    ...caseRoutes,
    ...reportRoutes,
    ...lookUpRoutes,
    ...accountRoutes,
    auditRoute,
  ],
  erase: eraseFromReasons,
};
