import * as z from 'zod';
import {apiBase} from './endpoint.ts';
import {count, id} from './fields.ts';
import {matchDetail} from './matchViews.ts';
import {notice} from './notices.ts';

export const socketPath = `${apiBase}/socket`;

/** Close codes after which a client must not reconnect with the same token, or at once. */
export const socketClose = {
  signedOut: 4401,
  badMessage: 4400,
  overLimit: 4429,
} as const;

/** What a socket can watch, beside the matches that its player has a part in. */
export const topics = {
  everyPost: 'posts',
  city: (cityId: string): string => `city:${cityId}`,
  hall: (hallId: string): string => `hall:${hallId}`,
  match: (matchId: string): string => `match:${matchId}`,
};
export const maxTopics = 40;

export const clientEvent = z.discriminatedUnion('type', [
  /** Always first, so that the token stays out of the URL. A guest sends no token. */
  z.object({type: z.literal('hello'), token: z.string().max(200).optional()}),
  /** Replaces the topics that were watched. */
  z.object({
    type: z.literal('watch'),
    topics: z.array(z.string().max(50)).max(maxTopics),
  }),
]);
export type ClientEvent = z.output<typeof clientEvent>;

export const serverEvents = {
  /** Hello was accepted. What was fetched more than `quietFor` milliseconds ago may have changed untold. */
  ready: z.object({type: z.literal('ready'), quietFor: count}),
  match: z.object({
    type: z.literal('match'),
    matchId: id,
    revision: count,
    /** As this reader may see it. Null where they no longer may. */
    match: matchDetail.nullable(),
    /** The reader's requests, what waits for them or their record may have changed with it. */
    concernsReader: z.boolean(),
  }),
  notice: z.object({type: z.literal('notice'), notice, unreadNotices: count}),
  /** The reader has made this write, of stars, follows, searches or the like, perhaps elsewhere. */
  written: z.object({type: z.literal('written'), name: z.string()}),
  /** What the reader sees has changed as a whole. */
  refresh: z.object({type: z.literal('refresh')}),
};
export type ServerEvent = z.output<
  (typeof serverEvents)[keyof typeof serverEvents]
>;
