import type {ImportReport} from '@steka/core';
import type {Db, Transaction} from '../../platform/index.ts';
import {logStaffAction, type NewEntry} from '../../audit/log.ts';
import {allHalls, lockDirectory, saveHalls} from '../store.ts';
import {planImport} from './planImport.ts';
import {readHallFile} from './readHallFile.ts';

export async function previewImport(
  db: Db,
  bytes: Uint8Array,
): Promise<ImportReport> {
  return planImport(readHallFile(bytes), await allHalls(db)).report;
}

/** Stores and logs the whole file, or nothing where the report has problems. */
export async function importHalls(
  tx: Transaction,
  bytes: Uint8Array,
  author: Pick<NewEntry, 'moderatorId' | 'reason'>,
): Promise<ImportReport> {
  const file = readHallFile(bytes);
  await lockDirectory(tx.db);
  const stored = await allHalls(tx.db);
  const {report, writes} = planImport(file, stored);
  if (report.problems.length === 0) {
    await saveHalls(tx, writes, stored);
    await logStaffAction(tx, {...author, action: 'hallsImported'});
  }
  return report;
}
