import {
  api,
  caseVersion,
  claimsOf,
  decide,
  enforce,
  hours,
  orRefuse,
  outcomesFor,
  plays,
  removeComment,
  toIso,
  type CaseFile,
  type MatchEntry,
} from '@steka/core';
import {and, between, eq, inArray, isNotNull} from 'drizzle-orm';
import {logStaffCall} from '../audit/log.ts';
import {runStaffCommand} from '../matches/commands.ts';
import {loadMatches, type LoadedMatch} from '../matches/load.ts';
import {toScore, toStaffMatchDetail} from '../matches/views.ts';
import {read, write, type Db, type Route} from '../platform/index.ts';
import {timeKeyset} from '../platform/timeKeyset.ts';
import {checkIns, matches, staffActions} from '../tables/index.ts';
import {loadLog} from './audit.ts';
import {loadMatchPage, toStaffMatch} from './matchViews.ts';

/** A check-in further from the start says nothing about the match, and is none of a moderator's business. */
const checkInReach = hours(6);

async function loadCheckIns(
  db: Db,
  {hostId, opponentId, hallId, startAt}: MatchEntry,
): Promise<CaseFile['checkIns']> {
  const rows = await db
    .select({playerId: checkIns.playerId, at: checkIns.at})
    .from(checkIns)
    .where(
      and(
        inArray(checkIns.playerId, [hostId, opponentId ?? hostId]),
        eq(checkIns.hallId, hallId),
        between(checkIns.at, startAt - checkInReach, startAt + checkInReach),
      ),
    )
    .orderBy(checkIns.at);
  return rows.map(({playerId, at}) => ({playerId, at: toIso(at)}));
}

/** A moderator's own match would show them what its other player told the moderators alone. */
async function loadOthersMatch(
  db: Db,
  id: string,
  moderatorId: string,
): Promise<LoadedMatch> {
  const loaded = orRefuse((await loadMatches(db, [id]))[0], 'notFound');
  enforce(plays(loaded.match, moderatorId) ? 'ownCase' : null);
  return loaded;
}

export const caseRoutes: Route[] = [
  read(api.staffCases, async input => {
    const {id, caseOpenedAt: at} = matches;
    const page = timeKeyset('oldest', [at, id], input.query.cursor);
    const rows = await input.db
      .select({id, at})
      .from(matches)
      .where(and(isNotNull(at), page.beyond))
      .orderBy(...page.order)
      .limit(page.limit);
    return loadMatchPage(input, rows);
  }),

  read(api.staffCase, async ({db, now, caller, params}) => {
    const loaded = await loadOthersMatch(db, params.id, caller.id);
    const {story, messages, stillOn, noShows, resultAppeal} =
      toStaffMatchDetail(loaded, now);
    const claims = claimsOf(loaded);
    return {
      ...toStaffMatch(loaded, caller.id, now),
      story,
      messages,
      stillOn,
      noShows,
      resultAppeal,
      claims: claims && {
        reporterId: claims.reporterId,
        score: toScore(claims),
        counter: claims.counter && toScore(claims.counter),
        reason: claims.disputeReason,
      },
      version: caseVersion(loaded),
      outcomes: outcomesFor(loaded),
      checkIns: await loadCheckIns(db, loaded.match),
      log: await loadLog(db, eq(staffActions.matchId, params.id)),
    };
  }),

  write(api.decideCase, async call => {
    const {tx, caller, params, body} = call;
    await runStaffCommand(tx, params.id, update =>
      decide(update, caller.id, body),
    );
    await logStaffCall(call, body.outcome, {matchId: params.id});
  }),

  write(api.removeComment, async call => {
    const {tx, caller, params, body} = call;
    await loadOthersMatch(tx.db, params.id, caller.id);
    await runStaffCommand(tx, params.id, update =>
      removeComment(update, body.raterId),
    );
    await logStaffCall(call, 'commentRemoved', {
      playerId: body.raterId,
      matchId: params.id,
    });
  }),
];
