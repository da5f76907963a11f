import {usePages} from '@steka/client';
import {startsClash, type Instant} from '@steka/core';

/** The start of one of the player's own matches, other than `matchId`, that is too near this one to play both. */
export function useOwnClash(
  startAt: Instant | null,
  matchId?: string,
): string | undefined {
  return usePages('myMatches', {section: 'upcoming'}).items.find(
    other =>
      other.id !== matchId &&
      other.opponent &&
      !other.result &&
      startAt !== null &&
      startsClash(Date.parse(other.startAt), startAt),
  )?.startAt;
}
