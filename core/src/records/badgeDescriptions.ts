import type {Badge, Locale} from '../terms/players.ts';

/** How each badge is earned. */
export const badgeDescriptions: Record<Locale, Record<Badge, string>> = {
  en: {
    firstMatch: 'Complete a match',
    firstWin: 'Win a match',
    hatTrick: 'Win 3 matches running',
    onFire: 'Win 7 matches running',
    whitewash: 'Win a race to 5 or more without losing a frame',
    decider: 'Win a race in its last frame',
    allRounder: 'Complete a pool match and a carom match',
    oneAnInning: 'Average 1.000 or more in a 3-Cushion match',
    explorer: 'Play in 5 different halls',
    homeTable: 'Play 10 matches in one hall',
    goodHost: 'Complete 10 matches that you hosted',
    rivalry: 'Play 5 matches against one player',
    goodSport: 'Get tags from 5 different opponents',
    giantKiller: 'Beat a player two or more categories higher',
  },
  el: {
    firstMatch: 'Ολοκλήρωσε έναν αγώνα',
    firstWin: 'Κέρδισε έναν αγώνα',
    hatTrick: 'Κάνε 3 νίκες στη σειρά',
    onFire: 'Κάνε 7 νίκες στη σειρά',
    whitewash:
      'Κέρδισε αγώνα στις 5 νίκες ή περισσότερες χωρίς να χάσεις παρτίδα',
    decider: 'Κέρδισε έναν αγώνα στην τελευταία παρτίδα',
    allRounder: 'Ολοκλήρωσε έναν αγώνα αμερικάνικου και έναν γαλλικού',
    oneAnInning: 'Πιάσε μέσο όρο 1,000 ή παραπάνω σε αγώνα τρίσποντου',
    explorer: 'Παίξε σε 5 διαφορετικές αίθουσες',
    homeTable: 'Παίξε 10 αγώνες στην ίδια αίθουσα',
    goodHost: 'Ολοκλήρωσε 10 αγώνες που διοργάνωσες εσύ',
    rivalry: 'Παίξε 5 αγώνες με τον ίδιο αντίπαλο',
    goodSport: 'Πάρε ετικέτες από 5 διαφορετικούς αντιπάλους',
    giantKiller: 'Νίκησε παίκτη δύο ή περισσότερες κατηγορίες πιο πάνω',
  },
};
