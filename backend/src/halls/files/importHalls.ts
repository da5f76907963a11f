import type {ImportReport} from '@steka/core';
import {countGamesAhead} from '../../matches/hallChanges.ts';
import type {Db, Transaction} from '../../platform/index.ts';
import {logStaffAction, type NewEntry} from '../../audit/log.ts';
import {allHalls, lockDirectory, saveHalls} from '../store.ts';
import type {HallFile} from './hallFile.ts';
import {planImport} from './planImport.ts';

export async function previewImport(
  db: Db,
  file: HallFile,
): Promise<ImportReport> {
  const {report, writes} = planImport(file, await allHalls(db));
  const retiring = writes.filter(hall => hall.retired).map(({id}) => id);
  const gamesAhead = await countGamesAhead(db, retiring);
  return gamesAhead.posts + gamesAhead.matches > 0
    ? {...report, gamesAhead}
    : report;
}

/** Stores and logs the whole file, or nothing where the report has problems. */
export async function importHalls(
  tx: Transaction,
  file: HallFile,
  author: Pick<NewEntry, 'moderatorId' | 'reason'>,
): Promise<ImportReport> {
  await lockDirectory(tx.db);
  const stored = await allHalls(tx.db);
  const {report, writes} = planImport(file, stored);
  if (report.problems.length === 0) {
    await saveHalls(tx, writes, stored);
    await logStaffAction(tx, {...author, action: 'hallsImported'});
  }
  return report;
}
