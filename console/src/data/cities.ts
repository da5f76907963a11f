import {useRead} from '@steka/client';
import {usePreferences} from './store.ts';

/** Gives a city's name in the reader's language. */
export function useCityName(): (id: string) => string {
  const {locale} = usePreferences();
  const cities = useRead('cities', {}).data?.items;
  return id =>
    cities?.find(city => city.id === id)?.[
      locale === 'el' ? 'nameEl' : 'nameEn'
    ] ?? '';
}
