import {and, eq, type SQL} from 'drizzle-orm';
import {idsOf, type Db} from '../platform/index.ts';
import {matches, matchSides} from '../tables/index.ts';

/** The ids of the matches with a side that fits. The conditions may speak of the match too. */
export async function matchIdsWhere(
  db: Db,
  ...conditions: SQL[]
): Promise<string[]> {
  return idsOf(
    await db
      .select({id: matches.id})
      .from(matchSides)
      .innerJoin(matches, eq(matches.id, matchSides.matchId))
      .where(and(...conditions))
      .orderBy(matches.createdAt),
  );
}

/** Every match that the player hosts, has played or was challenged to. */
export async function allMatchIdsOf(
  db: Db,
  playerId: string,
): Promise<string[]> {
  const sides = db
    .select({id: matchSides.matchId})
    .from(matchSides)
    .where(eq(matchSides.playerId, playerId));
  const challenges = db
    .select({id: matches.id})
    .from(matches)
    .where(eq(matches.challengedId, playerId));
  return idsOf(await sides.union(challenges));
}
