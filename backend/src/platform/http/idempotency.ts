import {
  createCipheriv,
  createDecipheriv,
  hash,
  randomBytes,
  scrypt,
  type BinaryLike,
} from 'node:crypto';
import {promisify} from 'node:util';
import {enforce, Refused, windows, type Instant} from '@steka/core';
import {eq, lt, sql} from 'drizzle-orm';
import {storedAnswers} from '../../tables/index.ts';
import type {Db} from '../database/engine.ts';
import {prepared} from '../database/prepared.ts';
import {inTurnToHash} from '../hashing.ts';
import {digest} from '../secrets.ts';
import type {Transaction} from '../store.ts';

/** Stands in for the answer of a write that was called off before it came. */
const closed = '';
const cipher = 'aes-256-gcm';
const slowHash = promisify<BinaryLike, BinaryLike, number, Buffer>(scrypt);

// Every write runs these two, so they are prepared.
const id = sql.placeholder('id');
const selectAnswer = prepared<{id: string}, {sealed: string}>(
  'selectAnswer',
  sql`select sealed from stored_answers where id = ${id}`,
);
const insertAnswer = prepared<
  {id: string; sealed: string; now: Instant},
  unknown
>(
  'insertAnswer',
  sql`insert into stored_answers (id, sealed, created_at)
    values (${id}, ${sql.placeholder('sealed')}, ${sql.placeholder('now')})`,
);

const saltOf = (owner: string, key: string): string => `${owner} ${key}`;

/**
 * Where the answer to one `Idempotency-Key` is kept. It is encrypted with a secret made from the request itself,
 * so the table holds no readable token or name, and only the very same request opens it.
 */
export class StoredAnswer {
  readonly #id: string;
  readonly #secret: Buffer;

  constructor(slotId: string, secret: Buffer) {
    this.#id = slotId;
    this.#secret = secret;
  }

  static async of(
    owner: string,
    key: string,
    request: string,
  ): Promise<StoredAnswer> {
    if (key.length > 255) {
      throw new Refused({
        code: 'tooLong',
        field: 'Idempotency-Key',
        params: {max: 255},
      });
    }
    const salt = saltOf(owner, key);
    // With a quick hash, a stolen table would be a quick way to try passwords.
    const secret = /password":/i.test(request)
      ? await inTurnToHash(() => slowHash(request, salt, 32))
      : hash('sha256', `${salt} ${request}`, 'buffer');
    return new StoredAnswer(digest(salt), secret);
  }

  async read(db: Db): Promise<string | undefined> {
    const [row] = await selectAnswer(db, {id: this.#id});
    if (!row) {
      return undefined;
    }
    enforce(row.sealed === closed ? 'keyClosed' : null);
    const sealed = Buffer.from(row.sealed, 'base64');
    const opener = createDecipheriv(
      cipher,
      this.#secret,
      sealed.subarray(0, 12),
    );
    opener.setAuthTag(sealed.subarray(12, 28));
    try {
      return Buffer.concat([
        opener.update(sealed.subarray(28)),
        opener.final(),
      ]).toString();
    } catch {
      throw new Refused('keyReused');
    }
  }

  keep(tx: Transaction, answer: string): void {
    const nonce = randomBytes(12);
    const sealer = createCipheriv(cipher, this.#secret, nonce);
    const text = Buffer.concat([sealer.update(answer), sealer.final()]);
    const sealed = Buffer.concat([nonce, sealer.getAuthTag(), text]).toString(
      'base64',
    );
    tx.withCommit(insertAnswer(tx.db, {id: this.#id, sealed, now: tx.now}));
  }
}

/** Says whether the write under this key was done. If it was not, it never will be, however late it arrives. */
export async function closeKey(
  {db, now}: Transaction,
  owner: string,
  key: string,
): Promise<boolean> {
  const answerId = digest(saltOf(owner, key));
  await db
    .insert(storedAnswers)
    .values({id: answerId, sealed: closed, createdAt: now})
    .onConflictDoNothing();
  const [row] = await db
    .select({sealed: storedAnswers.sealed})
    .from(storedAnswers)
    .where(eq(storedAnswers.id, answerId));
  return row?.sealed !== closed;
}

export async function sweepAnswers(tx: Transaction): Promise<void> {
  await tx.db
    .delete(storedAnswers)
    .where(lt(storedAnswers.createdAt, tx.now - windows.idempotency));
}
