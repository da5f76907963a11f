import {lt} from 'drizzle-orm';
import type {PgColumn} from 'drizzle-orm/pg-core';
import {setTimer, type Feature, type Transaction} from '../platform/index.ts';
import {lockPlayers} from './locks.ts';

interface VersionedRows {
  timer: string;
  playerId: PgColumn;
  version: PgColumn;
  current: number;
  /** Their players' writes wait while they are made again. */
  atOnce: number;
  remake(tx: Transaction, playerIds: string[]): Promise<void>;
}

/** Makes the rows of older rules again. One timer serves them all, so other due work runs between its batches. */
export function remakeOutdated(rows: VersionedRows): Omit<Feature, 'routes'> {
  async function nextBatch({db}: Transaction): Promise<string[]> {
    const batch = await db
      .select({id: rows.playerId})
      .from(rows.playerId.table)
      .where(lt(rows.version, rows.current))
      .orderBy(rows.version)
      .limit(rows.atOnce);
    return batch.map(({id}) => id as string);
  }
  async function plan(tx: Transaction): Promise<void> {
    if ((await nextBatch(tx)).length > 0) {
      setTimer(tx, rows.timer, 'outdated', tx.now);
    }
  }
  async function run(tx: Transaction): Promise<void> {
    const playerIds = await nextBatch(tx);
    await lockPlayers(tx, playerIds);
    await rows.remake(tx, playerIds);
    await plan(tx);
  }
  // During an upgrade, a process of the older release may still have stored some.
  return {timers: {[rows.timer]: run}, onStart: plan, upkeep: plan};
}
