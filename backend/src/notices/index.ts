import {api, days, enforce, limits} from '@steka/core';
import {lt, sql} from 'drizzle-orm';
import * as z from 'zod';
import {
  daysKept,
  decodeCursor,
  deleteRowsOf,
  read,
  toPage,
  write,
  type Feature,
} from '../platform/index.ts';
import {notices} from '../tables/index.ts';
import {
  countUnread,
  countUnreadOfEach,
  markRead,
  selectBatch,
  selectInbox,
  toNotice,
} from './queries.ts';

const keptFor = days(daysKept.notices);
const sweptAtOnce = 50_000;

const inboxCursor = z.tuple([z.int()]);

export const noticeFeature: Feature = {
  routes: [
    read(api.myNotices, async ({db, caller, query}) => {
      const [before] = decodeCursor(query.cursor, inboxCursor) ?? [
        Number.MAX_SAFE_INTEGER,
      ];
      const rows = await selectInbox(db, {
        playerId: caller.id,
        before,
        limit: limits.pageSize + 1,
      });
      const {items, next} = toPage(rows, limits.pageSize, row => [row.serial]);
      return {items: items.map(toNotice), next};
    }),
    write(api.readNotices, async ({tx, caller, body}) => {
      const {upToId, matchId = null} = body;
      const marked = await markRead(tx.db, {
        playerId: caller.id,
        upToId,
        matchId,
      });
      enforce(marked.length > 0 ? null : {code: 'notFound', field: 'upToId'});
      return {unreadNotices: await countUnread(tx.db, caller.id)};
    }),
  ],

  async onSignal(signal, hub, db) {
    if (signal.kind !== 'notices') {
      return;
    }
    // Every process hears the signal and tells its own sockets. A closed app is reached from stored rows, in mail/.
    const playerIds = signal.playerIds.filter(id => hub.hasPlayer(id));
    const rows =
      playerIds.length > 0 ? await selectBatch(db, {...signal, playerIds}) : [];
    if (rows.length === 0) {
      return;
    }
    const unread = await countUnreadOfEach(
      db,
      rows.map(({playerId}) => playerId),
    );
    for (const row of rows) {
      hub.toPlayer(row.playerId, {
        type: 'notice',
        notice: toNotice(row),
        unreadNotices: unread.get(row.playerId) ?? 0,
      });
    }
  },

  erase: (tx, playerId) => deleteRowsOf(tx, playerId, notices.playerId),

  async upkeep({db, now}) {
    const old = db
      .select({place: sql`ctid`})
      .from(notices)
      .where(lt(notices.createdAt, now - keptFor))
      .limit(sweptAtOnce);
    await db.delete(notices).where(sql`ctid = any(array${old})`);
  },
};
