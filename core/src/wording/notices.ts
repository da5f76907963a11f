import type {Notice} from '../contract/notices.ts';
import type {Locale} from '../terms/players.ts';
import type {Instant} from '../time/durations.ts';
import {dayAndTime} from './dates.ts';
import {gameNames} from './games.ts';
import {badgeNames, hallName, messageNames, titleNames} from './players.ts';

/** English, then Greek. The Greek needs no article before a name, so it suits any player. */
const headlines: Record<Notice['kind'], [string, string]> = {
  other: [
    'You have news. Update Steka to read it',
    'Έχεις νέα. Ενημέρωσε το Steka για να τα διαβάσεις',
  ],
  postAtStarredHall: [
    'New game at a hall you starred',
    'Νέο παιχνίδι σε αγαπημένη σου αίθουσα',
  ],
  postByFollowed: ['{name} posted a game', '{name} ψάχνει αντίπαλο'],
  postForSavedSearch: [
    'New game for your saved search',
    'Νέο παιχνίδι για την αναζήτησή σου',
  ],
  slotOverLimit: [
    'Your weekly game was not posted ({start}): you have too many open posts',
    'Το σταθερό σου ραντεβού δεν δημοσιεύτηκε ({start}): έχεις πολλά ανοιχτά παιχνίδια',
  ],
  slotHallRetired: [
    'Your weekly game was not posted ({start}): its hall is no longer listed',
    'Το σταθερό σου ραντεβού δεν δημοσιεύτηκε ({start}): η αίθουσα βγήκε από τον κατάλογο',
  ],
  slotRefused: [
    'Your weekly game was not posted ({start}). Open the slot and save it again',
    'Το σταθερό σου ραντεβού δεν δημοσιεύτηκε ({start}). Άνοιξέ το και αποθήκευσέ το ξανά',
  ],
  slotClashes: [
    'Your weekly game is on hold: you have another match within 2 hours of it',
    'Το σταθερό σου ραντεβού δεν φαίνεται στους άλλους: έχεις άλλον αγώνα κοντά σε εκείνη την ώρα',
  ],
  payerChanged: [
    'The host changed who pays for the table. Your request still stands',
    'Ο διοργανωτής άλλαξε ποιος πληρώνει το τραπέζι. Το αίτημά σου ισχύει ακόμη',
  ],
  requestReceived: [
    '{name} asks to join your game',
    '{name} θέλει να παίξει μαζί σου',
  ],
  timeRequested: [
    '{name} asks for another time: {start}',
    '{name} ζητά άλλη ώρα ({start})',
  ],
  requestLapsed: [
    'The time that you asked for has passed with no answer',
    'Η ώρα που ζήτησες πέρασε χωρίς απάντηση',
  ],
  targetChanged: [
    'The host changed the target. Your request still stands',
    'Ο διοργανωτής άλλαξε τον στόχο. Το αίτημά σου ισχύει ακόμη',
  ],
  challengeClashes: [
    'Your challenge clashes with another match of yours. Change its time or cancel it',
    'Η πρόκλησή σου συμπίπτει με άλλον αγώνα σου. Άλλαξε την ώρα ή ακύρωσέ τη',
  ],
  moveProposed: [
    '{name} proposes a new time: {start}',
    '{name} προτείνει νέα ώρα ({start})',
  ],
  moveDropped: [
    'The new time is off. The match stays as it was',
    'Η νέα ώρα δεν ισχύει. Ο αγώνας μένει όπως ήταν',
  ],
  matchMoved: ['{name} agreed to the new time', '{name} δέχτηκε τη νέα ώρα'],
  postHallRetired: [
    'The hall is no longer listed, so the game has ended',
    'Η αίθουσα βγήκε από τον κατάλογο και το παιχνίδι ακυρώθηκε',
  ],
  matchHallRetired: [
    'The hall is no longer listed. Your match stands: check that it is open',
    'Η αίθουσα βγήκε από τον κατάλογο. Ο αγώνας ισχύει: δες αν λειτουργεί',
  ],
  requestReminder: [
    '{name} is still waiting for your answer',
    '{name} περιμένει ακόμη την απάντησή σου',
  ],
  requestAccepted: [
    '{name} accepted you. The match is on',
    '{name} δέχτηκε το αίτημά σου. Ο αγώνας κλείστηκε',
  ],
  requestDeclined: ['Your request was declined', 'Το αίτημά σου απορρίφθηκε'],
  seatFilled: [
    'The seat went to another player',
    'Η θέση δόθηκε σε άλλον παίκτη',
  ],
  seatReopened: [
    'The seat is free again. You can ask again',
    'Η θέση ελευθερώθηκε. Μπορείς να στείλεις ξανά αίτημα',
  ],
  seatClaimed: [
    '{name} claimed your challenge',
    '{name} πήρε τη θέση στην πρόκλησή σου',
  ],
  postChanged: [
    'The game was changed. Check that it still suits you',
    'Το παιχνίδι άλλαξε. Δες αν σε βολεύει ακόμη',
  ],
  postExpired: [
    'The game expired with no opponent',
    'Το παιχνίδι έληξε χωρίς αντίπαλο',
  ],
  challengeReceived: ['{name} challenges you', '{name} σε προκαλεί σε αγώνα'],
  challengeAccepted: [
    '{name} accepted your challenge',
    '{name} δέχτηκε την πρόκλησή σου',
  ],
  challengeDeclined: [
    'Your challenge was declined',
    'Η πρόκλησή σου απορρίφθηκε',
  ],
  stillOn: [
    'Still on? Answer to keep your seat',
    'Ισχύει ο αγώνας; Απάντησε για να κρατήσεις τη θέση σου',
  ],
  stillComing: [
    'Your match with {name} is on. Still coming?',
    '{name} σε περιμένει: ο αγώνας κλείστηκε. Θα έρθεις;',
  ],
  stillOnConfirmed: [
    '{name} confirmed: the match is still on',
    '{name} επιβεβαίωσε ότι ο αγώνας ισχύει',
  ],
  inviteUsed: [
    '{name} used your invite. You now follow each other',
    '{name} δέχτηκε την πρόσκλησή σου. Ακολουθείτε πλέον ο ένας τον άλλον',
  ],
  matchCancelled: ['The match was cancelled', 'Ο αγώνας ακυρώθηκε'],
  seatGivenBack: [
    'Your opponent cancelled. Your game is open again',
    'Ο αντίπαλός σου ακύρωσε. Το παιχνίδι σου είναι ξανά ανοιχτό',
  ],
  seatReleased: [
    'Your opponent did not confirm. Your game is open again',
    'Ο αντίπαλός σου δεν επιβεβαίωσε. Το παιχνίδι σου είναι ξανά ανοιχτό',
  ],
  seatLost: [
    'You did not answer in time, so your seat was released',
    'Δεν απάντησες εγκαίρως και η θέση σου ελευθερώθηκε',
  ],
  resultReported: [
    '{name} reported the result. Confirm or dispute it',
    '{name} δήλωσε αποτέλεσμα. Επιβεβαίωσε ή αμφισβήτησέ το',
  ],
  resultCorrected: [
    '{name} corrected the result. Check it again',
    '{name} διόρθωσε το αποτέλεσμα. Έλεγξέ το ξανά',
  ],
  resultWithdrawn: [
    '{name} withdrew the result',
    '{name} απέσυρε το αποτέλεσμα',
  ],
  resultReminder: [
    'A result has less than 24 hours left for your answer',
    'Έχεις λιγότερο από 24 ώρες για να απαντήσεις σε ένα αποτέλεσμα',
  ],
  resultConfirmed: [
    'Result confirmed. Rate your opponent',
    'Το αποτέλεσμα επιβεβαιώθηκε. Αξιολόγησε τον αντίπαλό σου',
  ],
  resultDisputed: [
    '{name} disputes the result',
    '{name} αμφισβητεί το αποτέλεσμα',
  ],
  disputeCorrected: [
    '{name} corrected their dispute. Check the score again',
    '{name} διόρθωσε την αμφισβήτηση. Δες ξανά το σκορ',
  ],
  disputeWithdrawn: [
    '{name} withdrew their dispute',
    '{name} απέσυρε την αμφισβήτηση',
  ],
  resultAppealed: [
    '{name} appeals against the result. A moderator will decide',
    '{name} ζήτησε επανεξέταση του αποτελέσματος. Θα αποφασίσει συντονιστής',
  ],
  notPlayedReported: [
    '{name} says you did not play. Confirm or dispute it',
    '{name} δήλωσε ότι δεν παίξατε. Επιβεβαίωσε ή αμφισβήτησέ το',
  ],
  notPlayedConfirmed: [
    'The match is closed as not played',
    'Ο αγώνας έληξε χωρίς να παιχτεί',
  ],
  noShowReported: [
    '{name} reported that you did not come. You can contest it',
    '{name} δήλωσε ότι δεν ήρθες. Μπορείς να κάνεις ένσταση',
  ],
  noShowReminder: [
    'Less than 24 hours left to contest a no-show',
    'Έχεις λιγότερο από 24 ώρες για ένσταση σε μια δήλωση απουσίας',
  ],
  noShowWithdrawn: [
    'The no-show report was withdrawn',
    'Η δήλωση απουσίας αποσύρθηκε',
  ],
  noShowContested: [
    '{name} contests the no-show. A moderator will decide',
    '{name} έκανε ένσταση για την απουσία. Θα αποφασίσει συντονιστής',
  ],
  noShowUpheld: ['The no-show was upheld', 'Η απουσία επικυρώθηκε'],
  caseDecided: [
    'A moderator has decided. Read why',
    'Ο συντονιστής αποφάσισε. Δες γιατί',
  ],
  message: ['{name}: {detail}', '{name}: {detail}'],
  gameLogged: [
    '{name} logged a game with you. Confirm it to make it count',
    '{name} καταχώρισε παιχνίδι μαζί σου. Επιβεβαίωσέ το για να μετρήσει',
  ],
  logLapsed: [
    'A logged game was not confirmed and does not count',
    'Ένα καταχωρισμένο παιχνίδι δεν επιβεβαιώθηκε και δεν μετρά',
  ],
  hallListed: [
    'The hall that you told us of is listed. You can post a game there',
    'Η αίθουσα που πρότεινες μπήκε στον κατάλογο. Μπορείς να δημοσιεύσεις παιχνίδι εκεί',
  ],
  hallNotListed: [
    'The moderators did not add the hall that you told us of',
    'Οι συντονιστές δεν πρόσθεσαν την αίθουσα που πρότεινες',
  ],
  badgeEarned: ['New badge: {detail}', 'Νέο παράσημο: {detail}'],
  titleEarned: ['New title: {detail}', 'Νέος τίτλος: {detail}'],
  verifiedEarned: [
    'You have earned the verified mark',
    'Κέρδισες το σήμα επαλήθευσης',
  ],
};

