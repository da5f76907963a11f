import type {ScoreInput} from '../contract/scores.ts';
import {enforce, type RefusalCode} from '../refusals/index.ts';
import {limits} from '../terms/limits.ts';
import {windows} from '../time/windows.ts';
import {cancelMatch} from './cancelling.ts';
import type {MatchFile, ResultEntry, Score} from './file.ts';
import {leaveTimeToReport, liveNoShows} from './noShows.ts';
import {agreedScore, checkedScore, notPlayed, scoreOf} from './scores.ts';
import {
  end,
  enter,
  forPlayers,
  found,
  note,
  otherPlayer,
  tell,
  tellBoth,
  tellOther,
  type Turn,
} from './turn.ts';

const standing = (turn: Turn): ResultEntry =>
  found(turn.result, 'noPendingResult');

/** Puts a score on the match as a new version, waiting for an answer. */
export function enterScore(turn: Turn, reporterId: string, score: Score): void {
  const {match, now} = turn;
  match.resultVersion += 1;
  turn.result = {
    ...score,
    matchId: match.id,
    reporterId,
    state: 'pending',
    reportedAt: now,
    confirmedAt: null,
    disputeReason: null,
    counter: null,
    dueAt:
      match.source === 'logged'
        ? match.createdAt + windows.logLapse
        : now + windows.answer,
    reminded: false,
  };
}

/** Makes `score` final. A match that was played ends every no-show report; "We didn't play" ends none. */
export function settle(turn: Turn, score: Score): void {
  const result = standing(turn);
  Object.assign(result, scoreOf(score), {
    state: 'confirmed',
    confirmedAt: result.confirmedAt ?? turn.now,
    dueAt: null,
    counter: null,
  });
  if (!score.played) {
    end(turn, 'notPlayed');
    return;
  }
  enter(turn, 'completed');
  turn.match.liveUntil = null;
  for (const noShow of liveNoShows(turn)) {
    noShow.state = 'overturned';
  }
}

const confirmedNotice = (score: Score) =>
  score.played ? 'resultConfirmed' : 'notPlayedConfirmed';

function confirmByHand(turn: Turn, playerId: string, score: Score): void {
  note(turn, 'confirmed', playerId);
  settle(turn, score);
  tellOther(turn, playerId, confirmedNotice(score));
}

export function confirmByClock(turn: Turn): void {
  const result = standing(turn);
  note(turn, 'autoConfirmed');
  settle(turn, result);
  tellBoth(turn, confirmedNotice(result));
}

export function remindOfResult(turn: Turn): void {
  const result = standing(turn);
  result.reminded = true;
  if (turn.now < (result.dueAt ?? 0)) {
    tell(turn, otherPlayer(turn.match, result.reporterId), 'resultReminder');
  }
}

function openDispute(
  turn: Turn,
  playerId: string,
  reason: string | null,
  counter: Score | null,
): void {
  Object.assign(standing(turn), {
    state: 'disputed',
    disputeReason: reason,
    counter,
    dueAt: null,
  });
  enter(turn, 'disputed');
  note(turn, 'disputed', playerId);
  tellOther(turn, playerId, 'resultDisputed');
}

export const mayReport = forPlayers(({match, result}) => {
  if (match.state === 'open' || match.state === 'confirmed') {
    return 'notStarted';
  }
  if (match.state === 'disputed') {
    return 'underDispute';
  }
  return match.state === 'awaitingResult' || result?.state === 'pending'
    ? null
    : 'matchOver';
});

function report(turn: Turn, playerId: string, score: Score): void {
  const {match, result} = turn;
  if (result && result.reporterId !== playerId) {
    const agreed = agreedScore(match, result, score);
    if (agreed) {
      confirmByHand(turn, playerId, agreed);
    } else {
      openDispute(turn, playerId, null, score);
    }
    return;
  }
  const earlier = match.story.filter(
    ({kind, actorId}) =>
      actorId === playerId && (kind === 'reported' || kind === 'corrected'),
  );
  enforce(earlier.length >= limits.resultVersions ? 'tooManyVersions' : null);
  enterScore(turn, playerId, score);
  note(turn, result ? 'corrected' : 'reported', playerId);
  tellOther(
    turn,
    playerId,
    !score.played
      ? 'notPlayedReported'
      : result
        ? 'resultCorrected'
        : 'resultReported',
  );
}

export function reportResult(
  turn: Turn,
  playerId: string,
  input: ScoreInput,
): void {
  const {match, result} = turn;
  // Reporting the very score that the opponent gave in a dispute is accepting it.
  if (result?.counter && !mayAcceptCounter(turn, playerId, turn.now)) {
    const agreed = agreedScore(
      match,
      result.counter,
      checkedScore(match, input),
    );
    confirmByHand(turn, playerId, found(agreed, 'underDispute'));
    return;
  }
  enforce(mayReport(turn, playerId, turn.now));
  report(turn, playerId, checkedScore(match, input));
}

export function reportNotPlayed(turn: Turn, playerId: string): void {
  enforce(mayReport(turn, playerId, turn.now));
  enforce(turn.match.source === 'logged' ? 'forbidden' : null);
  report(turn, playerId, notPlayed);
}

function pendingRefusal({result}: MatchFile): RefusalCode | null {
  if (result?.state === 'pending') {
    return null;
  }
  return result?.state === 'disputed' ? 'underDispute' : 'noPendingResult';
}

export const mayWithdrawResult = forPlayers(
  (file, playerId) =>
    pendingRefusal(file) ??
    (file.result?.reporterId === playerId ? null : 'reporterOnly'),
);

export function withdrawResult(turn: Turn, playerId: string): void {
  enforce(mayWithdrawResult(turn, playerId, turn.now));
  if (turn.match.source === 'logged') {
    cancelMatch(turn, playerId);
    return;
  }
  turn.result = null;
  leaveTimeToReport(turn);
  note(turn, 'withdrawn', playerId);
  tellOther(turn, playerId, 'resultWithdrawn');
}

export const mayAnswerResult = forPlayers(
  (file, playerId) =>
    pendingRefusal(file) ??
    (file.result?.reporterId === playerId ? 'ownReport' : null),
);

function resultAsSeen(
  turn: Turn,
  playerId: string,
  version: number,
): ResultEntry {
  enforce(mayAnswerResult(turn, playerId, turn.now));
  enforce(version === turn.match.resultVersion ? null : 'resultChanged');
  return standing(turn);
}

export function confirmResult(
  turn: Turn,
  playerId: string,
  version: number,
): void {
  confirmByHand(turn, playerId, resultAsSeen(turn, playerId, version));
}

export function disputeResult(
  turn: Turn,
  playerId: string,
  dispute: {version: number; reason: string; counter?: ScoreInput},
): void {
  const result = resultAsSeen(turn, playerId, dispute.version);
  const counter = dispute.counter
    ? checkedScore(turn.match, dispute.counter)
    : null;
  const repeats =
    counter && JSON.stringify(counter) === JSON.stringify(scoreOf(result));
  enforce(repeats ? {code: 'sameScore', field: 'counter'} : null);
  openDispute(turn, playerId, dispute.reason, counter);
}

export const mayAcceptCounter = forPlayers(({result}, playerId) => {
  if (result?.state !== 'disputed' || !result.counter) {
    return 'noCounterScore';
  }
  return result.reporterId === playerId ? null : 'reporterOnly';
});

export function acceptCounterScore(turn: Turn, playerId: string): void {
  enforce(mayAcceptCounter(turn, playerId, turn.now));
  confirmByHand(
    turn,
    playerId,
    found(standing(turn).counter, 'noCounterScore'),
  );
}
