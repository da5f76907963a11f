import {api} from '@steka/core';
import {deleteRowsOf, read, type Feature} from '../platform/index.ts';
import {pastCategories} from '../tables/index.ts';
import {indexName, planReindex, reindexOutdated} from './nameIndex.ts';
import {searchPlayers} from './search.ts';

export const playerSearch: Feature = {
  routes: [
    read(api.searchPlayers, ({db, caller, query}) =>
      searchPlayers(db, caller.id, query),
    ),
  ],
  timers: {reindexNames: reindexOutdated},
  onStart: planReindex,
  // During an upgrade, a process of the older release may still have stored some.
  upkeep: planReindex,
  async erase(tx, playerId) {
    await indexName(tx, playerId, '');
    await deleteRowsOf(tx, playerId, pastCategories.playerId);
  },
};
