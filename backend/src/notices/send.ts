import {randomUUID} from 'node:crypto';
import {unblockableKinds, type NewNotice} from '@steka/core';
import {sql, type SQLWrapper} from 'drizzle-orm';
import {prepared, type Transaction} from '../platform/index.ts';
import {visibleTo} from '../players/visibility.ts';
import {queueNoticeMail} from './queueMail.ts';

type Stored = {first: number | null};

// Both inserts are plain SQL. Every change to a match runs one of them, for up to thousands of players, and it must
// stay a single statement that gives back one number: `npm run bench -- stars` measures it.
const insertNotices = prepared<
  {list: string; batchId: string; now: number},
  Stored
>(
  'insertNotices',
  sql`with stored as (
      insert into notices (player_id, kind, match_id, actor_id, detail, start_at, hall_id, game, batch_id, created_at)
      select "playerId", kind, "matchId", "actorId", detail, m.start_at, m.hall_id, m.game,
        ${sql.placeholder('batchId')}::uuid, ${sql.placeholder('now')}::bigint
      from rows from (json_to_recordset(${sql.placeholder('list')}::text::json)
        as ("playerId" uuid, kind text, "matchId" uuid, "actorId" uuid, detail text)) with ordinality as given
        left join matches m on m.id = "matchId"
      where not (select deleted from players where id = "playerId")
        and ("actorId" is null or kind = any(${sql.param(unblockableKinds)}::text[])
          or ${visibleTo(sql`"playerId"`, sql`"actorId"`)})
      order by ordinality
      returning serial)
    select min(serial) as first from stored`,
);

function announce(
  tx: Transaction,
  batchId: string,
  [stored]: Stored[],
  playerIds: string[] | null,
): void {
  if (stored?.first) {
    tx.publish({
      kind: 'notices',
      batchId,
      firstSerial: stored.first,
      playerIds,
    });
  }
}

/** Stores the notices, in this order. They are pushed once the transaction has committed. */
export function sendNotices(tx: Transaction, list: NewNotice[]): void {
  if (list.length > 0) {
    const batchId = randomUUID();
    const playerIds = [...new Set(list.map(one => one.playerId))];
    tx.meanwhile(
      insertNotices(tx.db, {
        list: JSON.stringify(list),
        batchId,
        now: tx.now,
      }).then(stored => announce(tx, batchId, stored, playerIds)),
    );
    queueNoticeMail(tx, batchId);
  }
}

/**
 * Tells everyone whom a query names, in one statement. Its two columns are the player's id and the kind of notice.
 * A player who is named twice gets one notice, and the actor none.
 */
export async function sendNoticeToAll(
  tx: Transaction,
  recipients: SQLWrapper,
  {matchId, actorId}: {matchId: string; actorId: string},
): Promise<void> {
  const batchId = randomUUID();
  const {rows} = await tx.db.execute<Stored>(
    sql`with stored as (
        insert into notices (player_id, kind, match_id, actor_id, start_at, hall_id, game, batch_id, created_at)
        select player_id, min(kind), m.id, ${actorId}::uuid, m.start_at, m.hall_id, m.game, ${batchId}::uuid, ${tx.now}::bigint
        from (${recipients.getSQL()}) as named (player_id, kind) join matches m on m.id = ${matchId}
        where player_id <> ${actorId} and ${visibleTo(actorId, sql`player_id`)}
        group by player_id, m.id
        returning serial)
      select min(serial) as first from stored`,
  );
  queueNoticeMail(tx, batchId);
  announce(tx, batchId, rows, null);
}
