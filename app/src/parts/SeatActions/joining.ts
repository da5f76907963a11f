import type {Input} from '@steka/client';
import type {Match} from '@steka/core';

/** A request or a claim names the game as it is on the screen, which may be behind the server. */
export function joining({
  id,
  startAt,
  hallId,
  game,
  mode,
  distanceHost,
  distanceOpp,
}: Match): Input<'claimMatch'> {
  return {id, seen: {startAt, hallId, game, mode, distanceHost, distanceOpp}};
}
