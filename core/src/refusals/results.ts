import {conflict, forbidden, invalid, tooMany} from './define.ts';

export const resultRefusals = {
  chooseWinner: invalid('Choose the winner', 'Διάλεξε τον νικητή'),
  winnerShort: invalid(
    'Winner must reach {target}',
    'Ο νικητής πρέπει να φτάσει στο {target}',
  ),
  pastTarget: invalid(
    'The match ends at {target}: no score can be higher',
    'Ο αγώνας τελειώνει στο {target}: το σκορ δεν πάει πιο πάνω',
  ),
  bothOnTarget: invalid(
    'Only the winner reaches {target}',
    'Μόνο ο νικητής φτάνει στο {target}',
  ),
  noPoolDraw: invalid(
    'Pool has no draws. Choose the winner',
    'Στο αμερικάνικο δεν υπάρχει ισοπαλία. Διάλεξε τον νικητή',
  ),
  drawShort: invalid(
    'In a draw both players reach {target}',
    'Στην ισοπαλία φτάνουν και οι δύο στο {target}',
  ),
  pastDistance: invalid(
    'A player who plays to {target} cannot score more',
    'Όποιος παίζει στο {target} δεν πάει πιο πάνω',
  ),
  bothOnDistance: invalid(
    'Only the winner reaches their distance',
    'Μόνο ο νικητής φτάνει στον στόχο του',
  ),
  drawShortOfDistances: invalid(
    'In a draw both players reach their distance',
    'Στην ισοπαλία φτάνουν και οι δύο στον στόχο τους',
  ),
  pastLimit: invalid(
    'The match ends after {limit} innings',
    'Ο αγώνας τελειώνει στις {limit} στεκιές',
  ),
  limitNotReached: invalid(
    'Nobody reached their distance, so the match goes on to {limit} innings',
    'Κανείς δεν έφτασε στον στόχο του, άρα ο αγώνας πάει ως τις {limit} στεκιές',
  ),
  largerShareWins: invalid(
    'At the innings limit, the player with the larger share of their distance wins',
    'Στο όριο στεκιών νικά όποιος έκανε μεγαλύτερο ποσοστό του στόχου του',
  ),
  equalShares: invalid(
    'Both made the same share of their distance, which is a draw',
    'Έκαναν και οι δύο το ίδιο ποσοστό του στόχου τους, άρα είναι ισοπαλία',
  ),
  twoTargets: invalid(
    'Distances are a custom target, given in place of its text',
    'Οι στόχοι ανά παίκτη μπαίνουν στη θέση του ελεύθερου στόχου, όχι μαζί με άλλον',
  ),
  sheetEmpty: invalid(
    'The scoresheet has no innings',
    'Το φύλλο αγώνα δεν έχει καμία στεκιά',
  ),
  sheetUneven: invalid(
    'On a scoresheet, whoever opened has as many innings as the other player, or one more',
    'Στο φύλλο αγώνα όποιος ξεκίνησε έχει όσες στεκιές και ο άλλος ή μία παραπάνω',
  ),
  sheetDiffers: invalid(
    'The scoresheet gives {counted}, not {given}',
    'Το φύλλο αγώνα βγάζει {counted}, όχι {given}',
  ),
  caromOnly: invalid(
    'Innings and high runs belong to carom',
    'Στεκιές και σερί υπάρχουν μόνο στο γαλλικό',
  ),
  runOverPoints: invalid(
    'A high run cannot be more than the player’s {points} points',
    'Το σερί δεν μπορεί να ξεπερνά τους {points} πόντους του παίκτη',
  ),
  runTooLow: invalid(
    '{innings} innings of at most {run} cannot make {points}',
    '{innings} στεκιές με σερί έως {run} δεν φτάνουν τους {points} πόντους',
  ),
  runMissing: invalid(
    'A player who scored has a high run of at least 1',
    'Όποιος σκόραρε έχει σερί τουλάχιστον 1',
  ),
  notStarted: conflict(
    'The match has not started yet',
    'Ο αγώνας δεν έχει ξεκινήσει ακόμη',
  ),
  noPendingResult: conflict(
    'No result is waiting for an answer',
    'Κανένα αποτέλεσμα δεν περιμένει απάντηση',
  ),
  ownReport: forbidden(
    'Your opponent answers the result that you reported',
    'Στο αποτέλεσμα που δήλωσες απαντά ο αντίπαλός σου',
  ),
  reporterOnly: forbidden(
    'Only the player who reported it can do this',
    'Μόνο όποιος έκανε τη δήλωση μπορεί να το κάνει',
  ),
  resultChanged: conflict(
    'The result has just been changed. Check it again',
    'Το αποτέλεσμα μόλις άλλαξε. Έλεγξέ το ξανά',
  ),
  underDispute: conflict(
    'This result is disputed and waits for a moderator',
    'Το αποτέλεσμα αμφισβητείται και περιμένει συντονιστή',
  ),
  sameScore: invalid(
    'That is the score that was reported. Confirm it instead',
    'Αυτό είναι το σκορ που δηλώθηκε. Επιβεβαίωσέ το',
  ),
  sameScoreInDispute: invalid(
    'That is the score that was reported. Withdraw your dispute instead',
    'Αυτό είναι το σκορ που δηλώθηκε. Απόσυρε την αμφισβήτησή σου',
  ),
  noOwnDispute: conflict(
    'You have no open dispute on this match',
    'Δεν έχεις ανοιχτή αμφισβήτηση σε αυτόν τον αγώνα',
  ),
  noAppeal: conflict(
    'You can appeal once, within 30 days, against a result that you left unanswered',
    'Επανεξέταση ζητάς μία φορά, μέσα σε 30 ημέρες, για αποτέλεσμα που άφησες αναπάντητο',
  ),
  noCounterScore: conflict(
    'Your opponent has given no other score',
    'Ο αντίπαλός σου δεν έδωσε άλλο σκορ',
  ),
  tooManyVersions: tooMany(
    'You have changed your word on this match {max} times, so it now stays as it is',
    'Άλλαξες {max} φορές τη δήλωσή σου για αυτόν τον αγώνα, οπότε μένει όπως είναι',
  ),
  logOutOfRange: invalid(
    'A logged game lies within the past 7 days',
    'Καταχωρίζεις μόνο παιχνίδια των τελευταίων 7 ημερών',
  ),
  logInFuture: invalid(
    'That time is still to come. Choose when you played',
    'Αυτή η ώρα δεν έχει έρθει ακόμη. Διάλεξε πότε παίξατε',
  ),
  tooManyLogged: tooMany(
    'Two players can log {max} games a day',
    'Δύο παίκτες καταχωρίζουν έως {max} παιχνίδια την ημέρα',
  ),
  tooManyLogsSent: tooMany(
    'You have sent this player too many logged games today. Try again tomorrow',
    'Έστειλες πάρα πολλά καταχωρισμένα παιχνίδια σε αυτόν τον παίκτη σήμερα. Δοκίμασε ξανά αύριο',
  ),
  sameGame: conflict(
    'You two already have this game, with this score, at about that time',
    'Έχετε ήδη αυτό το παιχνίδι, με το ίδιο σκορ, περίπου την ίδια ώρα',
  ),
  postedGameWaits: conflict(
    'You two have a match at about that time with no result yet. Report it there, under Matches, once it has started',
    'Έχετε αγώνα περίπου εκείνη την ώρα χωρίς αποτέλεσμα ακόμη. Δήλωσέ το εκεί, από τους αγώνες σου, αφού ξεκινήσει',
  ),
  noShowTooEarly: conflict(
    'Give them 15 minutes after the start before you report',
    'Περίμενε 15 λεπτά από την έναρξη πριν δηλώσεις απουσία',
  ),
  noShowTooLate: conflict(
    'A no-show is reported within 24 hours of the start',
    'Η απουσία δηλώνεται μέσα σε 24 ώρες από την έναρξη',
  ),
  noShowReported: conflict(
    'A no-show can be reported only once',
    'Η απουσία δηλώνεται μόνο μία φορά',
  ),
  neverSaidYes: conflict(
    'They never confirmed that they were coming, so this is no no-show. Choose “We called it off”',
    'Δεν επιβεβαίωσε ποτέ ότι έρχεται, οπότε δεν μετρά ως απουσία. Διάλεξε «Το ακυρώσαμε»',
  ),
  noOpenNoShow: conflict(
    'There is no no-show report that you can answer or withdraw',
    'Δεν υπάρχει δήλωση απουσίας για απάντηση ή απόσυρση',
  ),
  nobodyToRate: conflict(
    'This player can no longer be rated',
    'Αυτός ο παίκτης δεν μπορεί πια να αξιολογηθεί',
  ),
  notRateable: conflict(
    'You can rate for 14 days after a result is confirmed',
    'Αξιολογείς έως 14 ημέρες μετά την επιβεβαίωση του αποτελέσματος',
  ),
  alreadyRated: conflict(
    'You have already rated this match',
    'Έχεις ήδη αξιολογήσει αυτόν τον αγώνα',
  ),
  ownCase: forbidden(
    'Another moderator must decide a case that you are part of',
    'Την υπόθεση που σε αφορά την κρίνει άλλος συντονιστής',
  ),
  caseChanged: conflict(
    'The case has changed. Read it again',
    'Η υπόθεση άλλαξε. Διάβασέ την ξανά',
  ),
  outcomeUnavailable: conflict(
    'This decision does not fit the case',
    'Η απόφαση αυτή δεν ταιριάζει στην υπόθεση',
  ),
};
