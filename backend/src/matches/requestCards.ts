import type {Game, RequestCard, RequestEntry} from '@steka/core';
import type {Db} from '../platform/index.ts';
import {loadVisiblePlayers} from '../players/load.ts';
import {toPlayerSummary} from '../players/summary.ts';
import {loadAskerFacts} from '../records/askers.ts';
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
  const games = asks.map(({request: {playerId}, game}) => ({playerId, game}));
  const askerIds = games.map(({playerId}) => playerId);
  const [askers, facts] = await Promise.all([
    loadVisiblePlayers(db, viewerId, askerIds),
    loadAskerFacts(db, viewerId, games),
  ]);
  const byId = new Map(askers.map(player => [player.id, player]));
  return asks.flatMap(({request}, index) => {
    const [player, known] = [byId.get(request.playerId), facts[index]];
    return player && known
      ? {...toJoinRequest(request), ...known, player: toPlayerSummary(player)}
      : [];
  });
}
