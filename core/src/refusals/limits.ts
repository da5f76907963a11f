import {conflict, tooMany} from './define.ts';

export const limitRefusals = {
  alreadyLive: tooMany(
    'You already have a live table. Edit or cancel that one first',
    'Έχεις ήδη ένα τραπέζι για τώρα. Άλλαξε ή ακύρωσε πρώτα εκείνο',
  ),
  tooManyPostsThatDay: tooMany(
    'You have {max} open posts on that day. Cancel one, or choose another day',
    'Έχεις {max} ανοιχτά παιχνίδια εκείνη τη μέρα. Ακύρωσε ένα ή διάλεξε άλλη μέρα',
  ),
  tooManyChallenges: tooMany(
    'You have challenged this player {max} times in a day. Try again tomorrow',
    'Έστειλες {max} προκλήσεις σε αυτόν τον παίκτη μέσα σε μία μέρα. Δοκίμασε ξανά αύριο',
  ),
  tooManyNudges: tooMany(
    'You have sent one player {max} messages and changes in a day. Try again tomorrow',
    'Έστειλες {max} μηνύματα και αλλαγές στον ίδιο παίκτη μέσα σε μία μέρα. Δοκίμασε ξανά αύριο',
  ),
  tooManyTries: tooMany(
    'You have asked for or taken this seat {max} times. Try another game',
    'Ζήτησες ή πήρες αυτή τη θέση {max} φορές. Δοκίμασε άλλο παιχνίδι',
  ),
  newcomerSeats: tooMany(
    'Until your first completed match you can hold {max} seats. Play one, or give one back',
    'Μέχρι τον πρώτο σου ολοκληρωμένο αγώνα μπορείς να κρατάς έως {max} θέσεις. Παίξε έναν ή άφησε μία θέση',
  ),
  askerHasEnoughSeats: conflict(
    'This player is new, and cannot take another seat yet. Choose someone else',
    'Είναι νέο μέλος και δεν μπορεί ακόμη να πάρει άλλη θέση. Διάλεξε άλλον παίκτη',
  ),
};
