import * as z from 'zod';
import {disciplines, games} from '../terms/games.ts';
import {maxLength} from '../terms/limits.ts';
import {reportReasons} from '../terms/players.ts';
import type {Endpoint} from './endpoint.ts';
import {
  category,
  cityId,
  clockTime,
  count,
  filed,
  id,
  instant,
  nothing,
  page,
  pageQuery,
  replaces,
  userText,
  weekday,
} from './fields.ts';
import {hallSummary} from './halls.ts';
import {matchDetail} from './matchViews.ts';
import {playerSummary} from './players.ts';
import {postTemplate} from './posts.ts';

const playerReport = z.object({
  reason: z.enum(reportReasons),
  /** Where the player was seen, such as `match:ID` or `card`. */
  context: userText(80),
  text: userText(maxLength.statement).nullish(),
  appVersion: userText(40),
});

/** An empty `games` means every game of the discipline. */
const searchTerms = z.object({
  discipline: z.enum(disciplines),
  games: z.array(z.enum(games)).max(games.length).default([]),
  cityId: cityId.nullish(),
  hallId: id.nullish(),
  catMin: category.nullish(),
  catMax: category.nullish(),
});
const savedSearch = searchTerms
  .extend({
    id,
    hall: hallSummary.nullable(),
    /** Its hall has left the directory, so no game can fit it. */
    hallRetired: z.boolean(),
  })
  .meta({id: 'SavedSearch'});
export type SavedSearch = z.output<typeof savedSearch>;

const slotTerms = z.object({weekday, time: clockTime, template: postTemplate});
export type SlotTerms = z.output<typeof slotTerms>;
const slot = slotTerms
  .extend({
    id,
    paused: z.boolean(),
    hall: hallSummary,
    /** The start of the next game that it will post. */
    nextStartAt: instant.nullable(),
    /** The game that it has posted last, while that lies ahead. */
    posted: matchDetail.nullable(),
  })
  .meta({id: 'RecurringSlot'});
export type RecurringSlot = z.output<typeof slot>;

const invite = z
  .object({code: z.string(), inviter: playerSummary, used: z.boolean()})
  .meta({id: 'Invite'});
export type Invite = z.output<typeof invite>;

const rankings = z.object({
  halls: z.array(z.object({hall: hallSummary, matches: count})),
  players: z.array(z.object({player: playerSummary, matches: count})),
  /** The caller's own place, also beyond the list. Null for a guest, and with no match to count. */
  mine: z.object({place: count, matches: count}).nullable(),
});
export type Rankings = z.output<typeof rankings>;

const suggestedPlayer = playerSummary.extend({
  /** A past opponent, a followed player, or the host of a recent post. */
  reason: z.enum(['opponent', 'followed', 'host']),
});
export type SuggestedPlayer = z.output<typeof suggestedPlayer>;

export const communityApi = {
  block: {
    method: 'PUT',
    path: '/players/:id/block',
    access: 'player',
    summary: 'Hide the two players from each other',
    answer: nothing,
  },
  unblock: {
    method: 'DELETE',
    path: '/players/:id/block',
    access: 'player',
    summary: 'Lift one’s own block',
    answer: nothing,
  },
  myBlocks: {
    method: 'GET',
    path: '/me/blocks',
    access: 'player',
    summary: 'The players that the caller has blocked',
    query: pageQuery,
    answer: page(playerSummary),
  },
  follow: {
    method: 'PUT',
    path: '/players/:id/follow',
    access: 'player',
    summary: 'Follow a player, and hear of their posts',
    answer: nothing,
  },
  unfollow: {
    method: 'DELETE',
    path: '/players/:id/follow',
    access: 'player',
    summary: 'Stop following',
    answer: nothing,
  },
  suggestedPlayers: {
    method: 'GET',
    path: '/me/suggested-players',
    access: 'player',
    summary: 'A few players of this city whom the caller might challenge',
    query: z.object({cityId, discipline: z.enum(disciplines)}),
    answer: page(suggestedPlayer),
  },
  reportPlayer: {
    method: 'POST',
    path: '/players/:id/reports',
    access: 'player',
    summary: 'Report a player; only moderators see it',
    body: playerReport.extend({replaces}),
    answer: filed,
  },
  reportComment: {
    method: 'POST',
    path: '/me/comment-reports',
    access: 'player',
    summary:
      'Report a comment on the caller’s own card; only moderators learn who wrote it',
    body: playerReport
      .pick({appVersion: true})
      .extend({comment: userText(maxLength.comment)}),
    answer: nothing,
  },
  mySearches: {
    method: 'GET',
    path: '/searches',
    access: 'player',
    summary: 'The caller’s saved searches',
    answer: page(savedSearch),
  },
  saveSearch: {
    method: 'POST',
    path: '/searches',
    access: 'player',
    summary: 'Hear of new games that match',
    body: searchTerms,
    answer: savedSearch,
  },
  deleteSearch: {
    method: 'DELETE',
    path: '/searches/:id',
    access: 'player',
    summary: 'Delete a saved search',
    answer: nothing,
  },
  mySlots: {
    method: 'GET',
    path: '/slots',
    access: 'player',
    summary: 'The caller’s recurring slots',
    answer: page(slot),
  },
  createSlot: {
    method: 'POST',
    path: '/slots',
    access: 'player',
    summary: 'Post this game every week, 24 hours ahead',
    body: slotTerms,
    answer: slot,
  },
  editSlot: {
    method: 'PUT',
    path: '/slots/:id',
    access: 'player',
    summary: 'Change a slot; a game that it has posted stays as it is',
    body: slotTerms,
    answer: slot,
  },
  pauseSlot: {
    method: 'PATCH',
    path: '/slots/:id',
    access: 'player',
    summary: 'Pause or unpause a slot',
    body: z.object({paused: z.boolean()}),
    answer: slot,
  },
  deleteSlot: {
    method: 'DELETE',
    path: '/slots/:id',
    access: 'player',
    summary: 'Delete a slot; its posts stay',
    answer: nothing,
  },
  createInvite: {
    method: 'POST',
    path: '/invites',
    access: 'player',
    summary: 'A new invite, which works once',
    answer: invite,
  },
  invite: {
    method: 'GET',
    path: '/invites/:code',
    access: 'anyone',
    summary: 'Who an invite is from',
    answer: invite,
  },
  acceptInvite: {
    method: 'POST',
    path: '/invites/:code/accept',
    access: 'player',
    summary: 'Use an invite: the two then follow each other',
    answer: invite,
  },
  rankings: {
    method: 'GET',
    path: '/rankings',
    access: 'anyone',
    summary: 'Halls and players by matches completed in the last 30 days',
    answer: rankings,
  },
} as const satisfies Record<string, Endpoint>;
