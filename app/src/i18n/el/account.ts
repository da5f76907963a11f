import {signUpWords} from '@steka/core';
import type {account as english} from '../en/account';
import type {Translation} from '../translation';

export const account: Translation<typeof english> = {
  appName: 'Steka',
  crashed: 'Κάτι πήγε στραβά σε αυτή την οθόνη.',
  tabs: {
    Discover: 'Βρες παιχνίδι',
    Matches: 'Οι αγώνες μου',
    Venues: 'Αίθουσες',
    Profile: 'Προφίλ',
  },
  waiting: '{{label}}, {{count}} σε αναμονή',
  checkFields: 'Έλεγξε παραπάνω: {{faulty}}',
  leave: {
    title: 'Να σβηστούν όσα έγραψες;',
    text: 'Δεν έχουν σταλεί.',
    mayHaveArrived:
      'Ό,τι έστειλες ήδη ίσως έχει φτάσει, και δεν ακυρώνεται αν φύγεις.',
    discard: 'Σβήσ’ τα',
    stay: 'Συνεχίζω',
  },
  arrived: {
    postMatch: 'Το προηγούμενο παιχνίδι σου στάλθηκε',
    logGame: 'Το προηγούμενο παιχνίδι σου καταχωρίστηκε',
    createSlot: 'Το σταθερό ραντεβού σου αποθηκεύτηκε',
    text: 'Δεν χρειάζεται να το ξαναστείλεις.',
    show: 'Δες το',
  },
  tagline: 'Βρες παιχνίδι για απόψε',
  promise: {
    post: 'Δημοσίευσε ή βρες παιχνίδι στην πόλη σου, αμερικάνικο ή γαλλικό',
    trust: 'Δες ποιος είναι συνεπής πριν πεις το ναι',
    record: 'Κράτα αποτελέσματα που επιβεβαιώνετε και οι δύο',
  },
  language: 'Γλώσσα',
  lookAround: 'Ρίξε πρώτα μια ματιά',
  signIn: 'Σύνδεση',
  signInTitle: 'Συνδέσου για να παίξεις',
  signInText: 'Δημοσίευσε παιχνίδια, στείλε αιτήματα και κράτα τα σκορ σου.',
  expired: 'Αποσυνδέθηκες',
  expiredText:
    'Αυτό γίνεται όταν αλλάξει ο κωδικός ή διαγραφεί ο λογαριασμός. Αν δεν το έκανες εσύ, όρισε νέο κωδικό.',
  welcomeBack: 'Καλώς ήρθες ξανά',
  newHere: 'Πρώτη φορά εδώ;',
  forgot: 'Ξέχασες τον κωδικό σου;',
  ...signUpWords.el,
};
