import {categories, categoriesAbove, days, inRange, limits} from '@steka/core';
import {and, eq, inArray, isNull, ne, or, sql} from 'drizzle-orm';
import {sendNoticeToAll} from '../notices/send.ts';
import {trySpend, type Transaction} from '../platform/index.ts';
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

/** Tells those who starred the hall, follow the host or saved a search that fits, unless they know of the post already. */
export async function announce(
  tx: Transaction,
  matchId: string,
): Promise<void> {
  const {hostId, hallId, cityId, discipline, game, mode, catMin, catMax} =
    matches;
  const [post] = await tx.db
    .select({
      hostId,
      hallId,
      cityId,
      discipline,
      game,
      mode,
      catMin,
      catMax,
      category: players.category,
    })
    .from(matches)
    .innerJoin(players, eq(players.id, hostId))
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
  const interested = sql`select player_id, 'postAtStarredHall' as kind from ${hallStars} where ${hallStars.hallId} = ${post.hallId}
    union all select follower_id, 'postByFollowed' from ${follows} where ${follows.followedId} = ${post.hostId}
    union all select player_id, 'postForSavedSearch' from ${search} where ${fits}`;
  // An open challenge is no news to a player who could not claim it.
  const welcome = categories.filter(
    category => post.mode !== 'open' || inRange(category, post),
  );
  const aware = sql`select player_id from ${notices} where ${notices.matchId} = ${matchId} and ${isAnnouncement}
    union all select player_id from ${joinRequests} where ${joinRequests.matchId} = ${matchId}
    union all select ${post.hostId}::uuid`;
  const recipients = sql`select player_id, kind from (${interested}) as interested
    join ${players} on ${players.id} = player_id
    where ${inArray(players.category, welcome)} and not ${players.suspended} and player_id not in (${aware})`;
  const {rows: someone} = await tx.db.execute(
    sql`${recipients} and ${visibleTo(post.hostId, sql`player_id`)} limit 1`,
  );
  if (someone.length > 0 && (await trySpend(tx, announcements, post.hostId))) {
    await sendNoticeToAll(tx, recipients, {matchId, actorId: post.hostId});
  }
}
