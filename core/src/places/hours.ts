import type {OpeningHours} from '../contract/halls.ts';
import type {Instant} from '../time/durations.ts';
import {toHallTime} from '../time/hallTime.ts';

/** Greek weeks start on Monday; 0 is Sunday. */
export const weekFromMonday = [1, 2, 3, 4, 5, 6, 0] as const;

export type OpenState = 'open' | 'closed' | 'unknown';

/** A hall with no hours at all is unknown; one that lists some days is closed on the others. */
export function openState(hours: OpeningHours[], now: Instant): OpenState {
  if (hours.length === 0) {
    return 'unknown';
  }
  const {weekday, time} = toHallTime(now);
  const isOpen = hours.some(({day, open, close}) => {
    const pastMidnight = close <= open;
    return day === weekday
      ? time >= open && (pastMidnight || time < close)
      : pastMidnight && (day + 1) % 7 === weekday && time < close;
  });
  return isOpen ? 'open' : 'closed';
}

/** The periods that begin on this day, earliest first. */
export function hoursOn(hours: OpeningHours[], day: number): OpeningHours[] {
  return hours
    .filter(period => period.day === day)
    .sort((a, b) => `${a.open}${a.close}`.localeCompare(`${b.open}${b.close}`));
}
