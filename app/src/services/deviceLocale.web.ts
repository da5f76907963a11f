import {locales} from '@steka/core';
import type {DeviceLocale} from './types';

export const deviceLocale: DeviceLocale = () =>
  navigator.languages.flatMap(tag =>
    locales.filter(locale => locale === tag.split('-')[0]),
  )[0] ?? 'en';
