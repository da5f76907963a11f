import {useRead} from '@steka/client';
import {useWords} from '../i18n/index.ts';

/** Gives a city's name in the reader's language. */
export function useCityName(): (id: string) => string {
  const {locale} = useWords();
  const cities = useRead('cities', {}).data?.items;
  return id =>
    cities?.find(city => city.id === id)?.[
      locale === 'el' ? 'nameEl' : 'nameEn'
    ] ?? '';
}
