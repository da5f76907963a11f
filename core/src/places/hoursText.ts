// Opening hours as text: the weekly part of OpenStreetMap's `opening_hours`, with days in either language.
import type {OpeningHours} from '../contract/halls.ts';
import {locales} from '../terms/players.ts';
import {plainLetters} from '../text/index.ts';
import {weekdayNames} from '../wording/dates.ts';
import {hoursOn, weekFromMonday} from './hours.ts';

type Period = Pick<OpeningHours, 'open' | 'close'>;

const everyDay = /^(|daily|every day|καθημερινα|καθε μερα)$/;
const holidays = /^(ph|sh)$/;
const daysThenTimes = /^(\D*?)[ :]*(\d.*|off)$/;
const span = /^(\d\d?)[:.]([0-5]\d)-(\d\d?)[:.]([0-5]\d)$/;
const longestText = 1000;

/** Two letters are enough to tell the days apart, in both languages. */
function readDay(word: string): number | undefined {
  const start = word.replace(/\.$/, '');
  return weekFromMonday.find(
    day =>
      start.length >= 2 &&
      locales.some(locale =>
        plainLetters(weekdayNames[locale][day] ?? '').startsWith(start),
      ),
  );
}

function readDays(text: string): number[] | null {
  if (everyDay.test(text)) {
    return [...weekFromMonday];
  }
  const days: number[] = [];
  for (const part of text.split(',').filter(word => !holidays.test(word))) {
    const ends = part.split('-').map(readDay);
    const [first, last] = [ends[0], ends.at(-1)];
    if (first === undefined || last === undefined || ends.length > 2) {
      return null;
    }
    for (let step = 0; step <= (last - first + 7) % 7; step++) {
      days.push((first + step) % 7);
    }
  }
  return days;
}

function readPeriod(text: string): Period | null {
  const [, openHour, openMinute, closeHour, closeMinute] =
    span.exec(text) ?? [];
  // OpenStreetMap may write two in the morning as 26:00.
  if (!(Number(openHour) < 24 && Number(closeHour) < 48)) {
    return null;
  }
  const twoDigits = (hour?: string): string =>
    String(Number(hour) % 24).padStart(2, '0');
  return {
    open: `${twoDigits(openHour)}:${openMinute}`,
    close: `${twoDigits(closeHour)}:${closeMinute}`,
  };
}

/** Null where the text cannot be read, so that nothing is guessed. An empty text is unknown hours. */
export function readHours(text: string): OpeningHours[] | null {
  if (text.length > longestText) {
    return null;
  }
  const rules = plainLetters(text)
    .replace(/\p{Pd}/gu, '-')
    .replace(/24\/7|24 ?(ωρεσ|ωρο|hours)/g, '00:00-24:00')
    .replace(/ (εωσ|ωσ|μεχρι|to) /g, '-')
    .replace(/σαββατοκυριακ[οα]|weekends?/g, 'sa-su')
    .replace(/καθημερινεσ|weekdays/g, 'mo-fr')
    .replace(/closed|κλειστ[αοη]/g, 'off')
    .replace(/[\r\n]+/g, ';')
    .replace(/\s+/g, ' ')
    .replace(/ ?([-,;]) ?/g, '$1')
    // After a comma a rule adds to the earlier ones; after a semicolon it replaces them on its days.
    .replace(/(\d|off),(?=\D)/g, '$1;,')
    .split(';')
    .map(rule => rule.trim())
    .filter(Boolean);

  let hours: OpeningHours[] = [];
  let earlierDays: string | undefined;
  // What follows a word such as "daily" is an exception to it, even after a comma.
  let afterDaily = false;
  for (const rule of rules) {
    const [, dayText = '', timeText = ''] =
      daysThenTimes.exec(rule.replace(/^,/, '')) ?? [];
    const days = readDays(dayText);
    const periods =
      timeText === 'off' ? [] : timeText.split(',').map(readPeriod);
    if (!days || !periods.every(period => period !== null)) {
      return null;
    }
    const adds =
      (rule.startsWith(',') && !afterDaily) || dayText === earlierDays;
    if (!adds || periods.length === 0) {
      hours = hours.filter(({day}) => !days.includes(day));
    }
    hours.push(
      ...days.flatMap(day => periods.map(period => ({day, ...period}))),
    );
    earlierDays = dayText;
    afterDaily ||= dayText !== '' && everyDay.test(dayText);
  }
  return rules.length > 0 && hours.length === 0
    ? null
    : weekFromMonday.flatMap(day => hoursOn(hours, day));
}

/** "Mo-Th 17:00-01:00; Fr-Sa 17:00-03:00" */
export function writeHours(hours: OpeningHours[]): string {
  const runs: {first: string; last: string; times: string}[] = [];
  for (const day of weekFromMonday) {
    const name = weekdayNames.en[day]?.slice(0, 2) ?? '';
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
