import {followHall} from '@steka/core';
import {and, count, eq, inArray, sql, type SQL} from 'drizzle-orm';
import {idsOf, type Db, type Transaction} from '../platform/index.ts';
import {halls, matches} from '../tables/index.ts';
import {runCommandOnAny} from './commands.ts';

const aheadAt = (hallIds: string[]): SQL | undefined =>
  and(
    inArray(matches.hallId, hallIds),
    // Written out, so that the partial index is known to apply.
    sql`${matches.state} in ('open', 'confirmed')`,
  );

/** What retiring these halls would end (`posts`), and whose players it would warn (`matches`). */
export async function countGamesAhead(
  db: Db,
  hallIds: string[],
): Promise<{posts: number; matches: number}> {
  const inState = (state: 'open' | 'confirmed') =>
    count(sql`case when ${eq(matches.state, state)} then 1 end`);
  const [ahead] = await db
    .select({posts: inState('open'), matches: inState('confirmed')})
    .from(matches)
    .where(aheadAt(hallIds));
  return ahead ?? {posts: 0, matches: 0};
}

/** Brings the games ahead in line with these halls, which have changed city, or were retired or reopened. */
export async function followHalls(
  tx: Transaction,
  hallIds: string[],
): Promise<void> {
  if (hallIds.length === 0) {
    return;
  }
  // This lock waits for the posts that are being made there, and holds off later ones.
  const changed = await tx.db
    .select({id: halls.id, cityId: halls.cityId, retired: halls.retired})
    .from(halls)
    .where(inArray(halls.id, hallIds))
    .for('update');
  const byId = new Map(changed.map(hall => [hall.id, hall]));
  const ahead = await tx.db
    .select({id: matches.id})
    .from(matches)
    .where(aheadAt(hallIds));
  await runCommandOnAny(tx, idsOf(ahead), update => {
    // A post may have been edited to another hall meanwhile.
    const hall = byId.get(update.match.hallId);
    if (hall) {
      followHall(update, hall);
    }
  });
}
