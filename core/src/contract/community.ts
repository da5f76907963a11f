import * as z from 'zod';
import {disciplines, games} from '../terms/games.ts';
import {maxLength} from '../terms/limits.ts';
import {reportReasons} from '../terms/players.ts';
import {anyone, player} from './endpoint.ts';
import {
  category,
  cityId,
  clockTime,
  count,
  filed,
  id,
  instant,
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
  block: player.put('/players/:id/block', {
    summary: 'Hide the two players from each other',
  }),
  unblock: player.delete('/players/:id/block', {
    summary: 'Lift one’s own block',
  }),
  myBlocks: player.get('/me/blocks', {
    summary: 'The players that the caller has blocked',
    query: pageQuery,
    answer: page(playerSummary),
  }),
  follow: player.put('/players/:id/follow', {
    summary: 'Follow a player, and hear of their posts',
  }),
  unfollow: player.delete('/players/:id/follow', {
    summary: 'Stop following',
  }),
  suggestedPlayers: player.get('/me/suggested-players', {
    summary: 'A few players of this city whom the caller might challenge',
    query: z.object({cityId, discipline: z.enum(disciplines)}),
    answer: page(suggestedPlayer),
  }),
  reportPlayer: player.post('/players/:id/reports', {
    summary: 'Report a player; only moderators see it',
    body: playerReport.extend({replaces}),
    answer: filed,
  }),
  reportComment: player.post('/me/comment-reports', {
    summary:
      'Report a comment on the caller’s own card; only moderators learn who wrote it',
    body: playerReport
      .pick({appVersion: true})
      .extend({comment: userText(maxLength.comment)}),
  }),
  mySearches: player.get('/searches', {
    summary: 'The caller’s saved searches',
    answer: page(savedSearch),
  }),
  saveSearch: player.post('/searches', {
    summary: 'Hear of new games that match',
    body: searchTerms,
    answer: savedSearch,
  }),
  deleteSearch: player.delete('/searches/:id', {
    summary: 'Delete a saved search',
  }),
  mySlots: player.get('/slots', {
    summary: 'The caller’s recurring slots',
    answer: page(slot),
  }),
  createSlot: player.post('/slots', {
    summary: 'Post this game every week, 24 hours ahead',
    body: slotTerms,
    answer: slot,
  }),
  editSlot: player.put('/slots/:id', {
    summary: 'Change a slot; a game that it has posted stays as it is',
    body: slotTerms,
    answer: slot,
  }),
  pauseSlot: player.patch('/slots/:id', {
    summary: 'Pause or unpause a slot',
    body: z.object({paused: z.boolean()}),
    answer: slot,
  }),
  deleteSlot: player.delete('/slots/:id', {
    summary: 'Delete a slot; its posts stay',
  }),
  createInvite: player.post('/invites', {
    summary: 'A new invite, which works once',
    answer: invite,
  }),
  invite: anyone.get('/invites/:code', {
    summary: 'Who an invite is from',
    answer: invite,
  }),
  acceptInvite: player.post('/invites/:code/accept', {
    summary: 'Use an invite: the two then follow each other',
    answer: invite,
  }),
  rankings: anyone.get('/rankings', {
    summary: 'Halls and players by matches completed in the last 30 days',
    answer: rankings,
  }),
};
