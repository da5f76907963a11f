import * as z from 'zod';
import {maxLength, passwordLength} from '../terms/limits.ts';
import {noticeGroups} from '../terms/noticeGroups.ts';
import {locales, roles} from '../terms/players.ts';
import type {Endpoint} from './endpoint.ts';
import {
  category,
  cityId,
  id,
  linkToken,
  nothing,
  requiredText,
} from './fields.ts';

const email = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'required')
  .max(254)
  .check(z.email('badEmail'));
const newPassword = z.string().min(passwordLength.min).max(passwordLength.max);
const password = z.string().min(1, 'required').max(passwordLength.max);

const profile = z.object({
  displayName: requiredText(maxLength.displayName)
    .regex(/^[^\t\n\r]*$/, 'badCharacter')
    // The Hangul fillers count as letters, and show nothing.
    .regex(/^[^\u115f\u1160\u3164\uffa0]*$/, 'badCharacter')
    .regex(/[\p{L}\p{N}]/u),
  cityId,
  category,
  locale: z.enum(locales),
});

const me = z
  .object({
    id,
    email: z.string(),
    displayName: z.string(),
    cityId,
    category,
    locale: z.enum(locales),
    role: z.enum(roles),
    suspended: z.boolean(),
    /** The moderator's words, while it is suspended. */
    suspensionReason: z.string().nullable(),
    /** Whether this server has a mail server. Without one, no email can be verified. */
    canMail: z.boolean(),
    emailVerified: z.boolean(),
    /** The address that replaces `email` once its link is opened. */
    pendingEmail: z.string().nullable(),
    /** The groups of notices whose mail the player has turned off. */
    mutedGroups: z.array(z.enum(noticeGroups)),
  })
  .meta({id: 'Me'});
export type Me = z.output<typeof me>;

const session = z.object({token: z.string(), player: me}).meta({id: 'Session'});
export type Session = z.output<typeof session>;

export const accountApi = {
  health: {
    method: 'GET',
    path: '/health',
    access: 'anyone',
    summary: 'Whether the server and its database answer',
    answer: z.object({status: z.literal('ok')}),
  },
  signUp: {
    method: 'POST',
    path: '/accounts',
    access: 'anyone',
    summary: 'Create an account and sign in',
    body: profile.extend({
      email,
      password: newPassword,
      locale: z.enum(locales).default('en'),
      /** Saves a search for each discipline in the home city. */
      hearOfGames: z.boolean().optional(),
    }),
    answer: session,
  },
  signIn: {
    method: 'POST',
    path: '/sessions',
    access: 'anyone',
    summary: 'Sign in',
    body: z.object({email, password}),
    answer: session,
  },
  closeWrite: {
    method: 'POST',
    path: '/me/writes/close',
    access: 'player',
    summary:
      'Find out whether the write under this Idempotency-Key was done. If it was not, it never will be',
    body: z.object({key: z.string().min(1).max(255)}),
    answer: z.object({done: z.boolean()}),
  },
  signOut: {
    method: 'DELETE',
    path: '/sessions/current',
    access: 'player',
    summary: 'Sign out, closing this session’s sockets',
    answer: nothing,
  },
  registerPushToken: {
    method: 'PUT',
    path: '/sessions/current/push-token',
    access: 'player',
    summary: 'Does nothing: there is no push vendor, so the token is not kept',
    body: z.object({pushToken: z.string().regex(/^[!-~]{1,500}$/)}),
    answer: nothing,
  },
  me: {
    method: 'GET',
    path: '/me',
    access: 'player',
    summary: 'The caller’s own account',
    answer: me,
  },
  editProfile: {
    method: 'PATCH',
    path: '/me',
    access: 'player',
    summary: 'Change name, city, category or language',
    body: profile.partial(),
    answer: me,
  },
  changePassword: {
    method: 'POST',
    path: '/me/password',
    access: 'player',
    summary: 'Change the password and end all other sessions',
    body: z.object({password, newPassword}),
    answer: nothing,
  },
  sendVerification: {
    method: 'POST',
    path: '/me/email-verification',
    access: 'player',
    summary:
      'Mail the link that verifies the caller’s email, or their new one; `byMail` is false where the server cannot mail',
    answer: z.object({byMail: z.boolean()}),
  },
  verifyEmail: {
    method: 'POST',
    path: '/email-verifications',
    access: 'anyone',
    summary: 'Verify an email with the token of the link `/verify/TOKEN`',
    body: z.object({token: linkToken}),
    answer: nothing,
  },
  changeEmail: {
    method: 'POST',
    path: '/me/email-change',
    access: 'player',
    summary:
      'Change the email: once its link is opened, or at once where the server cannot mail',
    body: z.object({email, password}),
    answer: me,
  },
  cancelEmailChange: {
    method: 'DELETE',
    path: '/me/email-change',
    access: 'player',
    summary: 'Keep the present email',
    answer: me,
  },
  switchMail: {
    method: 'PATCH',
    path: '/me/mail',
    access: 'player',
    summary: 'Turn the mail of one group of notices on or off',
    body: z.object({group: z.enum(noticeGroups), on: z.boolean()}),
    answer: me,
  },
  myData: {
    method: 'GET',
    path: '/me/data',
    access: 'player',
    summary: 'All that is stored of the player, to keep as one file',
    answer: z.object({fileName: z.string(), contents: z.unknown()}),
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/me',
    access: 'player',
    summary: 'Delete the account and its personal data',
    body: z.object({password}),
    answer: nothing,
  },
  askPasswordReset: {
    method: 'POST',
    path: '/password-resets',
    access: 'anyone',
    summary:
      'Mail a reset link; `byMail` is false where a moderator must issue it',
    body: z.object({email}),
    answer: z.object({byMail: z.boolean()}),
  },
  checkResetLink: {
    method: 'POST',
    path: '/password-resets/check',
    access: 'anyone',
    summary: 'Refuse a reset link’s token if it is used or too old',
    body: z.object({token: linkToken}),
    answer: nothing,
  },
  resetPassword: {
    method: 'POST',
    path: '/password-resets/finish',
    access: 'anyone',
    summary:
      'Set a new password with a reset link’s token and end all sessions',
    body: z.object({token: linkToken, newPassword}),
    answer: nothing,
  },
} as const satisfies Record<string, Endpoint>;
