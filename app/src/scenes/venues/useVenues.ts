import {useNavigation, type NavigationProp} from '@react-navigation/native';
import type {Loading} from '@steka/client';
import {
  hasWords,
  metresBetween,
  type Instant,
  type Position,
} from '@steka/core';
import {useMe} from 'data/account';
import {useCities, useCityOnShow} from 'data/cities';
import {useNow} from 'data/clock';
import {usePosition} from 'data/position';
import {mapAvailable} from 'components/HallMap';
import {useAppNavigation, useParams} from 'navigation/hooks';
import type {TabParams} from 'navigation/routes';
import {useHallChoices, type HallChoice} from 'parts/HallPicker/useHallChoices';
import {useMemo, useState} from 'react';

export type VenuesView = 'list' | 'map';

/** From farther away than this, a map around the player would show no hall. */
const nearHallsMetres = 30_000;

interface Venues {
  now: Instant;
  directory: Loading;
  directoryEmpty: boolean;
  found: HallChoice[];
  view: VenuesView;
  changeView: (view: VenuesView) => void;
  query: string;
  setQuery: (query: string) => void;
  cityId: string | null;
  cityName: string;
  setCityId: (id: string | null) => void;
  clearFilters: () => void;
  centre: Position | null;
  openHall: (id: string) => void;
  openScanner: () => void;
}

export function useVenues(): Venues {
  const navigation = useAppNavigation();
  const homeCityId = useMe()?.cityId;
  const {cities, cityName} = useCities();
  const {choices, ...directory} = useHallChoices();
  const {outcome, locate} = usePosition();
  // The view is part of the address, so that a reload comes back to it.
  const tab = useNavigation<NavigationProp<TabParams, 'Venues'>>();
  const view =
    useParams('Venues').view === 'map' && mapAvailable ? 'map' : 'list';
  const [query, setQuery] = useState('');
  const [cityId, setCityId] = useCityOnShow();

  const found = useMemo(() => {
    const named = choices.filter(({words}) => hasWords(words, query));
    const local = named.filter(({hall}) => !cityId || hall.cityId === cityId);
    // A hall that is asked for by name is found in another city too.
    return local.length === 0 && query.trim() ? named : local;
  }, [choices, cityId, query]);

  function centre(): Position | null {
    if (query.trim() && found[0]) {
      const {hall} = found[0];
      return found.every(other => other.hall.cityId === hall.cityId)
        ? hall
        : null;
    }
    const here = outcome?.status === 'granted' && outcome.position;
    return here &&
      found.some(({hall}) => metresBetween(hall, here) < nearHallsMetres)
      ? here
      : (cities.find(({id}) => id === (cityId ?? homeCityId)) ?? null);
  }

  return {
    now: useNow(),
    directory,
    directoryEmpty: choices.length === 0,
    found,
    view,
    changeView(next) {
      tab.setParams({view: next});
      if (next === 'map' && !outcome) {
        locate();
      }
    },
    query,
    setQuery,
    cityId,
    cityName: cityName(cityId),
    setCityId,
    clearFilters: () => (query.trim() ? setQuery('') : setCityId(null)),
    centre: centre(),
    openHall: id => navigation.navigate('Hall', {id}),
    openScanner: () => navigation.navigate('Scan'),
  };
}
