import {days, windows, type AboutPage} from '@steka/core';

/** For how long the answer to a write is kept. */
export const answerDays = windows.idempotency / days(1);

/** What differs from one installation to the next. */
export interface Installation {
  operator: string | undefined;
  embedded: boolean;
  sendsMail: boolean;
  reportsErrors: boolean;
}

/** A string is a paragraph, and an array a list. */
export type Block = string | (string | false)[] | {label: string; href: string};

export interface PageText {
  title: string;
  sections: {heading?: string; blocks: Block[]}[];
}

export interface Texts {
  pages: Record<AboutPage, PageText>;
  operator: {heading: string; runBy: string; noAddress: string};
}
