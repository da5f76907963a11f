import type {Reliability} from '../contract/players.ts';

export const matchesToVerify = 5;

/** Rounded down, so 100% means no no-show; null while there is nothing to count. */
export function reliabilityOf(
  completed: number,
  noShows: number,
  lateCancels: number,
): Reliability {
  const counted = completed + noShows;
  return {
    percent: counted === 0 ? null : Math.floor((completed * 100) / counted),
    completed,
    noShows,
    lateCancels,
  };
}

export function isVerified(completed: number, noShows: number): boolean {
  return completed >= matchesToVerify && noShows === 0;
}
