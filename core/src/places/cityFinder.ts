import type {City} from '../contract/halls.ts';
import {nameKeysOf} from '../text/index.ts';
import {nameKey} from './columns.ts';

/** Finds a city's id by that id or by its name in either language, or in Greeklish. */
export type CityFinder = (name: string) => string | undefined;

export const otherCityNames: Partial<Record<string, string[]>> = {
  athens: ['Αθήναι'],
  thessaloniki: ['Σαλονίκη', 'Salonica', 'Salonika', 'Θεσ/νίκη'],
  piraeus: ['Πειραιά'],
  ioannina: ['Γιάννενα', 'Γιάννινα'],
};

/** What may follow a city's name. Any other region means a namesake: "Ηράκλειο Αττικής" is a suburb of Athens. */
const regions: [string, string[]][] = [
  ['Κρήτη Κρήτης Crete', ['heraklion', 'chania', 'rethymno']],
  ['Αττική Αττικής Attica κέντρο', ['athens', 'piraeus']],
  ['κέντρο', ['thessaloniki']],
  ['Αχαΐα Αχαΐας', ['patras', 'aigio']],
  ['Θεσσαλία Θεσσαλίας', ['larissa', 'volos', 'trikala', 'karditsa']],
  ['Μαγνησία Μαγνησίας', ['volos']],
  ['Εύβοια Εύβοιας', ['chalkida']],
  ['Μεσσηνία Μεσσηνίας', ['kalamata']],
  ['Πιερία Πιερίας', ['katerini']],
  ['Έβρος Έβρου', ['alexandroupoli', 'orestiada']],
  ['Ημαθία Ημαθίας', ['veria']],
  ['Πέλλα Πέλλας', ['giannitsa', 'edessa']],
  ['Λέσβος Λέσβου', ['mytilene']],
  ['Αρκαδία Αρκαδίας', ['tripoli']],
  ['Ηλεία Ηλείας', ['pyrgos']],
  ['Αργολίδα Αργολίδας', ['argos', 'nafplio']],
  ['Βοιωτία Βοιωτίας', ['thebes', 'livadeia']],
  ['Λακωνία Λακωνίας', ['sparta']],
  ['Σύρος Σύρου Syros', ['ermoupoli']],
];

function isRegionOf(cityId: string, region: string): boolean {
  return regions
    .flatMap(([names, ids]) => (ids.includes(cityId) ? names.split(' ') : []))
    .concat('Ελλάδα', 'Greece')
    .some(name => nameKey(name) === nameKey(region));
}

export function cityFinder(cities: City[]): CityFinder {
  const idByKey = new Map(
    cities.flatMap(({id, nameEn, nameEl}) =>
      [id, nameEn, nameEl, ...(otherCityNames[id] ?? [])].map(
        name => [nameKey(name), id] as const,
      ),
    ),
  );
  const keysOf = (name: string): string[] => nameKeysOf(nameKey(name)).flat();
  const idBySound = new Map(
    cities.flatMap(({id, nameEl}) =>
      keysOf(nameEl).map(key => [key, id] as const),
    ),
  );

  /** "Θεσ/νίκη": a slash stands for the middle of the name. */
  function contracted(name: string): string | undefined {
    const [start = '', end = '', more] = name.split('/').map(nameKey);
    const fitting = cities.filter(({nameEn, nameEl}) =>
      [nameEn, nameEl]
        .map(nameKey)
        .some(
          key => key.startsWith(start) && key.slice(start.length).endsWith(end),
        ),
    );
    return start.length > 1 && end.length > 1 && !more && fitting.length === 1
      ? fitting[0]?.id
      : undefined;
  }

  const byName: CityFinder = name =>
    idByKey.get(nameKey(name)) ??
    keysOf(name)
      .map(key => idBySound.get(key))
      .find(Boolean) ??
    contracted(name);

  function withRegion(text: string): string | undefined {
    const [name = '', ...after] = text.split(/[\s,()-]+/).filter(Boolean);
    const id = byName(name);
    return id && after.every(region => isRegionOf(id, region)) ? id : undefined;
  }

  return name => byName(name) ?? withRegion(name);
}
