const firstWait = 500;
const longestWait = 15_000;

/** Doubles with each failure. The random part keeps phones from all returning at once after an outage. */
export function waitAfter(failures: number): number {
  const wait = Math.min(firstWait * 2 ** failures, longestWait);
  return wait * (0.5 + Math.random() / 2);
}
