import {orRefuse, type Person} from '@steka/core';
import {eq} from 'drizzle-orm';
import type {Db} from '../platform/index.ts';
import {players} from '../tables/index.ts';

/** What others may have typed of a player who is being erased. */
export async function loadPerson(db: Db, playerId: string): Promise<Person> {
  const [person] = await db
    .select({displayName: players.displayName, email: players.email})
    .from(players)
    .where(eq(players.id, playerId));
  return orRefuse(person, 'notFound');
}
