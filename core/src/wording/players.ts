import type {City, HallSummary} from '../contract/halls.ts';
import type {MessageCode} from '../terms/matches.ts';
import type {Badge, Locale, Tag, Title} from '../terms/players.ts';
import {byLocale} from './byLocale.ts';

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

export const cityName = (city: City, locale: Locale): string =>
  locale === 'el' ? city.nameEl : city.nameEn;

/** A sample hall is stored as "Sample Hall 12", and says so in Greek too. */
export function hallName(
  hall: Pick<HallSummary, 'name' | 'sample'>,
  locale: Locale,
): string {
  return hall.sample && locale === 'el'
    ? hall.name.replace('Sample Hall', 'Δείγμα αίθουσας')
    : hall.name;
}

export const messageNames = /* @__PURE__ */ byLocale<MessageCode>({
  onMyWay: ['On my way', 'Έρχομαι'],
  running10: ['Running 10 minutes late', 'Θα αργήσω 10 λεπτά'],
  running20: ['Running 20 minutes late', 'Θα αργήσω 20 λεπτά'],
  running30: ['Running 30 minutes late', 'Θα αργήσω 30 λεπτά'],
  willWait: ['OK, I’ll wait', 'Εντάξει, περιμένω'],
  arrived: ['I’m here', 'Έφτασα'],
  cantMake: ['Can’t make it', 'Δεν θα τα καταφέρω'],
});

export const tagNames = /* @__PURE__ */ byLocale<Tag>({
  punctual: ['Punctual', 'Συνεπής'],
  greatRival: ['Great rival', 'Δυνατή στέκα'],
  fairPlay: ['Fair play', 'Τίμιο παιχνίδι'],
  friendly: ['Friendly', 'Φιλικό κλίμα'],
  helpful: ['Helpful', 'Βοηθάει'],
  goodEtiquette: ['Good etiquette', 'Καλοί τρόποι'],
});

export const titleNames = /* @__PURE__ */ byLocale<Title>({
  rookie: ['Rookie', 'Ντεμπούτο'],
  amateur: ['Amateur', 'Ερασιτέχνης'],
  regular: ['Regular', 'Θαμώνας'],
  veteran: ['Veteran', 'Βετεράνος'],
  master: ['Master', 'Μετρ'],
  legend: ['Legend', 'Θρύλος'],
});

export const badgeNames = /* @__PURE__ */ byLocale<Badge>({
  firstMatch: ['First match', 'Πρώτος αγώνας'],
  firstWin: ['First win', 'Πρώτη νίκη'],
  hatTrick: ['Hat trick', 'Χατ τρικ'],
  onFire: ['On fire', 'Σε φόρμα'],
  whitewash: ['Whitewash', 'Στο μηδέν'],
  decider: ['Decider', 'Στην τελευταία'],
  allRounder: ['All-rounder', 'Σε όλα τα τραπέζια'],
  oneAnInning: ['One an inning', 'Πόντος ανά στεκιά'],
  explorer: ['Explorer', 'Από στέκι σε στέκι'],
  homeTable: ['Home table', 'Το στέκι μου'],
  goodHost: ['Good host', 'Ψυχή της παρέας'],
  rivalry: ['Rivalry', 'Αιώνιοι αντίπαλοι'],
  goodSport: ['Good sport', 'Ευ αγωνίζεσθαι'],
  giantKiller: ['Giant killer', 'Δαβίδ και Γολιάθ'],
});

/** Each in its own words, so that it can be found from the other. */
export const languageNames: Record<Locale, string> = {
  en: 'English',
  el: 'Ελληνικά',
};
