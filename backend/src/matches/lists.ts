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
import {sql} from 'drizzle-orm';
import {countUnread} from '../notices/queries.ts';
import {decodeCursor, prepared, toPage, type Db} from '../platform/index.ts';
import {keyset} from './feed.ts';
import {loadVisibleMatches} from './load.ts';
import {toRequestCards} from './requestCards.ts';
import {toMatchDetail} from './views.ts';

export interface Reader {
  db: Db;
  now: Instant;
  playerId: string;
}

const me = sql.placeholder('playerId');

async function detailsOf(
  {db, now, playerId}: Reader,
  ids: string[],
): Promise<MatchDetail[]> {
  return (await loadVisibleMatches(db, ids, playerId)).map(loaded =>
    toMatchDetail(loaded, playerId, now),
  );
}

interface SectionTerms {
  playerId: string;
  discipline: string | null;
  opponentId?: string;
  afterStart: Instant;
  afterId: string;
}

function sectionStatement(
  section: 'upcoming' | 'history',
  againstOne: boolean,
) {
  const [beyond, order] =
    section === 'upcoming' ? [sql`>`, sql`asc`] : [sql`<`, sql`desc`];
  return prepared<SectionTerms, {matchId: string; startAt: Instant}>(
    `matches_${section}${againstOne ? '_against' : ''}`,
    sql`select match_id as "matchId", start_at as "startAt" from match_sides
      where player_id = ${me} and section = ${sql.raw(`'${section}'`)}
        and discipline = coalesce(${sql.placeholder('discipline')}, discipline)
        ${againstOne ? sql`and opponent_id = ${sql.placeholder('opponentId')}` : sql``}
        and (start_at, match_id) ${beyond} (${sql.placeholder('afterStart')}, ${sql.placeholder('afterId')})
      order by start_at ${order}, match_id ${order} limit ${sql.raw(String(limits.pageSize + 1))}`,
  );
}

const sections = {
  upcoming: {
    first: 0,
    all: sectionStatement('upcoming', false),
    againstOne: sectionStatement('upcoming', true),
  },
  history: {
    first: Number.MAX_SAFE_INTEGER,
    all: sectionStatement('history', false),
    againstOne: sectionStatement('history', true),
  },
};

export async function loadMyMatches(
  reader: Reader,
  query: QueryOf<typeof api.myMatches>,
): Promise<Page<MatchDetail>> {
  const {db, playerId} = reader;
  const {opponentId, cursor, discipline = null} = query;
  const section = sections[query.section];
  const [afterStart, afterId] = cursor
    ? decodeCursor(cursor, keyset)
    : [section.first, playerId];
  const rows = await (opponentId ? section.againstOne : section.all)(db, {
    playerId,
    discipline,
    opponentId,
    afterStart,
    afterId,
  });
  const {items, next} = toPage(rows, limits.pageSize, row => [
    row.startAt,
    row.matchId,
  ]);
  return {
    items: await detailsOf(
      reader,
      items.map(row => row.matchId),
    ),
    next,
  };
}

const myOpenPosts = sql`select match_id from match_sides where player_id = ${me} and section = 'upcoming' and opponent_id is null`;
const challengesToMe = sql`select id from matches where challenged_id = ${me} and state = 'open'`;
/** Keeps one answer small however many strangers send challenges. */
const mostListed = sql.raw(
  String(limits.openPosts + 2 * limits.pendingRequests),
);

const loadRequestMatchIds = prepared<
  {playerId: string; askedSince: Instant},
  {id: string}
>(
  'request_matches',
  sql`select id from matches m where id = any(array(
      ${myOpenPosts} union all ${challengesToMe}
      union all select match_id from join_requests
        where player_id = ${me} and created_at > ${sql.placeholder('askedSince')} and (state = 'pending' or ending <> 'player')
      union all select match_id from join_requests where player_id = ${me} and state = 'pending'))
      and state in ('open', 'confirmed')
    order by start_at, id limit ${mostListed}`,
);

export async function loadMyRequests({
  db,
  now,
  playerId,
}: Reader): Promise<MyRequests> {
  const rows = await loadRequestMatchIds(db, {
    playerId,
    askedSince: now - windows.latestStart,
  });
  const games = await loadVisibleMatches(
    db,
    rows.map(({id}) => id),
    playerId,
  );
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
        ? match.mode === 'direct'
        : match.myRequest && match.opponentId !== playerId,
    ),
  };
}

const loadWaiting = prepared<
  {playerId: string},
  {requests: number; awaitingIds: string[]}
>(
  'waiting_for_me',
  sql`select (select count(*) from join_requests where match_id = any(array(${myOpenPosts})) and state = 'pending')
      + (select count(*) from (${challengesToMe}) challenge) as requests,
    to_json(array(select match_id from match_sides where player_id = ${me} and awaiting order by start_at limit ${mostListed})) as "awaitingIds"`,
);

export async function loadSummary(reader: Reader): Promise<Summary> {
  const {db, playerId} = reader;
  const [[waiting], unreadNotices] = await Promise.all([
    loadWaiting(db, {playerId}),
    countUnread(db, playerId),
  ]);
  const awaiting = await detailsOf(reader, waiting?.awaitingIds ?? []);
  // A question with no deadline of its own is as urgent as the match's start.
  const urgency = (match: MatchDetail) =>
    match.awaiting?.until ?? match.startAt;
  return {
    requests: waiting?.requests ?? 0,
    unreadNotices,
    awaiting: awaiting.sort((one, other) =>
      urgency(one).localeCompare(urgency(other)),
    ),
  };
}
