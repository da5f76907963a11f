import type {PlayerCard} from '@steka/core';
import {useMe} from 'data/account';
import {useRead, type Read} from 'data/reads';

export function useMyCard(): Read<PlayerCard> {
  const me = useMe();
  return useRead('player', {id: me?.id ?? ''}, {skip: !me});
}
