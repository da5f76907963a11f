import type {ScoreInput} from '../terms/scores.ts';
import {enforce} from '../refusals/index.ts';
import {scoreRefusal} from '../rules/score.ts';
import {withSheetDetails} from '../rules/scoresheet.ts';
import type {MatchEntry, Score} from './wholeMatch.ts';

const details = ['innings', 'highRunHost', 'highRunOpp'] as const;

export const notPlayed: Score = {
  played: false,
  winnerId: null,
  scoreHost: 0,
  scoreOpp: 0,
  innings: null,
  highRunHost: null,
  highRunOpp: null,
  sheet: null,
};

/** The score alone, without whatever else its holder carries. */
export function scoreOf(source: ScoreInput & {played?: boolean}): Score {
  const {sheet} = source;
  return {
    played: source.played ?? true,
    winnerId: source.winnerId,
    scoreHost: source.scoreHost,
    scoreOpp: source.scoreOpp,
    innings: source.innings ?? null,
    highRunHost: source.highRunHost ?? null,
    highRunOpp: source.highRunOpp ?? null,
    // The database reorders keys, and scores are compared as JSON.
    sheet: sheet
      ? {host: sheet.host, opp: sheet.opp, opener: sheet.opener}
      : null,
  };
}

export function isSameScore(one: Score | null, other: Score | null): boolean {
  const [first, second] = [one, other].map(score =>
    JSON.stringify(score && scoreOf(score)),
  );
  return first === second;
}

export function checkedScore(match: MatchEntry, input: ScoreInput): Score {
  enforce(scoreRefusal(match, input));
  return scoreOf(withSheetDetails(input));
}

/** The one score that two reports make, or null if they differ. A detail that one leaves out is no difference. */
export function agreedScore(
  match: MatchEntry,
  one: Score,
  other: Score,
): Score | null {
  const merged = scoreOf({...one, sheet: one.sheet ?? other.sheet});
  for (const detail of details) {
    merged[detail] ??= other[detail];
  }
  const same =
    (['played', 'winnerId', 'scoreHost', 'scoreOpp'] as const).every(
      key => one[key] === other[key],
    ) &&
    details.every(
      detail => other[detail] === null || other[detail] === merged[detail],
    );
  return same && !(merged.played && scoreRefusal(match, merged))
    ? merged
    : null;
}
