import * as z from 'zod';
import {apiBase} from './endpoint.ts';
import {cityId} from './fields.ts';
import type {Match} from './matchViews.ts';
import type {Notice} from './notices.ts';

export const socketPath = `${apiBase}/socket`;

/** Close codes after which a client must not reconnect with the same token, or at once. */
export const socketClose = {
  signedOut: 4401,
  badMessage: 4400,
  overLimit: 4429,
} as const;

export const clientEvent = z.discriminatedUnion('type', [
  /** Always first, so that the token stays out of the URL. A guest sends no token. */
  z.object({type: z.literal('hello'), token: z.string().max(200).optional()}),
  /** Which city's feed to hear of; null for all cities. */
  z.object({type: z.literal('watch'), cityId: cityId.nullable()}),
]);
export type ClientEvent = z.output<typeof clientEvent>;

export type ServerEvent =
  /** Hello was accepted. Whatever happened before it must be fetched. */
  | {type: 'ready'}
  /** A match that the player has a part in has changed. */
  | {type: 'match'; matchId: string}
  /** A post in the watched city appeared or changed, or (null) left the feed. `asked` is always false here. */
  | {type: 'feed'; matchId: string; match: Match | null}
  | {type: 'notice'; notice: Notice}
  /** What the player may see has changed as a whole. */
  | {type: 'refresh'};
