import {useRead, type Loading} from '@steka/client';
import {hallName, hallWords, type Hall} from '@steka/core';
import {useMe} from 'data/account';
import {useCities} from 'data/cities';
import {useAppSelector} from 'data/hooks';
import {useLocale, useT} from 'i18n';
import type {Choice} from 'parts/SearchSheet';
import {useMemo} from 'react';

export interface HallChoice extends Choice {
  hall: Hall;
}

/** Every open hall: those last posted at first, then starred ones, then the home city's. */
export function useHallChoices(): Loading & {choices: HallChoice[]} {
  const t = useT();
  const locale = useLocale();
  const homeCityId = useMe()?.cityId;
  const recent = useAppSelector(state => state.account.recentHallIds);
  const {cities, cityName} = useCities();
  const {data, ...loading} = useRead('halls', {});

  const choices = useMemo(() => {
    const {compare} = new Intl.Collator(locale, {numeric: true});
    const rank = ({id, starred, cityId}: Hall): number =>
      recent.includes(id)
        ? recent.indexOf(id)
        : recent.length + [starred, cityId === homeCityId, true].indexOf(true);
    return (data?.items ?? [])
      .filter(hall => !hall.retired)
      .sort(
        (one, other) =>
          rank(one) - rank(other) || compare(one.name, other.name),
      )
      .map(hall => {
        const city = cities.find(({id}) => id === hall.cityId);
        const title = hallName(hall, locale);
        const detail = [
          [hall.address, cityName(hall.cityId)].filter(Boolean).join(', '),
          hall.tablesPool &&
            t('play.pick.poolTables', {count: hall.tablesPool}),
          hall.tablesCarom &&
            t('play.pick.caromTables', {count: hall.tablesCarom}),
        ]
          .filter(Boolean)
          .join(' · ');
        const words = hallWords(hall, city, locale);
        return {id: hall.id, hall, title, detail, words};
      });
  }, [data, cities, cityName, recent, homeCityId, locale, t]);

  return {...loading, choices};
}
