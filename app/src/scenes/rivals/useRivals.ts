import type {Rival} from '@steka/core';
import {usePages, type Pages} from 'data/reads';

export function useRivals(): Pages<Rival> {
  return usePages('myRivals', {});
}
