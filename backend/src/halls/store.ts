import {Refused, type HallEntry, type HallSource} from '@steka/core';
import {eq, sql} from 'drizzle-orm';
import {followHalls} from '../matches/hallChanges.ts';
import {newValuesOf} from '../platform/database/rowJson.ts';
import type {Db, Transaction} from '../platform/index.ts';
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
  if (!hall) {
    throw new Refused('notFound');
  }
  return hall;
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
  for (let from = 0; from < changed.length; from += hallsPerStatement) {
    await tx.db
      .insert(halls)
      .values(changed.slice(from, from + hallsPerStatement))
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
  await followHalls(
    tx,
    movedOrRetired.map(({id}) => id),
  );
}
