import type {Match} from '../contract/matchViews.ts';
import type {Locale} from '../terms/players.ts';
import {playerName} from './players.ts';

/** For someone who has followed a link and never heard of it. */
export const aboutSteka: Record<Locale, string> = {
  en: 'Steka finds you a game of pool or carom in Greece, against players who turn up.',
  el: 'Με το Steka βρίσκεις παιχνίδι, αμερικάνικο ή γαλλικό, με αντιπάλους που δεν σε στήνουν.',
};

/** "Anna 5–3 Babis", the host first. Null until the result counts, since only then may others see it. */
export function scoreLine(
  {state, result, host, opponent}: Match,
  locale: Locale,
): string | null {
  return state === 'completed' && result?.state === 'confirmed' && opponent
    ? `${playerName(host, locale)} ${result.scoreHost}–${result.scoreOpp} ${playerName(opponent, locale)}`
    : null;
}
