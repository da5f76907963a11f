import {useRead, type Loading} from '@steka/client';
import {cityName, type City} from '@steka/core';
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

export function useCities(): Cities {
  const locale = useAppSelector(localeOf);
  const {data, ...loading} = useRead('cities', {});
  const named = useMemo(() => {
    const {compare} = new Intl.Collator(locale);
    const cities = [...(data?.items ?? [])].sort((one, other) =>
      compare(cityName(one, locale), cityName(other, locale)),
    );
    const names = new Map(
      cities.map(city => [city.id, cityName(city, locale)]),
    );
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