/** These take the place of the headline where the notice has a `detail`. */
const variants: Partial<typeof headlines> = {
  stillOn: [
    'Your match starts soon. You said you’ll be there',
    'Ο αγώνας σου ξεκινά σύντομα. Είπες ότι θα έρθεις',
  ],
  resultConfirmed: [
    'A result that you did not answer now counts. If it is wrong, appeal',
    'Ένα αποτέλεσμα που άφησες αναπάντητο μετρά πλέον. Αν είναι λάθος, ζήτα επανεξέταση',
  ],
  notPlayedConfirmed: [
    'You did not answer, so the match is closed as not played. If you played, appeal',
    'Δεν απάντησες και ο αγώνας έληξε χωρίς να παιχτεί. Αν παίξατε, ζήτα επανεξέταση',
  ],
};

const unnamed: Record<Locale, string> = {
  en: 'Your opponent',
  el: 'Ο αντίπαλός σου',
};

/** The same words serve the inbox and the push. */
export function noticeText(
  notice: Notice,
  now: Instant,
  locale: Locale,
  nameStart = dayAndTime,
): {title: string; body: string} {
  const details: Record<string, string> = {
    ...messageNames[locale],
    ...badgeNames[locale],
    ...titleNames[locale],
  };
  const detail = details[notice.detail ?? ''];
  const known = detail || !headlines[notice.kind][0].includes('{detail}');
  const [en, el] =
    (notice.detail && variants[notice.kind]) ||
    headlines[known ? notice.kind : 'other'];
  const blanks = {
    name: () => notice.actor?.displayName ?? unnamed[locale],
    detail: () => detail ?? '',
    start: () => nameStart(Date.parse(notice.detail ?? ''), now, locale),
  };
  const title = {en, el}[locale].replace(
    /\{(name|detail|start)\}/g,
    (_, blank: keyof typeof blanks) => blanks[blank](),
  );
  const {match} = notice;
  const parts = match
    ? [
        gameNames[locale][match.game],
        nameStart(Date.parse(match.startAt), now, locale),
        hallName(match.hall, locale),
      ]
    : [];
  return {title, body: parts.join(' · ')};
}
