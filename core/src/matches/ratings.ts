import type {RatingInput} from '../contract/results.ts';
import {enforce} from '../refusals/index.ts';
import {windows} from '../time/windows.ts';
import type {Decision, StoryEntry, WholeMatch} from './wholeMatch.ts';
import {forPlayers, orRefuse, otherPlayer, type MatchUpdate} from './update.ts';

/** Only such a match enters statistics and records. */
export function countsInRecord({match, result}: WholeMatch): boolean {
  return match.state === 'completed' && result?.state === 'confirmed';
}

export const mayRate = forPlayers((whole, playerId, now) => {
  if (whole.ratings.some(rating => rating.raterId === playerId)) {
    return 'alreadyRated';
  }
  return countsInRecord(whole) &&
    now <= (whole.result?.confirmedAt ?? 0) + windows.rate
    ? null
    : 'notRateable';
});

interface Settled {
  story: Pick<StoryEntry, 'kind'>[];
  result: {reporterId: string} | null;
  decision: Pick<Decision, 'outcome'> | null;
}

/** Only a player who reported or confirmed the result by hand gets a comment: a stranger cannot put one on a silent player's card. */
export function takesComment(
  {story, result, decision}: Settled,
  playerId: string,
): boolean {
  const bothAgreed = story.some(({kind}) => kind === 'confirmed');
  return (
    bothAgreed ||
    (result?.reporterId === playerId && decision?.outcome !== 'correct')
  );
}

/** What a block does to the pair's ratings. */
export function withholdWaitingComments({ratings}: MatchUpdate): void {
  for (const rating of ratings.filter(({revealed}) => !revealed)) {
    rating.commentWithheld = true;
  }
}

export function rateOpponent(
  update: MatchUpdate,
  raterId: string,
  {stars, tags, comment}: RatingInput,
): void {
  const {match, result, ratings, now} = update;
  enforce(mayRate(update, raterId, now));
  const rateeId = orRefuse(otherPlayer(match, raterId), 'notRateable');
  ratings.push({
    matchId: match.id,
    raterId,
    rateeId,
    stars,
    tags: [...new Set(tags)],
    comment: comment || null,
    ratedAt: now,
    revealed: false,
    commentWithheld: !takesComment({...match, result}, rateeId),
  });
  if (ratings.length === 2) {
    for (const rating of ratings) {
      rating.revealed = true;
    }
  }
}
