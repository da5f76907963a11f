import {hash, verify} from '@node-rs/argon2';
import {enforce} from '@steka/core';
import pLimit from 'p-limit';
import {newToken} from '../platform/index.ts';

/** Keyboards differ in whether they send an accented letter as one code point or two. */
const normal = (password: string): string => password.normalize('NFKC');

/** Node has four threads for such work, and serving a file needs one too. */
const hashing = pLimit(2);
const mostWaiting = 200;

async function queued<Value>(run: () => Promise<Value>): Promise<Value> {
  enforce(hashing.pendingCount >= mostWaiting ? 'tooFast' : null);
  return hashing(run);
}

export const hashPassword = (password: string): Promise<string> =>
  queued(() => hash(normal(password)));

let decoy: Promise<string> | undefined;

/** Takes as long without a stored hash, so that the time does not show who has an account. */
export async function isPassword(
  stored: string | null | undefined,
  password: string,
): Promise<boolean> {
  const against = stored ?? (await (decoy ??= hash(newToken())));
  return queued(() => verify(against, normal(password)));
}
