import {api, enforce, limits} from '@steka/core';
import {and, eq, ne, type SQL} from 'drizzle-orm';
import {write, type Work} from '../platform/index.ts';
import {visibleTo} from '../players/visibility.ts';
import {follows, players} from '../tables/index.ts';
import {lockMembers} from './members.ts';

export const followOf = (
  followerId: string,
  followedId: string,
): SQL | undefined =>
  and(eq(follows.followerId, followerId), eq(follows.followedId, followedId));

async function follow(
  work: Work,
  followerId: string,
  followedId: string,
): Promise<void> {
  await lockMembers(work, followerId, followedId);
  const visible = await work.db.$count(
    players,
    and(eq(players.id, followedId), visibleTo(followerId, players.id)),
  );
  enforce(visible ? null : 'notFound');
  const others = await work.db.$count(
    follows,
    and(eq(follows.followerId, followerId), ne(follows.followedId, followedId)),
  );
  enforce(
    others < limits.follows
      ? null
      : {code: 'tooManyFollows', params: {max: limits.follows}},
  );
  await work.db
    .insert(follows)
    .values({followerId, followedId})
    .onConflictDoNothing();
}

export const followRoutes = [
  write(api.follow, async ({work, caller, params}) => {
    await follow(work, caller.id, params.id);
    return {};
  }),
  write(api.unfollow, async ({work, caller, params}) => {
    await work.db.delete(follows).where(followOf(caller.id, params.id));
    return {};
  }),
];
