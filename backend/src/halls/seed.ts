import type {Db} from '../platform/index.ts';
import {cities, halls} from '../tables/index.ts';
import {cityList} from './cityList.ts';
import {sampleHalls} from './sampleHalls.ts';

export async function addCities(db: Db): Promise<void> {
  await db.insert(cities).values(cityList).onConflictDoNothing();
}

/** Only into an empty directory, so samples never come back among real halls. Gives how many it added. */
export async function addSampleHalls(db: Db): Promise<number> {
  const [anyHall] = await db.select({id: halls.id}).from(halls).limit(1);
  if (anyHall) {
    return 0;
  }
  const added = await db
    .insert(halls)
    .values(sampleHalls().map(hall => ({...hall, source: 'sample' as const})))
    .onConflictDoNothing()
    .returning({id: halls.id});
  return added.length;
}
