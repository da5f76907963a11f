import {locales, writtenPage} from '@steka/core';
import type {DeviceLocale} from './types';

/** The language switch of a link's page comes before the browser's own languages. */
export const deviceLocale: DeviceLocale = () =>
  [
    new URLSearchParams(location.search).get(writtenPage.language),
    ...navigator.languages,
  ].flatMap(tag =>
    locales.filter(locale => locale === tag?.split('-')[0]),
  )[0] ?? 'en';
