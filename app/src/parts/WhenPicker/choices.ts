import {
  addDays,
  fromHallTime,
  loggedStartRefusal,
  minutes,
  openState,
  toHallTime,
  windows,
  type Instant,
  type OpeningHours,
} from '@steka/core';

/** Hall time, as YYYY-MM-DD and HH:mm. Either is empty while a browser's field is cleared. */
export interface When {
  date: string;
  time: string;
}

export interface Choices {
  days: string[];
  times: string[];
  /** What choosing a day gives. */
  onDay: (date: string) => When;
}

export function instantOf({date, time}: When): Instant | null {
  const at = date && time ? fromHallTime(date, time) : NaN;
  return Number.isNaN(at) ? null : at;
}

const hoursFrom = (first: number): string[] =>
  Array.from({length: 24 - first}, (_, index) => `${first + index}:00`);
const evening = hoursFrom(17);
const halfHour = minutes(30);
/** Time to fill in the form before a suggested start comes too near. */
const fillingTime = minutes(5);
/** In half hours from a start that does not suit. */
const nearbySteps = [-2, -1, 1, 2, 3, 4, 6];

/** The whole hours at which the hall is open that day, with an hour left to play. Where there are none, the usual ones. */
function likelyTimes(date: string, hours: OpeningHours[]): string[] {
  const open = hoursFrom(10).filter(time =>
    [0, minutes(59)].every(
      into => openState(hours, fromHallTime(date, time) + into) === 'open',
    ),
  );
  const weekend = toHallTime(fromHallTime(date, '12:00')).weekday % 6 === 0;
  return open.length > 0 ? open : weekend ? hoursFrom(12) : evening;
}

/** The half hours around a start on its own day, and its time of day on any other. */
function timesAround(
  around: Instant,
  date: string,
  likely: string[],
): string[] {
  const own = toHallTime(around);
  if (own.date !== date) {
    return [own.time, ...likely];
  }
  const base = Math.floor(around / halfHour) * halfHour;
  return nearbySteps
    .map(step => toHallTime(base + step * halfHour))
    .filter(near => near.date === date)
    .map(near => near.time);
}

/** The coming week, or the one around a start that lies further off. */
function weekOnOffer(soonest: string, around?: Instant): string[] {
  const centred = around ? addDays(toHallTime(around).date, -3) : soonest;
  const first = centred > soonest ? centred : soonest;
  return [0, 1, 2, 3, 4, 5, 6].map(offset => addDays(first, offset));
}

/** Offers only starts that can be posted: once the day's play has begun, the next half hour leads. */
export function choicesAhead(
  value: When,
  now: Instant,
  hours: OpeningHours[] = [],
  around?: Instant,
): Choices {
  const earliest = now + windows.earliestStart + fillingTime;
  const soonest = toHallTime(Math.ceil(earliest / halfHour) * halfHour);
  const passed = (date: string, time: string): boolean =>
    fromHallTime(date, time) < now + windows.earliestStart;
  const day = value.date || soonest.date;
  const likely = likelyTimes(day, hours);
  const late =
    soonest.time > (likely[0] ?? '') || soonest.date > toHallTime(now).date;
  const leading = late && day === soonest.date ? [soonest.time] : [];
  const times = around
    ? timesAround(around, day, likely)
    : [...leading, ...likely];
  return {
    days: weekOnOffer(soonest.date, around),
    times: [...new Set(times)].filter(time => !passed(day, time)).sort(),
    onDay: date => ({
      date,
      time: passed(date, value.time) ? soonest.time : value.time,
    }),
  };
}

export function choicesPast(value: When, now: Instant): Choices {
  const today = toHallTime(now).date;
  return {
    days: [0, -1, -2, -3].map(offset => addDays(today, offset)),
    times: evening.filter(
      time => !loggedStartRefusal(fromHallTime(value.date || today, time), now),
    ),
    onDay: date => ({...value, date}),
  };
}
