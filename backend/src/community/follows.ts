import {api, enforce, limits} from '@steka/core';
import {and, eq, ne, type SQL} from 'drizzle-orm';
import {write, type Transaction} from '../platform/index.ts';
import {visibleTo} from '../players/visibility.ts';
import {follows, players} from '../tables/index.ts';
import {lockMembers} from './members.ts';

export const followOf = (
  followerId: string,
  followedId: string,
): SQL | undefined =>
  and(eq(follows.followerId, followerId), eq(follows.followedId, followedId));

async function follow(
  tx: Transaction,
  followerId: string,
  followedId: string,
): Promise<void> {
  await lockMembers(tx, followerId, followedId);
  const visible = await tx.db.$count(
    players,
    and(eq(players.id, followedId), visibleTo(followerId, players.id)),
  );
  enforce(visible ? null : 'notFound');
  const others = await tx.db.$count(
    follows,
    and(eq(follows.followerId, followerId), ne(follows.followedId, followedId)),
  );
  enforce(
    others < limits.follows
      ? null
      : {code: 'tooManyFollows', params: {max: limits.follows}},
  );
  await tx.db
    .insert(follows)
    .values({followerId, followedId})
    .onConflictDoNothing();
}

export const followRoutes = [
  write(api.follow, async ({tx, caller, params}) => {
    await follow(tx, caller.id, params.id);
  }),
  write(api.unfollow, async ({tx, caller, params}) => {
    await tx.db.delete(follows).where(followOf(caller.id, params.id));
  }),
];
