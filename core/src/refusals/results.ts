import {refusal} from './define.ts';

export const resultRefusals = {
  chooseWinner: refusal(422, 'Choose the winner', 'Διάλεξε τον νικητή'),
  winnerShort: refusal(
    422,
    'Winner must reach {target}',
    'Ο νικητής πρέπει να φτάσει στο {target}',
  ),
  pastTarget: refusal(
    422,
    'The match ends at {target}: no score can be higher',
    'Ο αγώνας τελειώνει στο {target}: το σκορ δεν πάει πιο πάνω',
  ),
  bothOnTarget: refusal(
    422,
    'Only the winner reaches {target}',
    'Μόνο ο νικητής φτάνει στο {target}',
  ),
  noPoolDraw: refusal(
    422,
    'Pool has no draws. Choose the winner',
    'Στο αμερικάνικο δεν υπάρχει ισοπαλία. Διάλεξε τον νικητή',
  ),
  drawShort: refusal(
    422,
    'In a draw both players reach {target}',
    'Στην ισοπαλία φτάνουν και οι δύο στο {target}',
  ),
  pastDistance: refusal(
    422,
    'A player who plays to {target} cannot score more',
    'Όποιος παίζει στο {target} δεν πάει πιο πάνω',
  ),
  bothOnDistance: refusal(
    422,
    'Only the winner reaches their distance',
    'Μόνο ο νικητής φτάνει στον στόχο του',
  ),
  drawShortOfDistances: refusal(
    422,
    'In a draw both players reach their distance',
    'Στην ισοπαλία φτάνουν και οι δύο στον στόχο τους',
  ),
  pastLimit: refusal(
    422,
    'The match ends after {limit} innings',
    'Ο αγώνας τελειώνει στις {limit} στεκιές',
  ),
  limitNotReached: refusal(
    422,
    'Nobody reached their distance, so the match goes on to {limit} innings',
    'Κανείς δεν έφτασε στον στόχο του, άρα ο αγώνας πάει ως τις {limit} στεκιές',
  ),
  largerShareWins: refusal(
    422,
    'At the innings limit, the player with the larger share of their distance wins',
    'Στο όριο στεκιών νικά όποιος έκανε μεγαλύτερο ποσοστό του στόχου του',
  ),
  equalShares: refusal(
    422,
    'Both made the same share of their distance, which is a draw',
    'Έκαναν και οι δύο το ίδιο ποσοστό του στόχου τους, άρα είναι ισοπαλία',
  ),
  twoTargets: refusal(
    422,
    'Distances are a custom target, given in place of its text',
    'Οι στόχοι ανά παίκτη μπαίνουν στη θέση του ελεύθερου στόχου, όχι μαζί με άλλον',
  ),
  sheetEmpty: refusal(
    422,
    'The scoresheet has no innings',
    'Το φύλλο αγώνα δεν έχει καμία στεκιά',
  ),
  sheetUneven: refusal(
    422,
    'On a scoresheet, whoever opened has as many innings as the other player, or one more',
    'Στο φύλλο αγώνα όποιος ξεκίνησε έχει όσες στεκιές και ο άλλος ή μία παραπάνω',
  ),
  sheetDiffers: refusal(
    422,
    'The scoresheet gives {counted}, not {given}',
    'Το φύλλο αγώνα βγάζει {counted}, όχι {given}',
  ),
  caromOnly: refusal(
    422,
    'Innings and high runs belong to carom',
    'Στεκιές και σερί υπάρχουν μόνο στο γαλλικό',
  ),
  runOverPoints: refusal(
    422,
    'A high run cannot be more than the player’s {points} points',
    'Το σερί δεν μπορεί να ξεπερνά τους {points} πόντους του παίκτη',
  ),
  runTooLow: refusal(
    422,
    '{innings} innings of at most {run} cannot make {points}',
    '{innings} στεκιές με σερί έως {run} δεν φτάνουν τους {points} πόντους',
  ),
  runMissing: refusal(
    422,
    'A player who scored has a high run of at least 1',
    'Όποιος σκόραρε έχει σερί τουλάχιστον 1',
  ),
  notStarted: refusal(
    409,
    'The match has not started yet',
    'Ο αγώνας δεν έχει ξεκινήσει ακόμη',
  ),
  noPendingResult: refusal(
    409,
    'No result is waiting for an answer',
    'Κανένα αποτέλεσμα δεν περιμένει απάντηση',
  ),
  ownReport: refusal(
    403,
    'Your opponent answers the result that you reported',
    'Στο αποτέλεσμα που δήλωσες απαντά ο αντίπαλός σου',
  ),
  reporterOnly: refusal(
    403,
    'Only the player who reported it can do this',
    'Μόνο όποιος έκανε τη δήλωση μπορεί να το κάνει',
  ),
  resultChanged: refusal(
    409,
    'The result has just been changed. Check it again',
    'Το αποτέλεσμα μόλις άλλαξε. Έλεγξέ το ξανά',
  ),
  underDispute: refusal(
    409,
    'This result is disputed and waits for a moderator',
    'Το αποτέλεσμα αμφισβητείται και περιμένει συντονιστή',
  ),
  sameScore: refusal(
    422,
    'That is the score that was reported. Confirm it instead',
    'Αυτό είναι το σκορ που δηλώθηκε. Επιβεβαίωσέ το',
  ),
  sameScoreInDispute: refusal(
    422,
    'That is the score that was reported. Withdraw your dispute instead',
    'Αυτό είναι το σκορ που δηλώθηκε. Απόσυρε την αμφισβήτησή σου',
  ),
  noOwnDispute: refusal(
    409,
    'You have no open dispute on this match',
    'Δεν έχεις ανοιχτή αμφισβήτηση σε αυτόν τον αγώνα',
  ),
  noAppeal: refusal(
    409,
    'You can appeal once, within 30 days, against a result that you left unanswered',
    'Επανεξέταση ζητάς μία φορά, μέσα σε 30 ημέρες, για αποτέλεσμα που άφησες αναπάντητο',
  ),
  noCounterScore: refusal(
    409,
    'Your opponent has given no other score',
    'Ο αντίπαλός σου δεν έδωσε άλλο σκορ',
  ),
  tooManyVersions: refusal(
    429,
    'You have changed your word on this match {max} times, so it now stays as it is',
    'Άλλαξες {max} φορές τη δήλωσή σου για αυτόν τον αγώνα, οπότε μένει όπως είναι',
  ),
  logOutOfRange: refusal(
    422,
    'A logged game lies within the past 7 days',
    'Καταχωρίζεις μόνο παιχνίδια των τελευταίων 7 ημερών',
  ),
  logInFuture: refusal(
    422,
    'That time is still to come. Choose when you played',
    'Αυτή η ώρα δεν έχει έρθει ακόμη. Διάλεξε πότε παίξατε',
  ),
  tooManyLogged: refusal(
    429,
    'Two players can log {max} games a day',
    'Δύο παίκτες καταχωρίζουν έως {max} παιχνίδια την ημέρα',
  ),
  tooManyLogsSent: refusal(
    429,
    'You have sent this player too many logged games today. Try again tomorrow',
    'Έστειλες πάρα πολλά καταχωρισμένα παιχνίδια σε αυτόν τον παίκτη σήμερα. Δοκίμασε ξανά αύριο',
  ),
  sameGame: refusal(
    409,
    'You two already have this game, with this score, at about that time',
    'Έχετε ήδη αυτό το παιχνίδι, με το ίδιο σκορ, περίπου την ίδια ώρα',
  ),
  postedGameWaits: refusal(
    409,
    'You two have a match at about that time with no result yet. Report it there, under Matches, once it has started',
    'Έχετε αγώνα περίπου εκείνη την ώρα χωρίς αποτέλεσμα ακόμη. Δήλωσέ το εκεί, από τους αγώνες σου, αφού ξεκινήσει',
  ),
  noShowTooEarly: refusal(
    409,
    'Give them 15 minutes after the start before you report',
    'Περίμενε 15 λεπτά από την έναρξη πριν δηλώσεις απουσία',
  ),
  noShowTooLate: refusal(
    409,
    'A no-show is reported within 24 hours of the start',
    'Η απουσία δηλώνεται μέσα σε 24 ώρες από την έναρξη',
  ),
  noShowReported: refusal(
    409,
    'A no-show can be reported only once',
    'Η απουσία δηλώνεται μόνο μία φορά',
  ),
  neverSaidYes: refusal(
    409,
    'They never confirmed that they were coming, so this is no no-show. Choose “We called it off”',
    'Δεν επιβεβαίωσε ποτέ ότι έρχεται, οπότε δεν μετρά ως απουσία. Διάλεξε «Το ακυρώσαμε»',
  ),
  noOpenNoShow: refusal(
    409,
    'There is no no-show report that you can answer or withdraw',
    'Δεν υπάρχει δήλωση απουσίας για απάντηση ή απόσυρση',
  ),
  nobodyToRate: refusal(
    409,
    'This player can no longer be rated',
    'Αυτός ο παίκτης δεν μπορεί πια να αξιολογηθεί',
  ),
  notRateable: refusal(
    409,
    'You can rate for 14 days after a result is confirmed',
    'Αξιολογείς έως 14 ημέρες μετά την επιβεβαίωση του αποτελέσματος',
  ),
  alreadyRated: refusal(
    409,
    'You have already rated this match',
    'Έχεις ήδη αξιολογήσει αυτόν τον αγώνα',
  ),
  ownCase: refusal(
    403,
    'Another moderator must decide a case that you are part of',
    'Την υπόθεση που σε αφορά την κρίνει άλλος συντονιστής',
  ),
  caseChanged: refusal(
    409,
    'The case has changed. Read it again',
    'Η υπόθεση άλλαξε. Διάβασέ την ξανά',
  ),
  outcomeUnavailable: refusal(
    409,
    'This decision does not fit the case',
    'Η απόφαση αυτή δεν ταιριάζει στην υπόθεση',
  ),
};
