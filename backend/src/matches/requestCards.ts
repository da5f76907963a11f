import type {Game, RequestCard, RequestEntry} from '@steka/core';
import {sql} from 'drizzle-orm';
import {prepared, type Db} from '../platform/index.ts';
import {
  summaryColumns,
  toPlayerSummary,
  type SummaryRow,
} from '../players/summary.ts';
import {visibleTo} from '../players/visibility.ts';
import {loadAskerFacts} from '../records/askers.ts';
import {players} from '../tables/index.ts';
import {jsonOfFields} from './rowJson.ts';
import {toJoinRequest} from './views.ts';

const loadAskers = prepared<
  {ids: string[]; viewerId: string},
  {player: SummaryRow}
>(
  'askers',
  sql`select ${jsonOfFields('p', Object.keys(summaryColumns(players)))} as player from players p
    where p.id = any(${sql.placeholder('ids')}::uuid[]) and not p.deleted and ${visibleTo(sql.placeholder('viewerId'), sql`p.id`)}`,
);

/** Leaves out the requests of players whom the viewer may not see. */
export async function toRequestCards(
  db: Db,
  viewerId: string,
  asks: {request: RequestEntry; game: Game}[],
): Promise<RequestCard[]> {
  if (asks.length === 0) {
    return [];
  }
  const [askers, facts] = await Promise.all([
    loadAskers(db, {ids: asks.map(({request}) => request.playerId), viewerId}),
    loadAskerFacts(
      db,
      viewerId,
      asks.map(({request, game}) => ({playerId: request.playerId, game})),
    ),
  ]);
  const byId = new Map(askers.map(({player}) => [player.id, player]));
  return asks.flatMap(({request}, index) => {
    const [player, known] = [byId.get(request.playerId), facts[index]];
    return player && known
      ? {...toJoinRequest(request), ...known, player: toPlayerSummary(player)}
      : [];
  });
}
