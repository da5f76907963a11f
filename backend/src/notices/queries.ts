import {
  announcementKinds,
  toIso,
  unblockableKinds,
  type Instant,
  type Notice,
} from '@steka/core';
import {
  and,
  count,
  desc,
  eq,
  getTableColumns,
  gte,
  inArray,
  isNull,
  lt,
  lte,
  not,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import {prepared, type Db} from '../platform/index.ts';
import {visibleTo} from '../players/visibility.ts';
import {hallSummaryColumns, toHallSummary} from '../tables/hallSummary.ts';
import {halls, matches, notices, players} from '../tables/index.ts';

const actorSeen = visibleTo(notices.playerId, notices.actorId);

/** A block also hides the notices that were sent before it. */
const shown = or(
  isNull(notices.actorId),
  inArray(notices.kind, [...unblockableKinds]),
  actorSeen,
);

/** Whatever the blocks, a player must be able to tell which of their own matches a notice means. */
const matchShown = or(
  eq(notices.playerId, matches.hostId),
  eq(notices.playerId, matches.opponentId),
  eq(notices.playerId, matches.challengedId),
  visibleTo(notices.playerId, matches.hostId),
);

const selectNotices = (db: Db, ...conditions: SQL[]) =>
  db
    .select({
      ...getTableColumns(notices),
      actor: {id: players.id, displayName: players.displayName},
      match: {game: matches.game, startAt: matches.startAt},
      hall: hallSummaryColumns,
    })
    .from(notices)
    .leftJoin(
      players,
      and(eq(players.id, notices.actorId), not(players.deleted), actorSeen),
    )
    .leftJoin(matches, and(eq(matches.id, notices.matchId), matchShown))
    .leftJoin(
      halls,
      eq(halls.id, sql`coalesce(${notices.hallId}, ${matches.hallId})`),
    )
    .where(and(shown, ...conditions));

export type NoticeRow = Awaited<ReturnType<typeof selectNotices>>[number];

export const selectInbox = (
  db: Db,
  page: {playerId: string; before: number; limit: number},
): Promise<NoticeRow[]> =>
  selectNotices(
    db,
    eq(notices.playerId, page.playerId),
    lt(notices.serial, page.before),
  )
    .orderBy(desc(notices.serial))
    .limit(page.limit)
    .prepare('selectInbox')
    .execute();

/** The newest first, but new games after all else, so that they never crowd out the player's own matters. */
export const selectUnread = (
  db: Db,
  {playerId, since, limit}: {playerId: string; since: Instant; limit: number},
): Promise<NoticeRow[]> =>
  selectNotices(
    db,
    eq(notices.playerId, playerId),
    not(notices.read),
    gte(notices.createdAt, since),
  )
    .orderBy(
      inArray(notices.kind, [...announcementKinds]),
      desc(notices.serial),
    )
    .limit(limit);

export const selectBatch = (
  db: Db,
  batch: {playerIds: string[]; batchId: string; firstSerial: number},
): Promise<NoticeRow[]> =>
  selectNotices(
    db,
    // One parameter, however many players are connected.
    sql`${notices.playerId} = any(${sql.param(batch.playerIds)}::uuid[])`,
    gte(notices.serial, batch.firstSerial),
    eq(notices.batchId, batch.batchId),
  )
    .orderBy(notices.serial)
    .prepare('selectNoticeBatch')
    .execute();

export const selectNoticesBySerial = (
  db: Db,
  playerId: string,
  serials: number[],
): Promise<NoticeRow[]> =>
  selectNotices(
    db,
    eq(notices.playerId, playerId),
    inArray(notices.serial, serials),
  ).orderBy(notices.serial);

/** Gives no row if the notice is not this player's. */
export async function markRead(
  db: Db,
  {
    playerId,
    upToId,
    matchId,
  }: {playerId: string; upToId: string; matchId: string | null},
): Promise<{serial: number}[]> {
  const own = eq(notices.playerId, playerId);
  const [last] = await db
    .select({serial: notices.serial})
    .from(notices)
    .where(and(own, eq(notices.id, upToId)))
    .orderBy(desc(notices.serial))
    .limit(1);
  if (last) {
    await db
      .update(notices)
      .set({read: true})
      .where(
        and(
          own,
          not(notices.read),
          lte(notices.serial, last.serial),
          matchId ? eq(notices.matchId, matchId) : undefined,
        ),
      );
  }
  return last ? [last] : [];
}

/** The badge shows "99+" long before this. */
const mostCounted = 1000;

/** It runs for each notice that is pushed, and building it takes longer than running it. */
const selectUnreadCounts = prepared<
  {playerIds: string[]},
  {id: string; count: number}
>('countUnreadNotices', db => {
  const unread = db
    .select({serial: notices.serial})
    .from(notices)
    .where(and(eq(notices.playerId, sql`reader.id`), not(notices.read), shown))
    .limit(mostCounted)
    .as('unread');
  return sql`select reader.id, ${db.select({count: count()}).from(unread)} as count
    from unnest(${sql.placeholder('playerIds')}::uuid[]) as reader (id)`;
});

export async function countUnreadOfEach(
  db: Db,
  playerIds: string[],
): Promise<Map<string, number>> {
  const rows = await selectUnreadCounts(db, {
    playerIds: [...new Set(playerIds)],
  });
  return new Map(rows.map(row => [row.id, row.count]));
}

export const countUnread = async (db: Db, playerId: string): Promise<number> =>
  (await countUnreadOfEach(db, [playerId])).get(playerId) ?? 0;

export function toNotice(row: NoticeRow): Notice {
  const {id, kind, matchId, read, detail, actor, match, hall} = row;
  return {
    id,
    kind,
    matchId,
    createdAt: toIso(row.createdAt),
    read,
    detail,
    actor,
    match: match &&
      hall && {
        game: row.game ?? match.game,
        startAt: toIso(row.startAt ?? match.startAt),
        hall: toHallSummary(hall),
      },
  };
}
