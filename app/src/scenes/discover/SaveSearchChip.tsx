import type {SavedSearch} from '@steka/core';
import {Chip} from 'components/Chip';
import {useRead} from 'data/reads';
import {useT} from 'i18n';
import {useSignedIn} from 'navigation/hooks';
import {useToldWrite} from 'parts/SeatActions/useToldWrite';
import type {ReactNode} from 'react';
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

/** Saves the present filter as a search, or removes the search that equals it. */
export function SaveSearchChip({filter}: {filter: Filter}): ReactNode {
  const t = useT();
  const signedIn = useSignedIn();
  const save = useToldWrite('saveSearch', t('play.discover.searchSaved'));
  const remove = useToldWrite('deleteSearch', t('play.discover.searchRemoved'));
  const terms = termsOf(filter);
  const saved = useRead('mySearches', {}).data?.items.find(
    search => keyOf(search) === keyOf(terms),
  );
  return (
    <Chip
      iconOnly
      icon={saved ? 'bookmark-check' : 'bookmark'}
      label={t(
        saved ? 'play.discover.removeSearch' : 'play.discover.saveSearch',
      )}
      selected={Boolean(saved)}
      disabled={save.disabled || remove.disabled}
      onPress={() =>
        saved ? remove.run({id: saved.id}) : signedIn(() => save.run(terms))
      }
    />
  );
}
