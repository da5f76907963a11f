import type {Instant} from '@steka/core';
import type {Db, EngineName} from './database/engine.ts';
import type {Route} from './http/route.ts';
import type {WrittenPage} from './http/writtenPages.ts';
import type {Couriers} from './outbox/outbox.ts';
import type {Signal} from './signals.ts';
import type {Hub} from './sockets/hub.ts';
import type {Transaction} from './store.ts';
import type {TimerHandler} from './timers.ts';

/** One part of the product, as the platform sees it. */
export interface Feature {
  routes: Route[];
  pages?: WrittenPage[];
  /** By the kind given to `setTimer`. */
  timers?: Record<string, TimerHandler>;
  /** Runs in every process, after the commit that published the signal. */
  onSignal?: (
    signal: Signal,
    hub: Hub,
    db: Db,
    now: Instant,
  ) => void | Promise<void>;
  /** Removes this feature's personal data of a player who deletes their account. */
  erase?: (tx: Transaction, playerId: string) => Promise<void>;
  /** By the kind of the stored delivery. */
  couriers?: Couriers;
  /** Runs at every start, after the migrations, in one process at a time. */
  onStart?: (tx: Transaction, engine: EngineName) => Promise<void>;
  /** Clears out what has grown old, every ten minutes. */
  upkeep?: (tx: Transaction) => Promise<void>;
}
