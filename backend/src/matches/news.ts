import {
  api,
  isNews,
  limits,
  mailRules,
  mayStillPlay,
  newsLasts,
  type Category,
  type Notice,
} from '@steka/core';
import {selectUnread, toNotice, type NoticeRow} from '../notices/queries.ts';
import {read, type Db} from '../platform/index.ts';
import {loadMatches, type LoadedMatch} from './load.ts';

interface LateNotice {
  row: NoticeRow & {category: Category};
  whole: LoadedMatch | undefined;
  /** As it should read now. */
  notice: Notice;
}

/** For notices that reach their player late, by when the match may have changed. */
export async function withMatches(
  db: Db,
  {id: playerId, category}: {id: string; category: Category},
  rows: NoticeRow[],
): Promise<LateNotice[]> {
  const matchIds = new Set(rows.flatMap(({matchId}) => matchId ?? []));
  const wholes = await loadMatches(db, [...matchIds], playerId);
  return rows.map(row => {
    const whole = wholes.find(({match}) => match.id === row.matchId);
    const presentTerms =
      whole && mayStillPlay(whole, playerId)
        ? {
            game: whole.match.game,
            startAt: whole.match.startAt,
            hall: whole.hall,
          }
        : {};
    return {
      row: {...row, category},
      whole,
      notice: toNotice({...row, ...presentTerms}),
    };
  });
}

const isNewGame = ({row}: LateNotice): boolean =>
  mailRules[row.kind]?.group === 'newGames';

/** What a phone asks for when it wakes with the app closed. */
export const newsRoute = read(api.myNews, async ({db, caller, now}) => {
  const unread = await selectUnread(db, {
    playerId: caller.id,
    since: now - newsLasts,
    limit: limits.pageSize,
  });
  const news = (await withMatches(db, caller, unread))
    .filter(({row, whole}) => isNews(row, whole, now))
    .sort((one, other) => other.row.serial - one.row.serial);
  const surplus = news.filter(isNewGame).slice(limits.newGamesShownAtOnce);
  const items = news.filter(one => !surplus.includes(one));
  return {items: items.map(({notice}) => notice), next: null};
});
