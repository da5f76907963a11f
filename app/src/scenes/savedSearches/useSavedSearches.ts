import {useRead, useWrite, type Loading, type Write} from '@steka/client';
import {
  disciplineNames,
  gameNames,
  hallName,
  rangeName,
  type SavedSearch,
} from '@steka/core';
import {useCities} from 'data/cities';
import {useT, useLocale} from 'i18n';

interface SearchRow {
  id: string;
  title: string;
  detail: string;
}

export function useSavedSearches(): {
  list: Loading & {items: SearchRow[]};
  remove: Write<'deleteSearch'>;
} {
  const t = useT();
  const locale = useLocale();
  const {cityName} = useCities();
  const {data, ...loading} = useRead('mySearches', {});

  function toRow({
    id,
    discipline,
    games,
    cityId,
    hall,
    catMin,
    catMax,
  }: SavedSearch): SearchRow {
    const city = cityId ? cityName(cityId) : t('community.searches.anywhere');
    const place = hall ? hallName(hall, locale) : city;
    const range =
      catMin &&
      catMax &&
      t('community.searches.host', {range: rangeName({catMin, catMax})});
    return {
      id,
      title:
        games.map(game => gameNames[locale][game]).join(', ') ||
        disciplineNames[locale][discipline],
      detail: range ? `${place} · ${range}` : place,
    };
  }

  return {
    list: {...loading, items: data?.items.map(toRow) ?? []},
    remove: useWrite('deleteSearch'),
  };
}
