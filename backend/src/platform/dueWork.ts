import {minutes} from '@steka/core';
import {reportUnlessAway} from './log.ts';
import type {Store} from './store.ts';
import type {Feature} from './feature.ts';
import {runDueTimers} from './timers.ts';

/** Polling, where a timeout to the next due time would miss a clock that jumps. */
const pollEvery = 250;
const upkeepEvery = minutes(10);

export interface DueWork {
  /** Ends once all that is due at this moment has run. */
  run(): Promise<void>;
  stop(): Promise<void>;
}

const report = (error: unknown): void => reportUnlessAway(error, 'due work');

export function startDueWork(store: Store, features: Feature[]): DueWork {
  const handlers = Object.fromEntries(
    features.flatMap(({timers = {}}) => Object.entries(timers)),
  );
  const stopping = new AbortController();
  let latestPass = Promise.resolve();
  let lastUpkeep = -Infinity;

  async function pass(): Promise<void> {
    await runDueTimers(store, handlers, stopping.signal);
    if (Math.abs(store.clock() - lastUpkeep) >= upkeepEvery) {
      lastUpkeep = store.clock();
      for (const upkeep of features.flatMap(feature => feature.upkeep ?? [])) {
        await store.transaction(upkeep).catch(report);
      }
    }
  }

  function run(): Promise<void> {
    latestPass = latestPass.then(pass).catch(report);
    return latestPass;
  }

  const poll = setTimeout(async () => {
    await run();
    if (!stopping.signal.aborted) {
      poll.refresh();
    }
  }, pollEvery);

  return {
    run,
    async stop() {
      stopping.abort();
      clearTimeout(poll);
      await latestPass;
    },
  };
}
