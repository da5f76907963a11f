import {plainLetters} from '@steka/core';
import {anyOf} from './anyOf.ts';
import type {WordList} from './wordList.ts';

/** How each Greek letter or pair gets typed: in Greeklish, with a look-alike, or with a digit. */
const spellings: Record<string, string> = {
  ου: '[οo0о*][υuyу]|[uȣ*]',
  αι: '[αa4@][ιi1]|e',
  ει: '[εe3][ιi1]|i',
  οι: '[οo0][ιi1]|i',
  αυ: '[αa4@][υuyvfbβ]',
  ευ: '[εe3][υuyvfφ]',
  μπ: '[μm][πpb]|b',
  ντ: '[νn][τtd]|d',
  γκ: '[γgn][κk]|n?g',
  α: '[αa4@а*]',
  β: '[βvb]',
  γ: '[γg]h?',
  δ: '[δd]h?',
  ε: '[εe3€е*]',
  ζ: '[ζz]',
  η: '[ηhi1*]',
  θ: '[θ89]|th',
  ι: '[ιi1!і*]',
  κ: '[κkк]',
  λ: '[λl1]',
  μ: '[μmм]',
  ν: '[νnv]',
  ξ: '[ξx3]|ks',
  ο: '[οo0о*]',
  π: '[πpп]',
  ρ: '[ρrpр]',
  σ: '[σs5$]',
  τ: '[τt7т]',
  υ: '[υyui]',
  φ: '[φf]|ph',
  χ: '[χxhх]|[ck]h',
  ψ: '[ψ4]|ps',
  ω: '[ωwo0*]',
};

/** Vowels that sound the same. Only a long stem may be misspelt so, since a short one would become another word. */
const homophones = [
  ['ι', 'η', 'υ', 'ει', 'οι'],
  ['ο', 'ω'],
];
const longStem = 5;

const letterOrPair = new RegExp(Object.keys(spellings).join('|'), 'g');

const withoutRepeats = (word: string): string => word.replace(/(.)\1+/gu, '$1');

function spelt(greek: string, misspelt = false): string {
  return withoutRepeats(plainLetters(greek)).replace(letterOrPair, letter => {
    const alike = misspelt && homophones.find(set => set.includes(letter));
    return anyOf((alike || [letter]).map(each => spellings[each] ?? each));
  });
}

function stemPattern(stem: string, exact = false): string {
  return exact
    ? spelt(stem).replaceAll(spellings.ω ?? '', '[ωw]')
    : spelt(stem, stem.length >= longStem);
}

function endingPattern(ending: string): string {
  return {'*': '\\p{L}*', '-': ''}[ending] ?? spelt(ending);
}

/** A name run together with a word. Shorter runs, and a vowel after the word, make real surnames such as Μαλακασιώτης. */
const nameBefore = '(?:\\p{L}{4,})?';
const nameAfter = '(?:(?<=[σs])(?![αεηιουωaehiouwy])\\p{L}{4,})?';

/** Tests one whole word, given in plain letters, against the stems with their prefixes and endings. */
export function greekWordTest(list: WordList): (word: string) => boolean {
  const prefix = anyOf(list.greekPrefixes.map(each => spelt(each)));
  const groups = list.greek.map(({stems, endings, exact, glued}) => {
    const stem = anyOf(stems.map(each => stemPattern(each, exact)));
    const word = stem + anyOf(endings.map(endingPattern));
    return glued ? nameBefore + word + nameAfter : word;
  });
  const pattern = new RegExp(`^${prefix}?${anyOf(groups)}$`, 'u');
  return word => pattern.test(withoutRepeats(word));
}

/** Tests a text's words, in plain letters with one space between them. */
export function greekPhraseTest(list: WordList): (words: string) => boolean {
  const phrase = anyOf(
    list.phrases.map(words => words.map(word => spelt(word)).join(' ')),
  );
  const pattern = new RegExp(`(?<!\\p{L})${phrase}(?!\\p{L})`, 'u');
  return words => pattern.test(withoutRepeats(words));
}
