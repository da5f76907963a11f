import type {Locale} from '../terms/players.ts';
import type {SeenPost} from './posts.ts';

export const appScheme = 'steka://';

/** The first part of each link's path. It follows both `steka://` and the server's address. */
export const linkRoots = {
  match: 'match',
  hall: 'hall',
  invite: 'invite',
  reset: 'reset',
} as const;
export type LinkPage = keyof typeof linkRoots;

export function linkTo(
  publicUrl: string,
  subject: LinkPage,
  key: string,
): string {
  return `${publicUrl}/${linkRoots[subject]}/${key}`;
}

/** Each opens a page with a button, in the browser, so that a mail scanner's visit changes nothing. */
export const mailLinkTo = (
  publicUrl: string,
  page: 'verify' | 'answer' | 'unsubscribe',
  token: string,
): string => `${publicUrl}/${page}/${token}`;

/** The pages that the server writes whole. They open in the browser, with no account and no script. */
export const aboutRoot = 'about';
export const aboutPages = [
  'privacy',
  'rules',
  'contact',
  'delete-account',
] as const;
export type AboutPage = (typeof aboutPages)[number];

/** Signed out, a page would otherwise follow the browser's language. */
export const inLanguage = (url: string, locale: Locale): string =>
  `${url}${url.includes('?') ? '&' : '?'}${writtenPage.language}=${locale}`;

export const aboutLinkTo = (
  publicUrl: string,
  page: AboutPage,
  locale: Locale,
): string => inLanguage(`${publicUrl}/${aboutRoot}/${page}`, locale);

/** What a scanned text leads to, or null unless it is this server's link to a match, hall or invite. */
export function readLink(
  publicUrl: string,
  text: string,
): {subject: LinkPage; key: string} | null {
  const prefix = [appScheme, `${publicUrl}/`].find(start =>
    text.startsWith(start),
  );
  const [, subject, key] =
    (prefix &&
      /^(match|hall|invite)\/([\w-]{1,64})$/.exec(text.slice(prefix.length))) ||
    [];
  return subject && key ? {subject: subject as LinkPage, key} : null;
}

/** What the page that the server writes for a link, and the app that takes over from it, agree on. */
export const writtenPage = {
  /** Of the element that the app removes. */
  id: 'written-page',
  /** The query parameter that its language switch sets. */
  language: 'lang',
} as const;

/** What the button of a match's page needs, to ask or claim for a signed-in player before the app has started. */
export interface WrittenJoin {
  action: 'request' | 'claim';
  readUrl: string;
  writeUrl: string;
  seen: SeenPost;
  /** The button's label afterwards. */
  done: string;
}
