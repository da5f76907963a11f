// A game counts once, however many times its two players enter it.
import {enforce, type RefusalCode} from '../refusals/index.ts';
import {withSeatsSwapped} from '../rules/scoresheet.ts';
import {windows} from '../time/windows.ts';
import {isOn} from './beforeTheGame.ts';
import {isWaitingLog} from './cancelling.ts';
import {confirmByHand, mayAnswerResult, standing} from './results.ts';
import {agreedScore, scoreOf} from './scores.ts';
import {orRefuse, type MatchUpdate} from './update.ts';
import type {MatchEntry, Score, WholeMatch} from './wholeMatch.ts';

/** The log's score as it would stand on `other`, which the other player may host. */
function scoreOn(other: MatchEntry, log: WholeMatch): Score {
  const score = scoreOf(orRefuse(log.result, 'noPendingResult'));
  const {sheet} = score;
  return other.hostId === log.match.hostId
    ? score
    : {
        ...score,
        scoreHost: score.scoreOpp,
        scoreOpp: score.scoreHost,
        highRunHost: score.highRunOpp,
        highRunOpp: score.highRunHost,
        sheet: sheet && withSeatsSwapped(sheet),
      };
}

const gap = ({match}: WholeMatch, other: WholeMatch): number =>
  Math.abs(match.startAt - other.match.startAt);

function isNear(log: WholeMatch, other: WholeMatch): boolean {
  return (
    other.match.ending === null &&
    other.match.game === log.match.game &&
    gap(log, other) <= windows.sameGame
  );
}

function repeats(log: WholeMatch, other: WholeMatch): boolean {
  const {winnerId, scoreHost, scoreOpp} = scoreOn(other.match, log);
  return (
    isNear(log, other) &&
    [other.result, other.result?.counter].some(
      known =>
        known?.played &&
        known.winnerId === winnerId &&
        known.scoreHost === scoreHost &&
        known.scoreOpp === scoreOpp,
    )
  );
}

/** Among the two players' `others`, the opponent's waiting log of the same game; of several, the nearest in time. */
export function twinOf<Other extends WholeMatch>(
  log: WholeMatch,
  others: Other[],
): Other | undefined {
  return others
    .filter(
      other =>
        isWaitingLog(other) &&
        other.result?.reporterId !== log.match.hostId &&
        repeats(log, other),
    )
    .sort((one, other) => gap(log, one) - gap(log, other))[0];
}

/** The twin gains the innings and high runs that only `log` gives. Where those differ, it is confirmed as it stands. */
export function confirmTwin(update: MatchUpdate, log: WholeMatch): void {
  const {match} = update;
  const {hostId} = log.match;
  enforce(mayAnswerResult(update, hostId, update.now));
  const agreed = agreedScore(match, standing(update), scoreOn(match, log));
  confirmByHand(update, hostId, agreed ?? standing(update));
}

/** The refusals that `another` overrules. */
export const repeatRefusals: RefusalCode[] = ['sameGame', 'postedGameWaits'];

/** Why the player must first say that this is another game. */
export function repeatRefusal(
  log: WholeMatch,
  others: WholeMatch[],
): RefusalCode | null {
  if (others.some(other => repeats(log, other))) {
    return 'sameGame';
  }
  const unreported = others.some(other => isNear(log, other) && isOn(other));
  return unreported ? 'postedGameWaits' : null;
}
