import {enforce} from '../refusals/index.ts';
import {withoutPerson, type Person} from '../text/withoutPerson.ts';
import {orRefuse, otherPlayer, type MatchUpdate} from './update.ts';

/** Removes what a deleted player wrote in a match, and their name from what others wrote. The match stays, for their opponent's sake. */
export function forgetPlayer(
  {match, result, noShows, ratings}: MatchUpdate,
  playerId: string,
  person: Person,
): void {
  const leftOf = (
    text: string | null,
    authorId: string | null,
  ): string | null =>
    authorId === playerId ? null : text && withoutPerson(text, person);
  match.note = leftOf(match.note, match.hostId);
  // The target says what the opponent won or lost, whoever typed it.
  match.targetText &&= withoutPerson(match.targetText, person);
  if (match.decision) {
    match.decision.reason = withoutPerson(match.decision.reason, person);
  }
  for (const said of [result, match.decision?.claims]) {
    if (said) {
      said.disputeReason = leftOf(
        said.disputeReason,
        otherPlayer(match, said.reporterId),
      );
    }
  }
  for (const noShow of noShows) {
    noShow.contestText = leftOf(noShow.contestText, noShow.accusedId);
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
