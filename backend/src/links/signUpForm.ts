import {
  aboutLinkTo,
  categories,
  cityName,
  signUpWords,
  type Locale,
} from '@steka/core';
import {cityList} from '../halls/cityList.ts';
import {html, type Html} from './html.ts';
import {words} from './words.ts';

function cityOptions(locale: Locale, chosenId = ''): Html[] {
  const {compare} = new Intl.Collator(locale);
  const cities = cityList
    .map(city => ({id: city.id, name: cityName(city, locale)}))
    .sort((one, other) => compare(one.name, other.name));
  return [...(chosenId ? [] : [{id: '', name: ''}]), ...cities].map(
    ({id, name}) =>
      html`<option value="${id}" ${id === chosenId && 'selected'}>
        ${name}
      </option>`,
  );
}

/**
 * The app's sign-up form, to be filled in while the app is on its way. It checks and sends nothing:
 * the app takes its values, and does both. The page's first script enables the button.
 */
export function signUpForm(id: string, locale: Locale, cityId?: string): Html {
  const say = {...words[locale], ...signUpWords[locale]};
  const field = (name: 'email' | 'password' | 'displayName', kind: Html) =>
    html`<div class="field">
      <label for="${name}">${say[name]}</label>
      <input
        id="${name}"
        name="${name}"
        aria-describedby="${name}-hint"
        ${kind} />
      <p id="${name}-hint">${say[`${name}Hint`]}</p>
    </div>`;
  const chips = categories.map(
    category =>
      html`<label class="chip">
        <input type="radio" name="category" value="${category}" />${category}
      </label>`,
  );
  const aboutLinks = (['rules', 'privacy'] as const).map(
    page =>
      html`<a
        class="link"
        target="_blank"
        href="${aboutLinkTo('', page, locale)}"
        >${say[page]}</a
      >`,
  );
  return html`<form id="${id}" method="post" novalidate>
    <header>
      <a class="back" href="#" aria-label="${say.back}">‹</a>
      <h1>${say.createAccount}</h1>
    </header>
    <main>
      <a class="outline" id="${id}-sign-in" href="#${id}-sign-in"
        >${say.haveAccount}</a
      >
      <h2>${say.signInDetails}</h2>
      ${field('email', html`type="email" autocomplete="email"`)}
      ${field('password', html`type="password" autocomplete="new-password"`)}
      <h2>${say.profile}</h2>
      ${field('displayName', html`autocomplete="nickname" autocapitalize="words"`)}
      <div class="field">
        <label for="cityId">${say.homeCity}</label>
        <select id="cityId" name="cityId">
          ${cityOptions(locale, cityId)}
        </select>
      </div>
      <div class="field" role="radiogroup" aria-labelledby="category">
        <p id="category">${say.category}</p>
        <div class="chips">${chips}</div>
        <p>${say.categoryHint}</p>
      </div>
      <label class="card switch">
        <span>${say.hearOfGames}<small>${say.hearOfGamesHint}</small></span>
        <input type="checkbox" name="hearOfGames" checked />
      </label>
      <div class="field">
        <p>${say.agreement}</p>
        ${aboutLinks}
      </div>
    </main>
    <footer><button class="hero" disabled>${say.createAccount}</button></footer>
  </form>`;
}
