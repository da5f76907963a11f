import {plainLetters} from '../text/index.ts';

/** Whether every word of the query occurs in the text, whatever its case and accents. */
export function hasWords(text: string, query: string): boolean {
  const plain = plainLetters(text);
  return plainLetters(query)
    .split(/\s+/)
    .every(word => plain.includes(word));
}
