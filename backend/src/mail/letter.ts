import {inLanguage, type Locale} from '@steka/core';
import escape from 'escape-html';
import type {Mail} from '../platform/index.ts';

export interface Link {
  label: string;
  url: string;
}

/** One thing that a mail has to say. */
export interface Passage {
  title: string;
  lines: string[];
  link?: Link;
  /** Stand in place of the link where there are buttons. They must lead to the same page. */
  choices?: Link[];
}

export interface Letter {
  subject: string;
  passages: Passage[];
  /** The small print. */
  footer?: {text: string; link?: Link};
}

/** It ends with its token, where programs look for it. */
const textOfLink = (link?: Link): string[] =>
  link ? [`${link.label}: ${link.url}`] : [];

function toText({passages, footer}: Letter): string {
  const parts = passages.map(({title, lines, link}) => [
    title,
    ...lines,
    ...textOfLink(link),
  ]);
  if (footer) {
    parts.push(['-- ', footer.text, ...textOfLink(footer.link)]);
  }
  return `${parts.map(lines => lines.join('\n')).join('\n\n')}\n`;
}

// Mail programs take only inline styles.
const styles = {
  page: 'margin:0;padding:16px;background:#f3f1ee;color:#1a1a1a;font:16px/1.45 system-ui,Arial,sans-serif',
  card: 'max-width:480px;margin:auto;background:#fff;border-radius:16px;overflow:hidden',
  brand:
    'padding:14px 20px;background:#0b0b0c;border-bottom:3px solid #c91d24;color:#fff;font-size:20px;font-weight:800',
  passage: 'padding:20px;border-bottom:1px solid #e6e2dd',
  title: 'margin:0 0 6px;font-size:18px',
  line: 'margin:0 0 6px;color:#4a4a4a',
  button:
    'display:inline-block;margin:10px 8px 0 0;padding:11px 20px;border:2px solid #c91d24;border-radius:12px;font-weight:700;text-decoration:none',
  main: 'background:#c91d24;color:#fff',
  other: 'color:#c91d24',
  footer: 'margin:0;padding:16px 20px;color:#5c5c5c;font-size:13px',
};

const anchor = ({label, url}: Link, locale: Locale, style: string): string =>
  `<a href="${escape(inLanguage(url, locale))}" style="${style}">${escape(label)}</a>`;

function htmlOfPassage(
  {title, lines, link, choices}: Passage,
  locale: Locale,
): string {
  const buttons = (choices ?? (link ? [link] : [])).map((one, place) =>
    anchor(
      one,
      locale,
      `${styles.button};${place === 0 ? styles.main : styles.other}`,
    ),
  );
  return [
    `<div style="${styles.passage}">`,
    `<h2 style="${styles.title}">${escape(title)}</h2>`,
    ...lines.map(line => `<p style="${styles.line}">${escape(line)}</p>`),
    ...buttons,
    '</div>',
  ].join('\n');
}

function toHtml({subject, passages, footer}: Letter, locale: Locale): string {
  const smallPrint = footer && [
    escape(footer.text),
    ...(footer.link ? [anchor(footer.link, locale, 'color:inherit')] : []),
  ];
  return [
    `<!doctype html><html lang="${locale}"><head><meta charset="utf-8">`,
    `<meta name="viewport" content="width=device-width"><title>${escape(subject)}</title></head>`,
    `<body style="${styles.page}"><div style="${styles.card}">`,
    `<div style="${styles.brand}">Steka</div>`,
    ...passages.map(passage => htmlOfPassage(passage, locale)),
    smallPrint ? `<p style="${styles.footer}">${smallPrint.join(' ')}</p>` : '',
    '</div></body></html>',
  ].join('\n');
}

export const toMail = (to: string, locale: Locale, letter: Letter): Mail => ({
  to,
  subject: letter.subject,
  text: toText(letter),
  html: toHtml(letter, locale),
});
