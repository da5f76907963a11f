import type {Tally} from '../contract/players.ts';
import type {CountedMatch} from './facts.ts';

export const won = (match: CountedMatch): boolean => match.outcome === 'win';

export const noTally: Tally = {played: 0, wins: 0, draws: 0};

export function tallyAfter(
  {played, wins, draws}: Tally = noTally,
  match: CountedMatch,
): Tally {
  return {
    played: played + 1,
    wins: wins + Number(won(match)),
    draws: draws + Number(match.outcome === 'draw'),
  };
}

/** A draw ends a streak as a loss does. */
export const streakAfter = (streak: number, match: CountedMatch): number =>
  won(match) ? streak + 1 : 0;

/** A whole percentage; null with nothing played. */
export function winRateOf({played, wins}: Tally): number | null {
  return played === 0 ? null : Math.round((wins * 100) / played);
}
