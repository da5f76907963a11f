import {
  toIso,
  unblockableKinds,
  type Game,
  type Instant,
  type Notice,
  type NoticeKind,
} from '@steka/core';
import {sql, type SQL} from 'drizzle-orm';
import {toHallSummary, type HallSummaryRow} from '../tables/hallSummary.ts';
import {prepared, type Db} from '../platform/index.ts';
import {visibleTo} from '../players/visibility.ts';

export interface NoticeRow {
  id: string;
  serial: number;
  playerId: string;
  kind: NoticeKind;
  matchId: string | null;
  actorId: string | null;
  detail: string | null;
  read: boolean;
  createdAt: Instant;
  actor: Notice['actor'];
  match: {game: Game; startAt: Instant; hall: HallSummaryRow} | null;
}

const value = sql.placeholder;
const seen = (player: SQL): SQL => visibleTo(sql`notices.player_id`, player);

/** A block also hides the notices that were sent before it. */
const shown = sql`(notices.actor_id is null
  or notices.kind = any(${sql.param(unblockableKinds)}::text[])
  or ${seen(sql`notices.actor_id`)})`;

/** Whatever the blocks, a player must be able to tell which of their own matches a notice means. */
const matchShown = sql`(notices.player_id in (matches.host_id, matches.opponent_id, matches.challenged_id)
  or ${seen(sql`matches.host_id`)})`;

const selectNotices = sql`select notices.id, serial, player_id as "playerId", kind, match_id as "matchId",
    actor_id as "actorId", detail, read, notices.created_at as "createdAt",
    (select json_build_object('id', id, 'displayName', display_name) from players
      where id = notices.actor_id and not deleted and ${seen(sql`notices.actor_id`)}) as actor,
    (select json_build_object('game', game, 'startAt', start_at, 'hall',
        json_build_object('id', halls.id, 'name', name, 'cityId', halls.city_id, 'source', halls.source))
      from matches join halls on halls.id = matches.hall_id
      where matches.id = notices.match_id and ${matchShown}) as match
  from notices where ${shown}`;

export const selectInbox = prepared<
  {playerId: string; before: number; limit: number},
  NoticeRow
>(
  'selectInbox',
  sql`${selectNotices} and player_id = ${value('playerId')} and serial < ${value('before')}
    order by serial desc limit ${value('limit')}`,
);

export const selectBatch = prepared<
  {playerIds: string[]; batchId: string; firstSerial: number},
  NoticeRow
>(
  'selectNoticeBatch',
  sql`${selectNotices} and player_id = any(${value('playerIds')}::uuid[])
    and serial >= ${value('firstSerial')} and batch_id = ${value('batchId')} order by serial`,
);

const selectBySerial = prepared<
  {playerId: string; serials: number[]},
  NoticeRow
>(
  'selectNoticesBySerial',
  sql`${selectNotices} and player_id = ${value('playerId')} and serial = any(${value('serials')}::bigint[]) order by serial`,
);
export const selectNoticesBySerial = (
  db: Db,
  playerId: string,
  serials: number[],
) => selectBySerial(db, {playerId, serials});

/** Gives no row if the notice is not this player's. */
export const markRead = prepared<
  {playerId: string; upToId: string; matchId: string | null},
  unknown
>(
  'markNoticesRead',
  sql`with last as (select serial from notices where player_id = ${value('playerId')}
        and id = ${value('upToId')} order by serial desc limit 1),
      marked as (update notices set read = true
        where player_id = ${value('playerId')} and not read and serial <= (select serial from last)
          and (${value('matchId')}::uuid is null or match_id = ${value('matchId')}))
    select 1 from last`,
);

/** The badge shows "99+" long before this. */
const mostCounted = 1000;

const selectUnread = prepared<{playerId: string}, {count: number}>(
  'countUnreadNotices',
  sql`select count(*) from (select from notices
    where player_id = ${value('playerId')} and not read and ${shown} limit ${mostCounted}) as unread`,
);

export async function countUnread(db: Db, playerId: string): Promise<number> {
  const [row] = await selectUnread(db, {playerId});
  return row?.count ?? 0;
}

export function toNotice(row: NoticeRow): Notice {
  const {id, kind, matchId, read, detail, actor, match} = row;
  return {
    id,
    kind,
    matchId,
    createdAt: toIso(row.createdAt),
    read,
    detail,
    actor,
    match: match && {
      game: match.game,
      startAt: toIso(match.startAt),
      hall: toHallSummary(match.hall),
    },
  };
}
