import {enforce} from '../refusals/index.ts';
import {startsClash} from '../rules/post.ts';
import {limits} from '../terms/limits.ts';
import type {RequestEnding} from '../terms/matches.ts';
import type {NoticeKind} from '../terms/notices.ts';
import type {Instant} from '../time/durations.ts';
import {windows} from '../time/windows.ts';
import type {MatchFile, RequestEntry} from './file.ts';
import {openRefusal, startIfSeated, takeSeat, type Pairing} from './seat.ts';
import {found, note, tell, type Guard, type Turn} from './turn.ts';

export function requestOf(
  {requests}: MatchFile,
  playerId: string | null,
): RequestEntry | undefined {
  return requests.find(request => request.playerId === playerId);
}

export function pendingRequests({requests}: MatchFile): RequestEntry[] {
  return requests.filter(request => request.state === 'pending');
}

function pendingRequestOf(
  file: MatchFile,
  playerId: string,
): RequestEntry | undefined {
  const request = requestOf(file, playerId);
  return request?.state === 'pending' ? request : undefined;
}

export function endRequest(request: RequestEntry, ending: RequestEnding): void {
  request.state =
    ending === 'player' || ending === 'clash' ? 'withdrawn' : 'declined';
  request.ending = ending;
}

export function endPendingRequests(
  turn: Turn,
  ending: RequestEnding,
  notice: NoticeKind,
): void {
  for (const request of pendingRequests(turn)) {
    endRequest(request, ending);
    tell(turn, request.playerId, notice, turn.match.hostId);
  }
}

/** Ends this player's request, if one is pending, and tells nobody. */
export function dropRequest(
  turn: Turn,
  playerId: string,
  ending: RequestEnding,
): void {
  const request = pendingRequestOf(turn, playerId);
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

export const mayAsk: Guard = (file, playerId) => {
  const {match} = file;
  if (playerId === match.hostId) {
    return 'ownPost';
  }
  const earlier = requestOf(file, playerId);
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
export function askToJoin(turn: Turn, playerId: string, newId: string): void {
  enforce(mayAsk(turn, playerId, turn.now));
  const waiting = {
    state: 'pending',
    ending: null,
    createdAt: turn.now,
    remindedCount: 0,
  } as const;
  const earlier = requestOf(turn, playerId);
  if (earlier) {
    Object.assign(earlier, waiting);
  } else {
    enforce(
      turn.requests.length >= limits.requestsPerMatch ? 'tooManyAskers' : null,
    );
    turn.requests.push({
      id: newId,
      matchId: turn.match.id,
      playerId,
      ...waiting,
    });
  }
  tell(turn, turn.match.hostId, 'requestReceived', playerId);
}

export const mayWithdrawRequest: Guard = (file, playerId) =>
  pendingRequestOf(file, playerId) ? null : 'requestEnded';

export function withdrawRequest(turn: Turn, playerId: string): void {
  enforce(mayWithdrawRequest(turn, playerId, turn.now));
  dropRequest(turn, playerId, 'player');
}

function requestToAnswer(
  turn: Turn,
  actorId: string,
  askerId: string,
): RequestEntry {
  enforce(actorId === turn.match.hostId ? openRefusal(turn.match) : 'hostOnly');
  return found(pendingRequestOf(turn, askerId), 'requestEnded');
}

export function declineRequest(
  turn: Turn,
  actorId: string,
  askerId: string,
): void {
  endRequest(requestToAnswer(turn, actorId, askerId), 'host');
  tell(turn, askerId, 'requestDeclined', actorId);
}

export function acceptRequest(
  turn: Turn,
  actorId: string,
  pairing: Pairing,
): void {
  const {match, now} = turn;
  const request = requestToAnswer(turn, actorId, pairing.joiner.id);
  takeSeat(turn, pairing, actorId);
  request.state = 'accepted';
  endPendingRequests(turn, 'seatFilled', 'seatFilled');
  note(turn, 'accepted', actorId);

  // Someone who asked a while ago may have given up and may never see this.
  const inDoubt =
    now - request.createdAt > windows.staleRequest &&
    match.startAt - now < windows.stillOnLead;
  if (inDoubt) {
    match.stillOn = {
      kind: 'stillComing',
      askedAt: now,
      releaseAt: null,
      confirmedAt: null,
    };
  }
  tell(
    turn,
    request.playerId,
    inDoubt ? 'stillComing' : 'requestAccepted',
    actorId,
  );
}
