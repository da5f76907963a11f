import type {Db, EngineName} from './database/engine.ts';
import type {Route} from './http/route.ts';
import type {Signal} from './signals.ts';
import type {Hub} from './sockets/hub.ts';
import type {Work} from './store.ts';
import type {TimerHandler} from './timers.ts';

/** One part of the product, as the platform sees it. */
export interface Subject {
  routes: Route[];
  /** By the kind given to `setTimer`. */
  timers?: Record<string, TimerHandler>;
  /** Runs in every process, after the commit that published the signal. */
  onSignal?: (signal: Signal, hub: Hub, db: Db) => void | Promise<void>;
  /** Removes this subject's personal data of a player who deletes their account. */
  erase?: (work: Work, playerId: string) => Promise<void>;
  /** Runs at every start, after the migrations, in one process at a time. */
  onStart?: (work: Work, engine: EngineName) => Promise<void>;
  /** Clears out what has grown old, every ten minutes. */
  upkeep?: (work: Work) => Promise<void>;
}
