// Hall time is Europe/Athens. Hermes cannot be trusted with time zones, so the EU summer-time rule is applied here.
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import {hours, type Instant} from './durations.ts';

dayjs.extend(utc);

const winterOffset = hours(2);
const summerOffset = hours(3);

export interface HallTime {
  /** YYYY-MM-DD */
  date: string;
  /** HH:mm */
  time: string;
  /** 0 is Sunday. */
  weekday: number;
}

/** Clocks change at 01:00 UTC on the last Sunday of March and of October; both have 31 days. */
function clockChange(year: number, month: number): Instant {
  const lastDay = new Date(Date.UTC(year, month, 31));
  return Date.UTC(year, month, 31 - lastDay.getUTCDay(), 1);
}

function isSummer(at: Instant): boolean {
  const year = new Date(at).getUTCFullYear();
  return at >= clockChange(year, 2) && at < clockChange(year, 9);
}

export function toHallTime(at: Instant): HallTime {
  const wall = dayjs.utc(at + (isSummer(at) ? summerOffset : winterOffset));
  return {
    date: wall.format('YYYY-MM-DD'),
    time: wall.format('HH:mm'),
    weekday: wall.day(),
  };
}

/** A time that the spring change skips falls an hour later; one that autumn doubles is the first. */
export function fromHallTime(date: string, time: string): Instant {
  const wall = dayjs.utc(`${date}T${time}`).valueOf();
  return wall - (isSummer(wall - summerOffset) ? summerOffset : winterOffset);
}

export function addDays(date: string, count: number): string {
  return dayjs.utc(date).add(count, 'day').format('YYYY-MM-DD');
}
