import {useRead, useWrite, type Loading, type Write} from '@steka/client';
import {
  disciplineNames,
  gameNames,
  hallName,
  rangeName,
  type SavedSearch,
} from '@steka/core';
import {useCities} from 'data/cities';
import {showSearch} from 'data/feedChoices';
import {useAppDispatch} from 'data/hooks';
import {useT, useLocale} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';

interface SearchRow {
  id: string;
  title: string;
  detail: string;
  /** Absent where its hall is retired. */
  showGames?: () => void;
}

export function useSavedSearches(): {
  list: Loading & {items: SearchRow[]};
  remove: Write<'deleteSearch'>;
} {
  const t = useT();
  const locale = useLocale();
  const dispatch = useAppDispatch();
  const {popTo} = useAppNavigation();
  const {cityName} = useCities();
  const {data, ...loading} = useRead('mySearches', {});

  function toRow(search: SavedSearch): SearchRow {
    const {id, discipline, games, cityId, hall, catMin, catMax} = search;
    const city = cityId ? cityName(cityId) : t('play.pick.allCities');
    const place = hall ? hallName(hall, locale) : city;
    const range =
      catMin &&
      catMax &&
      t('community.searches.host', {range: rangeName({catMin, catMax})});
    function showGames(): void {
      dispatch(showSearch(search));
      popTo('Tabs', {screen: 'Discover'});
    }
    return {
      id,
      showGames: search.hallRetired ? undefined : showGames,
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
