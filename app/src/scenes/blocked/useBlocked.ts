import {usePages, useWrite, type Pages, type Write} from '@steka/client';
import type {PlayerSummary} from '@steka/core';

export function useBlocked(): {
  list: Pages<PlayerSummary>;
  unblock: Write<'unblock'>;
} {
  return {list: usePages('myBlocks', {}), unblock: useWrite('unblock')};
}
