import {
  days,
  type Category,
  type Instant,
  type Locale,
  type Role,
} from '@steka/core';
import {and, eq, not, sql} from 'drizzle-orm';
import {players, sessions} from '../tables/index.ts';
import type {Db} from './database/engine.ts';
import {builtOnce} from './database/prepared.ts';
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

const selectByToken = builtOnce(db => {
  const {id, role, category, cityId, locale, suspended} = players;
  return db
    .select({
      id,
      role,
      category,
      cityId,
      locale,
      suspended,
      sessionId: sessions.id,
      usedAt: sessions.usedAt,
    })
    .from(sessions)
    .innerJoin(players, eq(players.id, sessions.playerId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        not(players.deleted),
      ),
    )
    .prepare('selectCaller');
});

async function selectCaller(
  db: Db,
  token: string,
): Promise<(Caller & {usedAt: Instant}) | undefined> {
  const [row] = await selectByToken(db).execute({tokenHash: digest(token)});
  // Only a deleted player has no city.
  return row?.cityId ? {...row, cityId: row.cityId} : undefined;
}

const selectStanding = builtOnce(db =>
  db
    .select({suspended: players.suspended})
    .from(sessions)
    .innerJoin(players, eq(players.id, sessions.playerId))
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare('selectStanding'),
);

/** Asks the database itself, since the session may have ended while the request waited. */
export async function standingNow(
  {db}: Transaction,
  {sessionId}: Caller,
): Promise<'active' | 'suspended' | 'signedOut'> {
  const [player] = await selectStanding(db).execute({sessionId});
  if (!player) {
    return 'signedOut';
  }
  return player.suspended ? 'suspended' : 'active';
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
    const row = await selectCaller(db, token);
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
