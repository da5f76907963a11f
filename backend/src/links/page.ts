import {randomUUID} from 'node:crypto';
import {
  aboutSteka,
  languageNames,
  linkTo,
  locales,
  writtenPage,
} from '@steka/core';
import {html, type Html} from './html.ts';
import type {Preview} from './previews.ts';
import {signUpForm} from './signUpForm.ts';
import {words} from './words.ts';

/** `url` is the link's own address, and `publicUrl` the server's. */
export function headOf(
  {locale, title, facts, picture}: Preview,
  url: string,
  publicUrl: string,
): Html {
  const description = facts.join(' · ') || aboutSteka[locale];
  const openGraph = {
    type: 'website',
    site_name: 'Steka',
    locale: words[locale].ogLocale,
    url,
    title,
    description,
    image: `${publicUrl}/previews/${picture}.png`,
    'image:type': 'image/png',
    'image:width': '1200',
    'image:height': '630',
  };
  const tags = Object.entries(openGraph).map(
    ([name, text]) => html`<meta property="og:${name}" content="${text}" />`,
  );
  return html`<title>${title} · Steka</title>
    <meta name="description" content="${description}" />
    <meta name="twitter:card" content="summary_large_image" />
    ${tags}`;
}

function gamesOf({games, locale}: Preview): Html | undefined {
  const cards = games?.map(
    ({id, title, when}) =>
      html`<a class="card" href="${linkTo('', 'match', id)}">
        <h3>${title}</h3>
        <p class="muted">${when}</p>
      </a>`,
  );
  const {openGames, noGames} = words[locale];
  return (
    cards &&
    html`<h2>${openGames}</h2>
      ${cards.length ? cards : html`<p class="muted">${noGames}</p>`}`
  );
}

export function bodyOf(preview: Preview): Html {
  const {locale, title, facts, note, player, credit, step} = preview;
  const {id, language} = writtenPage;
  // Only the button knows this fragment, so no address can open the form in place of the game that it leads into.
  const formId = randomUUID();
  const switches = locales
    .filter(other => other !== locale)
    .map(
      other =>
        html`<a href="?${language}=${other}" lang="${other}"
          >${languageNames[other]}</a
        >`,
    );
  const button = step
    ? html`<a
        class="hero"
        href="#${formId}"
        aria-live="polite"
        ${step.join && html`data-join="${JSON.stringify(step.join)}"`}
        >${step.label}</a
      >`
    : html`<a class="hero" href="/">${words[locale].findGame}</a>`;
  return html`<div id="${id}">
    <article>
      <header>Steka</header>
      <main>
        <aside class="card">
          <p>${aboutSteka[locale]}</p>
          ${switches}
        </aside>
        <section class="card subject">
          <h1>${title}</h1>
          ${facts.map(fact => html`<p class="muted">${fact}</p>`)}
          ${note && html`<p>${note}</p>`}
        </section>
        ${
          player &&
          html`<section class="card">
            <h3>${player.name}</h3>
            <p class="muted">${player.record}</p>
          </section>`
        }
        ${gamesOf(preview)} ${credit && html`<p class="muted">${credit}</p>`}
      </main>
      <footer>${button}</footer>
    </article>
    ${step && signUpForm(formId, locale, step.cityId)}
    <a class="late" href="">${words[locale].late}</a>
  </div>`;
}
