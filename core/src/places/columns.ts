import type {HallColumn} from '../terms/halls.ts';
import type {Locale} from '../terms/players.ts';
import {plainLetters} from '../text/index.ts';
import {correctionFieldNames, linkKindNames} from './names.ts';

export const hallColumnNames: Record<Locale, Record<HallColumn, string>> = {
  en: {
    ...correctionFieldNames.en,
    ...linkKindNames.en,
    city: 'City',
    address: 'Address',
    lat: 'Latitude',
    lng: 'Longitude',
    retired: 'Retired',
  },
  el: {
    ...correctionFieldNames.el,
    ...linkKindNames.el,
    city: 'Πόλη',
    address: 'Διεύθυνση',
    lat: 'Γεωγραφικό πλάτος',
    lng: 'Γεωγραφικό μήκος',
    retired: 'Εκτός καταλόγου',
  },
};

/** What is left of a name without case, accents, spaces and punctuation. */
export function nameKey(name: string): string {
  return plainLetters(name).replace(/[^\p{L}\p{N}]/gu, '');
}
