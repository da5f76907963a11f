// How a scoresheet is laid out, for the app and the console alike.
import type {Distances} from '../rules/score.ts';
import {runningTotals, sheetTotals} from '../rules/scoresheet.ts';
import type {Side} from '../scoreboard/board.ts';
import type {Scoresheet} from '../terms/scores.ts';

/** Both from 0 to 1: how far into the game, and how far to the top of the chart. */
export interface RacePoint {
  x: number;
  y: number;
}

/** Each line climbs to its player's own distance, so that the higher one is the leader under a handicap too. */
export function raceLines(
  sheet: Scoresheet,
  distances: Distances | null,
): Record<Side, RacePoint[]> {
  const {innings, scoreHost, scoreOpp} = sheetTotals(sheet);
  const line = (seat: Side) => {
    const top = distances?.[seat] ?? Math.max(scoreHost, scoreOpp, 1);
    return [0, ...runningTotals(sheet[seat])].map((points, inning) => ({
      x: inning / innings,
      y: points / top,
    }));
  };
  return {host: line('host'), opp: line('opp')};
}

export interface SheetBlock {
  /** Counted from 1. The last block is filled up with innings that nobody played. */
  innings: number[];
  /** Each player's points by the end of the block. */
  totals: number[];
}

/** Breaks the players' runs into lines of `length` innings. */
export function sheetBlocks(runs: number[][], length: number): SheetBlock[] {
  const totals = runs.map(runningTotals);
  const played = Math.max(...runs.map(own => own.length));
  return Array.from({length: Math.ceil(played / length)}, (_block, block) => ({
    innings: Array.from({length}, (_, index) => block * length + index + 1),
    totals: totals.map(own => own[(block + 1) * length - 1] ?? own.at(-1) ?? 0),
  }));
}
