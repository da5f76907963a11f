import type {RatingInput} from '../contract/results.ts';
import {enforce} from '../refusals/index.ts';
import {windows} from '../time/windows.ts';
import type {WholeMatch} from './wholeMatch.ts';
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

export function rateOpponent(
  update: MatchUpdate,
  raterId: string,
  {stars, tags, comment}: RatingInput,
): void {
  const {match, ratings, now} = update;
  enforce(mayRate(update, raterId, now));
  ratings.push({
    matchId: match.id,
    raterId,
    rateeId: orRefuse(otherPlayer(match, raterId), 'notRateable'),
    stars,
    tags: [...new Set(tags)],
    comment: comment || null,
    ratedAt: now,
    revealed: false,
  });
  if (ratings.length === 2) {
    for (const rating of ratings) {
      rating.revealed = true;
    }
  }
}
