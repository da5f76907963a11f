import {orRefuse, type Person} from '@steka/core';
import {and, eq, inArray, not, type SQL} from 'drizzle-orm';
import type {Db} from '../platform/index.ts';
import {players} from '../tables/index.ts';
import {summaryColumns, type SummaryRow} from './summary.ts';
import {visibleTo} from './visibility.ts';

export async function findPlayer(
  db: Db,
  id: string,
): Promise<typeof players.$inferSelect | undefined> {
  return (await db.select().from(players).where(eq(players.id, id)))[0];
}

/** What others may have typed of a player who is being erased. */
export async function loadPerson(db: Db, id: string): Promise<Person> {
  const {displayName, email} = orRefuse(await findPlayer(db, id), 'notFound');
  return {displayName, email};
}

/** Those of these players who have neither left nor are hidden from the viewer. */
export const loadVisiblePlayers = (
  db: Db,
  viewerId: string | null,
  ids: string[],
  only?: SQL,
): Promise<(SummaryRow & {cityId: string | null})[]> =>
  db
    .select({...summaryColumns(players), cityId: players.cityId})
    .from(players)
    .where(
      and(
        inArray(players.id, ids),
        not(players.deleted),
        visibleTo(viewerId, players.id),
        only,
      ),
    );
