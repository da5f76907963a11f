import type {Locale} from '../terms/players.ts';

/** Its HTTP status and its message in each language; `{name}` stands for a parameter. */
export type RefusalEntry = {status: number} & Record<Locale, string>;

export function refusal(status: number, en: string, el: string): RefusalEntry {
  return {status, en, el};
}

type Worded = (en: string, el: string) => RefusalEntry;

export const forbidden: Worded = (en, el) => refusal(403, en, el);
export const conflict: Worded = (en, el) => refusal(409, en, el);
export const invalid: Worded = (en, el) => refusal(422, en, el);
export const tooMany: Worded = (en, el) => refusal(429, en, el);
