import {distancesOf, verdictOf} from '../rules/score.ts';
import {limits} from '../terms/limits.ts';
import {
  blankBoard,
  ended,
  isInPlay,
  otherSide,
  scored,
  type Board,
  type BoardRules,
  type Side,
  type Tap,
} from './board.ts';
import {afterRun, sheetSoFar} from './innings.ts';

function afterFrame(rules: BoardRules, board: Board, winner: Side): Board {
  const next = {
    ...scored(board, winner, 1),
    turn: rules.breaks === 'winner' ? winner : otherSide(board.turn),
  };
  const {host: scoreHost, opp: scoreOpp} = next.score;
  return verdictOf(rules, {scoreHost, scoreOpp}) ? ended(next, winner) : next;
}

function hasBegun({score, sheet}: Board): boolean {
  return score.host + score.opp + sheet.host.length + sheet.opp.length > 0;
}

/** The board after one more tap, or null where the tap has no place. */
export function afterTap(
  rules: BoardRules,
  board: Board,
  tap: Tap,
): Board | null {
  const {phase, run} = board;
  const carom = rules.discipline === 'carom';
  const inInning = carom && isInPlay(board);
  switch (tap.kind) {
    case 'point':
      return inInning ? afterRun(rules, board, run + 1, false) : null;
    case 'endTurn':
      return inInning ? afterRun(rules, board, run, true) : null;
    case 'run':
      return inInning ? afterRun(rules, board, tap.points, true) : null;
    case 'frame':
      return !carom &&
        phase === 'playing' &&
        board.score[tap.side] < limits.score
        ? afterFrame(rules, board, tap.side)
        : null;
    case 'shootOut':
      return phase === 'level'
        ? {...board, phase: 'shootOut', shootOut: {host: [], opp: []}}
        : null;
    case 'stop':
      return phase === 'playing' && !distancesOf(rules) && hasBegun(board)
        ? {...board, phase: 'stopped', sheet: sheetSoFar(board), run: 0}
        : null;
    case 'decide': {
      const draw = tap.outcome === 'draw';
      return (phase === 'level' && draw) ||
        (phase === 'stopped' && (carom || !draw))
        ? ended(board, tap.outcome)
        : null;
    }
  }
}

export function boardOf(rules: BoardRules, taps: readonly Tap[]): Board {
  return taps.reduce(
    (board, tap) => afterTap(rules, board, tap) ?? board,
    blankBoard(rules),
  );
}
