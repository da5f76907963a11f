import {orRefuse, type HallEntry, type HallSource} from '@steka/core';
import {eq, sql} from 'drizzle-orm';
import {chunk} from 'es-toolkit';
import {followHalls} from '../matches/hallChanges.ts';
import {newValuesOf} from '../platform/database/rowJson.ts';
import {idsOf, type Db, type Transaction} from '../platform/index.ts';
import {halls} from '../tables/index.ts';

export type StoredHall = HallEntry & {id: string; source: HallSource};

/** Keeps a statement well under the limit on its parameters. */
const hallsPerStatement = 500;

const collator = new Intl.Collator('el', {numeric: true});

/** By city, and "Hall 2" before "Hall 10". */
export function inListOrder<Hall extends StoredHall>(rows: Hall[]): Hall[] {
  return rows.sort(
    (a, b) =>
      collator.compare(a.cityId, b.cityId) ||
      collator.compare(a.name, b.name) ||
      collator.compare(a.id, b.id),
  );
}

export async function allHalls(db: Db): Promise<StoredHall[]> {
  return inListOrder(await db.select().from(halls));
}

export async function hallById(db: Db, id: string): Promise<StoredHall> {
  const [hall] = await db.select().from(halls).where(eq(halls.id, id));
  return orRefuse(hall, 'notFound');
}

/** Staff change the directory one at a time, so two imports cannot both add a hall. Players are not held up. */
export async function lockDirectory(db: Db): Promise<void> {
  await db.execute(sql`lock table ${halls} in share row exclusive mode`);
}

/** Adds or replaces halls. `before` holds at least those of them that were stored already. */
export async function saveHalls(
  tx: Transaction,
  changed: StoredHall[],
  before: StoredHall[],
): Promise<void> {
  for (const batch of chunk(changed, hallsPerStatement)) {
    await tx.db
      .insert(halls)
      .values(batch)
      .onConflictDoUpdate({target: halls.id, set: newValuesOf(halls, ['id'])});
  }
  if (changed.length > 0) {
    tx.publish({kind: 'refresh', playerIds: null});
  }
  const stored = new Map(before.map(hall => [hall.id, hall]));
  const movedOrRetired = changed.filter(hall => {
    const {cityId, retired} = stored.get(hall.id) ?? hall;
    return cityId !== hall.cityId || retired !== hall.retired;
  });
  await followHalls(tx, idsOf(movedOrRetired));
}
