import {conflict, invalid} from './define.ts';

export const communityRefusals = {
  notYourself: invalid('Choose another player', 'Διάλεξε άλλον παίκτη'),
  tooManySearches: conflict(
    'You can keep {max} saved searches. Delete one first',
    'Μπορείς να έχεις έως {max} αποθηκευμένες αναζητήσεις. Διάγραψε πρώτα μία',
  ),
  tooManySlots: conflict(
    'You can keep {max} weekly slots. Delete one first',
    'Μπορείς να έχεις έως {max} σταθερά ραντεβού. Διάγραψε πρώτα ένα',
  ),
  slotExists: conflict(
    'You already have this weekly slot',
    'Έχεις ήδη αυτό το σταθερό ραντεβού',
  ),
  tooManyFollows: conflict(
    'You can follow {max} players. Unfollow one first',
    'Μπορείς να ακολουθείς έως {max} παίκτες. Σταμάτα πρώτα να ακολουθείς κάποιον',
  ),
  slotNotPublic: invalid(
    'A weekly slot posts to everyone, so it cannot be a direct challenge',
    'Το σταθερό ραντεβού δημοσιεύεται σε όλους, άρα δεν γίνεται να είναι προσωπική πρόκληση',
  ),
  ownInvite: invalid(
    'This is your own invite. Send it to an opponent',
    'Αυτή είναι η δική σου πρόσκληση. Στείλ’ τη σε έναν αντίπαλο',
  ),
  inviteSpent: conflict(
    'This invite has been used. If it was not by you, ask for a new one',
    'Η πρόσκληση έχει χρησιμοποιηθεί. Αν δεν τη δέχτηκες εσύ, ζήτα νέα',
  ),
};
