import type {SeenPost} from './posts.ts';
import type {Match} from './matchViews.ts';

/** A request or a claim names the game as it is on the screen, which may be behind the server. */
export function joining({
  id,
  startAt,
  hallId,
  game,
  mode,
  distanceHost,
  distanceOpp,
}: Match): {id: string; seen: SeenPost} {
  return {id, seen: {startAt, hallId, game, mode, distanceHost, distanceOpp}};
}
