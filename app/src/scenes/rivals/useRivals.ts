import {usePages, type Pages} from '@steka/client';
import type {Rival} from '@steka/core';

export function useRivals(): Pages<Rival> {
  return usePages('myRivals', {});
}
