import {enforce} from '../refusals/index.ts';
import {orRefuse, otherPlayer, type MatchUpdate} from './update.ts';

const erased = '…';

/**
 * Removes what a deleted player wrote in a match and what was written of them. The match stays, for their opponent's sake.
 * `names` are their email and name, which a moderator may have typed into a reason.
 */
export function forgetPlayer(
  {match, result, noShows, ratings}: MatchUpdate,
  playerId: string,
  names: string[],
): void {
  if (match.hostId === playerId) {
    match.note = null;
    match.targetText &&= erased;
  }
  if (match.decision) {
    match.decision.reason = names.reduce(
      (reason, name) => reason.replaceAll(name, erased),
      match.decision.reason,
    );
  }
  if (result && otherPlayer(match, result.reporterId) === playerId) {
    result.disputeReason = null;
  }
  for (const noShow of noShows.filter(each => each.accusedId === playerId)) {
    noShow.contestText = null;
  }
  for (const rating of ratings) {
    rating.comment = null;
  }
}

export function removeComment({ratings}: MatchUpdate, raterId: string): void {
  const rating = orRefuse(
    ratings.find(each => each.raterId === raterId),
    'notFound',
  );
  enforce(rating.comment === null ? 'alreadyDone' : null);
  rating.comment = null;
}
