import type {Read} from '@steka/client';
import type {PlayerCard} from '@steka/core';
import {useMe} from 'data/account';
import {useMyCard} from 'parts/PlayerRecord/useMyCard';

export function useProfile(): {signedIn: boolean; card: Read<PlayerCard>} {
  return {signedIn: useMe() !== null, card: useMyCard()};
}
