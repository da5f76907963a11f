import {and, eq, sql} from 'drizzle-orm';
import {openSockets} from '../../tables/index.ts';
import type {Db} from '../database/engine.ts';
import {digest} from '../secrets.ts';
import type {Store} from '../store.ts';

/** Counts open sockets across all processes. */
export class SocketPlaces {
  readonly #store: Store;
  readonly #held = new Set<string>();

  constructor(store: Store) {
    this.#store = store;
  }

  /** False if the holder, a player or an address, already has `max` sockets. */
  take(socketId: string, holderKey: string, max: number): Promise<boolean> {
    const holder = digest(holderKey);
    const {processName} = this.#store.engine;
    this.#held.add(socketId);
    return this.#store.work(async ({db}) => {
      const isFull = async (): Promise<boolean> =>
        (await db.$count(openSockets, eq(openSockets.holder, holder))) >= max;
      await db.execute(
        sql`select pg_advisory_xact_lock(hashtext('sockets'), hashtext(${holder}))`,
      );
      if (await isFull()) {
        await this.sweep(db, holder);
        if (await isFull()) {
          return false;
        }
      }
      await db.insert(openSockets).values({id: socketId, holder, processName});
      return true;
    });
  }

  async giveBack(socketId: string): Promise<void> {
    if (this.#held.delete(socketId)) {
      await this.#store.db
        .delete(openSockets)
        .where(eq(openSockets.id, socketId));
    }
  }

  /** Frees the places of processes that have died, and those that this one could not give back. */
  async sweep(db: Db, holder?: string): Promise<void> {
    await db.delete(openSockets).where(
      and(
        holder === undefined ? undefined : eq(openSockets.holder, holder),
        sql`case when process_name = ${this.#store.engine.processName}
          then id <> all(${sql.param([...this.#held])}::uuid[])
          else not exists (select from pg_stat_activity where application_name = process_name) end`,
      ),
    );
  }
}
