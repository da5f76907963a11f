import {useRead, type Read} from '@steka/client';
import type {PlayerCard} from '@steka/core';
import {useMe} from 'data/account';

export function useMyCard(): Read<PlayerCard> {
  const me = useMe();
  return useRead('player', {id: me?.id ?? ''}, {skip: !me});
}
