import {categories, categoriesAbove, days, inRange, limits} from '@steka/core';
import {and, eq, inArray, isNull, ne, or, sql} from 'drizzle-orm';
import {sendNoticeToAll} from '../notices/send.ts';
import {trySpend, type Transaction} from '../platform/index.ts';
import {
  follows,
  hallStars,
  matches,
  players,
  savedSearches,
} from '../tables/index.ts';

/** A host's further posts stand in the feed, but nobody is told of them. */
const announcements = {
  name: 'announce',
  max: limits.announcedPerDay,
  per: days(1),
};

/** Tells those who starred the hall, follow the host or saved a search that fits. */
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
  if (!post || !(await trySpend(tx, announcements, post.hostId))) {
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
  await sendNoticeToAll(
    tx,
    sql`select player_id, kind from (${interested}) as interested
      join ${players} on ${players.id} = player_id where ${inArray(players.category, welcome)}`,
    {matchId, actorId: post.hostId},
  );
}
