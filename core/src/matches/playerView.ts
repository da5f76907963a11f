// A match from one player's side: what they see, what they may do, and where it stands in their lists.
import {matchActions, type MatchAction} from '../terms/matches.ts';
import type {Instant} from '../time/durations.ts';
import {
  isOn,
  mayAnswerStillOn,
  mayMessage,
  maySayYesEarly,
} from './beforeTheGame.ts';
import {mayAppealResult} from './appeals.ts';
import {mayCancel} from './cancelling.ts';
import {mayAmendDispute} from './disputes.ts';
import type {MatchEntry, WholeMatch} from './wholeMatch.ts';
import {
  liveNoShows,
  mayContestNoShow,
  mayReportNoShow,
  mayWithdrawNoShow,
  noShowAgainst,
} from './noShows.ts';
import {mayClaim} from './claiming.ts';
import {mayEdit} from './posting.ts';
import {mayAcceptMove, mayDeclineMove, mayProposeMove} from './proposals.ts';
import {countsInRecord, mayRate} from './ratings.ts';
import {mayAsk, mayAskForTime, mayWithdrawRequest} from './requests.ts';
import {
  mayAcceptCounter,
  mayAnswerResult,
  mayReport,
  mayWithdrawResult,
} from './results.ts';
import {plays, type Guard} from './update.ts';

const guards: Record<MatchAction, Guard> = {
  edit: mayEdit,
  cancel: mayCancel,
  request: mayAsk,
  withdrawRequest: mayWithdrawRequest,
  askForTime: mayAskForTime,
  claim: mayClaim,
  proposeMove: mayProposeMove,
  acceptMove: mayAcceptMove,
  declineMove: mayDeclineMove,
  answerStillOn: mayAnswerStillOn,
  sayYesEarly: maySayYesEarly,
  message: mayMessage,
  report: mayReport,
  withdrawResult: mayWithdrawResult,
  confirm: mayAnswerResult,
  dispute: mayAnswerResult,
  amendDispute: mayAmendDispute,
  acceptCounter: mayAcceptCounter,
  appealResult: mayAppealResult,
  reportNoShow: mayReportNoShow,
  withdrawNoShow: mayWithdrawNoShow,
  contestNoShow: mayContestNoShow,
  rate: mayRate,
};

/** A suspended player can still answer what is said of them. */
export const answeringActions: MatchAction[] = [
  'confirm',
  'dispute',
  'amendDispute',
  'acceptCounter',
  'appealResult',
  'contestNoShow',
];

/** What only has to wait for its hour is offered already, so that an open screen need not be told when that comes. */
export function actionsFor(
  whole: WholeMatch,
  playerId: string,
  now: Instant,
): MatchAction[] {
  return matchActions.filter(action =>
    [null, 'noShowTooEarly', 'yesTooEarly'].includes(
      guards[action](whole, playerId, now),
    ),
  );
}

export interface Awaiting {
  kind:
    'stillOn' | 'proposal' | 'result' | 'counterScore' | 'noShow' | 'report';
  until: Instant | null;
}

export function awaitingFrom(
  whole: WholeMatch,
  playerId: string,
  now: Instant,
): Awaiting | null {
  const {match, result} = whole;
  const accusation = noShowAgainst(whole, playerId);
  if (accusation?.state === 'open') {
    return {kind: 'noShow', until: accusation.dueAt};
  }
  if (!mayAnswerResult(whole, playerId, now)) {
    return {kind: 'result', until: result?.dueAt ?? null};
  }
  if (!mayAcceptCounter(whole, playerId, now)) {
    return {kind: 'counterScore', until: null};
  }
  if (match.state === 'confirmed') {
    if (!mayAnswerStillOn(whole, playerId, now)) {
      return {kind: 'stillOn', until: match.stillOn?.releaseAt ?? null};
    }
    return mayAcceptMove(whole, playerId, now)
      ? null
      : {kind: 'proposal', until: null};
  }
  return plays(match, playerId) &&
    isOn(whole) &&
    liveNoShows(whole).length === 0
    ? {kind: 'report', until: match.reportBy}
    : null;
}

export function hasStarted({reportBy, source}: MatchEntry): boolean {
  return reportBy !== null || source === 'logged';
}

export function isSettled(whole: WholeMatch): boolean {
  const {match} = whole;
  const over = countsInRecord(whole) || match.ending !== null;
  return over && match.caseOpenedAt === null && liveNoShows(whole).length === 0;
}

export function inFeed({
  state,
  mode,
  hostBooked,
}: Pick<MatchEntry, 'state' | 'mode' | 'hostBooked'>): boolean {
  return state === 'open' && mode !== 'direct' && !hostBooked;
}

/** Until its result counts, an onlooker sees only that the seat is taken. */
export function seesOpponent(
  match: MatchEntry,
  viewerId: string | null,
): boolean {
  return plays(match, viewerId) || match.state === 'completed';
}

/** `hiddenIds` are those of the match's players whom a block hides from the viewer. */
export function maySee(
  match: MatchEntry,
  viewerId: string | null,
  hiddenIds: string[],
): boolean {
  const direct = match.mode === 'direct';
  if (
    direct &&
    !plays(match, viewerId) &&
    (viewerId === null || viewerId !== match.challengedId)
  ) {
    return false;
  }
  // Nobody escapes a loss or a no-show by blocking, and a host keeps sight of their own public post.
  const keepsSight =
    plays(match, viewerId) &&
    (hasStarted(match) || (viewerId === match.hostId && !direct));
  // Or a block would tell an onlooker who took the seat.
  const shown = hiddenIds.filter(
    id => id !== match.opponentId || seesOpponent(match, viewerId),
  );
  return shown.length === 0 || keepsSight;
}

export function sectionOf({
  state,
  source,
  reportBy,
}: MatchEntry): 'upcoming' | 'history' | null {
  if (state === 'cancelled' || state === 'expired') {
    return reportBy === null ? null : 'history';
  }
  return state === 'completed' || source === 'logged' ? 'history' : 'upcoming';
}

function outcomeFor(
  whole: WholeMatch,
  playerId: string,
): 'win' | 'draw' | 'loss' | null {
  if (!countsInRecord(whole)) {
    return null;
  }
  const winnerId = whole.result?.winnerId;
  return winnerId ? (winnerId === playerId ? 'win' : 'loss') : 'draw';
}

export interface MatchSide extends Pick<
  MatchEntry,
  'discipline' | 'hallId' | 'startAt' | 'opponentId'
> {
  matchId: string;
  playerId: string;
  section: ReturnType<typeof sectionOf>;
  booked: boolean;
  awaiting: boolean;
  outcome: ReturnType<typeof outcomeFor>;
}

/** The host's side, and the opponent's if there is one. */
export function sidesOf(whole: WholeMatch, now: Instant): MatchSide[] {
  const {id, hostId, opponentId, discipline, hallId, startAt} = whole.match;
  const side = (playerId: string, otherId: string | null): MatchSide => ({
    matchId: id,
    playerId,
    opponentId: otherId,
    discipline,
    hallId,
    startAt,
    section: sectionOf(whole.match),
    // A withdrawn result does not book the time again: a rematch may have taken it since.
    booked: isOn(whole) && whole.match.resultVersion === 0,
    awaiting: awaitingFrom(whole, playerId, now) !== null,
    outcome: outcomeFor(whole, playerId),
  });
  return opponentId
    ? [side(hostId, opponentId), side(opponentId, hostId)]
    : [side(hostId, null)];
}
