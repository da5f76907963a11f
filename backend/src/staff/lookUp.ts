import {
  api,
  enforce,
  fields,
  orRefuse,
  limits,
  toIso,
  type StaffComment,
  type StaffPlayer,
} from '@steka/core';
import {
  and,
  desc,
  eq,
  inArray,
  isNotNull,
  ne,
  not,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {idsOf, read, type Db, type Route} from '../platform/index.ts';
import {searchPlayers} from '../players/search.ts';
import {summaryColumns, toPlayerSummary} from '../players/summary.ts';
import {timeKeyset} from '../platform/timeKeyset.ts';
import {
  matchSides,
  playerReports,
  players,
  ratings,
  staffActions,
} from '../tables/index.ts';
import {loadLog} from './audit.ts';
import {loadMatchPage} from './matchViews.ts';
import {loadRecordOrigin} from './recordOrigin.ts';
import {loadReports} from './reports.ts';

/** Far more than a card shows. */
const commentsListed = 200;

/** Unlike the players' own search, it finds suspended and blocked players too. */
async function matching(db: Db, text: string): Promise<SQL> {
  if (fields.id.safeParse(text).success) {
    return eq(players.id, text);
  }
  if (text.includes('@')) {
    return eq(players.email, text.toLowerCase());
  }
  const {items} = await searchPlayers(db, null, {q: text});
  return inArray(players.id, idsOf(items));
}

async function loadPlayers(db: Db, which: SQL): Promise<StaffPlayer[]> {
  const {email, cityId, role, suspended, createdAt} = players;
  const rows = await db
    .select({
      summary: summaryColumns(players),
      email,
      cityId,
      role,
      suspended,
      createdAt,
    })
    .from(players)
    .where(and(which, not(players.deleted)))
    .orderBy(players.displayName, players.id)
    .limit(limits.pageSize);
  return rows.map(({summary, ...account}) => ({
    ...toPlayerSummary(summary),
    ...account,
    email: account.email ?? '',
    cityId: account.cityId ?? '',
    createdAt: toIso(account.createdAt),
  }));
}

/** Comments from the moderator's own matches are left out: a player is never told who wrote what about them. */
async function loadComments(
  db: Db,
  playerId: string,
  moderatorId: string,
): Promise<StaffComment[]> {
  const raters = alias(players, 'rater');
  const {matchId, raterId, rateeId, comment, ratedAt} = ratings;
  const rows = await db
    .select({
      matchId,
      comment: sql<string>`${comment}`,
      ratedAt,
      rater: summaryColumns(raters),
      ratee: summaryColumns(players),
    })
    .from(ratings)
    .innerJoin(raters, eq(raters.id, raterId))
    .innerJoin(players, eq(players.id, rateeId))
    .where(
      and(
        or(eq(raterId, playerId), eq(rateeId, playerId)),
        isNotNull(comment),
        ne(raterId, moderatorId),
        ne(rateeId, moderatorId),
      ),
    )
    .orderBy(desc(ratedAt))
    .limit(commentsListed);
  return rows.map(row => ({
    ...row,
    ratedAt: toIso(row.ratedAt),
    rater: toPlayerSummary(row.rater),
    ratee: toPlayerSummary(row.ratee),
  }));
}

export const lookUpRoutes: Route[] = [
  read(api.staffPlayers, async ({db, query}) => ({
    items: await loadPlayers(db, await matching(db, query.q)),
    next: null,
  })),

  read(api.staffPlayer, async ({db, caller, params}) => {
    const [row] = await loadPlayers(db, eq(players.id, params.id));
    const player = orRefuse(row, 'notFound');
    enforce(player.id === caller.id ? 'ownCase' : null);
    const reportsOn = eq(playerReports.targetId, player.id);
    const [origin, reports, comments, log] = await Promise.all([
      loadRecordOrigin(db, player.id),
      loadReports(db, caller.id, reportsOn, 'newest'),
      loadComments(db, player.id, caller.id),
      loadLog(db, eq(staffActions.playerId, player.id)),
    ]);
    return {...player, origin, reports, comments, log};
  }),

  read(api.staffPlayerMatches, async input => {
    const {matchId: id, startAt: at, playerId, section} = matchSides;
    const page = timeKeyset('newest', [at, id], input.query.cursor);
    const rows = await input.db
      .select({id, at})
      .from(matchSides)
      .where(
        and(eq(playerId, input.params.id), eq(section, 'history'), page.beyond),
      )
      .orderBy(...page.order)
      .limit(page.limit);
    return loadMatchPage(input, rows);
  }),
];
