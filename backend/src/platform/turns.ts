import {enforce} from '@steka/core';
import PQueue from 'p-queue';

const mostWaiting = 200;

/** A line for each key, of which only a few run at once. Whoever finds the line too long is refused. */
export class Turns {
  readonly #atOnce: number;
  readonly #lines = new Map<string, PQueue>();

  constructor(atOnce: number) {
    this.#atOnce = atOnce;
  }

  async take<Value>(key: string, run: () => Promise<Value>): Promise<Value> {
    const line = this.#lines.get(key) ?? this.#newLine(key);
    enforce(line.size >= mostWaiting ? 'tooFast' : null);
    return line.add(run);
  }

  #newLine(key: string): PQueue {
    const line = new PQueue({concurrency: this.#atOnce});
    this.#lines.set(key, line);
    line.addEventListener('idle', () => this.#lines.delete(key));
    return line;
  }
}
