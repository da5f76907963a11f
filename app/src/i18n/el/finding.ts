import {tablePayerNames} from '@steka/core';
import type {finding as english} from '../en/finding';
import type {Translation} from '../translation';

export const finding: Translation<typeof english> = {
  chips: {
    cityId: 'Πόλη',
    date: 'Ημέρα',
    game: 'Παιχνίδι',
    hallId: 'Αίθουσα',
    category: 'Κατηγορία',
  },
  anyDay: 'Όλες οι ημέρες',
  rangeHint: 'Πάτα μία κατηγορία, ή δύο για να πάρεις και όσες είναι ανάμεσα.',
  showGames: 'Δες τα παιχνίδια',
  saveSearch: 'Αποθήκευση αναζήτησης',
  searchIsSaved: 'Αποθηκευμένη',
  savedForAnyDay:
    'Αποθηκεύτηκε. Θα ειδοποιείσαι για νέα παιχνίδια, όποια μέρα κι αν είναι.',
  deadSearch:
    'Η αίθουσα δεν είναι πια στον κατάλογο, οπότε δεν θα έχει νέα παιχνίδια',
  table: {
    whoPays: 'Ποιος πληρώνει το τραπέζι',
    choices: {split: 'Μισά μισά', loser: 'Ο χαμένος', host: 'Κερνάω εγώ'},
    pays: tablePayerNames.el,
    price: 'Τραπέζι: {{price}}',
    beginners: 'Και για αρχάριους',
  },
  slots: {
    edit: 'Αλλαγή',
    editTitle: 'Αλλαγή ραντεβού',
    posted: {
      open: 'Δημοσιεύτηκε και περιμένει αντίπαλο',
      onHold: 'Δεν φαίνεται: έχεις άλλον αγώνα κοντά σε αυτή την ώρα',
      taken: 'Βρέθηκε αντίπαλος',
    },
    after: 'Μετά από αυτό: {{when}}',
    postedStays: 'Το παιχνίδι που έχει ήδη δημοσιευτεί μένει όπως είναι.',
    stillPosted: 'Η παύση δεν ακυρώνει το παιχνίδι που έχει ήδη δημοσιευτεί.',
    cancelGame: 'Ακύρωση αυτού του παιχνιδιού',
    gone: 'Αυτό το ραντεβού έχει διαγραφεί',
  },
  rankings: {
    matches_one: 'αγώνας',
    matches_other: 'αγώνες',
    yours: 'Η θέση σου',
    unranked: 'Ολοκλήρωσε έναν αγώνα για να μπεις στην κατάταξη',
  },
};
