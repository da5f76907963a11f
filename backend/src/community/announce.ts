import {
  categories,
  categoriesAbove,
  days,
  isWelcome,
  limits,
  type NewNotice,
} from '@steka/core';
import {
  and,
  eq,
  getTableColumns,
  inArray,
  isNull,
  ne,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import type {PgColumn} from 'drizzle-orm/pg-core';
import {sendNotices} from '../notices/send.ts';
import {setTimer, trySpend, type Transaction} from '../platform/index.ts';
import {visibleTo} from '../players/visibility.ts';
import {
  follows,
  hallStars,
  isAnnouncement,
  joinRequests,
  matches,
  notices,
  players,
  savedSearches,
} from '../tables/index.ts';

/** A host's further posts stand in the feed, but nobody is told of them. An edit that reaches new players counts as a post. */
const announcements = {
  name: 'announce',
  max: limits.announcedPerDay,
  per: days(1),
};

/** On the embedded database, every request waits for the step that is running. */
const playersPerStep = 100;
const lowestId = '00000000-0000-0000-0000-000000000000';

type Candidate = Pick<NewNotice, 'playerId' | 'kind'> & {due: boolean};

/**
 * Tells those who starred the hall, follow the host or saved a search that fits, unless they know of the post already.
 * A step that leaves players over sets a timer for the next, whose subject also says how far it has come.
 */
export async function announce(
  tx: Transaction,
  subject: string,
): Promise<void> {
  const [matchId = '', afterId = lowestId, counted] = subject.split(' ');
  const [post] = await tx.db
    .select({...getTableColumns(matches), category: players.category})
    .from(matches)
    .innerJoin(players, eq(players.id, matches.hostId))
    .where(
      and(
        eq(matches.id, matchId),
        eq(matches.state, 'open'),
        ne(matches.mode, 'direct'),
        eq(matches.hostBooked, false),
      ),
    );
  if (!post) {
    return;
  }
  const search = savedSearches;
  const fits = and(
    or(
      eq(search.hallId, post.hallId),
      and(isNull(search.hallId), eq(search.cityId, post.cityId)),
      and(isNull(search.hallId), isNull(search.cityId)),
    ),
    eq(search.discipline, post.discipline),
    sql`(${search.games} = '[]' or ${search.games} ? ${post.game})`,
    or(
      isNull(search.catMin),
      and(
        inArray(
          search.catMin,
          categories.filter(end => categoriesAbove(end, post.category) >= 0),
        ),
        inArray(
          search.catMax,
          categories.filter(end => categoriesAbove(end, post.category) <= 0),
        ),
      ),
    ),
  );
  const nextOf = (playerId: PgColumn, kind: NewNotice['kind'], reason?: SQL) =>
    sql`(select distinct ${playerId} as player_id, ${kind}::text as kind from ${playerId.table}
      where ${reason} and ${playerId} > ${afterId} order by 1 limit ${playersPerStep})`;
  const interested = sql`${nextOf(hallStars.playerId, 'postAtStarredHall', eq(hallStars.hallId, post.hallId))}
    union all ${nextOf(follows.followerId, 'postByFollowed', eq(follows.followedId, post.hostId))}
    union all ${nextOf(search.playerId, 'postForSavedSearch', fits)}`;
  const welcome = categories.filter(category => isWelcome(category, post));
  const aware = sql`select player_id from ${notices} where ${notices.matchId} = ${matchId} and ${isAnnouncement}
    union all select player_id from ${joinRequests} where ${joinRequests.matchId} = ${matchId}
    union all select ${post.hostId}::uuid`;
  // An edit starts over, perhaps on another process, while the earlier steps still run.
  await tx.db.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${`telling ${matchId}`}, 0))`,
  );
  const {rows: candidates} = await tx.db.execute<Candidate>(
    sql`select player_id as "playerId", kind,
        (select ${inArray(players.category, welcome)} and not ${players.suspended} from ${players} where ${players.id} = player_id)
        and player_id not in (${aware}) and ${visibleTo(post.hostId, sql`player_id`)} as due
      from (select player_id, min(kind) as kind from (${interested}) as interested
        group by 1 order by 1 limit ${playersPerStep}) as next
      order by 1`,
  );
  const told = candidates.filter(({due}) => due);
  if (
    told.length > 0 &&
    !counted &&
    !(await trySpend(tx, announcements, post.hostId))
  ) {
    return;
  }
  sendNotices(
    tx,
    told.map(({playerId, kind}) => ({
      playerId,
      kind,
      matchId,
      actorId: post.hostId,
      detail: null,
    })),
  );
  const last = candidates[playersPerStep - 1];
  if (last) {
    const count = counted || told.length > 0 ? ' counted' : '';
    setTimer(tx, 'announce', `${matchId} ${last.playerId}${count}`, tx.now);
  }
}
