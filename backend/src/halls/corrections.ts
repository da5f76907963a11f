import {
  limits,
  Refused,
  toIso,
  type CorrectionState,
  type HallCorrection,
  type Page,
} from '@steka/core';
import {and, eq, sql} from 'drizzle-orm';
import * as z from 'zod';
import {
  decodeCursor,
  toPage,
  type Db,
  type Transaction,
} from '../platform/index.ts';
import {hallCorrections, halls, players} from '../tables/index.ts';
import {toHall} from './views.ts';

const place = z.tuple([z.int(), z.guid()]);

export async function openCorrections(
  db: Db,
  cursor: string | undefined,
): Promise<Page<HallCorrection>> {
  const after = decodeCursor(cursor, place);
  const rows = await db
    .select({
      correction: hallCorrections,
      hall: halls,
      playerName: players.displayName,
    })
    .from(hallCorrections)
    .innerJoin(halls, eq(halls.id, hallCorrections.hallId))
    .innerJoin(players, eq(players.id, hallCorrections.playerId))
    .where(
      and(
        eq(hallCorrections.state, 'open'),
        after &&
          sql`(${hallCorrections.createdAt}, ${hallCorrections.id}) > (${after[0]}, ${after[1]})`,
      ),
    )
    .orderBy(hallCorrections.createdAt, hallCorrections.id)
    .limit(limits.pageSize + 1);
  const {items, next} = toPage(rows, limits.pageSize, ({correction}) => [
    correction.createdAt,
    correction.id,
  ]);
  return {
    items: items.map(({correction, hall, playerName}) => ({
      id: correction.id,
      hall: toHall(hall),
      field: correction.field,
      proposed: correction.proposed,
      playerName,
      createdAt: toIso(correction.createdAt),
    })),
    next,
  };
}

/** Gives the id of the hall that it was about. Of two moderators, the second is refused. */
export async function closeCorrection(
  tx: Transaction,
  id: string,
  state: Exclude<CorrectionState, 'open'>,
): Promise<string> {
  const isThis = eq(hallCorrections.id, id);
  const [correction] = await tx.db
    .select()
    .from(hallCorrections)
    .where(isThis)
    .for('update');
  if (correction?.state !== 'open') {
    throw new Refused(correction ? 'correctionClosed' : 'notFound');
  }
  await tx.db.update(hallCorrections).set({state}).where(isThis);
  return correction.hallId;
}
