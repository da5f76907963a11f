import {formerPlayer} from '../wording/players.ts';
import {plainLetters} from './plainLetters.ts';

/** Greek and Cyrillic letters and digits, under the Latin letter that they pass for. */
const lookAlikes = {
  a: 'αа4@',
  e: 'εе3',
  h: 'ηн',
  i: 'ιіl1',
  k: 'κк',
  m: 'μм',
  n: 'ν',
  o: 'οо0',
  p: 'ρр',
  s: 'σѕ5$',
  t: 'τт7',
  x: 'χх',
  y: 'υу',
};
const passesFor = new Map(
  Object.entries(lookAlikes).flatMap(([latin, others]) =>
    [...others].map(other => [other, latin]),
  ),
);

/** What a name looks like at a glance: no case, accents, spaces, signs or doubled letters. */
function outlineOf(name: string): string {
  return [...plainLetters(name)]
    .map(letter => passesFor.get(letter) ?? letter)
    .join('')
    .replace(/\P{L}/gu, '')
    .replace(/(.)\1+/gu, '$1');
}

const app = outlineOf('Steka');
const former = [
  ...Object.values(formerPlayer),
  'Πρώην παίκτρια',
  'Πρώην παίχτης',
].map(outlineOf);
const offices = [
  'Moderator',
  'Admin',
  'Administrator',
  'Staff',
  'Support',
  'Team',
  'Official',
  'Συντονιστής',
  'Συντονίστρια',
  'Διαχειριστής',
  'Διαχειρίστρια',
  'Υποστήριξη',
  'Ομάδα',
].map(outlineOf);

/** A name that would pass for a deleted account, the app or its staff. "Χρυσή Στέκα" is only a nickname. */
export function isReservedName(name: string): boolean {
  const outline = outlineOf(name);
  return (
    [app, ...offices].includes(outline) ||
    former.some(words => outline.includes(words)) ||
    (outline.includes(app) && offices.some(office => outline.includes(office)))
  );
}
