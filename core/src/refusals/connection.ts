import {conflict, invalid, refusal} from './define.ts';

/** Raised by a client, when no answer came or the answer is from a newer server. */
export const connectionRefusals = {
  unreachable: refusal(
    503,
    'No connection. Check your signal and try again',
    'Δεν υπάρχει σύνδεση. Έλεγξε το σήμα σου και δοκίμασε ξανά',
  ),
  timedOut: refusal(
    504,
    'This is taking too long. Try again',
    'Η απάντηση αργεί πολύ. Δοκίμασε ξανά',
  ),
  arrivedAfterAll: conflict(
    'Your first try did arrive. Send again to finish: it will not count twice',
    'Η πρώτη προσπάθεια τελικά έφτασε. Στείλε ξανά για να ολοκληρωθεί: δεν θα μετρήσει δύο φορές',
  ),
  earlierArrived: conflict(
    'The one you sent earlier did arrive, so this one was not sent. Send it again if you want both',
    'Αυτό που έστειλες νωρίτερα τελικά έφτασε, γι’ αυτό το νέο δεν στάλθηκε. Στείλε το ξανά αν θέλεις και τα δύο',
  ),
  alreadyPosted: conflict(
    'You have already posted this game. It is under Matches',
    'Έχεις ήδη δημοσιεύσει αυτό το παιχνίδι. Θα το βρεις στο «Οι αγώνες μου»',
  ),
  updateNeeded: invalid(
    'Update Steka to see this',
    'Ενημέρωσε το Steka για να το δεις',
  ),
  newerRefusal: conflict('{message}', '{message}'),
};
