import {hash, verify} from '@node-rs/argon2';
import {newToken} from '../platform/index.ts';

/** Keyboards differ in whether they send an accented letter as one code point or two. */
const normal = (password: string): string => password.normalize('NFKC');

export const hashPassword = (password: string): Promise<string> =>
  hash(normal(password));

let decoy: Promise<string> | undefined;

/** Takes as long without a stored hash, so that the time does not show who has an account. */
export async function isPassword(
  stored: string | null | undefined,
  password: string,
): Promise<boolean> {
  decoy ??= hashPassword(newToken());
  return verify(stored ?? (await decoy), normal(password));
}
