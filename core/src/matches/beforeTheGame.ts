import {enforce} from '../refusals/index.ts';
import {limits} from '../terms/limits.ts';
import type {MessageCode} from '../terms/matches.ts';
import type {Instant} from '../time/durations.ts';
import {windows} from '../time/windows.ts';
import {freeSeat} from './cancelling.ts';
import type {MatchEntry, MatchFile} from './file.ts';
import {
  forPlayers,
  found,
  note,
  tell,
  tellOther,
  type Guard,
  type Turn,
} from './turn.ts';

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

export function askStillOn(turn: Turn): void {
  const {match, now} = turn;
  // After an outage there may be no full hour left to answer in, and then nobody loses a seat.
  const releaseAt = now + windows.stillOnAnswer;
  match.stillOn = {
    kind: 'check',
    askedAt: now,
    releaseAt: releaseAt <= match.startAt ? releaseAt : null,
    confirmedAt: null,
  };
  if (now < match.startAt) {
    tell(turn, match.opponentId, 'stillOn');
  }
}

export function releaseSeat(turn: Turn): void {
  tell(turn, turn.match.opponentId, 'seatLost');
  freeSeat(turn, 'released');
}

/** From confirmation until a result is reported. */
export function isOn({match, result}: MatchFile): boolean {
  return (
    match.state === 'confirmed' || (match.state === 'awaitingResult' && !result)
  );
}

export const mayAnswerStillOn: Guard = (file, playerId) => {
  const {hostId, opponentId, stillOn, state} = file.match;
  if (playerId === hostId) {
    return 'forbidden';
  }
  if (playerId !== opponentId) {
    // Most likely a joiner whose answer comes after their seat was released.
    return opponentId ? 'notYourMatch' : 'seatNotHeld';
  }
  const waits =
    stillOn?.confirmedAt === null &&
    (stillOn.kind === 'check' ? state === 'confirmed' : isOn(file));
  return waits ? null : 'nothingAsked';
};

function confirmStillOn(turn: Turn, playerId: string): void {
  Object.assign(found(turn.match.stillOn, 'nothingAsked'), {
    confirmedAt: turn.now,
    releaseAt: null,
  });
  note(turn, 'stillOn', playerId);
}

export function answerStillOn(turn: Turn, playerId: string, on: boolean): void {
  enforce(mayAnswerStillOn(turn, playerId, turn.now));
  if (on) {
    confirmStillOn(turn, playerId);
    tellOther(turn, playerId, 'stillOnConfirmed');
  } else {
    enforce(turn.match.state === 'confirmed' ? null : 'tooLateToCancel');
    freeSeat(turn, 'cancelled');
  }
}

export const mayMessage = forPlayers(file =>
  isOn(file) ? null : 'messagesClosed',
);

export function sendMessage(
  turn: Turn,
  senderId: string,
  code: MessageCode,
): void {
  const {match, now} = turn;
  enforce(mayMessage(turn, senderId, now));
  const max = limits.messagesPerPlayer;
  const sent = match.messages.filter(
    message => message.senderId === senderId,
  ).length;
  enforce(sent >= max ? {code: 'tooManyMessages', params: {max}} : null);
  match.messages.push({senderId, code, sentAt: now});
  // Someone who is on their way, late or already there has answered the question.
  if (code !== 'cantMake' && !mayAnswerStillOn(turn, senderId, now)) {
    confirmStillOn(turn, senderId);
  }
  tellOther(turn, senderId, 'message', code);
}
