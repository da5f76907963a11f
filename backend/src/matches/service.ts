// What other subjects may do to matches.
import {
  decide,
  leaveMatch,
  partPlayers,
  type DecisionInput,
  type Turn,
} from '@steka/core';
import {sql} from 'drizzle-orm';
import {prepared, Retry, type Work} from '../platform/index.ts';
import {lockPlayers} from '../players/locks.ts';
import {moveAll, moveAsStaff} from './moves.ts';

export {createPost} from './posting.ts';

const players = sql`${sql.placeholder('playerIds')}::uuid[]`;

/** The games ahead that these players host, hold a seat in, are challenged to or have asked to join. */
const loadGamesAhead = prepared<
  {playerIds: string[]},
  {id: string; playerId: string; otherId: string | null}
>(
  'games_ahead',
  sql`select m.id, s.player_id as "playerId", coalesce(s.opponent_id, m.challenged_id) as "otherId"
      from match_sides s join matches m on m.id = s.match_id
      where s.player_id = any(${players}) and s.section = 'upcoming' and m.state in ('open', 'confirmed')
    union all select id, challenged_id, host_id from matches where challenged_id = any(${players}) and state = 'open'
    union all select m.id, r.player_id, m.host_id from join_requests r join matches m on m.id = r.match_id
      where r.player_id = any(${players}) and r.state = 'pending'`,
);

/** Ends the two players' requests to each other and their upcoming matches. It takes both players' locks. */
export async function endMatchesBetween(
  work: Work,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  const playerIds = [blockerId, blockedId];
  const locked = await lockPlayers(work, playerIds);
  const shared = (await loadGamesAhead(work.db, {playerIds})).filter(
    ({otherId}) => otherId && playerIds.includes(otherId),
  );
  await moveAll(work, locked, [...new Set(shared.map(({id}) => id))], turn =>
    partPlayers(turn, blockerId, blockedId),
  );
}

/** Takes a deleted or suspended player out of every game ahead. It takes their lock and their opponents'. */
export async function leaveMatches(
  work: Work,
  playerId: string,
): Promise<void> {
  const findIds = async () =>
    (await loadGamesAhead(work.db, {playerIds: [playerId]})).map(({id}) => id);
  const seen = await findIds();
  const locked = await lockPlayers(work, [playerId], seen);
  if ((await findIds()).some(id => !seen.includes(id))) {
    throw new Retry();
  }
  await moveAll(work, locked, seen, turn => leaveMatch(turn, playerId));
}

export function decideCase(
  work: Work,
  moderatorId: string,
  matchId: string,
  decision: DecisionInput,
): Promise<Turn> {
  return moveAsStaff(work, matchId, turn =>
    decide(turn, moderatorId, decision),
  );
}
