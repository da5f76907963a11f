import {api, enforce, orRefuse, toIso, type StaffReport} from '@steka/core';
import {and, eq, isNull, ne, type SQL} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {read, write, type Db, type Route} from '../platform/index.ts';
import {summaryColumns, toPlayerSummary} from '../players/summary.ts';
import {timeKeyset, toTimePage} from '../platform/timeKeyset.ts';
import {playerReports, players} from '../tables/index.ts';
import {logStaffAction} from '../audit/log.ts';

const reporters = alias(players, 'reporter');

/** A reported player never sees the report, not even as a moderator. */
const notAbout = (moderatorId: string): SQL =>
  ne(playerReports.targetId, moderatorId);

export const openReports = (moderatorId: string): SQL | undefined =>
  and(isNull(playerReports.closedAt), notAbout(moderatorId));

export async function loadReports(
  db: Db,
  moderatorId: string,
  which: SQL | undefined,
  first: 'oldest' | 'newest',
  cursor?: string,
): Promise<StaffReport[]> {
  const {id, reason, context, text, appVersion, createdAt} = playerReports;
  const {beyond, order, limit} = timeKeyset(first, [createdAt, id], cursor);
  const rows = await db
    .select({
      report: {id, reason, context, text, appVersion, createdAt},
      closedAt: playerReports.closedAt,
      reporter: summaryColumns(reporters),
      target: summaryColumns(players),
    })
    .from(playerReports)
    .innerJoin(reporters, eq(reporters.id, playerReports.reporterId))
    .innerJoin(players, eq(players.id, playerReports.targetId))
    .where(and(which, beyond))
    .orderBy(...order)
    .limit(limit);
  return rows.map(({report, closedAt, reporter, target}) => ({
    ...report,
    createdAt: toIso(report.createdAt),
    reporter: toPlayerSummary(reporter),
    target: toPlayerSummary(target),
    open: closedAt === null,
    own: reporter.id === moderatorId,
  }));
}

export const reportRoutes: Route[] = [
  read(api.staffReports, async ({db, caller, query}) =>
    toTimePage(
      await loadReports(
        db,
        caller.id,
        openReports(caller.id),
        'oldest',
        query.cursor,
      ),
      report => report.createdAt,
    ),
  ),

  write(api.closeReport, async ({tx, caller, params, body}) => {
    const thisOne = and(eq(playerReports.id, params.id), notAbout(caller.id));
    const [row] = await tx.db
      .select()
      .from(playerReports)
      .where(thisOne)
      .for('update');
    const report = orRefuse(row, 'notFound');
    enforce(report.reporterId === caller.id ? 'ownCase' : null);
    enforce(report.closedAt === null ? null : 'alreadyDone');
    await tx.db.update(playerReports).set({closedAt: tx.now}).where(thisOne);
    await logStaffAction(tx, {
      moderatorId: caller.id,
      action: 'reportClosed',
      playerId: report.targetId,
      reason: body.reason,
    });
    return {};
  }),
];
