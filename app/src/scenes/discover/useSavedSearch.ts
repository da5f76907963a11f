import {useRead} from '@steka/client';
import type {SavedSearch} from '@steka/core';
import {useMe} from 'data/account';
import {useT} from 'i18n';
import {useSignedIn} from 'navigation/hooks';
import {useWriteWithToast} from 'parts/WriteButton/useWriteWithToast';
import {useEffect, useState} from 'react';
import type {Filter} from './useDiscover';

type Terms = Omit<SavedSearch, 'id' | 'hall' | 'hallRetired'>;

/** A search outlives any one day, so it keeps none. */
function termsOf({game, date, ...terms}: Filter): Terms {
  return {...terms, games: game ? [game] : []};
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
  const me = useMe();
  const [wanted, setWanted] = useState(false);
  const save = useWriteWithToast(
    'saveSearch',
    t(filter.date ? 'finding.savedForAnyDay' : 'play.discover.searchSaved'),
  );
  const remove = useWriteWithToast(
    'deleteSearch',
    t('play.discover.searchRemoved'),
  );
  const terms = termsOf(filter);
  const saved = useRead('mySearches', {}).data?.items.find(
    search => keyOf(search) === keyOf(terms),
  );
  // Signing in may bring the home city, so the terms are read once the feed has followed.
  useEffect(() => {
    if (wanted && me) {
      setWanted(false);
      save.run(terms);
    }
  }, [wanted, me, save, terms]);
  return {
    saved: Boolean(saved),
    disabled: save.disabled || remove.disabled,
    toggle: () =>
      saved ? remove.run({id: saved.id}) : signedIn(() => setWanted(true)),
  };
}
