import {usePages, type Pages} from '@steka/client';
import type {ListedPlayer} from '@steka/core';
import type {EmptyState} from 'components/StateView';
import {useT} from 'i18n';
import {useEffect, useState} from 'react';

const typingPause = 200;

export interface PlayerSearch {
  /** The props of the search field. */
  field: {
    label: string;
    value: string;
    onChangeText: (text: string) => void;
  };
  list: Pages<ListedPlayer> & {empty: EmptyState};
}

/** With nothing typed it lists followed players and recent opponents. */
export function usePlayerSearch(): PlayerSearch {
  const t = useT();
  const [typed, setTyped] = useState('');
  const [q, setQ] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setQ(typed.trim()), typingPause);
    return () => clearTimeout(timer);
  }, [typed]);
  const players = usePages('searchPlayers', {q: q || undefined});
  const empty: EmptyState = q
    ? {
        icon: 'search',
        title: t('play.search.nobody'),
        text: t('play.search.nobodyText'),
      }
    : {
        icon: 'users',
        title: t('play.search.start'),
        text: t('play.search.startText'),
      };
  return {
    field: {
      label: t('play.search.label'),
      value: typed,
      onChangeText: setTyped,
    },
    list: {...players, empty},
  };
}
