import type {RatingInput} from '../contract/results.ts';
import {enforce} from '../refusals/index.ts';
import {windows} from '../time/windows.ts';
import type {MatchFile} from './file.ts';
import {forPlayers, found, otherPlayer, type Turn} from './turn.ts';

/** Only such a match enters statistics and records. */
export function counts({match, result}: MatchFile): boolean {
  return match.state === 'completed' && result?.state === 'confirmed';
}

export const mayRate = forPlayers((file, playerId, now) => {
  if (file.ratings.some(rating => rating.raterId === playerId)) {
    return 'alreadyRated';
  }
  return counts(file) && now <= (file.result?.confirmedAt ?? 0) + windows.rate
    ? null
    : 'notRateable';
});

export function rateOpponent(
  turn: Turn,
  raterId: string,
  {stars, tags, comment}: RatingInput,
): void {
  const {match, ratings, now} = turn;
  enforce(mayRate(turn, raterId, now));
  ratings.push({
    matchId: match.id,
    raterId,
    rateeId: found(otherPlayer(match, raterId), 'notRateable'),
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
