import {
  acceptCounterScore,
  api,
  appealResult,
  confirmResult,
  contestNoShow,
  disputeResult,
  orRefuse,
  rateOpponent,
  reportNoShow,
  reportNotPlayed,
  reportResult,
  withdrawDispute,
  withdrawNoShow,
  withdrawResult,
  type Result,
  type MatchUpdate,
} from '@steka/core';
import {write} from '../platform/index.ts';
import {evenIfSuspended} from '../players/locks.ts';
import {screen} from '../screening/index.ts';
import {detailAfter, commandHandler} from './answers.ts';
import {runCommandAs} from './commands.ts';
import {logGame} from './posting.ts';
import {toResult} from './views.ts';

const resultOf = (update: MatchUpdate): Result =>
  orRefuse(toResult(update), 'noPendingResult');

export const resultRoutes = [
  write(api.reportResult, async ({tx, caller, params, body}) =>
    resultOf(
      await runCommandAs(tx, caller.id, params.id, update =>
        reportResult(update, caller.id, body),
      ),
    ),
  ),
  write(api.reportNotPlayed, async ({tx, caller, params}) =>
    resultOf(
      await runCommandAs(tx, caller.id, params.id, update =>
        reportNotPlayed(update, caller.id),
      ),
    ),
  ),
  write(api.withdrawResult, commandHandler(withdrawResult)),
  write(
    api.confirmResult,
    commandHandler(
      (update, playerId, {version}) => confirmResult(update, playerId, version),
      evenIfSuspended,
    ),
  ),
  write(api.disputeResult, commandHandler(disputeResult, evenIfSuspended)),
  write(api.withdrawDispute, commandHandler(withdrawDispute, evenIfSuspended)),
  write(api.appealResult, commandHandler(appealResult, evenIfSuspended)),
  write(
    api.acceptCounterScore,
    commandHandler(acceptCounterScore, evenIfSuspended),
  ),
  write(api.logGame, async ({tx, caller, body}) =>
    detailAfter(tx, caller.id, await logGame(tx, caller.id, body)),
  ),
  write(
    api.rateOpponent,
    commandHandler((update, playerId, rating) => {
      screen({comment: rating.comment});
      rateOpponent(update, playerId, rating);
    }),
  ),
  write(api.reportNoShow, commandHandler(reportNoShow)),
  write(api.withdrawNoShow, commandHandler(withdrawNoShow)),
  write(
    api.contestNoShow,
    commandHandler(
      (update, playerId, {contestText}) =>
        contestNoShow(update, playerId, contestText),
      evenIfSuspended,
    ),
  ),
];
