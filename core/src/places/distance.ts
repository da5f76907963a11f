import type {City, Position} from '../contract/halls.ts';
import type {Refusal} from '../refusals/index.ts';
import {hours} from '../time/durations.ts';

const earthRadiusMetres = 6_371_008.8;
const checkInRadiusMetres = 200;
/** What a phone manages indoors, by Wi-Fi. */
export const preciseWithinMetres = 100;

/** Farther than any Greek island lies from its nearest listed city. */
const farFromCityKm = 150;

/** After this, a check-in belongs to an earlier visit. */
export const checkInLasts = hours(6);

const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** Along the Earth's surface, by the haversine formula. */
export function metresBetween(from: Position, to: Position): number {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) *
      Math.cos(radians(to.lat)) *
      Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * earthRadiusMetres * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function nearestCity(
  position: Position,
  cities: City[],
): City | undefined {
  return [...cities].sort(
    (a, b) => metresBetween(a, position) - metresBetween(b, position),
  )[0];
}

/** A doubt and not a refusal: the import notes it, and the editor warns of it. */
export function farFromCity(
  hall: Position & {cityId: string},
  cities: City[],
): Refusal | null {
  const city = cities.find(({id}) => id === hall.cityId);
  const km = Math.round(metresBetween(city ?? hall, hall) / 1000);
  return km > farFromCityKm ? {code: 'rowFarFromCity', params: {km}} : null;
}

export function checkInRefusal(
  hall: Position & {retired: boolean},
  player: Position & {accuracy?: number},
): Refusal | null {
  if (hall.retired) {
    return {code: 'hallRetired'};
  }
  const beyond = metresBetween(hall, player) - checkInRadiusMetres;
  if (beyond <= 0) {
    return null;
  }
  // An approximate location is kilometres off, and its owner may well be at the table.
  const {accuracy = 0} = player;
  const mayBeThere = accuracy > preciseWithinMetres && beyond <= accuracy;
  return {code: mayBeThere ? 'positionTooRough' : 'tooFarToCheckIn'};
}
