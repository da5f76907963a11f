import * as z from 'zod';
import {maxLength, passwordLength} from '../terms/limits.ts';
import {noticeGroups} from '../terms/noticeGroups.ts';
import {locales, roles} from '../terms/players.ts';
import {anyone, player} from './endpoint.ts';
import {category, cityId, id, linkToken, requiredText} from './fields.ts';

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
  health: anyone.get('/health', {
    summary: 'Whether the server and its database answer',
    answer: z.object({status: z.literal('ok')}),
  }),
  signUp: anyone.post('/accounts', {
    summary: 'Create an account and sign in',
    body: profile.extend({
      email,
      password: newPassword,
      locale: z.enum(locales).default('en'),
      /** Saves a search for each discipline in the home city. */
      hearOfGames: z.boolean().optional(),
    }),
    answer: session,
  }),
  signIn: anyone.post('/sessions', {
    summary: 'Sign in',
    body: z.object({email, password}),
    answer: session,
  }),
  closeWrite: player.post('/me/writes/close', {
    summary:
      'Find out whether the write under this Idempotency-Key was done. If it was not, it never will be',
    body: z.object({key: z.string().min(1).max(255)}),
    answer: z.object({done: z.boolean()}),
  }),
  signOut: player.delete('/sessions/current', {
    summary: 'Sign out, closing this session’s sockets',
  }),
  registerPushToken: player.put('/sessions/current/push-token', {
    summary: 'Does nothing: there is no push vendor, so the token is not kept',
    body: z.object({pushToken: z.string().regex(/^[!-~]{1,500}$/)}),
  }),
  me: player.get('/me', {
    summary: 'The caller’s own account',
    answer: me,
  }),
  editProfile: player.patch('/me', {
    summary: 'Change name, city, category or language',
    body: profile.partial(),
    answer: me,
  }),
  changePassword: player.post('/me/password', {
    summary: 'Change the password and end all other sessions',
    body: z.object({password, newPassword}),
  }),
  sendVerification: player.post('/me/email-verification', {
    summary:
      'Mail the link that verifies the caller’s email, or their new one; `byMail` is false where the server cannot mail',
    answer: z.object({byMail: z.boolean()}),
  }),
  verifyEmail: anyone.post('/email-verifications', {
    summary: 'Verify an email with the token of the link `/verify/TOKEN`',
    body: z.object({token: linkToken}),
  }),
  changeEmail: player.post('/me/email-change', {
    summary:
      'Change the email: once its link is opened, or at once where the server cannot mail',
    body: z.object({email, password}),
    answer: me,
  }),
  cancelEmailChange: player.delete('/me/email-change', {
    summary: 'Keep the present email',
    answer: me,
  }),
  switchMail: player.patch('/me/mail', {
    summary: 'Turn the mail of one group of notices on or off',
    body: z.object({group: z.enum(noticeGroups), on: z.boolean()}),
    answer: me,
  }),
  myData: player.get('/me/data', {
    summary: 'All that is stored of the player, to keep as one file',
    answer: z.object({fileName: z.string(), contents: z.unknown()}),
  }),
  deleteAccount: player.delete('/me', {
    summary: 'Delete the account and its personal data',
    body: z.object({password}),
  }),
  askPasswordReset: anyone.post('/password-resets', {
    summary:
      'Mail a reset link; `byMail` is false where a moderator must issue it',
    body: z.object({email}),
    answer: z.object({byMail: z.boolean()}),
  }),
  checkResetLink: anyone.post('/password-resets/check', {
    summary: 'Refuse a reset link’s token if it is used or too old',
    body: z.object({token: linkToken}),
  }),
  resetPassword: anyone.post('/password-resets/finish', {
    summary:
      'Set a new password with a reset link’s token and end all sessions',
    body: z.object({token: linkToken, newPassword}),
  }),
};
