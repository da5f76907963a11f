import {plainLetters} from '@steka/core';
import {anyOf} from './anyOf.ts';
import {englishWordTest} from './english.ts';
import {greekPhraseTest, greekWordTest} from './greek.ts';
import type {WordList} from './wordList.ts';

/** Each cuts a text into words another way, so that "m4l4kas!", "malakas99" and "μαλ-άκας" all show theirs. */
const wordShapes = [
  /[\p{L}\p{M}]+/gu,
  /[\p{L}\p{M}\p{N}]+/gu,
  /[\p{L}\p{N}@$][\p{L}\p{M}\p{N}@$€!*._-]*[\p{L}\p{M}\p{N}@$]/gu,
];
const spacedLetters =
  /(?<![\p{L}\p{N}'’])(?:[\p{L}\p{N}@$][\s.,_*-]+){2,}[\p{L}\p{N}@$](?![\p{L}\p{N}])/gu;
const joiners = /[\s.,_-]/g;

function wordsOf(text: string): Set<string> {
  const words = wordShapes.flatMap(shape => text.match(shape) ?? []);
  const runTogether = words.flatMap(word =>
    word.split(/(?<=\p{Ll}{3})(?=\p{Lu}\p{Ll})/u),
  );
  // A one-letter word, such as "a" or "ο", may stand just before the spaced-out one.
  const spacedOut = (text.match(spacedLetters) ?? [])
    .map(run => run.replaceAll('*', ''))
    .flatMap(run => [run, run.slice(1)]);
  return new Set(
    [...words, ...runTogether, ...spacedOut].map(word =>
      word.replace(joiners, ''),
    ),
  );
}

/** Most men's names end in ς, and few Greek compounds join there, so "nikosvlakas" is two words. Not at σχ: υποσχέσεις. */
const afterName = /(?<=^\p{L}{3,12}[σs])(?![χxh]|[ck]h)(?=(\p{L}{5,})$)/gu;
const endsAfterName = (letters: string): string[] =>
  [...letters.matchAll(afterName)].map(([, rest = '']) => rest);

/** Scores, times and prices are never read as letters. */
const isNumber = (word: string): boolean =>
  /^\p{N}[\p{N}@$€!*]*\p{L}?$/u.test(word);

/** An entry with a capital or an accent allows only that spelling; a plain one allows any. */
function allowedTest(entries: string[]): (word: string) => boolean {
  const pattern = new RegExp(
    `^${anyOf(entries.map(entry => entry.replace('*', '.*')))}$`,
    'u',
  );
  return word =>
    [word, word.toLowerCase(), plainLetters(word)].some(form =>
      pattern.test(form),
    );
}

export function offenceTest(list: WordList): (text: string) => boolean {
  const isAllowed = allowedTest(list.allowed);
  const allowedPhrase = new RegExp(
    `(?<!\\p{L})${anyOf(list.allowedPhrases.map(words => words.join(' ')))}(?!\\p{L})`,
    'giu',
  );
  const isGreekOffence = greekWordTest(list);
  const isEnglishOffence = englishWordTest(list);
  const hasPhrase = greekPhraseTest(list);

  const isListed = (letters: string): boolean =>
    isGreekOffence(letters) || isEnglishOffence(letters);

  function isOffence(word: string): boolean {
    const letters = plainLetters(word);
    return (
      (isListed(letters) ||
        endsAfterName(letters).some(
          rest => isListed(rest) && !isAllowed(rest),
        )) &&
      !isAllowed(word) &&
      !isNumber(word)
    );
  }

  return typed => {
    const text = typed
      .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
      .normalize('NFKC')
      .replace(allowedPhrase, ' ');
    return (
      [...wordsOf(text)].some(isOffence) ||
      hasPhrase(plainLetters(text).replace(/[\s.!?;]+/g, ' '))
    );
  };
}
