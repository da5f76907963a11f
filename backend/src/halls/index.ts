import {deleteRowsOf, type Feature} from '../platform/index.ts';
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

  async erase(tx, playerId) {
    await deleteRowsOf(tx, playerId, hallStars.playerId);
    await deleteRowsOf(tx, playerId, checkIns.playerId);
    await deleteRowsOf(tx, playerId, hallCorrections.playerId);
    await deleteRowsOf(tx, playerId, hallSuggestions.playerId);
  },
};
