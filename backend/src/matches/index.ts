import type {Feature} from '../platform/index.ts';
import {eraseFromMatches} from './erase.ts';
import {followHalls} from './hallChanges.ts';
import {onMatchSignal} from './live.ts';
import {runHostBookedTimer, runMatchTimer} from './commands.ts';
import {newsRoute} from './news.ts';
import {requestRoutes} from './requestRoutes.ts';
import {resultRoutes} from './resultRoutes.ts';
import {matchRoutes} from './routes.ts';

export const matchFeature: Feature = {
  routes: [...matchRoutes, ...requestRoutes, ...resultRoutes, newsRoute],
  timers: {
    match: runMatchTimer,
    hostBooked: runHostBookedTimer,
    // Set by the migration for halls that were retired before that ended their posts.
    hall: (tx, hallId) => followHalls(tx, [hallId]),
  },
  onSignal: onMatchSignal,
  erase: eraseFromMatches,
};
