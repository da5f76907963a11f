import {
  addDays,
  fromHallTime,
  loggedStartRefusal,
  minutes,
  toHallTime,
  windows,
  type Instant,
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

const firstHour = '17:00';
const evening = [
  firstHour,
  '18:00',
  '19:00',
  '20:00',
  '21:00',
  '22:00',
  '23:00',
];
const halfHour = minutes(30);
/** Time to fill in the form before a suggested start comes too near. */
const fillingTime = minutes(5);

/** Offers only starts that can be posted: late in the evening, the next half hour leads. */
export function choicesAhead(value: When, now: Instant): Choices {
  const earliest = now + windows.earliestStart + fillingTime;
  const soonest = toHallTime(Math.ceil(earliest / halfHour) * halfHour);
  const passed = (date: string, time: string): boolean =>
    fromHallTime(date, time) < now + windows.earliestStart;
  const late = soonest.time > firstHour || soonest.date > toHallTime(now).date;
  const leading = late && value.date === soonest.date ? [soonest.time] : [];
  const hours = evening.filter(time => !passed(value.date, time));
  return {
    days: [0, 1, 2, 3, 4, 5, 6].map(offset => addDays(soonest.date, offset)),
    times: [...new Set([...leading, ...hours])].sort(),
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
