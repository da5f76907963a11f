import {useRead} from '@steka/client';
import type {Hall} from '@steka/core';

/** From the directory, which the phone keeps. */
export function useHall(hallId: string | undefined): Hall | undefined {
  return useRead('halls', {}).data?.items.find(({id}) => id === hallId);
}
