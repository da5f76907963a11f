// One stretch of opening time as people write it: "17:00-01:00", "10-02", "5 μ.μ. με 1 π.μ.".
import type {OpeningHours} from '../contract/halls.ts';

export type Period = Pick<OpeningHours, 'open' | 'close'>;

const morning = 'π\\.? ?μ\\.?|a\\.? ?m\\.?|(?:το )?πρωι|(?:τα )?ξημερωματα';
const afternoon = 'μ\\.? ?μ\\.?|p\\.? ?m\\.?|(?:το )?(?:μεσημερι|απογευμα)';
const night = '(?:το )?βραδυ|(?:τη )?νυχτα';
const time = `(\\d\\d?)(?:[:.]([0-5]\\d))?(?!\\d)(?: ?(?:(${morning})|(${afternoon})|(${night}))(?!\\p{L}))?`;

export const rangeWord =
  '-|(?:εωσ και|εωσ|ωσ|μεχρι και|μεχρι|με|to|until|till|through)(?!\\p{L})';
export const spanPattern = `${time} ?(?:${rangeWord}) ?(?:τισ |τη |τα )?${time}`;

interface Time {
  hour: number;
  minute: string | undefined;
  /** It has a word such as "pm". */
  marked: boolean;
  /** It cannot be twelve hours later. */
  sure: boolean;
}

function readTime([digits = '', minute, am, pm, late]: (
  string | undefined
)[]): Time | null {
  const hour = Number(digits);
  const marked = Boolean(am ?? pm ?? late);
  if (!marked || hour > 12 || hour === 0) {
    const contradicts = am ? hour > 12 : pm && hour === 0;
    return contradicts
      ? null
      : {hour, minute, marked, sure: hour > 12 || digits.startsWith('0')};
  }
  const afterNoon = pm ?? (late && hour >= 6 && hour < 12);
  return {hour: (hour % 12) + (afterNoon ? 12 : 0), minute, marked, sure: true};
}

const isInFull = ({hour, minute, sure}: Time): boolean =>
  minute !== undefined && (sure || hour >= 10);

/** The hour of opening, or null where it could be either half of the day. */
function openingHour(open: Time, close: Time): number | null {
  if (open.sure) {
    // "12 π.μ." is often meant as noon.
    return open.marked && open.hour === 0 && close.hour !== 0
      ? null
      : open.hour;
  }
  if (close.marked) {
    // In "5-11 pm" one word serves both.
    const hour = (open.hour % 12) + 12;
    return hour < 20 && hour < close.hour ? hour : null;
  }
  return open.hour >= 8 && (close.sure || isInFull(close)) ? open.hour : null;
}

function isSureClose(openHour: number, close: Time): boolean {
  if (close.sure) {
    // "12 μ.μ." is often meant as midnight.
    return !(close.marked && close.hour === 12);
  }
  // "17:00-1:00" cannot end in the afternoon, but "10-2" can, and "17:00-12:00" may end at midnight.
  return openHour > 12
    ? close.hour <= 6 && close.hour + 12 - openHour <= 2
    : isInFull(close) && close.hour > openHour;
}

/** `parts` are the groups of `spanPattern`. In a `literal` text every time is on the 24-hour clock. */
export function readSpan(
  parts: (string | undefined)[],
  literal: boolean,
): Period | null {
  const open = readTime(parts.slice(0, 5));
  const close = readTime(parts.slice(5));
  if (!open || !close) {
    return null;
  }
  const openHour = literal ? open.hour : openingHour(open, close);
  // OpenStreetMap may write two in the morning as 26:00.
  if (
    openHour === null ||
    openHour >= 24 ||
    close.hour > openHour + 24 ||
    !(literal || isSureClose(openHour, close))
  ) {
    return null;
  }
  const clock = (hour: number, minute = '00'): string =>
    `${String(hour % 24).padStart(2, '0')}:${minute}`;
  return {
    open: clock(openHour, open.minute),
    close: clock(close.hour, close.minute),
  };
}

export function overlap(one: Period, other: Period): boolean {
  const endsAfter = ({open, close}: Period, time: string): boolean =>
    close <= open || close > time;
  return endsAfter(one, other.open) && endsAfter(other, one.open);
}
