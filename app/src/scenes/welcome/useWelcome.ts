import type {Locale} from '@steka/core';
import {useSettings} from 'data/settings';
import {useAppNavigation} from 'navigation/hooks';
import {openSignIn} from 'navigation/root';

interface Welcome {
  locale: Locale;
  setLocale: (locale: Locale) => void;
  lookAround: () => void;
  enter: (route: 'SignIn' | 'SignUp') => void;
}

export function useWelcome(): Welcome {
  const navigation = useAppNavigation();
  const {locale, setLocale} = useSettings();
  return {
    locale,
    setLocale,
    lookAround() {
      setLocale(locale);
      navigation.goBack();
    },
    enter(route) {
      setLocale(locale);
      openSignIn(undefined, route);
    },
  };
}
