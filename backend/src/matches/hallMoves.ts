import {and, eq, inArray, sql} from 'drizzle-orm';
import type {Transaction} from '../platform/index.ts';
import {lockPlayers} from '../players/locks.ts';
import {halls, matches} from '../tables/index.ts';

/** The feed files a post under its hall's city. A confirmed match follows too, as its seat may open again. */
export async function followHallMoves(
  tx: Transaction,
  movedHallIds: string[],
): Promise<void> {
  if (movedHallIds.length === 0) {
    return;
  }
  const upcoming = tx.db
    .select({id: matches.id})
    .from(matches)
    .where(
      and(
        inArray(matches.hallId, movedHallIds),
        // Written out, so that the partial index is known to apply.
        sql`${matches.state} in ('open', 'confirmed')`,
      ),
    )
    .orderBy(matches.id);
  const matchIds = (await upcoming).map(({id}) => id);
  await lockPlayers(tx, [], matchIds);
  await tx.db
    .update(matches)
    .set({cityId: sql`${halls.cityId}`})
    .from(halls)
    .where(
      and(
        eq(halls.id, matches.hallId),
        inArray(matches.id, upcoming.for('no key update')),
      ),
    );
}
