// A name and a search are both turned into keys. They match when a key of the search starts a key of the name.
import {plainLetters} from './plainLetters.ts';

/** Raise it with any change to the keys, and the server makes the stored ones again. */
export const nameKeysVersion = 2;

const keyLength = 20;

const latinLetters =
  'a v g d e z i th i k l m n ks o p r s s t y f h ps o'.split(' ');
const toLatin = (letter: string): string =>
  latinLetters[letter.charCodeAt(0) - 'α'.charCodeAt(0)] ?? letter;

type Rewrite = [RegExp, string];

/** Greeklish letters that stand for two Greek ones: x for χ or ξ, h for χ or η, b for μπ or β, u for ου or υ. */
const ambiguous: [RegExp, ...string[]][] = [
  [/th(?![aeiouwy])/g, 'θ', 'ti'],
  [/kh(?![aeiouwy])/g, 'χ', 'ki'],
  [/[ck]h/g, 'χ'],
  [/c$/g, 'c', 'χ'],
  [/ph/g, 'f'],
  [/dh(?=[aeiouwy])/g, 'd'],
  [/h(?![aeiouwy])/g, 'χ', 'i'],
  [/x/g, 'χ', 'ξ'],
  [/b/g, 'b', 'v'],
  [/(?<![aeo])u/g, 'u', 'y'],
  // As names have long been spelt abroad: Elias, Demetris, Economou, Hadjis, Helen.
  [/η(?!σ?$)/g, 'η', 'e'],
  [/η$/g, 'η', 'e'],
  [/^(?:οι|oi)(?=..)/g, '$&', 'e'],
  [/τζ/g, 'τζ', 'dj'],
  [/^he(?=..)/g, 'he', 'e'],
];

const spelling: Rewrite[] = [
  [/(?<![^aeiou])ye|ghe/g, 'ge'],
  [/^y(?=[aeiou])i?|yi|ghi/g, 'gi'],
  [/[89]/g, 'th'],
  [/3/g, 'ks'],
  [/4/g, 'ps'],
  [/[cq]/g, 'k'],
  [/w/g, 'o'],
  [/oy/g, 'ou'],
  [/([ae])[yuf]/g, '$1v'],
  [/y/g, 'i'],
];

const sound: Rewrite[] = [
  [/ou/g, 'u'],
  [/[eo]i/g, 'i'],
  [/ai/g, 'e'],
  [/m[pb]/g, 'b'],
  [/n[td]/g, 'd'],
  [/[gn][gk]/g, 'g'],
  [/[td][zj]/g, 'j'],
  [/(.)\1+/g, '$1'],
];

function rewritten(word: string, rewrites: Rewrite[]): string {
  return rewrites.reduce((text, [from, to]) => text.replace(from, to), word);
}

function readingsOf(word: string): string[] {
  return ambiguous.reduce(
    (readings, [letter, ...meanings]) => [
      ...new Set(
        readings.flatMap(reading =>
          meanings.map(meaning => reading.replace(letter, meaning)),
        ),
      ),
    ],
    [word],
  );
}

/** A word as typed, as spelt in Latin letters, and as it sounds. A word cut short may match by only one of these. */
function keysOf(word: string): string[] {
  const spelt = readingsOf(word).map(reading =>
    rewritten(reading.replace(/[α-ω]/g, toLatin), spelling),
  );
  const keys = [word, ...spelt, ...spelt.map(each => rewritten(each, sound))];
  return [...new Set(keys.map(key => [...key].slice(0, keyLength).join('')))];
}

/** The keys of each word. They hold only letters and digits. */
export function nameKeysOf(text: string): string[][] {
  return (plainLetters(text).match(/[\p{L}\p{N}]+/gu) ?? []).map(keysOf);
}
