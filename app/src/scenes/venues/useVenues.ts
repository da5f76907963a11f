import {useNavigation, type NavigationProp} from '@react-navigation/native';
import {useRead, type Loading} from '@steka/client';
import {
  hasWords,
  metresBetween,
  openState,
  type Instant,
  type Position,
} from '@steka/core';
import {mapAvailable} from 'components/HallMap';
import type {HallPin} from 'components/HallMap/types';
import {useMe} from 'data/account';
import {useCities, useCityOnShow} from 'data/cities';
import {useNow} from 'data/clock';
import {useParams} from 'navigation/hooks';
import type {TabParams} from 'navigation/routes';
import {useHallChoices, type HallChoice} from 'parts/HallPicker/useHallChoices';
import {useMemo, useState} from 'react';
import {useHere} from './useHere';

export type VenuesView = 'list' | 'map';

/** From farther away than this, a map around the player would show no hall. */
const nearHallsMetres = 30_000;

export type FoundHall = HallChoice & {metres: number | undefined};

interface Filters {
  query: string;
  caromOnly: boolean;
  openOnly: boolean;
}

const unfiltered: Filters = {query: '', caromOnly: false, openOnly: false};

interface Venues extends Filters {
  now: Instant;
  directory: Loading;
  directoryEmpty: boolean;
  /** The nearest first, where the player's position is known. */
  matching: FoundHall[];
  view: VenuesView;
  changeView: (view: VenuesView) => void;
  narrow: (filters: Partial<Filters>) => void;
  cityId: string | null;
  cityName: string;
  setCityId: (id: string | null) => void;
  /** Until the player's position is known. */
  askForNearest: (() => void) | undefined;
  locating: boolean;
  clearFilters: () => void;
  places: HallPin[];
  centre: Position | null;
}

export function useVenues(): Venues {
  const homeCityId = useMe()?.cityId;
  const {cities, cityName} = useCities();
  const largestFirst = useRead('cities', {}).data?.items ?? [];
  const {choices, ...directory} = useHallChoices();
  const {position: here, locating, ask, askQuietly} = useHere();
  // The view is part of the address, so that a reload comes back to it.
  const tab = useNavigation<NavigationProp<TabParams, 'Venues'>>();
  const view =
    useParams('Venues').view === 'map' && mapAvailable ? 'map' : 'list';
  const [filters, setFilters] = useState(unfiltered);
  const {query, caromOnly, openOnly} = filters;
  const [cityId, setCityId] = useCityOnShow();

  const now = useNow();

  const matching = useMemo(() => {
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
    if (query.trim() && matching[0]) {
      const {hall} = matching[0];
      return matching.every(other => other.hall.cityId === hall.cityId)
        ? hall
        : null;
    }
    return here &&
      matching.some(({hall}) => metresBetween(hall, here) < nearHallsMetres)
      ? here
      : (cities.find(({id}) => id === (cityId ?? homeCityId)) ?? null);
  }

  return {
    now,
    directory,
    directoryEmpty: choices.length === 0,
    matching,
    view,
    changeView(next) {
      tab.setParams({view: next});
      if (next === 'map') {
        askQuietly();
      }
    },
    ...filters,
    narrow: changes => setFilters({...filters, ...changes}),
    cityId,
    cityName: cityName(cityId),
    setCityId,
    askForNearest: here ? undefined : ask,
    locating,
    clearFilters() {
      // The city goes last, since Discover shares it.
      if (!(query.trim() || caromOnly || openOnly)) {
        setCityId(null);
      }
      setFilters(unfiltered);
    },
    places: largestFirst.map(city => ({...city, name: cityName(city.id)})),
    centre: centre(),
  };
}
