import {useRead, type Loading, type Read} from '@steka/client';
import type {
  MatchDetail,
  PlayerCard,
  PlayerSummary,
  RequestCard,
  SuggestedPlayer,
} from '@steka/core';
import {useParams} from 'navigation/hooks';

export function useMatchRead(): Read<MatchDetail> {
  return useRead('match', {id: useParams('Match').id});
}

export function usePendingRequests(
  id: string,
): Loading & {pending: RequestCard[]} {
  const {data, ...loading} = useRead('matchRequests', {id});
  const pending = data?.items.filter(({state}) => state === 'pending') ?? [];
  return {...loading, pending};
}

export function useCardOf({id, former}: PlayerSummary): PlayerCard | undefined {
  return useRead('player', {id}, {skip: former}).data;
}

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
