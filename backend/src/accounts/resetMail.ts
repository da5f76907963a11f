import type {Locale} from '@steka/core';
import {resetLinkHours} from './resetLinks.ts';

interface Mail {
  subject: string;
  text: string;
}

/** It leaves out the player's name, which whoever made the account chose and could use to write to a stranger. */
export const resetMail: Record<Locale, (link: string) => Mail> = {
  en: link => ({
    subject: 'Choose a new Steka password',
    text: `Open this link to choose a new password. It works once, for ${resetLinkHours} hours.\n\n${link}\n\nIf you did not ask for it, do nothing: your password stays as it is.\n`,
  }),
  el: link => ({
    subject: 'Διάλεξε νέο κωδικό για το Steka',
    text: `Άνοιξε αυτόν τον σύνδεσμο για να διαλέξεις νέο κωδικό. Ισχύει μία φορά, για ${resetLinkHours} ώρες.\n\n${link}\n\nΑν δεν τον ζήτησες εσύ, μην κάνεις τίποτα: ο κωδικός σου μένει ίδιος.\n`,
  }),
};
