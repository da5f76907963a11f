import {api, recordRulesVersion} from '@steka/core';
import {eq} from 'drizzle-orm';
import {read, type Feature, type Transaction} from '../platform/index.ts';
import {remakeOutdated} from '../players/outdatedRows.ts';
import {records, rivalries} from '../tables/index.ts';
import {loadCard} from './card.ts';
import {loadEntries, loadEntry} from './entries.ts';
import {refreshRecords} from './refresh.ts';
import {loadRivals} from './rivals.ts';

/** Opponents keep their wins and losses, and the stars and tags that they were given. */
async function erase(tx: Transaction, playerId: string): Promise<void> {
  await tx.db.delete(records).where(eq(records.playerId, playerId));
  await tx.db.delete(rivalries).where(eq(rivalries.playerId, playerId));
}

export const recordFeature: Feature = {
  routes: [
    read(api.player, ({db, caller, params, now}) =>
      loadCard(db, params.id, caller?.id ?? null, now),
    ),
    read(api.myRecord, ({db, caller, query}) =>
      loadEntries(db, caller.id, query.cursor),
    ),
    read(api.myRecordEntry, ({db, caller, params}) =>
      loadEntry(db, caller.id, params.id),
    ),
    read(api.myRivals, ({db, caller, query}) =>
      loadRivals(db, caller.id, query.cursor),
    ),
  ],
  ...remakeOutdated({
    timer: 'recount',
    playerId: records.playerId,
    version: records.rulesVersion,
    current: recordRulesVersion,
    atOnce: 25,
    remake: refreshRecords,
  }),
  erase,
};
