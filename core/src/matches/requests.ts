import {enforce} from '../refusals/index.ts';
import {otherStartRefusal, startsClash} from '../rules/post.ts';
import {limits} from '../terms/limits.ts';
import type {RequestEnding} from '../terms/matches.ts';
import type {NoticeKind} from '../terms/notices.ts';
import {toIso, type Instant} from '../time/durations.ts';
import type {WholeMatch, RequestEntry} from './wholeMatch.ts';
import {
  mayJoin,
  openRefusal,
  rangeRefusal,
  startIfSeated,
  takeSeat,
  type Contender,
  type Pairing,
} from './seat.ts';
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

/** A challenged player is left out: they hear of the challenge itself. */
export function tellAskers(update: MatchUpdate, notice: NoticeKind): void {
  const {hostId, challengedId} = update.match;
  for (const {playerId} of pendingRequests(update)) {
    if (playerId !== challengedId) {
      tell(update, playerId, notice, hostId);
    }
  }
}

export function endPendingRequests(
  update: MatchUpdate,
  ending: RequestEnding,
  notice: NoticeKind,
): void {
  tellAskers(update, notice);
  pendingRequests(update).forEach(request => endRequest(request, ending));
}

export function lapseRequest(update: MatchUpdate, request: RequestEntry): void {
  endRequest(request, 'timePassed');
  tell(update, request.playerId, 'requestLapsed');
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

/** Withdraws this player's request if it clashes with a seat that they have just taken elsewhere. */
export function dropClashingRequest(
  update: MatchUpdate,
  playerId: string,
  seatStart: Instant,
): void {
  const asked = requestOf(update, playerId)?.startAt ?? update.match.startAt;
  if (startsClash(startIfSeated(asked, update.now), seatStart)) {
    dropRequest(update, playerId, 'clash');
  }
}

export const mayAskForTime: Guard = (whole, playerId, now) => {
  const earlier = requestOf(whole, playerId);
  const repeat =
    earlier?.state === 'pending'
      ? 'alreadyAsked'
      : earlier?.ending === 'host'
        ? 'alreadyDeclined'
        : null;
  return mayJoin(whole, playerId, now) ?? repeat;
};

export const mayAsk: Guard = (whole, playerId, now) => {
  if (whole.match.mode !== 'pick') {
    return mayJoin(whole, playerId, now) ?? 'claimInstead';
  }
  const refusal = mayAskForTime(whole, playerId, now);
  // A No to another time is not a No to the player.
  return refusal === 'alreadyDeclined' && requestOf(whole, playerId)?.startAt
    ? null
    : refusal;
};

/** `newId` is used unless the player has asked here before. */
function fileRequest(
  update: MatchUpdate,
  playerId: string,
  newId: string,
  startAt: Instant | null,
): void {
  const waiting = {
    state: 'pending',
    ending: null,
    startAt,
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
}

export function askToJoin(
  update: MatchUpdate,
  playerId: string,
  newId: string,
): void {
  enforce(mayAsk(update, playerId, update.now));
  fileRequest(update, playerId, newId, null);
  tell(update, update.match.hostId, 'requestReceived', playerId);
}

/** Open to a player who could claim the seat too, since another time needs the host's word. */
export function askForTime(
  update: MatchUpdate,
  {id, category}: Omit<Contender, 'booked'>,
  newId: string,
  startAt: Instant,
): void {
  const {match, now} = update;
  if (startAt === match.startAt) {
    return askToJoin(update, id, newId);
  }
  enforce(mayAskForTime(update, id, now));
  enforce(rangeRefusal(match, category));
  enforce(otherStartRefusal(startAt, match.startAt, now));
  fileRequest(update, id, newId, startAt);
  tell(update, match.hostId, 'timeRequested', id, toIso(startAt));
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

/** `seenStart` is the request's start as the host saw it: the player may have withdrawn and asked for another since. */
export function acceptRequest(
  update: MatchUpdate,
  actorId: string,
  pairing: Pairing,
  seenStart?: Instant | null,
): void {
  const request = requestToAnswer(update, actorId, pairing.joiner.id);
  enforce(
    seenStart === undefined || seenStart === request.startAt
      ? null
      : 'requestChanged',
  );
  takeSeat(update, pairing, actorId, request.startAt);
  request.state = 'accepted';
  endPendingRequests(update, 'seatFilled', 'seatFilled');
  addToStory(update, 'accepted', actorId);
  tellMatchIsOn(update, request.playerId, request.createdAt, 'requestAccepted');
}
