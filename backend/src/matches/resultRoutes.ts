import {
  acceptCounterScore,
  api,
  appealResult,
  applyCommand,
  confirmResult,
  contestNoShow,
  disputeResult,
  orRefuse,
  enforce,
  rateOpponent,
  reportNoShow,
  reportNotPlayed,
  reportResult,
  withdrawDispute,
  withdrawNoShow,
  withdrawResult,
  type Result,
  type MatchDetail,
} from '@steka/core';
import {write} from '../platform/index.ts';
import {evenIfSuspended} from '../players/locks.ts';
import {screen} from '../screening/index.ts';
import {detailAfter, commandHandler} from './answers.ts';
import {commit, openAs} from './commands.ts';
import {logGame} from './logging.ts';
import {hasNobodyToRate} from './views.ts';

const resultAnd = (match: MatchDetail): Result & {match: MatchDetail} => ({
  ...orRefuse(match.result, 'noPendingResult'),
  match,
});

export const resultRoutes = [
  write(api.reportResult, call =>
    commandHandler(reportResult)(call).then(resultAnd),
  ),
  write(api.reportNotPlayed, call =>
    commandHandler(reportNotPlayed)(call).then(resultAnd),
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
  write(api.rateOpponent, async ({tx, caller, params, body}) => {
    const [locked, whole] = await openAs(tx, caller.id, params.id);
    const rated = applyCommand(whole, tx.now, update =>
      rateOpponent(update, caller.id, body),
    );
    enforce(hasNobodyToRate(whole) ? 'nobodyToRate' : null);
    screen({comment: body.comment});
    return detailAfter(tx, caller.id, await commit(tx, locked, whole, rated));
  }),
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
