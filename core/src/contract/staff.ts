import * as z from 'zod';
import {limits} from '../terms/limits.ts';
import type {Endpoint} from './endpoint.ts';
import {count, id, nothing, page, pageQuery, requiredText} from './fields.ts';
import {decisionInput, statement} from './scores.ts';
import {
  auditEntry,
  caseFile,
  playerFile,
  staffMatch,
  staffPlayer,
  staffReport,
} from './staffViews.ts';

export type * from './staffViews.ts';

const longestEmail = 254;
const reasoned = z.object({reason: statement});

export const staffApi = {
  staffQueues: {
    method: 'GET',
    path: '/staff/queues',
    access: 'staff',
    summary: 'How much waits in each queue',
    answer: z.object({cases: count, reports: count, corrections: count}),
  },
  staffCases: {
    method: 'GET',
    path: '/staff/cases',
    access: 'staff',
    summary: 'Disputes and no-show cases, oldest first',
    query: pageQuery,
    answer: page(staffMatch),
  },
  staffCase: {
    method: 'GET',
    path: '/staff/matches/:id',
    access: 'staff',
    summary: 'Any match, with both sides and the evidence',
    answer: caseFile,
  },
  decideCase: {
    method: 'POST',
    path: '/staff/matches/:id/decision',
    access: 'staff',
    summary: 'Decide a case, or correct or void a confirmed result',
    body: decisionInput,
    answer: nothing,
  },
  removeComment: {
    method: 'POST',
    path: '/staff/matches/:id/remove-comment',
    access: 'staff',
    summary: 'Remove the comment of a rating; its stars and tags stay',
    body: reasoned.extend({raterId: id}),
    answer: nothing,
  },
  staffReports: {
    method: 'GET',
    path: '/staff/reports',
    access: 'staff',
    summary: 'Open player reports, oldest first, but for those on the caller',
    query: pageQuery,
    answer: page(staffReport),
  },
  closeReport: {
    method: 'POST',
    path: '/staff/reports/:id/close',
    access: 'staff',
    summary: 'Close a report',
    body: reasoned,
    answer: nothing,
  },
  staffPlayers: {
    method: 'GET',
    path: '/staff/players',
    access: 'staff',
    summary: 'The first players with this name, email or id',
    query: z.object({q: requiredText(longestEmail)}),
    answer: page(staffPlayer),
  },
  staffPlayer: {
    method: 'GET',
    path: '/staff/players/:id',
    access: 'staff',
    summary: 'A player’s account, reports and comments',
    answer: playerFile,
  },
  staffPlayerReports: {
    method: 'GET',
    path: '/staff/players/:id/reports',
    access: 'staff',
    summary: 'Every report on a player, latest first',
    query: pageQuery,
    answer: page(staffReport),
  },
  staffPlayerMatches: {
    method: 'GET',
    path: '/staff/players/:id/matches',
    access: 'staff',
    summary: 'A player’s history, latest first',
    query: pageQuery,
    answer: page(staffMatch),
  },
  suspendPlayer: {
    method: 'POST',
    path: '/staff/players/:id/suspend',
    access: 'staff',
    summary:
      'Suspend a player, ending their upcoming matches and closing the reports on them; they read the reason',
    body: reasoned,
    answer: nothing,
  },
  restorePlayer: {
    method: 'POST',
    path: '/staff/players/:id/restore',
    access: 'staff',
    summary: 'Lift a suspension',
    body: reasoned,
    answer: nothing,
  },
  removeFakes: {
    method: 'POST',
    path: '/staff/fake-accounts',
    access: 'staff',
    summary:
      'Delete these accounts as fake, voiding all their matches and barring their emails',
    body: reasoned.extend({
      playerIds: z.array(id).min(1).max(limits.fakesAtOnce),
    }),
    answer: nothing,
  },
  issueResetLink: {
    method: 'POST',
    path: '/staff/players/:id/reset-link',
    access: 'staff',
    summary: 'A single-use password reset link, never for a moderator',
    body: reasoned,
    answer: z.object({link: z.string()}),
  },
  auditLog: {
    method: 'GET',
    path: '/staff/log',
    access: 'staff',
    summary: 'Every staff action with who, when and why, newest first',
    query: pageQuery,
    answer: page(auditEntry),
  },
} as const satisfies Record<string, Endpoint>;
