import {
  limits,
  pendingRequests,
  windows,
  type api,
  type Instant,
  type MatchDetail,
  type MyRequests,
  type Page,
  type QueryOf,
  type Summary,
} from '@steka/core';
import {
  and,
  eq,
  gt,
  inArray,
  isNull,
  ne,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import {countUnread} from '../notices/queries.ts';
import {idsOf, toPage, type Db} from '../platform/index.ts';
import {timeKeyset} from '../platform/timeKeyset.ts';
import {
  joinRequests,
  matches,
  matchSides,
  orderOfEntry,
} from '../tables/index.ts';
import {loadVisibleMatches} from './load.ts';
import {toRequestCards} from './requestCards.ts';
import {toMatchDetail} from './views.ts';

interface Reader {
  db: Db;
  now: Instant;
  caller: {id: string};
}

async function detailsOf(
  {db, now, caller}: Reader,
  rows: {id: string}[],
): Promise<MatchDetail[]> {
  const games = await loadVisibleMatches(db, idsOf(rows), caller.id);
  return games.map(game => toMatchDetail(game, caller.id, now));
}

export async function loadMyMatches(
  reader: Reader,
  {section, discipline, opponentId, cursor}: QueryOf<typeof api.myMatches>,
): Promise<Page<MatchDetail>> {
  const {matchId: id, startAt} = matchSides;
  const page = timeKeyset(
    section === 'upcoming' ? 'oldest' : 'newest',
    [startAt, id],
    cursor,
    section === 'history' ? orderOfEntry : undefined,
  );
  const rows = await reader.db
    .select({id, startAt})
    .from(matchSides)
    .where(
      and(
        eq(matchSides.playerId, reader.caller.id),
        eq(matchSides.section, section),
        discipline && eq(matchSides.discipline, discipline),
        opponentId ? eq(matchSides.opponentId, opponentId) : undefined,
        page.beyond,
      ),
    )
    .orderBy(...page.order)
    .limit(page.limit);
  const {items, next} = toPage(rows, limits.pageSize, row => [
    row.startAt,
    row.id,
  ]);
  return {items: await detailsOf(reader, items), next};
}

/** Runs the subquery first, so that each of its ids is then found by index. */
const among = (id: SQLWrapper, ids: SQLWrapper): SQL =>
  sql`${id} = any(array${ids})`;

const openPostsOf = (db: Db, hostId: string) =>
  db
    .select({id: matchSides.matchId})
    .from(matchSides)
    .where(
      and(
        eq(matchSides.playerId, hostId),
        eq(matchSides.section, 'upcoming'),
        isNull(matchSides.opponentId),
      ),
    );

const challengeTo = (playerId: string): SQL | undefined =>
  and(eq(matches.challengedId, playerId), eq(matches.state, 'open'));

/** Keeps one answer small however many strangers send challenges. */
const mostListed = limits.openPosts + 2 * limits.pendingRequests;

export async function loadMyRequests(reader: Reader): Promise<MyRequests> {
  const {db, now} = reader;
  const playerId = reader.caller.id;
  const askedFor = (which: SQL | undefined) =>
    db
      .select({id: joinRequests.matchId})
      .from(joinRequests)
      .where(and(eq(joinRequests.playerId, playerId), which));
  const mine = openPostsOf(db, playerId)
    .unionAll(
      db.select({id: matches.id}).from(matches).where(challengeTo(playerId)),
    )
    .unionAll(askedFor(eq(joinRequests.state, 'pending')))
    .unionAll(
      askedFor(
        and(
          gt(joinRequests.createdAt, now - windows.latestStart),
          ne(joinRequests.ending, 'player'),
        ),
      ),
    );
  const rows = await db
    .select({id: matches.id})
    .from(matches)
    .where(
      and(
        among(matches.id, mine),
        inArray(matches.state, ['open', 'confirmed']),
      ),
    )
    .orderBy(matches.startAt, matches.id)
    .limit(mostListed);
  const games = await loadVisibleMatches(db, idsOf(rows), playerId);
  const asked = games.filter(
    game => game.match.hostId === playerId && pendingRequests(game).length > 0,
  );
  const cards = await toRequestCards(
    db,
    playerId,
    asked.flatMap(game =>
      pendingRequests(game).map(request => ({request, game: game.match.game})),
    ),
  );
  const details = games.map(game => toMatchDetail(game, playerId, now));
  return {
    incoming: details
      .filter(match => match.pendingRequests > 0)
      .map(match => ({
        match,
        requests: cards.filter(card => card.matchId === match.id),
      })),
    challenges: details.filter(match => match.challenged?.id === playerId),
    outgoing: details.filter(match =>
      match.hostId === playerId
        ? match.mode === 'direct' && match.pendingRequests === 0
        : match.myRequest &&
          match.mode !== 'direct' &&
          match.opponentId !== playerId,
    ),
  };
}

export async function loadSummary(reader: Reader): Promise<Summary> {
  const {db} = reader;
  const playerId = reader.caller.id;
  const [requests, challenges, unreadNotices, sides] = await Promise.all([
    db.$count(
      joinRequests,
      and(
        among(joinRequests.matchId, openPostsOf(db, playerId)),
        eq(joinRequests.state, 'pending'),
      ),
    ),
    db.$count(matches, challengeTo(playerId)),
    countUnread(db, playerId),
    db
      .select({id: matchSides.matchId})
      .from(matchSides)
      .where(
        and(eq(matchSides.playerId, playerId), eq(matchSides.awaiting, true)),
      )
      .orderBy(matchSides.startAt)
      .limit(mostListed),
  ]);
  const awaiting = await detailsOf(reader, sides);
  // A question with no deadline of its own is as urgent as the match's start.
  const urgency = (match: MatchDetail) =>
    match.awaiting?.until ?? match.startAt;
  return {
    requests: requests + challenges,
    unreadNotices,
    awaiting: awaiting.sort((one, other) =>
      urgency(one).localeCompare(urgency(other)),
    ),
  };
}
