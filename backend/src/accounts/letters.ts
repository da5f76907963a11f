// None of these names the player: whoever made the account chose that name, and could use it to write to a stranger.
import type {Locale} from '@steka/core';
import type {Letter, Link} from '../mail/letter.ts';
import {linkDays} from '../mail/links.ts';
import {resetLinkHours} from './resetLinks.ts';

const letter = (
  subject: string,
  line: string,
  footer: string,
  link?: Link,
): Letter => ({
  subject,
  passages: [{title: subject, lines: [line], link}],
  footer: {text: footer},
});

export const resetLetter: Record<Locale, (url: string) => Letter> = {
  en: url =>
    letter(
      'Choose a new Steka password',
      `This link works once, for ${resetLinkHours} hours.`,
      'If you did not ask for it, do nothing: your password stays as it is.',
      {label: 'Choose a password', url},
    ),
  el: url =>
    letter(
      'Διάλεξε νέο κωδικό για το Steka',
      `Ο σύνδεσμος ισχύει μία φορά, για ${resetLinkHours} ώρες.`,
      'Αν δεν τον ζήτησες εσύ, μην κάνεις τίποτα: ο κωδικός σου μένει ίδιος.',
      {label: 'Διάλεξε κωδικό', url},
    ),
};

export const verificationLetter: Record<Locale, (url: string) => Letter> = {
  en: url =>
    letter(
      'Verify your email for Steka',
      `Then Steka can tell you of requests, changes and results while the app is closed. The link works for ${linkDays.verify} days.`,
      'If you did not ask for this, do nothing: no notices will come to this address.',
      {label: 'Verify my email', url},
    ),
  el: url =>
    letter(
      'Επιβεβαίωσε το email σου για το Steka',
      `Έτσι το Steka θα σε ειδοποιεί για αιτήματα, αλλαγές και αποτελέσματα και με την εφαρμογή κλειστή. Ο σύνδεσμος ισχύει για ${linkDays.verify} ημέρες.`,
      'Αν δεν το ζήτησες εσύ, μην κάνεις τίποτα: δεν θα έρχονται ειδοποιήσεις σε αυτή τη διεύθυνση.',
      {label: 'Επιβεβαίωση email', url},
    ),
};

export const emailChangedLetter: Record<Locale, Letter> = {
  en: letter(
    'Your Steka email has changed',
    'Your account now signs in with another address, and Steka will no longer write to this one.',
    'If this was not you, somebody knows your password. Tell the people who run Steka at once.',
  ),
  el: letter(
    'Το email σου στο Steka άλλαξε',
    'Ο λογαριασμός σου συνδέεται πλέον με άλλη διεύθυνση και το Steka δεν θα γράφει πια σε αυτήν.',
    'Αν δεν το έκανες εσύ, κάποιος ξέρει τον κωδικό σου. Ενημέρωσε αμέσως τους υπεύθυνους του Steka.',
  ),
};
