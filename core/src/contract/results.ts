import * as z from 'zod';
import {targetRefusal} from '../rules/post.ts';
import {maxLength} from '../terms/limits.ts';
import {tags} from '../terms/players.ts';
import {player} from './endpoint.ts';
import {addRefusal, count, givenInstant, id, userText} from './fields.ts';
import {matchDetail, withMatch} from './matchViews.ts';
import {gameFields} from './posts.ts';
import {result, scoreInput, statement} from './scores.ts';

const seenVersion = z.object({version: count});

/** Whoever logs a game is its host. */
const loggedGame = gameFields
  .extend({
    ...scoreInput.shape,
    opponentId: id,
    startAt: givenInstant,
    /** The player's word that this is not the game that a `sameGame` or `postedGameWaits` refusal spoke of. */
    another: z.boolean().optional(),
  })
  .superRefine((game, context) => addRefusal(context, targetRefusal(game)));
export type LoggedGame = z.output<typeof loggedGame>;

const rating = z.object({
  stars: z.int().min(1).max(5),
  tags: z.array(z.enum(tags)).max(tags.length).default([]),
  comment: userText(maxLength.comment).nullish(),
});
export type RatingInput = z.output<typeof rating>;

export const resultApi = {
  reportResult: player.post('/matches/:id/result', {
    summary: 'Report a result; the reporter’s second is a correction',
    body: scoreInput,
    answer: result.extend(withMatch),
  }),
  reportNotPlayed: player.post('/matches/:id/not-played', {
    summary: 'Report "We didn’t play", which is confirmed like a result',
    answer: result.extend(withMatch),
  }),
  withdrawResult: player.post('/matches/:id/result/withdraw', {
    summary: 'Withdraw one’s pending result',
    answer: matchDetail,
  }),
  confirmResult: player.post('/matches/:id/result/confirm', {
    summary: 'Confirm the version that was seen',
    body: seenVersion,
    answer: matchDetail,
  }),
  disputeResult: player.post('/matches/:id/result/dispute', {
    summary:
      'Dispute it, with another score if wanted; its author’s second is a correction',
    body: seenVersion.extend({
      reason: statement,
      counter: scoreInput.optional(),
    }),
    answer: matchDetail,
  }),
  withdrawDispute: player.post('/matches/:id/result/dispute/withdraw', {
    summary:
      'Withdraw one’s dispute, so that the result waits for an answer again',
    answer: matchDetail,
  }),
  appealResult: player.post('/matches/:id/result/appeal', {
    summary: 'Appeal a result that one’s silence confirmed',
    body: z.object({reason: statement}),
    answer: matchDetail,
  }),
  acceptCounterScore: player.post('/matches/:id/result/accept-counter', {
    summary:
      'Close a dispute by accepting the opponent’s score, in the version that was seen',
    body: seenVersion.partial(),
    answer: matchDetail,
  }),
  logGame: player.post('/logged-games', {
    summary:
      'Log a game that had no post. One that the opponent has logged too confirms theirs',
    body: loggedGame,
    answer: matchDetail,
  }),
  rateOpponent: player.post('/matches/:id/rating', {
    summary: 'Rate the opponent',
    body: rating,
    answer: matchDetail,
  }),
  reportNoShow: player.post('/matches/:id/no-show', {
    summary: 'Report that the opponent did not come',
    answer: matchDetail,
  }),
  withdrawNoShow: player.post('/matches/:id/no-show/withdraw', {
    summary: 'Withdraw an open no-show report',
    answer: matchDetail,
  }),
  contestNoShow: player.post('/matches/:id/no-show/contest', {
    summary: 'Contest a no-show, or appeal one upheld through silence',
    body: z.object({contestText: statement}),
    answer: matchDetail,
  }),
};
