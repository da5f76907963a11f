import * as z from 'zod';
import {disciplines, games} from '../terms/games.ts';
import {messageCodes} from '../terms/matches.ts';
import {anyone, player} from './endpoint.ts';
import {
  category,
  cityId,
  count,
  cursor,
  givenInstant,
  id,
  page,
} from './fields.ts';
import {
  joinRequest,
  match,
  matchDetail,
  requestCard,
  withMatch,
} from './matchViews.ts';
import {post, seenPost} from './posts.ts';

const feedFilter = z.object({
  discipline: z.enum(disciplines).optional(),
  game: z.enum(games).optional(),
  cityId: cityId.optional(),
  hallId: id.optional(),
  /** The host's category. */
  category: category.optional(),
  catMin: category
    .optional()
    .describe('With catMax, a range for the host’s category'),
  catMax: category.optional(),
  date: z.iso.date().optional().describe('The day of the start, in hall time'),
});
export type FeedFilter = z.output<typeof feedFilter>;

const myMatchesQuery = z.object({
  section: z.enum(['upcoming', 'history']).default('upcoming'),
  discipline: z.enum(disciplines).optional(),
  /** Only the matches against this player. */
  opponentId: id.optional(),
  cursor,
});

const myRequests = z.object({
  /** The caller's posts with requests waiting, soonest first. */
  incoming: z.array(
    z.object({match: matchDetail, requests: z.array(requestCard)}),
  ),
  /** Direct challenges that wait for the caller. */
  challenges: z.array(matchDetail),
  /** The caller's own requests (see `myRequest`) and challenges, for games that lie ahead. */
  outgoing: z.array(matchDetail),
});
export type MyRequests = z.output<typeof myRequests>;

const joining = z.object({seen: seenPost.optional()});

const summary = z.object({
  /** Requests and challenges that wait for the caller. */
  requests: count,
  unreadNotices: count,
  /** Matches whose `awaiting` is set, the most urgent first. */
  awaiting: z.array(matchDetail),
});
export type Summary = z.output<typeof summary>;

export const matchApi = {
  feed: anyone.get('/feed', {
    summary: 'Open games: live tables first, then by start',
    query: feedFilter.extend({cursor}),
    answer: page(match),
  }),
  match: anyone.get('/matches/:id', {
    summary: 'One match',
    answer: matchDetail,
  }),
  myMatches: player.get('/me/matches', {
    summary:
      'Upcoming (own open posts and unsettled matches, soonest first) or history (latest first)',
    query: myMatchesQuery,
    answer: page(matchDetail),
  }),
  myRequests: player.get('/me/requests', {
    summary: 'Incoming and outgoing requests and challenges',
    answer: myRequests,
  }),
  mySummary: player.get('/me/summary', {
    summary: 'All that waits for the caller',
    answer: summary,
  }),
  postMatch: player.post('/matches', {
    summary: 'Post a game or send a direct challenge',
    body: post,
    answer: matchDetail,
  }),
  editMatch: player.put('/matches/:id', {
    summary: 'Edit a post while the seat is free',
    body: post,
    answer: matchDetail,
  }),
  cancelMatch: player.post('/matches/:id/cancel', {
    summary:
      'Cancel, give the seat back, or decline a challenge or a logged game',
    answer: matchDetail,
  }),
  claimMatch: player.post('/matches/:id/claim', {
    summary: 'Claim an open challenge or accept a direct one',
    body: joining,
    answer: matchDetail,
  }),
  askToJoin: player.post('/matches/:id/requests', {
    summary:
      'Ask to join, or with startAt ask for another time, also of a challenge',
    body: joining.extend({startAt: givenInstant.nullish()}),
    answer: joinRequest.extend(withMatch),
  }),
  matchRequests: player.get('/matches/:id/requests', {
    summary: 'The host sees every request; anyone else their own',
    answer: page(requestCard),
  }),
  acceptRequest: player.post('/requests/:id/accept', {
    summary:
      'Seat this player at the time they asked for, and decline the rest',
    body: z.object({
      startAt: givenInstant
        .nullish()
        .describe('The request’s startAt as the host saw it'),
    }),
    answer: joinRequest.extend(withMatch),
  }),
  declineRequest: player.post('/requests/:id/decline', {
    summary: 'Decline a request',
    answer: joinRequest.extend(withMatch),
  }),
  withdrawRequest: player.post('/requests/:id/withdraw', {
    summary: 'Withdraw one’s own request',
    answer: joinRequest.extend(withMatch),
  }),
  proposeMove: player.post('/matches/:id/proposal', {
    summary:
      'Propose a new start for a confirmed match, or replace one’s own proposal',
    body: z.object({startAt: givenInstant}),
    answer: matchDetail,
  }),
  acceptMove: player.post('/matches/:id/proposal/accept', {
    summary: 'Agree to the proposed start that one has seen',
    body: z.object({startAt: givenInstant}),
    answer: matchDetail,
  }),
  declineMove: player.post('/matches/:id/proposal/decline', {
    summary: 'Keep the old start: decline a proposal, or withdraw one’s own',
    answer: matchDetail,
  }),
  answerStillOn: player.post('/matches/:id/still-on', {
    summary:
      'Answer "Still on?" or "Still coming?"; a Yes is taken from 12 hours before the start',
    body: z.object({on: z.boolean()}),
    answer: matchDetail,
  }),
  sendMessage: player.post('/matches/:id/messages', {
    summary: 'Send a quick message',
    body: z.object({code: z.enum(messageCodes)}),
    answer: matchDetail,
  }),
};
