import type {Locale} from '@steka/core';
import {createInstance, type TFunction} from 'i18next';
import {initReactI18next, useTranslation} from 'react-i18next';
import {el} from './el';
import {en} from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

/** Hermes has no Intl.PluralRules. i18next then chooses between `_one` and `_other`, which is right for both languages. */
export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: {en: {translation: en}, el: {translation: el}},
  lng: 'en',
  initAsync: false,
  // React escapes text, and a player's name must never be read as a key.
  interpolation: {escapeValue: false, skipOnVariables: true},
});

export function useT(): TFunction {
  return useTranslation(undefined, {i18n}).t;
}

export function useLocale(): Locale {
  return useTranslation(undefined, {i18n}).i18n.language as Locale;
}
