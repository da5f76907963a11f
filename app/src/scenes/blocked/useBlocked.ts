import type {PlayerSummary} from '@steka/core';
import {usePages, type Pages} from 'data/reads';
import type {Write} from 'data/writes';
import {useWrite} from 'data/writes';

export function useBlocked(): {
  list: Pages<PlayerSummary>;
  unblock: Write<'unblock'>;
} {
  return {list: usePages('myBlocks', {}), unblock: useWrite('unblock')};
}
