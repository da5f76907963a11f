import {useRead} from '@steka/client';
import {cityName} from '@steka/core';
import {useWords} from '../i18n/index.ts';

/** Gives a city's name in the reader's language. */
export function useCityName(): (id: string) => string {
  const {locale} = useWords();
  const cities = useRead('cities', {}).data?.items;
  return id => {
    const city = cities?.find(each => each.id === id);
    return city ? cityName(city, locale) : '';
  };
}
