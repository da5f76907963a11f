// What other features may do to matches.
import {
  decide,
  leaveMatch,
  partPlayers,
  type DecisionInput,
  type MatchUpdate,
} from '@steka/core';
import {sql} from 'drizzle-orm';
import {prepared, Retry, type Transaction} from '../platform/index.ts';
import {lockPlayers} from '../players/locks.ts';
import {runCommandOnAll, runStaffCommand} from './commands.ts';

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
  tx: Transaction,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  const playerIds = [blockerId, blockedId];
  const locked = await lockPlayers(tx, playerIds);
  const shared = (await loadGamesAhead(tx.db, {playerIds})).filter(
    ({otherId}) => otherId && playerIds.includes(otherId),
  );
  await runCommandOnAll(
    tx,
    locked,
    [...new Set(shared.map(({id}) => id))],
    update => partPlayers(update, blockerId, blockedId),
  );
}

/** Takes a deleted or suspended player out of every game ahead. It takes their lock and their opponents'. */
export async function leaveMatches(
  tx: Transaction,
  playerId: string,
): Promise<void> {
  const findIds = async () =>
    (await loadGamesAhead(tx.db, {playerIds: [playerId]})).map(({id}) => id);
  const seen = await findIds();
  const locked = await lockPlayers(tx, [playerId], seen);
  if ((await findIds()).some(id => !seen.includes(id))) {
    throw new Retry();
  }
  await runCommandOnAll(tx, locked, seen, update =>
    leaveMatch(update, playerId),
  );
}

export function decideCase(
  tx: Transaction,
  moderatorId: string,
  matchId: string,
  decision: DecisionInput,
): Promise<MatchUpdate> {
  return runStaffCommand(tx, matchId, update =>
    decide(update, moderatorId, decision),
  );
}
