import {distancesOf} from '../rules/score.ts';
import type {CategoryRange} from '../terms/categories.ts';
import {
  disciplineOf,
  type Discipline,
  type Game,
  type Target,
} from '../terms/games.ts';
import type {Locale} from '../terms/players.ts';
import {byLocale} from './byLocale.ts';

export const disciplineNames: Record<Locale, Record<Discipline, string>> = {
  en: {pool: 'Pool', carom: 'Carom'},
  el: {pool: 'Αμερικάνικο', carom: 'Γαλλικό'},
};

export const gameNames = /* @__PURE__ */ byLocale<Game>({
  '8ball': ['8-Ball', '8-Ball'],
  '9ball': ['9-Ball', '9-Ball'],
  '10ball': ['10-Ball', '10-Ball'],
  '3cushion': ['3-Cushion', 'Τρίσποντο'],
  '1cushion': ['1-Cushion', 'Μονόσποντο'],
});

function sharedDistanceName(
  game: Game,
  distance: number,
  locale: Locale,
): string {
  return {
    pool: {en: `Race to ${distance}`, el: `Στις ${distance} νίκες`},
    carom: {en: `${distance} points`, el: `${distance} πόντοι`},
  }[disciplineOf(game)][locale];
}

/** "Race to 7", or "Handicap 30 to 25, 40 innings" with the host's distance first. */
export function targetName(
  match: Target & {game: Game},
  locale: Locale,
): string {
  const distances = distancesOf(match);
  if (!distances) {
    return match.targetText ?? '';
  }
  const {host, opp} = distances;
  const name =
    host === opp
      ? sharedDistanceName(match.game, host, locale)
      : {
          en: `Handicap ${host}\u00a0to\u00a0${opp}`,
          el: `Χάντικαπ ${host}\u00a0προς ${opp}`,
        }[locale];
  const limit = match.inningsLimit;
  if (!limit) {
    return name;
  }
  const unit =
    limit === 1 ? {en: 'inning', el: 'στεκιά'} : {en: 'innings', el: 'στεκιές'};
  return `${name}, ${limit}\u00a0${unit[locale]}`;
}

/** "9-Ball · Race to 7" */
export function matchTitle(
  match: Target & {game: Game},
  locale: Locale,
): string {
  return `${gameNames[locale][match.game]} · ${targetName(match, locale)}`;
}

export function rangeName({catMin, catMax}: CategoryRange): string {
  return catMin === catMax ? catMin : `${catMin}–${catMax}`;
}

/** Greek writes decimals with a comma. */
export function decimal(text: string, locale: Locale): string {
  return locale === 'el' ? text.replace('.', ',') : text;
}

export const tablePayerNames = {
  en: {split: 'Split the table', loser: 'Loser pays', host: 'Host pays'},
  el: {
    split: 'Τραπέζι μισά μισά',
    loser: 'Πληρώνει ο χαμένος',
    host: 'Κερνάει ο διοργανωτής',
  },
};
