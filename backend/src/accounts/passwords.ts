import {hash, verify} from '@node-rs/argon2';
import {newToken} from '../platform/index.ts';
import {Turns} from '../platform/turns.ts';

/** Keyboards differ in whether they send an accented letter as one code point or two. */
const normal = (password: string): string => password.normalize('NFKC');

/** Node has four threads for such work, and serving a file needs one too. */
const hashing = new Turns(2);

const queued = <Value>(run: () => Promise<Value>): Promise<Value> =>
  hashing.take('everyone', run);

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
