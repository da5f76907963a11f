import {
  api,
  enforce,
  orRefuse,
  toIso,
  withoutPerson,
  type StaffReport,
} from '@steka/core';
import {and, eq, isNull, ne, or, type SQL} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {commentContext} from '../community/reports.ts';
import {read, write, type Db, type Route} from '../platform/index.ts';
import {summaryColumns, toPlayerSummary} from '../players/summary.ts';
import {timeKeyset, toTimePage} from '../platform/timeKeyset.ts';
import {playerReports, players} from '../tables/index.ts';
import {logStaffAction} from '../audit/log.ts';

const reporters = alias(players, 'reporter');

/** A moderator is a player too, who never sees a report on themselves, nor who wrote a comment on their card. */
const readableBy = (moderatorId: string): SQL | undefined =>
  and(
    ne(playerReports.targetId, moderatorId),
    or(
      ne(playerReports.reporterId, moderatorId),
      ne(playerReports.context, commentContext),
    ),
  );

export const openReports = (moderatorId: string): SQL | undefined =>
  and(isNull(playerReports.closedAt), readableBy(moderatorId));

export async function loadReports(
  db: Db,
  moderatorId: string,
  which: SQL | undefined,
  first: 'oldest' | 'newest',
  cursor?: string,
): Promise<StaffReport[]> {
  const {id, reason, context, text, evidence, appVersion, createdAt} =
    playerReports;
  const {beyond, order, limit} = timeKeyset(first, [createdAt, id], cursor);
  const rows = await db
    .select({
      report: {id, reason, context, text, evidence, appVersion, createdAt},
      closedAt: playerReports.closedAt,
      reporter: summaryColumns(reporters),
      target: summaryColumns(players),
    })
    .from(playerReports)
    .innerJoin(reporters, eq(reporters.id, playerReports.reporterId))
    .innerJoin(players, eq(players.id, playerReports.targetId))
    .where(and(which, readableBy(moderatorId), beyond))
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
        isNull(playerReports.closedAt),
        'oldest',
        query.cursor,
      ),
      report => report.createdAt,
    ),
  ),

  read(api.staffPlayerReports, async ({db, caller, params, query}) => {
    enforce(
      (await db.$count(players, eq(players.id, params.id))) ? null : 'notFound',
    );
    const reports = await loadReports(
      db,
      caller.id,
      eq(playerReports.targetId, params.id),
      'newest',
      query.cursor,
    );
    return toTimePage(reports, report => report.createdAt);
  }),

  write(api.closeReport, async ({tx, caller, params, body}) => {
    const thisOne = and(eq(playerReports.id, params.id), readableBy(caller.id));
    const [row] = await tx.db
      .select()
      .from(playerReports)
      .where(thisOne)
      .for('update');
    const report = orRefuse(row, 'notFound');
    enforce(report.reporterId === caller.id ? 'ownCase' : null);
    enforce(report.closedAt === null ? null : 'alreadyDone');
    // Of a deleted account nothing is kept once the report is closed.
    const targetLeft = await tx.db.$count(
      players,
      and(eq(players.id, report.targetId), eq(players.deleted, true)),
    );
    await (
      targetLeft
        ? tx.db.delete(playerReports)
        : tx.db.update(playerReports).set({closedAt: tx.now})
    ).where(thisOne);
    await logStaffAction(tx, {
      moderatorId: caller.id,
      action: 'reportClosed',
      playerId: report.targetId,
      reason:
        targetLeft && report.evidence
          ? withoutPerson(body.reason, {...report.evidence, email: null})
          : body.reason,
    });
  }),
];
