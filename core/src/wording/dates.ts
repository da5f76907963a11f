import type {Locale} from '../terms/players.ts';
import {days, type Instant} from '../time/durations.ts';
import {addDays, toHallTime} from '../time/hallTime.ts';

/** From Sunday. */
export const weekdayNames: Record<Locale, string[]> = {
  en: 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' '),
  el: 'Κυριακή Δευτέρα Τρίτη Τετάρτη Πέμπτη Παρασκευή Σάββατο'.split(' '),
};

/** Greek dates take the genitive. */
const monthNames: Record<Locale, string[]> = {
  en: 'January February March April May June July August September October November December'.split(
    ' ',
  ),
  el: 'Ιανουαρίου Φεβρουαρίου Μαρτίου Απριλίου Μαΐου Ιουνίου Ιουλίου Αυγούστου Σεπτεμβρίου Οκτωβρίου Νοεμβρίου Δεκεμβρίου'.split(
    ' ',
  ),
};

const nearDays: Record<Locale, string[]> = {
  en: ['Yesterday', 'Today', 'Tomorrow'],
  el: ['Χθες', 'Σήμερα', 'Αύριο'],
};

/** "11 March", with the year where it is not the present one. */
export function dateName(at: Instant, now: Instant, locale: Locale): string {
  const [year, month, day] = toHallTime(at).date.split('-');
  const name = `${Number(day)} ${monthNames[locale][Number(month) - 1]}`;
  return toHallTime(now).date.startsWith(`${year}-`) ? name : `${name} ${year}`;
}

/** "Thursday 11 March" */
export function fullDayName(at: Instant, now: Instant, locale: Locale): string {
  return `${weekdayNames[locale][toHallTime(at).weekday]} ${dateName(at, now, locale)}`;
}

/** "Today", "Tomorrow", "Yesterday" or "Thursday 11 March". */
export function dayName(at: Instant, now: Instant, locale: Locale): string {
  const today = toHallTime(now).date;
  const near = [addDays(today, -1), today, addDays(today, 1)].indexOf(
    toHallTime(at).date,
  );
  return nearDays[locale][near] ?? fullDayName(at, now, locale);
}

/** For a chip: "Today", "Tomorrow", "Thu 11" within a week, and "Thu 25 March" beyond. */
export function shortDayName(
  at: Instant,
  now: Instant,
  locale: Locale,
): string {
  const [day = '', date, ...month] = dayName(at, now, locale).split(' ');
  const far = Math.abs(at - now) > days(7);
  return date ? [day.slice(0, 3), date, ...(far ? month : [])].join(' ') : day;
}

/** "Tomorrow, 20:00", in hall time. */
export function dayAndTime(at: Instant, now: Instant, locale: Locale): string {
  return `${dayName(at, now, locale)}, ${toHallTime(at).time}`;
}

/** "Thursday 11 March, 20:00", for what may be read days later. */
export function fullDayAndTime(
  at: Instant,
  now: Instant,
  locale: Locale,
): string {
  return `${fullDayName(at, now, locale)}, ${toHallTime(at).time}`;
}
