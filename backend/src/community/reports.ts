import {randomUUID} from 'node:crypto';
import {api, days, fields, limits, orRefuse, type Evidence} from '@steka/core';
import {and, desc, eq, isNotNull, isNull, or, sql} from 'drizzle-orm';
import {spend, write, type Db, type Transaction} from '../platform/index.ts';
import {matches, playerReports, players, ratings} from '../tables/index.ts';
import {lockMembers} from './members.ts';

const reportAllowance = {
  name: 'playerReport',
  max: limits.playerReportsPerDay,
  per: days(1),
};

/** The context of a report whose sender must never learn whom it is on. */
export const commentContext = 'comment';

type NewReport = Omit<
  typeof playerReports.$inferInsert,
  'id' | 'evidence' | 'createdAt'
>;

/** The player's name, and their words in the post that the context names. Both can be changed a moment later. */
async function wordsOf(
  db: Db,
  {targetId, context}: NewReport,
): Promise<Omit<Evidence, 'comment'>> {
  const matchId = fields.id.safeParse(/^match:(.*)/.exec(context)?.[1]).data;
  const [words] = await db
    .select({
      displayName: players.displayName,
      note: matches.note,
      targetText: matches.targetText,
    })
    .from(players)
    .leftJoin(
      matches,
      and(
        eq(matches.hostId, players.id),
        matchId ? eq(matches.id, matchId) : sql`false`,
      ),
    )
    .where(eq(players.id, targetId));
  return orRefuse(words, 'notFound');
}

/** A block does not stand in the way, and the text is not screened: it may have to quote what was said. */
async function fileReport(
  tx: Transaction,
  report: NewReport,
  comment: string | null = null,
  replaces?: string,
): Promise<{id: string}> {
  await lockMembers(tx, report.reporterId, report.targetId);
  await spend(tx, reportAllowance, report.reporterId);
  const [replaced] = replaces
    ? await tx.db
        .update(playerReports)
        .set({reason: report.reason, text: report.text})
        .where(
          and(
            eq(playerReports.id, replaces),
            eq(playerReports.reporterId, report.reporterId),
            eq(playerReports.targetId, report.targetId),
            isNull(playerReports.closedAt),
          ),
        )
        .returning({id: playerReports.id})
    : [];
  if (replaced) {
    return replaced;
  }
  const evidence = {...(await wordsOf(tx.db, report)), comment};
  const id = randomUUID();
  await tx.db
    .insert(playerReports)
    .values({...report, id, evidence, createdAt: tx.now});
  return {id};
}

export const reportRoutes = [
  write(api.reportPlayer, ({tx, caller, params, body: {replaces, ...body}}) => {
    const report = {
      ...body,
      text: body.text || null,
      reporterId: caller.id,
      targetId: params.id,
    };
    return fileReport(tx, report, null, replaces);
  }),

  write(
    api.reportComment,
    async ({tx, caller, body: {comment, appVersion}}) => {
      const [rating] = await tx.db
        .select({raterId: ratings.raterId})
        .from(ratings)
        .where(
          and(
            eq(ratings.rateeId, caller.id),
            eq(ratings.revealed, true),
            eq(ratings.commentWithheld, false),
            eq(ratings.comment, comment),
          ),
        )
        .orderBy(desc(ratings.ratedAt))
        .limit(1);
      const targetId = orRefuse(rating, 'notFound').raterId;
      const waiting = await tx.db
        .select({evidence: playerReports.evidence})
        .from(playerReports)
        .where(
          and(
            eq(playerReports.reporterId, caller.id),
            isNull(playerReports.closedAt),
          ),
        );
      if (!waiting.some(({evidence}) => evidence?.comment === comment)) {
        await fileReport(
          tx,
          {
            reporterId: caller.id,
            targetId,
            reason: 'abuse',
            context: commentContext,
            appVersion,
          },
          comment,
        );
      }
    },
  ),
];

/** Open reports on the player stay until a moderator closes them, so that leaving hides nothing. */
export async function eraseReports(
  {db}: Transaction,
  playerId: string,
): Promise<void> {
  const {reporterId, targetId, closedAt} = playerReports;
  await db
    .delete(playerReports)
    .where(
      or(
        eq(reporterId, playerId),
        and(eq(targetId, playerId), isNotNull(closedAt)),
      ),
    );
}
