import {api, isNews, limits} from '@steka/core';
import {selectInbox, toNotice} from '../notices/queries.ts';
import {read} from '../platform/index.ts';
import {loadMatches} from './load.ts';

/** What a phone asks for when it wakes with the app closed. */
export const newsRoute = read(api.myNews, async ({db, caller, now}) => {
  const latest = await selectInbox(db, {
    playerId: caller.id,
    before: Number.MAX_SAFE_INTEGER,
    limit: limits.pageSize,
  });
  const unread = latest.filter(({read: seen}) => !seen);
  const matchIds = new Set(unread.flatMap(({matchId}) => matchId ?? []));
  const wholes = await loadMatches(db, [...matchIds], caller.id);
  const items = unread.filter(row =>
    isNews(
      row,
      wholes.find(({match}) => match.id === row.matchId),
      now,
    ),
  );
  return {items: items.map(toNotice), next: null};
});
