import {
  acceptMove,
  answerStillOn,
  api,
  cancelMatch,
  checkSeen,
  claimSeat,
  declineMove,
  proposeMove,
  sendMessage,
} from '@steka/core';
import {read, write} from '../platform/index.ts';
import {detailAfter, commandHandler} from './answers.ts';
import {loadFeed} from './feed.ts';
import {loadMyMatches, loadSummary} from './lists.ts';
import {loadVisibleMatch} from './load.ts';
import {changePost, createPost} from './posting.ts';
import {seat} from './seating.ts';
import {toMatchDetail} from './views.ts';

export const matchRoutes = [
  read(api.feed, ({db, now, caller, query}) =>
    loadFeed(db, now, caller?.id ?? null, query),
  ),
  read(api.match, async ({db, now, caller, params}) => {
    const viewerId = caller?.id ?? null;
    return toMatchDetail(
      await loadVisibleMatch(db, params.id, viewerId),
      viewerId,
      now,
    );
  }),
  read(api.myMatches, input => loadMyMatches(input, input.query)),
  read(api.mySummary, loadSummary),
  write(api.postMatch, async ({tx, caller, body}) =>
    detailAfter(tx, caller.id, await createPost(tx, caller.id, body, 'post')),
  ),
  write(api.editMatch, async ({tx, caller, params, body}) =>
    detailAfter(
      tx,
      caller.id,
      await changePost(tx, caller.id, params.id, body),
    ),
  ),
  write(api.claimMatch, async ({tx, caller, params, body}) => {
    const update = await seat(
      tx,
      {actorId: caller.id, matchId: params.id, joinerId: caller.id},
      (draft, pairing) => {
        checkSeen(draft, body.seen);
        claimSeat(draft, pairing);
      },
    );
    return detailAfter(tx, caller.id, update);
  }),
  write(
    api.proposeMove,
    commandHandler((update, playerId, {startAt}) =>
      proposeMove(update, playerId, Date.parse(startAt)),
    ),
  ),
  write(api.acceptMove, async ({tx, caller, params, body}) => {
    const update = await seat(
      tx,
      {actorId: caller.id, matchId: params.id},
      (draft, pairing) =>
        acceptMove(draft, caller.id, pairing, Date.parse(body.startAt)),
    );
    return detailAfter(tx, caller.id, update);
  }),
  write(api.declineMove, commandHandler(declineMove)),
  write(api.cancelMatch, commandHandler(cancelMatch)),
  write(
    api.answerStillOn,
    commandHandler((update, playerId, {on}) =>
      answerStillOn(update, playerId, on),
    ),
  ),
  write(
    api.sendMessage,
    commandHandler((update, playerId, {code}) =>
      sendMessage(update, playerId, code),
    ),
  ),
];
