import type {SeenPost} from '../contract/posts.ts';
import type {Match} from '../contract/matchViews.ts';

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
