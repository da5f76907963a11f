import {passwordLength} from '../terms/limits.ts';
import type {Locale} from '../terms/players.ts';

const en = {
  createAccount: 'Create account',
  haveAccount: 'I already have an account',
  signInDetails: 'How you sign in',
  email: 'Email',
  emailHint: 'Other players never see it',
  password: 'Password',
  passwordHint: `At least ${passwordLength.min} characters`,
  profile: 'Your player card',
  displayName: 'Display name',
  displayNameHint: 'As opponents will see it, such as Nikos P.',
  homeCity: 'Home city',
  category: 'Category',
  categoryHint:
    'Pro is the strongest and E is for beginners. You can change it later.',
  hearOfGames: 'Tell me of new games in my city',
  hearOfGamesHint: 'Kept as saved searches, which you can remove at any time.',
  agreement:
    'By creating an account you accept the community rules. The privacy notice says what is stored and who sees it.',
};

const el: typeof en = {
  createAccount: 'Φτιάξε λογαριασμό',
  haveAccount: 'Έχω ήδη λογαριασμό',
  signInDetails: 'Στοιχεία σύνδεσης',
  email: 'Email',
  emailHint: 'Οι άλλοι παίκτες δεν το βλέπουν ποτέ',
  password: 'Κωδικός',
  passwordHint: `Τουλάχιστον ${passwordLength.min} χαρακτήρες`,
  profile: 'Η κάρτα σου',
  displayName: 'Όνομα παίκτη',
  displayNameHint: 'Όπως θα το βλέπουν οι αντίπαλοι, π.χ. Νίκος Π.',
  homeCity: 'Η πόλη σου',
  category: 'Κατηγορία',
  categoryHint:
    'Η Pro είναι η πιο δυνατή και η E για αρχάριους. Αλλάζει και αργότερα.',
  hearOfGames: 'Να ειδοποιούμαι για νέα παιχνίδια στην πόλη μου',
  hearOfGamesHint:
    'Μπαίνει στις αποθηκευμένες αναζητήσεις σου. Το βγάζεις όποτε θέλεις.',
  agreement:
    'Με την εγγραφή σου αποδέχεσαι τους κανόνες της κοινότητας. Η πολιτική απορρήτου λέει τι αποθηκεύεται και ποιος το βλέπει.',
};

/** Both the app and a link's page have the sign-up form. */
export const signUpWords: Record<Locale, typeof en> = {en, el};
