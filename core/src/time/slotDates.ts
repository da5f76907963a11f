import type {Instant} from './durations.ts';
import {addDays, fromHallTime, toHallTime} from './hallTime.ts';
import {windows} from './windows.ts';

export interface WeeklyTime {
  /** 0 is Sunday. */
  weekday: number;
  /** HH:mm in hall time. */
  time: string;
}

export function slotStartAfter(
  {weekday, time}: WeeklyTime,
  after: Instant,
): Instant {
  const today = toHallTime(after);
  const date = addDays(today.date, (weekday - today.weekday + 7) % 7);
  const start = fromHallTime(date, time);
  return start > after ? start : fromHallTime(addDays(date, 7), time);
}

/** For a slot made, changed or unpaused now: a date whose moment of posting has passed is left out, and so is the date that it served last. */
export function firstSlotStart(
  slot: WeeklyTime & {lastStartAt?: Instant | null},
  now: Instant,
): Instant {
  const start = slotStartAfter(slot, now + windows.slotLead);
  const served =
    slot.lastStartAt &&
    toHallTime(slot.lastStartAt).date === toHallTime(start).date;
  return served ? slotStartAfter(slot, start) : start;
}

/** What a slot posts now, if anything, and its next start. After an outage it posts late, but only while players can still join. */
export function slotAction(
  slot: WeeklyTime & {nextStartAt: Instant},
  now: Instant,
): {post: Instant | null; nextStartAt: Instant} {
  const start = slotStartAfter(
    slot,
    Math.max(slot.nextStartAt, now + windows.earliestStart) - 1,
  );
  return start - windows.slotLead <= now
    ? {post: start, nextStartAt: slotStartAfter(slot, start)}
    : {post: null, nextStartAt: start};
}
