import {api} from '@steka/core';
import {deleteRowsOf, read, type Feature} from '../platform/index.ts';
import {pastCategories} from '../tables/index.ts';
import {indexName, reindexing} from './nameIndex.ts';
import {searchPlayers} from './search.ts';

export const playerSearch: Feature = {
  routes: [
    read(api.searchPlayers, ({db, caller, query}) =>
      searchPlayers(db, caller.id, query),
    ),
  ],
  ...reindexing,
  async erase(tx, playerId) {
    await indexName(tx, playerId, '');
    await deleteRowsOf(tx, playerId, pastCategories.playerId);
  },
};
