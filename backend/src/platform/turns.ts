import {enforce} from '@steka/core';
import pLimit, {type Limit} from 'p-limit';

const mostWaiting = 200;

/** A line for each key, of which only a few run at once. Whoever finds the line too long is refused. */
export class Turns {
  readonly #atOnce: number;
  readonly #lines = new Map<string, {limit: Limit; length: number}>();

  constructor(atOnce: number) {
    this.#atOnce = atOnce;
  }

  async take<Value>(key: string, run: () => Promise<Value>): Promise<Value> {
    const line = this.#lines.get(key) ?? {
      limit: pLimit(this.#atOnce),
      length: 0,
    };
    enforce(line.length >= this.#atOnce + mostWaiting ? 'tooFast' : null);
    this.#lines.set(key, line);
    line.length++;
    try {
      return await line.limit(run);
    } finally {
      if (--line.length === 0) {
        this.#lines.delete(key);
      }
    }
  }
}
