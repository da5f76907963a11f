import type {Locale} from '../terms/players.ts';

/** Turns a table of English and Greek pairs into one table for each language. Mark the call pure, so that a bundle can leave it out. */
export function byLocale<Key extends string>(
  pairs: Record<Key, [en: string, el: string]>,
): Record<Locale, Record<Key, string>> {
  const column = (at: 0 | 1) =>
    Object.fromEntries(
      (Object.keys(pairs) as Key[]).map(key => [key, pairs[key][at]]),
    ) as Record<Key, string>;
  return {en: column(0), el: column(1)};
}
