import type {ScoreInput} from '../terms/scores.ts';
import {enforce, type RefusalCode} from '../refusals/index.ts';
import {limits} from '../terms/limits.ts';
import type {StoryKind} from '../terms/matches.ts';
import {windows} from '../time/windows.ts';
import {cancelMatch} from './cancelling.ts';
import type {WholeMatch, ResultEntry, Score} from './wholeMatch.ts';
import {callOffNoShows, leaveTimeToReport, liveNoShows} from './noShows.ts';
import {
  agreedScore,
  checkedScore,
  isSameScore,
  notPlayed,
  scoreOf,
} from './scores.ts';
import {
  end,
  enter,
  forPlayers,
  liesAhead,
  orRefuse,
  addToStory,
  otherPlayer,
  tell,
  tellOther,
  type MatchUpdate,
} from './update.ts';

export const standing = (update: MatchUpdate): ResultEntry =>
  orRefuse(update.result, 'noPendingResult');

/** Puts a score on the match as a new version, waiting for an answer. */
export function enterScore(
  update: MatchUpdate,
  reporterId: string,
  score: Score,
): void {
  const {match, now} = update;
  match.resultVersion += 1;
  update.result = {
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

/** Makes `score` final, which ends every no-show report. */
export function settle(update: MatchUpdate, score: Score): void {
  const result = standing(update);
  Object.assign(result, scoreOf(score), {
    state: 'confirmed',
    confirmedAt: result.confirmedAt ?? update.now,
    dueAt: null,
    counter: null,
  });
  if (!score.played) {
    callOffNoShows(update);
    if (!update.match.ending) {
      end(update, 'notPlayed');
    }
    return;
  }
  enter(update, 'completed');
  update.match.ending = null;
  update.match.liveUntil = null;
  for (const noShow of liveNoShows(update)) {
    noShow.state = 'overturned';
  }
}

const confirmedNotice = (score: Score) =>
  score.played ? 'resultConfirmed' : 'notPlayedConfirmed';

export function confirmByHand(
  update: MatchUpdate,
  playerId: string,
  score: Score,
): void {
  addToStory(update, 'confirmed', playerId);
  settle(update, score);
  tellOther(update, playerId, confirmedNotice(score));
}

export function confirmByClock(update: MatchUpdate): void {
  const result = standing(update);
  addToStory(update, 'autoConfirmed');
  settle(update, result);
  const silentId = otherPlayer(update.match, result.reporterId);
  tell(update, result.reporterId, confirmedNotice(result));
  tell(update, silentId, confirmedNotice(result), null, 'silence');
}

export function remindOfResult(update: MatchUpdate): void {
  const result = standing(update);
  result.reminded = true;
  if (update.now < (result.dueAt ?? 0)) {
    tell(
      update,
      otherPlayer(update.match, result.reporterId),
      'resultReminder',
    );
  }
}

export function openDispute(
  update: MatchUpdate,
  playerId: string,
  reason: string | null,
  counter: Score | null,
): void {
  Object.assign(standing(update), {
    state: 'disputed',
    disputeReason: reason,
    counter,
    dueAt: null,
  });
  enter(update, 'disputed');
  addToStory(update, 'disputed', playerId);
  tellOther(update, playerId, 'resultDisputed');
}

export const mayReport = forPlayers(({match, result}) => {
  if (liesAhead(match)) {
    return 'notStarted';
  }
  if (match.state === 'disputed') {
    return 'underDispute';
  }
  return match.state === 'awaitingResult' || result?.state === 'pending'
    ? null
    : 'matchOver';
});

const changes: StoryKind[] = [
  'corrected',
  'withdrawn',
  'disputeCorrected',
  'disputeWithdrawn',
];

/**
 * Each change of one's word sends a notice that no block hides, so a player has only so many.
 * A report or a dispute itself is never refused: another can only follow a change.
 */
export function limitChanges({match}: WholeMatch, playerId: string): void {
  const max = limits.resultChanges;
  const made = match.story.filter(
    ({kind, actorId}) => actorId === playerId && changes.includes(kind),
  );
  enforce(made.length >= max ? {code: 'tooManyVersions', params: {max}} : null);
}

function report(update: MatchUpdate, playerId: string, score: Score): void {
  const {match, result} = update;
  if (result && result.reporterId !== playerId) {
    const agreed = agreedScore(match, result, score);
    if (agreed) {
      confirmByHand(update, playerId, agreed);
    } else {
      openDispute(update, playerId, null, score);
    }
    return;
  }
  if (isSameScore(result, score)) {
    return;
  }
  if (result) {
    limitChanges(update, playerId);
  }
  enterScore(update, playerId, score);
  addToStory(update, result ? 'corrected' : 'reported', playerId);
  tellOther(
    update,
    playerId,
    !score.played
      ? 'notPlayedReported'
      : result
        ? 'resultCorrected'
        : 'resultReported',
  );
}

export function reportResult(
  update: MatchUpdate,
  playerId: string,
  input: ScoreInput,
): void {
  const {match, result} = update;
  // Reporting the very score that the opponent gave in a dispute is accepting it.
  if (result?.counter && !mayAcceptCounter(update, playerId, update.now)) {
    const agreed = agreedScore(
      match,
      result.counter,
      checkedScore(match, input),
    );
    confirmByHand(update, playerId, orRefuse(agreed, 'underDispute'));
    return;
  }
  enforce(mayReport(update, playerId, update.now));
  report(update, playerId, checkedScore(match, input));
}

export function reportNotPlayed(update: MatchUpdate, playerId: string): void {
  enforce(mayReport(update, playerId, update.now));
  enforce(update.match.source === 'logged' ? 'forbidden' : null);
  report(update, playerId, notPlayed);
}

function pendingRefusal({result}: WholeMatch): RefusalCode | null {
  if (result?.state === 'pending') {
    return null;
  }
  return result?.state === 'disputed' ? 'underDispute' : 'noPendingResult';
}

export const mayWithdrawResult = forPlayers(
  (whole, playerId) =>
    pendingRefusal(whole) ??
    (whole.result?.reporterId === playerId ? null : 'reporterOnly'),
);

export function withdrawResult(update: MatchUpdate, playerId: string): void {
  enforce(mayWithdrawResult(update, playerId, update.now));
  if (update.match.source === 'logged') {
    cancelMatch(update, playerId);
    return;
  }
  limitChanges(update, playerId);
  update.result = null;
  leaveTimeToReport(update);
  addToStory(update, 'withdrawn', playerId);
  tellOther(update, playerId, 'resultWithdrawn');
}

export const mayAnswerResult = forPlayers(
  (whole, playerId) =>
    pendingRefusal(whole) ??
    (whole.result?.reporterId === playerId ? 'ownReport' : null),
);

export function resultAsSeen(
  update: MatchUpdate,
  playerId: string,
  version: number,
): ResultEntry {
  enforce(mayAnswerResult(update, playerId, update.now));
  enforce(version === update.match.resultVersion ? null : 'resultChanged');
  return standing(update);
}

export function confirmResult(
  update: MatchUpdate,
  playerId: string,
  version: number,
): void {
  confirmByHand(update, playerId, resultAsSeen(update, playerId, version));
}

export const mayAcceptCounter = forPlayers(({result}, playerId) => {
  if (result?.state !== 'disputed' || !result.counter) {
    return 'noCounterScore';
  }
  return result.reporterId === playerId ? null : 'reporterOnly';
});

export function acceptCounterScore(
  update: MatchUpdate,
  playerId: string,
  {version = update.match.resultVersion}: {version?: number} = {},
): void {
  enforce(mayAcceptCounter(update, playerId, update.now));
  enforce(version === update.match.resultVersion ? null : 'resultChanged');
  confirmByHand(
    update,
    playerId,
    orRefuse(standing(update).counter, 'noCounterScore'),
  );
}
