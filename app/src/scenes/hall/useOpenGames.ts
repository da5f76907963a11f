import {usePages, type Loading} from '@steka/client';
import {dayName, type Match} from '@steka/core';
import {useNow} from 'data/clock';
import {useLocale} from 'i18n';
import {useState} from 'react';

/** So that a busy hall's own details stay within reach. */
const firstGames = 3;

interface OpenGames {
  /** `day` is set on the first game of each day. */
  games: {match: Match; day: string | undefined}[];
  state: Loading;
  showMore: (() => void) | undefined;
  loadingMore: boolean;
}

export function useOpenGames(hallId: string): OpenGames {
  const locale = useLocale();
  const now = useNow();
  const {items, onMore, loadingMore, ...state} = usePages('feed', {hallId});
  const [expanded, setExpanded] = useState(false);
  const shown = expanded ? items : items.slice(0, firstGames);
  const days = shown.map(match =>
    match.live ? undefined : dayName(Date.parse(match.startAt), now, locale),
  );
  return {
    games: shown.map((match, index) => ({
      match,
      day: days[index] === days[index - 1] ? undefined : days[index],
    })),
    state,
    showMore: shown.length < items.length ? () => setExpanded(true) : onMore,
    loadingMore,
  };
}
