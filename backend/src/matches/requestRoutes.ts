import {randomUUID} from 'node:crypto';
import {
  acceptRequest,
  api,
  askToJoin,
  checkSeen,
  declineRequest,
  enforce,
  found,
  limits,
  requestOf,
  withdrawRequest,
  type JoinRequest,
  type Turn,
} from '@steka/core';
import {sql} from 'drizzle-orm';
import {prepared, read, write, type Work} from '../platform/index.ts';
import {loadMyRequests} from './lists.ts';
import {loadVisibleMatch} from './load.ts';
import {moveAs} from './moves.ts';
import {toRequestCards} from './requestCards.ts';
import {seat} from './seating.ts';
import {toJoinRequest} from './views.ts';

interface Ask {
  matchId: string;
  askerId: string;
}

const loadAsk = prepared<{id: string; playerId: string}, Ask>(
  'find_request',
  sql`select r.match_id as "matchId", r.player_id as "askerId" from join_requests r join matches m on m.id = r.match_id
    where r.id = ${sql.placeholder('id')} and ${sql.placeholder('playerId')} in (r.player_id, m.host_id)`,
);

const countPending = prepared<{playerId: string}, {count: number}>(
  'count_pending_requests',
  sql`select count(*) from join_requests where player_id = ${sql.placeholder('playerId')} and state = 'pending'`,
);

function answerWith(turn: Turn, askerId: string): JoinRequest {
  return toJoinRequest(found(requestOf(turn, askerId), 'notFound'));
}

/** The handler of a route on `/requests/:id`, which only its asker and the host know of. */
function onRequest(
  act: (work: Work, playerId: string, ask: Ask) => Promise<Turn>,
) {
  return async ({
    work,
    caller,
    params,
  }: {
    work: Work;
    caller: {id: string};
    params: {id: string};
  }): Promise<JoinRequest> => {
    const ask = found(
      (await loadAsk(work.db, {id: params.id, playerId: caller.id}))[0],
      'notFound',
    );
    return answerWith(await act(work, caller.id, ask), ask.askerId);
  };
}

export const requestRoutes = [
  read(api.myRequests, ({db, now, caller}) =>
    loadMyRequests({db, now, playerId: caller.id}),
  ),
  read(api.matchRequests, async ({db, caller, params}) => {
    const {match, requests} = await loadVisibleMatch(db, params.id, caller.id);
    const shown = requests.filter(
      request => caller.id === match.hostId || caller.id === request.playerId,
    );
    return {
      items: await toRequestCards(
        db,
        caller.id,
        shown.map(request => ({request, game: match.game})),
      ),
      next: null,
    };
  }),
  write(api.askToJoin, async ({work, caller, params, body}) => {
    const turn = await moveAs(work, caller.id, params.id, draft => {
      checkSeen(draft, body.seen);
      askToJoin(draft, caller.id, randomUUID());
    });
    // Counted under the asker's lock, with this request among them.
    const [pending] = await countPending(work.db, {playerId: caller.id});
    const max = limits.pendingRequests;
    enforce(
      (pending?.count ?? 0) > max
        ? {code: 'tooManyRequests', params: {max}}
        : null,
    );
    return answerWith(turn, caller.id);
  }),
  write(
    api.acceptRequest,
    onRequest((work, actorId, {matchId, askerId}) =>
      seat(work, {actorId, matchId, joinerId: askerId}, (turn, pairing) =>
        acceptRequest(turn, actorId, pairing),
      ),
    ),
  ),
  write(
    api.declineRequest,
    onRequest((work, playerId, {matchId, askerId}) =>
      moveAs(work, playerId, matchId, turn =>
        declineRequest(turn, playerId, askerId),
      ),
    ),
  ),
  write(
    api.withdrawRequest,
    onRequest((work, playerId, {matchId, askerId}) => {
      enforce(playerId === askerId ? null : 'forbidden');
      return moveAs(work, playerId, matchId, turn =>
        withdrawRequest(turn, playerId),
      );
    }),
  ),
];
