import {nameKeysOf, nameKeysVersion} from '@steka/core';
import {eq, inArray, lt} from 'drizzle-orm';
import {setTimer, type Transaction} from '../platform/index.ts';
import {nameKeys, players} from '../tables/index.ts';
import {lockPlayers} from './locks.ts';

/** These keys' players wait with their writes while their names are indexed again. */
const keysInBatch = 200;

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

async function nextOutdated({db}: Transaction): Promise<string[]> {
  const rows = await db
    .select({playerId: nameKeys.playerId})
    .from(nameKeys)
    .where(lt(nameKeys.version, nameKeysVersion))
    .orderBy(nameKeys.version)
    .limit(keysInBatch);
  return rows.map(({playerId}) => playerId);
}

/** Until their turn comes, players are found by their older keys. */
export async function planReindex(tx: Transaction): Promise<void> {
  if ((await nextOutdated(tx)).length > 0) {
    setTimer(tx, 'reindexNames', 'outdated', tx.now);
  }
}

export async function reindexOutdated(tx: Transaction): Promise<void> {
  const playerIds = await nextOutdated(tx);
  await lockPlayers(tx, playerIds);
  const named = await tx.db
    .select()
    .from(players)
    .where(inArray(players.id, playerIds));
  for (const {id, displayName, deleted} of named) {
    await indexName(tx, id, deleted ? '' : displayName);
  }
  await planReindex(tx);
}
