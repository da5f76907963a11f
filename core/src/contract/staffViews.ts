import * as z from 'zod';
import {caseKinds, decisionOutcomes} from '../terms/matches.ts';
import {reportReasons, roles} from '../terms/players.ts';
import {cityId, count, id, instant} from './fields.ts';
import {hallSummary} from './halls.ts';
import {matchDetail} from './matchViews.ts';
import {playerSummary} from './players.ts';
import {score} from './scores.ts';

export const staffActionKinds = [
  ...decisionOutcomes,
  'reportClosed',
  'suspended',
  'restored',
  'removedAsFake',
  'commentRemoved',
  'resetLinkIssued',
  'hallCreated',
  'hallEdited',
  'hallUnchanged',
  'hallRetired',
  'hallReopened',
  'hallsImported',
  'correctionApplied',
  'correctionUnchanged',
  'correctionRejected',
  'suggestionAccepted',
  'suggestionRejected',
] as const;
export type StaffAction = (typeof staffActionKinds)[number];

export const auditEntry = z
  .object({
    id,
    at: instant,
    action: z.enum(staffActionKinds),
    reason: z.string(),
    /** Null for the operator's command. */
    moderator: playerSummary.nullable(),
    player: playerSummary.nullable(),
    matchId: id.nullable(),
    hall: hallSummary.nullable(),
  })
  .meta({id: 'AuditEntry'});
export type AuditEntry = z.output<typeof auditEntry>;

/** `conflict` is a result against a no-show report, or two players accusing each other. */
export const staffMatch = matchDetail
  .pick({
    id: true,
    discipline: true,
    game: true,
    targetKind: true,
    targetValue: true,
    targetText: true,
    distanceHost: true,
    distanceOpp: true,
    inningsLimit: true,
    startAt: true,
    state: true,
    ending: true,
    hall: true,
    host: true,
    opponent: true,
    result: true,
  })
  .extend({
    /** Null unless it waits for a moderator. */
    openCase: z.object({kind: z.enum(caseKinds), openedAt: instant}).nullable(),
    /** The caller plays in it, and so may neither read nor decide it. */
    own: z.boolean(),
  })
  .meta({id: 'StaffMatch'});
export type StaffMatch = z.output<typeof staffMatch>;

export const caseFile = staffMatch
  .extend({
    ...matchDetail.pick({
      story: true,
      messages: true,
      stillOn: true,
      noShows: true,
      resultAppeal: true,
    }).shape,
    /** The reported score, and the other player's answer to it. They stay after a decision. */
    claims: z
      .object({
        reporterId: id,
        score,
        counter: score.nullable(),
        reason: z.string().nullable(),
      })
      .nullable(),
    /** A decision names it. */
    version: count,
    /** The decisions that fit the match as it stands. */
    outcomes: z.array(z.enum(decisionOutcomes)),
    /** Both players' check-ins at this hall, round the start. */
    checkIns: z.array(z.object({playerId: id, at: instant})),
    log: z.array(auditEntry),
  })
  .meta({id: 'CaseFile'});
export type CaseFile = z.output<typeof caseFile>;

/** What was reported, as it stood when the report was sent. */
const evidence = z.object({
  displayName: z.string(),
  note: z.string().nullable(),
  targetText: z.string().nullable(),
  comment: z.string().nullable(),
});
export type Evidence = z.output<typeof evidence>;

export const staffReport = z
  .object({
    id,
    reporter: playerSummary,
    target: playerSummary,
    reason: z.enum(reportReasons),
    context: z.string(),
    text: z.string().nullable(),
    /** Null on a report from the first release. */
    evidence: evidence.nullable(),
    appVersion: z.string(),
    createdAt: instant,
    open: z.boolean(),
    /** The caller sent it, and so may not close it. */
    own: z.boolean(),
  })
  .meta({id: 'StaffReport'});
export type StaffReport = z.output<typeof staffReport>;

export const staffPlayer = playerSummary
  .extend({
    email: z.string(),
    cityId,
    role: z.enum(roles),
    suspended: z.boolean(),
    createdAt: instant,
  })
  .meta({id: 'StaffPlayer'});
export type StaffPlayer = z.output<typeof staffPlayer>;

const staffComment = z.object({
  matchId: id,
  rater: playerSummary,
  ratee: playerSummary,
  comment: z.string(),
  ratedAt: instant,
});
export type StaffComment = z.output<typeof staffComment>;

/** How the completed matches were come by. */
const recordOrigin = z.object({
  posted: count,
  logged: count,
  opponents: count,
  /** Those who have played nobody else, most played first. */
  soleOpponents: z.array(
    z.object({player: playerSummary, matches: count, createdAt: instant}),
  ),
});
export type RecordOrigin = z.output<typeof recordOrigin>;

/** Each list holds the latest entries, newest first. */
export const playerFile = staffPlayer.extend({
  origin: recordOrigin,
  reports: z.array(staffReport),
  /** Written by the player, or about them. */
  comments: z.array(staffComment),
  log: z.array(auditEntry),
});
export type PlayerFile = z.output<typeof playerFile>;
