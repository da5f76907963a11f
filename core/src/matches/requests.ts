import {enforce} from '../refusals/index.ts';
import {startsClash} from '../rules/post.ts';
import {limits} from '../terms/limits.ts';
import type {RequestEnding} from '../terms/matches.ts';
import type {NoticeKind} from '../terms/notices.ts';
import type {Instant} from '../time/durations.ts';
import type {WholeMatch, RequestEntry} from './wholeMatch.ts';
import {openRefusal, startIfSeated, takeSeat, type Pairing} from './seat.ts';
import {tellMatchIsOn} from './stillComing.ts';
import {
  orRefuse,
  addToStory,
  tell,
  type Guard,
  type MatchUpdate,
} from './update.ts';

export function requestOf(
  {requests}: WholeMatch,
  playerId: string | null,
): RequestEntry | undefined {
  return requests.find(request => request.playerId === playerId);
}

export function pendingRequests({requests}: WholeMatch): RequestEntry[] {
  return requests.filter(request => request.state === 'pending');
}

function pendingRequestOf(
  whole: WholeMatch,
  playerId: string,
): RequestEntry | undefined {
  const request = requestOf(whole, playerId);
  return request?.state === 'pending' ? request : undefined;
}

export function endRequest(request: RequestEntry, ending: RequestEnding): void {
  request.state =
    ending === 'player' || ending === 'clash' ? 'withdrawn' : 'declined';
  request.ending = ending;
}

export function endPendingRequests(
  update: MatchUpdate,
  ending: RequestEnding,
  notice: NoticeKind,
): void {
  for (const request of pendingRequests(update)) {
    endRequest(request, ending);
    tell(update, request.playerId, notice, update.match.hostId);
  }
}

/** Ends this player's request, if one is pending, and tells nobody. */
export function dropRequest(
  update: MatchUpdate,
  playerId: string,
  ending: RequestEnding,
): void {
  const request = pendingRequestOf(update, playerId);
  if (request) {
    endRequest(request, ending);
  }
}

/** Whether a request for a game at `askedStart` clashes with a seat just taken at `seatStart`. */
export function requestClashes(
  askedStart: Instant,
  seatStart: Instant,
  now: Instant,
): boolean {
  return startsClash(startIfSeated(askedStart, now), seatStart);
}

export const mayAsk: Guard = (whole, playerId) => {
  const {match} = whole;
  if (playerId === match.hostId) {
    return 'ownPost';
  }
  const earlier = requestOf(whole, playerId);
  const repeat =
    earlier?.state === 'pending'
      ? 'alreadyAsked'
      : earlier?.ending === 'host'
        ? 'alreadyDeclined'
        : null;
  return (
    openRefusal(match) ?? (match.mode === 'pick' ? repeat : 'claimInstead')
  );
};

/** `newId` is used unless the player has asked here before. */
export function askToJoin(
  update: MatchUpdate,
  playerId: string,
  newId: string,
): void {
  enforce(mayAsk(update, playerId, update.now));
  const waiting = {
    state: 'pending',
    ending: null,
    createdAt: update.now,
    remindedCount: 0,
  } as const;
  const earlier = requestOf(update, playerId);
  if (earlier) {
    Object.assign(earlier, waiting);
  } else {
    enforce(
      update.requests.length >= limits.requestsPerMatch
        ? 'tooManyAskers'
        : null,
    );
    update.requests.push({
      id: newId,
      matchId: update.match.id,
      playerId,
      ...waiting,
    });
  }
  tell(update, update.match.hostId, 'requestReceived', playerId);
}

export const mayWithdrawRequest: Guard = (whole, playerId) =>
  pendingRequestOf(whole, playerId) ? null : 'requestEnded';

export function withdrawRequest(update: MatchUpdate, playerId: string): void {
  enforce(mayWithdrawRequest(update, playerId, update.now));
  dropRequest(update, playerId, 'player');
}

function requestToAnswer(
  update: MatchUpdate,
  actorId: string,
  askerId: string,
): RequestEntry {
  enforce(
    actorId === update.match.hostId ? openRefusal(update.match) : 'hostOnly',
  );
  return orRefuse(pendingRequestOf(update, askerId), 'requestEnded');
}

export function declineRequest(
  update: MatchUpdate,
  actorId: string,
  askerId: string,
): void {
  endRequest(requestToAnswer(update, actorId, askerId), 'host');
  tell(update, askerId, 'requestDeclined', actorId);
}

export function acceptRequest(
  update: MatchUpdate,
  actorId: string,
  pairing: Pairing,
): void {
  const request = requestToAnswer(update, actorId, pairing.joiner.id);
  takeSeat(update, pairing, actorId);
  request.state = 'accepted';
  endPendingRequests(update, 'seatFilled', 'seatFilled');
  addToStory(update, 'accepted', actorId);
  tellMatchIsOn(update, request.playerId, request.createdAt, 'requestAccepted');
}
