import {
  Refused,
  toIso,
  type CorrectionState,
  type HallCorrection,
  type Page,
} from '@steka/core';
import {and, eq} from 'drizzle-orm';
import {type Db, type Transaction} from '../platform/index.ts';
import {timeKeyset, toTimePage} from '../platform/timeKeyset.ts';
import {hallCorrections, halls, players} from '../tables/index.ts';
import {toHall} from './views.ts';

export async function openCorrections(
  db: Db,
  cursor: string | undefined,
): Promise<Page<HallCorrection>> {
  const {id, field, proposed, createdAt} = hallCorrections;
  const page = timeKeyset('oldest', [createdAt, id], cursor);
  const rows = await db
    .select({
      id,
      hall: halls,
      field,
      proposed,
      playerName: players.displayName,
      createdAt,
    })
    .from(hallCorrections)
    .innerJoin(halls, eq(halls.id, hallCorrections.hallId))
    .innerJoin(players, eq(players.id, hallCorrections.playerId))
    .where(and(eq(hallCorrections.state, 'open'), page.beyond))
    .orderBy(...page.order)
    .limit(page.limit);
  return toTimePage(
    rows.map(row => ({
      ...row,
      hall: toHall(row.hall),
      createdAt: toIso(row.createdAt),
    })),
    item => item.createdAt,
  );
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
