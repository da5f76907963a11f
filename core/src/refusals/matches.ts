import {conflict, forbidden, invalid, tooMany} from './define.ts';

export const matchRefusals = {
  startTooSoon: invalid(
    'Start at least 15 minutes from now, or turn on Play Now',
    'Βάλε έναρξη σε 15 λεπτά ή αργότερα, ή ενεργοποίησε το «Παίζω τώρα»',
  ),
  startTooFar: invalid(
    'Start within 60 days',
    'Βάλε έναρξη μέσα στις επόμενες 60 ημέρες',
  ),
  liveStart: invalid(
    'Play Now starts within the next 60 minutes',
    'Το «Παίζω τώρα» ξεκινά μέσα στα επόμενα 60 λεπτά',
  ),
  unlistedTarget: invalid(
    'Choose {values}, or a custom target',
    'Διάλεξε {values} ή δικό σου στόχο',
  ),
  wrongTargetKind: invalid(
    'Pool is played to frames and carom to points',
    'Το αμερικάνικο παίζεται σε παρτίδες και το γαλλικό σε πόντους',
  ),
  unknownHall: invalid(
    'Choose a hall from the list',
    'Διάλεξε αίθουσα από τη λίστα',
  ),
  chooseOpponent: invalid(
    'Choose another player as your opponent',
    'Διάλεξε άλλον παίκτη για αντίπαλο',
  ),
  challengeFixed: invalid(
    'A direct challenge keeps its opponent. Cancel it and post again',
    'Η προσωπική πρόκληση δεν αλλάζει αντίπαλο. Ακύρωσέ τη και δημοσίευσε ξανά',
  ),
  tooManyPosts: tooMany(
    'You have {max} open posts. Cancel one first',
    'Έχεις {max} ανοιχτά παιχνίδια. Ακύρωσε πρώτα ένα',
  ),
  tooManyRequests: tooMany(
    'You have {max} requests waiting. Withdraw one first',
    'Έχεις {max} αιτήματα σε αναμονή. Απόσυρε πρώτα ένα',
  ),
  tooManyAskers: tooMany(
    'Too many players have asked for this game. Try another',
    'Το παιχνίδι έχει ήδη πάρα πολλά αιτήματα. Δοκίμασε άλλο',
  ),
  tooManyMessages: tooMany(
    'You have sent {max} messages in this match',
    'Έχεις στείλει {max} μηνύματα σε αυτόν τον αγώνα',
  ),
  notYourMatch: forbidden(
    'Only the players of this match can do this',
    'Μόνο οι παίκτες του αγώνα μπορούν να το κάνουν',
  ),
  hostOnly: forbidden(
    'Only the host can do this',
    'Μόνο ο διοργανωτής μπορεί να το κάνει',
  ),
  ownPost: forbidden(
    'This is your own game. Wait for an opponent',
    'Το παιχνίδι είναι δικό σου. Περίμενε αντίπαλο',
  ),
  seatTaken: conflict(
    'The seat has been taken. Pick another game or post your own',
    'Η θέση πιάστηκε. Διάλεξε άλλο παιχνίδι ή δημοσίευσε δικό σου',
  ),
  postChanged: conflict(
    'The host has just changed this game. Check that it still suits you, then try again',
    'Ο διοργανωτής μόλις άλλαξε το παιχνίδι. Δες αν σε βολεύει ακόμη και δοκίμασε ξανά',
  ),
  noLongerOpen: conflict(
    'This game is no longer open. Pick another or post your own',
    'Το παιχνίδι δεν είναι πια ανοιχτό. Διάλεξε άλλο ή δημοσίευσε δικό σου',
  ),
  outsideRange: conflict(
    'This challenge is for categories {range}, and you are {category}. Pick another game',
    'Η πρόκληση είναι για κατηγορίες {range} κι εσύ είσαι {category}. Διάλεξε άλλο παιχνίδι',
  ),
  clash: conflict(
    'You have another match within 2 hours of this one. Cancel it or report how it ended, or pick another time',
    'Έχεις άλλον αγώνα που απέχει λιγότερο από 2 ώρες. Ακύρωσέ τον, δήλωσε πώς τελείωσε ή διάλεξε άλλη ώρα',
  ),
  opponentClash: conflict(
    'The other player is no longer free at that time. Agree on another time, or find another opponent',
    'Ο άλλος παίκτης δεν μπορεί πια εκείνη την ώρα. Βρείτε άλλη ώρα ή ψάξε άλλον αντίπαλο',
  ),
  claimInstead: conflict(
    'This is a challenge: claim the seat instead of asking',
    'Είναι πρόκληση: πάρε τη θέση αντί να στείλεις αίτημα',
  ),
  askInstead: conflict(
    'The host picks the opponent: ask to join',
    'Τον αντίπαλο τον διαλέγει ο διοργανωτής: στείλε αίτημα',
  ),
  alreadyAsked: conflict(
    'You have already asked. The host has yet to answer',
    'Έχεις ήδη στείλει αίτημα. Ο διοργανωτής δεν έχει απαντήσει ακόμη',
  ),
  alreadyDeclined: conflict(
    'The host declined your request. Pick another game',
    'Ο διοργανωτής απέρριψε το αίτημά σου. Διάλεξε άλλο παιχνίδι',
  ),
  requestEnded: conflict(
    'This request is no longer waiting',
    'Το αίτημα δεν είναι πια σε αναμονή',
  ),
  requestChanged: conflict(
    'This player now asks for a different time. Check it, then answer again',
    'Ο παίκτης ζητά πλέον άλλη ώρα. Δες την και απάντησε ξανά',
  ),
  timeTooSoon: invalid(
    'Pick a time at least 15 minutes from now',
    'Διάλεξε ώρα σε 15 λεπτά ή αργότερα',
  ),
  sameStart: invalid(
    'The match starts then already. Pick another time',
    'Ο αγώνας ξεκινά ήδη τότε. Διάλεξε άλλη ώρα',
  ),
  notMovable: conflict(
    'Only a confirmed match that has not started can be moved',
    'Ώρα αλλάζει μόνο ένας κλεισμένος αγώνας που δεν έχει ξεκινήσει',
  ),
  proposalWaits: conflict(
    'Your opponent has proposed a time. Answer that first',
    'Ο αντίπαλός σου έχει προτείνει ώρα. Απάντησε πρώτα σε αυτήν',
  ),
  noProposal: conflict(
    'No new time is waiting for an answer',
    'Δεν υπάρχει νέα ώρα που να περιμένει απάντηση',
  ),
  ownProposal: forbidden(
    'Only your opponent can agree to the time that you proposed',
    'Την ώρα που πρότεινες μπορεί να τη δεχτεί μόνο ο αντίπαλός σου',
  ),
  proposalChanged: conflict(
    'Your opponent now proposes a different time. Check it, then answer again',
    'Ο αντίπαλός σου προτείνει πλέον άλλη ώρα. Δες την και απάντησε ξανά',
  ),
  tooManyProposals: tooMany(
    'You have proposed {max} times for this match. Keep its time or cancel',
    'Έχεις προτείνει ήδη {max} ώρες για αυτόν τον αγώνα. Κράτησε την ώρα του ή ακύρωσε',
  ),
  seatHeld: conflict(
    'Someone holds the seat, so the game cannot be edited',
    'Η θέση έχει πιαστεί, οπότε το παιχνίδι δεν αλλάζει',
  ),
  tooLateToCancel: conflict(
    'The match has started. Report the result, or that you did not play',
    'Ο αγώνας ξεκίνησε. Δήλωσε το αποτέλεσμα ή ότι δεν παίξατε',
  ),
  matchOver: conflict('This match is over', 'Ο αγώνας έχει τελειώσει'),
  seatNotHeld: conflict(
    'You no longer hold this seat. If the game is still open, you can join it again',
    'Η θέση δεν είναι πια δική σου. Αν το παιχνίδι είναι ακόμη ανοιχτό, μπορείς να μπεις ξανά',
  ),
  yesTooEarly: conflict(
    'You can say that you’ll be there from 12 hours before the start',
    'Μπορείς να δηλώσεις ότι θα έρθεις από 12 ώρες πριν από την έναρξη',
  ),
  nothingAsked: conflict(
    'There is no question waiting for your answer',
    'Δεν υπάρχει ερώτηση που να περιμένει απάντησή σου',
  ),
  messagesClosed: conflict(
    'Messages work from confirmation until a result is reported',
    'Τα μηνύματα λειτουργούν από την επιβεβαίωση μέχρι να δηλωθεί αποτέλεσμα',
  ),
};
