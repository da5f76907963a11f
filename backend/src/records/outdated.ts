import {recordRulesVersion} from '@steka/core';
import {lt} from 'drizzle-orm';
import {setTimer, type Transaction} from '../platform/index.ts';
import {lockPlayers} from '../players/locks.ts';
import {records} from '../tables/index.ts';
import {refreshRecords} from './refresh.ts';

/** These players' writes wait while their batch is counted. */
const batchSize = 25;

async function nextOutdated({db}: Transaction): Promise<string[]> {
  const rows = await db
    .select({playerId: records.playerId})
    .from(records)
    .where(lt(records.rulesVersion, recordRulesVersion))
    .orderBy(records.rulesVersion)
    .limit(batchSize);
  return rows.map(({playerId}) => playerId);
}

/** One timer serves all records, so one process counts at a time, and other due work runs between its batches. */
export async function planRecount(tx: Transaction): Promise<void> {
  if ((await nextOutdated(tx)).length > 0) {
    setTimer(tx, 'recount', 'outdated', tx.now);
  }
}

export async function recountOutdated(tx: Transaction): Promise<void> {
  const playerIds = await nextOutdated(tx);
  await lockPlayers(tx, playerIds);
  await refreshRecords(tx, playerIds);
  await planRecount(tx);
}
