import {
  aboutLinkTo,
  aboutPages,
  aboutRoot,
  languageNames,
  locales,
  type AboutPage,
  type Locale,
} from '@steka/core';
import {html, type Html} from '../links/html.ts';
import {palette} from '../links/style.ts';
import type {PageInput, WrittenPage} from '../platform/index.ts';
import {el} from './texts/el.ts';
import {en} from './texts/en.ts';
import type {Block} from './texts/text.ts';

const style = `${palette(':root')}
body{max-width:640px;margin:0 auto;padding:12px 16px 32px;background:var(--screen);color:var(--text);font:1rem/1.5 ui-rounded,system-ui,sans-serif;overflow-wrap:anywhere}
header{display:flex;justify-content:space-between;padding:4px 16px;border:1px solid var(--edge);border-radius:24px;box-shadow:0 3px 14px var(--glow);background:var(--card)}
header a:first-child{color:inherit;font-size:18px;font-weight:900;text-decoration:none}
h1{font-size:1.5rem;font-weight:900}
h2{margin-top:28px;padding-bottom:4px;border-bottom:1px solid #c91d24;font-size:1.125rem}
ul{padding-left:20px}
li{margin:8px 0}
a{display:inline-flex;align-items:center;min-height:44px;color:var(--red);font-weight:700}
a:active{opacity:.7}
nav{display:flex;flex-wrap:wrap;gap:0 20px;margin-top:24px;border-top:1px solid var(--line)}`;

const textsIn = {en, el};

function blockOf(block: Block): Html {
  if (typeof block === 'string') {
    return html`<p>${block}</p>`;
  }
  return Array.isArray(block)
    ? html`<ul>
        ${block.flatMap(item => (item ? html`<li>${item}</li>` : []))}
      </ul>`
    : html`<a href="${block.href}">${block.label}</a>`;
}

function write(
  page: AboutPage,
  locale: Locale,
  settings: PageInput['settings'],
): {head: Html; body: Html} {
  const {pages, operator} = textsIn[locale]({
    operator: settings.OPERATOR_NAME,
    embedded: !settings.DATABASE_URL,
    sendsMail: Boolean(settings.SMTP_URL),
    reportsErrors: Boolean(settings.SENTRY_DSN),
  });
  const {title, sections} = pages[page];
  const email = settings.CONTACT_EMAIL;
  const address = email
    ? {label: email, href: `mailto:${email}`}
    : operator.noAddress;
  const parts = [
    ...sections,
    {heading: operator.heading, blocks: [operator.runBy, address]},
  ].map(
    ({heading, blocks}) =>
      html`${heading && html`<h2>${heading}</h2>`} ${blocks.map(blockOf)}`,
  );
  const languages = locales
    .filter(other => other !== locale)
    .map(
      other =>
        html`<a href="${aboutLinkTo('', page, other)}" lang="${other}"
          >${languageNames[other]}</a
        >`,
    );
  const others = aboutPages
    .filter(other => other !== page)
    .map(other =>
      blockOf({
        label: pages[other].title,
        href: aboutLinkTo('', other, locale),
      }),
    );
  return {
    head: html`<title>${title} · Steka</title>`,
    body: html`<header><a href="/">Steka</a>${languages}</header>
      <main>
        <h1>${title}</h1>
        ${parts}
      </main>
      <nav>${others}</nav>`,
  };
}

export const aboutPage = (page: AboutPage): WrittenPage => ({
  path: `/${aboutRoot}/${page}`,
  style,
  standsAlone: true,
  async write({locale = 'en', settings}) {
    const {head, body} = write(page, locale, settings);
    return {locale, head: head.markup, body: body.markup};
  },
});
