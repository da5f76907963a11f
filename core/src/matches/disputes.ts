import {enforce} from '../refusals/index.ts';
import type {ScoreInput} from '../terms/scores.ts';
import {windows} from '../time/windows.ts';
import {limitChanges, openDispute, resultAsSeen, standing} from './results.ts';
import {checkedScore, isSameScore} from './scores.ts';
import {
  addToStory,
  enter,
  forPlayers,
  tellOther,
  type MatchUpdate,
} from './update.ts';
import type {Score} from './wholeMatch.ts';

export const mayAmendDispute = forPlayers(({result}, playerId) =>
  result?.state === 'disputed' && result.reporterId !== playerId
    ? null
    : 'noOwnDispute',
);

function correctDispute(
  update: MatchUpdate,
  playerId: string,
  reason: string,
  counter: Score | null,
): void {
  const result = standing(update);
  const newScore = !isSameScore(result.counter, counter);
  if (newScore) {
    // The reporter must not accept a score that they have not seen.
    update.match.resultVersion += 1;
    result.counter = counter;
    tellOther(update, playerId, 'disputeCorrected');
  }
  if (newScore || reason !== result.disputeReason) {
    limitChanges(update, playerId);
    result.disputeReason = reason;
    addToStory(update, 'disputeCorrected', playerId);
  }
}

/** Its author's second dispute is a correction. */
export function disputeResult(
  update: MatchUpdate,
  playerId: string,
  dispute: {version: number; reason: string; counter?: ScoreInput},
): void {
  const corrects = !mayAmendDispute(update, playerId, update.now);
  const result = corrects
    ? standing(update)
    : resultAsSeen(update, playerId, dispute.version);
  const counter = dispute.counter
    ? checkedScore(update.match, dispute.counter)
    : null;
  if (isSameScore(counter, result)) {
    enforce({
      code: corrects ? 'sameScoreInDispute' : 'sameScore',
      field: 'counter',
    });
  }
  (corrects ? correctDispute : openDispute)(
    update,
    playerId,
    dispute.reason,
    counter,
  );
}

/** The result waits for an answer again. Only the first withdrawal gives new time, so that nobody can stall it. */
export function withdrawDispute(update: MatchUpdate, playerId: string): void {
  const {match, now} = update;
  enforce(mayAmendDispute(update, playerId, now));
  limitChanges(update, playerId);
  const result = standing(update);
  const logged = match.source === 'logged';
  const earlier = match.story.find(
    ({kind, at}) => kind === 'disputeWithdrawn' && at >= result.reportedAt,
  );
  Object.assign(result, {
    state: 'pending',
    disputeReason: null,
    counter: null,
    dueAt: Math.max(
      now,
      (earlier?.at ?? now) + windows.answer,
      logged ? match.createdAt + windows.logLapse : 0,
    ),
    reminded: result.reminded && Boolean(earlier),
  });
  match.resultVersion += 1;
  enter(update, logged ? 'completed' : 'awaitingResult');
  addToStory(update, 'disputeWithdrawn', playerId);
  tellOther(update, playerId, 'disputeWithdrawn');
}
