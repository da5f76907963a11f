import {setTimeout as wait} from 'node:timers/promises';
import {api, minutes, Refused, type Endpoint, type Instant} from '@steka/core';
import {Turns} from '../turns.ts';

/** A minute's reads. Guests are counted by address, which a mobile network shares among many. */
const mostReads = {player: 6000, guest: 12_000};
/** Past this many, a caller's reads run one at a time, so that others never stand behind a crowd of them. */
const readsSideBySide = 200;
/** These send the whole directory, and all of a player's data. */
const countsAs = new Map<Endpoint, number>([
  [api.halls, 20],
  [api.myData, 200],
]);
/** Without it, a loop would keep the process as busy with refusals as it was with answers. */
const pauseBeforeRefusal = 250;

/** Counted in each process's memory, since a count in the database would cost more than most reads. */
export class ReadLimit {
  readonly #used = new Map<string, number>();
  readonly #turns = new Turns(1);
  #since = 0;

  async spend<Answer>(
    endpoint: Endpoint,
    kind: keyof typeof mostReads,
    key: string,
    now: Instant,
    read: () => Promise<Answer>,
  ): Promise<Answer> {
    if (Math.abs(now - this.#since) >= minutes(1)) {
      this.#used.clear();
      this.#since = now;
    }
    const cost = countsAs.get(endpoint) ?? 1;
    const used = (this.#used.get(key) ?? 0) + cost;
    this.#used.set(key, used);
    if (used > mostReads[kind]) {
      await wait(pauseBeforeRefusal);
      const seconds = Math.ceil((this.#since + minutes(1) - now) / 1000);
      throw new Refused({code: 'tooFast', params: {seconds}});
    }
    return used > readsSideBySide ? this.#turns.take(key, read) : read();
  }
}
