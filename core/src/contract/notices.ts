import * as z from 'zod';
import {games} from '../terms/games.ts';
import {noticeKinds} from '../terms/notices.ts';
import {player} from './endpoint.ts';
import {count, id, instant, page, pageQuery} from './fields.ts';
import {hallSummary} from './halls.ts';

export const notice = z
  .object({
    id,
    /** The server never sends `other`: a client reads a kind that it does not know as that. */
    kind: z.enum([...noticeKinds, 'other']),
    matchId: id.nullable(),
    createdAt: instant,
    read: z.boolean(),
    /** The message code, badge, title, hall’s id or other start that the kind speaks of. */
    detail: z.string().nullable(),
    /** Null where the clock caused it, or the player is deleted or hidden. */
    actor: z.object({id, displayName: z.string()}).nullable(),
    /** As it was when the notice was sent. Null where there is no match, or a block hides it. */
    match: z
      .object({game: z.enum(games), startAt: instant, hall: hallSummary})
      .nullable(),
  })
  .meta({id: 'Notice'});
export type Notice = z.output<typeof notice>;

export const noticeApi = {
  myNotices: player.get('/me/notices', {
    summary: 'The inbox, newest first',
    query: pageQuery,
    answer: page(notice),
  }),
  myNews: player.get('/me/news', {
    summary:
      'The latest notices that are unread and still true, with only a few new games, newest first',
    answer: page(notice),
  }),
  readNotices: player.post('/me/notices/read', {
    summary:
      'Mark this notice and all older ones as read, or only those of one match',
    body: z.object({upToId: id, matchId: id.optional()}),
    answer: z.object({unreadNotices: count}),
  }),
};
