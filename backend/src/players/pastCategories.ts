// A game may be logged days after it was played, and takes the categories that its players had then.
import {windows, type Category, type Instant} from '@steka/core';
import {and, eq, gt, lt} from 'drizzle-orm';
import type {Db, Transaction} from '../platform/index.ts';
import {pastCategories} from '../tables/index.ts';

const {playerId, until} = pastCategories;

/** For a player who gives up `category` now. Keeps no more than a log can reach back to. */
export async function keepPastCategory(
  {db, now}: Transaction,
  id: string,
  category: Category,
): Promise<void> {
  await db
    .delete(pastCategories)
    .where(and(eq(playerId, id), lt(until, now - windows.logBack)));
  await db
    .insert(pastCategories)
    .values({playerId: id, until: now, category})
    .onConflictDoNothing();
}

export async function categoryAt(
  db: Db,
  player: {id: string; category: Category},
  moment: Instant,
): Promise<Category> {
  const [past] = await db
    .select({category: pastCategories.category})
    .from(pastCategories)
    .where(and(eq(playerId, player.id), gt(until, moment)))
    .orderBy(until)
    .limit(1);
  return (past ?? player).category;
}
