import {
  setImmediate as letOthersRun,
  setTimeout as wait,
} from 'node:timers/promises';
import {deliveryKinds, type DeliveryKind} from '../../tables/index.ts';
import {isDatabaseAway} from '../database/errors.ts';
import {reportError, reportUnlessAway} from '../log.ts';
import {idsOf} from '../rows.ts';
import type {Store, Transaction} from '../store.ts';
import {
  claimBatch,
  finish,
  finishDue,
  isAnyDue,
  lockClaimed,
  postpone,
  type Claimant,
  type Courier,
  type Delivery,
} from './deliveries.ts';

export type Couriers = Partial<Record<DeliveryKind, Courier>>;

const pollEvery = 250;
const sendsAtOnce = 4;
const longestSend = 60_000;
/** How long sends in flight get to finish when the server stops. */
const stopWithin = 5000;

/** Sends what is stored in `deliveries`: once across all processes, and apart from every request and timer. */
export class Outbox {
  readonly #store: Store;
  readonly #couriers: Couriers;
  readonly #sending = new Map<Delivery[], Promise<void>>();
  readonly #cutOff = new AbortController();
  readonly #poll: NodeJS.Timeout;
  #latestPass = Promise.resolve();
  #isOpen: boolean;

  constructor(store: Store, couriers: Couriers) {
    this.#store = store;
    this.#couriers = couriers;
    this.#isOpen = store.canMail;
    this.#poll = setTimeout(async () => {
      await this.#pass();
      if (this.#isOpen) {
        this.#poll.refresh();
      }
    }, pollEvery);
  }

  /** Ends once all that is due has been sent or has failed. */
  async drain(): Promise<void> {
    await this.#pass();
    await Promise.all(this.#sending.values());
  }

  async stop(): Promise<void> {
    this.#isOpen = false;
    clearTimeout(this.#poll);
    const giveUp = setTimeout(() => this.#cutOff.abort(), stopWithin);
    await this.drain();
    clearTimeout(giveUp);
  }

  #pass(): Promise<void> {
    this.#latestPass = this.#latestPass
      .then(() => this.#startDue())
      .catch(error => reportUnlessAway(error, 'claiming mail'));
    return this.#latestPass;
  }

  async #startDue(): Promise<void> {
    while (this.#isOpen) {
      const batch = await this.#claimNext();
      if (!batch) {
        return;
      }
      this.#sending.set(
        batch,
        this.#deliver(batch)
          .catch(error => reportUnlessAway(error, 'recording mail'))
          .finally(() => this.#sending.delete(batch)),
      );
      if (this.#sending.size >= sendsAtOnce) {
        await Promise.race(this.#sending.values());
      }
      // The embedded engine never waits, so a backlog with nothing left to send would shut requests out.
      await letOthersRun();
    }
  }

  async #claimNext(): Promise<Delivery[] | null> {
    const {db, engine, clock} = this.#store;
    const claimant: Claimant = {
      processName: engine.processName,
      busyIds: [...this.#sending.keys()].flatMap(idsOf),
    };
    if (!(await isAnyDue(db, claimant, clock()))) {
      return null;
    }
    return this.#store.transaction(async tx => {
      for (const kind of deliveryKinds) {
        const batch = await claimBatch(tx, claimant, kind);
        if (batch.length > 0) {
          return batch;
        }
      }
      return null;
    });
  }

  async #deliver(batch: Delivery[]): Promise<void> {
    const outcome = await this.#send(idsOf(batch)).catch(error => {
      reportError(error, 'sending mail');
      return (tx: Transaction) => postpone(tx, batch);
    });
    // A mail that has left would leave again if a short outage kept that from being written down.
    for (;;) {
      try {
        return await this.#store.transaction(outcome);
      } catch (error) {
        if (!this.#isOpen || !isDatabaseAway(error)) {
          throw error;
        }
        await wait(pollEvery);
      }
    }
  }

  /** Gives what to write down. */
  async #send(ids: string[]): Promise<(tx: Transaction) => Promise<void>> {
    const checkedAt = this.#store.clock();
    const parcel = await this.#store.transaction(async tx => {
      const [first, ...rest] = await lockClaimed(tx, ids);
      return first && this.#couriers[first.kind]?.(tx, [first, ...rest]);
    });
    if (!parcel) {
      return tx => finishDue(tx, ids, checkedAt);
    }
    await parcel.send(
      this.#store.settings,
      AbortSignal.any([this.#cutOff.signal, AbortSignal.timeout(longestSend)]),
    );
    return async tx => {
      await finish(tx, ids);
      await parcel.onSent?.(tx);
    };
  }
}
