// The words of a text of opening hours. One that is not known makes the whole text unknown.
import {locales} from '../terms/players.ts';
import {plainLetters} from '../text/index.ts';
import {weekdayNames} from '../wording/dates.ts';
import {weekFromMonday} from './hours.ts';
import {rangeWord, readSpan, spanPattern, type Period} from './hoursSpans.ts';

export interface Word {
  /** Days, Times, clOsed or eXcept; or what joins them: "from", "to", a dash, a slash, a comma, or the end of a line. */
  sign: 'D' | 'T' | 'O' | 'X' | '>' | '~' | '-' | '/' | ',' | ';';
  days: number[];
  periods: Period[];
  /** A word such as "daily" or "weekdays", which gives way to days that are named. */
  general?: boolean;
  /** Several were joined to make it. */
  list?: boolean;
}

const word = (sign: Word['sign'], rest?: Partial<Word>): Word => ({
  sign,
  days: [],
  periods: [],
  ...rest,
});
const general = (days: readonly number[]): Word =>
  word('D', {days: [...days], general: true});
const whole = (pattern: string): RegExp =>
  new RegExp(`^(?:${pattern})(?![\\p{L}\\d])`, 'u');

const months = 'jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec';
const span = new RegExp(`^${spanPattern}`, 'u');

/** In "Saturday open, Sunday closed" the first day has no times, and is not to share the second's. */
const openWithNoTimes = /\p{L}[.:]? ?(?:ανοι[χκ]τ[αο]|open) ?(?:[,&]|και|and)/u;

