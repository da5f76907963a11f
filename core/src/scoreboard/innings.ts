import type {Scoresheet} from '../terms/scores.ts';
import {distancesOf, verdictOf} from '../rules/score.ts';
import {limits} from '../terms/limits.ts';
import {
  ended,
  otherSide,
  scored,
  type Board,
  type BoardRules,
} from './board.ts';

const withRun = (sheet: Scoresheet, {turn, run}: Board): Scoresheet => ({
  ...sheet,
  [turn]: [...sheet[turn], run],
});

/** The sheet with the run in hand, once that has a point in it. */
export function sheetSoFar(board: Board): Scoresheet {
  return board.run > 0 && !board.shootOut
    ? withRun(board.sheet, board)
    : board.sheet;
}

/** The run that would end this turn: on the player's distance, or past the opener's run in a shoot-out. */
export function longestRun(rules: BoardRules, board: Board): number {
  const {turn, run, score, shootOut} = board;
  if (shootOut) {
    const toBeat = shootOut[rules.opener][shootOut[turn].length];
    return Math.min((toBeat ?? Infinity) + 1, limits.score);
  }
  return (distancesOf(rules)?.[turn] ?? limits.score) - score[turn] + run;
}

function endShootOutTurn(
  rules: BoardRules,
  board: Board,
  runs: Scoresheet,
): Board {
  const {turn, run} = board;
  const other = otherSide(turn);
  const next = {...board, shootOut: withRun(runs, board), run: 0, turn: other};
  const toBeat = runs[other].at(-1) ?? 0;
  return turn === rules.opener || run === toBeat
    ? next
    : ended(next, run > toBeat ? turn : other);
}

function endInning(rules: BoardRules, board: Board): Board {
  const {turn, score} = board;
  const sheet = withRun(board.sheet, board);
  const next = {...board, sheet, run: 0, turn: otherSide(turn)};
  // An inning counts towards the limit once both have played it.
  const innings = sheet[otherSide(rules.opener)].length;
  const verdict = verdictOf(rules, {
    scoreHost: score.host,
    scoreOpp: score.opp,
    innings,
  });
  if (!verdict) {
    return next;
  }
  if (turn === rules.opener && rules.equalising) {
    return {...next, phase: 'equalising'};
  }
  return verdict === 'level' ? {...next, phase: 'level'} : ended(next, verdict);
}

function endTurn(rules: BoardRules, board: Board): Board {
  return board.shootOut
    ? endShootOutTurn(rules, board, board.shootOut)
    : endInning(rules, board);
}

/** Sets the run in hand. The turn ends if the player missed, or has nothing left to make. */
export function afterRun(
  rules: BoardRules,
  board: Board,
  run: number,
  missed: boolean,
): Board | null {
  const {turn, sheet, shootOut} = board;
  const longest = longestRun(rules, board);
  const sheetIsFull = !shootOut && sheet[turn].length === limits.score;
  if (sheetIsFull || !Number.isInteger(run) || run < 0 || run > longest) {
    return null;
  }
  const next = {...scored(board, turn, shootOut ? 0 : run - board.run), run};
  return missed || run === longest ? endTurn(rules, next) : next;
}
