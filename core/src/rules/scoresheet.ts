import type {ScoreInput, Scoresheet} from '../terms/scores.ts';
import type {Refusal} from '../refusals/index.ts';

export interface SheetTotals {
  scoreHost: number;
  scoreOpp: number;
  innings: number;
  highRunHost: number;
  highRunOpp: number;
}

/** A player's points after each of their innings. */
export function runningTotals(runs: readonly number[]): number[] {
  let total = 0;
  return runs.map(run => (total += run));
}

export function sheetTotals({host, opp}: Scoresheet): SheetTotals {
  return {
    scoreHost: runningTotals(host).at(-1) ?? 0,
    scoreOpp: runningTotals(opp).at(-1) ?? 0,
    innings: Math.max(host.length, opp.length),
    highRunHost: Math.max(0, ...host),
    highRunOpp: Math.max(0, ...opp),
  };
}

/** The same sheet, where the other player hosts. */
export function withSeatsSwapped({host, opp, opener}: Scoresheet): Scoresheet {
  return {
    host: opp,
    opp: host,
    opener: opener && (opener === 'host' ? 'opp' : 'host'),
  };
}

/** Fills in the innings and the high runs from the score's sheet, if it has one. */
export function withSheetDetails<Score extends ScoreInput>(
  score: Score,
): Score {
  if (!score.sheet) {
    return score;
  }
  const {innings, highRunHost, highRunOpp} = sheetTotals(score.sheet);
  return {...score, innings, highRunHost, highRunOpp};
}

/** Every figure that is given beside a sheet must be the sheet's own. */
export function sheetRefusal(score: ScoreInput): Refusal | null {
  const {sheet} = score;
  if (!sheet) {
    return null;
  }
  const totals = sheetTotals(sheet);
  if (totals.innings === 0) {
    return {code: 'sheetEmpty', field: 'sheet'};
  }
  const openerBehind =
    sheet.opener && sheet[sheet.opener].length < totals.innings;
  if (openerBehind || Math.abs(sheet.host.length - sheet.opp.length) > 1) {
    return {code: 'sheetUneven', field: 'sheet'};
  }
  for (const field of Object.keys(totals) as (keyof SheetTotals)[]) {
    const given = score[field] ?? totals[field];
    if (given !== totals[field]) {
      return {
        code: 'sheetDiffers',
        field,
        params: {given, counted: totals[field]},
      };
    }
  }
  return null;
}
