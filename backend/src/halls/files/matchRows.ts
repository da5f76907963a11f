// Which row of a file is which hall, so that importing twice adds nothing.
import {metresBetween, nameKey, type HallEntry} from '@steka/core';
import {onSameSpot} from '../sameHall.ts';
import type {StoredHall} from '../store.ts';
import type {FileRow, HallFile} from './hallFile.ts';

export type ReadRow = FileRow & {hall: HallEntry};

/** Each row that repeats an earlier one, with that earlier row. */
export function findRepeats(
  rows: ReadRow[],
  format: HallFile['format'],
): Map<ReadRow, ReadRow> {
  const repeats = new Map<ReadRow, ReadRow>();
  const byId = new Map<string | undefined, ReadRow>();
  const byName = new Map<string, ReadRow[]>();
  for (const row of rows) {
    const key = nameKey(row.hall.name);
    const namesakes = byName.get(key) ?? [];
    // In a table two ids are two halls. The map often has one hall twice: as a point and as its building.
    const earlier =
      (row.id ? byId.get(row.id) : undefined) ??
      namesakes.find(
        other =>
          !(format === 'table' && row.id && other.id) &&
          onSameSpot(row.hall, other.hall),
      );
    if (earlier) {
      repeats.set(row, earlier);
    } else {
      byId.set(row.id, row);
      namesakes.push(row);
      byName.set(key, namesakes);
    }
  }
  return repeats;
}

/** A row with no id may correct a position by any distance, unless its address shows another branch. */
function mayBe({id, hall}: ReadRow, namesake: StoredHall): boolean {
  if (id || hall.cityId !== namesake.cityId) {
    return onSameSpot(hall, namesake);
  }
  return (
    !hall.address ||
    !namesake.address ||
    nameKey(hall.address) === nameKey(namesake.address) ||
    onSameSpot(hall, namesake)
  );
}

/** By id where there is one; then by name, the nearest pairs first. No hall is given to two rows. */
export function matchRows(
  rows: ReadRow[],
  stored: StoredHall[],
): Map<ReadRow, StoredHall> {
  const matched = new Map<ReadRow, StoredHall>();
  const free = new Map(stored.map(hall => [hall.id, hall]));
  const pair = (row: ReadRow, id = ''): void => {
    const hall = free.get(id);
    if (hall && !matched.has(row)) {
      matched.set(row, hall);
      free.delete(id);
    }
  };
  rows.forEach(row => pair(row, row.id));

  const byName = Map.groupBy(free.values(), hall => nameKey(hall.name));
  rows
    .filter(row => !matched.has(row))
    .flatMap(row =>
      (byName.get(nameKey(row.hall.name)) ?? [])
        .filter(hall => mayBe(row, hall))
        .map(hall => ({row, hall, metres: metresBetween(row.hall, hall)})),
    )
    .sort((a, b) => a.metres - b.metres)
    .forEach(({row, hall}) => pair(row, hall.id));
  return matched;
}
