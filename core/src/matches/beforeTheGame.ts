import {enforce, type RefusalCode} from '../refusals/index.ts';
import {limits} from '../terms/limits.ts';
import {lateCodes, messageCodes, type MessageCode} from '../terms/matches.ts';
import type {Instant} from '../time/durations.ts';
import {windows} from '../time/windows.ts';
import {cancelMatch, freeSeat} from './cancelling.ts';
import {askedPlayer, unansweredBy} from './stillComing.ts';
import type {MatchEntry, WholeMatch} from './wholeMatch.ts';
import {
  forPlayers,
  plays,
  addToStory,
  tell,
  tellOther,
  type Guard,
  type MatchUpdate,
} from './update.ts';

/** When the joiner is due to be asked, or after an early Yes reminded. Null once that is sent, or where the seat was taken later than that. */
export function stillOnDueAt({
  state,
  startAt,
  seatedAt,
  stillOn,
}: MatchEntry): Instant | null {
  const dueAt = startAt - windows.stillOnLead;
  return state === 'confirmed' &&
    (!stillOn || stillOn.reminderDue) &&
    seatedAt !== null &&
    seatedAt <= dueAt
    ? dueAt
    : null;
}

export function askStillOn(update: MatchUpdate): void {
  const {match, now} = update;
  if (match.stillOn) {
    match.stillOn.reminderDue = false;
    if (now < match.startAt) {
      tell(update, match.opponentId, 'stillOn', null, 'answered');
    }
    return;
  }
  // After an outage there may be no full hour left to answer in, and then nobody loses a seat.
  const releaseAt = now + windows.stillOnAnswer;
  match.stillOn = {
    kind: 'check',
    askedAt: now,
    releaseAt: releaseAt <= match.startAt ? releaseAt : null,
    confirmedAt: null,
  };
  if (now < match.startAt) {
    tell(update, match.opponentId, 'stillOn');
  }
}

export function releaseSeat(update: MatchUpdate): void {
  tell(update, update.match.opponentId, 'seatLost');
  freeSeat(update, 'released');
}

/** From confirmation until a result is reported. */
export function isOn({match, result}: WholeMatch): boolean {
  return (
    match.state === 'confirmed' || (match.state === 'awaitingResult' && !result)
  );
}

export const mayAnswerStillOn: Guard = (whole, playerId, now) => {
  const {match} = whole;
  if (!plays(match, playerId)) {
    // Most likely a joiner whose answer comes after their seat was released.
    return match.opponentId ? 'notYourMatch' : 'seatNotHeld';
  }
  if (playerId === match.hostId && playerId !== askedPlayer(match)) {
    return 'forbidden';
  }
  const kind = unansweredBy(match, playerId);
  // Later than that, a Yes could only hand the other player a no-show to report.
  const couldCome = isOn(whole) && now <= match.startAt + windows.lateYes;
  const waits =
    kind && (kind === 'check' ? match.state === 'confirmed' : couldCome);
  return waits ? null : 'nothingAsked';
};

/** "I'll be there": the joiner's Yes to a check that is still to come. */
export const maySayYesEarly: Guard = ({match}, playerId, now) => {
  if (playerId !== match.opponentId || match.stillOn || !stillOnDueAt(match)) {
    return 'nothingAsked';
  }
  return now < match.startAt - windows.earlyYes ? 'yesTooEarly' : null;
};

function yesRefusal(update: MatchUpdate, playerId: string): RefusalCode | null {
  const early = maySayYesEarly(update, playerId, update.now);
  return early === 'nothingAsked'
    ? mayAnswerStillOn(update, playerId, update.now)
    : early;
}

function confirmStillOn(update: MatchUpdate, playerId: string): void {
  const {match, now} = update;
  match.stillOn = {
    ...(match.stillOn ?? {kind: 'check', askedAt: now, reminderDue: true}),
    confirmedAt: now,
    releaseAt: null,
  };
  addToStory(update, 'stillOn', playerId);
}

export function answerStillOn(
  update: MatchUpdate,
  playerId: string,
  on: boolean,
): void {
  if (on) {
    enforce(yesRefusal(update, playerId));
    confirmStillOn(update, playerId);
    tellOther(update, playerId, 'stillOnConfirmed');
  } else {
    enforce(mayAnswerStillOn(update, playerId, update.now));
    cancelMatch(update, playerId);
  }
}

export const mayMessage = forPlayers(whole =>
  isOn(whole) ? null : 'messagesClosed',
);

export function sendMessage(
  update: MatchUpdate,
  senderId: string,
  code: MessageCode,
): void {
  const {match, now} = update;
  enforce(mayMessage(update, senderId, now));
  const max = limits.messagesPerPlayer;
  const sent = match.messages.filter(
    message => message.senderId === senderId,
  ).length;
  enforce(sent >= max ? {code: 'tooManyMessages', params: {max}} : null);
  match.messages.push({senderId, code, sentAt: now});
  // Someone who is on their way, late or already there has answered the question.
  if (code !== 'cantMake' && !yesRefusal(update, senderId)) {
    confirmStillOn(update, senderId);
  }
  tellOther(update, senderId, 'message', code);
}

/** "OK, I'll wait" answers a delay, so it leads once the other player has said that they are late. */
export function messagesOnOffer(
  sent: {senderId: string; code: MessageCode}[],
  playerId: string | undefined,
): MessageCode[] {
  const usual = messageCodes.filter(code => code !== 'willWait');
  const otherIsLate = sent.some(
    ({senderId, code}) => senderId !== playerId && lateCodes.includes(code),
  );
  return otherIsLate ? ['willWait', ...usual] : usual;
}
