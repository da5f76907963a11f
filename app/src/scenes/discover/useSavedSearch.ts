import {useRead} from '@steka/client';
import type {SavedSearch} from '@steka/core';
import {useT} from 'i18n';
import {useSignedIn} from 'navigation/hooks';
import {useWriteWithToast} from 'parts/SeatActions/useWriteWithToast';
import type {Filter} from './useDiscover';

type Terms = Omit<SavedSearch, 'id' | 'hall'>;

function termsOf({discipline, game, cityId, hallId, category}: Filter): Terms {
  const games = game ? [game] : [];
  return {
    discipline,
    games,
    cityId,
    hallId,
    catMin: category,
    catMax: category,
  };
}

function keyOf(terms: Terms): string {
  const {discipline, games, cityId, hallId, catMin, catMax} = terms;
  return [
    discipline,
    games,
    hallId ?? cityId,
    catMin ?? 'Pro',
    catMax ?? 'E',
  ].join();
}

interface Bookmark {
  saved: boolean;
  disabled: boolean;
  toggle: () => void;
}

/** Saves the present filter as a search, or removes the search that equals it. */
export function useSavedSearch(filter: Filter): Bookmark {
  const t = useT();
  const signedIn = useSignedIn();
  const save = useWriteWithToast('saveSearch', t('play.discover.searchSaved'));
  const remove = useWriteWithToast(
    'deleteSearch',
    t('play.discover.searchRemoved'),
  );
  const terms = termsOf(filter);
  const saved = useRead('mySearches', {}).data?.items.find(
    search => keyOf(search) === keyOf(terms),
  );
  return {
    saved: Boolean(saved),
    disabled: save.disabled || remove.disabled,
    toggle: () =>
      saved ? remove.run({id: saved.id}) : signedIn(() => save.run(terms)),
  };
}
