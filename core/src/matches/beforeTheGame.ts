import {enforce} from '../refusals/index.ts';
import {limits} from '../terms/limits.ts';
import type {MessageCode} from '../terms/matches.ts';
import type {Instant} from '../time/durations.ts';
import {windows} from '../time/windows.ts';
import {freeSeat} from './cancelling.ts';
import type {MatchEntry, WholeMatch} from './wholeMatch.ts';
import {
  forPlayers,
  orRefuse,
  addToStory,
  tell,
  tellOther,
  type Guard,
  type MatchUpdate,
} from './update.ts';

/** When the joiner is due to be asked. Null once asked, or where the seat was taken later than that. */
export function stillOnDueAt({
  state,
  startAt,
  seatedAt,
  stillOn,
}: MatchEntry): Instant | null {
  const dueAt = startAt - windows.stillOnLead;
  return state === 'confirmed' &&
    !stillOn &&
    seatedAt !== null &&
    seatedAt <= dueAt
    ? dueAt
    : null;
}

export function askStillOn(update: MatchUpdate): void {
  const {match, now} = update;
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

export const mayAnswerStillOn: Guard = (whole, playerId) => {
  const {hostId, opponentId, stillOn, state} = whole.match;
  if (playerId === hostId) {
    return 'forbidden';
  }
  if (playerId !== opponentId) {
    // Most likely a joiner whose answer comes after their seat was released.
    return opponentId ? 'notYourMatch' : 'seatNotHeld';
  }
  const waits =
    stillOn?.confirmedAt === null &&
    (stillOn.kind === 'check' ? state === 'confirmed' : isOn(whole));
  return waits ? null : 'nothingAsked';
};

function confirmStillOn(update: MatchUpdate, playerId: string): void {
  Object.assign(orRefuse(update.match.stillOn, 'nothingAsked'), {
    confirmedAt: update.now,
    releaseAt: null,
  });
  addToStory(update, 'stillOn', playerId);
}

export function answerStillOn(
  update: MatchUpdate,
  playerId: string,
  on: boolean,
): void {
  enforce(mayAnswerStillOn(update, playerId, update.now));
  if (on) {
    confirmStillOn(update, playerId);
    tellOther(update, playerId, 'stillOnConfirmed');
  } else {
    enforce(update.match.state === 'confirmed' ? null : 'tooLateToCancel');
    freeSeat(update, 'cancelled');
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
  if (code !== 'cantMake' && !mayAnswerStillOn(update, senderId, now)) {
    confirmStillOn(update, senderId);
  }
  tellOther(update, senderId, 'message', code);
}
