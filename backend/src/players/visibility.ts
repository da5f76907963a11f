import {sql, type SQL, type SQLWrapper} from 'drizzle-orm';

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
