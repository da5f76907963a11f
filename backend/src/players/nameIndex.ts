import {nameKeysOf} from '@steka/core';
import {eq} from 'drizzle-orm';
import type {Transaction} from '../platform/index.ts';
import {nameKeys} from '../tables/index.ts';

/** Makes a player findable by this name and no earlier one. */
export async function indexName(
  tx: Transaction,
  playerId: string,
  displayName: string,
): Promise<void> {
  await tx.db.delete(nameKeys).where(eq(nameKeys.playerId, playerId));
  const keys = [...new Set(nameKeysOf(displayName).flat())];
  const allKeys = ` ${keys.join(' ')}`;
  if (keys.length > 0) {
    await tx.db
      .insert(nameKeys)
      .values(keys.map(key => ({key, playerId, allKeys})));
  }
}
