// Made-up halls, so that a new installation has somewhere to play. None of them exists.
import {createHash} from 'node:crypto';
import {
  amenities,
  weekFromMonday,
  type City,
  type HallFacts,
  type OpeningHours,
} from '@steka/core';
import {cityList} from './cityList.ts';

/** How many halls the cities get, from the largest down; every other city gets one. */
const hallsPerCity = [
  22,
  12,
  ...Array<number>(4).fill(6),
  ...Array<number>(9).fill(3),
  ...Array<number>(17).fill(2),
];
const idPrefix = '5a3b1e00-0000-4000-8000-';
const unknownShare = 0.15;
const degreesPerHall = 0.002;

/** From 0 up to 1, and always the same for one hall and one question. */
function chance(number: number, question: string): number {
  return (
    createHash('sha256')
      .update(`${number} ${question}`)
      .digest()
      .readUInt32BE() /
    2 ** 32
  );
}

function sampleHours(late: boolean): OpeningHours[] {
  return weekFromMonday.map(day => ({
    day,
    open: late ? '17:00' : '11:00',
    close: day >= 5 ? '03:00' : '01:00',
  }));
}

function sampleHall(
  number: number,
  city: City,
  spread: number,
  leadsCity: boolean,
): HallFacts & {id: string} {
  const between = (question: string, min: number, max: number): number =>
    min + Math.floor(chance(number, question) * (max - min + 1));
  // Each city's first hall has every fact, and tables for both disciplines.
  const known = (question: string): boolean =>
    leadsCity || chance(number, `known ${question}`) > unknownShare;
  const near = (centre: number, axis: string): number =>
    Number((centre + (chance(number, axis) - 0.5) * spread).toFixed(5));

  return {
    id: `${idPrefix}${String(number).padStart(12, '0')}`,
    name: `Sample Hall ${number}`,
    cityId: city.id,
    lat: near(city.lat, 'lat'),
    lng: near(city.lng, 'lng'),
    address: null,
    tablesPool: known('pool') ? between('pool', 3, 14) : null,
    tablesCarom: known('carom') ? between('carom', leadsCity ? 2 : 0, 5) : null,
    priceText: known('price') ? `${between('price', 6, 12)} €/h` : null,
    hours: known('hours') ? sampleHours(chance(number, 'late') < 0.5) : [],
    amenities: known('amenities')
      ? amenities.filter(name => name === 'bar' || chance(number, name) < 0.45)
      : [],
    links: [],
  };
}

/** The same 137 halls, with the same ids, on every installation. */
export function sampleHalls(): (HallFacts & {id: string})[] {
  let number = 0;
  return cityList.flatMap((city, rank) => {
    const count = hallsPerCity[rank] ?? 1;
    return Array.from({length: count}, (_, index) =>
      sampleHall(++number, city, count * degreesPerHall, index === 0),
    );
  });
}

export const isSampleId = (id: string): boolean => id.startsWith(idPrefix);
