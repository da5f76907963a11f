import type {MatchDetail, Result} from '@steka/core';

export type ScoredMatch = MatchDetail & {result: Result};

/** The played games that wait for a plain Yes, in the order they were played. */
export function scoresToConfirm(awaiting: MatchDetail[]): ScoredMatch[] {
  return awaiting
    .filter(
      (match): match is ScoredMatch =>
        match.awaiting?.kind === 'result' &&
        match.result?.played === true &&
        match.noShows.length === 0,
    )
    .sort((one, other) => Date.parse(one.startAt) - Date.parse(other.startAt));
}
