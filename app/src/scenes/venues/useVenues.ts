import {useNavigation, type NavigationProp} from '@react-navigation/native';
import {useRead, type Loading} from '@steka/client';
import {
  hasWords,
  metresBetween,
  openState,
  type Instant,
  type Position,
} from '@steka/core';
import {useMe} from 'data/account';
import {useCities, useCityOnShow} from 'data/cities';
import {useNow} from 'data/clock';
import {mapAvailable} from 'components/HallMap';
import type {HallPin} from 'components/HallMap/types';
import {useAppNavigation, useParams} from 'navigation/hooks';
import type {TabParams} from 'navigation/routes';
import {useHallChoices, type HallChoice} from 'parts/HallPicker/useHallChoices';
import {useSuggestHallLink} from 'parts/HallPicker/useSuggestHallLink';
import {useMemo, useState} from 'react';
import {useHere} from './useHere';

export type VenuesView = 'list' | 'map';

/** From farther away than this, a map around the player would show no hall. */
const nearHallsMetres = 30_000;

export type FoundHall = HallChoice & {metres: number | undefined};

interface Venues {
  now: Instant;
  directory: Loading;
  directoryEmpty: boolean;
  /** The nearest first, where the player's position is known. */
  found: FoundHall[];
  view: VenuesView;
  changeView: (view: VenuesView) => void;
  query: string;
  setQuery: (query: string) => void;
  cityId: string | null;
  cityName: string;
  setCityId: (id: string | null) => void;
  caromOnly: boolean;
  setCaromOnly: (only: boolean) => void;
  openOnly: boolean;
  setOpenOnly: (only: boolean) => void;
  /** Until the player's position is known. */
  askForNearest: (() => void) | undefined;
  locating: boolean;
  clearFilters: () => void;
  places: HallPin[];
  suggestHall: () => void;
  centre: Position | null;
  openHall: (id: string) => void;
  openScanner: () => void;
}

export function useVenues(): Venues {
  const navigation = useAppNavigation();
  const homeCityId = useMe()?.cityId;
  const {cities, cityName} = useCities();
  const largestFirst = useRead('cities', {}).data?.items ?? [];
  const {choices, ...directory} = useHallChoices();
  const {position: here, locating, ask, askQuietly} = useHere();
  // The view is part of the address, so that a reload comes back to it.
  const tab = useNavigation<NavigationProp<TabParams, 'Venues'>>();
  const view =
    useParams('Venues').view === 'map' && mapAvailable ? 'map' : 'list';
  const [query, setQuery] = useState('');
  const [cityId, setCityId] = useCityOnShow();

  const [caromOnly, setCaromOnly] = useState(false);
  const [openOnly, setOpenOnly] = useState(false);
  const now = useNow();
  const suggestHall = useSuggestHallLink();

  const found = useMemo(() => {
    const named = choices.filter(({words}) => hasWords(words, query));
    const local = named.filter(({hall}) => !cityId || hall.cityId === cityId);
    // A hall that is asked for by name is found in another city too.
    return (local.length === 0 && query.trim() ? named : local)
      .filter(({hall}) => !caromOnly || hall.tablesCarom)
      .filter(({hall}) => !openOnly || openState(hall.hours, now) === 'open')
      .map(choice => ({
        ...choice,
        metres: here && metresBetween(choice.hall, here),
      }))
      .sort((one, other) => (one.metres ?? 0) - (other.metres ?? 0));
  }, [choices, cityId, query, caromOnly, openOnly, now, here]);

  function centre(): Position | null {
    if (query.trim() && found[0]) {
      const {hall} = found[0];
      return found.every(other => other.hall.cityId === hall.cityId)
        ? hall
        : null;
    }
    return here &&
      found.some(({hall}) => metresBetween(hall, here) < nearHallsMetres)
      ? here
      : (cities.find(({id}) => id === (cityId ?? homeCityId)) ?? null);
  }

  return {
    now,
    directory,
    directoryEmpty: choices.length === 0,
    found,
    view,
    changeView(next) {
      tab.setParams({view: next});
      if (next === 'map') {
        askQuietly();
      }
    },
    query,
    setQuery,
    cityId,
    cityName: cityName(cityId),
    setCityId,
    caromOnly,
    setCaromOnly,
    openOnly,
    setOpenOnly,
    askForNearest: here ? undefined : ask,
    locating,
    clearFilters() {
      // The city goes last, since Discover shares it.
      if (!(query.trim() || caromOnly || openOnly)) {
        setCityId(null);
      }
      setQuery('');
      setCaromOnly(false);
      setOpenOnly(false);
    },
    places: largestFirst.map(city => ({...city, name: cityName(city.id)})),
    suggestHall: () => suggestHall(query),
    centre: centre(),
    openHall: id => navigation.navigate('Hall', {id}),
    openScanner: () => navigation.navigate('Scan'),
  };
}
