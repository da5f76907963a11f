import {and, eq, sql} from 'drizzle-orm';
import {openSockets} from '../../tables/index.ts';
import type {Db} from '../database/engine.ts';
import {prepared} from '../database/prepared.ts';
import {digest} from '../secrets.ts';
import type {Store} from '../store.ts';

const value = sql.placeholder;

/**
 * One statement and no lock, since every phone reconnects at once after a restart.
 * Sockets that open in the very same instant may therefore pass the limit by a few.
 */
const insertPlace = prepared<
  typeof openSockets.$inferInsert & {max: number},
  unknown
>(
  'insertSocketPlace',
  sql`insert into open_sockets (id, holder, process_name)
    select ${value('id')}::uuid, ${value('holder')}::text, ${value('processName')}::text
    where (select count(*) from open_sockets where holder = ${value('holder')}) < ${value('max')}
    returning 1`,
);

/** Counts open sockets across all processes. */
export class SocketPlaces {
  readonly #store: Store;
  readonly #held = new Set<string>();
  /** Closed sockets whose rows may still stand. */
  readonly #unreturned = new Set<string>();

  constructor(store: Store) {
    this.#store = store;
  }

  /** False if the holder, a player or an address, already has `max` sockets. */
  async take(id: string, holderKey: string, max: number): Promise<boolean> {
    const {db, engine} = this.#store;
    const holder = digest(holderKey);
    const place = {id, holder, processName: engine.processName, max};
    this.#held.add(id);
    if ((await insertPlace(db, place)).length > 0) {
      return true;
    }
    await this.sweep(db, holder);
    return (await insertPlace(db, place)).length > 0;
  }

  async giveBack(id: string): Promise<void> {
    if (this.#held.delete(id)) {
      this.#unreturned.add(id);
      await this.#store.db.delete(openSockets).where(eq(openSockets.id, id));
      this.#unreturned.delete(id);
    }
  }

  /** For a process that is stopping: the next sweep frees its places all at once. */
  abandon(): void {
    this.#held.clear();
  }

  /** Frees the places of processes that have ended, and those that this one could not give back. */
  async sweep(db: Db, holder?: string): Promise<void> {
    await db.delete(openSockets).where(
      and(
        holder === undefined ? undefined : eq(openSockets.holder, holder),
        sql`case when process_name = ${this.#store.engine.processName}
          then id = any(${sql.param([...this.#unreturned])}::uuid[])
          else not exists (select from pg_stat_activity where application_name = process_name) end`,
      ),
    );
  }
}
