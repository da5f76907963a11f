import {randomUUID} from 'node:crypto';
import {
  fromCells,
  hallColumns,
  Refused,
  toCells,
  type api,
  type BodyOf,
  type HallEntry,
  type StaffAction,
} from '@steka/core';
import {isEqual} from 'es-toolkit';
import type {Transaction} from '../platform/index.ts';
import {findCity} from './cityList.ts';
import {isSameHall} from './sameHall.ts';
import {
  allHalls,
  hallById,
  lockDirectory,
  saveHalls,
  type StoredHall,
} from './store.ts';

export function requireCity({cityId}: {cityId: string}): void {
  if (findCity(cityId) !== cityId) {
    throw new Refused({code: 'unknownHallCity', field: 'cityId'});
  }
}

/** The stored hall that a new entry would repeat. It locks the directory, so the answer stays true. */
export async function findSameHall(
  tx: Transaction,
  entry: HallEntry,
): Promise<StoredHall | undefined> {
  await lockDirectory(tx.db);
  return (await allHalls(tx.db)).find(other => isSameHall(other, entry));
}

export async function createHall(
  tx: Transaction,
  entry: HallEntry,
): Promise<StoredHall> {
  requireCity(entry);
  if (await findSameHall(tx, entry)) {
    throw new Refused({code: 'hallExists', field: 'name'});
  }
  const hall: StoredHall = {...entry, id: randomUUID(), source: 'staff'};
  await saveHalls(tx, [hall], []);
  return hall;
}

/** Lays the editor's changes over the stored hall, unless someone else has changed the same fact another way. */
function merge(
  stored: HallEntry,
  seen: HallEntry,
  edited: HallEntry,
): HallEntry {
  const cells = toCells(stored);
  const [old, mine] = [toCells(seen), toCells(edited)];
  for (const column of hallColumns.filter(each => mine[each] !== old[each])) {
    const value = cells[column];
    if (value !== old[column] && value !== mine[column]) {
      throw new Refused({code: 'hallChanged', field: column, params: {value}});
    }
    cells[column] = mine[column];
  }
  const {hall, refusals} = fromCells(cells, findCity);
  if (!hall) {
    throw new Refused(refusals[0] ?? 'notFound');
  }
  return hall;
}

/** Gives the hall as it now is, and what the log should call the change. */
export async function editHall(
  tx: Transaction,
  id: string,
  {seen, reason: _, ...edited}: BodyOf<typeof api.editHall>,
): Promise<{hall: StoredHall; action: StaffAction}> {
  requireCity(edited);
  await lockDirectory(tx.db);
  const before = await hallById(tx.db, id);
  const entry = seen ? merge(before, seen, edited) : edited;
  if (before.source === 'sample' && entry.name !== before.name) {
    throw new Refused({code: 'sampleKeepsName', field: 'name'});
  }
  const hall = {...before, ...entry};
  await saveHalls(tx, [hall], [before]);
  if (hall.retired === before.retired) {
    const same = isEqual(toCells(hall), toCells(before));
    return {hall, action: same ? 'hallUnchanged' : 'hallEdited'};
  }
  return {hall, action: hall.retired ? 'hallRetired' : 'hallReopened'};
}
