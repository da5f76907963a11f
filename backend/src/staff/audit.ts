import {api, toIso, type AuditEntry} from '@steka/core';
import {and, eq, sql, type SQL} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {hallSummaryColumns, toHallSummary} from '../halls/summary.ts';
import {read, type Db, type Transaction} from '../platform/index.ts';
import {summaryColumns, toPlayerSummary} from '../players/summary.ts';
import {timeKeyset, toTimePage} from '../records/timeKeyset.ts';
import {halls, players, staffActions} from '../tables/index.ts';

export type NewEntry = Omit<typeof staffActions.$inferInsert, 'id' | 'at'> & {
  moderatorId: string | null;
};

/** Call it in the transaction of the action itself, so that neither is stored without the other. */
export async function logStaffAction(
  tx: Transaction,
  entry: NewEntry,
): Promise<void> {
  await tx.db.insert(staffActions).values({...entry, at: tx.now});
}

const moderators = alias(players, 'moderator');

/** The latest entries that fit, newest first. */
export async function loadLog(
  db: Db,
  which: SQL,
  cursor?: string,
): Promise<AuditEntry[]> {
  const {id, at, action, reason, matchId} = staffActions;
  const {beyond, order, limit} = timeKeyset('newest', [at, id], cursor);
  const rows = await db
    .select({
      id,
      at,
      action,
      reason,
      matchId,
      moderator: summaryColumns(moderators),
      player: summaryColumns(players),
      hall: hallSummaryColumns,
    })
    .from(staffActions)
    .leftJoin(moderators, eq(moderators.id, staffActions.moderatorId))
    .leftJoin(players, eq(players.id, staffActions.playerId))
    .leftJoin(halls, eq(halls.id, staffActions.hallId))
    .where(and(which, beyond))
    .orderBy(...order)
    .limit(limit);
  return rows.map(row => ({
    ...row,
    at: toIso(row.at),
    moderator: row.moderator && toPlayerSummary(row.moderator),
    player: row.player && toPlayerSummary(row.player),
    hall: row.hall && toHallSummary(row.hall),
  }));
}

export const auditRoute = read(api.auditLog, async ({db, caller, query}) => {
  // A moderator is a player too, and a player never learns of a report on them.
  const tellsOfNoReport = sql`(${staffActions.action}, ${staffActions.playerId})
    is distinct from ('reportClosed', ${caller.id}::uuid)`;
  const entries = await loadLog(db, tellsOfNoReport, query.cursor);
  return toTimePage(entries, entry => entry.at);
});

/** The log holds people by id, but a moderator may have typed a name or an email into a reason. */
export async function eraseFromReasons(
  {db}: Transaction,
  playerId: string,
): Promise<void> {
  const unnamed = (text: SQL): SQL =>
    sql`replace(replace(${text}, p.email, '…'), p.display_name, '…')`;
  const theirMatches = sql`array(select match_id from match_sides where player_id = ${playerId})`;
  await db.execute(sql`update staff_actions a set reason = ${unnamed(sql`a.reason`)} from players p
    where p.id = ${playerId} and (a.player_id = ${playerId} or a.match_id = any(${theirMatches}))`);
  await db.execute(sql`update matches m
    set decision = jsonb_set(decision, '{reason}', to_jsonb(${unnamed(sql`decision ->> 'reason'`)})) from players p
    where p.id = ${playerId} and m.id = any(${theirMatches}) and decision is not null`);
}
