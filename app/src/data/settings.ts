import type {Locale} from '@steka/core';
import {deviceLocale} from 'services/deviceLocale';
import {useAppDispatch, useAppSelector} from './hooks';
import {settings, type ThemeChoice} from './state';
import type {AppState} from './store';

const firstLocale = deviceLocale();

export function localeOf(state: AppState): Locale {
  return state.settings.locale ?? firstLocale;
}

interface Settings {
  locale: Locale;
  theme: ThemeChoice;
  /** Also tells the server, which writes pushes and mail in the account's language. */
  setLocale: (locale: Locale) => void;
  setTheme: (theme: ThemeChoice) => void;
}

export function useSettings(): Settings {
  const dispatch = useAppDispatch();
  return {
    locale: useAppSelector(localeOf),
    theme: useAppSelector(state => state.settings.theme),
    setLocale: locale => dispatch(settings.actions.changed({locale})),
    setTheme: theme => dispatch(settings.actions.changed({theme})),
  };
}
