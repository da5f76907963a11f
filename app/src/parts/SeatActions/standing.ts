import type {Instant, Match, MatchDetail} from '@steka/core';
import type {en} from 'i18n/en';

/** Where a match that has no result yet stands, from one viewer's side. */
export type Standing = keyof typeof en.play.standing;

const byEnding: Partial<Record<string, Standing>> = {
  cancelled: 'cancelled',
  declined: 'challengeDeclined',
  released: 'released',
  hallRetired: 'hallRetired',
  noOpponent: 'noOpponent',
};

function ofOwnPost({mode, hostBooked}: MatchDetail): Standing {
  if (mode === 'direct') {
    return hostBooked ? 'challengeOnHold' : 'challengeSent';
  }
  const waiting = mode === 'pick' ? 'waitingForRequests' : 'waitingForClaim';
  return hostBooked ? 'hidden' : waiting;
}

function ofOthersPost({
  mode,
  hostBooked,
  myRequest,
}: MatchDetail): Standing | undefined {
  const forTime = Boolean(myRequest?.startAt);
  const pending = myRequest?.state === 'pending';
  if (pending && forTime) {
    return 'askedForTime';
  }
  if (hostBooked) {
    return 'hostBooked';
  }
  const byRequestEnding: Partial<Record<string, Standing>> = {
    host: forTime ? 'timeDeclined' : 'declined',
    timePassed: 'timePassed',
    seatFilled: mode === 'pick' ? 'seatFree' : 'seatFreeToClaim',
    postChanged: 'postChanged',
    clash: 'clashed',
  };
  const ofRequest = pending
    ? 'asked'
    : byRequestEnding[myRequest?.ending ?? ''];
  return ofRequest ?? (mode === 'direct' ? 'challenged' : undefined);
}

/** Undefined where there is nothing to say, or where the result says it. */
export function standingOf(
  match: MatchDetail,
  viewerId: string | undefined,
): Standing | undefined {
  const {state, ending, myRequest} = match;
  const hosting = match.hostId === viewerId;
  const playing = hosting || match.opponentId === viewerId;
  if (state === 'open') {
    return hosting ? ofOwnPost(match) : ofOthersPost(match);
  }
  if (state === 'cancelled' || state === 'expired') {
    const own = match.source === 'logged' ? undefined : byEnding[ending ?? ''];
    return own ?? (playing ? undefined : 'over');
  }
  if (playing) {
    return state === 'confirmed' ? 'confirmed' : undefined;
  }
  if (state === 'completed') {
    return undefined;
  }
  if (myRequest?.state === 'declined') {
    return myRequest.ending === 'host' ? 'declined' : 'seatFilled';
  }
  return 'taken';
}

/** A live table whose posted start has come: its time is "now", and a seat taken moves the start. */
export function waitsAtTable(
  {live, state, startAt}: Match,
  now: Instant,
): boolean {
  return live && state === 'open' && Date.parse(startAt) <= now;
}
