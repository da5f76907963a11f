import {and, isNotNull, type SQL} from 'drizzle-orm';
import type {Transaction} from '../platform/index.ts';
import {lockPlayers} from '../players/locks.ts';
import {ratings} from '../tables/index.ts';
import {refreshRecords} from './refresh.ts';

/** Deletes these ratings' comments, also from the cards that show them. Gives whose comments they were about. */
export async function removeComments(
  tx: Transaction,
  which: SQL | undefined,
): Promise<string[]> {
  const commented = and(which, isNotNull(ratings.comment));
  const rated = {rateeId: ratings.rateeId};
  const seen = await tx.db.selectDistinct(rated).from(ratings).where(commented);
  await lockPlayers(
    tx,
    seen.map(({rateeId}) => rateeId),
  );
  const cleared = await tx.db
    .update(ratings)
    .set({comment: null})
    .where(commented)
    .returning(rated);
  const rateeIds = [...new Set(cleared.map(({rateeId}) => rateeId))];
  await refreshRecords(tx, rateeIds);
  return rateeIds;
}
