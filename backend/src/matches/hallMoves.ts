import {and, inArray, sql} from 'drizzle-orm';
import type {Transaction} from '../platform/index.ts';
import {matches} from '../tables/index.ts';
import {runCommandOnAny} from './commands.ts';

/** The feed files a post under its hall's city. A confirmed match follows too, as its seat may open again. */
export async function followHallMoves(
  tx: Transaction,
  moved: {id: string; cityId: string}[],
): Promise<void> {
  if (moved.length === 0) {
    return;
  }
  const cityOf = new Map(moved.map(({id, cityId}) => [id, cityId]));
  const upcoming = await tx.db
    .select({id: matches.id})
    .from(matches)
    .where(
      and(
        inArray(matches.hallId, [...cityOf.keys()]),
        // Written out, so that the partial index is known to apply.
        sql`${matches.state} in ('open', 'confirmed')`,
      ),
    );
  await runCommandOnAny(
    tx,
    upcoming.map(({id}) => id),
    ({match}) => {
      match.cityId = cityOf.get(match.hallId) ?? match.cityId;
    },
  );
}
