import {randomUUID} from 'node:crypto';
import {unblockableKinds, type NewNotice} from '@steka/core';
import {sql} from 'drizzle-orm';
import {prepared, type Transaction} from '../platform/index.ts';
import {visibleTo} from '../players/visibility.ts';
import {queueNoticeMail} from './queueMail.ts';

type Stored = {first: number | null};

// Plain SQL: every change to a match runs it, and it must stay a single statement that gives back one number.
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
  playerIds: string[],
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

/** What is left out is null. */
type Sent = Pick<NewNotice, 'playerId' | 'kind'> & Partial<NewNotice>;

/** Stores the notices, in this order. They are pushed once the transaction has committed. */
export function sendNotices(tx: Transaction, list: Sent[]): void {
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
