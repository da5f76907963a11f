import type {City, Hall} from '../contract/halls.ts';
import type {Locale} from '../terms/players.ts';
import {nameKeysOf} from '../text/index.ts';
import {hallName} from '../wording/players.ts';
import {otherCityNames} from './cityFinder.ts';
import {nameKey} from './columns.ts';

const wordsOf = (text: string): string[] =>
  text
    .normalize()
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);

/** Every keystroke asks again for the same few thousand words. */
const knownKeys = new Map<string, string[]>();

function keysOf(word: string): string[] {
  // In Greeklish 8 is a letter, but not in "Hall 8".
  const keys =
    knownKeys.get(word) ??
    (/^\d+$/.test(word) ? [word] : nameKeysOf(nameKey(word)).flat());
  knownKeys.set(word, keys);
  return keys;
}

/** Whether every word of the query starts a word of the text, in either script and whatever its punctuation. */
export function hasWords(text: string, query: string): boolean {
  if (!query.trim()) {
    return true;
  }
  const words = wordsOf(text);
  // "Tony’s" and "Pool House" are also typed as one word.
  const pairs = words.slice(1).map((word, at) => `${words[at]}${word}`);
  const keys = [...words, ...pairs].flatMap(keysOf);
  const startsWord = (word: string): boolean =>
    keysOf(word).some(start => keys.some(key => key.startsWith(start)));
  return query
    .split(/\s+/)
    .map(wordsOf)
    .every(parts => parts.every(startsWord) || startsWord(parts.join('')));
}

/** What a search for a hall looks in. */
export function hallWords(
  hall: Hall,
  city: City | undefined,
  locale: Locale,
): string {
  const names = new Set([hallName(hall, locale), hall.name]);
  const cityNames = [
    city?.nameEn,
    city?.nameEl,
    ...(otherCityNames[hall.cityId] ?? []),
  ];
  return [...names, hall.address, ...cityNames].join(' ');
}
