import type {Hall} from '@steka/core';
import type {StoredHall} from './store.ts';

export function toHall(row: StoredHall, starred = false): Hall {
  return {
    ...row,
    phone: row.phone ?? null,
    sample: row.source === 'sample',
    starred,
  };
}
