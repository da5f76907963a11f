import {
  actionsFor,
  answeringActions,
  askedPlayer,
  average,
  awaitingFrom,
  hasStarted,
  isSettled,
  lateCancelFrom,
  orRefuse,
  otherPlayer,
  pendingRequests,
  plays,
  requestOf,
  resultAppealOf,
  scoreOf,
  sectionOf,
  seesOpponent,
  stillOnDueAt,
  targetOf,
  toIso,
  toIsoOrNull,
  type Instant,
  type JoinRequest,
  type Match,
  type MatchDetail,
  type MatchEntry,
  type NoShow,
  type NoShowEntry,
  type PlayerSummary,
  type RequestEntry,
  type Result,
  type Score,
  type ScoreView,
  type WholeMatch,
} from '@steka/core';
import {pick} from 'es-toolkit';
import {toHallSummary, type HallSummaryRow} from '../tables/hallSummary.ts';
import {toPlayerSummary, type SummaryRow} from '../players/summary.ts';
import type {LoadedMatch} from './load.ts';

export function toJoinRequest(request: RequestEntry): JoinRequest {
  return {
    ...pick(request, [
      'id',
      'matchId',
      'playerId',
      'state',
      'ending',
      'remindedCount',
    ]),
    startAt: toIsoOrNull(request.startAt),
    createdAt: toIso(request.createdAt),
  };
}

export function toScore(stored: Score): ScoreView {
  const averageOf = (points: number) =>
    stored.innings ? average(points, stored.innings) : null;
  return {
    ...scoreOf(stored),
    averageHost: averageOf(stored.scoreHost),
    averageOpp: averageOf(stored.scoreOpp),
  };
}

/** Whether the viewer may read what this player wrote for the moderators, which is not screened. */
type ReadsWordsOf = (authorId: string | null) => boolean;

function toResult(
  {match, result}: WholeMatch,
  readsWordsOf: ReadsWordsOf = () => false,
): Result | null {
  if (!result) {
    return null;
  }
  const {reporterId, state, disputeReason, counter} = result;
  return {
    ...toScore(result),
    ...pick(result, ['matchId', 'reporterId', 'state']),
    version: match.resultVersion,
    reportedAt: toIso(result.reportedAt),
    dueAt: toIsoOrNull(result.dueAt),
    dispute:
      state === 'disputed'
        ? {
            reason: readsWordsOf(otherPlayer(match, reporterId))
              ? disputeReason
              : null,
            counter: counter && toScore(counter),
          }
        : null,
  };
}

function toNoShow(noShow: NoShowEntry, withText: boolean): NoShow {
  return {
    ...pick(noShow, ['reporterId', 'accusedId', 'state', 'appealed']),
    reportedAt: toIso(noShow.reportedAt),
    dueAt: toIsoOrNull(noShow.dueAt),
    appealUntil: toIsoOrNull(noShow.appealUntil),
    contestText: withText ? noShow.contestText : null,
  };
}

const rowOf = ({people}: LoadedMatch, playerId: string): SummaryRow =>
  orRefuse(
    people.find(({id}) => id === playerId),
    'serverError',
  );

/** A blocked opponent keeps their name only while a started match is being settled. */
function personOf(loaded: LoadedMatch, playerId: string): PlayerSummary {
  const hidden =
    loaded.hiddenIds.includes(playerId) &&
    (!hasStarted(loaded.match) || isSettled(loaded));
  return toPlayerSummary(rowOf(loaded, playerId), hidden);
}

/** All that a feed card is made from. The feed keeps a card for as long as these three rows are unchanged. */
export interface CardRows {
  match: MatchEntry;
  host: SummaryRow;
  hall: HallSummaryRow;
}

/** The match as everyone sees it while its seat is free. */
export function toCard({match, host, hall}: CardRows): Omit<Match, 'asked'> {
  return {
    ...pick(match, [
      'id',
      'revision',
      'hostId',
      'discipline',
      'game',
      'hallId',
      'note',
      'mode',
      'catMin',
      'catMax',
      'tablePayer',
      'beginnersWelcome',
      'state',
      'hostBooked',
      'source',
    ]),
    ...targetOf(match),
    startAt: toIso(match.startAt),
    createdAt: toIso(match.createdAt),
    live: match.liveUntil !== null,
    liveUntil: toIsoOrNull(match.liveUntil),
    hall: toHallSummary(hall),
    host: toPlayerSummary(host),
    opponentId: null,
    opponent: null,
    result: null,
  };
}

export function cardRowsOf(loaded: LoadedMatch): CardRows {
  const {match, hall} = loaded;
  return {match, hall, host: rowOf(loaded, match.hostId)};
}

