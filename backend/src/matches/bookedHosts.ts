// Keeps each post's `hostBooked` true. The caller holds the hosts' locks.
import {
  applyCommand,
  followHostBookings,
  isHostBooked,
  nextBookedChange,
  type Change,
  type Instant,
} from '@steka/core';
import {sql} from 'drizzle-orm';
import {groupBy} from 'es-toolkit';
import {
  idList,
  prepared,
  setTimer,
  type Transaction,
} from '../platform/index.ts';
import {loadMatches, lockMatches} from './load.ts';

interface Plan {
  id: string;
  playerId: string;
  startAt: Instant;
  liveUntil: Instant | null;
  /** Otherwise it is a post of theirs. */
  booked: boolean;
  hostBooked: boolean;
}

// Prepared, since every post and every seat runs it.
const loadPlans = prepared<{playerIds: string[]}, Plan>(
  'posts_and_bookings',
  sql`select m.id, s.player_id as "playerId", m.start_at as "startAt", m.live_until as "liveUntil", s.booked, m.host_booked as "hostBooked"
    from match_sides s join matches m on m.id = s.match_id
    where s.player_id = any(${idList('playerIds')}) and s.section = 'upcoming' and (s.booked or s.opponent_id is null)`,
);

/** The changes that bring these players' posts in line with the seats that they now hold. */
export async function changesToPostsOf(
  tx: Transaction,
  playerIds: string[],
): Promise<Change[]> {
  const {db, now} = tx;
  const bookedOf = new Map<string, Instant[]>();
  const plansOf = groupBy(
    await loadPlans(db, {playerIds}),
    plan => plan.playerId,
  );
  for (const [playerId, plans] of Object.entries(plansOf)) {
    const booked = plans.filter(plan => plan.booked).map(plan => plan.startAt);
    const posts = plans.filter(plan => !plan.booked);
    posts
      .filter(post => post.hostBooked !== isHostBooked(post, booked, now))
      .forEach(post => bookedOf.set(post.id, booked));
    const dueAt = Math.min(
      ...posts.map(post => nextBookedChange(post, booked, now) ?? Infinity),
    );
    if (dueAt < Infinity) {
      setTimer(tx, 'hostBooked', playerId, dueAt);
    }
  }
  const ids = [...bookedOf.keys()];
  lockMatches(tx, ids);
  return (await loadMatches(db, ids)).map(before => ({
    before,
    update: applyCommand(before, now, update =>
      followHostBookings(update, bookedOf.get(before.match.id) ?? []),
    ),
  }));
}
