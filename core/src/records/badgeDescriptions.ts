import type {Badge} from '../terms/players.ts';
import {byLocale} from '../wording/byLocale.ts';

/** How each badge is earned. */
export const badgeDescriptions = /* @__PURE__ */ byLocale<Badge>({
  firstMatch: ['Complete a match', 'Ολοκλήρωσε έναν αγώνα'],
  firstWin: ['Win a match', 'Κέρδισε έναν αγώνα'],
  hatTrick: ['Win 3 matches running', 'Κάνε 3 νίκες στη σειρά'],
  onFire: ['Win 7 matches running', 'Κάνε 7 νίκες στη σειρά'],
  whitewash: [
    'Win a race to 5 or more without losing a frame',
    'Κέρδισε αγώνα στις 5 νίκες ή περισσότερες χωρίς να χάσεις παρτίδα',
  ],
  decider: [
    'Win a race in its last frame',
    'Κέρδισε έναν αγώνα στην τελευταία παρτίδα',
  ],
  allRounder: [
    'Complete a pool match and a carom match',
    'Ολοκλήρωσε έναν αγώνα αμερικάνικου και έναν γαλλικού',
  ],
  oneAnInning: [
    'Average 1.000 or more in a 3-Cushion match',
    'Πιάσε μέσο όρο 1,000 ή παραπάνω σε αγώνα τρίσποντου',
  ],
  explorer: ['Play in 5 different halls', 'Παίξε σε 5 διαφορετικές αίθουσες'],
  homeTable: [
    'Play 10 matches in one hall',
    'Παίξε 10 αγώνες στην ίδια αίθουσα',
  ],
  goodHost: [
    'Complete 10 matches that you hosted',
    'Ολοκλήρωσε 10 αγώνες που διοργάνωσες εσύ',
  ],
  rivalry: [
    'Play 5 matches against one player',
    'Παίξε 5 αγώνες με τον ίδιο αντίπαλο',
  ],
  goodSport: [
    'Get tags from 5 different opponents',
    'Πάρε ετικέτες από 5 διαφορετικούς αντιπάλους',
  ],
  giantKiller: [
    'Beat a player two or more categories higher',
    'Νίκησε παίκτη δύο ή περισσότερες κατηγορίες πιο πάνω',
  ],
});
