import * as z from 'zod';
import {limits} from '../terms/limits.ts';
import {staff} from './endpoint.ts';
import {count, id, page, pageQuery, requiredText} from './fields.ts';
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
  staffQueues: staff.get('/staff/queues', {
    summary: 'How much waits in each queue',
    answer: z.object({cases: count, reports: count, corrections: count}),
  }),
  staffCases: staff.get('/staff/cases', {
    summary: 'Disputes and no-show cases, oldest first',
    query: pageQuery,
    answer: page(staffMatch),
  }),
  staffCase: staff.get('/staff/matches/:id', {
    summary: 'Any match, with both sides and the evidence',
    answer: caseFile,
  }),
  decideCase: staff.post('/staff/matches/:id/decision', {
    summary: 'Decide a case, or correct or void a confirmed result',
    body: decisionInput,
  }),
  removeComment: staff.post('/staff/matches/:id/remove-comment', {
    summary: 'Remove the comment of a rating; its stars and tags stay',
    body: reasoned.extend({raterId: id}),
  }),
  staffReports: staff.get('/staff/reports', {
    summary: 'Open player reports, oldest first, but for those on the caller',
    query: pageQuery,
    answer: page(staffReport),
  }),
  closeReport: staff.post('/staff/reports/:id/close', {
    summary: 'Close a report',
    body: reasoned,
  }),
  staffPlayers: staff.get('/staff/players', {
    summary: 'The first players with this name, email or id',
    query: z.object({q: requiredText(longestEmail)}),
    answer: page(staffPlayer),
  }),
  staffPlayer: staff.get('/staff/players/:id', {
    summary: 'A player’s account, reports and comments',
    answer: playerFile,
  }),
  staffPlayerReports: staff.get('/staff/players/:id/reports', {
    summary: 'Every report on a player, latest first',
    query: pageQuery,
    answer: page(staffReport),
  }),
  staffPlayerMatches: staff.get('/staff/players/:id/matches', {
    summary: 'A player’s history, latest first',
    query: pageQuery,
    answer: page(staffMatch),
  }),
  suspendPlayer: staff.post('/staff/players/:id/suspend', {
    summary:
      'Suspend a player, ending their upcoming matches and closing the reports on them; they read the reason',
    body: reasoned,
  }),
  restorePlayer: staff.post('/staff/players/:id/restore', {
    summary: 'Lift a suspension',
    body: reasoned,
  }),
  removeFakes: staff.post('/staff/fake-accounts', {
    summary:
      'Delete these accounts as fake, voiding all their matches and barring their emails',
    body: reasoned.extend({
      playerIds: z.array(id).min(1).max(limits.fakesAtOnce),
    }),
  }),
  issueResetLink: staff.post('/staff/players/:id/reset-link', {
    summary: 'A single-use password reset link, never for a moderator',
    body: reasoned,
    answer: z.object({link: z.string()}),
  }),
  auditLog: staff.get('/staff/log', {
    summary: 'Every staff action with who, when and why, newest first',
    query: pageQuery,
    answer: page(auditEntry),
  }),
};
