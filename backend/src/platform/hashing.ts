import {Turns} from './turns.ts';

/** Node has four threads for such work, and serving a file needs one too. */
const hashing = new Turns(2);

/** Every slow hash goes through here. */
export const inTurnToHash = <Value>(
  run: () => Promise<Value>,
): Promise<Value> => hashing.take('everyone', run);
