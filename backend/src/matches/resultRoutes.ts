import {
  acceptCounterScore,
  api,
  confirmResult,
  contestNoShow,
  disputeResult,
  found,
  rateOpponent,
  reportNoShow,
  reportNotPlayed,
  reportResult,
  withdrawNoShow,
  withdrawResult,
  type Result,
  type Turn,
} from '@steka/core';
import {write} from '../platform/index.ts';
import {screen} from '../screening/index.ts';
import {detailAfter, moving} from './answers.ts';
import {moveAs} from './moves.ts';
import {logGame} from './posting.ts';
import {toResult} from './views.ts';

const resultOf = (turn: Turn): Result =>
  found(toResult(turn), 'noPendingResult');

export const resultRoutes = [
  write(api.reportResult, async ({work, caller, params, body}) =>
    resultOf(
      await moveAs(work, caller.id, params.id, turn =>
        reportResult(turn, caller.id, body),
      ),
    ),
  ),
  write(api.reportNotPlayed, async ({work, caller, params}) =>
    resultOf(
      await moveAs(work, caller.id, params.id, turn =>
        reportNotPlayed(turn, caller.id),
      ),
    ),
  ),
  write(api.withdrawResult, moving(withdrawResult)),
  write(
    api.confirmResult,
    moving((turn, playerId, {version}) =>
      confirmResult(turn, playerId, version),
    ),
  ),
  write(api.disputeResult, moving(disputeResult)),
  write(api.acceptCounterScore, moving(acceptCounterScore)),
  write(api.logGame, async ({work, caller, body}) =>
    detailAfter(work, caller.id, await logGame(work, caller.id, body)),
  ),
  write(
    api.rateOpponent,
    moving((turn, playerId, rating) => {
      screen({comment: rating.comment});
      rateOpponent(turn, playerId, rating);
    }),
  ),
  write(api.reportNoShow, moving(reportNoShow)),
  write(api.withdrawNoShow, moving(withdrawNoShow)),
  write(
    api.contestNoShow,
    moving((turn, playerId, {contestText}) =>
      contestNoShow(turn, playerId, contestText),
    ),
  ),
];
