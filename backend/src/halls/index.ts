import {eq} from 'drizzle-orm';
import type {Feature} from '../platform/index.ts';
import {
  checkIns,
  hallCorrections,
  hallStars,
  hallSuggestions,
} from '../tables/index.ts';
import {routes} from './routes.ts';
import {addCities, addSampleHalls} from './seed.ts';
import {staffRoutes} from './staffRoutes.ts';
import {suggestionRoutes} from './suggestions.ts';

export const hallFeature: Feature = {
  routes: [...routes, ...staffRoutes, ...suggestionRoutes],

  async onStart({db}, engine) {
    await addCities(db);
    // PostgreSQL means production, where made-up halls come only on request.
    if (engine === 'embedded') {
      await addSampleHalls(db);
    }
  },

  async erase({db}, playerId) {
    for (const table of [
      hallStars,
      checkIns,
      hallCorrections,
      hallSuggestions,
    ]) {
      await db.delete(table).where(eq(table.playerId, playerId));
    }
  },
};
