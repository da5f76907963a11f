import {metresBetween, nameKey, type HallEntry} from '@steka/core';

const sameSpotMetres = 200;

/** For two halls of one name: whether they are one hall and not two branches. */
export function onSameSpot(a: HallEntry, b: HallEntry): boolean {
  return metresBetween(a, b) <= sameSpotMetres;
}

export function isSameHall(a: HallEntry, b: HallEntry): boolean {
  return nameKey(a.name) === nameKey(b.name) && onSameSpot(a, b);
}
