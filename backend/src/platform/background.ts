import {reportUnlessAway} from './log.ts';

/** Work that no request waits for. Its failures are reported, and a stopping server lets it finish. */
export class Background {
  readonly #running = new Set<Promise<void>>();

  run(name: string, task: () => void | Promise<void>): Promise<void> {
    const running: Promise<void> = (async () => task())()
      .catch(error => reportUnlessAway(error, name))
      .finally(() => this.#running.delete(running));
    this.#running.add(running);
    return running;
  }

  async finished(): Promise<void> {
    while (this.#running.size > 0) {
      await Promise.all(this.#running);
    }
  }
}
