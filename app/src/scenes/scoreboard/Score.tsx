import type {Side} from '@steka/core';
import type {Tone} from 'components/Text';
import {boardOfGame} from 'data/keptGames/game';
import {gameIn, keptGames} from 'data/keptGames/slice';
import {listen} from 'data/listeners';
import type {AppState} from 'data/store';
import {useParams} from 'navigation/hooks';
import {useSyncExternalStore, type ReactNode} from 'react';
import {useStore} from 'react-redux';
import {Numerals} from './Numerals';

interface Props {
  side: Side;
  /** As the rest of the board has it. */
  score: number;
  ink: Tone;
}

const onEachTap = (effect: () => void): (() => void) =>
  listen({actionCreator: keptGames.actions.tapped, effect});

/** Shows a point at once. All else in the app hears of it a frame later. */
export function Score({side, score, ink}: Props): ReactNode {
  const {id} = useParams('Scoreboard');
  const store = useStore<AppState>();
  const latest = useSyncExternalStore(onEachTap, () => {
    const game = gameIn(store.getState().keptGames, id);
    return game ? boardOfGame(game).score[side] : score;
  });
  return <Numerals value={latest} tone={ink} />;
}
