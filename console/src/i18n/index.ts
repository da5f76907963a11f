import type {Locale} from '@steka/core';
import i18next from 'i18next';
import type {TFunction} from 'i18next';
import {initReactI18next, useTranslation} from 'react-i18next';
import {el} from './el/index.ts';
import {en} from './en/index.ts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

i18next.use(initReactI18next).init({
  resources: {en: {translation: en}, el: {translation: el}},
  lng: 'en',
  initAsync: false,
  // React escapes what it shows.
  interpolation: {escapeValue: false},
});

/** The reader's language, and the console's words in it. */
export function useWords(): {t: TFunction; locale: Locale} {
  const {t, i18n} = useTranslation();
  return {t, locale: i18n.language as Locale};
}

export function showIn(locale: Locale): void {
  document.documentElement.lang = locale;
  i18next.changeLanguage(locale);
}
