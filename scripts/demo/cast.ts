// None of these people exists. Each name is shown with "(demo)" after it.
import type {Category, Locale} from '@steka/core';

export const password = 'made-up-world';
export const emailOf = (name: string): string => `${name}@demo.example`;

export const cast = {
  nikos: ['Nikos P.', 'athens', 'C', 'en'],
  eleni: ['Ελένη Μ.', 'athens', 'B', 'el'],
  kostas: ['Κώστας Δ.', 'athens', 'A', 'el'],
  maria: ['Maria K.', 'athens', 'C', 'en'],
  christos: ['Χρήστος Λ.', 'athens', 'B', 'el'],
  stavros: ['Σταύρος Β.', 'athens', 'D', 'el'],
  alex: ['Alex T.', 'athens', 'E', 'en'],
  petros: ['Πέτρος Α.', 'athens', 'Pro', 'el'],
  sofia: ['Σοφία Γ.', 'thessaloniki', 'B', 'el'],
  yannis: ['Yannis R.', 'thessaloniki', 'C', 'en'],
  dimitra: ['Δήμητρα Ζ.', 'patras', 'D', 'el'],
  manolis: ['Μανώλης Σ.', 'heraklion', 'A', 'el'],
  moderator: ['Moderator', 'athens', 'E', 'en'],
} satisfies Record<
  string,
  [displayName: string, cityId: string, Category, Locale]
>;
export type Name = keyof typeof cast;
