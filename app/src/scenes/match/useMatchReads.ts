import {useRead, type Loading, type Read} from '@steka/client';
import type {
  MatchDetail,
  PlayerCard,
  PlayerSummary,
  RequestCard,
} from '@steka/core';
import {useParams} from 'navigation/hooks';

export function useMatchRead(): Read<MatchDetail> {
  return useRead('match', {id: useParams('Match').id});
}

export function usePendingRequests(
  id: string,
): Loading & {pending: RequestCard[]} {
  const {data, ...loading} = useRead('matchRequests', {id});
  return {
    ...loading,
    pending: data?.items.filter(({state}) => state === 'pending') ?? [],
  };
}

export function useCardOf({id, former}: PlayerSummary): PlayerCard | undefined {
  return useRead('player', {id}, {skip: former}).data;
}
