import {useRead, type Loading} from '@steka/client';
import type {City, Locale} from '@steka/core';
import {useMemo} from 'react';
import {useAppDispatch, useAppSelector} from './hooks';
import {localeOf} from './settings';
import {account, cityOnShow} from './state';

interface Cities extends Loading {
  /** In the reader's alphabetical order. */
  cities: City[];
  /** Empty until the cities have loaded. */
  cityName: (id: string | null | undefined) => string;
}

function nameOf(city: City, locale: Locale): string {
  return locale === 'el' ? city.nameEl : city.nameEn;
}

export function useCities(): Cities {
  const locale = useAppSelector(localeOf);
  const {data, ...loading} = useRead('cities', {});
  const named = useMemo(() => {
    const {compare} = new Intl.Collator(locale);
    const cities = [...(data?.items ?? [])].sort((one, other) =>
      compare(nameOf(one, locale), nameOf(other, locale)),
    );
    const names = new Map(cities.map(city => [city.id, nameOf(city, locale)]));
    return {
      cities,
      cityName: (id: string | null | undefined): string =>
        names.get(id ?? '') ?? '',
    };
  }, [data, locale]);
  return {...loading, ...named};
}

/** The city that Discover and Venues show, and a way to choose another. Null is all cities. */
export function useCityOnShow(): [
  string | null,
  (cityId: string | null) => void,
] {
  const dispatch = useAppDispatch();
  return [
    useAppSelector(state => cityOnShow(state.account)),
    cityId => dispatch(account.actions.cityChosen(cityId)),
  ];
}
