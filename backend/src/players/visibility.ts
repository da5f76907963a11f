import {inArray, or, sql, type SQL, type SQLWrapper} from 'drizzle-orm';
import type {Db} from '../platform/index.ts';
import {blocks} from '../tables/index.ts';

/** An id, or a column or placeholder that holds one. */
type PlayerRef = string | SQLWrapper;

/** The ids of everyone whom a block, in either direction, hides from this player. */
export function hiddenFrom(viewer: PlayerRef): SQL {
  return sql`(select blocked_id from blocks where blocker_id = ${viewer}
    union all select blocker_id from blocks where blocked_id = ${viewer})`;
}

/** The one visibility filter: every query, notice and socket event about another player passes it. Guests see everyone. */
export function visibleTo(
  viewer: PlayerRef | null,
  player: PlayerRef,
): SQL<boolean> {
  return viewer === null
    ? sql`true`
    : sql`(${player} not in ${hiddenFrom(viewer)})`;
}

/** The same filter for many viewers at once: for each, which of these players are hidden from them. */
export async function playersHiddenFrom(
  db: Db,
  playerIds: string[],
): Promise<Map<string | null, string[]>> {
  const {blockerId, blockedId} = blocks;
  const pairs = await db
    .select({blockerId, blockedId})
    .from(blocks)
    .where(or(inArray(blockerId, playerIds), inArray(blockedId, playerIds)));
  const hidden = new Map<string | null, string[]>();
  function hide(playerId: string, viewerId: string): void {
    if (playerIds.includes(playerId)) {
      hidden.set(viewerId, [...(hidden.get(viewerId) ?? []), playerId]);
    }
  }
  for (const pair of pairs) {
    hide(pair.blockerId, pair.blockedId);
    hide(pair.blockedId, pair.blockerId);
  }
  return hidden;
}
