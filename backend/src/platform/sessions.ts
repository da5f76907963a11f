import {
  days,
  orRefuse,
  type Category,
  type Instant,
  type Locale,
  type Role,
} from '@steka/core';
import {eq, sql} from 'drizzle-orm';
import {sessions} from '../tables/index.ts';
import {prepared} from './database/prepared.ts';
import {digest} from './secrets.ts';
import type {Store, Transaction} from './store.ts';

export interface Caller {
  id: string;
  role: Role;
  category: Category;
  cityId: string;
  locale: Locale;
  suspended: boolean;
  sessionId: string;
}

const maxCached = 50_000;
/** How often a session's last use is written down. */
const noteUseEvery = days(1);

const selectCaller = prepared<{tokenHash: string}, Caller & {usedAt: Instant}>(
  'selectCaller',
  sql`select players.id, role, category, city_id as "cityId", locale, suspended,
      sessions.id as "sessionId", used_at as "usedAt"
    from sessions join players on players.id = sessions.player_id
    where token_hash = ${sql.placeholder('tokenHash')} and not deleted`,
);

const selectStanding = prepared<{sessionId: string}, {suspended: boolean}>(
  'selectStanding',
  sql`select suspended from sessions join players on players.id = sessions.player_id
    where sessions.id = ${sql.placeholder('sessionId')}`,
);

/** Asks the database itself, since the session may have ended while the request waited. */
export async function isSuspendedNow(
  {db}: Transaction,
  {sessionId}: Caller,
): Promise<boolean> {
  const [standing] = await selectStanding(db, {sessionId});
  return orRefuse(standing, 'signInNeeded').suspended;
}

/** Call it after any change to a player's sessions, or to what `Caller` holds. */
export function dropCachedSessions(tx: Transaction, playerId: string): void {
  tx.publish({kind: 'account', playerId});
}

/** Finds who holds a token. It remembers them only while it would hear of a change. */
export class Callers {
  readonly #store: Store;
  readonly #cached = new Map<string, {caller: Caller; until: Instant}>();
  #hearing = false;
  /** An answer that was on its way while something changed is not kept. */
  #changes = 0;

  constructor(store: Store) {
    this.#store = store;
    store.on('hearing', hearing => {
      this.#hearing = hearing;
      this.#changes++;
      this.#cached.clear();
    });
    store.on('signal', signal => {
      if (signal.kind === 'account') {
        this.#forget(signal.playerId);
      }
    });
  }

  #forget(playerId: string): void {
    this.#changes++;
    this.#cached.forEach(({caller}, token) => {
      if (caller.id === playerId) {
        this.#cached.delete(token);
      }
    });
  }

  async find(token: string): Promise<Caller | null> {
    const {db, clock} = this.#store;
    const now = clock();
    const cached = this.#cached.get(token);
    if (cached && cached.until > now) {
      return cached.caller;
    }
    const changesBefore = this.#changes;
    const [row] = await selectCaller(db, {tokenHash: digest(token)});
    if (!row) {
      return null;
    }
    const {usedAt, ...caller} = row;
    if (now - usedAt >= noteUseEvery) {
      await db
        .update(sessions)
        .set({usedAt: now})
        .where(eq(sessions.id, caller.sessionId));
    }
    if (this.#hearing && this.#changes === changesBefore) {
      if (this.#cached.size >= maxCached) {
        this.#cached.clear();
      }
      this.#cached.set(token, {caller, until: now + noteUseEvery});
    }
    return caller;
  }
}
