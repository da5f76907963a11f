import {refusal} from './define.ts';

export const matchRefusals = {
  startTooSoon: refusal(
    422,
    'Start at least 15 minutes from now, or turn on Play Now',
    'Βάλε έναρξη σε 15 λεπτά ή αργότερα, ή ενεργοποίησε το «Παίζω τώρα»',
  ),
  startTooFar: refusal(
    422,
    'Start within 60 days',
    'Βάλε έναρξη μέσα στις επόμενες 60 ημέρες',
  ),
  liveStart: refusal(
    422,
    'Play Now starts within the next 60 minutes',
    'Το «Παίζω τώρα» ξεκινά μέσα στα επόμενα 60 λεπτά',
  ),
  unlistedTarget: refusal(
    422,
    'Choose {values}, or a custom target',
    'Διάλεξε {values} ή δικό σου στόχο',
  ),
  wrongTargetKind: refusal(
    422,
    'Pool is played to frames and carom to points',
    'Το αμερικάνικο παίζεται σε παρτίδες και το γαλλικό σε πόντους',
  ),
  unknownHall: refusal(
    422,
    'Choose a hall from the list',
    'Διάλεξε αίθουσα από τη λίστα',
  ),
  chooseOpponent: refusal(
    422,
    'Choose another player as your opponent',
    'Διάλεξε άλλον παίκτη για αντίπαλο',
  ),
  challengeFixed: refusal(
    422,
    'A direct challenge keeps its opponent. Cancel it and post again',
    'Η προσωπική πρόκληση δεν αλλάζει αντίπαλο. Ακύρωσέ τη και δημοσίευσε ξανά',
  ),
  tooManyPosts: refusal(
    429,
    'You have {max} open posts. Cancel one first',
    'Έχεις {max} ανοιχτά παιχνίδια. Ακύρωσε πρώτα ένα',
  ),
  tooManyRequests: refusal(
    429,
    'You have {max} requests waiting. Withdraw one first',
    'Έχεις {max} αιτήματα σε αναμονή. Απόσυρε πρώτα ένα',
  ),
  tooManyAskers: refusal(
    429,
    'Too many players have asked for this game. Try another',
    'Το παιχνίδι έχει ήδη πάρα πολλά αιτήματα. Δοκίμασε άλλο',
  ),
  tooManyMessages: refusal(
    429,
    'You have sent {max} messages in this match',
    'Έχεις στείλει {max} μηνύματα σε αυτόν τον αγώνα',
  ),
  notYourMatch: refusal(
    403,
    'Only the players of this match can do this',
    'Μόνο οι παίκτες του αγώνα μπορούν να το κάνουν',
  ),
  hostOnly: refusal(
    403,
    'Only the host can do this',
    'Μόνο ο διοργανωτής μπορεί να το κάνει',
  ),
  ownPost: refusal(
    403,
    'This is your own game. Wait for an opponent',
    'Το παιχνίδι είναι δικό σου. Περίμενε αντίπαλο',
  ),
  seatTaken: refusal(
    409,
    'The seat has been taken. Pick another game or post your own',
    'Η θέση πιάστηκε. Διάλεξε άλλο παιχνίδι ή δημοσίευσε δικό σου',
  ),
  postChanged: refusal(
    409,
    'The host has just changed this game. Check that it still suits you, then try again',
    'Ο διοργανωτής μόλις άλλαξε το παιχνίδι. Δες αν σε βολεύει ακόμη και δοκίμασε ξανά',
  ),
  noLongerOpen: refusal(
    409,
    'This game is no longer open. Pick another or post your own',
    'Το παιχνίδι δεν είναι πια ανοιχτό. Διάλεξε άλλο ή δημοσίευσε δικό σου',
  ),
  outsideRange: refusal(
    409,
    'This challenge is for categories {range}, and you are {category}. Pick another game',
    'Η πρόκληση είναι για κατηγορίες {range} κι εσύ είσαι {category}. Διάλεξε άλλο παιχνίδι',
  ),
  clash: refusal(
    409,
    'You have another match within 2 hours of this one. Cancel it or report how it ended, or pick another time',
    'Έχεις άλλον αγώνα που απέχει λιγότερο από 2 ώρες. Ακύρωσέ τον, δήλωσε πώς τελείωσε ή διάλεξε άλλη ώρα',
  ),
  opponentClash: refusal(
    409,
    'The other player is no longer free at that time. Agree on another time, or find another opponent',
    'Ο άλλος παίκτης δεν μπορεί πια εκείνη την ώρα. Βρείτε άλλη ώρα ή ψάξε άλλον αντίπαλο',
  ),
  claimInstead: refusal(
    409,
    'This is a challenge: claim the seat instead of asking',
    'Είναι πρόκληση: πάρε τη θέση αντί να στείλεις αίτημα',
  ),
  askInstead: refusal(
    409,
    'The host picks the opponent: ask to join',
    'Τον αντίπαλο τον διαλέγει ο διοργανωτής: στείλε αίτημα',
  ),
  alreadyAsked: refusal(
    409,
    'You have already asked. The host has yet to answer',
    'Έχεις ήδη στείλει αίτημα. Ο διοργανωτής δεν έχει απαντήσει ακόμη',
  ),
  alreadyDeclined: refusal(
    409,
    'The host declined your request. Pick another game',
    'Ο διοργανωτής απέρριψε το αίτημά σου. Διάλεξε άλλο παιχνίδι',
  ),
  requestEnded: refusal(
    409,
    'This request is no longer waiting',
    'Το αίτημα δεν είναι πια σε αναμονή',
  ),
  requestChanged: refusal(
    409,
    'This player now asks for a different time. Check it, then answer again',
    'Ο παίκτης ζητά πλέον άλλη ώρα. Δες την και απάντησε ξανά',
  ),
  timeTooSoon: refusal(
    422,
    'Pick a time at least 15 minutes from now',
    'Διάλεξε ώρα σε 15 λεπτά ή αργότερα',
  ),
  sameStart: refusal(
    422,
    'The match starts then already. Pick another time',
    'Ο αγώνας ξεκινά ήδη τότε. Διάλεξε άλλη ώρα',
  ),
  notMovable: refusal(
    409,
    'Only a confirmed match that has not started can be moved',
    'Ώρα αλλάζει μόνο ένας κλεισμένος αγώνας που δεν έχει ξεκινήσει',
  ),
  proposalWaits: refusal(
    409,
    'Your opponent has proposed a time. Answer that first',
    'Ο αντίπαλός σου έχει προτείνει ώρα. Απάντησε πρώτα σε αυτήν',
  ),
  noProposal: refusal(
    409,
    'No new time is waiting for an answer',
    'Δεν υπάρχει νέα ώρα που να περιμένει απάντηση',
  ),
  ownProposal: refusal(
    403,
    'Only your opponent can agree to the time that you proposed',
    'Την ώρα που πρότεινες μπορεί να τη δεχτεί μόνο ο αντίπαλός σου',
  ),
  proposalChanged: refusal(
    409,
    'Your opponent now proposes a different time. Check it, then answer again',
    'Ο αντίπαλός σου προτείνει πλέον άλλη ώρα. Δες την και απάντησε ξανά',
  ),
  tooManyProposals: refusal(
    429,
    'You have proposed {max} times for this match. Keep its time or cancel',
    'Έχεις προτείνει ήδη {max} ώρες για αυτόν τον αγώνα. Κράτησε την ώρα του ή ακύρωσε',
  ),
  seatHeld: refusal(
    409,
    'Someone holds the seat, so the game cannot be edited',
    'Η θέση έχει πιαστεί, οπότε το παιχνίδι δεν αλλάζει',
  ),
  tooLateToCancel: refusal(
    409,
    'The match has started. Report the result, or that you did not play',
    'Ο αγώνας ξεκίνησε. Δήλωσε το αποτέλεσμα ή ότι δεν παίξατε',
  ),
  matchOver: refusal(409, 'This match is over', 'Ο αγώνας έχει τελειώσει'),
  seatNotHeld: refusal(
    409,
    'You no longer hold this seat. If the game is still open, you can join it again',
    'Η θέση δεν είναι πια δική σου. Αν το παιχνίδι είναι ακόμη ανοιχτό, μπορείς να μπεις ξανά',
  ),
  yesTooEarly: refusal(
    409,
    'You can say that you’ll be there from 12 hours before the start',
    'Μπορείς να δηλώσεις ότι θα έρθεις από 12 ώρες πριν από την έναρξη',
  ),
  nothingAsked: refusal(
    409,
    'There is no question waiting for your answer',
    'Δεν υπάρχει ερώτηση που να περιμένει απάντησή σου',
  ),
  messagesClosed: refusal(
    409,
    'Messages work from confirmation until a result is reported',
    'Τα μηνύματα λειτουργούν από την επιβεβαίωση μέχρι να δηλωθεί αποτέλεσμα',
  ),
};
