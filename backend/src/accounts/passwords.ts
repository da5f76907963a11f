import {hash, verify} from '@node-rs/argon2';
import {inTurnToHash} from '../platform/hashing.ts';
import {newToken} from '../platform/index.ts';

/** Keyboards differ in whether they send an accented letter as one code point or two. */
const normal = (password: string): string => password.normalize('NFKC');

export const hashPassword = (password: string): Promise<string> =>
  inTurnToHash(() => hash(normal(password)));

let decoy: Promise<string> | undefined;

/** Takes as long without a stored hash, so that the time does not show who has an account. */
export async function isPassword(
  stored: string | null | undefined,
  password: string,
): Promise<boolean> {
  const against = stored ?? (await (decoy ??= hash(newToken())));
  return inTurnToHash(() => verify(against, normal(password)));
}
