import type {Me} from '@steka/core';
import {useAppSelector} from './hooks';

/** The signed-in player, or null for a guest. */
export function useMe(): Me | null {
  return useAppSelector(state => state.account.me);
}
