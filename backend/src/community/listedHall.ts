import {Refused, type HallSummary} from '@steka/core';
import {eq} from 'drizzle-orm';
import {toHallSummary} from '../tables/hallSummary.ts';
import type {Db} from '../platform/index.ts';
import {halls} from '../tables/index.ts';

export async function listedHall(
  db: Db,
  id: string,
  field: string,
): Promise<HallSummary> {
  const [hall] = await db.select().from(halls).where(eq(halls.id, id));
  if (!hall || hall.retired) {
    throw new Refused({code: 'unknownHall', field});
  }
  return toHallSummary(hall);
}
