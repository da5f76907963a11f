import type {Game, RequestCard, RequestEntry} from '@steka/core';
import {and, inArray, not} from 'drizzle-orm';
import type {Db} from '../platform/index.ts';
import {summaryColumns, toPlayerSummary} from '../players/summary.ts';
import {visibleTo} from '../players/visibility.ts';
import {loadAskerFacts} from '../records/askers.ts';
import {players} from '../tables/index.ts';
import {toJoinRequest} from './views.ts';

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
    db
      .select(summaryColumns(players))
      .from(players)
      .where(
        and(
          inArray(
            players.id,
            asks.map(({request}) => request.playerId),
          ),
          not(players.deleted),
          visibleTo(viewerId, players.id),
        ),
      ),
    loadAskerFacts(
      db,
      viewerId,
      asks.map(({request, game}) => ({playerId: request.playerId, game})),
    ),
  ]);
  const byId = new Map(askers.map(player => [player.id, player]));
  return asks.flatMap(({request}, index) => {
    const [player, known] = [byId.get(request.playerId), facts[index]];
    return player && known
      ? {...toJoinRequest(request), ...known, player: toPlayerSummary(player)}
      : [];
  });
}
