import type {ScoreInput} from '../terms/scores.ts';
import {average, distancesOf} from '../rules/score.ts';
import {sheetTotals, withSeatsSwapped} from '../rules/scoresheet.ts';
import {
  isInPlay,
  otherSide,
  type Board,
  type BoardRules,
  type Side,
} from './board.ts';
import {longestRun, sheetSoFar} from './innings.ts';

export interface SideFigures {
  score: number;
  /** Null under a target in words. */
  distance: number | null;
  /** The points or frames still needed to win. Null where nobody can say. */
  toGo: number | null;
  highRun: number;
  /** Null before the player's first inning, and in pool. */
  average: string | null;
}

/** The inning that is being played, or the last that was. In pool, the frame. */
export function inningOf(rules: BoardRules, board: Board): number {
  const {score, sheet, turn, shootOut} = board;
  const goesOn = isInPlay(board) && !shootOut;
  if (rules.discipline === 'pool') {
    return score.host + score.opp + Number(goesOn);
  }
  return goesOn ? sheet[turn].length + 1 : sheetTotals(sheet).innings;
}

function toGoOf(rules: BoardRules, board: Board, side: Side): number | null {
  const distance = distancesOf(rules)?.[side];
  if (!distance || !isInPlay(board)) {
    return null;
  }
  if (!board.shootOut) {
    return distance - board.score[side];
  }
  // In a shoot-out, only the second player has a run to beat.
  return side === board.turn && side !== rules.opener
    ? longestRun(rules, board) - board.run
    : null;
}

export function figuresOf(
  rules: BoardRules,
  board: Board,
  side: Side,
): SideFigures {
  const sheet = sheetSoFar(board);
  const totals = sheetTotals(sheet);
  // A result has one number of innings for both. Until then, nobody is charged an inning that is still to come.
  const innings = isInPlay(board) ? sheet[side].length : totals.innings;
  return {
    score: board.score[side],
    distance: distancesOf(rules)?.[side] ?? null,
    toGo: toGoOf(rules, board, side),
    highRun: side === 'host' ? totals.highRunHost : totals.highRunOpp,
    average: innings > 0 ? average(board.score[side], innings) : null,
  };
}

/** A finished game as the server takes it. `hosting` is the side of the board that hosts the match. */
export function scoreOfBoard(
  rules: BoardRules,
  {outcome, score, sheet}: Board,
  playerIds: Record<Side, string>,
  hosting: Side,
): ScoreInput | null {
  const kept = {...sheet, opener: rules.opener};
  const seated = hosting === 'host' ? kept : withSeatsSwapped(kept);
  return (
    outcome && {
      winnerId: outcome === 'draw' ? null : playerIds[outcome],
      scoreHost: score[hosting],
      scoreOpp: score[otherSide(hosting)],
      sheet: rules.discipline === 'carom' ? seated : null,
    }
  );
}
