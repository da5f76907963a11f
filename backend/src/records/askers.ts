import type {Game, HeadToHead, PlayerRecord, RequestCard} from '@steka/core';
import {sql} from 'drizzle-orm';
import {prepared, type Db} from '../platform/index.ts';
import {headToHeadOf, neverMet} from './rivals.ts';

type AskerFacts = Pick<RequestCard, 'tags' | 'headToHead' | 'average'>;

const loadRecords = prepared<
  {hostId: string; playerIds: string[]},
  {playerId: string; record: PlayerRecord; headToHead: HeadToHead | null}
>(
  'asker_records',
  sql`select r.player_id as "playerId", r.record,
    ${headToHeadOf(sql.placeholder('hostId'), sql`r.player_id`)} as "headToHead"
  from records r where r.player_id = any(${sql.placeholder('playerIds')}::uuid[])`,
);

/** What a host sees of each asker, in the order given. The head-to-head is from the host's side. */
export async function loadAskerFacts(
  db: Db,
  hostId: string,
  askers: {playerId: string; game: Game}[],
): Promise<AskerFacts[]> {
  if (askers.length === 0) {
    return [];
  }
  const playerIds = askers.map(asker => asker.playerId);
  const rows = await loadRecords(db, {hostId, playerIds});
  const byPlayer = new Map(rows.map(row => [row.playerId, row]));
  return askers.map(({playerId, game}) => {
    const {record, headToHead} = byPlayer.get(playerId) ?? {};
    const figures = record?.stats.carom.averages.find(
      entry => entry.game === game,
    );
    return {
      tags: record?.tags ?? {},
      headToHead: headToHead ?? neverMet,
      average: figures?.generalAverage ?? null,
    };
  });
}
