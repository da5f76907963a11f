import {enforce} from '../refusals/index.ts';
import type {Instant} from '../time/durations.ts';
import {windows} from '../time/windows.ts';
import type {MatchEntry, WholeMatch} from './wholeMatch.ts';
import {referNoShow} from './noShows.ts';
import {dropRequest, endPendingRequests, endRequest} from './requests.ts';
import {closesAt} from './seat.ts';
import {unansweredBy} from './stillComing.ts';
import {
  end,
  enter,
  liesAhead,
  otherPlayer,
  plays,
  tell,
  tellOther,
  type Guard,
  type MatchUpdate,
} from './update.ts';

/**
 * The moment after which this player's cancel is late. Null where the seat was taken inside those two hours,
 * and while "Still on?" waits for them, since every way of leaving is then a No.
 */
export function lateCancelFrom(
  match: MatchEntry,
  playerId: string | null,
): Instant | null {
  const {state, startAt, seatedAt} = match;
  const from = startAt - windows.lateCancel;
  const seatedEarly =
    state === 'confirmed' && seatedAt !== null && seatedAt <= from;
  return seatedEarly && !unansweredBy(match, playerId) ? from : null;
}

/** The joiner leaves: a posted game is open again, unless it is a direct challenge or its hall is retired. */
export function freeSeat(
  update: MatchUpdate,
  cause: 'cancelled' | 'released',
): void {
  const {match} = update;
  const joinerId = match.opponentId;
  if (match.mode === 'direct' || match.hallRetired) {
    end(update, cause, cause === 'cancelled' ? joinerId : null);
    tell(update, match.hostId, 'matchCancelled', joinerId);
    return;
  }
  enter(update, 'open');
  // The next opponent reads nothing of this one.
  Object.assign(match, {
    opponentId: null,
    seatedAt: null,
    hostCategory: null,
    opponentCategory: null,
    stillOn: null,
    messages: [],
    story: match.story.slice(0, 1),
  });
  // After an outage the start may have passed, and then the game is not open again.
  const reopens = update.now < closesAt(match);
  if (reopens) {
    const kind = cause === 'cancelled' ? 'seatGivenBack' : 'seatReleased';
    tell(update, match.hostId, kind, joinerId);
  }
  for (const request of update.requests) {
    if (request.state === 'accepted') {
      endRequest(request, 'player');
    } else if (request.ending === 'seatFilled' && reopens) {
      tell(update, request.playerId, 'seatReopened', match.hostId);
    }
  }
}

export function isWaitingLog({match, result}: WholeMatch): boolean {
  return match.source === 'logged' && result?.state === 'pending';
}

export const mayCancel: Guard = (whole, playerId) => {
  const {match} = whole;
  if (!plays(match, playerId) && playerId !== match.challengedId) {
    return 'notYourMatch';
  }
  if (liesAhead(match) || isWaitingLog(whole)) {
    return null;
  }
  return match.state === 'awaitingResult' || match.state === 'disputed'
    ? 'tooLateToCancel'
    : 'matchOver';
};

export function cancelMatch(update: MatchUpdate, playerId: string): void {
  const {match, now} = update;
  enforce(mayCancel(update, playerId, now));
  if (now > (lateCancelFrom(match, playerId) ?? Infinity)) {
    update.lateCancelBy = playerId;
  }
  if (match.state === 'confirmed' && playerId === match.opponentId) {
    freeSeat(update, 'cancelled');
    return;
  }
  const declined = playerId !== match.hostId;
  const notice =
    declined && match.state === 'open' ? 'challengeDeclined' : 'matchCancelled';
  update.result = null;
  end(update, declined ? 'declined' : 'cancelled', playerId);
  endPendingRequests(update, 'closed', 'matchCancelled');
  tellOther(update, playerId, notice);
}

/** What a block does to a match of either player. One that has started is left to be settled, but for a waiting log. */
export function partPlayers(
  update: MatchUpdate,
  blockerId: string,
  blockedId: string,
): void {
  const {match} = update;
  const pair = [blockerId, blockedId];
  if (!pair.includes(match.hostId)) {
    return;
  }
  const guestId = match.hostId === blockerId ? blockedId : blockerId;
  dropRequest(update, guestId, 'closed');
  const ends = liesAhead(match) || isWaitingLog(update);
  if (ends && otherPlayer(match, match.hostId) === guestId) {
    cancelMatch(update, blockerId);
  }
}

/** What deletion or suspension does to a match. It marks nobody's record. */
export function leaveMatch(update: MatchUpdate, playerId: string): void {
  dropRequest(update, playerId, 'player');
  referNoShow(update, playerId);
  if (liesAhead(update.match) && !mayCancel(update, playerId, update.now)) {
    cancelMatch(update, playerId);
    update.lateCancelBy = null;
  }
}
