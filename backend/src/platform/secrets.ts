import {hash, randomBytes} from 'node:crypto';

export const newToken = (): string => randomBytes(32).toString('base64url');

/** What is stored in place of a token, an address or another key that should not be readable. */
export const digest = (text: string): string =>
  hash('sha256', text, 'base64url');
