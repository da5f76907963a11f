import {
  clashesWith,
  dropClashingRequest,
  orRefuse,
  applyCommand,
  requestOf,
  startIfSeated,
  type Instant,
  type Pairing,
  type MatchUpdate,
} from '@steka/core';
import {sql} from 'drizzle-orm';
import {prepared, Retry, type Transaction} from '../platform/index.ts';
import {activePlayer, lockPlayers} from '../players/locks.ts';
import {loadMatches, loadVisibleMatch, lockMatches} from './load.ts';
import {commit} from './commands.ts';
import {limitSeats, limitTries} from './limits.ts';
import {storeUpdate} from './store.ts';

interface Plans {
  hostId: string;
  joinerId: string;
  /** Each start that the match has or may get. */
  starts: Instant[];
  /** The two players' other seats, open posts and pending requests. */
  others: {
    kind: 'seat' | 'post' | 'request';
    playerId: string;
    matchId: string;
    startAt: Instant;
  }[];
}

// One prepared statement, as it runs under both players' locks.
const loadPlans = prepared<{matchId: string; joinerId: string | null}, Plans>(
  'seat_plans',
  sql`select m.host_id as "hostId", joiner.id as "joinerId",
    to_json(array_remove(array[m.start_at, (m.proposal ->> 'startAt')::bigint,
      (select start_at from join_requests where match_id = m.id and player_id = joiner.id)], null)) as starts,
    (select coalesce(json_agg(plan), '[]') from (
      select case when booked then 'seat' else 'post' end as kind, player_id as "playerId", match_id as "matchId", start_at as "startAt"
        from match_sides where player_id in (m.host_id, joiner.id) and section = 'upcoming' and (booked or opponent_id is null)
      union all select 'request', r.player_id, r.match_id, coalesce(r.start_at, other.start_at)
        from join_requests r join matches other on other.id = r.match_id
        where r.player_id in (m.host_id, joiner.id) and r.state = 'pending') plan where "matchId" <> m.id) as others
  from matches m, lateral (select coalesce(${sql.placeholder('joinerId')}::uuid, m.opponent_id, m.host_id) as id) joiner
  where m.id = ${sql.placeholder('matchId')}`,
);

async function withdrawRequests(
  tx: Transaction,
  matchIds: string[],
  playerIds: string[],
  seatStart: Instant,
): Promise<void> {
  for (const whole of await loadMatches(tx.db, matchIds)) {
    if (playerIds.some(id => requestOf(whole, id)?.state === 'pending')) {
      await storeUpdate(
        tx,
        whole,
        applyCommand(whole, tx.now, update =>
          playerIds.forEach(id => dropClashingRequest(update, id, seatStart)),
        ),
      );
    }
  }
}

export interface Seating {
  actorId: string;
  matchId: string;
  /** Left out for a move, where it is whoever holds the seat. */
  joinerId?: string;
}

/** Every way to a seat or a time comes through here. With both players locked, neither can take another seat or ask elsewhere meanwhile. */
export async function seat(
  tx: Transaction,
  {actorId, matchId, joinerId: named}: Seating,
  command: (update: MatchUpdate, pairing: Pairing) => void,
): Promise<MatchUpdate> {
  const {db, now} = tx;
  const [locked, [plans]] = await Promise.all([
    lockPlayers(tx, [actorId, named ?? actorId], [matchId]),
    loadPlans(db, {matchId, joinerId: named ?? null}),
  ]);
  activePlayer(locked, actorId);
  const {hostId, joinerId, starts, others} = orRefuse(plans, 'notFound');
  if (!locked.has(joinerId)) {
    throw new Retry();
  }
  // The posts and requests that this seat may hide, bring back or withdraw are locked with it, to keep the order.
  const seatStarts = starts.map(startAt => startIfSeated(startAt, now));
  const touched = others.filter(
    ({kind, startAt}) =>
      kind !== 'seat' && clashesWith(seatStarts, startIfSeated(startAt, now)),
  );
  lockMatches(tx, [matchId, ...touched.map(plan => plan.matchId)]);

  const contender = (id: string) => ({
    id,
    category: orRefuse(locked.get(id), 'notFound').category,
    booked: others
      .filter(({kind, playerId}) => kind === 'seat' && playerId === id)
      .map(({startAt}) => startAt),
  });
  const pairing = {host: contender(hostId), joiner: contender(joinerId)};
  const whole = await loadVisibleMatch(db, matchId, actorId);
  const seated = await commit(
    tx,
    locked,
    whole,
    applyCommand(whole, now, update => command(update, pairing)),
  );
  // A move keeps the seat that was counted when it was taken.
  if (named) {
    if (actorId === joinerId) {
      tx.meanwhile(limitTries(tx, joinerId, seated.match));
    }
    tx.meanwhile(limitSeats(tx, actorId, joinerId, seated.match));
  }
  const asked = touched.filter(({kind}) => kind === 'request');
  await withdrawRequests(
    tx,
    [...new Set(asked.map(plan => plan.matchId))],
    [hostId, joinerId],
    seated.match.startAt,
  );
  return seated;
}
