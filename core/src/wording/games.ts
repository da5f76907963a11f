import type {CategoryRange} from '../terms/categories.ts';
import type {Discipline, Game, Target} from '../terms/games.ts';
import type {Locale} from '../terms/players.ts';

export const disciplineNames: Record<Locale, Record<Discipline, string>> = {
  en: {pool: 'Pool', carom: 'Carom'},
  el: {pool: 'Αμερικάνικο', carom: 'Γαλλικό'},
};

export const gameNames: Record<Locale, Record<Game, string>> = {
  en: {
    '8ball': '8-Ball',
    '9ball': '9-Ball',
    '10ball': '10-Ball',
    '3cushion': '3-Cushion',
    '1cushion': '1-Cushion',
  },
  el: {
    '8ball': '8-Ball',
    '9ball': '9-Ball',
    '10ball': '10-Ball',
    '3cushion': 'Τρίσποντο',
    '1cushion': 'Μονόσποντο',
  },
};

export function targetName(
  {targetKind, targetValue, targetText}: Target,
  locale: Locale,
): string {
  switch (targetKind) {
    case 'race':
      return {en: `Race to ${targetValue}`, el: `Στις ${targetValue} νίκες`}[
        locale
      ];
    case 'points':
      return {en: `${targetValue} points`, el: `${targetValue} πόντοι`}[locale];
    case 'custom':
      return targetText ?? '';
  }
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
