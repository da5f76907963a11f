import type {Game, RequestCard} from '@steka/core';
import {eq, inArray} from 'drizzle-orm';
import type {Db} from '../platform/index.ts';
import {players, records, rivalries} from '../tables/index.ts';
import {currentRecord, storedRecordColumns} from './refresh.ts';
import {headToHeadColumns, neverMet, rivalOf} from './rivals.ts';

type AskerFacts = Pick<RequestCard, 'tags' | 'headToHead' | 'average'>;

/** What a host sees of each asker, in the order given. The head-to-head is from the host's side. */
export async function loadAskerFacts(
  db: Db,
  hostId: string,
  askers: {playerId: string; game: Game}[],
): Promise<AskerFacts[]> {
  if (askers.length === 0) {
    return [];
  }
  const rows = await db
    .select({
      id: players.id,
      stored: storedRecordColumns,
      headToHead: headToHeadColumns,
    })
    .from(players)
    .leftJoin(records, eq(records.playerId, players.id))
    .leftJoin(rivalries, rivalOf(hostId))
    .where(
      inArray(
        players.id,
        askers.map(asker => asker.playerId),
      ),
    );
  const facts: AskerFacts[] = [];
  for (const {playerId, game} of askers) {
    const row = rows.find(({id}) => id === playerId);
    const {tags, stats} = await currentRecord(db, row?.stored ?? null);
    const figures = stats.carom.averages.find(entry => entry.game === game);
    facts.push({
      tags,
      headToHead: row?.headToHead ?? neverMet,
      average: figures?.generalAverage ?? null,
    });
  }
  return facts;
}
