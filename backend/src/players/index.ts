import {api} from '@steka/core';
import {read, type Subject} from '../platform/index.ts';
import {indexName} from './nameIndex.ts';
import {searchPlayers} from './search.ts';

export const playerSearch: Subject = {
  routes: [
    read(api.searchPlayers, ({db, caller, query}) =>
      searchPlayers(db, caller.id, query),
    ),
  ],
  erase: (work, playerId) => indexName(work, playerId, ''),
};
