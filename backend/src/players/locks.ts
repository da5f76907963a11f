import {enforce, orRefuse, type Category} from '@steka/core';
import {sql} from 'drizzle-orm';
import {idList, prepared, type Transaction} from '../platform/index.ts';

export interface LockedPlayer {
  id: string;
  category: Category;
  deleted: boolean;
  suspended: boolean;
}

export type LockedPlayers = Map<string, LockedPlayer>;

// Prepared, since nearly every write starts with it.
const lock = prepared<{playerIds: string[]; matchIds: string[]}, LockedPlayer>(
  'lock_players',
  sql`select id, category, deleted, suspended from players
    where id = any(${idList('playerIds')} || array(
      select unnest(array[host_id, opponent_id]) from matches where id = any(${idList('matchIds')})))
    order by id for no key update`,
);

/**
 * Locks these players, and those of `matchIds`, until the transaction ends.
 * Players come before matches, and both in id order, so that no two requests wait for each other.
 */
export async function lockPlayers(
  tx: Transaction,
  playerIds: string[],
  matchIds: string[] = [],
): Promise<LockedPlayers> {
  const rows = await lock(tx.db, {playerIds, matchIds});
  return new Map(rows.map(row => [row.id, row]));
}

/** Gives the acting player, who may have been deleted or suspended while their request waited for the lock. */
export type Admit = (locked: LockedPlayers, playerId: string) => LockedPlayer;

export const evenIfSuspended: Admit = (locked, playerId) => {
  const player = orRefuse(locked.get(playerId), 'signInNeeded');
  enforce(player.deleted ? 'signInNeeded' : null);
  return player;
};

export const activePlayer: Admit = (locked, playerId) => {
  const player = evenIfSuspended(locked, playerId);
  enforce(player.suspended ? 'suspended' : null);
  return player;
};
