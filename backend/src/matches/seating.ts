import {
  dropRequest,
  orRefuse,
  applyCommand,
  requestClashes,
  requestOf,
  startIfSeated,
  type Instant,
  type Pairing,
  type MatchUpdate,
} from '@steka/core';
import {sql} from 'drizzle-orm';
import {prepared, type Transaction} from '../platform/index.ts';
import {activePlayer, lockPlayers} from '../players/locks.ts';
import {loadMatches, loadVisibleMatch} from './load.ts';
import {commit, lockMatches} from './commands.ts';
import {limitSeats, limitTries} from './limits.ts';
import {storeUpdate} from './store.ts';

interface Plans {
  hostId: string;
  startAt: Instant;
  booked: {playerId: string; startAt: Instant}[];
  asked: {matchId: string; startAt: Instant}[];
}

const joiner = sql.placeholder('joinerId');

/** The seats that the two players hold, and the other games that they have asked to join. One statement, as it runs under both players' locks. */
const loadPlans = prepared<{matchId: string; joinerId: string}, Plans>(
  'seat_plans',
  sql`select m.host_id as "hostId", m.start_at as "startAt",
    (select coalesce(json_agg(json_build_object('playerId', s.player_id, 'startAt', s.start_at)), '[]')
      from match_sides s where s.player_id in (m.host_id, ${joiner}) and s.section = 'upcoming' and s.booked) as booked,
    (select coalesce(json_agg(json_build_object('matchId', other.id, 'startAt', other.start_at)), '[]')
      from join_requests r join matches other on other.id = r.match_id
      where r.player_id in (m.host_id, ${joiner}) and r.state = 'pending' and r.match_id <> m.id) as asked
  from matches m where m.id = ${sql.placeholder('matchId')}`,
);

async function withdrawRequests(
  tx: Transaction,
  matchIds: string[],
  playerIds: string[],
): Promise<void> {
  for (const whole of await loadMatches(tx.db, matchIds)) {
    if (playerIds.some(id => requestOf(whole, id)?.state === 'pending')) {
      await storeUpdate(
        tx,
        whole,
        applyCommand(whole, tx.now, update =>
          playerIds.forEach(id => dropRequest(update, id, 'clash')),
        ),
      );
    }
  }
}

export interface Seating {
  actorId: string;
  matchId: string;
  joinerId: string;
}

/** Every way in comes through here. With both players locked, neither can take another seat or ask elsewhere meanwhile. */
export async function seat(
  tx: Transaction,
  {actorId, matchId, joinerId}: Seating,
  command: (update: MatchUpdate, pairing: Pairing) => void,
): Promise<MatchUpdate> {
  const {db, now} = tx;
  const locked = await lockPlayers(tx, [actorId, joinerId], [matchId]);
  activePlayer(locked, actorId);
  const plans = orRefuse(
    (await loadPlans(db, {matchId, joinerId}))[0],
    'notFound',
  );
  const seatStart = startIfSeated(plans.startAt, now);
  const clashing = [
    ...new Set(
      plans.asked
        .filter(({startAt}) => requestClashes(startAt, seatStart, now))
        .map(asked => asked.matchId),
    ),
  ];
  await lockMatches(tx, [matchId, ...clashing]);

  const contender = (id: string) => ({
    id,
    category: orRefuse(locked.get(id), 'notFound').category,
    booked: plans.booked
      .filter(({playerId}) => playerId === id)
      .map(({startAt}) => startAt),
  });
  const pairing = {host: contender(plans.hostId), joiner: contender(joinerId)};
  const whole = await loadVisibleMatch(db, matchId, actorId);
  const seated = await commit(
    tx,
    locked,
    whole,
    applyCommand(whole, now, update => command(update, pairing)),
  );
  if (actorId === joinerId) {
    await limitTries(tx, joinerId, seated.match);
  }
  await limitSeats(tx, actorId, joinerId, seated.match);
  await withdrawRequests(tx, clashing, [plans.hostId, joinerId]);
  return seated;
}
