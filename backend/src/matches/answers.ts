import {
  orRefuse,
  type Instant,
  type MatchDetail,
  type Command,
  type MatchUpdate,
} from '@steka/core';
import type {Db, Transaction} from '../platform/index.ts';
import type {Admit} from '../players/locks.ts';
import {loadMatches} from './load.ts';
import {runCommandAs} from './commands.ts';
import {toMatchDetail} from './views.ts';

/** For matches that the caller knows to be this player's own. */
export async function loadDetails(
  db: Db,
  ids: string[],
  playerId: string,
  now: Instant,
): Promise<MatchDetail[]> {
  const loaded = await loadMatches(db, ids, playerId);
  return loaded.map(one => toMatchDetail(one, playerId, now));
}

/** The match as it stands after the player's command, read anew since the command may have changed its players' records. */
export async function detailAfter(
  tx: Transaction,
  playerId: string,
  {match}: MatchUpdate,
): Promise<MatchDetail> {
  const [detail] = await loadDetails(tx.db, [match.id], playerId, tx.now);
  return orRefuse(detail, 'notFound');
}

export interface MatchCall<Body> {
  tx: Transaction;
  caller: {id: string};
  params: {id: string};
  body: Body;
}

/** The handler of a route that runs one command on `/matches/:id` and answers with the match. */
export function commandHandler<Body>(
  command: (
    update: MatchUpdate,
    playerId: string,
    body: Body,
  ) => ReturnType<Command>,
  admit?: Admit,
): (call: MatchCall<Body>) => Promise<MatchDetail> {
  return async ({tx, caller, params, body}) => {
    const update = await runCommandAs(
      tx,
      caller.id,
      params.id,
      draft => command(draft, caller.id, body),
      admit,
    );
    return detailAfter(tx, caller.id, update);
  };
}
