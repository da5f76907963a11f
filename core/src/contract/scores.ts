import * as z from 'zod';
import {limits, maxLength} from '../terms/limits.ts';
import {
  decisionOutcomes,
  noShowStates,
  resultStates,
} from '../terms/matches.ts';
import type {ScoreInput} from '../terms/scores.ts';
import {count, id, instant, requiredText} from './fields.ts';

const points = z.int().min(0).max(limits.score);

const runs = z.array(points).max(limits.score);

const scoresheet = z
  .object({host: runs, opp: runs, opener: z.enum(['host', 'opp']).optional()})
  .meta({
    id: 'Scoresheet',
    description: 'Each player’s points in each inning, and who played first',
  });

export const scoreInput = z.object({
  winnerId: id.nullable(),
  scoreHost: points,
  scoreOpp: points,
  innings: points.min(1).nullish(),
  highRunHost: points.nullish(),
  highRunOpp: points.nullish(),
  sheet: scoresheet.nullish(),
}) satisfies z.ZodType<ScoreInput>;

/** `played` is false for "We didn't play"; the rest is then empty. */
export const score = z.object({
  played: z.boolean(),
  winnerId: id.nullable(),
  scoreHost: count,
  scoreOpp: count,
  innings: count.nullable(),
  highRunHost: count.nullable(),
  highRunOpp: count.nullable(),
  sheet: scoresheet.nullable(),
  averageHost: z.string().nullable(),
  averageOpp: z.string().nullable(),
});
export type ScoreView = z.output<typeof score>;

export const result = score
  .extend({
    matchId: id,
    reporterId: id,
    state: z.enum(resultStates),
    version: count,
    reportedAt: instant,
    /** When it confirms by itself, or a logged game lapses. Null while the clock is stopped. */
    dueAt: instant.nullable(),
    /** For the two players only; the reason is for its author and the moderators. */
    dispute: z
      .object({reason: z.string().nullable(), counter: score.nullable()})
      .nullable(),
  })
  .meta({id: 'Result'});
export type Result = z.output<typeof result>;

export const noShow = z
  .object({
    reporterId: id,
    accusedId: id,
    state: z.enum(noShowStates),
    reportedAt: instant,
    /** When silence upholds it. Null while the clock is stopped. */
    dueAt: instant.nullable(),
    /** For the accused and the moderators only. */
    contestText: z.string().nullable(),
    appealUntil: instant.nullable(),
    appealed: z.boolean(),
  })
  .meta({id: 'NoShow'});
export type NoShow = z.output<typeof noShow>;

export const statement = requiredText(maxLength.statement);

export const decisionInput = z.object({
  /** The case's `version`, so that nobody decides on facts they have not seen. */
  version: count.max(1_000_000),
  outcome: z.enum(decisionOutcomes),
  /** With `correct`. */
  score: scoreInput.optional(),
  /** With `uphold`, where two players accuse each other: who did not come. */
  absentIds: z.array(id).min(1).max(2).optional(),
  reason: statement,
});
export type DecisionInput = z.output<typeof decisionInput>;
