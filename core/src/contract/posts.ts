import * as z from 'zod';
import {postTermsRefusal} from '../rules/post.ts';
import {games, targetKinds} from '../terms/games.ts';
import {limits, maxLength} from '../terms/limits.ts';
import {modes, tablePayers} from '../terms/matches.ts';
import {addRefusal, category, givenInstant, id, userText} from './fields.ts';

const bound = z.int().min(1).max(limits.score).nullish();

export const gameFields = z.object({
  game: z.enum(games),
  targetKind: z.enum(targetKinds),
  targetValue: z.int().nullish(),
  targetText: userText(maxLength.targetText).nullish(),
  distanceHost: bound.describe(
    'With distanceOpp, a custom target in place of targetText',
  ),
  distanceOpp: bound,
  inningsLimit: bound.describe('In carom, with the two distances'),
  hallId: id,
});

/** A post without its start, which is all that a recurring slot keeps. */
export const postTemplate = gameFields
  .extend({
    mode: z.enum(modes),
    note: userText(maxLength.note).nullish(),
    catMin: category.nullish(),
    catMax: category.nullish(),
    challengedId: id.nullish(),
    tablePayer: z.enum(tablePayers).nullish(),
    beginnersWelcome: z.boolean().nullish(),
  })
  .superRefine((post, context) => addRefusal(context, postTermsRefusal(post)));
export type PostTemplate = z.output<typeof postTemplate>;

/** The post as the player saw it. Where it is given and the host has changed it since, the player is not signed up. */
export const seenPost = z.object({
  startAt: givenInstant,
  hallId: id,
  game: z.enum(games),
  mode: z.enum(modes),
  distanceHost: bound,
  distanceOpp: bound,
});
export type SeenPost = z.output<typeof seenPost>;

export const post = postTemplate.safeExtend({
  startAt: givenInstant.nullish(),
  live: z.boolean().nullish(),
});
export type Post = z.output<typeof post>;