/** Null for a word that says nothing. */
const phrases: [RegExp, Word | null][] = [
  [
    whole('24/7|(?:ολο το )?24 ?(?:ωρεσ(?: το 24ωρο)?|ωρο|hours|h)'),
    word('T', {periods: [{open: '00:00', close: '00:00'}]}),
  ],
  [
    whole(
      'daily|every ?day|other days|καθημερινα|καθε η?μερα|(?:ολεσ τισ|υπολοιπεσ) η?μερεσ|ολη την ε?βδομαδα',
    ),
    general(weekFromMonday),
  ],
  [whole('καθημερινεσ|weekdays'), general([1, 2, 3, 4, 5])],
  [
    whole('σαββατοκυριακ(?:ο|α|ου|ων)|σαββ?/κ[οα]|σ[-/.]?κ|weekends?'),
    general([6, 0]),
  ],
  [whole('π[-/.]?σ[-/.]?κ'), word('D', {days: [5, 6, 0]})],
  // Holidays and single dates are no part of the week.
  [
    whole(
      `ph|sh|(?:public )?holidays|αργι(?:εσ|ων)|easter|christmas|πασχα|χριστουγεννα|πρωτοχρονια|dec 2[45]-2[56]|(?:${months}) \\d\\d?(?![-:.])`,
    ),
    word('D'),
  ],
  [whole('off|closed|κλειστ[αοη]|ρεπο'), word('O')],
  [whole('εκτοσ απο|εκτοσ|πλην|except'), word('X')],
  [whole('και|κ|and'), word(',')],
  [
    whole(
      'ανοι[χκ]τ[αο]|ωραριο|ωρεσ|λειτουργιασ|καθε|την?|τ[οα]|τισ|open|hours|every|on',
    ),
    null,
  ],
  [whole('απο|from'), word('>')],
  [/^-/, word('-')],
  [new RegExp(`^(?:${rangeWord})`, 'u'), word('~')],
  [/^\//, word('/')],
  [/^[,&]|^\+(?= ?[\p{L}\d])/u, word(',')],
  [/^[;\n()|·•.]/, word(';')],
  [/^[ :]/, null],
];

/** Two letters tell the days apart in both languages. A whole name may be plural or genitive. */
function readDay(letters: string): number | undefined {
  const stem = letters.replace(/(?:s|[αηε]σ|ου|α)$/, '');
  return weekFromMonday.find(day =>
    locales.some(locale => {
      const name = plainLetters(weekdayNames[locale][day] ?? '');
      return (
        (letters.length >= 2 && name.startsWith(letters)) ||
        stem === name.replace(/[αηο]$/, '')
      );
    }),
  );
}

/** How much of the text the next word takes, and that word. */
function nextWord(
  text: string,
  literal: boolean,
): [number, Word | null] | null {
  const times = span.exec(text);
  if (times) {
    const period = readSpan(times.slice(1), literal);
    return period && [times[0].length, word('T', {periods: [period]})];
  }
  for (const [pattern, meaning] of phrases) {
    const found = pattern.exec(text);
    if (found) {
      return [found[0].length, meaning];
    }
  }
  // After a short name the dot marks an abbreviation, and after a whole one the end of a sentence.
  const name = /^\p{L}{1,4}\.|^\p{L}+/u.exec(text)?.[0] ?? '';
  const day = readDay(name.replace('.', ''));
  return day === undefined ? null : [name.length, word('D', {days: [day]})];
}

/** `text` is in plain letters, with single spaces. */
export function readWords(text: string, literal: boolean): Word[] | null {
  const words: Word[] = [];
  if (openWithNoTimes.test(text)) {
    return null;
  }
  let rest = text
    .replace(/(?:12(?:[:.]00)? )?(?:τα )?(?:μεσανυχτα|midnight)/g, '00:00')
    .replace(/(?:12 )?noon/g, '12:00pm');
  while (rest) {
    const next = nextWord(rest, literal);
    if (!next) {
      return null;
    }
    rest = rest.slice(next[0]);
    if (next[1]) {
      words.push(next[1]);
    }
  }
  return words;
}

export const signsOf = (words: Word[]): string =>
  words.map(({sign}) => sign).join('');

/** Days joined by dashes, slashes or nothing: "Mo-Fr", "Δευ-Τετ-Παρ", "Παρ/Σαβ". */
function chainOfDays(chain: Word[]): Word | null {
  const named = chain.filter(({sign}) => sign === 'D');
  const days = named.flatMap(each => each.days);
  const [first = 0, last = 0] = days;
  if (named.length === 1) {
    return named[0] ?? null;
  }
  if (named.some(each => each.days.length === 0)) {
    return null;
  }
  if (signsOf(chain) === 'D-D' && days.length === 2) {
    // "Monday to Monday" is the whole week.
    const length = ((last - first + 7) % 7 || 6) + 1;
    return word('D', {
      days: Array.from({length}, (_, step) => (first + step) % 7),
    });
  }
  const inARow = days.every((day, step) => day === (first + step) % 7);
  const isList =
    /^D(-D){2,}$|^D(\/D){2,}$/.test(signsOf(chain)) &&
    days.length === named.length;
  return (inARow && days.length <= 7) || isList ? word('D', {days}) : null;
}

function listOfDays(list: Word[]): Word | null {
  const named = list.filter(({sign}) => sign === 'D');
  const others = named.filter(
    each => !(each.general && each.days.length === 7),
  );
  const besides = others.flatMap(each => each.days);
  // In "καθημερινά και Σάββατο" the first word means the weekdays, or it may not.
  if (
    others.length < named.length &&
    besides.length > 0 &&
    !besides.includes(0)
  ) {
    return null;
  }
  return word('D', {
    days: [...new Set(named.flatMap(each => each.days))],
    general: named.every(each => each.general || each.days.length === 0),
    list: named.length > 1,
  });
}

/** Each step makes one word of every run whose signs fit its pattern. */
const joins: [RegExp, (run: Word[]) => Word | null][] = [
  [/[,;]*;[,;]*|,,+/g, () => word(';')],
  [/D([-/]?D)*/g, chainOfDays],
  [/[-/]/g, () => word(',')],
  [/D(,D)*/g, listOfDays],
  [/T(,?T)*/g, run => word('T', {periods: run.flatMap(each => each.periods)})],
];

/** Makes one word of each list of days and of each list of times. */
export function joinWords(words: Word[]): Word[] | null {
  // "From Tuesday" and "until Friday" have only one end.
  if (/>(?!T|D[-~]D)|(^|[^D])~|~(?!D)/.test(signsOf(words))) {
    return null;
  }
  const joined = words
    .filter(({sign}) => sign !== '>')
    .map(each => (each.sign === '~' ? word('-') : each));
  for (const [pattern, join] of joins) {
    for (const {index, 0: signs} of [
      ...signsOf(joined).matchAll(pattern),
    ].reverse()) {
      const one = join(joined.slice(index, index + signs.length));
      if (!one) {
        return null;
      }
      joined.splice(index, signs.length, one);
    }
  }
  return joined;
}
