import type {HallSummary} from '../contract/halls.ts';
import type {MessageCode} from '../terms/matches.ts';
import type {Badge, Locale, Tag, Title} from '../terms/players.ts';

export const formerPlayer: Record<Locale, string> = {
  en: 'Former player',
  el: 'Πρώην παίκτης',
};

export function playerName(
  player: {displayName: string; former: boolean},
  locale: Locale,
): string {
  return player.former ? formerPlayer[locale] : player.displayName;
}

/** A sample hall is stored as "Sample Hall 12", and says so in Greek too. */
export function hallName(
  hall: Pick<HallSummary, 'name' | 'sample'>,
  locale: Locale,
): string {
  return hall.sample && locale === 'el'
    ? hall.name.replace('Sample Hall', 'Δείγμα αίθουσας')
    : hall.name;
}

export const messageNames: Record<Locale, Record<MessageCode, string>> = {
  en: {
    onMyWay: 'On my way',
    running10: 'Running 10 minutes late',
    running20: 'Running 20 minutes late',
    running30: 'Running 30 minutes late',
    willWait: 'OK, I’ll wait',
    arrived: 'I’m here',
    cantMake: 'Can’t make it',
  },
  el: {
    onMyWay: 'Έρχομαι',
    running10: 'Θα αργήσω 10 λεπτά',
    running20: 'Θα αργήσω 20 λεπτά',
    running30: 'Θα αργήσω 30 λεπτά',
    willWait: 'Εντάξει, περιμένω',
    arrived: 'Έφτασα',
    cantMake: 'Δεν θα τα καταφέρω',
  },
};

export const tagNames: Record<Locale, Record<Tag, string>> = {
  en: {
    punctual: 'Punctual',
    greatRival: 'Great rival',
    fairPlay: 'Fair play',
    friendly: 'Friendly',
    helpful: 'Helpful',
    goodEtiquette: 'Good etiquette',
  },
  el: {
    punctual: 'Συνεπής',
    greatRival: 'Δυνατή στέκα',
    fairPlay: 'Τίμιο παιχνίδι',
    friendly: 'Φιλικό κλίμα',
    helpful: 'Βοηθάει',
    goodEtiquette: 'Καλοί τρόποι',
  },
};

export const titleNames: Record<Locale, Record<Title, string>> = {
  en: {
    rookie: 'Rookie',
    amateur: 'Amateur',
    regular: 'Regular',
    veteran: 'Veteran',
    master: 'Master',
    legend: 'Legend',
  },
  el: {
    rookie: 'Ντεμπούτο',
    amateur: 'Ερασιτέχνης',
    regular: 'Θαμώνας',
    veteran: 'Βετεράνος',
    master: 'Μετρ',
    legend: 'Θρύλος',
  },
};

export const badgeNames: Record<Locale, Record<Badge, string>> = {
  en: {
    firstMatch: 'First match',
    firstWin: 'First win',
    hatTrick: 'Hat trick',
    onFire: 'On fire',
    whitewash: 'Whitewash',
    decider: 'Decider',
    allRounder: 'All-rounder',
    oneAnInning: 'One an inning',
    explorer: 'Explorer',
    homeTable: 'Home table',
    goodHost: 'Good host',
    rivalry: 'Rivalry',
    goodSport: 'Good sport',
    giantKiller: 'Giant killer',
  },
  el: {
    firstMatch: 'Πρώτος αγώνας',
    firstWin: 'Πρώτη νίκη',
    hatTrick: 'Χατ τρικ',
    onFire: 'Σε φόρμα',
    whitewash: 'Στο μηδέν',
    decider: 'Στην τελευταία',
    allRounder: 'Σε όλα τα τραπέζια',
    oneAnInning: 'Πόντος ανά στεκιά',
    explorer: 'Από στέκι σε στέκι',
    homeTable: 'Το στέκι μου',
    goodHost: 'Ψυχή της παρέας',
    rivalry: 'Αιώνιοι αντίπαλοι',
    goodSport: 'Ευ αγωνίζεσθαι',
    giantKiller: 'Δαβίδ και Γολιάθ',
  },
};

/** Each in its own words, so that it can be found from the other. */
export const languageNames: Record<Locale, string> = {
  en: 'English',
  el: 'Ελληνικά',
};
