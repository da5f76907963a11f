// Opening hours as text: as people type them in either language, and the weekly part of OpenStreetMap's `opening_hours`.
import type {OpeningHours} from '../contract/halls.ts';
import type {Locale} from '../terms/players.ts';
import {plainLetters} from '../text/index.ts';
import {hoursOn, weekFromMonday} from './hours.ts';
import {periodsOn, readRules} from './hoursRules.ts';
import {overlap, type Period} from './hoursSpans.ts';
import {joinWords, readWords} from './hoursWords.ts';

const longestText = 1000;

const shortDays: Record<Locale, string[]> = {
  en: ['Su', 'Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa'],
  el: ['Κυ', 'Δε', 'Τρ', 'Τε', 'Πε', 'Πα', 'Σα'],
};

/** Nothing but that language's short days and times in full, as `writeHours` and OpenStreetMap have them. */
function isStrict(text: string, locale: Locale): boolean {
  const days = plainLetters(shortDays[locale].join('|'));
  const day = `(?:${days}|ph|sh)`;
  const strict = `^(?=.*${day})(?:${day}|off|\\d\\d:\\d\\d|[-,; ])+$`;
  return new RegExp(strict).test(text);
}

/** A day of "10:00-12:00" and no more is likelier to end at midnight. */
const endsByNoon = (periods: Period[]): boolean =>
  periods.length > 0 &&
  periods.every(({open, close}) => open < close && close < '13:00');

/** Null where any of the text is not certain, so that nothing is guessed. An empty text is unknown hours. */
export function readHours(typed: string): OpeningHours[] | null {
  if (typed.length > longestText) {
    return null;
  }
  const text = plainLetters(typed)
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/\s*[\r\n]\s*/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
    .trim();
  if (!text) {
    return [];
  }
  const osm = isStrict(text, 'en');
  const literal = osm || isStrict(text, 'el');
  const words = readWords(text, literal);
  const joined = words && joinWords(words);
  const rules = joined && readRules(joined);
  const hours: OpeningHours[] = [];
  for (const day of weekFromMonday) {
    const periods = rules && periodsOn(day, rules, osm);
    const overlapping = periods?.some((one, at) =>
      periods.slice(0, at).some(other => overlap(one, other)),
    );
    if (!periods || (!literal && (overlapping || endsByNoon(periods)))) {
      return null;
    }
    hours.push(
      ...hoursOn(
        periods.map(period => ({day, ...period})),
        day,
      ),
    );
  }
  return hours.length > 0 ? hours : null;
}

/** "Mo-Th 17:00-01:00; Fr-Sa 17:00-03:00" */
export function writeHours(
  hours: OpeningHours[],
  locale: Locale = 'en',
): string {
  const runs: {first: string; last: string; times: string}[] = [];
  for (const day of weekFromMonday) {
    const name = shortDays[locale][day] ?? '';
    const times = hoursOn(hours, day)
      .map(({open, close}) => `${open}-${close}`)
      .join(',');
    const run = runs.at(-1);
    if (run?.times === times) {
      run.last = name;
    } else {
      runs.push({first: name, last: name, times});
    }
  }
  return runs
    .filter(({times}) => times)
    .map(
      ({first, last, times}) =>
        `${first === last ? first : `${first}-${last}`} ${times}`,
    )
    .join('; ');
}
