import {nameKeysOf, nameKeysVersion} from '@steka/core';
import {eq, inArray} from 'drizzle-orm';
import type {Transaction} from '../platform/index.ts';
import {nameKeys, players} from '../tables/index.ts';
import {remakeOutdated} from './outdatedRows.ts';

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
      .values(
        keys.map(key => ({key, playerId, allKeys, version: nameKeysVersion})),
      );
  }
}

async function reindex(tx: Transaction, playerIds: string[]): Promise<void> {
  const named = await tx.db
    .select()
    .from(players)
    .where(inArray(players.id, playerIds));
  for (const {id, displayName, deleted} of named) {
    await indexName(tx, id, deleted ? '' : displayName);
  }
}

/** Until their turn comes, players are found by their older keys. */
export const reindexing = remakeOutdated({
  timer: 'reindexNames',
  playerId: nameKeys.playerId,
  version: nameKeys.version,
  current: nameKeysVersion,
  atOnce: 200,
  remake: reindex,
});
