import type {Locale, MatchState} from '@steka/core';

const en = {
  ogLocale: 'en_GB',
  now: 'Now',
  looking: (name: string) => `${name} is looking for an opponent`,
  forCategories: (range: string) => `For category ${range}`,
  category: (name: string) => `Category ${name}`,
  reliable: (percent: number, matches: number) =>
    `Reliable ${percent}% of ${matches}`,
  states: {
    /** Said only of a post whose host has since been booked for that time. */
    open: 'The host can now play only at another time',
    confirmed: 'The seat is taken',
    awaitingResult: 'Waiting for the result',
    completed: 'Waiting for the result',
    disputed: 'Waiting for the result',
    cancelled: 'This game was cancelled',
    expired: 'This game is over',
  } satisfies Record<MatchState, string>,
  request: 'Ask to join',
  claim: 'Claim the seat',
  done: {request: 'Request sent', claim: 'The seat is yours'},
  late: 'Steka is slow to load. Check your connection, and tap here to try again.',
  back: 'Back',
  rules: 'Community rules',
  privacy: 'Privacy notice',
  findGame: 'Find a game',
  poolTables: (count: number) => `Pool tables: ${count}`,
  caromTables: (count: number) => `Carom tables: ${count}`,
  openGames: 'Open games',
  noGames: 'Nobody has posted a game here yet',
  retired: 'This hall is no longer listed',
  invites: (name: string) => `${name} invites you to play`,
  followEachOther: 'Accept, and you will follow each other.',
  accept: 'Accept invite',
};

const el: typeof en = {
  ogLocale: 'el_GR',
  now: 'Τώρα',
  looking: name => `${name} ψάχνει αντίπαλο`,
  forCategories: range => `Για κατηγορία ${range}`,
  category: name => `Κατηγορία ${name}`,
  reliable: (percent, matches) =>
    `Αξιοπιστία ${percent}% · ${matches} ${matches === 1 ? 'αγώνας' : 'αγώνες'}`,
  states: {
    open: 'Η ώρα δεν είναι πια διαθέσιμη. Ζήτα άλλη',
    confirmed: 'Βρέθηκε αντίπαλος',
    awaitingResult: 'Περιμένει αποτέλεσμα',
    completed: 'Περιμένει αποτέλεσμα',
    disputed: 'Περιμένει αποτέλεσμα',
    cancelled: 'Το παιχνίδι ακυρώθηκε',
    expired: 'Το παιχνίδι έληξε',
  },
  request: 'Στείλε αίτημα',
  claim: 'Πάρε τη θέση',
  done: {request: 'Το αίτημα στάλθηκε', claim: 'Η θέση είναι δική σου'},
  late: 'Το Steka αργεί να φορτώσει. Έλεγξε τη σύνδεσή σου και πάτα εδώ για να δοκιμάσεις ξανά.',
  back: 'Πίσω',
  rules: 'Κανόνες κοινότητας',
  privacy: 'Πολιτική απορρήτου',
  findGame: 'Βρες παιχνίδι',
  poolTables: count => `Τραπέζια αμερικάνικου: ${count}`,
  caromTables: count => `Τραπέζια γαλλικού: ${count}`,
  openGames: 'Ανοιχτά παιχνίδια',
  noGames: 'Κανένα ανοιχτό παιχνίδι εδώ ακόμη',
  retired: 'Η αίθουσα δεν είναι πια στον κατάλογο',
  invites: name => `${name} σε καλεί για παιχνίδι`,
  followEachOther: 'Αν δεχτείς, θα ακολουθείτε ο ένας τον άλλον.',
  accept: 'Δέχομαι',
};

export const words: Record<Locale, typeof en> = {en, el};