function seatOf(
  loaded: LoadedMatch,
): Pick<Match, 'opponentId' | 'opponent' | 'result'> {
  const {opponentId} = loaded.match;
  return {
    opponentId,
    opponent: opponentId ? personOf(loaded, opponentId) : null,
    // Others see a result only once it is confirmed.
    result: loaded.result?.state === 'confirmed' ? toResult(loaded) : null,
  };
}

export function toMatch(loaded: LoadedMatch, viewerId: string | null): Match {
  return {
    ...toCard(cardRowsOf(loaded)),
    ...(seesOpponent(loaded.match, viewerId) && seatOf(loaded)),
    host: personOf(loaded, loaded.match.hostId),
    asked: requestOf(loaded, viewerId)?.state === 'pending',
  };
}

/** A block reads the same as a deleted account here too. */
export const hasNobodyToRate = ({hiddenIds, people}: LoadedMatch): boolean =>
  hiddenIds.length > 0 || people.some(({deleted}) => deleted);

const outsiders = {
  stillOnAt: null,
  stillOn: null,
  proposal: null,
  messages: [],
  story: [],
  noShows: [],
  resultAppeal: null,
  withModerators: false,
  decision: null,
} satisfies Partial<MatchDetail>;

/** What only the two players and the moderators may know. */
function insiders(
  whole: WholeMatch,
  readsWordsOf: ReadsWordsOf,
): Pick<MatchDetail, keyof typeof outsiders | 'result' | 'ending'> {
  const {match} = whole;
  const {stillOn, proposal, decision} = match;
  const appeal = resultAppealOf(whole);
  return {
    result: toResult(whole, readsWordsOf),
    ending: match.ending,
    stillOnAt: toIsoOrNull(stillOnDueAt(match)),
    stillOn: stillOn && {
      kind: stillOn.kind,
      playerId: askedPlayer(match),
      askedAt: toIso(stillOn.askedAt),
      releaseAt: toIsoOrNull(stillOn.releaseAt),
      confirmedAt: toIsoOrNull(stillOn.confirmedAt),
    },
    proposal: proposal && {
      byId: proposal.byId,
      startAt: toIso(proposal.startAt),
    },
    messages: match.messages.map(({senderId, code, sentAt}) => ({
      senderId,
      code,
      sentAt: toIso(sentAt),
    })),
    story: match.story.map(({kind, actorId, at}) => ({
      kind,
      actorId,
      at: toIso(at),
    })),
    noShows: whole.noShows.map(noShow =>
      toNoShow(noShow, readsWordsOf(noShow.accusedId)),
    ),
    resultAppeal: appeal && {
      playerId: appeal.playerId,
      until: toIsoOrNull(appeal.until),
      reason: readsWordsOf(appeal.playerId)
        ? (whole.result?.disputeReason ?? null)
        : null,
    },
    withModerators: match.caseOpenedAt !== null,
    decision: decision && {
      outcome: decision.outcome,
      reason: decision.reason,
      at: toIso(decision.at),
    },
  };
}

export function toMatchDetail(
  loaded: LoadedMatch,
  viewerId: string | null,
  now: Instant,
): MatchDetail {
  const {match} = loaded;
  const request = requestOf(loaded, viewerId);
  const rating = loaded.ratings.find(({raterId}) => raterId === viewerId);
  const wanted = viewerId ? awaitingFrom(loaded, viewerId, now) : null;
  const awaiting =
    loaded.viewerSuspended && wanted?.kind === 'report' ? null : wanted;
  return {
    ...toMatch(loaded, viewerId),
    ...(plays(match, viewerId)
      ? insiders(loaded, authorId => authorId === viewerId)
      : {...outsiders, ending: hasStarted(match) ? null : match.ending}),
    section: plays(match, viewerId) ? sectionOf(match) : null,
    hallRetired: match.hallRetired,
    challenged: match.challengedId
      ? personOf(loaded, match.challengedId)
      : null,
    // A guest is offered what a stranger could do, and signs in to do it.
    actions: actionsFor(loaded, viewerId ?? 'guest', now)
      .filter(
        action => !loaded.viewerSuspended || answeringActions.includes(action),
      )
      .filter(action => action !== 'rate' || !hasNobodyToRate(loaded)),
    awaiting: awaiting && {
      kind: awaiting.kind,
      until: toIsoOrNull(awaiting.until),
    },
    lateCancelFrom: plays(match, viewerId)
      ? toIsoOrNull(lateCancelFrom(match, viewerId))
      : null,
    myRequest: request ? toJoinRequest(request) : null,
    pendingRequests:
      viewerId === match.hostId ? pendingRequests(loaded).length : 0,
    myRating: rating
      ? {stars: rating.stars, tags: rating.tags, comment: rating.comment}
      : null,
  };
}

export function toStaffMatchDetail(
  loaded: LoadedMatch,
  now: Instant,
): MatchDetail {
  return {
    ...toMatchDetail(loaded, null, now),
    ...seatOf(loaded),
    ...insiders(loaded, () => true),
    actions: [],
  };
}
