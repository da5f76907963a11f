import {api} from '@steka/core';
import {read, type Feature} from '../platform/index.ts';
import {indexName} from './nameIndex.ts';
import {erasePastCategories} from './pastCategories.ts';
import {searchPlayers} from './search.ts';

export const playerSearch: Feature = {
  routes: [
    read(api.searchPlayers, ({db, caller, query}) =>
      searchPlayers(db, caller.id, query),
    ),
  ],
  async erase(tx, playerId) {
    await indexName(tx, playerId, '');
    await erasePastCategories(tx, playerId);
  },
};
