import {locales} from '@steka/core';
import {findBestLanguageTag} from 'react-native-localize';
import type {DeviceLocale} from './types';

export const deviceLocale: DeviceLocale = () =>
  findBestLanguageTag(locales)?.languageTag ?? 'en';
