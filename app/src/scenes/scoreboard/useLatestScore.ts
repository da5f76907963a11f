import type {Side} from '@steka/core';
import {boardOfGame} from 'data/keptGames/game';
import {gameIn} from 'data/keptGames/slice';
import {listen} from 'data/listeners';
import type {AppState} from 'data/store';
import {useParams} from 'navigation/hooks';
import {useSyncExternalStore} from 'react';
import {useStore} from 'react-redux';

const onEachChange = (effect: () => void): (() => void) =>
  listen({
    predicate: (_, now, before) => now.keptGames !== before.keptGames,
    effect,
  });

/** Hears of a point at once. All else in the app hears of it a frame later. */
export function useLatestScore(side: Side): number | undefined {
  const {id} = useParams('Scoreboard');
  const store = useStore<AppState>();
  return useSyncExternalStore(onEachChange, () => {
    const game = gameIn(store.getState().keptGames, id);
    return game && boardOfGame(game).score[side];
  });
}
