// Which times belong to which days, and which rule holds where two name the same day.
import {weekFromMonday} from './hours.ts';
import {overlap, type Period} from './hoursSpans.ts';
import {signsOf, type Word} from './hoursWords.ts';

export interface Rule {
  days: number[];
  /** None where it is closed. */
  periods: Period[];
  general?: boolean;
  /** It follows a comma, which in OpenStreetMap adds to the earlier rules. */
  afterComma: boolean;
}

const daysFirst = /^D(?:[,;]?XD)?[,;]?[TO]/;
const timesFirst = /^[TO]D(?:,?XD)?(?=[,;]|$)/;
const timesAlone = /^T(?=[,;X]|$)/;
const exception = /^XD(?:[TO]|(?=[,;]|$))/;

const without = (days: number[], left: number[] = []): number[] =>
  days.filter(day => !left.includes(day));

/** Times with no days go on with the line above, or else hold on every day. */
function addTimes(rules: Rule[], times: Word, continues: boolean): boolean {
  const last = rules.at(-1);
  if (rules.every(({periods}) => periods.length === 0)) {
    rules.push({
      days: [...weekFromMonday],
      periods: times.periods,
      general: true,
      afterComma: false,
    });
    return true;
  }
  last?.periods.push(...times.periods);
  return continues;
}

/** "Except Monday", perhaps with that day's own times. */
function addException(rules: Rule[], [, named, times]: Word[]): boolean {
  const last = rules.at(-1);
  // In "except Monday, Saturday 12-03" the times may be Saturday's alone.
  if (!last?.periods.length || !named || (named.list && times?.sign === 'T')) {
    return false;
  }
  last.days = without(last.days, named.days);
  if (times) {
    rules.push({days: named.days, periods: times.periods, afterComma: false});
  }
  return true;
}

function addRule(rules: Rule[], clause: Word[], afterComma: boolean): boolean {
  const [named, left] = clause.filter(({sign}) => sign === 'D');
  rules.push({
    days: without(named?.days ?? [], left?.days),
    periods: clause.flatMap(({periods}) => periods),
    general: named?.general,
    afterComma,
  });
  return true;
}

export function readRules(words: Word[]): Rule[] | null {
  const signs = signsOf(words);
  const rules: Rule[] = [];
  let continues = false;
  for (let at = 0; at < signs.length;) {
    const rest = signs.slice(at);
    if (/^[,;]/.test(rest)) {
      at++;
      continue;
    }
    const form = [daysFirst, timesFirst, timesAlone, exception].find(each =>
      each.test(rest),
    );
    // In "closed Monday, Tuesday-Friday" and then times, these may belong to the days after the comma.
    if (/^OD[,;]T/.test(rest) && words[at + 1]?.list) {
      return null;
    }
    const clause = words.slice(at, at + (form?.exec(rest)?.[0].length ?? 0));
    const added =
      clause[0] &&
      (form === timesAlone
        ? addTimes(rules, clause[0], continues)
        : form === exception
          ? addException(rules, clause)
          : addRule(rules, clause, signs[at - 1] === ','));
    if (!added) {
      return null;
    }
    continues = form !== exception && clause.at(-1)?.sign === 'T';
    at += clause.length;
  }
  return rules;
}

const isWithin = (one: Rule, other: Rule): boolean =>
  one.days.every(day => other.days.includes(day));

/** What holds on a day that both rules name, or null where that is not certain. */
function settle(earlier: Rule, later: Rule, osm: boolean): Rule | null {
  if (JSON.stringify(earlier.periods) === JSON.stringify(later.periods)) {
    return later.days.length < earlier.days.length ? later : earlier;
  }
  const both = {...later, periods: [...earlier.periods, ...later.periods]};
  const clash =
    earlier.periods.length === 0 ||
    later.periods.length === 0 ||
    earlier.periods.some(one =>
      later.periods.some(other => overlap(one, other)),
    );
  const narrower = [isWithin(later, earlier), isWithin(earlier, later)];
  if (!clash) {
    // "Mo-Sa 10-14; Tu 17-21" may add an evening or replace the morning. Only OpenStreetMap's form says which.
    const sameDays = narrower[0] && narrower[1];
    return sameDays || (osm && later.afterComma) ? both : osm ? later : null;
  }
  if (narrower[0] !== narrower[1]) {
    return narrower[0] ? later : earlier;
  }
  if (!earlier.general !== !later.general) {
    return earlier.general ? later : earlier;
  }
  return osm && !later.afterComma ? later : null;
}

export function periodsOn(
  day: number,
  rules: Rule[],
  osm: boolean,
): Period[] | null {
  const [first, ...others] = rules.filter(({days}) => days.includes(day));
  if (!first) {
    return [];
  }
  const holding = others.reduce<Rule | null>(
    (earlier, later) => earlier && settle(earlier, later, osm),
    first,
  );
  return holding?.periods ?? null;
}
