import {
  answerStillOn,
  api,
  cancelMatch,
  checkSeen,
  claimSeat,
  sendMessage,
} from '@steka/core';
import {read, write} from '../platform/index.ts';
import {detailAfter, moving} from './answers.ts';
import {loadFeed} from './feed.ts';
import {loadMyMatches, loadSummary} from './lists.ts';
import {loadVisibleMatch} from './load.ts';
import {changePost, createPost} from './posting.ts';
import {seat} from './seating.ts';
import {toMatchDetail} from './views.ts';

export const matchRoutes = [
  read(api.feed, ({db, caller, query}) =>
    loadFeed(db, caller?.id ?? null, query),
  ),
  read(api.match, async ({db, now, caller, params}) => {
    const viewerId = caller?.id ?? null;
    return toMatchDetail(
      await loadVisibleMatch(db, params.id, viewerId),
      viewerId,
      now,
    );
  }),
  read(api.myMatches, ({db, now, caller, query}) =>
    loadMyMatches({db, now, playerId: caller.id}, query),
  ),
  read(api.mySummary, ({db, now, caller}) =>
    loadSummary({db, now, playerId: caller.id}),
  ),
  write(api.postMatch, async ({work, caller, body}) =>
    detailAfter(
      work,
      caller.id,
      await createPost(work, caller.id, body, 'post'),
    ),
  ),
  write(api.editMatch, async ({work, caller, params, body}) =>
    detailAfter(
      work,
      caller.id,
      await changePost(work, caller.id, params.id, body),
    ),
  ),
  write(api.claimMatch, async ({work, caller, params, body}) => {
    const turn = await seat(
      work,
      {actorId: caller.id, matchId: params.id, joinerId: caller.id},
      (draft, pairing) => {
        checkSeen(draft, body.seen);
        claimSeat(draft, pairing);
      },
    );
    return detailAfter(work, caller.id, turn);
  }),
  write(api.cancelMatch, moving(cancelMatch)),
  write(
    api.answerStillOn,
    moving((turn, playerId, {on}) => answerStillOn(turn, playerId, on)),
  ),
  write(
    api.sendMessage,
    moving((turn, playerId, {code}) => sendMessage(turn, playerId, code)),
  ),
];
