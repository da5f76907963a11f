import {randomUUID} from 'node:crypto';
import {
  acceptRequest,
  api,
  applyCommand,
  askForTime,
  askToJoin,
  checkSeen,
  declineRequest,
  enforce,
  orRefuse,
  requestOf,
  withdrawRequest,
  type JoinRequest,
  type MatchDetail,
  type MatchUpdate,
} from '@steka/core';
import {sql} from 'drizzle-orm';
import {prepared, read, write, type Transaction} from '../platform/index.ts';
import {activePlayer} from '../players/locks.ts';
import {limitPending, limitTries} from './limits.ts';
import {detailAfter, type MatchCall} from './answers.ts';
import {loadMyRequests} from './lists.ts';
import {loadVisibleMatch} from './load.ts';
import {commit, openAs, runCommandAs} from './commands.ts';
import {toRequestCards} from './requestCards.ts';
import {seat} from './seating.ts';
import {toJoinRequest} from './views.ts';

interface Ask {
  matchId: string;
  askerId: string;
}

// Prepared, since accepting is a hot path.
const loadAsk = prepared<{id: string; playerId: string}, Ask>(
  'find_request',
  sql`select r.match_id as "matchId", r.player_id as "askerId" from join_requests r join matches m on m.id = r.match_id
    where r.id = ${sql.placeholder('id')} and ${sql.placeholder('playerId')} in (r.player_id, m.host_id)`,
);

async function answerWith(
  tx: Transaction,
  playerId: string,
  update: MatchUpdate,
  askerId = playerId,
): Promise<JoinRequest & {match: MatchDetail}> {
  return {
    ...toJoinRequest(orRefuse(requestOf(update, askerId), 'notFound')),
    match: await detailAfter(tx, playerId, update),
  };
}

/** The handler of a route on `/requests/:id`, which only its asker and the host know of. */
function onRequest(
  act: (tx: Transaction, playerId: string, ask: Ask) => Promise<MatchUpdate>,
) {
  return async ({tx, caller, params}: MatchCall<unknown>) => {
    const ask = orRefuse(
      (await loadAsk(tx.db, {id: params.id, playerId: caller.id}))[0],
      'notFound',
    );
    return answerWith(
      tx,
      caller.id,
      await act(tx, caller.id, ask),
      ask.askerId,
    );
  };
}

export const requestRoutes = [
  read(api.myRequests, loadMyRequests),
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
  write(api.askToJoin, async ({tx, caller, params, body}) => {
    const [locked, whole] = await openAs(tx, caller.id, params.id);
    const asked = applyCommand(whole, tx.now, draft => {
      checkSeen(draft, body.seen);
      if (body.startAt) {
        const asker = activePlayer(locked, caller.id);
        askForTime(draft, asker, randomUUID(), Date.parse(body.startAt));
      } else {
        askToJoin(draft, caller.id, randomUUID());
      }
    });
    const update = await commit(tx, locked, whole, asked);
    tx.meanwhile(limitTries(tx, caller.id, update.match));
    tx.meanwhile(limitPending(tx, caller.id));
    return answerWith(tx, caller.id, update);
  }),
  write(api.acceptRequest, call => {
    const {startAt} = call.body;
    const seenStart =
      typeof startAt === 'string' ? Date.parse(startAt) : startAt;
    return onRequest((tx, actorId, {matchId, askerId}) =>
      seat(tx, {actorId, matchId, joinerId: askerId}, (update, pairing) =>
        acceptRequest(update, actorId, pairing, seenStart),
      ),
    )(call);
  }),
  write(
    api.declineRequest,
    onRequest((tx, playerId, {matchId, askerId}) =>
      runCommandAs(tx, playerId, matchId, update =>
        declineRequest(update, playerId, askerId),
      ),
    ),
  ),
  write(
    api.withdrawRequest,
    onRequest((tx, playerId, {matchId, askerId}) => {
      enforce(playerId === askerId ? null : 'forbidden');
      return runCommandAs(tx, playerId, matchId, update =>
        withdrawRequest(update, playerId),
      );
    }),
  ),
];
