import {found, type MatchDetail, type Move, type Turn} from '@steka/core';
import type {Work} from '../platform/index.ts';
import {loadMatches} from './load.ts';
import {moveAs} from './moves.ts';
import {toMatchDetail} from './views.ts';

/** The match as it stands after the player's move, read anew since the move may have changed its players' records. */
export async function detailAfter(
  work: Work,
  playerId: string,
  {match}: Turn,
): Promise<MatchDetail> {
  const [loaded] = await loadMatches(work.db, [match.id], playerId);
  return toMatchDetail(found(loaded, 'notFound'), playerId, work.now);
}

interface MatchCall<Body> {
  work: Work;
  caller: {id: string};
  params: {id: string};
  body: Body;
}

/** The handler of a route that makes one move on `/matches/:id` and answers with the match. */
export function moving<Body>(
  move: (turn: Turn, playerId: string, body: Body) => ReturnType<Move>,
): (call: MatchCall<Body>) => Promise<MatchDetail> {
  return async ({work, caller, params, body}) => {
    const turn = await moveAs(work, caller.id, params.id, draft =>
      move(draft, caller.id, body),
    );
    return detailAfter(work, caller.id, turn);
  };
}
