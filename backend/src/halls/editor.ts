import {randomUUID} from 'node:crypto';
import {Refused, type HallEntry, type StaffAction} from '@steka/core';
import type {Work} from '../platform/index.ts';
import {findCity} from './cityList.ts';
import {isSameHall} from './sameHall.ts';
import {
  allHalls,
  hallById,
  lockDirectory,
  saveHalls,
  type StoredHall,
} from './store.ts';

function requireCity({cityId}: HallEntry): void {
  if (findCity(cityId) !== cityId) {
    throw new Refused({code: 'unknownHallCity', field: 'cityId'});
  }
}

export async function createHall(
  work: Work,
  entry: HallEntry,
): Promise<StoredHall> {
  requireCity(entry);
  await lockDirectory(work.db);
  if ((await allHalls(work.db)).some(other => isSameHall(other, entry))) {
    throw new Refused({code: 'hallExists', field: 'name'});
  }
  const hall: StoredHall = {...entry, id: randomUUID(), source: 'staff'};
  await saveHalls(work, [hall], []);
  return hall;
}

/** Gives the hall as it now is, and what the log should call the change. */
export async function editHall(
  work: Work,
  id: string,
  entry: HallEntry,
): Promise<{hall: StoredHall; action: StaffAction}> {
  requireCity(entry);
  await lockDirectory(work.db);
  const before = await hallById(work.db, id);
  if (before.source === 'sample' && entry.name !== before.name) {
    throw new Refused({code: 'sampleKeepsName', field: 'name'});
  }
  const hall = {...before, ...entry};
  await saveHalls(work, [hall], [before]);
  if (hall.retired === before.retired) {
    return {hall, action: 'hallEdited'};
  }
  return {hall, action: hall.retired ? 'hallRetired' : 'hallReopened'};
}
