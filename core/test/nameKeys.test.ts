import * as fc from 'fast-check';
import {expect, test} from 'vitest';
import {nameKeysOf} from '../src/index.ts';

function finds(search: string, name: string) {
  const keys = nameKeysOf(name).flat();
  return nameKeysOf(search).every(word =>
    word.some(start => keys.some(key => key.startsWith(start))),
  );
}

test.each([
  ['Χρήστος', 'χρη ΧΡΗΣ χρηστοσ xristos christos hristos xrhstos c ch chr'],
  ['Christos', 'χρη Χρήστος xristos'],
  ['Γιώργος', 'giorgos giwrgos yorgos yiorgos γιωρ'],
  ['Γιάννης', 'giannis yannis gianis giannhs'],
  ['Θοδωρής', 'thodoris 8odwrhs th θ'],
  ['Δημήτρης', 'dimitris dhmhtrhs'],
  ['Παναγιώτης', 'panagiotis panagiwths panayiotis'],
  ['Αλέξανδρος', 'alex aleks ale3 alexandros'],
  ['Βασίλης', 'vasilis basilis vassilis basilhs'],
  ['Μπάμπης', 'babis mpampis bampis μ'],
  ['Ευάγγελος', 'evangelos euaggelos evaggelos'],
  ['Λευτέρης', 'lefteris leuteris'],
  ['Οικονόμου', 'oikonomou ikonomou oikonomoy ο'],
  ['Ειρήνη', 'eirini irini eirhnh'],
  ['Σοφία', 'sofia sophia'],
  ['Κώστας', 'kostas costas kwstas'],
  ['Ψαρράς', 'psarras psaras 4arras'],
  ['Μιχάλης', 'michalis mihalis mixalhs mic'],
  ['Αντώνης', 'antonis adonis andonis an'],
  ['Μαρία-Ελένη Παπά', 'ελενη papa'],
  ['Ηλίας', 'ilias hlias elias el'],
  ['Elias Economou', 'Ηλίας Οικονόμου oikonomou'],
  ['Οικονομίδης', 'economidis econ'],
  ['Χατζής', 'hadjis hatzis chatzis xatzhs hadzis had'],
  ['Hadjis', 'Χατζής hatzis'],
  ['Δημητρίου Ειρήνη', 'demetriou irene'],
  ['Ηρακλής Αγγέλου', 'herakl anghelou'],
  ['Γεράσιμος Καλογερόπουλος', 'yerasimos caloyeropoulos'],
  ['Κυριάκος Χρυσός', 'kuriakos kyriakos xrusos'],
  ['Κουλούρης', 'kuluris koulouris'],
  ['José', 'jose JOSÉ'],
])('%s is found by %s', (name, searches) => {
  expect(searches.split(' ').filter(search => !finds(search, name))).toEqual(
    [],
  );
});

test.each(['στος', 'kostas', 'χα'])('Χρήστος is not found by %s', search => {
  expect(finds(search, 'Χρήστος')).toBe(false);
});

test('a name is found by any start of it, as it is typed', () => {
  const letters = fc.constantFrom(...'αβγδεηθικμνξοπστυχψωάήόabchknoptuxy');
  fc.assert(
    fc.property(
      fc.string({unit: letters, minLength: 1, maxLength: 30}),
      fc.integer({min: 1, max: 30}),
      (name, length) => finds(name.slice(0, length).toUpperCase(), name),
    ),
    {seed: 1, numRuns: 500},
  );
});
