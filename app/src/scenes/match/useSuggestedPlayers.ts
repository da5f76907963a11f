import {useRead} from '@steka/client';
import type {MatchDetail, SuggestedPlayer} from '@steka/core';

/** None while they load or if that fails: the post stands without them. */
export function useSuggestedPlayers({
  hall,
  discipline,
}: MatchDetail): SuggestedPlayer[] {
  return (
    useRead('suggestedPlayers', {cityId: hall.cityId, discipline}).data
      ?.items ?? []
  );
}
