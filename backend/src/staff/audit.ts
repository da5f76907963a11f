import {api, toIso, withoutPerson, type AuditEntry} from '@steka/core';
import {and, eq, sql, type SQL} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {hallSummaryColumns, toHallSummary} from '../tables/hallSummary.ts';
import {read, type Db, type Transaction} from '../platform/index.ts';
import {loadPerson} from '../players/load.ts';
import {summaryColumns, toPlayerSummary} from '../players/summary.ts';
import {timeKeyset, toTimePage} from '../platform/timeKeyset.ts';
import {halls, matchSides, players, staffActions} from '../tables/index.ts';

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
  const person = await loadPerson(db, playerId);
  const entry = {id: staffActions.id, reason: staffActions.reason};
  const entries = await db
    .select(entry)
    .from(staffActions)
    .where(eq(staffActions.playerId, playerId))
    .union(
      db
        .select(entry)
        .from(matchSides)
        .innerJoin(staffActions, eq(staffActions.matchId, matchSides.matchId))
        .where(eq(matchSides.playerId, playerId)),
    );
  for (const {id, reason} of entries) {
    await db
      .update(staffActions)
      .set({reason: withoutPerson(reason, person)})
      .where(eq(staffActions.id, id));
  }
}
