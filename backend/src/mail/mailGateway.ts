import {
  fullDayAndTime,
  linkTo,
  noticeText,
  toHallTime,
  type Locale,
  type Notice,
} from '@steka/core';
import {byMail, type Transaction} from '../platform/index.ts';
import {toMail, type Passage} from './letter.ts';
import {issueMailLink} from './links.ts';
import type {Push, PushGateway, Recipient} from './pushGateway.ts';

const en = {
  open: 'Open the game',
  answer: 'Answer Yes or No',
  yes: 'Yes, I’ll be there',
  no: 'No, I can’t come',
  answerBy: (time: string) => `Answer by ${time}, or your seat is released.`,
  andMore: (count: number) => `and ${count} more`,
  why: 'Choose what Steka emails you about under Settings.',
  unsubscribe: 'Unsubscribe',
};

const words: Record<Locale, typeof en> = {
  en,
  el: {
    open: 'Δες το παιχνίδι',
    answer: 'Απάντησε Ναι ή Όχι',
    yes: 'Ναι, θα έρθω',
    no: 'Όχι, δεν μπορώ',
    answerBy: time =>
      `Απάντησε ως τις ${time}, αλλιώς η θέση σου θα ελευθερωθεί.`,
    andMore: count => `και ${count} ακόμη`,
    why: 'Διάλεξε στις Ρυθμίσεις ποια email σου στέλνει το Steka.',
    unsubscribe: 'Διακοπή αυτών των email',
  },
};

/** The rest are in the inbox. */
const mostPassages = 20;

/** A mail may be read days later, when "Tomorrow" would mislead. */
const textOf = ({now}: Transaction, notice: Notice, locale: Locale) =>
  noticeText(notice, now, locale, fullDayAndTime);

async function passageOf(
  tx: Transaction,
  {id: playerId, locale}: Recipient,
  {notice, group, question}: Push,
): Promise<Passage> {
  const say = words[locale];
  const {title, body} = textOf(tx, notice, locale);
  const lines = body ? [body] : [];
  const {matchId} = notice;
  if (!matchId || !notice.match) {
    return {title, lines};
  }
  if (!question) {
    const isOwn = group !== 'newGames';
    const url = linkTo(
      tx.publicUrl,
      'match',
      isOwn ? `${matchId}/mine` : matchId,
    );
    return {title, lines, link: {label: say.open, url}};
  }
  const url = await issueMailLink(tx, {
    purpose: 'answer',
    playerId,
    matchId,
    askedAt: Date.parse(notice.createdAt),
  });
  return {
    title,
    lines: question.until
      ? [...lines, say.answerBy(toHallTime(question.until).time)]
      : lines,
    link: {label: say.answer, url},
    choices: (['yes', 'no'] as const).map(choice => ({
      label: say[choice],
      url: `${url}?choice=${choice}`,
    })),
  };
}

/** With no push vendor, the operator's own mail server is the gateway. */
export const mailGateway: PushGateway = {
  async prepare(tx, recipient, pushes) {
    const {id: playerId, locale, email} = recipient;
    const say = words[locale];
    const passages: Passage[] = [];
    for (const push of pushes.slice(0, mostPassages)) {
      passages.push(await passageOf(tx, recipient, push));
    }
    if (pushes.length > mostPassages) {
      const title = `… ${say.andMore(pushes.length - mostPassages)}`;
      passages.push({title, lines: []});
    }
    const unsubscribeUrl = await issueMailLink(tx, {
      purpose: 'unsubscribe',
      playerId,
      groups: [...new Set(pushes.map(({group}) => group))],
    });
    const {title} = textOf(tx, pushes[0].notice, locale);
    const mail = toMail(email, locale, {
      subject:
        pushes.length > 1
          ? `${title} (${say.andMore(pushes.length - 1)})`
          : title,
      passages,
      footer: {
        text: say.why,
        link: {label: say.unsubscribe, url: unsubscribeUrl},
      },
    });
    return byMail({...mail, unsubscribeUrl});
  },
};
