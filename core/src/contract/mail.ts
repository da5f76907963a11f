import * as z from 'zod';
import {noticeGroups} from '../terms/noticeGroups.ts';
import {anyone} from './endpoint.ts';
import {id, linkToken} from './fields.ts';

/** What the links in a notice's mail do. They work signed out, and each token can do this one thing. */
export const mailApi = {
  answerByMail: anyone.post('/mail-answers', {
    summary: 'Answer “Still on?” with the token of the link `/answer/TOKEN`',
    body: z.object({token: linkToken, on: z.boolean()}),
    answer: z.object({matchId: id}),
  }),
  unsubscribe: anyone.post('/unsubscriptions', {
    summary:
      'Stop the groups of the mail with the link `/unsubscribe/TOKEN`, or all of them',
    body: z.object({token: linkToken, all: z.boolean().default(false)}),
    answer: z.object({stopped: z.array(z.enum(noticeGroups))}),
  }),
};
