import type {Instant, Match, MatchDetail} from '@steka/core';

/** Where a match that has no result yet stands, from one viewer's side. */
export type Standing =
  | 'waitingForRequests'
  | 'waitingForClaim'
  | 'challengeSent'
  | 'challenged'
  | 'asked'
  | 'declined'
  | 'seatFilled'
  | 'postChanged'
  | 'clashed'
  | 'confirmed'
  | 'taken'
  | 'cancelled'
  | 'challengeDeclined'
  | 'released'
  | 'noOpponent'
  | 'over';

const byEnding: Partial<Record<string, Standing>> = {
  cancelled: 'cancelled',
  declined: 'challengeDeclined',
  released: 'released',
  noOpponent: 'noOpponent',
};

const byRequestEnding: Partial<Record<string, Standing>> = {
  host: 'declined',
  postChanged: 'postChanged',
  clash: 'clashed',
};

function whileOpen(match: MatchDetail, hosting: boolean): Standing | undefined {
  if (match.mode === 'direct') {
    return hosting ? 'challengeSent' : 'challenged';
  }
  if (hosting) {
    return match.mode === 'pick' ? 'waitingForRequests' : 'waitingForClaim';
  }
  return match.asked ? 'asked' : byRequestEnding[match.myRequest?.ending ?? ''];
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
    return whileOpen(match, hosting);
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
