import {usePages, type Loading} from '@steka/client';
import type {Match} from '@steka/core';
import {useDates} from 'parts/Dates';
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
  const {dayOf} = useDates();
  const {items, onMore, loadingMore, ...state} = usePages('feed', {hallId});
  const [expanded, setExpanded] = useState(false);
  const shown = expanded ? items : items.slice(0, firstGames);
  const days = shown.map(match =>
    match.live ? undefined : dayOf(match.startAt),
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
