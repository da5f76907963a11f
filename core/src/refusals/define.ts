import type {Locale} from '../terms/players.ts';

/** Its HTTP status and its message in each language; `{name}` stands for a parameter. */
export type RefusalEntry = {status: number} & Record<Locale, string>;

export function refusal(status: number, en: string, el: string): RefusalEntry {
  return {status, en, el};
}
