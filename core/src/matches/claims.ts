import type {ResultEntry, WholeMatch} from './wholeMatch.ts';

/** What the players said of the score. A decision changes or removes the result, and so keeps this with it. */
export function claimsOf({
  match: {decision},
  result,
}: WholeMatch): ResultEntry | null {
  const ruled = decision?.outcome === 'keep' || decision?.outcome === 'correct';
  return result && !ruled ? {...result} : (decision?.claims ?? null);
}
