import {EventEmitter} from 'node:events';
import {setTimeout as wait} from 'node:timers/promises';
import {Refused, type Instant} from '@steka/core';
import {openEmbedded} from './database/embedded/open.ts';
import type {Db, Engine, Urgency} from './database/engine.ts';
import {isLostRace} from './database/errors.ts';
import {withMeanwhile, type Meanwhile} from './database/meanwhile.ts';
import {migrate} from './database/migrate.ts';
import {openPostgres} from './database/postgres.ts';
import {publicUrlOf, type Settings} from './settings.ts';
import type {Signal} from './signals.ts';
import type {Feature} from './feature.ts';

export type Clock = () => Instant;

/** One transaction, at one moment. */
export interface Transaction {
  db: Db;
  now: Instant;
  /**
   * Goes on without waiting for the work, and commits only if it succeeds. The database runs statements in the order
   * sent: a prepared one is sent when it is called, and any other only at the caller's next wait.
   */
  meanwhile: Meanwhile;
  /** For one statement, already sent, that only the database can fail: not even the commit waits for it. */
  withCommit: Meanwhile;
  /** Tells every process, once the transaction has committed. */
  publish(signal: Signal): void;
  /** What links start with. */
  publicUrl: string;
  canMail: boolean;
}

/** Thrown to run the transaction again, when what it read before taking its locks has changed. */
export class Retry extends Error {}

const maxAttempts = 10;

interface StoreEvents {
  signal: [Signal];
  /** Whether the other processes' signals arrive. */
  hearing: [boolean];
}

/** The open database, with the clock and the settings that all work on it shares. */
export class Store extends EventEmitter<StoreEvents> {
  readonly engine: Engine;
  readonly db: Db;
  readonly settings: Settings;
  readonly clock: Clock;

  constructor(engine: Engine, settings: Settings, clock: Clock) {
    super();
    this.engine = engine;
    this.db = engine.db;
    this.settings = settings;
    this.clock = clock;
  }

  get canMail(): boolean {
    return this.settings.SMTP_URL !== undefined;
  }

  /** Inside `run`, use `tx.db` alone: on the embedded engine, `store.db` would wait for ever. */
  async transaction<Value>(
    run: (tx: Transaction) => Promise<Value>,
    urgency?: Urgency,
  ): Promise<Value> {
    this.engine.requireRoom?.();
    for (let attempt = 0; attempt < maxAttempts; attempt++) {
      try {
        return await this.#attempt(run, urgency);
      } catch (error) {
        if (!(error instanceof Retry || isLostRace(error))) {
          throw error;
        }
        await wait(Math.random() * 10 * attempt);
      }
    }
    throw new Refused('busy');
  }

  async #attempt<Value>(
    run: (tx: Transaction) => Promise<Value>,
    urgency?: Urgency,
  ): Promise<Value> {
    const signals: Signal[] = [];
    const value = await withMeanwhile(withCommit =>
      this.engine.transaction(async db => {
        const answer = await withMeanwhile(async meanwhile =>
          run({
            db,
            now: this.clock(),
            meanwhile,
            withCommit,
            publish: signal => signals.push(signal),
            publicUrl: publicUrlOf(this.settings),
            canMail: this.canMail,
          }),
        );
        if (signals.length > 0) {
          withCommit(this.engine.broadcast(db, JSON.stringify(signals)));
        }
        return answer;
      }, urgency),
    );
    this.#deliver(signals);
    return value;
  }

  #deliver(signals: Signal[]): void {
    signals.forEach(signal => this.emit('signal', signal));
  }

  listen(): Promise<void> {
    return this.engine.listen({
      onMessage: message => this.#deliver(JSON.parse(message)),
      onHearing: hearing => this.emit('hearing', hearing),
    });
  }

  close(): Promise<void> {
    return this.engine.close();
  }
}

/** With `shared`, an embedded database that a server holds is reached through that server. */
export function openEngine(
  {DATABASE_URL, DATA_DIR}: Settings,
  {shared = false} = {},
): Promise<Engine> {
  return DATABASE_URL
    ? openPostgres(DATABASE_URL)
    : openEmbedded(DATA_DIR, {shared});
}

/** Opens the database, brings it up to date and lets the features add what they start with. */
export async function openStore(
  settings: Settings,
  features: Feature[],
  {clock = () => Date.now(), shared}: {clock?: Clock; shared?: boolean} = {},
): Promise<Store> {
  const store = new Store(
    await openEngine(settings, {shared}),
    settings,
    clock,
  );
  try {
    await store.transaction(async tx => {
      await migrate(tx.db);
      for (const feature of features) {
        await feature.onStart?.(tx, store.engine.name);
      }
    });
  } catch (error) {
    await store.close();
    throw error;
  }
  return store;
}
